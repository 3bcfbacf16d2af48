import { createServer as createHttpServer } from 'node:http'
import { createServer as createHttpsServer } from 'node:https'
import { makeCertificate, makeHostKey, type Installed } from './listeners/identity'
import { LOOPBACK, openPort } from './listeners/port'
import { serveSsh } from './listeners/ssh'
import type { LoginAttempt } from './listeners/sshLogin'
import { serveApi } from './listeners/web'
import type { ServerOptions } from './state'
import { Unraid } from './unraid'

type Service = 'http' | 'https' | 'ssh'

export interface FakeServer extends Unraid {
  host: string
  ports: Record<Service, number>
  sshLogins: LoginAttempt[]
  certificateFingerprint(): string
  hostKeyFingerprint(): string
  /** Both cut the connections that were made under the old one. */
  swapCertificate(installed?: Installed): Promise<void>
  swapHostKey(): void
  dropSsh(): void
  openConnections(service: Service): number
  /** On the wire, both ways, on all three ports. */
  bytesMoved(): number
}

/** A fake Unraid server on loopback, on free ports unless given some. End it with `powerOff`. */
export async function startFakeServer(
  options: ServerOptions & { ports?: Partial<Record<Service, number>> } = {},
): Promise<FakeServer> {
  const server = new Unraid(options)
  const sshLogins: LoginAttempt[] = []
  let hostKey = makeHostKey()
  let certificate = await makeCertificate(server.state.name)
  const plain = serveApi(server, createHttpServer())
  const secure = serveApi(server, createHttpsServer(certificate))

  const { ports } = options
  const http = await openPort(server, { number: ports?.http, serve: (socket) => plain.emit('connection', socket) })
  const https = await openPort(server, { number: ports?.https, serve: (socket) => secure.emit('connection', socket) })
  const ssh = await openPort(server, {
    number: ports?.ssh,
    isOpen: () => server.state.ssh.enabled,
    serve: (socket) => serveSsh(server, socket, hostKey.key, sshLogins),
  })
  server.state.ssh.port = ssh.number

  return Object.assign(server, {
    host: LOOPBACK,
    ports: { http: http.number, https: https.number, ssh: ssh.number },
    sshLogins,
    certificateFingerprint: () => certificate.fingerprint,
    hostKeyFingerprint: () => hostKey.fingerprint,
    swapCertificate: async (installed?: Installed) => {
      certificate = await makeCertificate(server.state.name, installed)
      secure.setSecureContext(certificate)
      https.cutAll()
    },
    swapHostKey: () => {
      hostKey = makeHostKey()
      ssh.cutAll()
    },
    dropSsh: ssh.cutAll,
    openConnections: (service: Service) => ({ http, https, ssh })[service].sockets.size,
    bytesMoved: () => http.bytes() + https.bytes() + ssh.bytes(),
  })
}
