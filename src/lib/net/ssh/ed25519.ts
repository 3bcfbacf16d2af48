import { PublicKeyAlgorithm, SshDataReader, type KeyPair, type Signer, type Verifier } from '@microsoft/dev-tunnels-ssh'
import { ED25519, makeDeviceKey, publicKeyBlob, readDeviceKey, SSH_ED25519 } from '@/lib/deviceKey'

interface KeyParts {
  publicKey: Buffer
  privateKey?: JsonWebKey
}

export class Ed25519Key implements KeyPair, Signer, Verifier {
  readonly keyAlgorithmName = SSH_ED25519
  readonly digestLength = 64
  comment = null

  constructor(private parts: KeyParts = { publicKey: Buffer.alloc(0) }) {}

  get hasPublicKey(): boolean {
    return this.parts.publicKey.length > 0
  }

  get hasPrivateKey(): boolean {
    return !!this.parts.privateKey
  }

  async setPublicKeyBytes(blob: Buffer): Promise<void> {
    const reader = new SshDataReader(blob)
    if (reader.readString('ascii') !== SSH_ED25519) throw new Error('The key is not an ed25519 key.')
    this.parts = { publicKey: Buffer.from(reader.readBinary()) }
  }

  async getPublicKeyBytes(): Promise<Buffer> {
    return publicKeyBlob(this.parts.publicKey)
  }

  async generate(): Promise<void> {
    this.parts = readDeviceKey(await makeDeviceKey())
  }

  async importParameters(parts: KeyParts): Promise<void> {
    this.parts = parts
  }

  async exportParameters(): Promise<KeyParts> {
    return this.parts
  }

  async sign(data: Buffer): Promise<Buffer> {
    if (!this.parts.privateKey) throw new Error('A public key cannot sign.')
    const key = await crypto.subtle.importKey('jwk', this.parts.privateKey, { name: ED25519 }, false, ['sign'])
    return Buffer.from(await crypto.subtle.sign({ name: ED25519 }, key, new Uint8Array(data)))
  }

  async verify(data: Buffer, signature: Buffer): Promise<boolean> {
    const raw = new Uint8Array(this.parts.publicKey)
    const key = await crypto.subtle.importKey('raw', raw, { name: ED25519 }, false, ['verify'])
    return crypto.subtle.verify({ name: ED25519 }, key, new Uint8Array(signature), new Uint8Array(data))
  }

  dispose(): void {}
}

/** ssh-ed25519, which the library lacks. */
export class Ed25519Algorithm extends PublicKeyAlgorithm {
  constructor() {
    super(SSH_ED25519, SSH_ED25519, 'SHA2-512')
  }

  createKeyPair(): Ed25519Key {
    return new Ed25519Key()
  }

  async generateKeyPair(): Promise<Ed25519Key> {
    const key = this.createKeyPair()
    await key.generate()
    return key
  }

  createSigner(key: Ed25519Key): Signer {
    return key
  }

  createVerifier(key: Ed25519Key): Verifier {
    return key
  }
}
