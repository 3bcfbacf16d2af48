import type { ArrayState } from './storage'

/** `sync` builds parity, `rebuild` a data disk, and `clear` zeroes a new one. A `readCheck` has no parity to compare. */
export type ParityJob = 'check' | 'readCheck' | 'sync' | 'rebuild' | 'clear' | 'unknown'

export interface ParityHistoryEntry {
  /** When it ended. */
  date?: string
  durationS?: number
  speedBps?: number
  errors?: number
  result: 'ok' | 'canceled' | 'errors' | 'failed' | 'unknown'
  job: ParityJob
}

export interface ParityCheck {
  status: 'idle' | 'running' | 'paused' | 'unknown'
  /** What is under way or, when idle, what would run next. */
  job: ParityJob
  arrayState: ArrayState
  parityDisks: number
  dataDisks: number
  progressPct?: number
  speedBps?: number
  secondsLeft?: number
  errors?: number
  correcting?: boolean
  startedAt?: string
  /** Only when idle, and only while the server remembers it. */
  lastRun?: ParityHistoryEntry
}

export interface ParityHealth {
  /** Found by the run under way, or else by the latest. */
  errors?: number
  /** When a run last went all the way. */
  checkedAt?: string
  /** Missing while a run is under way, and on a server with no parity. */
  dueAt?: string
}
