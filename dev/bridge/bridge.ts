import type { IncomingMessage, Server } from 'node:http'
import { parseArgs } from 'node:util'
import { createWebSocketStream, WebSocketServer, type WebSocket } from 'ws'
import * as z from 'zod/mini'
import { attempt } from '@/lib/failure'
import { openSocket } from './openSocket'
import { BRIDGE_PATH, SECURITIES, type Greeting } from './protocol'

const callSchema = z.object({ host: z.string(), port: z.coerce.number(), security: z.enum(SECURITIES) })

/** The hosts named with --allow on the command line. */
export function allowedHosts(): string[] {
  const { values } = parseArgs({ options: { allow: { type: 'string', multiple: true, default: [] } } })
  return values.allow.map((host) => host.toLowerCase())
}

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
 * Gives the app in a browser the TCP and TLS sockets that a phone has, one WebSocket for each. Only a page served
 * from this computer on `appPort` may use it.
 */
export function attachBridge(server: Server, appPort: number, hosts: string[]): void {
  const origins = [`http://127.0.0.1:${appPort}`, `http://localhost:${appPort}`]
  const verifyClient = ({ origin }: { origin: string }) => origins.includes(origin)
  new WebSocketServer({ server, path: BRIDGE_PATH, verifyClient }).on('connection', (page, request) => {
    page.on('error', () => page.terminate())
    void relay(page, request, hosts)
  })
}
