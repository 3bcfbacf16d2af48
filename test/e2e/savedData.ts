import { randomUUID } from 'node:crypto'
import { agreement, secretName } from '@/lib/secrets'
import { provideServices } from '@/lib/services'
import { DEFAULT_SETTINGS } from '@/lib/settingsSchema'
import { clearEarlierInstall } from '@/lib/storage/install'
import { KEY_PREFIX } from '@/lib/storage/record'
import { writeServerRecord } from '@/lib/storage/serverRecords'
import { replaceSecrets } from '@/lib/storage/vault'
import { HOME_NETWORK } from '../../dev/standIns/network'
import { KEYCHAIN_PREFIX } from '../../dev/standIns/secureStore'
import { TEST_LOGIN } from '../../dev/testLogin'
import { memoryStore } from '../support/memoryStore'

/** The address of a fake server, as a saved server holds it. */
export const addressOf = (server, useHttps = true) => ({
  host: server.host,
  port: useHttps ? server.ports.https : server.ports.http,
  useHttps,
})

/**
 * `ssh` is true for the fake's own SSH, or `{ port, user, password, privateKey, hostKey }` for whatever differs.
 * `record` and `secrets` go on top of what the form would have saved.
 */
async function save({ server, https = true, key = TEST_LOGIN.adminKey, ssh = false, record, secrets }, sortOrder) {
  const address = addressOf(server, https)
  const { sshUser: user, sshPassword: password } = TEST_LOGIN
  const login = {
    host: server.host,
    port: server.ports.ssh,
    user,
    password,
    hostKey: server.hostKeyFingerprint(),
    ...ssh,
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

/** The browser's storage for a device that has these servers, written by the app's own storage code. */
export async function savedData(servers, { settings, active }) {
  const [plainStore, secureStore] = [memoryStore(), memoryStore()]
  const keep = (name, data) => plainStore.setItem(KEY_PREFIX + name, JSON.stringify({ version: 1, data }))
  provideServices({ plainStore, secureStore })
  await clearEarlierInstall()
  const records = await Promise.all(servers.map(save))
  if (active && records[0]) await keep('activeServer', { serverId: records[0].id })
  if (settings) await keep('settings', { ...DEFAULT_SETTINGS, ...settings })
  const keychain = [...secureStore.items].map(([key, value]) => [KEYCHAIN_PREFIX + key, value])
  return { records, entries: [...plainStore.items, ...keychain] }
}
