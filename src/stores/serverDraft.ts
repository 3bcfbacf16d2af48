import { DEFAULT_SSH_PORT, origin } from '@/lib/address'
import { sshLogin } from '@/lib/connection/sshAccess'
import { testAddress } from '@/lib/connection/testAddress'
import { attempt, unwrap } from '@/lib/failure'
import { checkLogin } from '@/lib/net/ssh/checkLogin'
import { agreedNetworks, agreement, secretsFor } from '@/lib/secrets'
import { addressFindings, SSH_INCOMPLETE, SSH_OFF, sshFinding } from '@/lib/serverForm/findings'
import type { ServerInput } from '@/lib/serverForm/formSchema'
import { typedSecrets } from '@/lib/serverForm/formValues'
import { MAX_NAME_LENGTH } from '@/lib/serverSchema'
import { services } from '@/lib/services'
import { readSecrets } from '@/lib/storage/vault'
import type { Result } from '@/types/result'
import type { Address, SavedServer, Secrets } from '@/types/server'
import type { AddressTest, TestFinding, Place, TestedServer } from '@/types/serverTest'
import { connections } from './connectionStore'
import { findServer, saveServer } from './serversStore'

/** An address that was saved without answering is agreed to, but on no network yet. */
const NO_NETWORK = 'none'

interface Target {
  place: Place
  address: Address
  /** The owner has just chosen it: it is new to this server, or the server is new to this device. */
  isNew: boolean
}

export type Report = Target & AddressTest & { findings: TestFinding[] }

/** A server while its form is open, with the trust that the owner has given there. Nothing is stored before `save`. */
export class ServerDraft {
  private readonly id: string
  private trusted: Secrets = {}

  private constructor(
    readonly saved: SavedServer | undefined,
    readonly stored: Secrets,
  ) {
    this.id = saved?.id ?? crypto.randomUUID()
  }

  static open(serverId: string | undefined): Promise<Result<ServerDraft>> {
    const saved = findServer(serverId)
    return attempt(async () => new ServerDraft(saved, saved ? await readSecrets(saved.id) : {}))
  }

  get hasNewTrust(): boolean {
    return Object.keys(this.trusted).length > 0
  }

  trust(secrets: Secrets): void {
    this.trusted = { ...this.trusted, ...secrets }
  }

  targets(input: ServerInput): Target[] {
    const known = this.stored.apiKey ? [this.saved, this.saved?.away] : []
    return (['home', 'away'] as const).flatMap((place) => {
      const address = input[place]
      return address ? [{ place, address, isNew: !known.some((each) => each && origin(each) === origin(address)) }] : []
    })
  }

  /**
   * Testing or saving a new address is the owner's yes to it. An old one keeps its rules, so that renaming a server
   * on a strange Wi-Fi hands its key to nobody.
   */
  async test(input: ServerInput, target: Target): Promise<Report> {
    const network = await services().network.current()
    const secrets = secretsFor(
      target.address,
      target.place === 'home' ? input.away : input.home,
      this.secretsWith(input),
    )
    const consent = agreement(secrets, target.address, network.id)
    const test = await testAddress(target, target.isNew ? { ...secrets, ...consent } : secrets, network)
    if (test.outcome.ok && target.isNew) this.trust(consent)
    return { ...target, ...test, findings: addressFindings(test, consent) }
  }

  async testSsh(input: ServerInput, { host }: Address, facts: TestedServer): Promise<TestFinding | undefined> {
    const { user, port = facts.ssh.port ?? DEFAULT_SSH_PORT } = input.ssh
    if (!user) return undefined
    if (facts.ssh.enabled === false) return SSH_OFF
    const login = sshLogin({ sshUser: user, sshPort: port }, this.secretsWith(input), host)
    return login ? sshFinding(await checkLogin(login), login, facts) : SSH_INCOMPLETE
  }

  /** Tests every new address. Of the old ones, one that works is enough: away from home, home never answers. */
  testForSave(input: ServerInput): Promise<Report[]> {
    const targets = this.targets(input)
    const reports: Report[] = []
    const countNew = (list: Target[]) => list.filter(({ isNew }) => isNew).length
    return new Promise((resolve, reject) => {
      const tests = targets.map(async (target) => {
        reports.push(await this.test(input, target))
        if (countNew(reports) < countNew(targets) || !reports.some(({ outcome }) => outcome.ok)) return
        resolve(reports.filter(({ isNew, outcome }) => isNew || outcome.ok))
      })
      Promise.all(tests).then(() => resolve(reports), reject)
    })
  }

  save(input: ServerInput): Promise<Result<void>> {
    const { name, home, away, ssh, syncEnabled } = input
    const secrets = this.secretsWith(input)
    for (const { address, isNew } of this.targets(input)) {
      if (isNew && !agreedNetworks(secrets, address)) this.trust(agreement(secrets, address, NO_NETWORK))
    }
    const details = {
      ...home,
      id: this.id,
      name: name || home.host.slice(0, MAX_NAME_LENGTH),
      away,
      sshUser: ssh.user || undefined,
      sshPort: ssh.port ?? DEFAULT_SSH_PORT,
      syncEnabled,
    }
    return attempt(async () => {
      unwrap(await saveServer(details, this.changesWith(input)))
      connections.get(this.id)?.retry()
    })
  }

  private changesWith(input: ServerInput): Secrets {
    return { ...typedSecrets(input, this.stored), ...this.trusted }
  }

  private secretsWith(input: ServerInput): Secrets {
    return { ...this.stored, ...this.changesWith(input) }
  }
}
