import { FailureError } from '@/lib/failure'
import { netError, type NetCause } from '@/lib/net/netError'
import type { Endpoint } from '@/types/server'

/**
 * A native failure reaches JavaScript as text alone: Java's exception on Android; on iOS, URLSession's description
 * for fetch and the C library's for a socket. The first match wins.
 */
const CAUSES: [NetCause, RegExp][] = [
  ['nameNotFound', /UnknownHost|Unable to resolve host|hostname could not be found|nodename nor servname/],
  [
    'untrusted',
    /CertPath|Certificate\w*Exception|SSLPeerUnverified|Chain validation failed|certificate for this server/,
  ],
  ['dropped', /connection (reset|abort|closed|was lost)|end of stream|broken pipe|socket closed|stream was reset/i],
  ['handshake', /SSL|TLS/],
  ['noRoute', /UNREACH|is unreachable|No route to host|NoRouteToHost|Host is down/],
  ['notAllowed', /appears to be offline/],
  // OkHttp writes "Failed"; Android's own socket writes "failed to connect", for a time-out too.
  ['refused', /Connection refused|ConnectException: Failed to connect|Could not connect to the server/],
  ['timeout', /timed out|Timeout|after \d+ms/],
]

/** The failure that a native error stands for. Its own text is never shown: it can quote a request's headers. */
export function fromNative(error: unknown, endpoint: Endpoint): FailureError {
  if (error instanceof FailureError) return error
  const [cause = 'noRoute'] = CAUSES.find(([, pattern]) => pattern.test(String(error))) ?? []
  return netError(cause, endpoint)
}
