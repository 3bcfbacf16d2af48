import { expect } from './fixtures'
import { test as base } from './terminal'

const test = base.extend({
  async shell({ app, server, terminal }, provide) {
    await app.open({ ssh: true })
    await terminal.open()
    await provide(server.sessions.find((session) => session.terminal))
  },
  devtools: async ({ context, page }, provide) => provide(await context.newCDPSession(page)),
  /** Puts fingers down at, moves them to, or lifts them from these points. */
  touch: ({ devtools }, provide) =>
    provide((type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints })),
})

const received = (shell, text) => expect.poll(() => shell.input).toBe(text)

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox()
  return { x: x + width / 2, y: y + height / 2 }
}

/** As an Android keyboard types: every key has the code 229, and only the change to the text tells which it was. */
function composingKeyboard(devtools) {
  const key = async (change, commands) => {
    const event = { key: 'Unidentified', windowsVirtualKeyCode: 229 }
    await devtools.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', commands, ...event })
    await change?.()
    await devtools.send('Input.dispatchKeyEvent', { type: 'keyUp', ...event })
  }
  return {
    compose: (text) =>
      key(() =>
        devtools.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length }),
      ),
    commit: (text) => key(() => devtools.send('Input.insertText', { text })),
    backspace: () => key(undefined, ['deleteBackward']),
  }
}

test(
  'an Android keyboard composes ls, space, backspace: those bytes, once',
  { tag: '@field' },
  async ({ devtools, page, shell }) => {
    const keyboard = composingKeyboard(devtools)
    await keyboard.compose('l')
    await received(shell, 'l')
    await keyboard.compose('ls')
    await keyboard.commit('ls')
    await keyboard.commit(' ')
    await keyboard.backspace()
    await page.keyboard.press('Enter')
    await received(shell, 'ls \x7f\r')
  },
)

test('a composing keyboard can erase a recalled line, press Enter in mid-word and use Ctrl', async ({
  devtools,
  page,
  shell,
  terminal,
}) => {
  const keyboard = composingKeyboard(devtools)
  await keyboard.compose('i')
  await keyboard.compose('id')
  await page.keyboard.press('Enter')
  await keyboard.backspace()
  await keyboard.backspace()
  await terminal.press('Ctrl')
  await expect(page.getByRole('switch', { name: 'Ctrl' })).toBeChecked()
  await keyboard.compose('c')
  await keyboard.compose('cx')
  await keyboard.commit('cx')
  await keyboard.commit('😀')
  await keyboard.backspace()
  await received(shell, 'id\r\x7f\x7f\x03x😀\x7f')
})

test('a real keyboard types each key once, and nothing asks for autocorrection', async ({ page, shell, terminal }) => {
  await page.keyboard.type('Echo  "A b"')
  await page.keyboard.press('Backspace')
  await received(shell, 'Echo  "A b"\x7f')
  for (const name of ['autocorrect', 'autocapitalize', 'autocomplete']) {
    await expect(terminal.frame.locator('textarea')).toHaveAttribute(name, 'off')
  }
})

test('the key row sends its keys, and leaves the keyboard up', async ({ page, shell, terminal }) => {
  for (const name of ['Tab', 'Pipe', 'Slash', 'Dash', 'Tilde', 'Down', 'Left', 'Right', 'Up', 'Esc'])
    await terminal.press(name)
  await received(shell, '\t|/-~\x1b[B\x1b[D\x1b[C\x1b[A\x1b')
  await expect(terminal.frame.locator('textarea')).toBeFocused()

  await page.getByRole('button', { name: 'Hide keyboard' }).tap()
  await expect(terminal.frame.locator('textarea')).not.toBeFocused()
  await page.getByRole('button', { name: 'Show keyboard' }).tap()
  await expect(terminal.frame.locator('textarea')).toBeFocused()
})

test('an arrow repeats while it is held', async ({ page, shell, touch }) => {
  await touch('touchStart', await centreOf(page.getByRole('button', { name: 'Left' })))
  await expect.poll(() => shell.input).toContain('\x1b[D'.repeat(3))
})

test('Ctrl latches for one key', async ({ app, page, shell, terminal }) => {
  const ctrl = page.getByRole('switch', { name: 'Ctrl' })
  await terminal.press('Ctrl')
  await expect(ctrl).toBeChecked()
  await app.shot('terminal-ctrl')
  await page.keyboard.type('aa')
  await received(shell, '\x01a')
  await expect(ctrl).not.toBeChecked()
})

test('a paste is bracketed, and cannot end its own brackets', async ({ page, shell, terminal }) => {
  await page.evaluate(() => navigator.clipboard.writeText('echo one\r\n\x1b[201~echo two\n'))
  await terminal.press('Paste')
  await received(shell, '\x1b[200~echo one\r[201~echo two\r\x1b[201~')
})

test('a long press selects a word, a handle extends it, and Copy takes it', async ({
  app,
  page,
  shell,
  terminal,
  touch,
}) => {
  const copy = page.getByRole('button', { name: 'Copy' })
  const selectPath = async () => {
    await touch('touchStart', await centreOf(terminal.screen.getByText('/mnt/user/media')))
    await expect(copy).toBeVisible()
    await touch('touchEnd')
  }
  await shell.write('\nfull: \x1b[34m/mnt/user/media\x1b[0m today\nsecond \x1b[32mX\x1b[0m line\n')
  await selectPath()
  await copy.tap()
  await expect.poll(app.clipboard).toBe('/mnt/user/media')
  await expect(copy).toBeHidden()

  await selectPath()
  const word = await terminal.screen.getByText('/mnt/user/media').boundingBox()
  const target = await centreOf(terminal.screen.getByText('X', { exact: true }))
  const handle = await centreOf(terminal.frame.locator('.handle.end'))
  await touch('touchStart', handle)
  await touch('touchMove', { x: handle.x + target.x - (word.x + word.width), y: handle.y + word.height })
  await touch('touchEnd')
  await app.shot('terminal-selection')
  await copy.click()
  await expect.poll(app.clipboard).toBe('/mnt/user/media today\nsecond X')
  expect(shell.input).toBe('')
})

test('a drag scrolls back, and in a full-screen program presses its arrows', async ({ shell, terminal, touch }) => {
  const dragDown = async () => {
    await touch('touchStart', { x: 200, y: 100 })
    await touch('touchMove', { x: 200, y: 700 })
    await touch('touchEnd')
  }
  await terminal.run('seq 60')
  await terminal.shows('60')
  expect(await terminal.lines()).not.toContain('1')
  await dragDown()
  await terminal.shows('1')

  await shell.write('\x1b[?1049h\x1b[?1h\x1b[Hless')
  await terminal.shows('less')
  await dragDown()
  await expect.poll(() => shell.input).toContain('\x1bOA'.repeat(10))
})

test('a pinch sizes the text', async ({ page, shell, touch }) => {
  const fingers = (spread) => [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 400 }))
  await touch('touchStart', ...fingers(40))
  await touch('touchMove', ...fingers(120))
  await touch('touchEnd')
  await expect(page.getByRole('button', { name: 'Larger text' })).toBeDisabled()
  await expect.poll(() => shell.terminal.cols).toBeLessThan(30)
})
