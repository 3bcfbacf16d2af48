import {
  AuthenticationFailureMessage,
  AuthenticationInfoResponseMessage,
  SshAlgorithms,
  SshAuthenticationType,
  SshClientSession,
  SshSessionConfiguration,
  type AuthenticationMethod,
  type KeyPair,
  type SshAuthenticatingEventArgs,
  type SshClientCredentials,
  type SshMessage,
} from '@microsoft/dev-tunnels-ssh'
import { hostAndPort } from '@/lib/address'
import { fail } from '@/lib/failure'
import type { SshLogin } from '@/types/shell'
import { readDeviceKey } from '@/lib/deviceKey'
import { Ed25519Algorithm, Ed25519Key } from './ed25519'

const replace = <T>(list: T[], ...items: T[]) => list.splice(0, list.length, ...items)

function configuration(): SshSessionConfiguration {
  const config = new SshSessionConfiguration()
  const { keyExchange, encryption, publicKey } = SshAlgorithms
  replace(config.keyExchangeAlgorithms, keyExchange.ecdhNistp256Sha256, keyExchange.ecdhNistp384Sha384)
  // The library has no strict key exchange. Without that, GCM is the mode that the Terrapin attack cannot touch.
  replace(config.encryptionAlgorithms, encryption.aes256Gcm)
  replace(
    config.publicKeyAlgorithms,
    new Ed25519Algorithm(),
    publicKey.ecdsaSha2Nistp256,
    publicKey.ecdsaSha2Nistp384,
    publicKey.ecdsaSha2Nistp521,
    publicKey.rsaWithSha512,
    publicKey.rsaWithSha256,
  )
  return config
}

/** As `ssh-keygen -l` prints it. */
async function fingerprintOf(key: KeyPair): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new Uint8Array((await key.getPublicKeyBytes()) ?? []))
  return `SHA256:${Buffer.from(digest).toString('base64').replaceAll('=', '')}`
}

/** A session that checks the host key, then offers the device's key, then gives the password once. */
export class LoginSession extends SshClientSession {
  private readonly login: SshLogin
  /** The ways to log in that the server named in its last refusal. */
  private offered: string[] = []
  private passwordSent = false

  constructor(login: SshLogin) {
    super(configuration())
    this.login = login
    this.onAuthenticating((event) => {
      if (event.authenticationType === SshAuthenticationType.clientInteractive) this.answerPrompts(event)
      else if (event.authenticationType === SshAuthenticationType.serverPublicKey && event.publicKey) {
        event.authenticationPromise = this.checkHostKey(event.publicKey)
      }
    })
  }

  async logIn(): Promise<void> {
    if (!(await this.authenticateServer()) || !(await this.offerCredentials())) this.failRefused()
  }

  failRefused(): never {
    const { user, privateKey } = this.login
    if (this.passwordSent) fail({ kind: 'sshAuth' }, `The server refused the SSH password for ${user}.`)
    if (privateKey) {
      fail(
        { kind: 'sshAuth' },
        `The server refused this device's SSH key. In Unraid, add its public half under Users › ${user} › SSH authorized keys.`,
      )
    }
    fail({ kind: 'sshAuth' }, 'The server does not take a password alone for SSH. Use a key instead.')
  }

  protected handleMessage(message: SshMessage): void | Promise<void> {
    if (message instanceof AuthenticationFailureMessage) this.offered = message.methodNames ?? []
    return super.handleMessage(message)
  }

  /** Any object tells the library that the key is trusted. */
  private async checkHostKey(key: KeyPair): Promise<object> {
    const { host, port, hostKey } = this.login
    const fingerprint = await fingerprintOf(key)
    if (fingerprint === hostKey) return {}
    fail(
      { kind: 'hostKey', reason: hostKey ? 'changed' : 'unknown', fingerprint, host, port },
      hostKey
        ? `The SSH host key of ${hostAndPort(this.login)} has changed. Your login was not sent.`
        : `${hostAndPort(this.login)} is new to Belfry, which logs in only once you trust its SSH host key.`,
    )
  }

  private async offerCredentials(): Promise<boolean> {
    const { password, privateKey } = this.login
    const accepted = privateKey
      ? await this.offer('publickey', { publicKeys: [new Ed25519Key(readDeviceKey(privateKey))] })
      : await this.offer('none')
    if (accepted || !password) return accepted
    if (this.offered.includes('password')) {
      this.passwordSent = true
      return this.offer('password', { password })
    }
    return this.offered.includes('keyboard-interactive') && this.offer('keyboard-interactive')
  }

  private offer(method: `${AuthenticationMethod}`, credentials?: Partial<SshClientCredentials>): Promise<boolean> {
    replace(this.config.authenticationMethods, method as AuthenticationMethod)
    return this.authenticateClient({ username: this.login.user, ...credentials })
  }

  /** The first hidden prompt gets the password. Any other, such as one for a second factor, gets nothing. */
  private answerPrompts(event: SshAuthenticatingEventArgs): void {
    event.infoResponse = new AuthenticationInfoResponseMessage()
    event.infoResponse.responses = event.infoRequest?.prompts?.map(({ echo }) => {
      if (echo || this.passwordSent) return ''
      this.passwordSent = true
      return this.login.password ?? ''
    })
  }
}
