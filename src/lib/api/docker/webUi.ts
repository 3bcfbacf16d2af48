import { urlHost } from '@/lib/address'

/** Names and addresses that lead to the server itself, where any other name may be a reverse proxy's. */
const DIRECT_HOST = /^[\d.]+$|^[^.]+$|:|\.(local|lan|internal|home\.arpa|ts\.net|myunraid\.net)$/
const WEB_URL = /^https?:\/\/[^\s/\\?#:][^\s]*$/i

interface WebUiFacts {
  /** The template's pattern: "http://[IP]:[PORT:8096]/web". */
  pattern?: string
  /** The same as the API fills it in: always with the server's LAN address. */
  fromApi?: string
  /** The host by which the phone reaches the server now. */
  host: string
  /** The container's own LAN address, if it has one. */
  ownIp?: string
  ports: { privatePort?: number; publicPort?: number; type?: string }[]
}

/** The address of a container's own web page, or undefined unless it is a plain http or https one. */
export function webUiUrlFor({ pattern, fromApi, host, ownIp, ports }: WebUiFacts): string | undefined {
  const published = (port: string) =>
    ports.find((entry) => entry.privatePort === Number(port) && entry.type !== 'UDP' && entry.publicPort)?.publicPort
  const filled = pattern
    ?.replaceAll('[IP]', urlHost(ownIp ?? host))
    .replace(/\[PORT:(\d+)\]/g, (_match, port: string) => String((!ownIp && published(port)) || port))
  const url = (ownIp || DIRECT_HOST.test(host) ? filled || fromApi : fromApi || filled)?.trim()
  return url && WEB_URL.test(url) ? url.replace(/^https?/i, (scheme) => scheme.toLowerCase()) : undefined
}
