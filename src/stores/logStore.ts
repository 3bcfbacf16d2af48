import { createStore, type StoreApi } from 'zustand'
import { followLog, type FollowState, type LogSource } from '@/lib/api/logs/follow'
import { KEPT_LINES, LogBuffer } from '@/lib/logBuffer'
import type { ServerLink } from '@/types/link'
import type { LogLine } from '@/types/logs'
import type { Unsubscribe } from '@/types/net'

/** However fast lines come, the list is redrawn at most this often, which leaves time for a tap. */
const REDRAW_EVERY_MS = 250
/** With more lines than this in that time, every row is drawn anew and none can be read. */
const FLOOD_LINES = 100
/** So a flood is redrawn only this often, and once more as soon as it ebbs. */
const FLOOD_REDRAW_EVERY_MS = 1000

export interface LogState extends FollowState {
  /** What the list shows. */
  lines: LogLine[]
  /** Lines that have come since, and wait for the list to go on. */
  waiting: number
  /** Older lines have been dropped. */
  trimmed: boolean
  paused: boolean
  /** `away`: the reader has scrolled up, and it comes on again at the end of the list. */
  autoscroll: 'on' | 'away' | 'off'
  setPaused(paused: boolean): void
  setAutoscroll(autoscroll: LogState['autoscroll']): void
  /** Reads on from the last line, until the returned function is called. */
  follow(link: ServerLink): Unsubscribe
}

export type LogStore = StoreApi<LogState>

/** The state of one open log. */
export function createLogStore(source: LogSource): LogStore {
  const buffer = new LogBuffer()
  let feed: FollowState = { mode: 'connecting' }
  let shownUpTo = 0
  let resting: ReturnType<typeof setTimeout> | undefined
  let changed = false

  return createStore<LogState>((set, get) => {
    const redraw = () => {
      const { paused, autoscroll } = get()
      const trimmed = buffer.received > KEPT_LINES
      // Dropping the oldest lines would pull the text from under a reader who has scrolled up.
      const isHeld = paused || (autoscroll !== 'on' && trimmed)
      const fresh = !isHeld && shownUpTo < buffer.received && { lines: buffer.lines(), trimmed }
      if (fresh) shownUpTo = buffer.received
      set({ mode: feed.mode, failure: feed.failure, waiting: buffer.received - shownUpTo, ...fresh })
    }
    const rest = (untilMs = REDRAW_EVERY_MS) => {
      const { received } = buffer
      resting = setTimeout(() => {
        resting = undefined
        if (buffer.received - received > FLOOD_LINES && untilMs < FLOOD_REDRAW_EVERY_MS) rest(untilMs + REDRAW_EVERY_MS)
        else if (changed) redrawSoon()
      }, REDRAW_EVERY_MS)
    }
    const redrawSoon = () => {
      changed = !!resting
      if (resting) return
      rest()
      redraw()
    }
    const change = (patch: Partial<LogState>) => {
      set(patch)
      redraw()
    }

    return {
      ...feed,
      lines: [],
      waiting: 0,
      trimmed: false,
      paused: false,
      autoscroll: 'on',
      setPaused: (paused) => change({ paused }),
      setAutoscroll: (autoscroll) => change({ autoscroll }),
      follow(link) {
        const stop = followLog(link, source, {
          onEntries: (entries) => buffer.add(entries),
          onState: (state) => {
            feed = state
            redrawSoon()
          },
        })
        return () => {
          stop()
          clearTimeout(resting)
          resting = undefined
          feed = { mode: 'connecting' }
          redraw()
        }
      },
    }
  })
}
