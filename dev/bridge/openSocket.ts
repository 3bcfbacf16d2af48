import net from 'node:net'
import tls from 'node:tls'
import ipaddr from 'ipaddr.js'
import { fail } from '@/lib/failure'
import { netError, type NetCause } from '@/lib/net/netError'
import type { Endpoint } from '@/types/server'
import type { Security } from './protocol'

const CONNECT_TIMEOUT_MS = 10_000

const CAUSES: Record<string, NetCause> = {
  ENOTFOUND: 'nameNotFound',
  EAI_AGAIN: 'nameNotFound',
  ECONNREFUSED: 'refused',
  ETIMEDOUT: 'timeout',
  ECONNRESET: 'dropped',
}

/** The host to dial. Names under .localhost and .invalid mean what RFC 6761 says, with no look-up. */
function permitted(endpoint: Endpoint, allowedHosts: string[]): string {
  const { host } = endpoint
  if (/(^|\.)localhost$/.test(host)) return '127.0.0.1'
  if (/(^|\.)invalid$/.test(host)) throw netError('nameNotFound', endpoint)
  if (allowedHosts.includes(host) || (net.isIP(host) && ipaddr.parse(host).range() === 'loopback')) return host
  fail(
    { kind: 'unreachable', reason: 'other' },
    `The development bridge dials only this computer. To reach ${host}, start it with "-- --allow ${host}".`,
  )
}

function causeOf(socket: net.Socket, { code = '' }: NodeJS.ErrnoException): NetCause {
  if (socket instanceof tls.TLSSocket && socket.authorizationError) return 'untrusted'
  return CAUSES[code] ?? (/SSL|EPROTO/.test(code) ? 'handshake' : 'noRoute')
}

/** Opens a real socket, to loopback or to an allowed host. Rejects with a FailureError. */
export async function openSocket(endpoint: Endpoint, security: Security, allowedHosts: string[] = []) {
  const target = { host: permitted(endpoint, allowedHosts), port: endpoint.port }
  const verify = security === 'verifiedTls'
  const servername = net.isIP(endpoint.host) ? undefined : endpoint.host
  const socket =
    security === 'none' ? net.connect(target) : tls.connect({ ...target, servername, rejectUnauthorized: verify })

  await new Promise((resolve, reject) => {
    socket.once(security === 'none' ? 'connect' : 'secureConnect', resolve)
    socket.on('error', (error) => reject(netError(causeOf(socket, error), endpoint)))
    socket.setTimeout(CONNECT_TIMEOUT_MS, () => {
      reject(netError('timeout', endpoint))
      socket.destroy()
    })
  })
  socket.setTimeout(0).setNoDelay()
  const fingerprint = socket instanceof tls.TLSSocket ? socket.getPeerCertificate().fingerprint256 : undefined
  return { socket, fingerprint }
}
