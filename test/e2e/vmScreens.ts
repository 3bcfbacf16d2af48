import { expect } from '@playwright/test'

const STEPS = 10

export const guestNamed = (server, name) => server.state.vms.guests.find((guest) => guest.name === name)

export function vmCard(page, name) {
  const card = page.getByRole('group', { name, exact: true })
  return Object.assign(card, { button: (label) => card.getByRole('button', { name: `${label} ${name}`, exact: true }) })
}

/** The VNC viewer, worked as by hand. Spots are pixels of the guest's screen, as [x, y]. */
export async function viewerIn(page) {
  const cdp = await page.context().newCDPSession(page)
  const canvas = page.frameLocator('iframe').locator('#root canvas')
  const button = (name) => page.getByRole('button', { name, exact: true })
  const toggle = (name) => page.getByRole('switch', { name, exact: true })
  const touch = (type, points = []) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints: points.map(({ x, y }, id) => ({ x, y, id })) })

  /** Where the browser really draws that pixel, whatever the app believes. */
  async function drawnAt([x, y]) {
    const [box, size] = await Promise.all([canvas.boundingBox(), viewer.resolution()])
    return { x: box.x + ((x + 0.5) * box.width) / size[0], y: box.y + ((y + 0.5) * box.height) / size[1] }
  }

  const viewer = {
    cdp,
    canvas,
    button,
    toggle,
    drawnAt,
    connected: () => expect(button('Esc')).toBeEnabled(),
    resolution: () => canvas.evaluate(({ width, height }) => [width, height]),
    colorCount: () =>
      canvas.evaluate((drawn) => {
        const { data } = drawn.getContext('2d').getImageData(0, 0, drawn.width, drawn.height)
        return new Set(new Uint32Array(data.buffer)).size
      }),
    async enterPassword(password, { save = false } = {}) {
      await page.getByLabel('Password', { exact: true }).fill(password)
      if (save) await toggle('Save password').tap()
      await button('Connect').tap()
    },
    async tap(spot) {
      await Promise.all([touch('touchStart', [await drawnAt(spot)]), touch('touchEnd')])
    },
    /** Each finger goes from its point of the page in `from` to that in `to`. */
    async stroke(from, to, { holdMs = 0 } = {}) {
      await touch('touchStart', from)
      // On the page's own clock, which a busy machine slows as much as the gesture's.
      await page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), holdMs)
      for (let step = 1; to && step <= STEPS; step++) {
        const along = (at, axis) => from[at][axis] + ((to[at][axis] - from[at][axis]) * step) / STEPS
        await touch(
          'touchMove',
          from.map((_, at) => ({ x: along(at, 'x'), y: along(at, 'y') })),
        )
      }
      await touch('touchEnd')
      await settle()
    },
    async pinch(spot) {
      const { x, y } = await drawnAt(spot)
      const apart = (gap) => [-gap, gap].map((side) => ({ x, y: y + side }))
      await viewer.stroke(apart(30), apart(250))
    },
  }

  /** Lets the page draw what a gesture sent it. */
  async function settle() {
    await page.evaluate(() => new Promise(requestAnimationFrame))
    await canvas.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))))
  }
  return viewer
}

export async function openViewer(page, app, name, options) {
  await openList(app, options)
  await vmCard(page, name).button('VNC').tap()
  return viewerIn(page)
}

export async function openList(app, options = { ssh: true }) {
  await app.open(options)
  await app.tab('VMs')
}
