export interface LogEntry {
  /** With its colour codes. */
  text: string
  /** A notice is Belfry's own word on the log, such as that lines were skipped here. */
  source: 'stdout' | 'stderr' | 'notice'
  /** Milliseconds on the server's clock, where the log has times. It puts stdout and stderr in order. */
  at?: number
}

export interface LogLine extends LogEntry {
  id: number
  /** It was longer than the limit. */
  cut: boolean
}

/** `streaming` is over SSH and `polling` through the API. `ended`: all has been read, and nothing is writing more. */
export type LogMode = 'connecting' | 'streaming' | 'polling' | 'ended'
