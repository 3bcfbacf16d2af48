import { STATUS_CODES, type IncomingMessage, type Server, type ServerResponse } from 'node:http'
import { text } from 'node:stream/consumers'
import { handleProtocols } from 'graphql-ws'
import { WebSocketServer, type WebSocket } from 'ws'
import { answerRequest, refuseUpgrade } from '../graphql/http'
import { serveSocket } from '../graphql/socket'
import type { Unraid } from '../unraid'

const PING_EVERY_MS = 12_000

async function respond(server: Unraid, request: IncomingMessage, response: ServerResponse): Promise<void> {
  const { method, url: path, headers } = request
  const reply = await answerRequest(server, { method, path, headers, body: await text(request) })
  if (!reply) return void response.destroy()
  const body = Buffer.from(reply.body)
  response.writeHead(reply.status, {
    'content-type': reply.body.startsWith('<') ? 'text/html' : 'application/json; charset=utf-8',
    'content-length': body.length,
    ...(reply.location && { location: reply.location }),
  })
  if (server.faults.drop === 'midReply') response.write(body.subarray(0, body.length / 2), () => response.destroy())
  else response.end(body)
}

function converse(server: Unraid, socket: WebSocket, { headers }: IncomingMessage): void {
  const served = serveSocket(server, {
    headers,
    send: (message) => socket.send(message),
    close: (code, reason) => (code ? socket.close(code, reason) : socket.terminate()),
  })
  const stopPinging = server.every(PING_EVERY_MS, () => server.faults.silenceSockets || socket.ping())
  socket.on('message', (message) => served.receive(String(message)))
  socket.on('error', () => socket.terminate())
  socket.on('close', () => {
    stopPinging()
    served.closed()
  })
}

/** Serves the API, requests and sockets alike, on an HTTP or HTTPS server. */
export function serveApi<Web extends Server>(server: Unraid, web: Web): Web {
  const sockets = new WebSocketServer({ noServer: true, handleProtocols })
  // nginx's default.
  web.keepAliveTimeout = 75_000
  web.on('request', (request, response) => {
    respond(server, request, response).catch((error: Error) => response.writeHead(500).end(error.stack))
  })
  web.on('upgrade', (request, stream, head) => {
    const refusal = refuseUpgrade(server, { path: request.url, headers: request.headers })
    if (!refusal) return sockets.handleUpgrade(request, stream, head, (socket) => converse(server, socket, request))
    const { status, location, body } = refusal
    const headers = [`Content-Length: ${body.length}`, 'Connection: close', location && `Location: ${location}`]
    stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers.filter(Boolean).join('\r\n')}\r\n\r\n${body}`)
  })
  return web
}
