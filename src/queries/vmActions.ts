import type { QueryClient } from '@tanstack/react-query'
import type { ActionName } from '@/lib/actionRules'
import { askVmToShutDown, wakeVm } from '@/lib/api/libvirt'
import { changeVm } from '@/lib/api/vms'
import { attempt, unwrap } from '@/lib/failure'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import type { Vm, VmState } from '@/types/vm'
import { runAction, type Progress } from './actions'
import { fetchServerQuery } from './serverQuery'
import { vmsQuery } from './vms'

export type VmAction = ActionName<'vm'>

const SHUTTING_DOWN = 'Shutting down…'

const EFFECTS: Record<VmAction, { label: string; leadsTo?: VmState }> = {
  start: { label: 'Starting…', leadsTo: 'running' },
  stop: { label: SHUTTING_DOWN },
  stopThenCutPower: { label: 'Stopping…', leadsTo: 'shutoff' },
  pause: { label: 'Pausing…', leadsTo: 'paused' },
  resume: { label: 'Resuming…', leadsTo: 'running' },
  forceStop: { label: 'Cutting power…', leadsTo: 'shutoff' },
}

/** The API can neither leave a guest the time to shut down, nor wake one. */
export const vmActionNeedsSsh = (vm: Vm, action: VmAction): boolean =>
  action === 'stop' || (action === 'resume' && vm.phase === 'asleep')

function sendAction(link: ServerLink, vm: Vm, action: VmAction): Promise<Result<unknown>> {
  if (action === 'stop') return askVmToShutDown(link, vm.id)
  return vmActionNeedsSsh(vm, action) ? wakeVm(link, vm.id) : changeVm(link, vm.id, action)
}

function shutdownProgress(serverId: string, id: string): Promise<Result<Progress>> {
  return attempt(async () => {
    const vms = unwrap(await fetchServerQuery(serverId, vmsQuery))
    return { done: vms?.find((vm) => vm.id === id)?.state !== 'running' }
  })
}

const targetOf = ({ id, name, state }: Vm) => ({
  resource: 'vm' as const,
  id,
  state,
  subject: name,
  refresh: [vmsQuery.key],
})

export function runVmAction(serverId: string, vm: Vm, action: VmAction): Promise<unknown> {
  const { label, leadsTo: state } = EFFECTS[action]
  const showOutcome = (client: QueryClient, outcome: Vm) =>
    client.setQueryData<Vm[] | null>(vmsQuery.key, (vms) => vms?.map((other) => (other.id === vm.id ? outcome : other)))
  return runAction(serverId, {
    ...targetOf(vm),
    action,
    label,
    send: (link) => sendAction(link, vm, action),
    commit: state && ((client) => showOutcome(client, { id: vm.id, name: vm.name, state })),
    // A guest that is installing updates may take hours.
    follow: action === 'stop' ? { poll: () => shutdownProgress(serverId, vm.id), giveUpMs: Infinity } : undefined,
    interrupts: action === 'forceStop',
  })
}

/** Gives a guest that ignores its power button its actions back. Nothing is sent. */
export function stopWaitingForVm(serverId: string, vm: Vm): Promise<unknown> {
  const send = () => attempt(() => undefined)
  return runAction(serverId, {
    ...targetOf(vm),
    action: 'stop',
    label: SHUTTING_DOWN,
    send,
    interrupts: true,
    quiet: true,
  })
}
