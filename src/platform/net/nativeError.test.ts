import { netError } from '@/lib/net/netError'
import { fromNative } from './nativeError'

const TOWER = { host: 'tower', port: 443 }
const DIAL = 'failed to connect to /10.0.0.5 (port 443) from /10.0.0.9 (port 40112) after 10000ms'

const TEXTS = {
  nameNotFound: [
    'java.net.UnknownHostException: Unable to resolve host "tower": No address associated with hostname',
    'A server with the specified hostname could not be found.',
    'nodename nor servname provided, or not known',
  ],
  refused: [
    'java.net.ConnectException: Failed to connect to /10.0.0.5:443',
    `${DIAL}: isConnected failed: ECONNREFUSED (Connection refused)`,
    'Could not connect to the server.',
  ],
  timeout: [DIAL, 'Attempt to connect to host timed out', 'The request timed out.'],
  noRoute: [
    `${DIAL}: isConnected failed: EHOSTUNREACH (No route to host)`,
    'Unexpected char in x-api-key value: 5ec2e7',
  ],
  notAllowed: ['The Internet connection appears to be offline.'],
  untrusted: [
    'javax.net.ssl.SSLHandshakeException: java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    'javax.net.ssl.SSLPeerUnverifiedException: Hostname tower not verified',
    'The certificate for this server is invalid.',
  ],
  handshake: [
    'javax.net.ssl.SSLException: Unable to parse TLS packet header',
    'An SSL error has occurred and a secure connection to the server cannot be made.',
    'The operation couldn’t be completed. (kCFStreamErrorDomainSSL error -9847.)',
  ],
  dropped: [
    'javax.net.ssl.SSLException: Read error: I/O error during system call, Software caused connection abort',
    'java.io.IOException: unexpected end of stream on http://tower/...',
    'The network connection was lost.',
  ],
}

test.each(Object.entries(TEXTS))('both platforms’ words for %s become ours', (cause, texts) => {
  for (const text of texts) {
    expect([text, fromNative(new Error(text), TOWER).failure]).toEqual([text, netError(cause, TOWER).failure])
  }
})
