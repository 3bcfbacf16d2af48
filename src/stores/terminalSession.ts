import { createStore } from 'zustand'
import { fallbackConsole, openTerminal } from '@/lib/api/terminal'
import { TerminalFeed } from '@/lib/terminalFeed'
import type { ShellChannel, TerminalSize } from '@/types/shell'
import type { ConsoleTarget, FromTerminal, TerminalEnd, TerminalStatus, ToTerminal } from '@/types/terminal'
import { callServer } from './connectionStore'

export const IDLE_MINUTES = 15
/** Timers stand still while the phone sleeps, so one only prompts a look at the clock. */
const IDLE_CHECK_MS = 1000

interface TerminalState extends TerminalStatus {
  phase: 'connecting' | 'open' | 'ended'
  /** Why the last session ended. It stays while the next one connects. */
  end?: TerminalEnd
  /** A session has been open, so there is something on the screen. */
  used: boolean
  size?: TerminalSize
}

/** Joins one terminal page to a shell on a server, and to the next when that has ended. */
export class TerminalSession {
  readonly store = createStore<TerminalState>(() => ({
    phase: 'connecting',
    used: false,
    ctrlLatched: false,
    focused: false,
    hasSelection: false,
  }))
  private toPage: ((message: ToTerminal) => void) | undefined
  private readonly feed = new TerminalFeed((message) => this.toPage?.(message))
  private channel: ShellChannel | undefined
  private idleCheck: ReturnType<typeof setInterval> | undefined
  private openedAt = 0
  private typedAt: number | undefined

  constructor(
    private readonly serverId: string,
    private container: ConsoleTarget | undefined,
  ) {}

  /** The session lasts until the function that this gives back is called. */
  attach(toPage: (message: ToTerminal) => void): () => void {
    this.toPage = toPage
    return () => {
      this.toPage = undefined
      this.hangUp()
    }
  }

  receive(message: FromTerminal): void {
    switch (message.type) {
      case 'ready':
        return this.feed.restore()
      case 'drawn':
        return this.feed.drawn()
      case 'status':
        return this.store.setState(message.status)
      case 'size':
        return this.resize(message.size)
      case 'input':
        this.endIfIdle()
        if (message.typed) this.typedAt = Date.now()
        return this.channel?.write(Buffer.from(message.text, message.encoding))
    }
  }

  reconnect(): void {
    const { phase, size } = this.store.getState()
    if (phase === 'ended' && size) void this.connect(size)
  }

  private resize(size: TerminalSize): void {
    const before = this.store.getState().size
    if (before?.cols === size.cols && before.rows === size.rows) return
    this.store.setState({ size })
    if (before) this.channel?.resize(size)
    else void this.connect(size)
  }

  private async connect(askedSize: TerminalSize, { isFallback = false } = {}): Promise<void> {
    this.hangUp()
    this.store.setState({ phase: 'connecting' })
    const opened = await callServer(this.serverId, (link) => openTerminal(link, this.container, askedSize))
    if (!opened.ok) return this.end({ cause: 'failed', failure: opened.failure })
    const channel = opened.value
    if (!this.toPage) return channel.close()

    const { size = askedSize } = this.store.getState()
    if (size !== askedSize) channel.resize(size)
    this.channel = channel
    this.openedAt = Date.now()
    this.typedAt = undefined
    this.idleCheck = setInterval(() => this.endIfIdle(), IDLE_CHECK_MS)
    this.store.setState({ phase: 'open', end: undefined, used: true })
    if (!isFallback) this.toPage({ type: 'opened' })
    channel.onData((bytes) => this.feed.add(bytes, () => channel.consumed(bytes.length)))
    channel.onClose(({ exitCode }) => channel === this.channel && this.closedByServer(exitCode))
  }

  private closedByServer(exitCode: number | undefined): void {
    if (exitCode === undefined) return this.end({ cause: 'dropped' })
    const { size } = this.store.getState()
    const fallback = this.typedAt === undefined && this.container && fallbackConsole(this.container, exitCode)
    if (!fallback || !size) return this.end({ cause: 'exited', exitCode })
    this.container = fallback
    void this.connect(size, { isFallback: true })
  }

  private endIfIdle(): void {
    const idleMs = Date.now() - (this.typedAt ?? this.openedAt)
    if (this.channel && idleMs >= IDLE_MINUTES * 60_000) this.end({ cause: 'idle' })
  }

  private end(end: TerminalEnd): void {
    this.hangUp()
    this.store.setState({ phase: 'ended', end })
    this.toPage?.({ type: 'closed' })
  }

  private hangUp(): void {
    const { channel } = this
    clearInterval(this.idleCheck)
    this.channel = undefined
    channel?.close()
  }
}
