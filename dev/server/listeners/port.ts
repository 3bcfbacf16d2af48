import { once } from 'node:events'
import { createServer, type AddressInfo, type Socket } from 'node:net'
import { inTurn } from '@/lib/inTurn'
import type { Unraid } from '../unraid'

export const LOOPBACK = '127.0.0.1'

export interface Port {
  number: number
  /** The connections that are open now. */
  sockets: Set<Socket>
  /** Both ways, over every connection so far. */
  bytes(): number
  cutAll(): void
}

interface PortOptions {
  /** Any free one if missing. */
  number?: number
  isOpen?(): boolean
  serve(socket: Socket): void
}

/** A loopback port that refuses while the server is down, and comes back under the same number. */
export async function openPort(server: Unraid, { number = 0, isOpen = () => true, serve }: PortOptions): Promise<Port> {
  const sockets = new Set<Socket>()
  const bytesOf = (socket: Socket) => socket.bytesRead + socket.bytesWritten
  let bytesOfClosed = 0
  const cutAll = () => sockets.forEach((socket) => socket.destroy())
  const listener = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket)
    socket.on('error', () => socket.destroy())
    socket.on('close', () => {
      sockets.delete(socket)
      bytesOfClosed += bytesOf(socket)
    })
    serve(socket)
  })

  await once(listener.listen(number, LOOPBACK), 'listening')
  const { port } = listener.address() as AddressInfo
  const queue = inTurn()
  const followServer = async () => {
    const wanted = server.reachable && isOpen()
    if (wanted === listener.listening) return
    cutAll()
    await (wanted ? once(listener.listen(port, LOOPBACK), 'listening') : once(listener.close(), 'close'))
  }
  server.on('ports', () => queue(followServer))
  const bytes = () => [...sockets].reduce((sum, socket) => sum + bytesOf(socket), bytesOfClosed)
  return { number: port, sockets, bytes, cutAll }
}
