import { fail } from '@/lib/failure'
import type { Transport } from '@/types/net'
import type { Address } from '@/types/server'

/** With a pin, every connection is checked against it. With none, the system decides whom to trust. */
export function createTransport(address: Address, pin: string | undefined): Transport {
  fail({ kind: 'unexpected' }, 'Not built yet.')
}
