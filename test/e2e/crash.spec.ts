import { expect } from './fixtures'
import { everythingStored } from './serverForm'
import { test } from './settingsScreen'

/** Before the app starts, leaves a share and a container in the cache in shapes that their rows cannot draw. */
function spoilCache() {
  const key = Object.keys(localStorage).find((name) => name.includes('cache.'))
  localStorage[key] = localStorage[key]
    .replaceAll('"include":[]', '"include":null')
    .replaceAll('"state":"exited"', '"state":"melted"')
}

test('a crash in a tab or a page leaves the others usable, and Retry mends it', async ({ phone, page, server }) => {
  const notice = page.getByRole('heading', { name: 'Belfry could not show this' })
  const openShares = async () => {
    await phone.tab('More')
    await phone.tap(/^Shares/)
  }
  await phone.open()
  await phone.tab('Docker')
  await expect(phone.card('handbrake')).toBeVisible()
  await openShares()
  await expect.poll(async () => String(await everythingStored(page))).toContain('appdata')

  server.faults.hang = ['Query.docker']
  await page.addInitScript(spoilCache)
  await page.reload()
  await phone.tab('Docker')
  await expect(notice).toBeVisible()
  server.release()
  await phone.tab('VMs')
  await phone.tap('Start Ubuntu')
  await expect(phone.card('Ubuntu')).toContainText('Running')

  await openShares()
  await expect(notice).toBeVisible()
  await phone.tap('Retry')
  await expect(phone.card('appdata')).toBeVisible()
  await phone.tap('Back')
  await phone.tab('Docker')
  await phone.tap('Retry')
  await expect(phone.card('handbrake')).toContainText('Exited')
})
