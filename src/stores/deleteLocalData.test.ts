import { loadPhone, startDrive, syncInTurn } from '../../test/support/phone'

let drive, phone

const everything = () => Object.values(phone.storage).flatMap(({ items }) => [...items])

beforeEach(async () => {
  jest.useFakeTimers()
  drive = startDrive()
  phone = await loadPhone()
  await phone.add(1)
  await phone.app.useSettingsStore.change({ appLock: true, tempUnit: 'F' })
  await phone.app.switchSync(true)
  drive.requests.length = 0
})

test('it leaves nothing here, readable or not, and does not touch the cloud', async () => {
  const { id } = await phone.add(2, { syncEnabled: false })
  phone.storage.plainStore.items.set(`belfry.server.${id}`, 'damaged').set('belfry.unreadable.settings.1', 'old')
  await phone.app.loadServers()
  expect(await phone.app.deleteLocalData()).toMatchObject({ ok: true })
  expect(everything()).toEqual([])
  expect(phone.app.useSettingsStore.getState()).toMatchObject({ syncEnabled: false, appLock: false, tempUnit: 'C' })
  expect(phone.app.useStorageStore.getState().problems).toEqual([])
  expect(phone.services.files.clear).toHaveBeenCalled()
  expect(phone.account.signOut).toHaveBeenCalled()
  await syncInTurn(phone)
  expect([phone.names(), drive.writes]).toEqual([['Server 1'], []])
})

test('a sync that is under way brings nothing back', async () => {
  await phone.sync({ ...phone.serverSync, pull: () => phone.serverSync.pull().finally(phone.app.deleteLocalData) })
  expect([phone.names(), everything()]).toEqual([[], []])
})

test('if a secret cannot be deleted it says so, and the lock stays on', async () => {
  phone.storage.secureStore.removeItem = () => Promise.reject(new Error('I/O error'))
  expect(await phone.app.deleteLocalData()).toMatchObject({ ok: false, failure: { kind: 'storage' } })
  expect(phone.names()).toEqual(['Server 1'])
  expect(phone.app.useSettingsStore.getState().appLock).toBe(true)
})
