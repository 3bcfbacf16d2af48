import * as z from '@/lib/zod'
import { byName } from '@/lib/byName'
import { attempt, fail } from '@/lib/failure'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import type { Vm } from '@/types/vm'
import { rawId } from './ids'
import { maybe, readable } from './lenient'
import { defineOperation } from './operation'
import { send } from './request'

const SERVICE_OFF_TEXT = 'VMs are not available'

const STATES = new Map<unknown, Pick<Vm, 'state' | 'phase'>>([
  ['RUNNING', { state: 'running' }],
  // libvirt's "blocked": running, and waiting on something.
  ['IDLE', { state: 'running' }],
  ['SHUTDOWN', { state: 'running', phase: 'shuttingDown' }],
  ['PAUSED', { state: 'paused' }],
  ['PMSUSPENDED', { state: 'paused', phase: 'asleep' }],
  ['SHUTOFF', { state: 'shutoff' }],
  ['CRASHED', { state: 'crashed' }],
])

const domainSchema = z.object({ id: z.string(), name: maybe(z.string()), state: maybe(z.string()) })

const LIST = defineOperation({
  document: '{ vms { domains { id name state } } }',
  permission: 'VMS: READ_ANY',
  reply: z.object({ vms: z.object({ domains: readable(domainSchema) }) }),
})

const change = (field: string) =>
  defineOperation({
    document: `mutation ($id: PrefixedID!) { vm { ${field}(id: $id) } }`,
    permission: 'VMS: UPDATE_ANY',
    reply: z.object({ vm: z.record(z.string(), z.boolean()) }),
  })

const CHANGES = {
  start: change('start'),
  pause: change('pause'),
  resume: change('resume'),
  forceStop: change('forceStop'),
  // The API's `stop` gives the guest 10 s and then cuts its power.
  stopThenCutPower: change('stop'),
}

function toVm({ id, name, state }: z.infer<typeof domainSchema>): Vm {
  return { id: rawId(id), name: name || rawId(id), state: 'unknown', ...STATES.get(state) }
}

/** By name, since libvirt's own order changes as VMs start and stop. Null while the VM service is off. */
export async function readVms(link: ServerLink): Promise<Result<Vm[] | null>> {
  const result = await attempt(async () => {
    const { domains } = (await send(link, LIST)).vms
    return byName(domains.map(toVm), ({ name }) => name)
  })
  return !result.ok && result.failure.message.includes(SERVICE_OFF_TEXT) ? { ok: true, value: null } : result
}

export function changeVm(link: ServerLink, id: string, action: keyof typeof CHANGES): Promise<Result<void>> {
  return attempt(async () => {
    const { vm } = await send(link, CHANGES[action], { id })
    if (!Object.values(vm).includes(true)) fail({ kind: 'refusal' }, 'The server refused.')
  })
}
