import { authority } from '@/lib/address'
import type { Address } from '@/types/server'

/** A request up to its body. The headers have passed `checkHeaders`. */
export function requestHead(method: string, address: Address, path: string, headers: Record<string, string>): string {
  const lines = Object.entries({ host: authority(address), ...headers }).map(([name, value]) => `${name}: ${value}`)
  return [`${method} ${path} HTTP/1.1`, ...lines, '', ''].join('\r\n')
}
