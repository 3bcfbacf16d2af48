import { hostAndPort } from '@/lib/address'
import { fail, FailureError, toFailure } from '@/lib/failure'
import { createSharedShell } from '@/lib/net/ssh/sharedShell'
import { secretName } from '@/lib/secrets'
import type { ConnectionState } from '@/types/link'
import type { Failure } from '@/types/result'
import type { SavedServer, Secrets } from '@/types/server'
import type { HostShell, OwnedShell, SshLogin } from '@/types/shell'

/** How to log in at `host`, or undefined if SSH is not set up. */
export function sshLogin(
  { sshUser: user, sshPort: port }: Pick<SavedServer, 'sshUser' | 'sshPort'>,
  secrets: Secrets,
  host: string,
): SshLogin | undefined {
  const { sshPassword: password, sshKey: privateKey } = secrets
  if (!user || !(password || privateKey)) return undefined
  return { host, port, user, password, privateKey, hostKey: secrets[secretName.hostKey({ host, port })] }
}

interface Options {
  isSetUp(): boolean
  host(): string
  /** The login for the address now in use. */
  login(): Promise<SshLogin | undefined>
  onChange(): void
}

/** A server's SSH: it follows the address in use, and stops at a refused login or host key until the owner acts. */
export class SshAccess {
  /** By endpoint: after a change of address, a terminal on the old one runs to its end. */
  private readonly shells = new Map<string, OwnedShell>()
  private refusal: Failure | undefined

  private readonly shell: HostShell = {
    run: (...call) => this.use((shell) => shell.run(...call)),
    open: (...call) => this.use((shell) => shell.open(...call)),
    forward: (...call) => this.use((shell) => shell.forward(...call)),
  }

  constructor(private readonly options: Options) {}

  get state(): Pick<ConnectionState, 'ssh' | 'sshFailure'> {
    if (!this.options.isSetUp()) return { ssh: 'none', sshFailure: undefined }
    return { ssh: this.blockedBy ? 'blocked' : 'ready', sshFailure: this.blockedBy }
  }

  get usable(): HostShell | undefined {
    return this.state.ssh === 'ready' ? this.shell : undefined
  }

  rest(): void {
    this.shells.forEach((shell) => shell.closeWhenIdle())
  }

  /** Ends every session and forgets any refusal: the login has changed, or the server is gone. */
  reset(): void {
    this.shells.forEach((shell) => shell.close())
    this.shells.clear()
    this.refusal = undefined
  }

  /** A host key that waits for the owner at one address says nothing about the other. */
  private get blockedBy(): Failure | undefined {
    return this.refusal?.kind === 'hostKey' && this.refusal.host !== this.options.host() ? undefined : this.refusal
  }

  private async use<T>(call: (shell: HostShell) => Promise<T>): Promise<T> {
    const login = (await this.options.login()) ?? fail({ kind: 'needsSsh' }, 'SSH is not set up for this server.')
    if (this.blockedBy) throw new FailureError(this.blockedBy)
    const endpoint = hostAndPort(login)
    const shell = this.shells.get(endpoint) ?? createSharedShell(login)
    this.shells.forEach((other) => other !== shell && other.closeWhenIdle())
    this.shells.set(endpoint, shell)
    try {
      return await call(shell)
    } catch (error) {
      const failure = toFailure(error)
      if ((failure.kind === 'sshAuth' || failure.kind === 'hostKey') && this.shells.get(endpoint) === shell) {
        this.refusal = this.blockedBy ?? failure
        this.options.onChange()
      }
      throw error
    }
  }
}
