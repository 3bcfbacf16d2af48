import type { ByteStream, Transport } from '@/types/net'
import type { Address } from '@/types/server'
import { HttpClient } from './http/httpClient'
import { StreamSocket } from './websocket/streamSocket'

/** HTTP and WebSocket over the streams that `dial` opens. Whom to trust is `dial`'s affair. */
export function streamTransport(address: Address, dial: () => Promise<ByteStream>): Transport {
  const client = new HttpClient(address, dial)
  return {
    post: (path, request) => client.post(path, request),
    openSocket: (path, protocol, headers) => new StreamSocket(dial, { address, path, protocol, headers }),
    close: () => client.close(),
  }
}
