import { readHostRates } from '@/lib/api/hostRates'
import { readSystem } from '@/lib/api/system'
import { readUps } from '@/lib/api/ups'
import type { SystemInfo, UpsStatus } from '@/types/dashboard'
import type { MetricSample } from '@/types/metrics'
import { cacheOf } from './cache'
import { useServerId } from './server'
import type { ServerQuery } from './serverQuery'
import { useServerQuery, type QueryView } from './useServerQuery'

const LOOK_FOR_UPS_MS = 60_000

export const systemQuery: ServerQuery<SystemInfo> = {
  key: ['system'],
  read: (link) => readSystem(link),
  staleMs: 60_000,
  persist: true,
}

export const hostRatesQuery: ServerQuery<MetricSample> = {
  key: ['hostRates'],
  read: (link) => readHostRates(link),
  poll: true,
  needsSsh: true,
}

/** Null when the server has no UPS. */
export const upsQuery: ServerQuery<UpsStatus | null> = {
  key: ['ups'],
  read: (link) => readUps(link),
  poll: true,
  persist: true,
}

/** The API logs an error each time it is asked for a UPS that is not there, so that is done seldom. */
export function useUps(): QueryView<UpsStatus | null> {
  const hasNone = cacheOf(useServerId()).getQueryData(upsQuery.key) === null
  return useServerQuery(hasNone ? { ...upsQuery, poll: LOOK_FOR_UPS_MS } : upsQuery)
}
