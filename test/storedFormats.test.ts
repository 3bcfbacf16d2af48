import { memoryStore } from './support/memoryStore'
import { loadPhone } from './support/phone'

// What release 1.0 leaves on people's phones, in their cloud and in their files. Never edit a sample: if a test here
// fails, the change needs a migration, and a sample of its own beside these.
const TOWER = '1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed'
const ATTIC = '6ec0bd7f-11c0-43da-975e-2a8ad9ebae0b'
const COPY = 'f47ac10b-58cc-4372-a567-0e02b2c3d479'
const PIN = 'AB:'.repeat(31) + 'CD'
/** The example key of RFC 8037. */
const DEVICE_KEY =
  '{"kty":"OKP","crv":"Ed25519","d":"nWGxne_9WmC6hEr0kuwsxERJxWl7MmkZcDusAxyuf2A","x":"11qYAYKxCrfVS_7TyWQHOg7hcvPapiMlrwIaaPcHURo"}'

const PLAIN_STORE = {
  'belfry.install': '{"version":1,"data":true}',
  [`belfry.server.${TOWER}`]: `{"version":1,"data":{"host":"192.168.1.5","port":8080,"useHttps":false,"id":"${TOWER}","name":"Tower","sshUser":"root","sortOrder":2,"createdAt":"2027-01-01T10:00:00.000Z","updatedAt":"2027-01-02T10:00:00.000Z","lastSeenAt":"2027-01-03T10:00:00.000Z","syncEnabled":true,"sshPort":2222,"away":{"host":"fd7a::1","port":443,"useHttps":true}}}`,
  'belfry.settings':
    '{"version":1,"data":{"syncEnabled":true,"tempUnit":"F","pollSeconds":10,"theme":"dark","appLock":true,"terminalFontSize":16}}',
  'belfry.activeServer': `{"version":1,"data":{"serverId":"${TOWER}"}}`,
  'belfry.favourites': `{"version":1,"data":{"${TOWER}":["plex"]}}`,
  'belfry.sync': `{"version":1,"data":{"deletions":[{"id":"${COPY}","deletedAt":"2027-01-02T11:00:00.000Z","mergedInto":"${TOWER}"}],"hidden":[{"id":"${ATTIC}","deletedAt":"2027-01-02T12:00:00.000Z"}],"lastSyncAt":"2027-01-03T09:00:00.000Z"}}`,
}

const SECURE_STORE = {
  'belfry.index': `{"version":1,"data":["${TOWER}"]}`,
  [`belfry.index.${TOWER}`]: `{"version":1,"data":["apiKey","sshPassword","sshKey","header:X_Token","address:http://192.168.1.5:8080","address:https://[fd7a::1]","certificate:https://[fd7a::1]","hostKey:192.168.1.5:2222","vnc:${ATTIC}"]}`,
  [`belfry.secret.${TOWER}.apiKey`]: 'the-key',
  [`belfry.secret.${TOWER}.sshPassword`]: 'the password',
  [`belfry.secret.${TOWER}.sshKey`]: DEVICE_KEY,
  [`belfry.secret.${TOWER}.header_3a_X_5f_Token`]: 'the token',
  [`belfry.secret.${TOWER}.address_3a_http_3a__2f__2f_192.168.1.5_3a_8080`]: 'wifi 192.168.1.0/24\ncellular',
  [`belfry.secret.${TOWER}.address_3a_https_3a__2f__2f__5b_fd7a_3a__3a_1_5d_`]: 'none',
  [`belfry.secret.${TOWER}.certificate_3a_https_3a__2f__2f__5b_fd7a_3a__3a_1_5d_`]: PIN,
  [`belfry.secret.${TOWER}.hostKey_3a_192.168.1.5_3a_2222`]: 'SHA256:the+host/key',
  [`belfry.secret.${TOWER}.vnc_3a_${ATTIC}`]: 'vnc pass',
}

const CLOUD = {
  [`${TOWER}.0123456789ab`]: `{"format":1,"server":{"host":"192.168.1.5","port":8080,"useHttps":false,"id":"${TOWER}","name":"Tower","sshUser":"root","sortOrder":2,"createdAt":"2027-01-01T10:00:00.000Z","updatedAt":"2027-01-02T10:00:00.000Z"}}`,
  [`${COPY}.ba9876543210`]: `{"format":1,"deletion":{"id":"${COPY}","deletedAt":"2027-01-02T11:00:00.000Z","mergedInto":"${TOWER}"}}`,
}

const EXPORT_FILE = `{"app":"belfry","version":1,
  "servers":[{"host":"192.168.1.5","port":8080,"useHttps":false,"id":"${TOWER}","name":"Tower","sshUser":"root","sortOrder":2,"createdAt":"2027-01-01T10:00:00.000Z","updatedAt":"2027-01-02T10:00:00.000Z","syncEnabled":true,"sshPort":2222,"away":{"host":"fd7a::1","port":443,"useHttps":true}}],
  "settings":{"tempUnit":"F","pollSeconds":10,"theme":"dark","terminalFontSize":16}}`

const SYNCED = { id: TOWER, name: 'Tower', host: '192.168.1.5', port: 8080, useHttps: false, sshUser: 'root' }
const SAVED = { ...SYNCED, syncEnabled: true, sshPort: 2222, away: { host: 'fd7a::1', port: 443, useHttps: true } }
const SETTINGS = { tempUnit: 'F', pollSeconds: 10, theme: 'dark', terminalFontSize: 16 }

async function upgradedPhone() {
  const storage = { plainStore: memoryStore(PLAIN_STORE), secureStore: memoryStore(SECURE_STORE) }
  const phone = await loadPhone({ storage })
  await phone.app.clearEarlierInstall()
  return phone
}

beforeEach(() => jest.useFakeTimers())

test('the records of 1.0 are read', async () => {
  const { app, servers } = await upgradedPhone()
  expect(app.useStorageStore.getState().problems).toEqual([])
  expect(servers()).toMatchObject([{ ...SAVED, sortOrder: 2, lastSeenAt: '2027-01-03T10:00:00.000Z' }])
  expect(app.useSettingsStore.getState()).toMatchObject({ ...SETTINGS, syncEnabled: true, appLock: true })
  expect(app.useActiveServerStore.getState().serverId).toBe(TOWER)
  expect(app.useFavouritesStore.getState()[TOWER]).toEqual(['plex'])
  expect(await (await import('@/lib/sync/ledger')).readLedger()).toMatchObject({
    deletions: [{ id: COPY, mergedInto: TOWER }],
    hidden: [{ id: ATTIC }],
    lastSyncAt: '2027-01-03T09:00:00.000Z',
  })
})

test('the secrets, pins and agreements of 1.0 still hold, and can all be deleted', async () => {
  const { app, servers, storage } = await upgradedPhone()
  const { agreedNetworks, extraHeaders, secretName } = await import('@/lib/secrets')
  const { sshLogin } = await import('@/lib/connection/sshAccess')
  const { authorizedKeyLine } = await import('@/lib/deviceKey')
  const [server] = servers()
  const secrets = await app.readSecrets(TOWER)
  const login = sshLogin(server, secrets, server.host)
  expect([secrets.apiKey, extraHeaders(secrets)]).toEqual(['the-key', { X_Token: 'the token' }])
  expect(agreedNetworks(secrets, server)).toEqual(['wifi 192.168.1.0/24', 'cellular'])
  expect([secrets[secretName.certificate(server.away)], secrets[secretName.vnc(ATTIC)]]).toEqual([PIN, 'vnc pass'])
  expect(login).toMatchObject({ password: 'the password', hostKey: 'SHA256:the+host/key' })
  expect(authorizedKeyLine(login.privateKey)).toBe(
    'ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAINdamAGCsQq31Uv+08lkBzoO4XLz2qYjJa8CGmj3B1Ea belfry',
  )
  await app.deleteLocalData()
  expect([...storage.secureStore.items, ...storage.plainStore.items]).toEqual([])
})

test('the cloud records of 1.0 are taken in, and not written again', async () => {
  const phone = await loadPhone()
  const push = jest.fn()
  expect(await phone.sync({ pull: async () => CLOUD, push })).toEqual({ newer: 0, damaged: 0 })
  expect(phone.servers()).toMatchObject([SYNCED])
  expect(push).not.toHaveBeenCalled()
})

test('an export of 1.0 is imported', async () => {
  const { app, servers, services } = await loadPhone()
  services.files.pick.mockResolvedValue(Buffer.from(EXPORT_FILE))
  const plan = app.unwrap(await app.previewImport())
  app.unwrap(await app.applyImport(plan.servers, plan.settings))
  expect(servers()).toMatchObject([SAVED])
  expect(app.useSettingsStore.getState()).toMatchObject(SETTINGS)
})
