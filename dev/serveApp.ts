import { once } from 'node:events'
import { createServer, type IncomingMessage, type RequestListener } from 'node:http'
import type { Duplex } from 'node:stream'
import { parseArgs } from 'node:util'
import { createBridge } from './bridge/bridge'
import { BRIDGE_PATH } from './bridge/protocol'
import { cloudHandler } from './cloud/handler'

export const USUAL_APP_PORT = 8090

/** Where the app's own files come from. */
export interface AppSource {
  request: RequestListener
  upgrade?(request: IncomingMessage, socket: Duplex): void
}

/** Serves the app, the bridge and the stand-in cloud on one loopback port. `--allow HOST` widens the bridge. */
export async function serveApp(port: number, source: AppSource): Promise<string> {
  const { allow } = parseArgs({ options: { allow: { type: 'string', multiple: true, default: [] } } }).values
  const bridge = createBridge(allow.map((host) => host.toLowerCase()))
  const cloud = cloudHandler()
  const server = createServer((request, response) => cloud(request, response) || source.request(request, response))
  server.on('upgrade', (request, socket, head) => {
    if (request.url?.startsWith(BRIDGE_PATH)) bridge(request, socket, head)
    else if (source.upgrade) source.upgrade(request, socket)
    else socket.destroy()
  })
  await once(server.listen(port, '127.0.0.1'), 'listening')
  return `http://127.0.0.1:${port}`
}
