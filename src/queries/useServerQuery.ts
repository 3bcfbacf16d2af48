import { useCallback, useState } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { toFailure } from '@/lib/failure'
import { connections, connectionStateOf } from '@/stores/connectionStore'
import { useSessionStore } from '@/stores/sessionStore'
import { useSettingsStore } from '@/stores/settingsStore'
import type { Failure } from '@/types/result'
import { cacheOf } from './cache'
import { useConnection, useServerId } from './server'
import { queryOptionsFor, type ServerQuery } from './serverQuery'

/** True while this screen is in front, in an app that is in front. Nothing is polled or streamed otherwise. */
export function useOnShow(): boolean {
  const foreground = useSessionStore((state) => state.foreground)
  return useIsFocused() && foreground
}

export interface QueryView<T> {
  /** The last good value, also while a refresh fails. */
  data: T | undefined
  /** This query's own failure. While the whole server is down, the connection strip says so instead. */
  failure: Failure | undefined
  /** There is nothing to show yet, and an answer is on its way. */
  loading: boolean
  refetch(): void
}

export function useServerQuery<T, Selected = T>(
  query: ServerQuery<T>,
  { enabled = true, select }: { enabled?: boolean; select?(value: T): Selected } = {},
): QueryView<Selected> {
  const serverId = useServerId()
  const onShow = useOnShow()
  const pollMs = useSettingsStore((settings) => settings.pollSeconds * 1000)
  const askable = useConnection((state) => !state.failure && (!query.needsSsh || state.ssh === 'ready')) && enabled
  const everyMs = Math.max(pollMs, typeof query.poll === 'number' ? query.poll : 0)
  const { data, error, refetch } = useQuery(
    {
      ...queryOptionsFor(serverId, query),
      select,
      enabled: askable,
      subscribed: onShow,
      // One that failed is asked again even if it is not polled, so that it recovers with no tap.
      refetchInterval: ({ state }) => (query.poll || state.status === 'error' ? everyMs : false),
      refetchIntervalInBackground: true,
    },
    cacheOf(serverId),
  )
  // With no data, react-query clears the error for each new try. Keeping it stops the screen from blinking.
  const [lastError, setLastError] = useState(error)
  const shownError = error ?? (data === undefined ? lastError : null)
  if (shownError !== lastError) setLastError(shownError)
  const failure = askable && shownError ? toFailure(shownError) : undefined
  const retry = useCallback(() => void refetch(), [refetch])
  return { data, failure, loading: askable && data === undefined && !failure, refetch: retry }
}

/** Reads all that is on screen again. If the server is down, it tries to reach it now. */
export function useRefresh(): { refreshing: boolean; refresh(): void } {
  const serverId = useServerId()
  const [refreshing, setRefreshing] = useState(false)
  const refresh = useCallback(async () => {
    const connection = connections.get(serverId)
    if (connectionStateOf(serverId).failure) connection?.reconnect()
    setRefreshing(true)
    await Promise.all([connection?.probe(), cacheOf(serverId).invalidateQueries()])
    setRefreshing(false)
  }, [serverId])
  return { refreshing, refresh }
}
