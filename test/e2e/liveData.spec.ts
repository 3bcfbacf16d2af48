import { expect, setCpu, test } from './dashboard'

const QUICK_POLLS = { settings: { pollSeconds: 2 } }

/** Long enough for two polls, and for the socket's first retries. */
async function expectSilence(page, server) {
  await expect.poll(() => server.openSockets).toBe(0)
  await page.waitForTimeout(1500)
  const traffic = () => [server.requests.length, server.commands.length]
  const before = traffic()
  await page.waitForTimeout(4500)
  expect(traffic()).toEqual(before)
}

test(
  'a CPU spike is pushed to the ring and the sparkline',
  { tag: '@accept-04' },
  async ({ app, dashboard, page, server }) => {
    await page.emulateMedia({ reducedMotion: 'no-preference' })
    await app.open()
    await dashboard.showsBadge('Live')
    const history = dashboard.ring('Load history')
    const line = history.locator('path').last()
    const heights = async () => new Set((await line.getAttribute('d')).match(/ [\d.]+/g)).size
    expect(await heights()).toBe(1)

    // The server samples once a second, and a query would get no answer: only the very next push can bring this.
    server.faults.hang = ['Query.metrics']
    setCpu(server, 93)
    await dashboard.showsCpu(93)
    await expect(history).toHaveAccessibleName(/Now 93%, Average \d+%, Peak 93%/)
    expect(await heights()).toBe(2)
    const rightEdge = async (locator) => await locator.evaluate((node) => node.getBoundingClientRect().right)
    await expect
      .poll(async () => Math.abs((await rightEdge(line)) - (await rightEdge(history))), { intervals: [130] })
      .toBeLessThan(2)
  },
)

test(
  'with the socket cut it polls, and goes live again by itself',
  { tag: '@accept-05' },
  async ({ app, dashboard, server }) => {
    await app.open(QUICK_POLLS)
    await dashboard.showsBadge('Live')
    server.faults.refuseSockets = true
    server.dropSockets()
    await dashboard.showsBadge('Reconnecting…')
    for (const percent of [41, 67]) {
      setCpu(server, percent)
      await dashboard.showsCpu(percent)
    }
    await dashboard.showsBadge('Reconnecting…')
    server.faults = {}
    await dashboard.showsBadge('Live')
    expect(server.openSockets).toBe(1)
  },
)

test('a socket that falls silent counts as dropped', async ({ app, dashboard, server }) => {
  await app.open(QUICK_POLLS)
  await dashboard.showsBadge('Live')
  server.faults.silenceSockets = true
  setCpu(server, 58)
  await dashboard.showsBadge('Reconnecting…')
  await dashboard.showsCpu(58)
  server.faults = {}
  await dashboard.showsBadge('Live')
  await expect.poll(() => server.openSockets).toBe(1)
})

test('offline, the last figures stay, greyed, also after a restart', async ({ app, dashboard, page, server }) => {
  const colourOfRing = () => dashboard.ring('CPU 12%').locator('circle').last().getAttribute('stroke')
  const isCached = (key) =>
    page.evaluate((text) => Object.values(localStorage).some((value) => value.includes(text)), key)
  await app.open(QUICK_POLLS)
  await dashboard.showsBadge('Live')
  const liveColour = await colourOfRing()
  for (const key of ['rxBps', 'chargePct', 'boardTemps']) await expect.poll(() => isCached(key)).toBe(true)

  await server.goDown()
  for (const restart of [false, true]) {
    if (restart) await page.reload()
    await expect(page.getByText(/^Offline — last updated \d\d:\d\d$/)).toBeVisible()
    expect(await colourOfRing()).not.toBe(liveColour)
    await expect(dashboard.card('Network')).toContainText('2.4 MB/s in')
    await expect(dashboard.card('Uptime')).toContainText('12 d 4 h')
    await expect(dashboard.card('UPS')).toContainText('97%')
    await expect(dashboard.reading('CPU, 44 °C')).toBeVisible()
    await expect(page.getByRole('button', { name: 'Read now', disabled: false })).toHaveCount(0)
  }

  await server.comeBack()
  await dashboard.showsBadge('Live')
  expect(await colourOfRing()).toBe(liveColour)
})

test('after a reboot the uptime starts again', async ({ app, dashboard, server }) => {
  await app.open(QUICK_POLLS)
  await dashboard.showsBadge('Live')
  await server.powerOff()
  await dashboard.showsBadge(/^Offline — /)
  await server.powerOn()
  await expect(dashboard.card('Uptime')).toContainText('Just started')
})

test('a revoked key opens Edit, and is not tried again', async ({ app, dashboard, page, server }) => {
  await app.open(QUICK_POLLS)
  await dashboard.showsBadge('Live')
  server.state.keys.clear()
  await expect(page.getByRole('dialog', { name: 'Edit server' })).toBeVisible()
  await expect(page.getByText('Auth failed').filter({ visible: true }).first()).toBeVisible()
  await expectSilence(page, server)
})

test('all traffic stops in the background, and starts again on return', async ({ app, dashboard, page, server }) => {
  await app.open({ ssh: true, ...QUICK_POLLS })
  await dashboard.showsBadge('Live')
  await expect(dashboard.reading('Motherboard, 33 °C')).toBeVisible()
  await app.toBackground()
  await expectSilence(page, server)
  expect(server.openConnections('ssh')).toBe(0)
  setCpu(server, 77)
  await app.toForeground()
  await dashboard.showsCpu(77)
  await dashboard.showsBadge('Live')
})

test('replies that come after a switch never show under the other server', async ({
  app,
  dashboard,
  page,
  server,
  startServer,
}) => {
  const attic = await startServer({ name: 'Attic' })
  setCpu(attic, 88)
  attic.state.system.cpu.brand = 'Celeron N5105'
  attic.state.ups.report = undefined
  server.faults.hang = ['Info.cpu', 'Query.upsDevices']
  const switchTo = async (name) => {
    await page.getByRole('button', { name: /^Switch server/ }).tap()
    await page.getByRole('dialog').getByText(name, { exact: true }).tap()
  }
  await app.open({ servers: [{ server }, { server: attic }] })
  await dashboard.showsCpu(12)
  await expect.poll(() => server.requests.some(({ query }) => query.includes('upsDevices'))).toBe(true)

  await switchTo('Attic')
  await dashboard.showsCpu(88)
  server.release()
  await expect(dashboard.ring(/Last [3-9] samples, Now 88%, Average 88%/)).toBeVisible()
  await expect(dashboard.card('Processor')).toContainText('Celeron N5105')
  await expect(dashboard.card('UPS')).toHaveCount(0)

  await switchTo('Tower')
  await expect(dashboard.card('Processor')).toContainText('Ryzen 7 5700G')
  await expect(dashboard.ring(/Peak 12%/)).toBeVisible()
})
