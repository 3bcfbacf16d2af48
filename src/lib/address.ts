import type { Address, Endpoint } from '@/types/server'

export const DEFAULT_SSH_PORT = 22

export const defaultPort = (useHttps: boolean): number => (useHttps ? 443 : 80)

/** The host as a URL holds it. */
export const urlHost = (host: string): string => (host.includes(':') ? `[${host}]` : host)

export const hostAndPort = ({ host, port }: Endpoint): string => `${urlHost(host)}:${port}`

/** The host, with its port unless that is the scheme's own. */
export const authority = (address: Address): string =>
  address.port === defaultPort(address.useHttps) ? urlHost(address.host) : hostAndPort(address)

export const origin = (address: Address): string => `${address.useHttps ? 'https' : 'http'}://${authority(address)}`

export const addressOf = ({ host, port, useHttps }: Address): Address => ({ host, port, useHttps })
