import { create } from 'zustand'

/** One run of Start All, Stop All or Update All. It stays, as its summary, until the owner dismisses it. */
export interface Batch {
  kind: 'start' | 'stop' | 'update'
  total: number
  succeeded: number
  failures: { name: string; message: string }[]
  /** What is happening now. */
  note?: string
  cancelled?: boolean
  ended?: boolean
}

/** By server id. */
export const useBatchStore = create<Record<string, Batch | undefined>>(() => ({}))

export const batchOf = (serverId: string): Batch | undefined => useBatchStore.getState()[serverId]

export const isUnderWay = (batch: Batch | undefined): boolean => !!batch && !batch.ended

/** False if another batch is still running. */
export function beginBatch(serverId: string, kind: Batch['kind'], total: number): boolean {
  if (isUnderWay(batchOf(serverId))) return false
  useBatchStore.setState({ [serverId]: { kind, total, succeeded: 0, failures: [] } })
  return true
}

export function changeBatch(serverId: string, change: (batch: Batch) => Partial<Batch>): void {
  const batch = batchOf(serverId)
  if (batch) useBatchStore.setState({ [serverId]: { ...batch, ...change(batch) } })
}

/** The container in hand is finished first. */
export const cancelBatch = (serverId: string): void => changeBatch(serverId, () => ({ cancelled: true }))

export const dismissBatch = (serverId: string): void => useBatchStore.setState({ [serverId]: undefined })
