import { useEffect } from 'react'
import { hashKey, useIsFetching, type Query } from '@tanstack/react-query'
import { readContainerStatuses } from '@/lib/api/docker/list'
import { findingsIn, gapsIn, type Finding, type ServerFacts } from '@/lib/attention'
import { withHostDisks } from '@/lib/diskRules'
import { useSettingsStore } from '@/stores/settingsStore'
import type { ServerLink } from '@/types/link'
import { cacheOf, restoreCache } from './cache'
import { upsQuery } from './dashboard'
import { notificationCountsQuery } from './notifications/counts'
import { parityHealthQuery } from './parity'
import { useAnswering, useHasSsh, useServerId } from './server'
import type { ServerQuery } from './serverQuery'
import { fillLimitsQuery, hostDisksQuery, storageQuery } from './storage'
import { useServerQuery, type QueryView } from './useServerQuery'
import { vmsQuery } from './vms'

// These reads go on for as long as the Dashboard is open, so they are slow. An alert is pushed at once all the same.
const PACE = {
  dashboard: { poll: 60_000 },
  card: { poll: 120_000, staleMs: 15_000 },
}

/** Unlike a SMART verdict, these are soon out of date. */
const OUT_OF_DATE = {
  // While SSH is out of reach, a disk that slept when last seen would keep its temperature hidden.
  dashboard: { asleep: [] },
  card: { unlisted: [], unmountable: [], asleep: [] },
}

const containerStatusesQuery = {
  key: ['containerStatuses'],
  read: (link: ServerLink) => readContainerStatuses(link),
  poll: true,
  persist: true,
}

/** An older reading, as from the last launch, does not vouch for the server while a new one is on its way. */
const VOUCHES_FOR_MS = 3 * 60_000
const READINGS = [storageQuery, hostDisksQuery, parityHealthQuery, containerStatusesQuery, vmsQuery, upsQuery].map(
  ({ key }) => hashKey(key),
)
const isOldReading = ({ queryHash, state }: Query) =>
  READINGS.includes(queryHash) && state.status === 'success' && Date.now() - state.dataUpdatedAt > VOUCHES_FOR_MS

interface Attention {
  findings: Finding[]
  /** What has not been checked. */
  gaps: string[]
  loading: boolean
}

/** A server's card opens no SSH connection: it goes by the SMART verdicts that were last read. */
export function useAttention(where: keyof typeof PACE, now: number): Attention {
  const serverId = useServerId()
  const answering = useAnswering()
  const hasSsh = useHasSsh()
  const unit = useSettingsStore((settings) => settings.tempUnit)
  useEffect(() => void restoreCache(serverId), [serverId])

  const paced = <T>(query: ServerQuery<T>): ServerQuery<T> => ({ ...query, ...PACE[where] })
  const asked = { enabled: answering }
  const views = {
    storage: useServerQuery(paced(storageQuery), asked),
    host: useServerQuery(paced(hostDisksQuery), { enabled: answering && where === 'dashboard' }),
    fillLimits: useServerQuery(fillLimitsQuery, asked),
    parity: useServerQuery(paced(parityHealthQuery), asked),
    containers: useServerQuery(paced(containerStatusesQuery), asked),
    vms: useServerQuery(paced(vmsQuery), asked),
    ups: useServerQuery(paced(upsQuery), asked),
    counts: useServerQuery(paced(notificationCountsQuery), asked),
  }
  const renewing = useIsFetching({ predicate: isOldReading }, cacheOf(serverId)) > 0
  // Unraid raises an alert for a disk in trouble, so a new one is reason to look at the disks now.
  const alerts = views.counts.data?.unreadAlerts
  useEffect(() => {
    if (!alerts) return
    for (const { key } of [storageQuery, hostDisksQuery]) {
      void cacheOf(serverId).invalidateQueries({ queryKey: key }, { cancelRefetch: false })
    }
  }, [alerts, serverId])

  const factsBy = (read: <T>(view: QueryView<T>) => T | undefined): ServerFacts => {
    const storage = read(views.storage)
    const host = hasSsh || !answering ? read(views.host) : undefined
    return {
      storage: storage && withHostDisks(storage, host && { ...host, ...OUT_OF_DATE[where] }),
      fillLimits: read(views.fillLimits),
      parity: read(views.parity),
      containers: read(views.containers),
      vms: read(views.vms),
      ups: read(views.ups),
      unreadAlerts: read(views.counts)?.unreadAlerts,
    }
  }
  // A read that has begun to fail still raises what it last found, but no longer vouches for anything.
  const lastKnown = factsBy((view) => view.data)
  const current = factsBy((view) => (view.failure ? undefined : view.data))
  return {
    findings: findingsIn(lastKnown, now, unit),
    gaps: gapsIn(current),
    loading: renewing || Object.values(views).some((view) => view.loading),
  }
}
