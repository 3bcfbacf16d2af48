import type { ContainerStats, StatsTable } from '@/types/container'
import type { Unsubscribe } from '@/types/net'
import type { StatsListener } from './stats'

/** The first figures show almost at once. After that Docker measures once a second, and so the screen follows. */
const FIRST_BATCH_MS = 100
const BATCH_MS = 1000
const SILENCE_MS = 6000
/** The API starts `docker stats` afresh only once it has seen its last subscriber leave. */
const RESUBSCRIBE_MS = 500

/** Gathers single frames into tables. Figures that stop coming are dropped, and a silent source is opened again. */
export function followStats(open: (listener: StatsListener) => Unsubscribe, show: (table: StatsTable) => void) {
  const heard = new Map<string, { stats: ContainerStats; at: number }>()
  let close: Unsubscribe | undefined
  let batchTimer: ReturnType<typeof setTimeout> | undefined
  let sourceTimer: ReturnType<typeof setTimeout> | undefined

  const lost = () => {
    clearTimeout(batchTimer)
    batchTimer = undefined
    if (heard.size > 0) show(new Map())
    heard.clear()
  }
  const stop: Unsubscribe = () => {
    clearTimeout(sourceTimer)
    close?.()
    close = undefined
    lost()
  }
  const expectFrames = () => {
    clearTimeout(sourceTimer)
    sourceTimer = setTimeout(() => {
      if (batchTimer !== undefined) return expectFrames()
      stop()
      sourceTimer = setTimeout(start, RESUBSCRIBE_MS)
    }, SILENCE_MS)
  }
  const showBatch = () => {
    batchTimer = undefined
    const oldest = Date.now() - SILENCE_MS
    heard.forEach(({ at }, id) => at < oldest && heard.delete(id))
    expectFrames()
    show(new Map(Array.from(heard, ([id, { stats }]) => [id, stats])))
  }
  const sample: StatsListener['sample'] = (id, stats) => {
    batchTimer ??= setTimeout(showBatch, heard.size > 0 ? BATCH_MS : FIRST_BATCH_MS)
    heard.set(id, { stats, at: Date.now() })
  }
  const start = () => {
    expectFrames()
    close = open({ sample, lost })
  }

  start()
  return stop
}
