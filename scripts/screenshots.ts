// Makes the README's pictures from the web build and the fake server.
import { chromium, type Browser, type Page } from '@playwright/test'
import sirv from 'sirv'
import { freePort } from '../dev/ports'
import { serveApp } from '../dev/serveApp'
import { startFakeServer } from '../dev/server'
import { beginRun } from '../dev/server/resources/storage/parity'
import { slotsOf } from '../dev/server/resources/storage/slots'
import config from '../playwright.config'
import { savedData } from '../test/e2e/savedData'

const FOLDER = 'docs/images'
const PHONE = { width: 402, height: 874 }
/** Fills the sparkline in seconds. */
const SERVER_SPEED_UP = 10
const BACKDROPS = {
  light: { ground: '#e8f1fa', edge: '#c3d3e3' },
  dark: { ground: '#16263a', edge: '#3a4c62' },
}

type Scheme = keyof typeof BACKDROPS

async function startBusyServer() {
  const server = await startFakeServer()
  await server.powerOff()
  const every = server.every.bind(server)
  server.every = (ms, work) => every(ms / SERVER_SPEED_UP, work)
  const { bootedAt } = server.state
  await server.powerOn()
  server.state.bootedAt = bootedAt
  server.host = 'tower.localhost'
  slotsOf(server, 'Parity', 'Data').forEach((slot) => (slot.asleep = false))
  beginRun(server, { percent: 37 })
  return server
}

async function captureScreens(page: Page): Promise<Buffer[]> {
  const pictures: Buffer[] = []
  const openTab = (name: string) => page.getByRole('tab', { name }).tap()
  const captureWith = async (...all: (string | RegExp)[]) => {
    for (const words of all) await page.getByText(words).first().waitFor()
    pictures.push(await page.screenshot())
  }
  await captureWith('All is well', 'rpm', 'Last 60 samples')
  await openTab('Docker')
  await page.locator('img').first().waitFor({ state: 'attached' })
  await captureWith(/CPU \d/)
  await page.getByRole('button', { name: /^nextcloud/ }).tap()
  await captureWith('Open WebUI', 'of one core')
  await page.getByRole('button', { name: 'Close' }).tap()
  await openTab('VMs')
  await captureWith('vCPUs ·')
  await openTab('Storage')
  await captureWith('SMART OK', 'MB/s ·')
  return pictures
}

async function saveStrip(browser: Browser, scheme: Scheme, pictures: Buffer[]): Promise<void> {
  const { ground, edge } = BACKDROPS[scheme]
  const page = await browser.newPage()
  await page.setContent(`
    <!doctype html>
    <style>
      body { display: flex; align-items: start; gap: 32px; margin: 0; padding: 48px; background: ${ground} }
      html { width: max-content }
      img { border: 2px solid ${edge}; border-radius: 22px }
    </style>
    ${pictures.map((picture) => `<img src="data:image/png;base64,${picture.toString('base64')}">`).join('')}`)
  await page.screenshot({ path: `${FOLDER}/${scheme}.png`, fullPage: true })
}

async function main(): Promise<void> {
  const origin = await serveApp(await freePort(), { request: sirv('dev/dist', { single: true }) })
  const { isMobile, hasTouch, contextOptions, launchOptions } = config.use!
  const browser = await chromium.launch(launchOptions)
  for (const colorScheme of ['light', 'dark'] as const) {
    const server = await startBusyServer()
    const { entries } = await savedData([{ server, ssh: true }], { active: true })
    const localStorage = entries.map(([name, value]) => ({ name, value }))
    const storageState = { cookies: [], origins: [{ origin, localStorage }] }
    const page = await browser.newPage({
      ...contextOptions,
      viewport: PHONE,
      isMobile,
      hasTouch,
      colorScheme,
      storageState,
    })
    await page.goto(origin)
    await saveStrip(browser, colorScheme, await captureScreens(page))
    await page.close()
    await server.powerOff()
  }
  await browser.close()
  process.exit()
}

void main()
