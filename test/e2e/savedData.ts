import { randomUUID } from 'node:crypto'
import { inTurn } from '@/lib/inTurn'
import { agreement, secretName } from '@/lib/secrets'
import { provideServices } from '@/lib/services'
import { DEFAULT_SETTINGS } from '@/lib/settingsSchema'
import { clearEarlierInstall } from '@/lib/storage/install'
import { KEY_PREFIX } from '@/lib/storage/record'
import { writeServerRecord } from '@/lib/storage/serverRecords'
import { replaceSecrets } from '@/lib/storage/vault'
import type { Secrets, SavedServer } from '@/types/server'
import type { Services } from '@/types/services'
import type { Settings } from '@/types/settings'
import type { FakeServer } from '../../dev/server'
import { HOME_NETWORK } from '../../dev/standIns/network'
import { KEYCHAIN_PREFIX } from '../../dev/standIns/secureStore'
import { TEST_LOGIN } from '../../dev/testLogin'
import { memoryStore } from '../support/memoryStore'

/** The address of a fake server, as a saved server holds it. */
export const addressOf = (server: FakeServer, useHttps = true) => ({
  host: server.host,
  port: useHttps ? server.ports.https : server.ports.http,
  useHttps,
})

export interface ServerToSave {
  server: FakeServer
  https?: boolean
  key?: string
  /** True for the fake's own SSH, or whatever differs from it. */
  ssh?: boolean | { port?: number; user?: string; password?: string; privateKey?: string; hostKey?: string }
  /** This and `secrets` go on top of what the form would have saved. */
  record?: Partial<SavedServer>
  secrets?: Secrets
}

async function save(options: ServerToSave, sortOrder: number) {
  const { server, https = true, key = TEST_LOGIN.adminKey, ssh = false, record, secrets } = options
  const address = addressOf(server, https)
  const { sshUser: user, sshPassword: password } = TEST_LOGIN
  const login = {
    host: server.host,
    port: server.ports.ssh,
    user,
    password,
    hostKey: server.hostKeyFingerprint(),
    ...(typeof ssh === 'object' && ssh),
  }
  const now = new Date().toISOString()
  const saved = await writeServerRecord({
    id: randomUUID(),
    name: server.state.name,
    ...address,
    sshUser: ssh ? login.user : undefined,
    sshPort: login.port,
    sortOrder,
    createdAt: now,
    updatedAt: now,
    syncEnabled: true,
    ...record,
  })
  await replaceSecrets(saved.id, () => ({
    apiKey: key,
    ...agreement({}, saved, HOME_NETWORK),
    ...(https && { [secretName.certificate(saved)]: server.certificateFingerprint() }),
    ...(ssh && { sshPassword: login.password, sshKey: login.privateKey, [secretName.hostKey(login)]: login.hostKey }),
    ...secrets,
  }))
  return saved
}

async function fill(servers: ServerToSave[], { settings, active }: { settings?: Partial<Settings>; active: boolean }) {
  const [plainStore, secureStore] = [memoryStore(), memoryStore()]
  const keep = (name: string, data: object) =>
    plainStore.setItem(KEY_PREFIX + name, JSON.stringify({ version: 1, data }))
  provideServices({ plainStore, secureStore } as Partial<Services> as Services)
  await clearEarlierInstall()
  const records = await Promise.all(servers.map(save))
  if (active && records[0]) await keep('activeServer', { serverId: records[0].id })
  if (settings) await keep('settings', { ...DEFAULT_SETTINGS, ...settings })
  const keychain = [...secureStore.items].map(([key, value]): [string, string] => [KEYCHAIN_PREFIX + key, value])
  return { records, entries: [...plainStore.items, ...keychain] }
}

// The app's storage code writes to one device at a time.
const queue = inTurn()

/** The browser's storage for a device that has these servers, written by the app's own storage code. */
export const savedData: typeof fill = (...wanted) => queue(() => fill(...wanted))
