import { streamTransport } from '@/lib/net/streamTransport'
import type { NetServices } from '@/types/services'
import type { Dial } from '../bridge/protocol'

/** The phone's sockets and its system HTTP, both over `dial`. A browser's own fetch hides redirects and causes. */
export function dialledServices(dial: Dial): Pick<NetServices, 'sockets' | 'web'> {
  return {
    sockets: {
      connectTcp: async (endpoint) => (await dial(endpoint, 'none')).stream,
      connectTls: (endpoint) => dial(endpoint, 'anyTls'),
    },
    web: (address) =>
      streamTransport(address, async () => (await dial(address, address.useHttps ? 'verifiedTls' : 'none')).stream),
  }
}
