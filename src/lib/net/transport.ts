import { checkHeaders } from '@/lib/headers'
import { services } from '@/lib/services'
import type { Transport } from '@/types/net'
import type { Address } from '@/types/server'
import { connectPinned } from './pinning'
import { streamTransport } from './streamTransport'

/** With a pin, every connection is checked against it. With none, the system decides whom to trust. */
export function createTransport(address: Address, pin: string | undefined): Transport {
  const route =
    address.useHttps && pin !== undefined
      ? streamTransport(address, () => connectPinned(address, pin))
      : services().web(address)
  return {
    async post(path, request) {
      checkHeaders(request.headers)
      return route.post(path, request)
    },
    openSocket(path, protocol, headers) {
      checkHeaders(headers)
      return route.openSocket(path, protocol, headers)
    },
    close: route.close,
  }
}
