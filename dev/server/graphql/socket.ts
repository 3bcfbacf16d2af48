import { GRAPHQL_TRANSPORT_WS_PROTOCOL, makeServer } from 'graphql-ws'
import type { Headers, LoggedRequest, Unraid } from '../unraid'
import { prepare } from './execution'

/** The client's end of a socket, as the server sees it. */
interface SocketPeer {
  headers?: Headers
  send(text: string): void
  /** With no code, the line is cut with no closing handshake. */
  close(code?: number, reason?: string): void
}

/** Speaks graphql-transport-ws on one open socket. */
export function serveSocket(server: Unraid, peer: SocketPeer): { receive(text: string): void; closed(): void } {
  let receive: ((text: string) => Promise<void>) | undefined
  let open = true

  const protocol = makeServer({
    onSubscribe: ({ connectionParams }, _id, { query, variables }) => {
      const request: LoggedRequest = {
        via: 'socket',
        headers: peer.headers ?? {},
        key: connectionParams?.['x-api-key']?.toString(),
        at: Date.now(),
        query,
        variables: variables ?? undefined,
      }
      server.requests.push(request)
      const prepared = prepare(server, request)
      return 'errors' in prepared ? prepared.errors : prepared
    },
    onNext: (_context, _id, { query }, _args, result) => void server.faults.rewrite?.(result, { query }),
  })
  const finish = protocol.opened(
    {
      protocol: GRAPHQL_TRANSPORT_WS_PROTOCOL,
      send: (text) => void (open && !server.faults.silenceSockets && peer.send(text)),
      close: hangUp,
      onMessage: (listener) => (receive = listener),
    },
    undefined,
  )
  const stopListening = server.on('dropSockets', () => hangUp())
  server.openSockets++

  function closed(): void {
    if (!open) return
    open = false
    server.openSockets--
    stopListening()
    void finish()
  }

  function hangUp(code?: number, reason?: string): void {
    closed()
    peer.close(code, reason)
  }

  return { receive: (text) => void receive?.(text).catch(() => hangUp(4500, 'Internal server error')), closed }
}
