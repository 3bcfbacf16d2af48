import type { Address, Endpoint } from './server'

export type Unsubscribe = () => void

/** A two-way stream with one reader. Data and a close that come before their listener is set are kept for it. */
export interface ByteStream {
  /** Does nothing once the stream is closed. */
  write(bytes: Uint8Array): void
  onData(listener: (bytes: Uint8Array) => void): void
  /** Called once, whichever side ended it. */
  onClose(listener: (error?: Error) => void): void
  close(): void
}

/** Both reject with a FailureError. */
export interface Sockets {
  connectTcp(endpoint: Endpoint): Promise<ByteStream>
  /** Validates nothing: the caller compares the certificate's SHA-256 fingerprint with its pin. */
  connectTls(endpoint: Endpoint): Promise<{ stream: ByteStream; fingerprint: string | undefined }>
}

export interface HttpReply {
  status: number
  location?: string
  body: string
}

export interface HttpPost {
  headers: Record<string, string>
  body: string
  signal: AbortSignal
}

/** The part of the WebSocket interface that graphql-ws needs. Every end, a failure too, is one `onclose`. */
export interface TextSocket {
  readonly readyState: number
  onopen?: (() => void) | null
  onmessage?: ((event: { data: unknown }) => void) | null
  onclose?: ((event: { code: number; reason: string }) => void) | null
  send(text: string): void
  close(): void
}

/** HTTP and WebSocket to one address, under that address's trust. */
export interface Transport {
  /** Never follows a redirect, and never sends twice. Rejects with a FailureError. */
  post(path: string, request: HttpPost): Promise<HttpReply>
  openSocket(path: string, protocol: string, headers: Record<string, string>): TextSocket
  /** Closes idle connections. Requests under way finish. */
  close(): void
}

/** The system's HTTP and WebSocket, which check a certificate's chain and host name. */
export type SystemWeb = (address: Address) => Transport
