import { SessionRequestMessage, SshChannelError, SshDisconnectReason } from '@microsoft/dev-tunnels-ssh'
import { withDeadline } from '@/lib/deadline'
import { attempt, fail, FailureError } from '@/lib/failure'
import { services } from '@/lib/services'
import type { Endpoint } from '@/types/server'
import type { ShellCommand, SshLogin, TerminalSize } from '@/types/shell'
import { Channel } from './channel'
import { failDial, failDropped, failHandshake, failTunnel } from './failures'
import { LoginSession } from './loginSession'
import { opening, request } from './messages'
import { createSlots, SLOTS } from './slots'
import { Wire } from './wire'

const KEEPALIVE_MS = 10_000
/** After this many silent spells in a row, new work goes to a new connection. */
const SILENCES_TO_RETIRE = 2
/** A terminal gets longer, since it cannot be moved. */
const SILENCES_TO_CLOSE = 4

const WINDOW_BYTES = 1024 * 1024
/** All of it has to be drawn before a Ctrl-C shows its effect. */
const TERMINAL_WINDOW_BYTES = 512 * 1024

export type Purpose =
  { kind: 'command' | 'stream'; command?: ShellCommand; terminal?: TerminalSize } | { kind: 'tunnel'; target: Endpoint }

/** One TCP connection to sshd, from its dialling to its end. */
export class SshConnection {
  /** It has opened a channel before, so a failure to open the next is its own and not the server's rule. */
  private proven = false
  private readonly session: LoginSession
  private readonly openingSlots = createSlots(SLOTS.opening)
  private retired = false
  private keepalive: ReturnType<typeof setInterval> | undefined
  private closeReason: SshDisconnectReason | undefined

  constructor(
    private readonly login: SshLogin,
    onClosed?: () => void,
  ) {
    this.session = new LoginSession(login)
    this.session.onClosed(({ reason }) => {
      this.closeReason = reason
      clearInterval(this.keepalive)
      onClosed?.()
    })
  }

  get usable(): boolean {
    return !this.retired && !this.session.isClosed
  }

  async connect(): Promise<void> {
    try {
      const wire = await withDeadline(() => this.logIn())
      if (this.usable) this.keepAlive(wire)
    } catch (error) {
      this.close()
      throw error
    }
  }

  /** Gives nothing if a new connection may do better. Nothing has been run then. */
  async open(purpose: Purpose, signal: AbortSignal): Promise<Channel | undefined> {
    const message =
      purpose.kind === 'tunnel'
        ? opening.tunnel(WINDOW_BYTES, purpose.target)
        : opening.session(purpose.terminal ? TERMINAL_WINDOW_BYTES : WINDOW_BYTES)
    const releaseSlot = await this.openingSlots()
    let opened
    try {
      opened = await this.session.openChannel(message).finally(releaseSlot)
    } catch (error) {
      if (purpose.kind === 'tunnel' && error instanceof SshChannelError) failTunnel(purpose.target, error.reason)
      this.retire()
      if (this.proven) return undefined
      if (error instanceof SshChannelError)
        fail({ kind: 'refusal' }, 'The server took the SSH login, but opened no session.')
      failDropped()
    }
    this.proven = true
    const channel = new Channel(opened, purpose.kind === 'stream' && !purpose.terminal)
    channel.onClose(() => this.retired && this.retire())
    signal.addEventListener('abort', () => channel.close())
    try {
      // The caller has given up and said so. A command must not start after that.
      if (signal.aborted) failDropped()
      if (purpose.kind === 'tunnel') return channel
      const steps = [...(purpose.terminal ? [request.terminal(purpose.terminal)] : []), request.start(purpose.command)]
      const granted = await Promise.all(steps.map((step) => opened.request(step))).catch(failDropped)
      if (granted.every(Boolean)) return channel
      if (this.session.isClosed) failDropped()
      fail({ kind: 'refusal' }, `The server's SSH settings do not allow ${purpose.terminal ? 'a terminal' : 'this'}.`)
    } catch (error) {
      channel.close()
      throw error
    }
  }

  close(): void {
    this.session.dispose()
  }

  private async logIn(): Promise<Wire> {
    const { session, login } = this
    const { sockets } = services()
    const endpoint = { host: login.host, port: login.port }
    const stream = await sockets.connectTcp(endpoint).catch((error) => failDial(endpoint, error))
    if (session.isClosed) stream.close()
    const wire = new Wire(stream)
    await session.connect(wire).catch((error) => failHandshake(endpoint, error, !!session.remoteVersion))
    await session.logIn().catch((error) => {
      if (error instanceof FailureError) throw error
      // At its limit of tries, sshd says no by hanging up with a protocol error.
      if (this.closeReason === SshDisconnectReason.protocolError) session.failRefused()
      if (session.isClosed) failDropped()
      throw error
    })
    return wire
  }

  /** Takes no new work, and hangs up when what it has is done. */
  private retire(): void {
    this.retired = true
    if (this.session.channels.length === 0) this.close()
  }

  /** The library's own keepalive sets a timer for every packet, and leaves one behind when the connection drops. */
  private keepAlive(wire: Wire): void {
    const ping = () => this.session.sendMessage(new SessionRequestMessage('keepalive@openssh.com', true))
    let heard = wire.bytesReceived
    let silences = 0
    this.keepalive = setInterval(() => {
      silences = wire.bytesReceived === heard ? silences + 1 : 0
      heard = wire.bytesReceived
      if (silences >= SILENCES_TO_CLOSE) this.close()
      else if (silences >= SILENCES_TO_RETIRE) this.retire()
      else if (silences > 0) void attempt(ping)
    }, KEEPALIVE_MS)
  }
}
