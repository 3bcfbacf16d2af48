import { expo } from '../../app.json'
import { expect } from './fixtures'
import { everythingStored, goLive } from './serverForm'
import { test } from './settingsScreen'

const [WHITE, NEAR_BLACK] = ['rgb(255, 255, 255)', 'rgb(18, 18, 18)']

test('°F shows on the Dashboard at once, and after a restart', async ({ phone, page }) => {
  await phone.open({ ssh: true })
  await expect(page.getByText(/\d °C/).filter({ visible: true }).first()).toBeVisible()
  await phone.tab('More')
  await phone.openSettings()
  await page.getByRole('radio', { name: '°F' }).tap()
  await phone.tap('Back')
  await phone.tab('Dashboard')
  await expect(page.getByText(/\d °F/).filter({ visible: true }).first()).toBeVisible()
  await expect(page.getByText(/\d °C/)).toHaveCount(0)
  await page.reload()
  await expect(page.getByText(/\d °F/).filter({ visible: true }).first()).toBeVisible()
})

test('the theme follows the system until one is chosen', async ({ phone, page }) => {
  await phone.open({ servers: [] })
  await phone.openSettings()
  const expectPage = (colour) => expect(page.locator('body')).toHaveCSS('background-color', colour)
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked()
  await phone.shot('settings')
  await page.emulateMedia({ colorScheme: 'dark' })
  await expectPage(NEAR_BLACK)
  await page.getByRole('radio', { name: 'Light' }).tap()
  await expectPage(WHITE)
  await page.emulateMedia({ colorScheme: 'light' })
  await page.getByRole('radio', { name: 'Dark' }).tap()
  await page.reload()
  await expectPage(NEAR_BLACK)
})

test('the refresh interval runs from 2 to 30 s, and is kept', async ({ phone, page }) => {
  await phone.open({ servers: [] })
  await phone.openSettings()
  const interval = page.getByRole('group', { name: 'Refresh interval' })
  await expect(interval).toHaveText('5 s')
  for (const [name, end] of Object.entries({ 'Refresh more often': '2 s', 'Refresh less often': '30 s' })) {
    const step = page.getByRole('button', { name })
    while (await step.isEnabled()) await step.tap()
    await expect(interval).toHaveText(end)
  }
  await page.reload()
  await phone.openSettings()
  await expect(interval).toHaveText('30 s')
})

test('a setting that cannot be saved is taken back, with the reason', async ({ phone, page }) => {
  await phone.open({ servers: [] })
  await phone.openSettings()
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('QuotaExceededError')
    }
  })
  await page.getByRole('radio', { name: '°F' }).tap()
  await expect(page.getByRole('alert')).toContainText('storage may be full')
  await expect(page.getByRole('radio', { name: '°C' })).toBeChecked()
})

test('About gives the version, the licences and who does not make Belfry', async ({ phone, page }) => {
  await phone.open({ servers: [] })
  await phone.openSettings()
  await expect(page.getByText(`Version ${expo.version}`)).toBeVisible()
  await expect(page.getByText(/not affiliated with .* the maker of Unraid/)).toBeVisible()
  await phone.tap('Licences')
  await phone.tap(/^@babel\/runtime/)
  await expect(page.getByRole('dialog')).toContainText(/Copyright .* Sebastian McKenzie.*Permission is hereby granted/)
  await phone.shot('licence')
})

test('"Delete all local data" asks, leaves nothing here, and leaves the cloud alone', async ({
  phone,
  page,
  drive,
  server,
}) => {
  await phone.open({ ssh: true, active: false, settings: { tempUnit: 'F' } })
  await phone.switchSyncOn()
  await goLive(page)
  await expect.poll(async () => JSON.stringify(await everythingStored(page))).toContain('belfry.cache.')
  const inCloud = structuredClone(drive.files)
  await phone.tab('More')
  await phone.openSettings()
  await phone.tap('Delete all local data')
  await phone.confirm('Cancel')
  await expect(phone.toggle('Cloud sync')).toBeChecked()
  await phone.tap('Delete all local data')
  await phone.shot('delete-all')
  await phone.confirm('Delete')

  await expect(page.getByText('All local data deleted')).toBeVisible()
  await expect(page.getByText('No servers yet')).toBeVisible()
  await expect.poll(() => [...server.subscriptions].length).toBe(0)
  // The toast outlasts the cache's delay, so a write that was waiting would show.
  await expect(page.getByText('All local data deleted')).toBeHidden()
  expect(await everythingStored(page)).toEqual([])
  await phone.switchSyncOn()
  await expect(phone.card('Tower')).toContainText('Credentials needed')
  expect(drive.files).toEqual(inCloud)
})
