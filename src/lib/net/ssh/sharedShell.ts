import { withDeadline } from '@/lib/deadline'
import { FailureError, toFailure } from '@/lib/failure'
import { createByteStream } from '@/lib/net/byteStream'
import type { ByteStream } from '@/types/net'
import type { Failure } from '@/types/result'
import type { Endpoint } from '@/types/server'
import type { OwnedShell, SshLogin } from '@/types/shell'
import type { Channel } from './channel'
import { commandOutput } from './commandOutput'
import { failDropped } from './failures'
import { createSlots, SLOTS } from './slots'
import type { Purpose, SshConnection } from './sshConnection'

const IDLE_MS = 5 * 60_000
const FIRST_PAUSE_MS = 1000
const LONGEST_PAUSE_MS = 8000

class SharedShell implements OwnedShell {
  private readonly commandSlots = createSlots(SLOTS.command)
  private readonly lastingSlots = createSlots(SLOTS.lasting)
  /** The one in use, and any that it replaced while they still carry a channel. */
  private readonly connections = new Set<SshConnection>()
  private current: SshConnection | undefined
  private dialling: Promise<SshConnection> | undefined
  private setback: { failure: Failure; at: number; pauseMs: number } | undefined
  /** Calls under way and channels open. */
  private users = 0
  private idleTimer: ReturnType<typeof setTimeout> | undefined
  private resting = false
  private closed = false

  constructor(private readonly login: SshLogin) {}

  run: OwnedShell['run'] = (command, { stdin, timeoutMs } = {}) =>
    withDeadline(
      async (signal) => commandOutput(await this.start({ kind: 'command', command }, signal), stdin),
      timeoutMs,
    )

  open: OwnedShell['open'] = (options) => withDeadline((signal) => this.start({ kind: 'stream', ...options }, signal))

  async forward(target: Endpoint): Promise<ByteStream> {
    const channel = await withDeadline((signal) => this.start({ kind: 'tunnel', target }, signal))
    const { stream, receive, end } = createByteStream(channel)
    channel.onData((bytes) => {
      channel.consumed(bytes.length)
      receive(bytes)
    })
    channel.ended.then(({ exitCode }) => exitCode ?? failDropped()).then(() => end(), end)
    return stream
  }

  closeWhenIdle(): void {
    this.resting = true
    this.watchIdle()
  }

  close(): void {
    this.closed = true
    this.hangUp()
  }

  private async start(purpose: Purpose, signal: AbortSignal): Promise<Channel> {
    this.resting = false
    this.users++
    this.watchIdle()
    const releaseSlot = await (purpose.kind === 'command' ? this.commandSlots() : this.lastingSlots())
    const leave = () => {
      releaseSlot()
      this.users--
      this.watchIdle()
    }
    const opened = this.openChannel(purpose, signal)
    opened.then((channel) => channel.onClose(leave), leave)
    return opened
  }

  private async openChannel(purpose: Purpose, signal: AbortSignal): Promise<Channel> {
    if (signal.aborted || this.closed) failDropped()
    const connection = await this.connected(purpose)
    return (await connection.open(purpose, signal)) ?? this.openChannel(purpose, signal)
  }

  private async connected(purpose: Purpose): Promise<SshConnection> {
    if (this.current?.usable) return this.current
    if (this.setback) {
      const { failure, at, pauseMs } = this.setback
      // The pause holds back polling. A terminal is opened by a tap, which always gets a fresh try.
      const paused = purpose.kind === 'command' && Math.abs(Date.now() - at) < pauseMs
      if (paused || failure.kind === 'sshAuth') throw new FailureError(failure)
    }
    this.dialling ??= this.dial().finally(() => (this.dialling = undefined))
    return this.dialling
  }

  private async dial(): Promise<SshConnection> {
    try {
      const { SshConnection } = await import('./sshConnection')
      if (this.closed) failDropped()
      const connection: SshConnection = new SshConnection(this.login, () => {
        this.connections.delete(connection)
        this.watchIdle()
      })
      this.connections.add(connection)
      await connection.connect()
      this.setback = undefined
      this.current = connection
      return connection
    } catch (error) {
      const pauseMs = this.setback ? Math.min(this.setback.pauseMs * 2, LONGEST_PAUSE_MS) : FIRST_PAUSE_MS
      this.setback = { failure: toFailure(error), at: Date.now(), pauseMs }
      throw error
    }
  }

  private watchIdle(): void {
    clearTimeout(this.idleTimer)
    if (this.users > 0 || this.connections.size === 0) return
    if (this.resting) this.hangUp()
    else this.idleTimer = setTimeout(() => this.hangUp(), IDLE_MS)
  }

  private hangUp(): void {
    this.connections.forEach((connection) => connection.close())
  }
}

/** Connects when first needed, and again after a drop. A login that was refused is never tried again. */
export const createSharedShell = (login: SshLogin): OwnedShell => new SharedShell(login)
