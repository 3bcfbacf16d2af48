import { makeContainers } from '../../dev/server/resources/docker/catalogue'
import { TEST_LOGIN } from '../../dev/testLogin'
import { expect, test } from './dockerScreen'

test.describe('containers, day to day', { tag: '@daily-containers' }, () => {
  test.beforeEach(({ server }) => {
    server.state.docker.pullMs = 300
  })

  test('search, filter, sort and Compose groups', async ({ page, docker }) => {
    docker.fake('redis').memB = 2 ** 33
    await docker.open()
    await expect(page.getByRole('heading', { name: 'immich' })).toBeVisible()
    await expect
      .poll(async () => (await docker.order()).slice(-3))
      .toEqual(['syncthing', 'immich-postgres', 'immich-server'])

    await docker.search(' ARR ')
    await expect.poll(docker.order).toEqual(['radarr', 'sonarr'])
    await page.getByRole('tab', { name: 'Stopped' }).tap()
    await expect(page.getByText('No containers match')).toBeVisible()
    await docker.search('')
    await expect.poll(docker.order).toEqual(['handbrake', 'jellyfin', 'syncthing'])

    await page.getByRole('tab', { name: 'All' }).tap()
    await page.getByRole('switch', { name: 'Sort' }).tap()
    for (const [name, first] of Object.entries({ CPU: 'plex', Memory: 'redis', Name: 'handbrake' })) {
      await page.getByRole('radio', { name }).tap()
      await expect.poll(async () => (await docker.order())[0]).toBe(first)
    }
  })

  test('a favourite outlasts an update and a restart, and goes with its server', async ({ page, app, docker }) => {
    const stored = () => page.evaluate(() => localStorage.getItem('belfry.favourites'))
    const [{ name }] = await docker.open()
    await (await docker.detail('sonarr')).getByRole('switch', { name: 'Favourite' }).tap()
    await expect.poll(stored).toContain('sonarr')
    docker.fake('sonarr').id = 'e'.repeat(64)
    await page.reload()
    await app.tab('Docker')
    await expect.poll(async () => (await docker.order())[0]).toBe('sonarr')

    await page.getByRole('button', { name: /^Switch server/ }).tap()
    await docker.button('All servers').tap()
    await docker.row(name).getByRole('button').first().click({ delay: 900 })
    await docker.button('Delete').tap()
    await docker.confirm('Delete')
    await expect.poll(stored).not.toContain('sonarr')
  })

  test('Open WebUI opens a web address, and is not offered for any other', async ({ page, docker }) => {
    docker.fake('radarr').webUi = 'javascript:alert(1)'
    await page.addInitScript(() => (window.open = (url) => (window.opened = url)))
    await docker.open()
    await (await docker.detail('nextcloud')).getByRole('link', { name: 'Open WebUI' }).tap()
    expect(await page.evaluate(() => window.opened)).toBe('https://127.0.0.1:8443/')
    await docker.button('Close').tap()
    const sheet = await docker.detail('radarr')
    await expect(sheet).toContainText('7878/tcp')
    await expect(sheet.getByRole('link')).toHaveCount(0)
  })

  test('icons come over SSH for the rows in view, and nothing from a third party', async ({
    page,
    baseURL,
    server,
    docker,
  }) => {
    const fetched = []
    page.on('request', (request) => fetched.push(request.url()))
    server.state.docker.containers = makeContainers(server.random, 500)
    await docker.open({ ssh: true })
    await expect(docker.row('handbrake').locator('img')).toHaveAttribute('src', /^data:image\/png/)
    expect(server.commands.join()).not.toContain('sonarr-icon')
    await docker.search('redis')
    await expect(docker.row('redis').getByText('Re', { exact: true })).toBeVisible()
    expect(fetched.filter((url) => !url.startsWith(baseURL) && !url.startsWith('data:'))).toEqual([])
    expect(server.state.diskWakeUps).toBe(0)
  })

  test('an update may take longer than 15 s, and the sheet follows the new container', async ({
    page,
    server,
    docker,
  }) => {
    server.state.docker.pullMs = 16_000
    await docker.open()
    const sheet = await docker.detail('sonarr')
    await docker.button('Update sonarr').tap()
    await expect(sheet.getByText('Downloading…')).toBeVisible()
    await expect(sheet).toContainText('Up to date', { timeout: 35_000 })
    await docker.button('Close').tap()
    await expect(page.getByRole('tab', { name: 'Updates (1)' })).toBeVisible()
    await docker.expectState('sonarr', 'Running')
  })

  for (const apiVersion of ['4.25.3', '4.37.2']) {
    test(`Update All goes on while the phone sleeps, on API ${apiVersion}`, async ({ page, app, server, docker }) => {
      Object.assign(server.state, { apiVersion }).docker.pullMs = 2500
      const { bootedAt, docker: state } = server.state
      docker.fake('sonarr').name = 'a; reboot'
      await docker.open({ ssh: apiVersion === '4.25.3' })
      await page.getByRole('tab', { name: 'Updates (2)' }).tap()
      await docker.button('Update All').tap()
      await docker.confirm('Update All')
      await expect(page.getByText(/Updating \d of 2/)).toBeVisible()
      await expect.poll(() => state.updatesUnderWay).toBe(1)
      await app.toBackground()
      await server.goDown()
      await expect.poll(() => state.containers.some((container) => container.hasUpdate)).toBe(false)
      await server.comeBack()
      await app.toForeground()
      await expect(page.getByText('2 updated', { exact: true })).toBeVisible()
      await expect(page.getByText('No updates are waiting')).toBeVisible()
      expect(server.state.bootedAt).toBe(bootedAt)
    })
  }

  test('a failed download is reported, and leaves the container running', async ({ page, docker }) => {
    docker.fake('sonarr').updateFails = 'pull'
    await docker.open()
    await page.getByRole('tab', { name: 'Updates (2)' }).tap()
    await docker.button('Update All').tap()
    await docker.confirm('Update All')
    await expect(page.getByText('1 updated, 1 failed')).toBeVisible()
    await expect(page.getByText('sonarr: Failed to update container sonarr')).toBeVisible()
    await docker.expectState('sonarr', 'Running')
    await expect(docker.row('sonarr')).toContainText('Update ready')
  })

  test('a read-only key is refused an update', async ({ page, docker }) => {
    await docker.open({ key: TEST_LOGIN.viewerKey, ssh: true })
    await docker.detail('sonarr')
    await docker.button('Update sonarr').tap()
    await expect(page.getByText('sonarr: The API key lacks the permission DOCKER: UPDATE_ANY.')).toBeVisible()
    expect(docker.fake('sonarr').hasUpdate).toBe(true)
  })
})
