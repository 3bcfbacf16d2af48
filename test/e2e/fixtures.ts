import { join } from 'node:path'
import { test as base, expect } from '@playwright/test'
import { startFakeServer } from '../../dev/server'
import { savedData } from './savedData'

export { expect }

const BLANK_PAGE = '/blank'

/** Storage belongs to an origin, so it is filled from an empty page there, before the app has ever run. */
async function fillStorage(page, entries) {
  await page.route(BLANK_PAGE, (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 })
  await page.goto(BLANK_PAGE)
  await page.evaluate((all) => all.forEach(([key, value]) => localStorage.setItem(key, value)), entries)
}

/** Drives the app in one page. The `app` fixture is this for the test's own page and server. */
export function appIn(page, server) {
  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true })
      document.dispatchEvent(new Event('visibilitychange'))
    }, value)

  return {
    /**
     * Launches the app with a server already saved and active, and gives the saved records. The options are those of
     * one server (`server`, `https`, `key`, `ssh`, `record`, `secrets`), or `servers`: a list of such, which may be
     * empty. `settings` changes the defaults, and `active: false` starts at the server list.
     */
    async open({ servers, settings, active = true, ...only } = {}) {
      const wanted = (servers ?? [only]).map((options) => ({ server, ...options }))
      const { records, entries } = await savedData(wanted, { settings, active })
      await fillStorage(page, entries)
      await page.goto('/')
      return records
    },
    tab: (name) => page.getByRole('tab', { name }).tap(),
    toBackground: () => setVisibility('hidden'),
    toForeground: () => setVisibility('visible'),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    /** Saves a picture in the folder that SHOTS names, and does nothing without one. */
    async shot(name) {
      if (process.env.SHOTS) await page.screenshot({ path: join(process.env.SHOTS, `${name}.png`) })
    },
  }
}

export const test = base.extend({
  /** For the `server` fixture: `test.use({ serverOptions: { apiVersion: '4.25.3', size: 10 } })`. */
  serverOptions: [{}, { option: true }],

  /** Starts one more fake server, which ends with the test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  startServer: async ({}, provide) => {
    const started = []
    await provide(async (options) => {
      const server = await startFakeServer(options)
      started.push(server)
      return server
    })
    await Promise.all(started.map((server) => server.powerOff()))
  },

  server: async ({ startServer, serverOptions }, provide) => provide(await startServer(serverOptions)),

  page: async ({ page }, provide) => {
    const errors = []
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message))
    await provide(page)
    expect(errors, 'uncaught errors in the page').toEqual([])
  },

  app: ({ page, server }, provide) => provide(appIn(page, server)),
})
