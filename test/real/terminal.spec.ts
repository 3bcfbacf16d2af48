import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { authorizedKeyLine, makeDeviceKey } from '@/lib/deviceKey'
import { expect } from '../e2e/fixtures'
import { test as base } from '../e2e/terminal'
import { startSshd } from './sshd'

const test = base.extend({
  sshdOptions: [{}, { option: true }],
  async sshd({ sshdOptions }, provide) {
    const sshd = await startSshd(sshdOptions)
    await provide(sshd)
    await sshd.stop()
  },
})

test('tput cols follows rotation, and 40 commands run in a row', async ({ app, sshd, terminal }) => {
  await app.open({ ssh: sshd })
  await terminal.open()
  for (const measure of [terminal.size, terminal.rotate]) {
    const { cols } = await measure()
    await terminal.run('tput cols')
    await terminal.shows(`${cols}`)
  }
  for (let count = 0; count < 40; count++) await terminal.run('echo ran $((++count))')
  await terminal.shows('ran 40')
  expect(sshd.log().match(/Accepted/g)).toHaveLength(1)
})

test("top and vi work, after a login with the device's key", async ({ app, page, sshd, terminal }) => {
  const privateKey = await makeDeviceKey()
  sshd.authorize(authorizedKeyLine(privateKey))
  await app.open({ ssh: { ...sshd, password: undefined, privateKey } })
  await terminal.open()

  await terminal.run('top')
  await expect(terminal.screen).toContainText(/PID\s+USER/)
  await app.shot('real-top')
  await page.keyboard.press('q')
  await terminal.atPrompt()

  await terminal.run('vi note')
  await terminal.shows('~')
  await page.keyboard.type('iOne é\nTwo 日本')
  await terminal.press('Esc')
  await terminal.press('Up')
  await terminal.press('Ctrl')
  await expect(page.getByRole('switch', { name: 'Ctrl' })).toBeChecked()
  await page.keyboard.type('l0x:wq\n')
  await terminal.atPrompt()
  expect(readFileSync(join(sshd.home, 'note'), 'utf8')).toBe('ne é\nTwo 日本\n')
})

test('a changed host key stops the login until the owner trusts it', async ({ app, page, sshd, terminal }) => {
  const fingerprint = sshd.changeHostKey()
  await app.open({ ssh: sshd })
  await terminal.visit()
  await page.getByRole('button', { name: 'Review key' }).tap()
  await expect(page.getByRole('dialog', { name: 'SSH host key changed' })).toContainText(fingerprint)
  expect(sshd.log()).not.toContain('root')
  await page.getByRole('button', { name: 'Trust the new key' }).tap()
  await terminal.atPrompt()
})

test.describe('with keyboard-interactive login and frequent re-keys', () => {
  test.use({ sshdOptions: { config: ['PasswordAuthentication no', 'RekeyLimit 256K', 'LogLevel DEBUG1'] } })

  test('yes floods the terminal through several re-keys, and Ctrl-C stops it', async ({
    app,
    page,
    sshd,
    terminal,
  }) => {
    await app.open({ ssh: sshd })
    await terminal.open()
    expect(sshd.log()).toContain('Accepted keyboard-interactive')
    await terminal.run('yes a line that never ends')
    await expect.poll(() => sshd.log().match(/NEWKEYS received/g).length).toBeGreaterThan(4)
    await page.keyboard.press('Control+c')
    await terminal.atPrompt()
    await terminal.run('echo $((6 * 7))')
    await terminal.shows('42')
  })
})
