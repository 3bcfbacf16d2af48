import { findContainer } from '../../dev/server/resources/docker/model'
import { expect } from './fixtures'
import { openFromContainer, test } from './terminal'

const shellsOf = (server) => server.sessions.filter((session) => session.terminal)
const reconnect = (page) => page.getByRole('button', { name: 'Reconnect' }).tap()

test.describe('the host terminal', () => {
  test.beforeEach(async ({ app, terminal }) => {
    await app.open({ ssh: true })
    await terminal.open()
  })

  test('reflows on rotation, and tput cols reports the new width', { tag: '@accept-09' }, async ({ app, terminal }) => {
    const upright = await terminal.size()
    await terminal.run('tput cols')
    await terminal.shows(`${upright.cols}`)
    await app.shot('terminal')

    const turned = await terminal.rotate()
    expect(turned.cols).toBeGreaterThan(2 * upright.cols)
    await terminal.run('tput cols')
    await terminal.shows(`${turned.cols}`)
    await app.shot('terminal-landscape')
  })

  test('sends the rows that the keyboard leaves, and the columns of a new text size', async ({
    page,
    server,
    terminal,
  }) => {
    const [shell] = shellsOf(server)
    const before = await terminal.size()
    await page.setViewportSize({ width: 390, height: 500 })
    await expect.poll(() => shell.terminal.rows).toBeLessThan(before.rows - 15)

    const larger = await terminal.resizeBy(() => page.getByRole('button', { name: 'Larger text' }).tap())
    expect(larger.cols).toBeLessThan(before.cols)
    await expect.poll(() => shell.terminal).toEqual(larger)

    await page.reload()
    await terminal.open()
    expect(await terminal.size()).toEqual(larger)
  })

  test('draws colours, and characters that are split across packets', async ({ server, terminal }) => {
    const [shell] = shellsOf(server)
    for (const byte of Buffer.from('\r\n\x1b[31mé日本😀\x1b[0m\r\n')) await shell.write(Uint8Array.of(byte))
    await terminal.shows('é日本😀')
    await expect(terminal.screen.getByText('é')).toHaveCSS('color', 'rgb(241, 104, 101)')
  })

  test('holds a flood back at the server, so that Ctrl-C works at once', async ({ page, server, terminal }) => {
    const [shell] = shellsOf(server)
    await terminal.run('yes flooding the terminal with text')
    await expect.poll(() => shell.sentBytes).toBeGreaterThan(1_000_000)
    await terminal.press('Ctrl')
    await expect(page.getByRole('switch', { name: 'Ctrl' })).toBeChecked()
    await page.keyboard.press('c')
    await terminal.atPrompt()
  })

  test('closes after 15 minutes without input, by the wall clock', async ({ app, page, server, terminal }) => {
    const [shell] = shellsOf(server)
    const start = Date.now()
    const minutesLater = (minutes) => page.clock.setSystemTime(start + minutes * 60_000)
    for (const minutes of [12, 24]) {
      await minutesLater(minutes)
      await terminal.run(`echo after ${minutes}`)
      await terminal.shows(`after ${minutes}`)
    }
    // Output is no input, even if it makes the terminal answer.
    await minutesLater(36)
    await shell.write('\x1b[5n')
    await expect.poll(() => shell.input).toContain('\x1b[0n')

    await minutesLater(41)
    await expect(page.getByText('Session closed after 15 minutes without input.')).toBeVisible()
    await expect.poll(() => shell.open).toBe(false)
    await app.shot('terminal-idle')
    await reconnect(page)
    await expect(page.getByText('Session closed')).toBeHidden()
    expect(shellsOf(server).map(({ open }) => open)).toEqual([false, true])
  })

  test('outlives a visit to another app, and ends with its screen', async ({ app, page, server, terminal }) => {
    await app.toBackground()
    await expect.poll(() => server.openConnections('https')).toBe(0)
    await app.toForeground()
    await terminal.run('echo still here')
    await terminal.shows('still here')

    await page.getByRole('button', { name: 'Close' }).tap()
    await expect.poll(() => shellsOf(server).map(({ open }) => open)).toEqual([false])
  })

  test('keeps its scrollback when the connection drops, even inside a full-screen program', async ({
    page,
    server,
    terminal,
  }) => {
    await terminal.run('echo before')
    await terminal.shows('before')
    await terminal.atPrompt()
    await shellsOf(server)[0].write('\x1b[?1049h\x1b[?1h\x1b[Hunsaved work')
    await terminal.shows('unsaved work')
    server.dropSsh()
    await expect(page.getByText('The connection was lost.')).toBeVisible()
    await expect(page.getByRole('button', { name: 'Tab' })).toBeDisabled()
    await terminal.shows('unsaved work')

    await reconnect(page)
    await terminal.shows('before')
    await terminal.press('Left')
    await terminal.run('echo after')
    await terminal.shows('after')
    await terminal.shows('before')
    expect(shellsOf(server)[1].input).toContain('\x1b[D')
  })

  test('comes back with its text and its session when its page is killed', async ({ server, terminal }) => {
    const [shell] = shellsOf(server)
    await shell.write('\nkept\n\x1b[5n')
    await expect.poll(() => shell.input).toBe('\x1b[0n')
    await terminal.screen.evaluate((screen) => {
      screen.remove()
      setTimeout(() => location.reload())
    })
    await terminal.shows('kept')
    await terminal.press('Slash')
    await expect.poll(() => shell.input).toBe('\x1b[0n/')
  })

  test('says when the shell was left', async ({ page }) => {
    await page.keyboard.press('Control+d')
    await expect(page.getByText('The session ended.')).toBeVisible()
  })

  test('has no network, and opens no link that a program prints', async ({ baseURL, page, server, terminal }) => {
    const dialogs = []
    page.on('console', (message) => /confirm/.test(message.text()) && dialogs.push(message.text()))
    await shellsOf(server)[0].write(`\n\x1b]8;;${baseURL}/\x07a link\x1b]8;;\x07\n`)
    await terminal.screen.getByText('a link').hover({ force: true })
    await terminal.screen.getByText('a link').click({ force: true })
    const fetched = await terminal.screen.evaluate(
      (_, url) => fetch(url, { mode: 'no-cors' }).then(Boolean, () => false),
      baseURL,
    )
    expect({ fetched, dialogs }).toEqual({ fetched: false, dialogs: [] })
  })
})

test('behind the app lock, the terminal gives up the keyboard', async ({ app, page, terminal }) => {
  page.once('dialog', (prompt) => prompt.accept())
  await app.open({ ssh: true, settings: { appLock: true } })
  await terminal.open()
  await expect(terminal.frame.locator('textarea')).toBeFocused()
  await app.toBackground()
  await expect(terminal.frame.locator('textarea')).not.toBeFocused()
})

test.describe("a container's console", () => {
  test("runs the template's shell", async ({ app, page, server, terminal }) => {
    await app.open({ ssh: true })
    await openFromContainer(page, app, 'plex', 'Console')
    await terminal.atPrompt()
    await terminal.run('echo inside')
    await terminal.shows('inside')
    expect(shellsOf(server).map(({ command }) => command)).toEqual([
      `docker exec -it -- '${findContainer(server, 'plex').id}' 'bash'`,
    ])
  })

  test('falls back to sh when the image lacks that shell', async ({ app, page, server, terminal }) => {
    server.faults.rewrite = ({ data }) => Object.assign(data?.docker?.container ?? {}, { shell: 'zsh' })
    await app.open({ ssh: true })
    await openFromContainer(page, app, 'redis', 'Console')
    await terminal.atPrompt()
    expect(shellsOf(server).map(({ command }) => command.split(' ').at(-1))).toEqual(["'zsh'", "'sh'"])
    await app.shot('console')
  })
})
