import { Buffer } from 'buffer'
import { SWITCHING_PROTOCOLS, type RawReply } from '@/lib/net/http/replyReader'

const ACCEPT_SUFFIX = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11'

/** The headers that open a WebSocket, and the test of the server's answer to them (RFC 6455, section 4.1). */
export async function createHandshake(protocol: string) {
  const key = Buffer.from(crypto.getRandomValues(new Uint8Array(16))).toString('base64')
  const digest = await crypto.subtle.digest('SHA-1', new TextEncoder().encode(key + ACCEPT_SUFFIX))
  return {
    headers: {
      connection: 'Upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': '13',
      'sec-websocket-key': key,
      'sec-websocket-protocol': protocol,
    },
    isAcceptedBy: ({ status, headers }: RawReply) =>
      status === SWITCHING_PROTOCOLS &&
      headers.get('upgrade')?.toLowerCase() === 'websocket' &&
      /\bupgrade\b/i.test(headers.get('connection') ?? '') &&
      headers.get('sec-websocket-accept') === Buffer.from(digest).toString('base64') &&
      headers.get('sec-websocket-protocol') === protocol &&
      !headers.has('sec-websocket-extensions'),
  }
}
