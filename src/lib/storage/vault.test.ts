import { idOf, loadPhone } from '../../../test/support/phone'

const ID = idOf(1)
const SECRETS = { apiKey: 'key', sshPassword: 'password', 'header:X-Token': 'token', 'hostKey:server1.lan:22': 'pin' }
const [SERVERS_INDEX, NAMES_INDEX, API_KEY] = ['belfry.index', `belfry.index.${ID}`, `belfry.secret.${ID}.apiKey`]

let storage, keychain

const restart = async () => (await loadPhone({ storage })).app

beforeEach(async () => {
  const phone = await loadPhone()
  await phone.app.clearEarlierInstall()
  await phone.add(1, {}, SECRETS)
  storage = phone.storage
  keychain = storage.secureStore
})

test('secrets outlast a restart, under keys that the secure store accepts', async () => {
  expect(await (await restart()).readSecrets(ID)).toEqual(SECRETS)
  for (const key of keychain.items.keys()) expect(key).toMatch(/^[\w.-]+$/)
})

test('names that differ only in what is escaped do not share an item', async () => {
  const alike = { 'header:a_b': '1', 'header:a!b': '2', 'header:a_21_b': '3' }
  await (await restart()).replaceSecrets(ID, () => alike)
  expect(await (await restart()).readSecrets(ID)).toEqual(alike)
})

test.each([0, 1, 2, 3, 4, 5, 6, 7])('a keychain that fills up after %i writes strands no secret', async (room) => {
  const { setItem } = keychain
  keychain.setItem = (...item) => (room-- > 0 ? setItem(...item) : Promise.reject(new Error('full')))
  await expect((await restart()).replaceSecrets(idOf(2), () => SECRETS)).rejects.toThrow('storage may be full')
  await (await restart()).clearSecrets()
  expect([...keychain.items]).toEqual([])
})

test('a keychain that cannot be read for now is a failure, and nothing in it changes', async () => {
  const before = [...keychain.items]
  const app = await restart()
  keychain.failing.reads = true
  await expect(app.readSecrets(ID)).rejects.toThrow('could not read the saved credentials')
  await expect(app.replaceSecrets(ID, () => ({ apiKey: 'new' }))).rejects.toThrow('could not read')
  await expect(app.clearSecrets()).rejects.toThrow('could not read')
  expect([...keychain.items]).toEqual(before)
  keychain.failing.reads = false
  expect(await app.readSecrets(ID)).toEqual(SECRETS)
})

const DAMAGE = {
  garbled: (key) => keychain.items.set(key, '{"version":1,"da'),
  // As on Android, where the item fails on every read until it is written again.
  undecryptable(key) {
    const { getItem } = keychain
    keychain.items.set(key, 'noise')
    keychain.getItem = async (name) =>
      keychain.items.get(name) === 'noise' ? Promise.reject(new Error()) : getItem(name)
  },
}

describe.each([
  ['garbled', [SERVERS_INDEX]],
  ['garbled', [NAMES_INDEX]],
  ['undecryptable', [SERVERS_INDEX, NAMES_INDEX, API_KEY]],
])('with %s %j', (damage, keys) => {
  beforeEach(() => keys.forEach(DAMAGE[damage]))

  test('the key can be entered again, and the other secrets stay', async () => {
    await (await restart()).changeSecrets(ID, () => ({ apiKey: 'new' }))
    expect(await (await restart()).readSecrets(ID)).toEqual({ ...SECRETS, apiKey: 'new' })
  })

  test('every secret can still be deleted', async () => {
    expect(await (await restart()).deleteLocalData()).toMatchObject({ ok: true })
    expect([...keychain.items]).toEqual([])
  })
})

test('with both copies of both indexes lost, the key and the password are still found and deleted', async () => {
  ;[...keychain.items.keys()].filter((key) => key.includes('index')).forEach(DAMAGE.garbled)
  const app = await restart()
  expect(await app.readSecrets(ID)).toEqual({ apiKey: 'key', sshPassword: 'password' })
  await app.deleteLocalData()
  expect([...keychain.items.keys()].join()).not.toMatch(/apiKey|sshPassword|index/)
})

describe('secrets of an earlier install', () => {
  const keptAfterLaunch = async () => {
    const app = await restart()
    await app.attempt(app.clearEarlierInstall)
    return keychain.items.has(API_KEY)
  }

  test('are cleared when ordinary storage is new', async () => {
    storage.plainStore.items.clear()
    expect(await keptAfterLaunch()).toBe(false)
    expect([...keychain.items]).toEqual([])
  })

  test('are cleared at the next launch if the keychain fails at the first', async () => {
    storage.plainStore.items.clear()
    keychain.failing.reads = true
    expect(await keptAfterLaunch()).toBe(true)
    keychain.failing.reads = false
    expect(await keptAfterLaunch()).toBe(false)
  })

  test.each([
    ['an upgrade', () => undefined],
    ['a failed read', (plainStore) => (plainStore.failing.reads = true)],
    ['damage to the marker', (plainStore) => plainStore.items.set('belfry.install', '?')],
    ['the loss of the marker alone', (plainStore) => plainStore.items.delete('belfry.install')],
  ])('are not what is there after %s', async (_, event) => {
    event(storage.plainStore)
    expect(await keptAfterLaunch()).toBe(true)
  })
})
