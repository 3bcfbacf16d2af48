import { create } from 'zustand'
import type { StatsTable } from '@/types/container'

const RANK_EVERY_MS = 5000

interface ServerStats {
  latest: StatsTable
  /** What a list sorted by load goes by. It changes seldom, so that rows can be read and tapped. */
  ranking?: StatsTable
  rankedAt: number
}

/** By server id. */
export const useContainerStatsStore = create<Record<string, ServerStats | undefined>>(() => ({}))

export function showStats(serverId: string, latest: StatsTable): void {
  const before = useContainerStatsStore.getState()[serverId] ?? { rankedAt: 0, ranking: undefined }
  const isDue = Date.now() - before.rankedAt >= RANK_EVERY_MS || latest.size > (before.ranking?.size ?? 0)
  const ranked = isDue && latest.size > 0 ? { ranking: latest, rankedAt: Date.now() } : before
  useContainerStatsStore.setState({ [serverId]: { ...ranked, latest } })
}

export const forgetStats = (serverId: string): void => useContainerStatsStore.setState({ [serverId]: undefined })
