import { createByteStream } from '@/lib/net/byteStream'
import { openSocket } from '../../dev/bridge/openSocket'
import { dialledServices } from '../../dev/standIns/dialledServices'
import { HOME_NETWORK } from '../../dev/standIns/network'

/** NetServices on Node's own sockets, to loopback only. `network.set` moves the phone; `openSockets` shows leaks. */
export function nodeNetServices() {
  const openSockets = new Set()
  const listeners = new Set()
  let state = { connected: true, id: HOME_NETWORK }

  async function dial(endpoint, security) {
    const { socket, fingerprint } = await openSocket(endpoint, security)
    const { stream, receive, end } = createByteStream({
      write: (bytes) => socket.write(Buffer.from(bytes)),
      close() {
        openSockets.delete(socket)
        socket.destroySoon()
      },
    })
    openSockets.add(socket)
    socket.on('data', receive)
    socket.on('error', end)
    socket.on('close', () => end())
    return { stream, fingerprint }
  }

  const network = {
    current: async () => state,
    onChange(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    set(change) {
      state = { ...state, ...change }
      listeners.forEach((listener) => listener(state))
    },
  }
  return { ...dialledServices(dial), network, openSockets }
}
