import { KEYCHAIN_PREFIX } from '../../dev/standIns/secureStore'
import { TEST_LOGIN } from '../../dev/testLogin'
import { expect } from './fixtures'
import { everythingStored, formIn, goLive, keysSentTo, startEditing, urlOf } from './serverForm'
import { test } from './settingsScreen'

const { adminKey, viewerKey } = TEST_LOGIN

async function comeBackTo(phone) {
  await phone.toBackground()
  await phone.toForeground()
}

test(
  'a server added on one phone shows on another, with no key',
  { tag: '@accept-12' },
  async ({ phone, otherPhone, server, drive }) => {
    await phone.open({ servers: [] })
    await phone.switchSyncOn()
    await phone.tap('Add')
    await formIn(phone.page).fill({ Name: 'Attic', Host: urlOf(server), 'API key': adminKey })
    await formIn(phone.page).save()
    await expect.poll(() => drive.files).toHaveLength(1)

    await otherPhone.open({ servers: [] })
    await otherPhone.switchSyncOn()
    await expect(otherPhone.card('Attic')).toContainText('Credentials needed')
    const stored = JSON.stringify(await everythingStored(otherPhone.page))
    expect(stored).not.toContain(KEYCHAIN_PREFIX)
    expect(stored + JSON.stringify(drive.requests)).not.toContain(adminKey)
  },
)

test.describe('with one server on two phones', () => {
  test.beforeEach(async ({ phone, otherPhone }) => {
    const [record] = await phone.open({ https: false, active: false })
    const stored = await everythingStored(phone.page)
    await otherPhone.open({ servers: [] })
    await otherPhone.page.evaluate((all) => all.forEach((entry) => localStorage.setItem(...entry)), stored)
    await otherPhone.page.reload()
    await phone.switchSyncOn()
    await otherPhone.switchSyncOn()
    await expect(otherPhone.card(record.name)).toContainText('Online')
  })

  test('a deletion reaches the phone that was offline', async ({ phone, otherPhone, drive }) => {
    await otherPhone.page.context().setOffline(true)
    await phone.card('Tower').getByRole('button').click({ delay: 1000 })
    await phone.tap('Delete')
    await phone.confirm('Delete')
    await expect.poll(() => drive.files).toMatchObject([{ text: expect.stringContaining('deletedAt') }])
    await otherPhone.page.context().setOffline(false)
    await expect(otherPhone.page.getByText('No servers yet')).toBeVisible()
    expect(JSON.stringify(await everythingStored(otherPhone.page))).not.toContain(adminKey)
  })

  test('an address changed by sync gets the key only after a yes', async ({
    phone,
    otherPhone,
    drive,
    startServer,
  }) => {
    const moved = await startServer()
    await goLive(otherPhone.page)
    await goLive(phone.page)
    const form = await startEditing(phone.page)
    await form.fill({ Port: `${moved.ports.http}`, 'API key': viewerKey })
    await form.save()
    await expect.poll(() => JSON.stringify(drive.files)).toContain(`:${moved.ports.http},`)

    await comeBackTo(otherPhone)
    await expect(
      otherPhone.page.getByText(`was changed to ${moved.host}:${moved.ports.http}`).filter({ visible: true }).first(),
    ).toBeVisible()
    expect(keysSentTo(moved)).not.toContain(adminKey)
    await otherPhone.shot('sync-consent')
    await otherPhone.tap('Connect')
    await expect(otherPhone.page.getByText('Live', { exact: true })).toBeVisible()
    expect(keysSentTo(moved)).toContain(adminKey)
  })
})

test('the same server added on two phones is merged, and both stay signed in', async ({ phone, otherPhone, drive }) => {
  await phone.open({ active: false, record: { name: 'NAS' }, key: viewerKey })
  await otherPhone.open({ active: false })
  await phone.switchSyncOn()
  await otherPhone.switchSyncOn()
  await expect(otherPhone.card('NAS')).toContainText('Credentials needed')
  await otherPhone.shot('sync-twins')
  await otherPhone.tap('Merge')
  await otherPhone.confirm('Merge')
  await expect.poll(() => JSON.stringify(drive.files)).not.toContain('NAS')
  await comeBackTo(phone)
  for (const each of [otherPhone, phone]) {
    await expect(each.card('NAS')).toBeHidden()
    await expect(each.card('Tower')).toHaveText([/Online/])
  }
  expect(JSON.stringify(await everythingStored(phone.page))).toContain(viewerKey)
})

test('Settings says why there is no sync', async ({ phone, page, context, drive }) => {
  await phone.open({ active: false, settings: { syncEnabled: true } })
  await phone.openSettings()
  const status = page.getByRole('status')
  await expect(status).toHaveText('Signed out. Sign in to Google to sync. Not synced yet')
  await phone.shot('sync-signed-out')
  drive.fault = 'accessNotConfigured'
  await phone.tap('Sign in')
  await expect(status).toContainText('not configured in this build')
  drive.fault = undefined
  await phone.tap('Sync now')
  await expect(status).toHaveText('Last synced just now')
  await context.setOffline(true)
  await expect(status).toHaveText(/^Offline\..*Last synced/s)
})
