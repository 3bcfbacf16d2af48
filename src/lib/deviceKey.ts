import * as z from '@/lib/zod'

export const ED25519 = 'Ed25519'
export const SSH_ED25519 = 'ssh-ed25519'

/** As it is kept in the secure store: a JSON Web Key. */
const storedKeySchema = z.object({ kty: z.string(), crv: z.string(), d: z.string(), x: z.string() })

/** RFC 8709: the algorithm's name, then the key's 32 bytes, each after its length. */
export const publicKeyBlob = (publicKey: Buffer): Buffer =>
  Buffer.concat([Buffer.from(`\0\0\0\x0b${SSH_ED25519}\0\0\0\x20`), publicKey])

/** A new private key, as `SshLogin` takes it. */
export async function makeDeviceKey(): Promise<string> {
  const { privateKey } = await crypto.subtle.generateKey({ name: ED25519 }, true, ['sign', 'verify'])
  return JSON.stringify(storedKeySchema.parse(await crypto.subtle.exportKey('jwk', privateKey)))
}

export function readDeviceKey(stored: string): { privateKey: JsonWebKey; publicKey: Buffer } {
  const privateKey = storedKeySchema.parse(JSON.parse(stored))
  return { privateKey, publicKey: Buffer.from(privateKey.x, 'base64') }
}

/** The public half, as a line of authorized_keys. */
export const authorizedKeyLine = (stored: string): string =>
  `${SSH_ED25519} ${publicKeyBlob(readDeviceKey(stored).publicKey).toString('base64')} belfry`
