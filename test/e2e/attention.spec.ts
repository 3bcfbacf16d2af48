import { findContainer } from '../../dev/server/resources/docker/model'
import { notify } from '../../dev/server/resources/notifications'
import { pastRun } from '../../dev/server/resources/storage/parity'
import { slotNamed } from '../../dev/server/resources/storage/slots'
import { expect, test } from './fixtures'

const group = (page, name) => page.getByRole('group', { name, exact: true })
const finding = (page, name) => group(page, 'Needs attention').getByRole('button', { name })

test.describe('Needs attention', { tag: '@daily-attention' }, () => {
  for (const apiVersion of ['4.25.3', '4.37.2']) {
    test(`a healthy server on API ${apiVersion} gets one quiet line, and no disk wakes`, async ({
      page,
      app,
      server,
    }) => {
      server.state.apiVersion = apiVersion
      slotNamed(server, 'cache').tempC = 58
      await app.open({ ssh: true })
      await expect(group(page, 'All is well')).toBeVisible()
      await expect(group(page, 'Needs attention')).toHaveCount(0)
      expect(server.state.diskWakeUps).toBe(0)
    })
  }

  test('a reading from an hour ago does not say that all is well', async ({ page, app, server }) => {
    await app.open({ ssh: true })
    await expect(group(page, 'All is well')).toBeVisible()
    await app.toBackground()
    await page.clock.setSystemTime(Date.now() + 3_600_000)
    server.faults.hang = ['Query.array']
    await app.toForeground()
    await expect(page.getByText('Live', { exact: true })).toBeVisible()
    await expect(group(page, 'Checking the server…')).toBeVisible()
    server.release()
    await expect(group(page, 'All is well')).toBeVisible()
  })

  test('lists trouble by severity, and each row opens the place to mend it', async ({ page, app, server }) => {
    slotNamed(server, 'disk1').smartFailed = true
    slotNamed(server, 'disk3').tempC = 53
    server.state.storage.parity.last = pastRun(2, { errors: 3 })
    server.state.vms.guests[0].state = 'CRASHED'
    server.state.ups.report.status = 'ONBATT'
    Object.assign(findContainer(server, 'sonarr'), { state: 'restarting', exitCode: 1 })
    notify(server, { importance: 'ALERT', subject: 'Fan 2 has stopped' })
    await app.open({ ssh: true })

    await expect(page.getByRole('alert').filter({ hasText: 'SMART failure on disk1' })).toBeVisible()
    await expect(finding(page, 'Show 2 more')).toBeVisible()
    await app.shot('attention')
    await finding(page, 'Show 2 more').tap()
    await expect(finding(page)).toContainText([
      'The UPS is on battery',
      '3 parity errors',
      'Windows 11 has crashed',
      'sonarr keeps restarting',
      'disk3 is hot',
      '1 unread alert',
    ])

    for (const [row, sheet] of [
      [page.getByRole('button', { name: 'View disk' }), 'disk1'],
      [finding(page, 'disk3 is hot'), 'disk3'],
      [finding(page, 'sonarr'), 'sonarr'],
    ]) {
      await row.tap()
      await page.getByRole('dialog', { name: sheet }).getByRole('button', { name: 'Close' }).tap()
      await app.tab('Dashboard')
    }
    await finding(page, 'has crashed').tap()
    await expect(page.getByRole('tab', { name: 'VMs' })).toHaveAttribute('aria-selected', 'true')
    await app.tab('Dashboard')
    await finding(page, 'unread alert').tap()
    await expect(page.getByText('Fan 2 has stopped')).toBeVisible()
  })

  test('a disk that slept when SSH last answered is still seen to run hot', async ({ page, app, server }) => {
    await app.open({ ssh: true })
    await expect(group(page, 'All is well')).toBeVisible()
    await server.switchSsh(false)
    server.dropSsh()
    Object.assign(slotNamed(server, 'disk2'), { asleep: false, tempC: 58 })
    await page.getByRole('button', { name: 'Refresh' }).tap()
    await expect(finding(page, 'disk2 is hot')).toBeVisible()
  })

  test('a disk that fails shows as soon as its alert is pushed', async ({ page, app, server }) => {
    await app.open({ ssh: true })
    await expect(group(page, 'All is well')).toBeVisible()
    await expect.poll(() => server.subscriptions).toContain('notificationAdded')
    slotNamed(server, 'disk1').status = 'DISK_DSBL'
    notify(server, { importance: 'ALERT' })
    await expect(finding(page, 'disk1 is disabled')).toBeVisible()
  })

  test('never says that all is well about what it was refused, or cannot reach', async ({ page, app, server }) => {
    server.faults.refuse = { 'Docker.containers': 'permission denied' }
    await app.open()
    await expect(group(page, 'No problems found')).toContainText('not checked: SMART, containers')
    await app.shot('attention-gaps')
    server.faults.refuse = { 'Query.array': 'permission denied' }
    await page.getByRole('button', { name: 'Refresh' }).tap()
    await expect(group(page, 'Health unknown')).toContainText('not checked: disks')
    await server.goDown()
    await expect(group(page, 'Health unknown')).toContainText('until the server answers')
  })

  test("each server's card has its own count, and opens no SSH connection for it", async ({
    page,
    app,
    server,
    startServer,
  }) => {
    const ailing = await startServer({ name: 'Attic' })
    findContainer(ailing, 'pihole').health = 'unhealthy'
    slotNamed(ailing, 'disk1').readErrors = 12
    await app.open({ servers: [{ ssh: true }, { server: ailing, ssh: true }], active: false })
    await expect(group(page, 'Attic')).toContainText('2 need attention')
    await expect(group(page, 'Tower')).toContainText('Online')
    await expect(group(page, 'Tower')).not.toContainText('attention')
    await app.shot('attention-cards')
    expect([...server.sshLogins, ...ailing.sshLogins]).toEqual([])
  })
})
