import { useSyncExternalStore } from 'react'
import { NO_METRICS, useLiveStore, type LiveMetrics } from '@/stores/liveStore'
import { useServerId } from './server'
import { useOnShow } from './useServerQuery'

const hearNothing = () => () => undefined

/** Samples go on arriving while another screen is in front, but this one is not drawn for them until it is back. */
export function useLiveMetrics<T>(select: (metrics: LiveMetrics) => T): T {
  const serverId = useServerId()
  const subscribe = useOnShow() ? useLiveStore.subscribe : hearNothing
  return useSyncExternalStore(subscribe, () => select(useLiveStore.getState()[serverId] ?? NO_METRICS))
}
