import type { ByteStream } from '@/types/net'
import type { Result } from '@/types/result'
import type { Endpoint } from '@/types/server'

export const BRIDGE_PATH = '/bridge'

/** `verifiedTls` checks chain and host name, as the phone's system does. `anyTls` leaves that to a pin. */
export const SECURITIES = ['none', 'verifiedTls', 'anyTls'] as const
export type Security = (typeof SECURITIES)[number]

export type Dial = (
  endpoint: Endpoint,
  security: Security,
) => Promise<{ stream: ByteStream; fingerprint: string | undefined }>

/** The bridge's first message, as JSON text. Every later message, either way, is binary: the stream's bytes. */
export type Greeting = Result<{ fingerprint: string | undefined }>
