import { memoryICloud } from './memoryICloud'
import { idOf, loadPhone, startDrive } from '../support/phone'

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-07T12:00:00Z') }))
afterEach(() => jest.clearAllTimers())

async function syncingPhone(options) {
  const phone = await loadPhone(options)
  await phone.add(1)
  phone.app.keepInSync()
  await phone.app.switchSync(true)
  return Object.assign(phone, { status: phone.app.useSyncStore.getState })
}

describe('on Google Drive', () => {
  test('nothing is asked of the cloud until sync is switched on', async () => {
    const drive = startDrive()
    const phone = await loadPhone()
    phone.app.keepInSync()
    await phone.add(1)
    await jest.advanceTimersByTimeAsync(300_000)
    expect(drive.requests).toEqual([])
    await phone.app.switchSync(true)
    expect(phone.account.signIn).toHaveBeenCalledTimes(1)
    expect(phone.app.useSyncStore.getState()).toMatchObject({ busy: false, lastSyncAt: '2027-01-07T12:05:00.000Z' })
  })

  test('an edit starts a sync; lastSeenAt and time in the background do not', async () => {
    const drive = startDrive()
    const phone = await syncingPhone()
    await phone.edit(idOf(1), { name: 'Renamed' })
    await jest.advanceTimersByTimeAsync(1000)
    expect(drive.files).toMatchObject([{ text: expect.stringContaining('Renamed') }])
    drive.requests.length = 0
    await phone.app.putServer(idOf(1), (server) => ({ ...server, lastSeenAt: new Date().toISOString() }))
    await jest.advanceTimersByTimeAsync(5000)
    phone.app.setForeground(false)
    await jest.advanceTimersByTimeAsync(600_000)
    expect(drive.requests).toEqual([])
    phone.app.setForeground(true)
    await jest.advanceTimersByTimeAsync(1000)
    expect(drive.requests).toHaveLength(1)
  })

  test.each([
    ['authError', 'Signed out. Sign in to Google to sync.'],
    ['accessNotConfigured', 'Google Drive sync is not configured in this build.'],
    ['backendError', 'Google Drive answered with error 503.'],
  ])('%s is explained, deletes nothing and mends by itself', async (fault, message) => {
    const drive = startDrive()
    const phone = await syncingPhone()
    drive.fault = fault
    await phone.app.syncNow()
    expect(phone.status()).toMatchObject({ failure: { message }, lastSyncAt: '2027-01-07T12:00:00.000Z' })
    expect(phone.names()).toEqual(['Server 1'])
    drive.fault = undefined
    await jest.advanceTimersByTimeAsync(61_000)
    expect(phone.status().failure).toBeUndefined()
    expect(phone.account.signIn).toHaveBeenCalledTimes(1)
  })

  test('an expired token is replaced unseen', async () => {
    const drive = startDrive()
    drive.expiredTokens = ['token1']
    expect((await syncingPhone()).status().failure).toBeUndefined()
    expect(drive.files).toHaveLength(1)
  })

  test('switching sync off signs out, and deletes nothing anywhere', async () => {
    const drive = startDrive()
    const phone = await syncingPhone()
    drive.requests.length = 0
    await phone.app.switchSync(false)
    await jest.advanceTimersByTimeAsync(300_000)
    expect(phone.account.signOut).toHaveBeenCalled()
    expect([phone.names(), drive.requests]).toEqual([['Server 1'], []])
  })
})

describe('on iCloud', () => {
  test("another phone's change arrives as soon as iCloud announces it", async () => {
    const cloud = memoryICloud()
    const other = await loadPhone({ iCloud: cloud.join() })
    const phone = await syncingPhone({ iCloud: cloud.join() })
    await other.add(2)
    await other.sync()
    other.iCloud.exchange()
    phone.iCloud.exchange()
    await jest.advanceTimersByTimeAsync(1000)
    expect(phone.names()).toEqual(['Server 1', 'Server 2'])
  })

  test.each([
    ['Signed out.', (phone) => (phone.iCloud.signedIn = false)],
    ['iCloud sync is not configured in this build.', (phone) => (phone.iCloud.entitled = false)],
    ['Offline.', (phone) => (phone.connected = false)],
    ['iCloud is full.', (phone) => phone.iCloud.announce('quota_violation')],
    ['iCloud is full.', (phone) => phone.iCloud.kvSetItem('big', 'x'.repeat(1024 * 1024)).then(() => phone.add(2))],
  ])('the status says "%s"', async (words, cause) => {
    const phone = await syncingPhone({ iCloud: memoryICloud().join() })
    await cause(phone)
    await phone.app.syncNow()
    expect(phone.status().failure.message).toContain(words)
    expect(phone.names()).toContain('Server 1')
  })
})
