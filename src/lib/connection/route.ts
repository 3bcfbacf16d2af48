import { addressOf, authority } from '@/lib/address'
import { KEY_HEADER, knock, postTo } from '@/lib/api/knock'
import { withDeadline } from '@/lib/deadline'
import { attempt, fail, FailureError } from '@/lib/failure'
import { createTransport } from '@/lib/net/transport'
import { agreedNetworks, extraHeaders, secretName, secretsFor } from '@/lib/secrets'
import type { GraphqlRequest } from '@/types/link'
import type { HttpReply, Transport } from '@/types/net'
import type { Failure } from '@/types/result'
import type { Address, SavedServer, Secrets } from '@/types/server'
import type { NetworkState } from '@/types/services'

/** How long the home address may still answer, and win, once the away address has. */
const HOME_GRACE_MS = 200
/** When no address works, the failure that the owner can do most about is the one to show. */
const TELLING_FAILURES: Failure['kind'][] = ['consentNeeded', 'certificate', 'redirect']

/** An address that has passed its checks, and so may receive the key. */
export interface Route {
  place: 'home' | 'away'
  address: Address
  transport: Transport
  headers: Record<string, string>
  apiKey: string
}

export function postOn(
  { transport, headers, apiKey }: Route,
  request: GraphqlRequest,
  signal: AbortSignal,
): Promise<HttpReply> {
  return postTo(transport, { ...headers, [KEY_HEADER]: apiKey }, request, signal)
}

/** The networks agreed for an address. One that the owner never agreed to on this device is a failure. */
export function requireAgreement(secrets: Secrets, address: Address): string[] {
  const risk = address.useHttps ? '' : ' It is plain HTTP, so others on the network could read them.'
  return (
    agreedNetworks(secrets, address) ??
    fail(
      { kind: 'consentNeeded', reason: 'address', address },
      `This server's address was changed to ${authority(address)} elsewhere. Your credentials have not been sent there.${risk}`,
    )
  )
}

/** Holds one address to its own rules of trust. With `mustAnswer`, an HTTPS address is knocked on as well. */
export async function checkAddress(
  { place, address }: Pick<Route, 'place' | 'address'>,
  secrets: Secrets,
  network: NetworkState,
  mustAnswer: boolean,
): Promise<Route> {
  const { apiKey } = secrets
  if (!apiKey) fail({ kind: 'credentialsNeeded' }, 'Credentials needed. Enter the API key on this device.')
  const networks = requireAgreement(secrets, address)
  if (!network.connected) fail({ kind: 'unreachable', reason: 'noNetwork' }, 'This device has no network.')

  const transport = createTransport(address, secrets[secretName.certificate(address)])
  const headers = extraHeaders(secrets)
  try {
    // Over plain HTTP nothing proves who is there, so the knock carries no secret at all.
    if (!address.useHttps) await knock(transport, {})
    else if (mustAnswer) await knock(transport, headers)
    if (!address.useHttps && !networks.includes(network.id)) {
      fail(
        { kind: 'consentNeeded', reason: 'network', address },
        `You have not used ${authority(address)} on this network. Here it may be someone else's machine, and plain HTTP would hand it your API key.`,
      )
    }
  } catch (error) {
    transport.close()
    throw error
  }
  return { place, address, transport, headers, apiKey }
}

/** The address to use now: whichever answers, and home if both do. */
export async function findRoute(server: SavedServer, secrets: Secrets, network: NetworkState): Promise<Route> {
  const check = (place: Route['place'], address: Address, other: Address | undefined) =>
    checkAddress({ place, address }, secretsFor(address, other, secrets), network, !!other)
  const home = check('home', addressOf(server), server.away)
  if (!server.away) return home
  const both = [home, check('away', server.away, server)]
  const outcomes = both.map((route) => attempt(() => route))

  const first = await Promise.race(outcomes)
  const settled = first.ok ? [first] : await Promise.all(outcomes)
  const answered = settled.find((outcome) => outcome.ok)?.value
  if (!answered) {
    const failures = settled.flatMap((outcome) => (outcome.ok ? [] : [outcome.failure]))
    const [telling] = TELLING_FAILURES.flatMap((kind) => failures.filter((failure) => failure.kind === kind))
    if (telling) throw new FailureError(telling)
    return home
  }
  const chosen = await withDeadline(() => home, HOME_GRACE_MS).catch(() => answered)
  for (const outcome of outcomes) {
    void outcome.then((other) => other.ok && other.value !== chosen && other.value.transport.close())
  }
  return chosen
}
