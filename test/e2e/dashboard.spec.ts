import { OS_VERSIONS } from '../../dev/server/state'
import { expect, setCpu, test } from './dashboard'

const GIB = 1024 ** 3
const READ_NOW = { name: 'Read now (wakes disks)' }

for (const [apiVersion, osVersion] of Object.entries(OS_VERSIONS)) {
  test.describe(`API ${apiVersion}`, () => {
    test.use({ serverOptions: { apiVersion } })

    test(
      'with SSH every figure shows, and no disk wakes',
      { tag: '@field' },
      async ({ app, dashboard, page, server }) => {
        await app.open({ ssh: true })
        await dashboard.showsCpu(12)
        await expect(dashboard.ring('RAM 40%, 12.7 of 32 GiB')).toBeVisible()
        await expect(dashboard.ring(/^Array \d+%, [\d.]+ TB free/)).toBeVisible()
        await dashboard.refresh()
        await expect(dashboard.card('Network')).toContainText(/2\.\d+ MB\/s in · 3\d\d KB\/s out/)
        await expect(dashboard.card('Uptime')).toContainText(`12 d 4 h · Unraid ${osVersion}`)
        await expect(dashboard.card('Processor')).toContainText('Ryzen 7 5700G · 16 threads')
        for (const name of ['CPU, 44 °C', 'Motherboard, 33 °C', 'CPU Fan, 1180 rpm']) {
          await expect(dashboard.reading(name)).toBeVisible()
        }
        await expect(dashboard.card('UPS')).toContainText(/Online.*Charge97%Load18%.*Runtime42 min/)
        await expect(page.getByRole('alert')).toHaveCount(0)
        expect(server.state.diskWakeUps).toBe(0)
      },
    )

    test('without SSH it shows what the API has, and asks for SSH for the rest', async ({
      app,
      dashboard,
      page,
      server,
    }) => {
      await app.open()
      await dashboard.showsBadge('Live')
      await expect(dashboard.card('Network')).toContainText(server.since('4.35.0') ? '2.4 MB/s in' : 'Needs SSH')
      await expect(dashboard.card('Temperatures and fans')).toContainText('Needs SSH')
      await expect(dashboard.reading('CPU, 44 °C')).toBeVisible({ visible: server.since('4.26.0') })
      await expect(page.getByRole('button', READ_NOW)).toBeVisible({ visible: server.since('4.30.0') })
      await expect(page.getByRole('alert')).toHaveCount(0)
      expect(server.state.diskWakeUps).toBe(0)
    })
  })
}

test('the page cache does not count as used memory', { tag: '@field' }, async ({ app, dashboard, server }) => {
  server.state.metrics.memory = { total: 32 * GIB, free: GIB, available: 24 * GIB }
  await app.open()
  await expect(dashboard.ring('RAM 25%')).toContainText('8 of 32 GiB')
})

test(
  'Read now shows a fan as a fan, no false temperature, and is never repeated',
  { tag: '@field' },
  async ({ app, dashboard, page, server }) => {
    server.state.sensors.chips = {
      'nct6798-isa-0290': [
        ['fan2', 'fan2', 1200],
        ['Vcore', 'in0', 0.9],
        ['TSI2_TEMP', 'temp13', 3_900_000],
      ],
    }
    await app.open()
    await page.getByRole('button', READ_NOW).tap()
    await expect(dashboard.card('Temperatures and fans').getByRole('listitem')).toHaveText(['Fan 21200 rpm'])
    await dashboard.refresh()
    await app.toBackground()
    await app.toForeground()
    setCpu(server, 55)
    await dashboard.showsCpu(55)
    await expect(dashboard.reading('Fan 2, 1200 rpm')).toBeVisible()
    expect(server.requests.filter(({ query }) => query.includes('temperature { sensors'))).toHaveLength(1)
  },
)

test('temperatures follow the unit in Settings', async ({ app, dashboard }) => {
  await app.open({ settings: { tempUnit: 'F' } })
  await expect(dashboard.reading('CPU, 112 °F')).toBeVisible()
})

test(
  'the UPS is followed onto battery, and out of contact shows no figures',
  { tag: '@field' },
  async ({ app, dashboard, server }) => {
    await app.open({ settings: { pollSeconds: 2 } })
    await expect(dashboard.card('UPS')).toContainText('Online')
    Object.assign(server.state.ups.report, { status: 'ONBATT', chargePct: 61 })
    await expect(dashboard.card('UPS')).toContainText(/On battery.*61%/)
    server.state.ups.report = { status: 'COMMLOST' }
    await expect(dashboard.card('UPS')).toContainText('No contact')
    await expect(dashboard.card('UPS')).not.toContainText(/\d/)
  },
)

test(
  'a server with no UPS has no UPS card and no error',
  { tag: '@field' },
  async ({ app, dashboard, page, server }) => {
    server.state.ups.report = undefined
    await app.open()
    await expect(dashboard.card('No problems found')).toBeVisible()
    await expect(page.getByText('UPS')).toHaveCount(0)
  },
)

test('a failing query takes down its own card only, and recovers with no tap', async ({
  app,
  dashboard,
  page,
  server,
}) => {
  server.faults.refuse = { 'Query.upsDevices': 'apcaccess timed out' }
  server.faults.hang = ['Query.array']
  await server.switchSsh(false)
  await app.open({ ssh: true, settings: { pollSeconds: 2 } })
  await expect(dashboard.card('UPS').getByRole('alert')).toContainText('apcaccess timed out')
  await expect(dashboard.card('Temperatures and fans').getByRole('alert')).toContainText('SSH')
  await expect(dashboard.reading('CPU, 44 °C')).toBeVisible()
  await expect(dashboard.ring('Array unknown')).toBeVisible()
  await expect(dashboard.card('Uptime')).toContainText('12 d')
  setCpu(server, 55)
  await dashboard.showsCpu(55)

  server.faults = {}
  server.release()
  await server.switchSsh(true)
  await expect(dashboard.reading('Motherboard, 33 °C')).toBeVisible()
  await expect(dashboard.card('UPS')).toContainText('Online')
  await expect(page.getByRole('alert')).toHaveCount(0, { timeout: 45_000 })
})
