import { useMemo } from 'react'
import { readParityHistory, readParityLog, withJobs } from '@/lib/api/parity/history'
import type { ParityHistoryEntry } from '@/types/parity'
import type { ServerQuery } from './serverQuery'
import { useServerQuery, type QueryView } from './useServerQuery'

const EVERY_MS = 60_000

const historyQuery: ServerQuery<ParityHistoryEntry[]> = {
  key: ['parity', 'history'],
  read: readParityHistory,
  poll: EVERY_MS,
  persist: true,
}

const logQuery: ServerQuery<string> = {
  key: ['parity', 'log'],
  read: readParityLog,
  poll: EVERY_MS,
  persist: true,
  needsSsh: true,
}

/** The list does not wait for SSH, which adds only what kind each run was. */
export function useParityHistory(): QueryView<ParityHistoryEntry[]> {
  const view = useServerQuery(historyQuery)
  const log = useServerQuery(logQuery).data
  const data = useMemo(() => view.data && withJobs(view.data, log ?? ''), [view.data, log])
  return { ...view, data }
}
