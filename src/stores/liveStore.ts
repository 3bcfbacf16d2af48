import { create } from 'zustand'
import type { MetricSample } from '@/types/metrics'

export const SPARKLINE_SAMPLES = 60
/** A figure that has missed this many CPU samples is no longer known. */
const MISSED_SAMPLES_LIMIT = 6

export interface LiveMetrics {
  latest: MetricSample
  /** CPU percentages, oldest first. */
  cpuHistory: number[]
  /** How many CPU samples have come in all. */
  count: number
  /** The count at which each figure last came. */
  cameAt: Partial<Record<keyof MetricSample, number>>
}

export const NO_METRICS: LiveMetrics = { latest: {}, cpuHistory: [], count: 0, cameAt: {} }

/** By server id. Kept in memory only. */
export const useLiveStore = create<Record<string, LiveMetrics | undefined>>(() => ({}))

export function addSample(serverId: string, sample: MetricSample): void {
  const before = useLiveStore.getState()[serverId] ?? NO_METRICS
  const count = before.count + ('cpuPct' in sample ? 1 : 0)
  const latest = { ...before.latest, ...sample }
  const cameAt = { ...before.cameAt }
  for (const figure of Object.keys(latest) as (keyof MetricSample)[]) {
    if (figure in sample) cameAt[figure] = count
    else if (count - (cameAt[figure] ?? -Infinity) > MISSED_SAMPLES_LIMIT) delete latest[figure]
  }
  const cpuHistory =
    sample.cpuPct === undefined ? before.cpuHistory : [...before.cpuHistory, sample.cpuPct].slice(-SPARKLINE_SAMPLES)
  useLiveStore.setState({ [serverId]: { latest, cpuHistory, count, cameAt } })
}

/** The figures stay on screen as cached ones, and the next sample drops those that it does not renew. */
export function markCached(serverId: string, saved?: MetricSample): void {
  const before = useLiveStore.getState()[serverId] ?? { ...NO_METRICS, latest: saved ?? {} }
  useLiveStore.setState({ [serverId]: { ...before, cameAt: {} } })
}
