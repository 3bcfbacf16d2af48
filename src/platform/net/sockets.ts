import TcpSocket from 'react-native-tcp-socket'
import { withDeadline } from '@/lib/deadline'
import { createByteStream } from '@/lib/net/byteStream'
import { netError } from '@/lib/net/netError'
import type { ByteStream, Sockets } from '@/types/net'
import type { Endpoint } from '@/types/server'
import { fromNative } from './nativeError'

const CONNECT_TIMEOUT_MS = 10_000
/** The library's own time-out does not cover a TLS handshake. */
const HANDSHAKE_TIMEOUT_MS = 12_000

async function streamOf(
  socket: TcpSocket.Socket,
  ready: 'connect' | 'secureConnect',
  to: Endpoint,
): Promise<ByteStream> {
  const { stream, receive, end } = createByteStream({
    write: (bytes) => socket.write(bytes),
    close: () => socket.destroy(),
  })
  const connected = new Promise<void>((resolve, reject) => {
    const lose = (error?: Error) => {
      reject(error ?? netError('dropped', to))
      end(error)
    }
    socket.once(ready, resolve)
    socket.on('data', (bytes) => typeof bytes !== 'string' && receive(bytes))
    socket.on('error', (error) => lose(fromNative(error, to)))
    // After "end" Android forgets the socket, and a write to it would crash the app before "close" came.
    socket.on('end', () => lose())
    socket.on('close', () => lose())
  })
  try {
    await withDeadline(() => connected, HANDSHAKE_TIMEOUT_MS)
  } catch (error) {
    stream.close()
    throw error
  }
  if (!socket.destroyed) socket.setNoDelay()
  return stream
}

export const sockets: Sockets = {
  connectTcp({ host, port }) {
    const socket = new TcpSocket.Socket().connect({ host, port, connectTimeout: CONNECT_TIMEOUT_MS })
    return streamOf(socket, 'connect', { host, port })
  },

  async connectTls({ host, port }) {
    // The library's own checks differ by platform, and neither is safe. The caller's pin decides.
    const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS, rejectUnauthorized: false }
    const socket = TcpSocket.connectTLS(options)
    const stream = await streamOf(socket, 'secureConnect', options)
    const certificate: { fingerprint256?: string } | null = await socket.getPeerCertificate().catch(() => null)
    return { stream, fingerprint: certificate?.fingerprint256 }
  },
}
