import type { IncomingMessage } from 'node:http'
import type { Duplex } from 'node:stream'
import { createWebSocketStream, WebSocketServer, type WebSocket } from 'ws'
import * as z from 'zod/mini'
import { attempt } from '@/lib/failure'
import { openSocket } from './openSocket'
import { SECURITIES, type Greeting } from './protocol'

const callSchema = z.object({ host: z.string(), port: z.coerce.number(), security: z.enum(SECURITIES) })

async function relay(page: WebSocket, request: IncomingMessage, hosts: string[]): Promise<void> {
  const greet = (greeting: Greeting) => page.send(JSON.stringify(greeting))
  const opened = await attempt(() => {
    const query = new URLSearchParams(request.url?.split('?')[1])
    const { security, ...endpoint } = callSchema.parse(Object.fromEntries(query))
    return openSocket(endpoint, security, hosts)
  })
  if (!opened.ok) {
    greet(opened)
    return page.close()
  }
  const { socket, fingerprint } = opened.value
  if (page.readyState !== page.OPEN) return void socket.destroy()
  greet({ ok: true, value: { fingerprint } })
  const pageStream = createWebSocketStream(page)
  socket.pipe(pageStream, { end: false })
  socket.on('close', () => pageStream.end())
  pageStream.on('data', (bytes) => socket.write(bytes))
  pageStream.on('end', () => socket.destroySoon())
  pageStream.on('error', () => socket.destroy())
}

/**
 * Gives the app in a browser the TCP and TLS sockets that a phone has, one WebSocket for each. Only a page that came
 * from the same port of this computer may use it.
 */
export function createBridge(allowedHosts: string[]) {
  const verifyClient = ({ origin, req }: { origin: string; req: IncomingMessage }) =>
    ['127.0.0.1', 'localhost'].some((host) => origin === `http://${host}:${req.socket.localPort}`)
  const pages = new WebSocketServer({ noServer: true, verifyClient })
  return (request: IncomingMessage, socket: Duplex, head: Buffer): void =>
    pages.handleUpgrade(request, socket, head, (page) => {
      page.on('error', () => page.terminate())
      void relay(page, request, allowedHosts)
    })
}
