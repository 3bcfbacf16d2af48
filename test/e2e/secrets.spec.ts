import { readFileSync } from 'node:fs'
import { KEYCHAIN_PREFIX } from '../../dev/standIns/secureStore'
import { expect } from './fixtures'
import { everythingStored, formIn, goLive, urlOf } from './serverForm'
import { PASSPHRASE, test } from './tour'
import { guestNamed } from './vmScreens'

const HEADER = 'X-Proxy-Token'
const KEPT = {
  apiKey: 'a91c'.repeat(16),
  sshPassword: 'marker ssh+password',
  headerValue: 'marker-header/value',
  vncPassword: 'mrk+vnc1',
}
const NEVER_KEPT = { wrongKey: 'bad7'.repeat(16), passphrase: PASSPHRASE }

/** As typed, in a URL, in hex, and in base64 at each of the three offsets that it could have in a longer text. */
function spellings(secret) {
  const bytes = Buffer.from(secret)
  const inBase64 = (skip) => bytes.subarray(skip).toString('base64').replace(/.=+$/, '')
  const inForm = new URLSearchParams({ '': secret }).toString().slice(1)
  return [secret, encodeURIComponent(secret), inForm, bytes.toString('hex'), ...[0, 1, 2].map(inBase64)]
}

function secretsIn(place, secrets) {
  const text = JSON.stringify(place)
  return Object.keys(secrets).filter((name) => spellings(secrets[name]).some((spelling) => text.includes(spelling)))
}

/** Keeps all that the page ever writes, so that a secret is found even if it is overwritten a moment later. */
async function watch(page) {
  const seen = { writes: [], urls: [], console: [], exports: [] }
  await page.exposeFunction('reportWrite', (entry) => seen.writes.push(entry))
  await page.addInitScript(() => {
    const { setItem } = Storage.prototype
    Storage.prototype.setItem = function (...entry) {
      window.reportWrite(entry)
      setItem.apply(this, entry)
    }
  })
  for (const event of ['request', 'websocket', 'framenavigated']) page.on(event, (at) => seen.urls.push(at.url()))
  page.on('download', async (file) => seen.exports.push(readFileSync(await file.path(), 'utf8')))
  page.on('console', async (line) => {
    seen.console.push(line.text())
    for (const part of line.args()) seen.console.push(await part.jsonValue().catch(String))
  })
  return seen
}

async function addWithMarkers({ page, tap }, server) {
  await tap('Add')
  const form = formIn(page)
  await form.fill({ Host: urlOf(server, 'https'), 'API key': NEVER_KEPT.wrongKey })
  await form.fill({ 'SSH user': 'root', 'SSH port': String(server.ports.ssh), 'SSH password': KEPT.sshPassword })
  for (const button of ['Create key', 'Copy public key', 'Remote access and sync', 'Add header']) await tap(button)
  await form.fill({ 'Header name': HEADER, 'Header value': KEPT.headerValue })
  for (const button of ['Test', 'Trust this certificate']) await tap(button)
  await expect(form.result()).toContainText('Auth failed')
  await form.fill({ 'API key': KEPT.apiKey })
  await tap('Test')
  await form.result().getByRole('button').tap()
  await tap('Trust this key')
  await expect(form.result()).toContainText('SSH works')
  await form.save()
  await goLive(page)
}

/** From the end of the tour. */
async function failInEveryWay({ page, tap, tab }, server, look) {
  async function failsWith(words) {
    await expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible()
    await look()
  }
  await expect(page.getByRole('button', { name: 'Stop array' })).toBeVisible()
  server.state.arrayStarted = false
  server.state.power.passphrase = 'another'
  server.faults.refuse = { 'ArrayMutations.setState': 'The passphrase was wrong.' }
  await tap('Start array')
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE)
  await tap('Start')
  await failsWith('was wrong.')
  await tap('Back')

  await tab('Dashboard')
  server.state.ssh.password = 'changed'
  server.dropSsh()
  await tap('Refresh')
  await failsWith('SSH login refused')
  for (const [faults, words] of [
    [{ httpStatus: 500 }, 'HTTP 500'],
    [{ drop: 'midReply' }, 'was lost'],
    [{ apiStopped: true }, 'unraid-api restart'],
  ]) {
    server.faults = faults
    server.dropSockets()
    await tap('Refresh')
    await failsWith(words)
  }
  server.faults = {}
  server.state.keys.delete(KEPT.apiKey)
  await failsWith('no longer accepts the saved API key')
}

// The first takes the passphrase over SSH, and the second through the API.
for (const apiVersion of ['4.29.2', '4.37.2']) {
  test.describe(`on API ${apiVersion}`, () => {
    test.use({ serverOptions: { apiVersion } })

    test('secrets reach the secure store, and no other place', async ({ phone, page, server, drive, tour }) => {
      server.state.keys.set(KEPT.apiKey, { name: 'phone', roles: ['ADMIN'], permissions: [] })
      server.state.ssh.password = KEPT.sshPassword
      server.faults.requiredHeader = { name: HEADER, value: KEPT.headerValue }
      guestNamed(server, 'Windows 11').screen.password = KEPT.vncPassword
      const { writes, ...seen } = await watch(page)
      const screens = []
      const look = async () => void screens.push(await page.locator('#root').textContent())

      await phone.open({ servers: [], settings: { pollSeconds: 2 } })
      await phone.switchSyncOn()
      await addWithMarkers(phone, server)
      await tour({ ssh: true, atStop: look })
      await failInEveryWay(phone, server, look)

      const isSecure = ([key]) => key.startsWith(KEYCHAIN_PREFIX)
      const secureStore = (await everythingStored(page)).filter(isSecure)
      const ordinaryStorage = writes.filter((entry) => !isSecure(entry))
      const deviceKey = JSON.parse(secureStore.find(([key]) => key.endsWith('sshKey'))[1]).d
      const pins = { certificate: server.certificateFingerprint(), hostKey: server.hostKeyFingerprint() }
      const kept = { ...KEPT, deviceKey, ...pins }
      expect(secretsIn(secureStore, kept)).toEqual(Object.keys(kept))
      expect(secretsIn(writes, NEVER_KEPT)).toEqual([])
      expect(secretsIn(screens, { ...KEPT, ...NEVER_KEPT, deviceKey })).toEqual([])

      expect(ordinaryStorage.join(), 'the cache was written').toContain('homeassistant')
      expect(drive.files[0].text, 'the server was synced').toContain('Tower')
      expect(seen.exports.join(), 'the server was exported').toContain('Tower')
      const { cookies, origins } = await page.context().storageState({ indexedDB: true })
      const places = {
        ...seen,
        ordinaryStorage,
        otherStorage: [cookies, origins.map(({ indexedDB }) => indexedDB)],
        secureStoreKeys: secureStore.map(([key]) => key),
        clipboard: await phone.clipboard(),
        sync: drive.requests,
        serverUrls: server.requests.map(({ path }) => path),
        documents: server.requests.map(({ query }) => query),
        commandLines: server.commands,
      }
      for (const [name, place] of Object.entries(places)) {
        expect.soft(secretsIn(place, { ...kept, ...NEVER_KEPT }), name).toEqual([])
      }
    })
  })
}
