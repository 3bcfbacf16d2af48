import { readFileSync } from 'node:fs'
import { TEST_LOGIN } from '../../dev/testLogin'
import { expect } from './fixtures'
import { everythingStored } from './serverForm'
import { test } from './settingsScreen'

async function exportFrom(phone) {
  await phone.openSettings()
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Export')])
  expect(download.suggestedFilename()).toMatch(/^belfry-[\d-]{10}\.json$/)
  return readFileSync(await download.path(), 'utf8')
}

async function choose(phone, text) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Import')])
  await chooser.setFiles({ name: 'belfry.json', mimeType: 'application/json', buffer: Buffer.from(text) })
  return phone.page.getByRole('dialog', { name: 'Import' })
}

test('an export has no secrets, and imports on another phone after Notepad has saved it', async ({
  phone,
  otherPhone,
  server,
}) => {
  const servers = [{ ssh: true }, { https: false, record: { name: 'Büro' } }]
  await phone.open({ servers, active: false, settings: { tempUnit: 'F' } })
  const text = await exportFrom(phone)
  const pins = [server.certificateFingerprint(), server.hostKeyFingerprint()]
  for (const secret of [TEST_LOGIN.adminKey, TEST_LOGIN.sshPassword, ...pins]) expect(text).not.toContain(secret)

  await otherPhone.open({ servers: [] })
  await otherPhone.openSettings()
  const preview = await choose(otherPhone, `\uFEFF${text.replaceAll('\n', '\r\n')}`)
  await expect(preview.getByRole('switch', { checked: true })).toHaveText([/^Tower/, /^Büro/])
  await expect(preview).toContainText('Temperature: °C to °F')
  await otherPhone.shot('import')
  await otherPhone.toggle('Settings').tap()
  await otherPhone.tap('Import', preview)
  await expect(otherPhone.page.getByText('Imported 2 servers and the settings')).toBeVisible()
  await expect(otherPhone.page.getByRole('radio', { name: '°F' })).toBeChecked()

  await expect(await choose(otherPhone, text)).toContainText('Nothing to import')
  await otherPhone.tap('Cancel')
  await otherPhone.tap('Back')
  await expect(otherPhone.card('Büro')).toContainText('Credentials needed')
})

test('a server that differs is replaced only if the owner says so', async ({ phone, page }) => {
  await phone.open({ active: false })
  const text = await exportFrom(phone)
  const preview = await choose(phone, text.replace('"Tower"', '"Attic"').replace('127.0.0.1', 'attic.localhost'))
  await expect(phone.toggle('Tower')).toContainText('Name: Tower to Attic')
  await expect(phone.toggle('Tower')).not.toBeChecked()
  await expect(preview.getByRole('button', { name: 'Import' })).toBeDisabled()
  await phone.toggle('Tower').tap()
  await phone.shot('import-replace')
  await phone.tap('Import', preview)
  await expect(page.getByText('Imported 1 server')).toBeVisible()
  await phone.tap('Back')
  await expect(phone.card('Attic')).toContainText('Approval needed')
})

test('a file that cannot be imported is refused with the cause, and changes nothing', async ({ phone, page }) => {
  await phone.open({ active: false, secrets: { apiKey: undefined } })
  const text = (await exportFrom(phone)).replace('"Tower"', '"Attic"')
  const before = await everythingStored(page)
  const files = {
    'cut short': text.slice(0, -20),
    'over 1 MB': text.padEnd(1024 * 1024 + 1),
    'from a newer Belfry': text.replace('"version": 1', '"version": 2'),
    '"port" of server 1': text.replace(/"port": \d+/, '"port": 0'),
  }
  for (const [cause, file] of Object.entries(files)) {
    await choose(phone, file)
    await expect(page.getByRole('alert')).toContainText(cause)
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 })
    await phone.shot('import-refused')
    await phone.tap('Close')
  }
  expect(await everythingStored(page)).toEqual(before)
  await expect(await choose(phone, text.padEnd(1024 * 1024))).toContainText('Name: Tower to Attic')
})
