import { readStartOrder } from '@/lib/api/docker/startOrder'
import { batchCommand } from '@/lib/containerList'
import { pause } from '@/lib/deadline'
import { services } from '@/lib/services'
import { callServer, connectionStateOf } from '@/stores/connectionStore'
import { batchOf, beginBatch, changeBatch, isUnderWay, useBatchStore } from '@/stores/containerBatchStore'
import type { Container } from '@/types/container'
import { NOT_ANSWERING } from './actions'
import { cacheOf } from './cache'
import { runContainerCommand, runUpdates, type Outcome } from './containerActions'
import { containersQuery, knownContainers } from './containers'
import { useAnswering, useServerId } from './server'

const WAIT_STEP_MS = 250

export function useCanBeginBatch(): boolean {
  const serverId = useServerId()
  const isBusy = useBatchStore((all) => isUnderWay(all[serverId]))
  return useAnswering() && !isBusy
}

/** A container that was busy, or that needed nothing by its turn, counts as neither a success nor a failure. */
function record(serverId: string, name: string, outcome: Outcome): void {
  const unsent = connectionStateOf(serverId).answering ? undefined : NOT_ANSWERING
  const message = outcome?.ok ? undefined : (outcome?.failure.message ?? unsent)
  changeBatch(serverId, ({ succeeded, failures }) => ({
    succeeded: succeeded + (outcome?.ok ? 1 : 0),
    failures: message ? [...failures, { name, message }] : failures,
  }))
}

function finish(serverId: string): void {
  changeBatch(serverId, () => ({ ended: true, note: undefined }))
  services().haptic(batchOf(serverId)?.failures.length ? 'failure' : 'success')
  void cacheOf(serverId).invalidateQueries({ queryKey: containersQuery.key })
}

/** Starts or stops `targets` in turn: in the autostart order and with its waits, or against that order. */
export async function runOnAll(serverId: string, kind: 'start' | 'stop', targets: Container[]): Promise<void> {
  if (!beginBatch(serverId, kind, targets.length)) return
  const isCancelled = () => !!batchOf(serverId)?.cancelled
  const tell = (note: string) => changeBatch(serverId, () => ({ note }))
  const order = await callServer(serverId, readStartOrder)
  if (!order.ok) targets.forEach(({ name }) => record(serverId, name, order))
  const steps = order.ok ? order.value.filter((step) => targets.some(({ id }) => id === step.id)) : []
  if (kind === 'stop') steps.reverse()

  for (const step of steps) {
    if (isCancelled()) break
    const container = knownContainers(serverId).find(({ id }) => id === step.id)
    const command = container && batchCommand(kind, container)
    if (!command) continue
    tell(container.name)
    const outcome: Outcome =
      command === 'start' && step.barred
        ? { ok: false, failure: { kind: 'refusal', message: step.barred } }
        : await runContainerCommand(serverId, container, command, true)
    record(serverId, container.name, outcome)
    if (!outcome?.ok || command !== 'start' || !step.waitS || step === steps.at(-1)) continue
    tell(`Waiting ${step.waitS} s after ${container.name}, as its autostart does`)
    const until = Date.now() + step.waitS * 1000
    while (Date.now() < until && !isCancelled()) await pause(WAIT_STEP_MS)
  }
  finish(serverId)
}

export async function updateAll(serverId: string, targets: Container[]): Promise<void> {
  if (!beginBatch(serverId, 'update', targets.length)) return
  changeBatch(serverId, () => ({ note: 'The server carries on even if you leave Belfry.' }))
  const outcomes = runUpdates(serverId, targets, true)
  await Promise.all(targets.map(async ({ name }, at) => record(serverId, name, await outcomes[at])))
  finish(serverId)
}
