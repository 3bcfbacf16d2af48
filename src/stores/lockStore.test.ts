import { loadPhone } from '../../test/support/phone'

let phone, app

const isLocked = () => app.useLockStore.getState().locked
const isOn = () => app.useSettingsStore.getState().appLock

async function launch(prepare = () => undefined) {
  phone = await loadPhone()
  app = phone.app
  await app.switchAppLock(true)
  await prepare(phone.storage.plainStore)
  await (await import('./startApp')).startApp(phone.services)
}

beforeEach(() => jest.useFakeTimers())

test('Belfry starts locked, and locks again whenever it leaves the foreground', async () => {
  await launch()
  expect(isLocked()).toBe(true)
  await app.unlock()
  expect(isLocked()).toBe(false)
  app.setForeground(false)
  app.setForeground(true)
  expect(isLocked()).toBe(true)
})

test('with the lock off it never locks', async () => {
  await launch(() => app.switchAppLock(false))
  app.setForeground(false)
  expect(isLocked()).toBe(false)
})

test.each([
  ['damaged', (plainStore) => plainStore.items.set('belfry.settings', '{')],
  ['unreadable', (plainStore) => (plainStore.failing.reads = true)],
])('%s settings do not open it', async (_, harm) => {
  await launch(harm)
  expect(isLocked()).toBe(true)
  await app.unlock()
  expect(isLocked()).toBe(false)
})

test.each([
  ['saved', false],
  ['that cannot be saved', true],
])('after damaged settings, another setting %s does not turn it off', async (_, isFull) => {
  await launch((plainStore) => plainStore.items.set('belfry.settings', '{'))
  await app.unlock()
  phone.storage.plainStore.failing.writes = isFull
  await app.useSettingsStore.change({ theme: 'dark' })
  expect(isOn()).toBe(true)
  await app.loadSavedStores()
  expect(isOn()).toBe(true)
})

test('neither a refusal nor a prompt that fails opens it or turns it off', async () => {
  await launch()
  phone.owner = 'refused'
  phone.services.deviceLock.confirmOwner.mockRejectedValueOnce(new Error('No activity'))
  await app.unlock()
  await app.unlock()
  await app.switchAppLock(false)
  expect([isLocked(), isOn()]).toEqual([true, true])
})

test('a device whose passcode was removed opens, and the lock cannot be turned on again', async () => {
  await launch()
  phone.owner = 'unprotected'
  await app.unlock()
  await app.switchAppLock(true)
  expect([isLocked(), isOn()]).toEqual([false, false])
})

test.each([
  [100, false],
  [60_000, true],
])('after a yes that comes in the background, a return %i ms later finds locked = %s', async (ms, locked) => {
  await launch()
  const unlocking = app.unlock()
  app.setForeground(false)
  await unlocking
  jest.advanceTimersByTime(ms)
  app.setForeground(true)
  expect(isLocked()).toBe(locked)
})
