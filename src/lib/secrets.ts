import type { Address, Endpoint, SavedServer, Secrets } from '@/types/server'
import { hostAndPort, origin } from './address'

const HEADER_PREFIX = 'header:'

export const secretName = {
  header: (name: string) => `${HEADER_PREFIX}${name}` as const,
  address: (address: Address) => `address:${origin(address)}` as const,
  certificate: (address: Address) => `certificate:${origin(address)}` as const,
  hostKey: (endpoint: Endpoint) => `hostKey:${hostAndPort(endpoint)}` as const,
  vnc: (vmUuid: string) => `vnc:${vmUuid}` as const,
}

const without = (secrets: Secrets, isDropped: (name: string) => boolean): Secrets =>
  Object.fromEntries(Object.entries(secrets).filter(([name]) => !isDropped(name)))

export function extraHeaders(secrets: Secrets): Record<string, string> {
  return Object.fromEntries(
    Object.entries(secrets).flatMap(([name, value]) =>
      name.startsWith(HEADER_PREFIX) && value !== undefined ? [[name.slice(HEADER_PREFIX.length), value]] : [],
    ),
  )
}

/** What `address` may receive. Beside an HTTPS address, the extra headers are that one's, and never go unencrypted. */
export function secretsFor(address: Address, other: Address | undefined, secrets: Secrets): Secrets {
  return !address.useHttps && other?.useHttps ? without(secrets, (name) => name.startsWith(HEADER_PREFIX)) : secrets
}

/** The networks on which the owner has agreed to use this address, or undefined if they never agreed to it. */
export function agreedNetworks(secrets: Secrets, address: Address): string[] | undefined {
  return secrets[secretName.address(address)]?.split('\n')
}

/** The change that records the owner's agreement to use this address on this network. */
export function agreement(secrets: Secrets, address: Address, networkId: string): Secrets {
  const networks = new Set([...(agreedNetworks(secrets, address) ?? []), networkId])
  return { [secretName.address(address)]: [...networks].join('\n') }
}

/** Drops the agreements and pins of addresses that the server no longer has. */
export function withoutStaleTrust(secrets: Secrets, server: SavedServer): Secrets {
  const current: string[] = (server.away ? [server, server.away] : [server]).flatMap((address) => [
    secretName.address(address),
    secretName.certificate(address),
    secretName.hostKey({ host: address.host, port: server.sshPort }),
  ])
  return without(secrets, (name) => /^(address|certificate|hostKey):/.test(name) && !current.includes(name))
}
