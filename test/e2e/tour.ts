import { readFileSync } from 'node:fs'
import { vncPortOf } from '../../dev/server/resources/vms/guest'
import { expect } from './fixtures'
import { test as base } from './settingsScreen'
import { holdUntil } from './touch'

export const PASSPHRASE = 'array-passphrase-of-the-tour'

function guideFor(phone, server, { ssh, atStop }) {
  const { page } = phone
  const button = (name) => page.getByRole('button', { name, exact: true }).first()
  const sees = (words) => expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible()
  /** Waits for words that only the loaded screen has. */
  async function stop(name, words) {
    await sees(words)
    await expect(page.getByRole('progressbar', { name: /^(Loading|Connecting)/ })).toHaveCount(0)
    await base.step(name, () => atStop(name))
  }
  /** Opens a screen or a sheet by its button, stops there, does whatever is `inside` it, and comes back. */
  async function visit(name, opener, words, inside) {
    await button(opener).tap()
    await stop(name, words)
    await inside?.()
    await button(/^(Back|Close|Cancel)$/).tap()
  }
  return { ...phone, server, ssh, button, sees, stop, visit, shell: ssh ? /· \d+×\d+$/ : 'Set up SSH' }
}

async function servers({ page, server, card, button, stop, visit }) {
  await stop('Dashboard', /Unraid 7/)
  await button(/^Switch server/).tap()
  await stop('Server switcher', 'All servers')
  await button('All servers').tap()
  await stop('Server list', 'Touch and hold')
  await visit('Add server', 'Add', 'SSH (optional)')
  const saved = card(server.state.name).getByRole('button').first()
  await holdUntil(saved, page.getByRole('dialog'))
  await stop('Server menu', 'Delete')
  await visit('Edit server', 'Edit', 'SSH (optional)', async () => {
    await button('Test').tap()
    await stop('Test result', /API 4\.\d+/)
  })
  await saved.tap()
}

async function containers({ server, ssh, shell, tab, stop, visit }) {
  await tab('Docker')
  await stop('Docker', /^homeassistant/)
  await visit('Container', /^homeassistant/, '8123', async () => {
    await visit('Container log', 'Logs', ssh || server.since('4.30.0') ? /\d+ lines/ : 'Set up SSH')
    await visit('Console', 'Console', shell)
  })
}

async function vms({ page, server, ssh, tab, toggle, button, stop, visit }) {
  const guest = server.state.vms.guests.find(({ screen }) => screen.password)
  await tab('VMs')
  await stop('VMs', ssh ? '2 vCPUs' : 'Virtual machines')
  await button(`VNC ${guest.name}`).tap()
  if (!ssh) {
    await stop('Direct VNC', 'Connect directly?')
    await page.getByLabel('VNC port').fill(String(await vncPortOf(server, guest)))
    await button('Connect').tap()
  }
  await stop('VNC password', 'Save password')
  await page.getByLabel('Password', { exact: true }).fill(guest.screen.password)
  await toggle('Save password').tap()
  await button('Connect').tap()
  await expect(button('Esc')).toBeEnabled()
  await stop('VNC', 'Esc')
  await visit('VNC gestures', 'Gestures', 'Right click')
  await button('Close').tap()
}

async function storage({ ssh, tab, stop, visit }) {
  await tab('Storage')
  await stop('Storage', 'History')
  await visit('Parity history', 'History', /^canceled$/i)
  await visit('Disk', /^disk1 ·/, ssh ? 'Pending sectors' : 'SMART attributes')
}

async function more({ shell, tab, stop, visit }) {
  await tab('More')
  await stop('More', 'A shell on the server')
  await visit('Terminal', /^Terminal/, shell)
  await visit('Notifications', /^Notifications/, 'Version update', () =>
    visit('Notification', /Version update/, 'Importance'),
  )
  await visit('Shares', /^Shares/, 'appdata')
  await visit('System log', /^System log/, /\d+ lines/)
}

async function settings({ page, toggle, button, stop, visit, toBackground, toForeground }) {
  await visit('Settings', /^Settings/, 'Cloud sync', async () => {
    const [download] = await Promise.all([page.waitForEvent('download'), button('Export').tap()])
    const renamed = readFileSync(await download.path(), 'utf8').replace(/"name": ".*"/, '"name": "Attic"')
    page.once('filechooser', (chooser) =>
      chooser.setFiles({ name: 'belfry.json', mimeType: 'application/json', buffer: Buffer.from(renamed) }),
    )
    await visit('Import', 'Import', 'to Attic')
    await visit('Licences', 'Licences', 'open-source works', () => visit('Licence', /^anser/, 'Permission is'))
    await visit('Delete all', 'Delete all local data', 'The cloud copy')

    let isOwner = true
    page.on('dialog', (prompt) => (isOwner ? prompt.accept() : prompt.dismiss()))
    await toggle('App lock').tap()
    await expect(toggle('App lock')).toBeChecked()
    isOwner = false
    await toBackground()
    await Promise.all([page.waitForEvent('dialog'), toForeground()])
    await stop('Lock', 'Belfry is locked')
    isOwner = true
    await button('Unlock').tap()
    await toggle('App lock').tap()
    await expect(toggle('App lock')).not.toBeChecked()
  })
}

async function power({ page, server, button, stop, visit }) {
  await visit('Array and power', /^Array and power/, 'Stop array', () =>
    visit('Stop the array', 'Stop array', 'will go offline'),
  )
  server.state.arrayStarted = false
  Object.assign(server.state.power, { passphrase: PASSPHRASE, changeMs: 0 })
  await button('Refresh').tap()
  await button(/^Array and power/).tap()
  await stop('Stopped array', 'Start array')
  // An old API takes a passphrase only over SSH.
  if (await page.getByText('Entering the passphrase needs SSH').isVisible()) return
  await button('Start array').tap()
  await stop('Passphrase', 'Unlock the array')
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE)
  await button('Start').tap()
  await expect.poll(() => server.state.arrayStarted).toBe(true)
}

/**
 * `tour({ ssh, atStop })` goes from the Dashboard through every screen and sheet, and calls `atStop(name)` on each once
 * it has loaded. It ends by starting an encrypted array. A new screen joins every test of the tour by a stop here.
 */
export const test = base.extend({
  tour: ({ phone, server }, provide, testInfo) => {
    testInfo.slow()
    return provide(async (options) => {
      const guide = guideFor(phone, server, options)
      for (const leg of [servers, containers, vms, storage, more, settings, power]) await leg(guide)
    })
  },
})
