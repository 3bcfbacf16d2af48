import { once } from 'node:events'
import net, { type AddressInfo } from 'node:net'

export async function freePort(): Promise<number> {
  const server = net.createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address() as AddressInfo
  await once(server.close(), 'close')
  return port
}

/** Whether something accepts connections on this loopback port, or on this Unix socket path. */
export async function isListening(where: number | string): Promise<boolean> {
  const socket = typeof where === 'number' ? net.connect(where, '127.0.0.1') : net.connect(where)
  const connected = await once(socket, 'connect').then(Boolean, () => false)
  socket.destroy()
  return connected
}
