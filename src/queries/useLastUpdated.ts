import { useCallback, useSyncExternalStore } from 'react'
import { notifyManager } from '@tanstack/react-query'
import { cacheOf } from './cache'
import { useServer, useServerId } from './server'

/** When the oldest thing on screen was read. A tab that has not been opened lately is older than the last contact. */
export function useLastUpdated(): number | undefined {
  const lastSeenAt = useServer()?.lastSeenAt
  const cache = cacheOf(useServerId()).getQueryCache()
  const subscribe = useCallback((changed: () => void) => cache.subscribe(notifyManager.batchCalls(changed)), [cache])
  const oldestRead = useSyncExternalStore(subscribe, () => {
    const polled = cache
      .getAll()
      .filter(
        (query) =>
          query.state.data !== undefined &&
          query.observers.some(
            ({ options: { refetchInterval } }) => typeof refetchInterval === 'function' && refetchInterval(query),
          ),
      )
    return Math.min(...polled.map((query) => query.state.dataUpdatedAt))
  })
  const updatedAt = Math.min(oldestRead, lastSeenAt ? Date.parse(lastSeenAt) : Infinity)
  return Number.isFinite(updatedAt) ? updatedAt : undefined
}
