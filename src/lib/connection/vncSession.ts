import { openVncTunnel, type VncWay } from '@/lib/api/vncTunnel'
import { attempt, unwrap } from '@/lib/failure'
import { secretName } from '@/lib/secrets'
import { services } from '@/lib/services'
import { readSecrets } from '@/lib/storage/vault'
import { openRfbLine, type RfbEnd, type RfbLine } from '@/lib/vnc/rfbLine'
import type { ServerLink } from '@/types/link'
import type { ByteStream } from '@/types/net'
import type { ToVncPage, VncEvent, VncState } from '@/types/vnc'

interface Options {
  link: ServerLink
  vmId: string
  post(message: ToVncPage): void
  onState(state: VncState): void
  /** Called once the VM has accepted a typed password: with it if it is to be saved, else with nothing. */
  keepPassword(password?: string): void
}

/** One visit to a VM's screen, over as many connections as it takes. None stays open while the owner is asked. */
export class VncSession {
  keymap: string | undefined
  /** Counts the attempts, so that a slow one decides nothing once another has begun. */
  private turn = 0
  private line: RfbLine | undefined
  private awaitsPassword = false
  private typed: { password: string; save: boolean } | undefined
  /** A yes to a direct connection holds for one host on one network. */
  private direct: { asked?: string; agreed?: string; port?: number } = {}

  constructor(private readonly options: Options) {}

  async connect(meanwhile: VncState = { step: 'connecting' }): Promise<void> {
    // The owner may be away fetching it, and must find the question as they left it.
    if (this.awaitsPassword) return
    this.close()
    const { turn } = this
    const { link, vmId, post, onState } = this.options
    onState(meanwhile)
    const saved = await attempt(async () => (await readSecrets(link.serverId))[secretName.vnc(vmId)])
    const dialled = await attempt(() => this.dial())
    const outcome = dialled.ok ? dialled.value : ({ step: 'failed', message: dialled.failure.message } as const)

    if ('step' in outcome) return turn === this.turn ? this.show(outcome) : undefined
    if (turn !== this.turn) return outcome.close()
    const password = this.typed?.password ?? (saved.ok ? saved.value : undefined)
    post({ type: 'open', line: turn, password })
    this.line = openRfbLine(outcome, post, (end) => this.show(this.stateAfter(end, password)))
  }

  allowDirect(port: number): void {
    this.direct = { agreed: this.direct.asked, port }
    void this.connect()
  }

  tryPassword(password: string, save: boolean): void {
    this.typed = { password, save }
    this.awaitsPassword = false
    void this.connect({ step: 'askPassword', checking: true })
  }

  hear(event: VncEvent & { line: number }): void {
    if (event.line !== this.turn) return
    this.line?.hear(event)
    if (event.type !== 'connected') return
    this.options.onState({ step: 'connected' })
    if (this.typed) this.options.keepPassword(this.typed.save ? this.typed.password : undefined)
  }

  close(): void {
    this.turn++
    this.line?.close()
    this.line = undefined
  }

  private async dial(): Promise<ByteStream | VncState> {
    const way = unwrap(await openVncTunnel(this.options.link, this.options.vmId))
    if (way.kind !== 'tunnel' && way.kind !== 'direct') return { step: 'ended', cause: way.kind }
    this.keymap = way.keymap
    return way.kind === 'tunnel' ? way.stream : this.dialDirectly(way)
  }

  private async dialDirectly(way: VncWay & { kind: 'direct' }): Promise<ByteStream | VncState> {
    const [{ host }, network] = await Promise.all([this.options.link.address(), services().network.current()])
    const port = way.port ?? this.direct.port
    this.direct.asked = `${host} ${network.id}`
    if (port && this.direct.agreed === this.direct.asked) return services().sockets.connectTcp({ host, port })
    return { step: 'askDirect', why: way.why, host, port, portKnown: !!way.port }
  }

  private stateAfter(end: RfbEnd, password: string | undefined): VncState {
    if (end === 'dropped') return { step: 'ended', cause: 'dropped' }
    if (end === 'passwordNeeded') return { step: 'askPassword' }
    if (end !== 'refused') return { step: 'failed', message: end.message }
    if (password === undefined) return { step: 'failed', message: "The VM's VNC server turned the connection down." }
    const { typed } = this
    this.typed = undefined
    return { step: 'askPassword', wrong: typed ? 'typed' : 'saved' }
  }

  private show(state: VncState): void {
    this.close()
    this.awaitsPassword = state.step === 'askPassword'
    // The port may have been the mistake, so the next try asks again.
    if (state.step === 'failed') this.direct.agreed = undefined
    this.options.onState(state)
  }
}
