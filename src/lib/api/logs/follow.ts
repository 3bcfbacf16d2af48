import { attempt } from '@/lib/failure'
import type { ServerLink } from '@/types/link'
import type { LogEntry, LogMode } from '@/types/logs'
import type { Unsubscribe } from '@/types/net'
import type { Failure } from '@/types/result'
import type { ShellCommand } from '@/types/shell'
import { streamLines, type Stream } from './lineStream'

/** How far back a log is read when it is opened. */
export const FIRST_LINES = 1000

const AGAIN_AFTER_MS = 2000
/** A stream that has been open for this long with nothing new is a quiet one, and not one that is about to end. */
const QUIET_AFTER_MS = 1500

/** One log, and how far it has been read. Both ways of reading go on from there, so no line comes twice. */
export interface LogSource {
  /** The command that follows it over SSH, and how to read that command's lines. */
  stream(link: ServerLink): Promise<{ command: ShellCommand; read(lines: string[], stream: Stream): LogEntry[] }>
  /** Asks the API. Nothing counts as read until the returned function is called. */
  poll(link: ServerLink): Promise<() => LogEntry[]>
}

export interface FollowState {
  mode: LogMode
  failure?: Failure
}

interface Follower {
  /** `onState` follows each call. */
  onEntries(entries: LogEntry[]): void
  onState(state: FollowState): void
}

/** Follows a log until the returned function is called: over SSH where that answers, else by polling the API. */
export function followLog(link: ServerLink, source: LogSource, { onEntries, onState }: Follower): Unsubscribe {
  const controller = new AbortController()
  const { signal } = controller
  let timer: ReturnType<typeof setTimeout> | undefined
  let onlyApiAnswers = false

  async function stream(): Promise<FollowState> {
    const { command, read } = await source.stream(link)
    const showStreaming = () => onState({ mode: 'streaming' })
    const onLines = (lines: string[], from: Stream) => {
      const entries = read(lines, from)
      if (entries.length === 0) return
      onEntries(entries)
      showStreaming()
    }
    const onOpen = () => (timer = setTimeout(showStreaming, QUIET_AFTER_MS))
    const ended = !signal.aborted && (await streamLines(link, command, { signal, onOpen, onLines }))
    return { mode: ended ? 'ended' : 'connecting' }
  }

  async function readOnce(): Promise<FollowState> {
    const streamed = link.shell && !onlyApiAnswers ? await attempt(stream) : undefined
    clearTimeout(timer)
    if (streamed?.ok) return streamed.value
    if (signal.aborted || streamed?.failure.kind === 'refusal')
      return { mode: 'connecting', failure: streamed?.failure }

    const polled = await attempt(() => source.poll(link))
    if (!polled.ok) return { mode: 'connecting', failure: streamed?.failure ?? polled.failure }
    onlyApiAnswers = true
    if (!signal.aborted) onEntries(polled.value())
    return { mode: 'polling' }
  }

  async function keepReading(): Promise<void> {
    const state = await readOnce()
    if (signal.aborted) return
    onState(state)
    timer = setTimeout(keepReading, AGAIN_AFTER_MS)
  }

  void keepReading()
  return () => {
    controller.abort()
    clearTimeout(timer)
  }
}
