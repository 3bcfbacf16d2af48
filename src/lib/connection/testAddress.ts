import { knock } from '@/lib/api/knock'
import { readServerFacts } from '@/lib/api/serverFacts'
import { readApiVersion } from '@/lib/api/version'
import { attempt, unwrap } from '@/lib/failure'
import { readFingerprint } from '@/lib/net/pinning'
import { createTransport } from '@/lib/net/transport'
import type { ServerLink } from '@/types/link'
import type { Address, Secrets } from '@/types/server'
import type { AddressTest, ShownCertificate } from '@/types/serverTest'
import type { NetworkState } from '@/types/services'
import { checkAddress, postOn, type Route } from './route'

/** Requests alone, on one route, with no bearing on the saved server's own connection. */
function linkOn(route: Route): ServerLink {
  const link: ServerLink = {
    serverId: '',
    shell: undefined,
    apiVersion: async () => unwrap(await readApiVersion(link)),
    address: async () => route.address,
    post: (request, signal) => postOn(route, request, signal),
    subscribe: () => () => undefined,
    report: () => undefined,
  }
  return link
}

async function systemTrusts(address: Address): Promise<boolean> {
  const transport = createTransport(address, undefined)
  const answer = await attempt(() => knock(transport, {}))
  transport.close()
  // A proxy that turns a bare request away has still completed the handshake.
  return answer.ok || answer.failure.kind === 'notUnraid' || answer.failure.kind === 'redirect'
}

async function inspectCertificate(address: Address, replacesPin: boolean): Promise<ShownCertificate> {
  return { fingerprint: await readFingerprint(address), valid: replacesPin && (await systemTrusts(address)) }
}

/** Tries one address under the rules that a saved server is held to. Only here is a certificate offered for trust. */
export async function testAddress(
  target: Pick<AddressTest, 'place' | 'address'>,
  secrets: Secrets,
  network: NetworkState,
): Promise<AddressTest> {
  const outcome = await attempt(async () => {
    const route = await checkAddress(target, secrets, network, true)
    const facts = await readServerFacts(linkOn(route))
    route.transport.close()
    return unwrap(facts)
  })
  if (outcome.ok || outcome.failure.kind !== 'certificate') return { ...target, outcome }
  const replacesPin = outcome.failure.reason === 'changed'
  return {
    ...target,
    outcome,
    certificate: await inspectCertificate(target.address, replacesPin).catch(() => undefined),
  }
}
