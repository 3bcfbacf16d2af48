import { expect, test as base } from './fixtures'
import { guestNamed, openViewer } from './vmScreens'

const test = base.extend({
  guest: ({ server }, provide) => provide(guestNamed(server, 'Home Assistant').screen),
  viewer: async ({ page, app }, provide) => {
    const viewer = await openViewer(page, app, 'Home Assistant')
    await viewer.connected()
    await expect.poll(async () => (await viewer.canvas.boundingBox()).width).toBeCloseTo(390)
    await provide(viewer)
  },
})

/** Waits for exactly these, and clears them. */
async function arrive(log, ...events) {
  await expect.poll(() => log).toEqual(events)
  log.length = 0
}

async function expectTapToLand(viewer, guest, spot) {
  await viewer.tap(spot)
  await arrive(guest.input.buttons, `left down ${spot}`, `left up ${spot}`)
}

test('a tap lands on its pixel: whole, zoomed, panned, resized and rotated', async ({ page, app, viewer, guest }) => {
  const box = () => viewer.canvas.boundingBox()
  await expectTapToLand(viewer, guest, [1201, 37])
  await app.shot('vnc')

  await viewer.pinch([900, 400])
  const zoomed = await box()
  expect(zoomed.width).toBeGreaterThan(390 * 3)
  await expectTapToLand(viewer, guest, [877, 421])

  await viewer.stroke([{ x: 60, y: 400 }], [{ x: 360, y: 400 }])
  await expect.poll(async () => (await box()).x - zoomed.x).toBeCloseTo(300, 0)
  await expectTapToLand(viewer, guest, [613, 333])
  const cursor = page.frameLocator('iframe').locator('body > canvas')
  await expect(cursor).toBeVisible()
  expect((await cursor.boundingBox()).x).toBeCloseTo((await viewer.drawnAt([612.5, 333])).x, 0)
  await app.shot('vnc-zoomed')

  guest.resize({ width: 1920, height: 1080 })
  await expect.poll(async () => (await box()).width).toBeCloseTo(390)
  await expectTapToLand(viewer, guest, [1900, 1070])

  await page.setViewportSize({ width: 844, height: 390 })
  await expect.poll(async () => (await box()).height).toBeGreaterThan(330)
  await expectTapToLand(viewer, guest, [101, 55])
  await app.shot('vnc-landscape')
})

test('long press, drag and two-finger scroll', async ({ viewer, guest }) => {
  const { buttons } = guest.input
  const [from, to] = [await viewer.drawnAt([300, 200]), await viewer.drawnAt([900, 600])]
  await viewer.stroke([from], undefined, { holdMs: 700 })
  await arrive(buttons, 'right down 300,200', 'right up 300,200')
  for (const holdMs of [0, 700]) {
    await viewer.stroke([from], [to], { holdMs })
    await arrive(buttons, 'left down 300,200', 'left up 900,600')
  }

  const pair = (y) => [-60, 60].map((side) => ({ x: to.x + side, y }))
  await viewer.stroke(pair(to.y), pair(to.y - 150))
  await expect.poll(() => buttons.length).toBeGreaterThanOrEqual(8)
  expect(new Set(buttons.map((event) => event.split(' ')[0]))).toEqual(new Set(['wheelDown']))
  expect((await viewer.canvas.boundingBox()).width).toBeCloseTo(390)
})

test('Pa@# arrives as Pa@#, and a composed word once', { tag: '@field' }, async ({ page, viewer, guest }) => {
  await viewer.toggle('Keyboard').tap()
  await expect(page.getByLabel('Type into the VM')).toBeFocused()
  await page.keyboard.press('Backspace')
  // As a soft keyboard does it: text, and no Shift key.
  for (const character of 'Pa@#\n') await page.keyboard.insertText(character)
  await arrive(guest.input.keys, 'Backspace', ...'Pa@#', 'Enter')

  for (const text of ['l', 'ls']) {
    await viewer.cdp.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length })
  }
  await page.keyboard.insertText('ls ')
  await page.keyboard.press('Backspace')
  await arrive(guest.input.keys, ...'ls ', 'Backspace')
})

test('the key bar works beside the keyboard, and types the clipboard', async ({ page, viewer, guest }) => {
  const field = page.getByLabel('Type into the VM')
  await viewer.toggle('Keyboard').tap()
  for (const key of ['Ctrl-Alt-Del', 'Esc', 'Left', 'F1', 'F12']) await viewer.button(key).tap()
  await viewer.toggle('Alt').tap()
  await viewer.button('Tab').tap()
  await expectTapToLand(viewer, guest, [640, 400])
  await viewer.toggle('Super').tap()
  await expect(viewer.toggle('Super')).toBeChecked()
  await expect(field).toBeFocused()
  await page.keyboard.type('re')
  await arrive(guest.input.keys, 'Ctrl+Alt+Del', 'Esc', 'Left', 'F1', 'F12', 'Alt+Tab', 'Super+r', 'e')
  await viewer.toggle('Keyboard').tap()
  await expect(field).toHaveCount(0)

  await page.evaluate(() => navigator.clipboard.writeText('echo "$HOME"\r\n'))
  await viewer.button('Type the clipboard').tap()
  await arrive(guest.input.keys, ...'echo "$HOME"', 'Enter')
  await expect.poll(() => guest.input.held.size).toBe(0)
})

test('it keeps up with full-screen updates, and still takes a tap', async ({ viewer, guest }) => {
  guest.stream(true)
  await expect.poll(() => guest.updatesSent).toBeGreaterThan(30)
  await expectTapToLand(viewer, guest, [10, 790])
})
