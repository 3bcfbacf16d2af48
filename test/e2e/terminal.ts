import { expect, test as base } from './fixtures'

/** Drives the terminal screen. */
function terminalIn(page, app) {
  const frame = page.frameLocator('iframe[title="Terminal"]')
  const screen = frame.locator('.xterm-rows')
  const lines = async () =>
    (await screen.locator('> div').allTextContents()).map((line) => line.replaceAll('\xa0', ' ').trimEnd())
  const terminal = {
    frame,
    screen,
    lines,
    atPrompt: () => expect.poll(async () => (await lines()).findLast(Boolean)).toMatch(/#$/),
    shows: (line) => expect.poll(lines).toContain(line),
    press: (name) => page.getByRole('toolbar').getByLabel(name, { exact: true }).tap(),
    async visit() {
      await app.tab('More')
      await page.getByRole('button', { name: /^Terminal/ }).tap()
    },
    async open() {
      await terminal.visit()
      await terminal.atPrompt()
    },
    async run(command) {
      await page.keyboard.insertText(command)
      await page.keyboard.press('Enter')
    },
    /** As the title bar gives it. */
    async size() {
      const [, cols, rows] = /(\d+)×(\d+)/.exec(await page.getByText(/· \d+×\d+$/).textContent())
      return { cols: Number(cols), rows: Number(rows) }
    },
    /** Does something that changes the number of columns, and gives the new size. */
    async resizeBy(change) {
      const { cols } = await terminal.size()
      await change()
      await expect.poll(async () => (await terminal.size()).cols).not.toBe(cols)
      return terminal.size()
    },
    rotate: () => terminal.resizeBy(() => page.setViewportSize({ width: 844, height: 390 })),
  }
  return terminal
}

export const test = base.extend({ terminal: ({ page, app }, provide) => provide(terminalIn(page, app)) })

/** Taps Logs or Console in a container's sheet. */
export async function openFromContainer(page, app, name, button) {
  await app.tab('Docker')
  await page.getByRole('searchbox').fill(name)
  await page.getByRole('group', { name, exact: true }).getByRole('button').first().tap()
  await page.getByRole('dialog', { name }).getByRole('button', { name: button }).tap()
}
