import type { LogEntry } from '@/types/logs'

export interface Stamped {
  at: number
  text: string
}

/**
 * How far one stream has been read. The API's own cursor will not do: it brings the last line again, and a blank line
 * moves it to the present. Its times are cut to the millisecond, so this one counts the lines that share the last.
 */
export class TimeCursor {
  ms: number | undefined
  private linesAtMs = 0
  private at = 0

  constructor(private readonly source: LogEntry['source']) {}

  /** For one reading that may start before the cursor: takes each line in turn, and gives it back if it is new. */
  reading(): (line: Stamped) => LogEntry | [] {
    const readUpTo = this.ms ?? -Infinity
    let repeats = this.linesAtMs
    let caughtUp = false
    return ({ at, text }) => {
      const ms = Math.floor(at)
      caughtUp ||= ms > readUpTo || (ms === readUpTo && repeats-- <= 0)
      if (!caughtUp) return []
      const isSameMs = ms === this.ms
      this.ms = ms
      this.linesAtMs = isSameMs ? this.linesAtMs + 1 : 1
      this.at = isSameMs ? Math.max(this.at, at) : at
      return { text, source: this.source, at: this.at }
    }
  }
}
