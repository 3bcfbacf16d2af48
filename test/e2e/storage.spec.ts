import { setLayout, slotNamed, slotsOf } from '../../dev/server/resources/storage/slots'
import { expect, test } from './fixtures'

const AMBER = 'rgb(148, 88, 0)'
const RED = 'rgb(196, 23, 11)'

const row = (page, name) => page.getByRole('group', { name, exact: true })
const toggle = (page, name) => page.getByRole('switch', { name: `Spin ${name}`, exact: true })

async function openStorage(app, options = { ssh: true }) {
  await app.open(options)
  await app.tab('Storage')
}

async function openDisk(page, name) {
  await row(page, name).getByRole('button').tap()
  return page.getByRole('dialog', { name })
}

async function scrollTo(page, target) {
  await page.mouse.move(150, 400)
  await expect(async () => {
    await page.mouse.wheel(0, 400)
    await expect(target).toBeInViewport({ timeout: 200 })
  }).toPass({ intervals: [50] })
}

test(
  'lists array, pool and unassigned disks in their true sizes, and wakes none',
  { tag: '@field' },
  async ({ app, page, server }) => {
    await openStorage(app)
    await expect(row(page, 'disk4')).toContainText('disk4 · sdfSMART OK4 TB · 3.28 TB free (82%)Standby')
    await expect(row(page, 'disk1')).toContainText(`${slotNamed(server, 'disk1').tempC} °C`)
    await expect(row(page, 'Array')).toContainText('15.5 TB of 32 TB used')
    await app.shot('storage')

    const sheet = await openDisk(page, 'disk2')
    await expect(sheet).toContainText(`ModelST8000VN004-2M2101Serial${slotNamed(server, 'disk2').serial}`)
    await expect(sheet).toContainText('File systemxfs')
    await expect(sheet).toContainText('Pending sectors0')
    await expect(sheet).toContainText(/Read [23] h ago/)
    await sheet.getByRole('button', { name: 'Close' }).tap()

    await scrollTo(page, row(page, 'dev1'))
    await expect(row(page, 'dev1')).toContainText('SMART OK4 TB · WDC WD40EFRX-68N32N0Standby')
    await expect(row(page, 'cache pool')).toContainText('Pool · btrfs310 GB of 1 TB used · 690 GB free (69%)')
    await expect(row(page, 'cache2').getByRole('switch')).toHaveCount(0)
    expect(server.state.diskWakeUps).toBe(0)
  },
)

test('temperatures turn amber above 50 °C and red above 55 °C, in the chosen unit', async ({ app, page, server }) => {
  for (const [name, tempC] of Object.entries({ disk1: 50, disk2: 51, disk3: 55, disk4: 56 })) {
    Object.assign(slotNamed(server, name), { tempC, asleep: false })
  }
  await openStorage(app, { settings: { tempUnit: 'F' } })
  await expect(row(page, 'disk1').getByText('122 °F')).not.toHaveCSS('color', AMBER)
  await expect(row(page, 'disk2').getByText('124 °F')).toHaveCSS('color', AMBER)
  await expect(row(page, 'disk3').getByText('131 °F')).toHaveCSS('color', AMBER)
  await expect(row(page, 'disk4').getByText('133 °F')).toHaveCSS('color', RED)
  await expect(row(page, 'disk4')).toContainText('Very hot')
})

test('failing, disabled and missing disks are plain to see', async ({ app, page, server }) => {
  Object.assign(slotNamed(server, 'disk1'), { smartFailed: true, badSectors: 1288 })
  Object.assign(slotNamed(server, 'disk3'), {
    status: 'DISK_DSBL',
    readErrors: 1024,
    smartFailed: true,
    badSectors: 14,
  })
  slotNamed(server, 'disk2').status = 'DISK_NP_DSBL'
  await openStorage(app)
  await expect(page.getByRole('alert').filter({ hasText: '3 disks need attention' })).toContainText(
    'disk3: Disabled, 1,024 read errors, SMART failed',
  )
  await expect(row(page, 'disk1').getByText('SMART failed')).toHaveCSS('color', RED)
  await expect(row(page, 'disk2')).toContainText('Missing')
  await app.shot('storage-failing')

  for (const [name, finding] of [
    ['disk1', 'Reallocated sectors1,288Failing'],
    ['disk3', 'Grown defects14Watch'],
    ['cache', 'Endurance used7%'],
  ]) {
    if (name === 'cache') await scrollTo(page, row(page, name))
    const sheet = await openDisk(page, name)
    await expect(sheet).toContainText(finding)
    await expect(sheet).toContainText('Read just now')
    await app.shot(`disk-${name}`)
    await sheet.getByRole('button', { name: 'Close' }).tap()
  }
})

test('one failing disk is a tap away, and its sheet leads with the verdict', async ({ app, page, server }) => {
  slotNamed(server, 'disk3').smartFailed = true
  await page.setViewportSize({ width: 320, height: 480 })
  await app.open({ ssh: true })
  await app.tab('Storage')
  await page.getByRole('alert').filter({ hasText: '1 disk needs attention' }).getByRole('button').tap()
  await expect(page.getByRole('dialog', { name: 'disk3' }).getByRole('alert')).toBeInViewport({ ratio: 1 })
})

test('without SSH a missing disk is counted, and a stopped array leads to its controls', async ({
  app,
  page,
  server,
}) => {
  server.state.arrayStarted = false
  slotNamed(server, 'disk2').status = 'DISK_NP_MISSING'
  await openStorage(app, {})
  await expect(page.getByRole('alert').filter({ hasText: '1 disk is missing' })).toBeVisible()
  await expect(page.getByRole('status').filter({ hasText: 'The array is stopped' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Start parity check' })).toBeDisabled()
  await expect(row(page, 'disk1')).not.toContainText('free')
  await app.shot('storage-stopped')
  await page.getByRole('button', { name: 'Manage' }).tap()
  await expect(page.getByText('A disk is missing, and starting would drop it.')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Start array' })).toBeDisabled()
})

test('a spin toggle does not flicker back while the API lags', async ({ app, page, server }) => {
  server.state.storage.apiLagMs = 600_000
  await openStorage(app, { ssh: true, settings: { pollSeconds: 2 } })
  await expect(toggle(page, 'disk1')).toBeChecked()
  const changes = await toggle(page, 'disk1').evaluateHandle((node) => {
    const seen = []
    new MutationObserver(() => seen.push(node.ariaChecked)).observe(node, { attributeFilter: ['aria-checked'] })
    return seen
  })
  await toggle(page, 'disk1').tap()
  await expect(toggle(page, 'disk1')).not.toBeChecked()

  const polls = () => server.requests.filter(({ query }) => query.includes('isSpinning')).length
  await expect.poll(polls).toBeGreaterThan(polls() + 1)
  expect(await changes.jsonValue()).toEqual(['false'])
  await toggle(page, 'disk1').tap()
  await expect(toggle(page, 'disk1')).toBeChecked()
  expect(slotNamed(server, 'disk1').asleep).toBe(false)
})

test("a refused spin-down shows the server's message", async ({ app, page, server }) => {
  slotNamed(server, 'disk1').busy = 'refuses'
  await openStorage(app)
  await toggle(page, 'disk1').tap()
  await expect(page.getByText('disk1: Device /dev/sdc is busy')).toBeVisible()
  await expect(toggle(page, 'disk1')).toBeChecked()
})

test('spins all disks up and down', async ({ app, page, server }) => {
  const asleep = () => slotsOf(server, 'Parity', 'Data').filter((slot) => slot.asleep).length
  await openStorage(app)
  await page.getByRole('button', { name: 'Spin all up' }).tap()
  await expect(toggle(page, 'parity')).toBeChecked()
  expect(asleep()).toBe(0)
  await page.getByRole('button', { name: 'Spin all down' }).tap()
  await expect(toggle(page, 'disk1')).not.toBeChecked()
  expect(asleep()).toBe(5)
})

for (const apiVersion of ['4.25.3', '4.37.2']) {
  test(`without SSH on API ${apiVersion}, only Read now wakes disks`, async ({ app, page, startServer }) => {
    const server = await startServer({ apiVersion })
    const scans = () => server.requests.filter(({ query }) => query.includes('smartStatus')).length
    await openStorage(app, { server })
    await expect(row(page, 'disk2')).toContainText(/SMART unknown.*Standby/)
    await expect(row(page, 'disk2').getByRole('switch')).toHaveCount(0)
    await expect(page.getByRole('button', { name: 'Needs SSH' })).toHaveCount(1)
    await app.shot('storage-no-ssh')
    expect(server.state.diskWakeUps).toBe(0)

    await page.getByRole('button', { name: 'Read now (wakes disks)' }).tap()
    await expect(row(page, 'disk2')).toContainText('SMART OK')
    await page.getByRole('button', { name: 'Refresh' }).tap()
    await scrollTo(page, row(page, 'WDC WD40EFRX-68N32N0'))
    expect(scans()).toBe(1)
  })
}

for (const [layout, card, far, text] of [
  ['dualParity', 'Parity check', 'parity2', '12 TB'],
  ['noParity', 'Read check', 'disk4', '4 TB'],
  ['namedPools', 'Parity check', 'tank pool', 'Pool · zfs9.28 TB of 16 TB used'],
  ['noArray', undefined, 'scratch', /2 TB · 1.76 TB free \(88%\)$/],
  ['thirtyDisks', 'Parity check', 'disk28', 'free'],
]) {
  test(`shows the layout ${layout}`, async ({ app, page, server }) => {
    setLayout(server, layout)
    await openStorage(app)
    await expect(page.getByText('SMART OK').filter({ visible: true }).first()).toBeVisible()
    await expect(page.getByRole('heading', { name: /check$/ })).toHaveText(card ? [card] : [])
    await expect(page.getByRole('alert')).toHaveCount(0)
    expect(await page.getByText('SMART OK').count()).toBeLessThan(25)
    if (!(await row(page, far).count())) await scrollTo(page, row(page, far))
    await expect(row(page, far)).toContainText(text)
    await app.shot(`storage-${layout}`)
  })
}

test('the disks still show when SSH is switched off', async ({ app, page, server }) => {
  await server.switchSsh(false)
  await openStorage(app)
  await expect(page.getByText('Could not load SMART over SSH')).toBeVisible()
  await expect(row(page, 'disk1')).toContainText('12 TB')
  await expect(page.getByRole('button', { name: 'Read now (wakes disks)' })).toBeEnabled()
  await app.shot('storage-ssh-off')
})

test('offline, the disks stay and every action is off', async ({ app, page, context }) => {
  await openStorage(app)
  await expect(row(page, 'disk1')).toContainText('SMART OK')
  await context.setOffline(true)
  await expect(toggle(page, 'disk1')).toBeDisabled()
  await expect(row(page, 'disk1')).toContainText('SMART OK')
  await expect(page.getByRole('button', { name: 'Spin all up' })).toBeDisabled()
  await expect(page.getByRole('button', { name: 'Start parity check' })).toBeDisabled()
  await app.shot('storage-offline')
})
