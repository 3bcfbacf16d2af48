import { makeContainers } from '../../dev/server/resources/docker/catalogue'
import { TEST_LOGIN } from '../../dev/testLogin'
import { expect, test } from './dockerScreen'

const STATS = 'dockerContainerStats'

test('Start All starts three stopped containers', { tag: '@accept-06' }, async ({ page, docker }) => {
  const stopped = ['handbrake', 'jellyfin', 'syncthing']
  await docker.open()
  for (const name of stopped) await docker.expectState(name, 'Exited')
  await docker.button('Start All').tap()
  await expect(page.getByText('3 started', { exact: true })).toBeVisible()
  for (const name of stopped) await docker.expectState(name, 'Running')
  await expect(docker.button('Start All')).toBeDisabled()
})

test('Start All goes in autostart order, resumes, skips the restarting, and says why one failed', async ({
  page,
  docker,
}) => {
  docker.fake('syncthing').autostart = { order: -1, waitS: 0 }
  docker.fake('plex').state = 'paused'
  docker.fake('redis').state = 'restarting'
  docker.fake('handbrake').exitsAtOnce = 1
  await docker.open()
  await docker.button('Start All').tap()
  await expect(page.getByText('3 started, 1 failed', { exact: true })).toBeVisible()
  await expect(page.getByText('handbrake: It exited with code 1.')).toBeVisible()
  expect(docker.sent()).toEqual(['start syncthing', 'unpause plex', 'start handbrake', 'start jellyfin'])
})

test('Start All keeps an autostart wait, and can be cancelled in it', async ({ page, docker }) => {
  docker.fake('syncthing').autostart = { order: 0, waitS: 600 }
  await docker.open()
  await docker.button('Start All').tap()
  await expect(page.getByText('Waiting 600 s after syncthing')).toBeVisible()
  await docker.button('Cancel').tap()
  await expect(page.getByText('1 started, 2 skipped')).toBeVisible()
  expect(docker.sent()).toEqual(['start syncthing'])
})

test('Stop All asks first, and goes one at a time', async ({ page, server, docker }) => {
  await docker.open()
  await docker.button('Stop All').tap()
  await docker.confirm('Cancel')
  server.faults.hang = ['DockerMutations.stop']
  await docker.button('Stop All').tap()
  await docker.confirm('Stop All')
  await expect(page.getByText('Stopping 1 of 10')).toBeVisible()
  await expect.poll(docker.sent).toEqual(['stop immich-server'])
  server.release()
  await expect(page.getByText('10 stopped', { exact: true })).toBeVisible()
  expect(docker.sent().at(-1)).toBe('stop mariadb')
})

test("a row's actions follow its state", async ({ docker }) => {
  await docker.open()
  for (const [action, state, offered] of [
    ['Pause', 'Paused', ['Resume']],
    ['Resume', 'Running', ['Stop', 'Restart', 'Pause']],
    ['Stop', 'Exited', ['Start']],
    ['Start', 'Running', ['Stop', 'Restart', 'Pause']],
  ]) {
    await docker.button(`${action} plex`).tap()
    await docker.expectState('plex', state)
    await expect(docker.row('plex').getByRole('button', { name: /^\w+ plex$/ })).toHaveText(offered)
  }
})

test("a refusal leaves the row as it was, with the server's message", async ({ page, server, docker }) => {
  server.faults.refuse = { 'DockerMutations.start': 'port is already allocated' }
  await docker.open()
  await docker.button('Start jellyfin').tap()
  await expect(page.getByText('jellyfin: port is already allocated')).toBeVisible()
  await docker.expectState('jellyfin', 'Exited')
  await expect(docker.button('Start jellyfin')).toBeEnabled()
})

test('a slow action ignores repeat taps, times out after 15 s, and is not sent again', async ({
  page,
  server,
  docker,
}) => {
  server.faults.hang = ['DockerMutations.stop']
  await docker.open({ settings: { pollSeconds: 2 } })
  await docker.button('Stop plex').evaluate((button) => [1, 2, 3].forEach(() => button.click()))
  await expect(docker.row('plex').getByText('Stopping…')).toBeVisible()
  await expect(page.getByText('plex: The server did not answer within 15 s.')).toBeVisible({ timeout: 30_000 })
  await expect(docker.button('Stop plex')).toBeEnabled()
  server.release()
  await docker.expectState('plex', 'Exited')
  expect(docker.sent()).toEqual(['stop plex'])
})

test('an unreachable server leaves the cached list, with no stats and no action', async ({
  page,
  app,
  server,
  docker,
}) => {
  const [{ id }] = await docker.open()
  await expect
    .poll(() => page.evaluate((key) => localStorage.getItem(key), `belfry.cache.${id}`))
    .toContain('linuxserver')
  await server.goDown()
  await expect(docker.row('plex')).toContainText('CPU — · RAM —')
  await page.reload()
  await app.tab('Docker')
  await expect(page.getByText(/Offline — last updated \d\d:\d\d/)).toBeVisible()
  for (const name of ['Start All', 'Stop All', 'Stop plex', 'Start jellyfin'])
    await expect(docker.button(name)).toBeDisabled()
  await expect(docker.button('Logs', await docker.detail('plex'))).toBeDisabled()
})

test('stats are live, come back after a silence, and run only while on show', async ({ app, server, docker }) => {
  await docker.open()
  await expect(docker.row('plex')).toContainText('CPU 24.0% · RAM 1.21 GiB')
  // A second subscriber keeps the dead process from being replaced, so the dash stays for long enough to be seen.
  server.state.docker.statsSubscribers++
  server.state.docker.statsSilent = true
  await expect(docker.row('plex')).toContainText('CPU — · RAM —', { timeout: 20_000 })
  docker.fake('plex').cpuPct = 180
  server.state.docker.statsSubscribers--
  await expect(docker.row('plex')).toContainText('CPU 180.0%', { timeout: 20_000 })
  await app.tab('More')
  await expect.poll(() => server.subscriptions).not.toContain(STATS)
})

test('the detail shows ports, uptime and live stats', async ({ docker }) => {
  Object.assign(docker.fake('nextcloud'), { changedAt: Date.now() - 3 * 3_600_000 - 20 * 60_000, cpuPct: 7 })
  await docker.open({ ssh: true })
  const sheet = await docker.detail('nextcloud')
  await expect(sheet).toContainText('8443 → 443/tcp')
  await expect(sheet).toContainText(/Uptime\s*3 h 2\d min/)
  await expect(sheet.getByRole('progressbar', { name: 'CPU' })).toHaveAttribute('aria-valuenow', '7')
})

test('a list of 500 draws only the rows in view', async ({ server, docker }) => {
  server.state.docker.containers = makeContainers(server.random, 500)
  await docker.open()
  expect((await docker.order()).length).toBeLessThan(40)
  await docker.search('sonarr-39')
  await expect(docker.row('sonarr-39')).toContainText(/CPU \d/)
})

test('says when Docker is off, and recovers with no tap', async ({ page, app, server, docker }) => {
  server.state.docker.enabled = false
  await app.open({ settings: { pollSeconds: 2 } })
  await app.tab('Docker')
  await expect(page.getByText('Docker is off')).toBeVisible()
  server.state.docker.enabled = true
  await docker.expectState('plex', 'Running')
})

test.describe('field cases', { tag: '@field' }, () => {
  test('the first container has stats too, and no size is ever asked for', async ({ server, docker }) => {
    await docker.open()
    await expect(docker.row(server.state.docker.containers[0].name)).toContainText(/CPU \d/)
    await expect(await docker.detail('plex')).toContainText('Those of the host')
    expect(server.requests.map(({ query }) => query).join()).not.toMatch(/size(RootFs|Rw|Log)/)
  })

  test('a read-only key has the permission named', async ({ page, docker }) => {
    await docker.open({ key: TEST_LOGIN.viewerKey })
    await docker.button('Stop plex').tap()
    await expect(page.getByText('lacks the permission DOCKER: UPDATE_ANY')).toBeVisible()
    await expect(page.getByText('Auth failed')).toHaveCount(0)
  })

  test('an update status of null is unknown', async ({ docker }) => {
    docker.fake('plex').hasUpdate = undefined
    await docker.open()
    await expect(docker.row('sonarr')).toContainText('Update ready')
    await expect(await docker.detail('plex')).toContainText(/Update\s*Unknown/)
  })

  test('Restart works on API 4.35', async ({ server, docker }) => {
    server.state.apiVersion = '4.35.1'
    await docker.open()
    await docker.button('Restart plex').tap()
    await expect.poll(docker.sent).toEqual(['stop plex', 'start plex'])
    await expect(docker.button('Restart plex')).toBeEnabled()
  })

  test('on API 4.29 a container stopped elsewhere shows at the next poll', async ({ server, docker }) => {
    server.state.apiVersion = '4.29.2'
    await docker.open({ settings: { pollSeconds: 2 } })
    await docker.expectState('plex', 'Running')
    docker.fake('plex').state = 'exited'
    await docker.expectState('plex', 'Exited')
  })
})

test.describe('before API 4.30', () => {
  test.use({ serverOptions: { apiVersion: '4.25.3' } })

  test('SSH gives stats, pause and resume', async ({ docker }) => {
    await docker.open({ ssh: true })
    await expect(docker.row('plex')).toContainText('CPU 24.0% · RAM 1.21 GiB')
    await docker.button('Pause plex').tap()
    await docker.expectState('plex', 'Paused')
    expect(docker.fake('plex').state).toBe('paused')
    await docker.button('Resume plex').tap()
    await docker.expectState('plex', 'Running')
  })

  test('without SSH, one control says what is missing and opens Edit', async ({ page, docker }) => {
    await docker.open()
    await expect(page.getByText('need SSH, or Unraid API 4.30.0')).toBeVisible()
    await expect(docker.button('Pause plex')).toHaveCount(0)
    await expect(docker.row('plex')).toContainText('Restart')
    await expect(docker.row('plex')).not.toContainText('CPU')
    await docker.button('Needs SSH').tap()
    await expect(page.getByLabel('SSH user')).toBeVisible()
  })
})
