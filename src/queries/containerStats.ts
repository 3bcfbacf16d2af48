import { useEffect } from 'react'
import { watchStatsFromApi, watchStatsFromHost } from '@/lib/api/docker/stats'
import { followStats } from '@/lib/api/docker/statsFeed'
import { forgetStats, showStats, useContainerStatsStore } from '@/stores/containerStatsStore'
import type { ContainerStats, StatsTable } from '@/types/container'
import { useAnswering, useFeatures, useHasSsh, useLink, useServerId } from './server'
import { useOnShow } from './useServerQuery'

/** Keeps the stats coming for as long as this screen is on show. */
export function useStatsFeed(anyRunning: boolean): void {
  const serverId = useServerId()
  const link = useLink()
  const has = useFeatures()
  const hasSsh = useHasSsh()
  const wanted = [useOnShow(), useAnswering(), anyRunning].every(Boolean)
  const source = has?.dockerExtras ? watchStatsFromApi : has && hasSsh ? watchStatsFromHost : undefined
  useEffect(() => {
    if (!wanted || !link || !source) return
    return followStats(
      (listener) => source(link, listener),
      (table) => showStats(link.serverId, table),
    )
  }, [wanted, link, source])
  useEffect(() => () => forgetStats(serverId), [serverId])
}

/** The caller is drawn again only when what it selects has changed. */
export function useContainerStats<T>(id: string, select: (stats: ContainerStats | undefined) => T): T {
  const serverId = useServerId()
  return useContainerStatsStore((all) => select(all[serverId]?.latest.get(id)))
}

export function useRanking(wanted: boolean): StatsTable | undefined {
  const serverId = useServerId()
  return useContainerStatsStore((all) => (wanted ? all[serverId]?.ranking : undefined))
}
