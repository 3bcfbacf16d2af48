import { addressOf } from '@/lib/address'
import { attempt, fail, unwrap } from '@/lib/failure'
import { services } from '@/lib/services'
import { readSecrets } from '@/lib/storage/vault'
import type { GraphqlRequest } from '@/types/link'
import type { HttpReply } from '@/types/net'
import type { Address, SavedServer, Secrets } from '@/types/server'
import type { SshLogin } from '@/types/shell'
import { Once } from './once'
import { findRoute, postOn, requireAgreement, type Route } from './route'
import { sshLogin } from './sshAccess'

/** Holds a server's secrets, and lets them out only to an address that has been checked on this network. */
export class Gateway {
  /** The route last in use, which outlasts a failure. */
  lastRoute: Route | undefined
  closed = false
  private secrets: Secrets = {}
  private readonly checked = new Once<Route>(
    async () => {
      const [network] = await Promise.all([services().network.current(), this.loadSecrets()])
      return findRoute(this.server, this.secrets, network)
    },
    (route) => route.transport.close(),
  )

  constructor(
    public server: SavedServer,
    private readonly onChange: () => void,
  ) {}

  get address(): Address {
    return this.lastRoute?.address ?? addressOf(this.server)
  }

  get hasSshLogin(): boolean {
    return !!sshLogin(this.server, this.secrets, this.server.host)
  }

  async loadSecrets(): Promise<void> {
    this.secrets = await readSecrets(this.server.id)
    this.onChange()
  }

  /** The next request checks the addresses again. */
  forget(): void {
    this.checked.forget()
  }

  async route(): Promise<Route> {
    if (this.closed) fail({ kind: 'unreachable', reason: 'other' }, 'This server has been removed.')
    const { edition } = this.checked
    const outcome = await attempt(() => this.checked.get())
    // A check that began before the network or the secrets changed proves nothing, either way.
    if (edition !== this.checked.edition) return this.route()
    const route = unwrap(outcome)
    if (route !== this.lastRoute) {
      this.lastRoute = route
      this.onChange()
    }
    return route
  }

  async post(request: GraphqlRequest, signal: AbortSignal): Promise<HttpReply> {
    const route = await this.route()
    // The caller has given up and said so. A mutation must not go out after that.
    if (signal.aborted) fail({ kind: 'timeout' }, 'The request was not sent.')
    const reply = await postOn(route, request, signal)
    if (route.apiKey === this.secrets.apiKey) return reply
    fail({ kind: 'unreachable', reason: 'dropped' }, 'The API key was changed while the request was under way.')
  }

  /** SSH is how an owner mends a broken web server, so it needs no working route. The host key guards it. */
  sshLogin(): SshLogin | undefined {
    const { address } = this
    requireAgreement(this.secrets, address)
    return this.closed ? undefined : sshLogin(this.server, this.secrets, address.host)
  }
}
