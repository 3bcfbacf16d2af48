import { createHash, X509Certificate } from 'node:crypto'
import { generate } from 'selfsigned'
import { utils } from 'ssh2'

/** A certificate that the owner has installed. With no `ca` it is self-signed. */
export interface Installed {
  name: string
  ca?: { key: string; cert: string }
}

/** Like Unraid's own, it names the host and no IP address. The fingerprint is as OpenSSL prints it. */
export async function makeCertificate(
  hostname: string,
  { name, ca }: Installed = { name: `${hostname}.local` },
): Promise<{ key: string; cert: string; fingerprint: string }> {
  const subject = [
    { shortName: 'O', value: 'Self-signed' },
    { shortName: 'OU', value: 'Unraid' },
    { shortName: 'CN', value: name },
  ]
  const { private: key, cert } = await generate(subject, {
    keyType: 'ec',
    algorithm: 'sha256',
    ca,
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: name }] }],
  })
  return { key, cert, fingerprint: new X509Certificate(cert).fingerprint256 }
}

/** The fingerprint is as ssh-keygen prints it. */
export function makeHostKey(): { key: string; fingerprint: string } {
  const key = utils.generateKeyPairSync('ed25519').private
  const parsed = utils.parseKey(key)
  // Now and then ssh2 writes a key that it cannot read back.
  if (parsed instanceof Error) return makeHostKey()
  const digest = createHash('sha256').update(parsed.getPublicSSH()).digest('base64')
  return { key, fingerprint: `SHA256:${digest.replace(/=+$/, '')}` }
}
