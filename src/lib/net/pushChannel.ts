import { createClient, GRAPHQL_TRANSPORT_WS_PROTOCOL } from 'graphql-ws/client'
import type { PushChannel, PushHandler } from '@/types/link'
import type { TextSocket } from '@/types/net'
import { SIZE_LIMITS, tooLarge } from './limits'
import { CLOSE_CODE, READY_STATE } from './websocket/states'

export interface PushOptions {
  serverId: string
  openSocket(protocol: string): TextSocket
  connectionParams: Record<string, string>
}

const ignore = () => undefined

/** graphql-ws on one socket. When that socket is lost, every subscription hears `dropped`, once. */
export function openPushChannel({ serverId, openSocket, connectionParams }: PushOptions): PushChannel {
  const handlers = new Set<PushHandler>()
  const socket = openSocket(GRAPHQL_TRANSPORT_WS_PROTOCOL)
  let lastId = 0
  let closed = false

  const client = createClient({
    url: '',
    webSocketImpl: Object.assign(function OpenedSocket() {
      return socket
    }, READY_STATE),
    connectionParams,
    lazy: false,
    retryAttempts: 0,
    onNonLazyError: ignore,
    // Every frame repeats its subscription's id, and the default is a UUID.
    generateID: () => `${++lastId}`,
    on: { error: drop, closed: drop },
  })

  // A system socket hands over a message of any size; ours closes when a frame announces one too large.
  const { onmessage, onclose } = socket
  socket.onmessage = (event) => (String(event.data).length > SIZE_LIMITS.message ? refuse() : onmessage?.(event))
  socket.onclose = (event) => {
    if (event.code === CLOSE_CODE.tooLarge) refuse()
    onclose?.(event)
  }

  function close(): void {
    if (closed) return
    closed = true
    handlers.clear()
    // Without this the client would open another socket after a normal closure.
    Promise.resolve(client.dispose()).catch(ignore)
    socket.close()
  }

  function drop(): void {
    const bereft = [...handlers]
    close()
    for (const handler of bereft) handler.dropped?.()
  }

  function refuse(): void {
    for (const handler of [...handlers]) handler.next({ errors: [{ message: tooLarge('message') }] })
    drop()
  }

  return {
    close,
    subscribe(forServerId, handler) {
      if (forServerId !== serverId) throw new Error('This socket belongs to another server.')
      handlers.add(handler)
      if (closed) {
        queueMicrotask(() => handlers.delete(handler) && handler.dropped?.())
        return () => void handlers.delete(handler)
      }
      const next = (payload: unknown) => handlers.has(handler) && handler.next(payload)
      const stop = client.subscribe(handler.request, {
        next,
        error: (errors) => (Array.isArray(errors) ? next({ errors }) : drop()),
        complete: ignore,
      })
      return () => {
        handlers.delete(handler)
        stop()
      }
    },
  }
}
