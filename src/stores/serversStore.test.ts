import { idOf, loadPhone } from '../../test/support/phone'

const ID = idOf(1)

let phone

const stored = () => Object.values(phone.storage).map(({ items }) => Object.fromEntries(items))

beforeEach(async () => {
  phone = await loadPhone()
  await phone.add(1)
})

test.each(['plainStore', 'secureStore'])('a save that a full %s refuses changes nothing', async (store) => {
  const before = stored()
  phone.storage[store].failing.writes = true
  await expect(phone.add(1, { name: 'Renamed' }, { apiKey: 'new' })).rejects.toThrow('storage may be full')
  await expect(phone.add(2)).rejects.toThrow('storage may be full')
  expect(phone.names()).toEqual(['Server 1'])
  expect(await phone.app.readSecrets(ID)).toEqual({ apiKey: 'key-1' })
  expect(stored()).toEqual(before)
})

test('a deleted server leaves no record, secret, favourite or cache, and gets no new secret', async () => {
  await phone.app.useFavouritesStore.change({ [ID]: ['plex'] })
  phone.storage.plainStore.items.set(`belfry.cache.${ID}`, '{}')
  await Promise.all([phone.remove(ID), phone.app.changeSecrets(ID, () => ({ 'vnc:1': 'late' }))])
  expect(JSON.stringify(stored())).not.toContain(ID)
})

test('a server can be deleted from a full device', async () => {
  await phone.add(2)
  for (const store of Object.values(phone.storage)) store.failing.writes = true
  await phone.remove(ID)
  expect(phone.names()).toEqual(['Server 2'])
  expect(JSON.stringify(stored())).not.toContain('key-1')
})

test('a damaged record costs no other, is reported, and stays where it is', async () => {
  await phone.add(2)
  phone.storage.plainStore.items.set(`belfry.server.${ID}`, '{"version":1,"data":{"na')
  const before = stored()
  const restarted = await loadPhone({ storage: phone.storage })
  expect(restarted.names()).toEqual(['Server 2'])
  expect(restarted.app.useStorageStore.getState().problems).toEqual([expect.stringContaining('a saved server')])
  expect(stored()).toEqual(before)
})

test('a server added after a failed read joins those that could not be read', async () => {
  phone.storage.plainStore.failing.reads = true
  const blind = await loadPhone({ storage: phone.storage })
  phone.storage.plainStore.failing.reads = false
  await blind.add(2)
  expect((await loadPhone({ storage: phone.storage })).names().sort()).toEqual(['Server 1', 'Server 2'])
})
