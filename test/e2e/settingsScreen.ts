import { MemoryDrive } from '../../dev/cloud/drive'
import { CLOUD_PATH } from '../../dev/cloud/path'
import { appIn, test as base, expect } from './fixtures'

/** One device's controls, on top of `appIn`'s. */
function phoneIn(page, server) {
  const tap = (name, within = page) => within.getByRole('button', { name, exact: true }).tap()
  const toggle = (name) => page.getByRole('switch', { name, exact: true })
  const openSettings = () => tap(/^Settings/)
  return {
    ...appIn(page, server),
    page,
    tap,
    toggle,
    /** From the server list or from More. */
    openSettings,
    card: (name) => page.getByRole('group', { name, exact: true }),
    confirm: (name) => tap(name, page.getByRole('alertdialog')),
    /** From the server list, and back to it. */
    async switchSyncOn() {
      await openSettings()
      await toggle('Cloud sync').tap()
      await expect(page.getByText('Last synced just now')).toBeVisible()
      await tap('Back')
    },
  }
}

function joinCloud(context, drive) {
  return context.route(`${CLOUD_PATH}/**`, (route, request) => {
    const { authorization } = request.headers()
    const url = request.url().replace(CLOUD_PATH, '')
    return route.fulfill(drive.answer({ method: request.method(), url, authorization, body: request.postData() ?? '' }))
  })
}

/** `phone` and `otherPhone` are two browser contexts on one cloud, which no other test shares. */
export const test = base.extend({
  drive: async ({ context }, provide) => {
    const drive = new MemoryDrive()
    await joinCloud(context, drive)
    await provide(drive)
  },
  phone: ({ page, server, drive: _joined }, provide) => provide(phoneIn(page, server)),
  otherPhone: async ({ browser, server, drive }, provide) => {
    const context = await browser.newContext()
    await joinCloud(context, drive)
    await provide(phoneIn(await context.newPage(), server))
    await context.close()
  },
})
