import { origin } from '@/lib/address'
import { API_PATH, KEY_HEADER } from '@/lib/api/knock'
import { readLoad, readNetworkRates, watchMetrics } from '@/lib/api/metrics'
import { readApiVersion } from '@/lib/api/version'
import { attempt, fail, FailureError, unwrap } from '@/lib/failure'
import type { PushOptions } from '@/lib/net/pushChannel'
import type { ConnectionState, ConnectionStatus, GraphqlRequest, PushChannel, ServerLink } from '@/types/link'
import type { MetricSample } from '@/types/metrics'
import type { HttpReply, Unsubscribe } from '@/types/net'
import type { Failure } from '@/types/result'
import type { Address, SavedServer, SecretName } from '@/types/server'
import type { HostShell } from '@/types/shell'
import { Gateway } from './gateway'
import { LiveSocket } from './liveSocket'
import { Once } from './once'
import { SshAccess } from './sshAccess'

type Kinds = Failure['kind'][]
/** Only the owner can mend these, so Belfry stops trying. */
const BLOCKING: Kinds = ['auth', 'credentialsNeeded']
/** These condemn the address, whichever request met them. Any other request's failure is its own affair. */
const CONDEMNING: Kinds = [...BLOCKING, 'consentNeeded', 'certificate', 'redirect']
/** With these, the API did answer. */
const ANSWERED: Kinds = ['refusal', 'forbidden', 'badReply']
/** After a longer rest, what is on screen counts as cached until the server answers again. */
const RECENT_MS = 60_000

const SSH_SECRET = /^(sshPassword|sshKey|hostKey:)/
const API_SECRET = /^(apiKey|header:|address:|certificate:)/

export interface ConnectionOptions {
  openPush(options: PushOptions): PushChannel
  pollSeconds(): number
  /** The version check waits for this, and with it the socket. The probe does not. */
  afterLaunch?(): Promise<void>
  onState(state: ConnectionState): void
  onSample(sample: MetricSample): void
  onSeen(): void
}

/** The one owner of all traffic to a server: its address, status, push socket, polling and SSH. */
export class Connection implements ServerLink {
  readonly serverId: string
  private failure: Failure | undefined
  private seenAt: number | undefined
  private lastVersion: string | undefined
  private stopMetrics: Unsubscribe | undefined
  private pollTimer: ReturnType<typeof setTimeout> | undefined
  private probing: Promise<void> | undefined
  /** Changes at each fresh start, so that a probe from before it decides nothing. */
  private turn = 0
  /** The live feed should run. */
  private wanted = false

  private readonly gateway: Gateway
  private readonly socket: LiveSocket
  private readonly ssh = new SshAccess({
    isSetUp: () => this.gateway.hasSshLogin,
    host: () => this.gateway.address.host,
    login: async () => {
      if (!this.failure) await attempt(() => this.gateway.route())
      return this.gateway.sshLogin()
    },
    onChange: () => this.publish(),
  })
  private readonly version = new Once(async () => {
    await this.options.afterLaunch?.()
    const version = await readApiVersion(this)
    if (!version.ok && version.failure.kind === 'tooOld') this.goDown(version.failure)
    this.lastVersion = unwrap(version)
    this.publish()
    return this.lastVersion
  })

  constructor(
    server: SavedServer,
    private readonly options: ConnectionOptions,
  ) {
    this.serverId = server.id
    this.gateway = new Gateway(server, () => this.publish())
    this.socket = new LiveSocket({
      serverId: server.id,
      open: () => this.openChannel(),
      onChange: () => {
        if (this.socket.state === 'down') void this.probe()
        this.publish()
      },
    })
  }

  get shell(): HostShell | undefined {
    return this.ssh.usable
  }

  apiVersion(): Promise<string> {
    return this.version.get()
  }

  async address(): Promise<Address> {
    return (await this.gateway.route()).address
  }

  async post(request: GraphqlRequest, signal: AbortSignal): Promise<HttpReply> {
    if (this.failure && this.blocked) throw new FailureError(this.failure)
    return this.gateway.post(request, signal)
  }

  subscribe: ServerLink['subscribe'] = (handler) => this.socket.subscribe(handler)

  report(failure?: Failure): void {
    if (failure && CONDEMNING.includes(failure.kind)) this.goDown(failure)
    else if (!failure && !this.failure) this.markSeen()
  }

  /** Until this has ended, `shell` may be missing only because the secrets are not read yet. */
  loadSecrets(): Promise<void> {
    return this.gateway.loadSecrets()
  }

  /** Starts the live feed: the socket, and polling whenever the socket is down. */
  start(): void {
    if (this.socket.state !== 'stopped' || this.gateway.closed) return
    if (Date.now() - (this.seenAt ?? 0) > RECENT_MS) this.seenAt = undefined
    this.wanted = true
    if (!this.blocked) this.begin()
  }

  /** Stops all traffic but an open terminal's. */
  rest(): void {
    this.wanted = false
    this.forget()
    this.socket.stop()
    this.ssh.rest()
  }

  close(): void {
    this.gateway.closed = true
    this.rest()
    this.ssh.reset()
  }

  /** One light request that decides whether the server is there. */
  probe(): Promise<void> {
    this.probing ??= this.runProbe()
    return this.probing
  }

  /** Checks the addresses again from the start, as after a change of network. A wrong key is not tried again. */
  reconnect(): void {
    this.forget()
    if (this.wanted && !this.blocked) this.begin()
  }

  serverChanged(server: SavedServer): void {
    const before = this.gateway.server
    const addresses = (of: SavedServer) => `${origin(of)} ${of.away ? origin(of.away) : ''}`
    const moved = addresses(server) !== addresses(before)
    this.gateway.server = server
    this.changed(moved, moved || server.sshUser !== before.sshUser || server.sshPort !== before.sshPort)
  }

  async secretsChanged(names: SecretName[]): Promise<void> {
    await attempt(() => this.loadSecrets())
    const touches = (pattern: RegExp) => names.some((name) => pattern.test(name))
    this.changed(touches(API_SECRET), touches(SSH_SECRET))
  }

  /** The owner asks for another try with the same credentials, which the server may accept by now. */
  retry(): void {
    this.changed(!!this.failure, this.ssh.state.ssh === 'blocked')
  }

  private get blocked(): boolean {
    return !!this.failure && BLOCKING.includes(this.failure.kind)
  }

  private get status(): ConnectionStatus {
    if (this.failure) return this.blocked || this.failure.kind === 'consentNeeded' ? 'blocked' : 'offline'
    if (this.socket.state === 'live') return 'live'
    return this.socket.state === 'opening' || this.seenAt === undefined ? 'connecting' : 'polling'
  }

  private changed(api: boolean, ssh: boolean): void {
    if (ssh) this.ssh.reset()
    if (api) {
      this.failure = this.seenAt = this.gateway.lastRoute = undefined
      this.socket.stop()
      this.reconnect()
    }
    this.publish()
  }

  private begin(): void {
    void this.probe()
    this.socket.start()
  }

  private forget(): void {
    this.turn++
    this.probing = undefined
    clearTimeout(this.pollTimer)
    this.stopMetrics?.()
    this.gateway.forget()
    this.version.forget()
  }

  private async openChannel(): Promise<PushChannel> {
    const { turn } = this
    // Each socket follows a request that was not redirected. That also notices an API that came back upgraded.
    if (this.socket.state === 'down') this.version.forget()
    await this.apiVersion()
    const route = turn === this.turn ? await this.gateway.route() : undefined
    if (!route || turn !== this.turn) fail({ kind: 'unreachable', reason: 'dropped' }, 'The socket is not wanted.')
    this.stopMetrics?.()
    this.stopMetrics = watchMetrics(this, (sample) => {
      this.options.onSample(sample)
      if (sample.cpuPct === undefined) return
      this.failure = undefined
      this.socket.heard()
      this.markSeen()
    })
    return this.options.openPush({
      serverId: this.serverId,
      openSocket: (protocol) => route.transport.openSocket(API_PATH, protocol, route.headers),
      connectionParams: { [KEY_HEADER]: route.apiKey },
    })
  }

  private async runProbe(): Promise<void> {
    const { turn } = this
    const startedAt = Date.now()
    const isPolling = () => turn === this.turn && this.wanted && !this.blocked && this.socket.state !== 'live'
    clearTimeout(this.pollTimer)
    const load = await readLoad(this)
    if (turn !== this.turn) return

    // Once data is being pushed, a poll is older news.
    if (this.socket.state !== 'live') {
      if (load.ok || ANSWERED.includes(load.failure.kind)) {
        this.options.onSample(load.ok ? load.value : { cpuPct: undefined })
        this.comeUp()
      } else this.goDown(load.failure)
    }
    this.probing = undefined
    if (!isPolling()) return
    if (load.ok)
      void readNetworkRates(this).then((rates) => rates.ok && isPolling() && this.options.onSample(rates.value))
    const wait = this.options.pollSeconds() * 1000 - (Date.now() - startedAt)
    this.pollTimer = setTimeout(() => isPolling() && this.probe(), wait)
  }

  private comeUp(): void {
    // An API that is too old answers the probe too. Only a new version check clears that.
    if (this.blocked || this.failure?.kind === 'tooOld') return
    const wasDown = !!this.failure
    this.failure = undefined
    this.markSeen()
    if (wasDown && this.wanted) this.socket.start()
  }

  private goDown(failure: Failure): void {
    if (this.blocked) return
    if (failure.message !== this.failure?.message) this.failure = failure
    this.seenAt = undefined
    this.gateway.forget()
    this.version.forget()
    if (this.blocked) this.socket.stop()
    else if (this.socket.state === 'live') this.socket.drop()
    this.publish()
  }

  private markSeen(): void {
    this.seenAt = Date.now()
    if (!this.gateway.closed) this.options.onSeen()
    this.publish()
  }

  private publish(): void {
    if (this.gateway.closed) return
    this.options.onState({
      status: this.status,
      answering: this.seenAt !== undefined,
      failure: this.failure,
      place: this.gateway.lastRoute?.place,
      apiVersion: this.lastVersion,
      ...this.ssh.state,
    })
  }
}
