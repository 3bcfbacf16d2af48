import { idOf, loadPhone, syncInTurn, startDrive } from '../support/phone'

const [HEIR, COPY] = [idOf(1), idOf(2)]
const AWAY = { host: 'vpn.example', port: 443, useHttps: true }
const SECRETS_OF_B = { apiKey: 'key of b', sshPassword: 'hunter2', 'address:https://tower.lan': 'wifi', 'vnc:1': 'vnc' }

let a, b

beforeEach(async () => {
  jest.useFakeTimers()
  startDrive()
  a = await loadPhone()
  b = await loadPhone()
  await a.add(1, { name: 'Tower', host: 'tower.lan' })
  await b.add(2, { name: 'NAS', host: 'tower.lan', sshUser: 'root', sshPort: 2222, away: AWAY }, SECRETS_OF_B)
  await b.app.selectServer(COPY)
  await b.app.useFavouritesStore.change({ [COPY]: ['plex'] })
  await syncInTurn(a, b, a)
  jest.advanceTimersByTime(1000)
})

const ids = (phone) => phone.servers().map(({ id }) => id)

test.each([
  ['the first phone', () => [a], 'Tower'],
  ['the second phone', () => [b], 'NAS'],
  ['both at once', () => [a, b], 'Tower'],
])('a merge on %s leaves one server, and each phone its own secrets', async (_, mergers, name) => {
  for (const phone of mergers()) {
    expect(await phone.app.findMergeable(phone.servers())).toMatchObject([{ id: HEIR }, { id: COPY }])
    await phone.merge(HEIR, COPY)
  }
  await syncInTurn(a, b, a)
  expect(a.servers()).toMatchObject([{ id: HEIR, name, sshUser: 'root', sshPort: 22 }])
  expect(b.servers()).toMatchObject([{ id: HEIR, name, sshUser: 'root', sshPort: 2222, away: AWAY }])
  expect(await a.app.readSecrets(HEIR)).toEqual({ apiKey: 'key-1' })
  expect(await b.app.readSecrets(HEIR)).toEqual(SECRETS_OF_B)
  expect(await b.app.readSecrets(COPY)).toEqual({})
  expect(b.app.useActiveServerStore.getState()).toEqual({ serverId: HEIR })
  expect(b.app.useFavouritesStore.getState()).toEqual({ [HEIR]: ['plex'] })
})

test('two records with different keys on one phone are not offered', async () => {
  await a.app.changeSecrets(COPY, () => ({ apiKey: 'a read-only key' }))
  expect(await a.app.findMergeable(a.servers())).toBeUndefined()
})

test('a phone that deletes one copy while another merges keeps the other copy', async () => {
  await a.merge(HEIR, COPY)
  jest.advanceTimersByTime(1000)
  await b.remove(HEIR)
  await syncInTurn(a, b, a)
  expect([ids(a), ids(b)]).toEqual([[COPY], [COPY]])
  expect(await b.app.readSecrets(COPY)).toEqual(SECRETS_OF_B)
})

test('deleting the merged server deletes both copies on a phone that missed the merge', async () => {
  await a.merge(HEIR, COPY)
  await a.remove(HEIR)
  await syncInTurn(a, b, a)
  expect([ids(a), ids(b)]).toEqual([[], []])
})

test("the copy's secrets wait for consent if the heir is at another address", async () => {
  await a.merge(HEIR, COPY)
  jest.advanceTimersByTime(1000)
  const moved = { ...b.app.findServer(HEIR), host: 'other.lan' }
  await b.app.saveServer(moved, { apiKey: 'other key', 'address:https://other.lan': 'wifi' })
  await syncInTurn(a, b)
  expect(await b.app.readSecrets(HEIR)).toEqual({ ...SECRETS_OF_B, apiKey: 'other key' })
})

test('a merge that the keychain refuses loses nothing, and the next sync finishes it', async () => {
  b.storage.secureStore.failing.writes = true
  await expect(b.merge(HEIR, COPY)).rejects.toThrow('saved credentials')
  b.storage.secureStore.failing.writes = false
  await b.sync()
  expect(ids(b)).toEqual([HEIR])
  expect(await b.app.readSecrets(HEIR)).toEqual(SECRETS_OF_B)
})

test('a phone that had dropped the heir for itself gets it back in place of its copy', async () => {
  await a.merge(HEIR, COPY)
  jest.advanceTimersByTime(1000)
  await b.edit(HEIR, { syncEnabled: false })
  await b.remove(HEIR)
  await syncInTurn(a, b)
  expect(ids(b)).toEqual([HEIR])
  expect(await b.app.readSecrets(HEIR)).toEqual(SECRETS_OF_B)
})
