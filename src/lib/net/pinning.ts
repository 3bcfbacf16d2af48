import { fail } from '@/lib/failure'
import { services } from '@/lib/services'
import type { ByteStream } from '@/types/net'
import type { Endpoint } from '@/types/server'
import { netError } from './netError'

/** SHA-256, as OpenSSL prints it. */
const FINGERPRINT = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/

async function connect({ host, port }: Endpoint): Promise<{ stream: ByteStream; fingerprint: string }> {
  const { stream, fingerprint: given } = await services().sockets.connectTls({ host, port })
  const fingerprint = given?.toUpperCase() ?? ''
  if (FINGERPRINT.test(fingerprint)) return { stream, fingerprint }
  stream.close()
  fail(
    { kind: 'certificate', reason: 'handshake' },
    `The certificate of ${host} could not be read, so nothing was sent.`,
  )
}

/** The fingerprint of the certificate that an endpoint shows. Writes nothing to it. */
export async function readFingerprint(endpoint: Endpoint): Promise<string> {
  const { stream, fingerprint } = await connect(endpoint)
  stream.close()
  return fingerprint
}

/** Hands out a stream only once its certificate has matched the pin. */
export async function connectPinned(endpoint: Endpoint, pin: string): Promise<ByteStream> {
  const { stream, fingerprint } = await connect(endpoint)
  if (fingerprint === pin) return stream
  stream.close()
  throw netError('changed', endpoint)
}
