import { appendLog, floodLog } from '../../dev/server/resources/docker/logs'
import { appendSyslog } from '../../dev/server/resources/syslog'
import { test as base, expect } from './dockerScreen'

const NAME = 'homeassistant'

const numbered = (count, word = 'line') => Array.from({ length: count }, (_, at) => `${word} ${at + 1}`)

const test = base.extend({
  viewport: { width: 390, height: 844 },
  log: ({ app, docker, page, server }, provide) => {
    const list = page.getByRole('region', { name: 'Log lines' })
    docker.fake(NAME).log = []
    return provide({
      list,
      status: page.getByRole('group', { name: 'Log status' }),
      autoscroll: page.getByRole('switch', { name: 'Autoscroll' }),
      line: (text) => list.getByText(text, { exact: true }),
      write: (lines, source) => appendLog(server, NAME, lines, source),
      tap: (name) => docker.button(name).tap(),
      search: (text) => page.getByRole('searchbox', { name: 'Search the log' }).fill(text),
      async open(options) {
        await docker.open(options)
        await docker.button('Logs', await docker.detail(NAME)).tap()
      },
      async openSystemLog(options) {
        await app.open(options)
        await app.tab('More')
        await page.getByText('System log').tap()
      },
    })
  },
})

for (const ssh of [true, false]) {
  test.describe(ssh ? 'with SSH' : 'without SSH', () => {
    test('new lines appear live, and Copy takes their text', { tag: '@accept-08' }, async ({ app, log, page }) => {
      log.write(['\x1b[32m[info]\x1b[0m started', ''])
      await log.open({ ssh })
      await expect(log.line('[info]')).toHaveCSS('color', 'rgb(50, 115, 53)')
      for (const text of ['naïve ✓ <b>text</b>', 'last']) {
        log.write([text])
        await expect(log.line(text)).toBeInViewport()
      }
      await log.tap('Copy')
      await expect(page.getByText('Copied 4 lines')).toBeVisible()
      expect(await app.clipboard()).toBe('[info] started\n\nnaïve ✓ <b>text</b>\nlast')
    })

    test('the system log opens at its end, and follows', { tag: '@daily-shares' }, async ({ log, server }) => {
      appendSyslog(server, ['kernel: md: sync done'])
      await log.openSystemLog({ ssh })
      await expect(log.line(/Tower kernel: md: sync done$/)).toBeInViewport()
      appendSyslog(server, ['emhttpd: mover finished'])
      await expect(log.line(/mover finished$/)).toBeInViewport()
      await expect(log.status).not.toContainText('stdout')
      expect(server.state.diskWakeUps).toBe(0)
    })

    test('a container that logs only to stderr', { tag: '@field' }, async ({ log, page }) => {
      log.write(['database is locked'], 'stderr')
      await log.open({ ssh })
      await expect(log.status).toContainText(ssh ? 'Streaming' : /stdout only.*Needs SSH/)
      await expect(page.getByRole('group', { name: 'stderr: database is locked' })).toBeVisible({ visible: ssh })
    })

    test('no line is lost or repeated across the background and an outage', async ({ app, log, page, server }) => {
      log.write(['one'])
      await log.open({ ssh, settings: { pollSeconds: 2 } })
      await expect(log.line('one')).toBeVisible()
      await app.toBackground()
      await expect.poll(() => server.sessions.filter((session) => session.open).length).toBe(0)
      log.write(['two'])
      await app.toForeground()
      await expect(log.line('two')).toBeVisible()
      await server.goDown()
      await expect(page.getByText(/^Offline/).last()).toBeVisible()
      log.write(['three'])
      await server.comeBack()
      await expect(log.line('three')).toBeVisible()
      await expect(log.status).toContainText('3 lines')
    })
  })
}

test(
  'a key without the permission is refused the system log',
  { tag: '@daily-shares' },
  async ({ log, page, server }) => {
    await log.openSystemLog({ key: server.addKey(['INFO: READ_ANY']) })
    await expect(page.getByText('The API key lacks the permission LOGS: READ_ANY.')).toBeVisible()
  },
)

test('the system log can be read over SSH while the API is stopped', async ({ log, server }) => {
  server.faults.apiStopped = true
  appendSyslog(server, ['unraid-api: out of memory'])
  await log.openSystemLog({ ssh: true })
  await expect(log.line(/out of memory$/)).toBeInViewport()
})

test('an older API needs SSH for container logs', async ({ log, page, server }) => {
  server.state.apiVersion = '4.29.2'
  await log.open()
  await expect(page.getByText('container logs need Unraid API 4.30.0 or later')).toBeVisible()
})

test('Pause holds the view, and Resume brings what came meanwhile', async ({ log }) => {
  log.write(['before'])
  await log.open({ ssh: true })
  await expect(log.line('before')).toBeVisible()
  await log.tap('Pause')
  log.write(numbered(200))
  await expect(log.status).toContainText('Paused · 1 line · 200 new lines')
  await expect(log.line('line 1')).toBeHidden()
  await log.tap('Resume')
  await expect(log.line('line 200')).toBeInViewport()
})

test('scrolling up stops autoscroll, and the end or the switch starts it again', async ({ log, page }) => {
  const wheel = (by) => log.list.hover().then(() => page.mouse.wheel(0, by))
  log.write(numbered(500))
  await log.open({ ssh: true })
  await expect(log.line('line 500')).toBeInViewport()
  await expect(async () => {
    await wheel(-400)
    await expect(log.autoscroll).not.toBeChecked({ timeout: 3000 })
  }).toPass()
  await expect(log.line('line 460')).toBeInViewport()
  log.write(numbered(100, 'later'))
  await expect(log.status).toContainText('600 lines')
  await expect(log.line('line 460')).toBeInViewport()

  await wheel(100_000)
  await expect(log.autoscroll).toBeChecked()
  await log.autoscroll.tap()
  log.write(numbered(100, 'latest'))
  await expect(log.status).toContainText('700 lines')
  await expect(log.line('later 100')).toBeInViewport()
  await log.autoscroll.tap()
  await expect(log.line('latest 100')).toBeInViewport()
})

test('search narrows the log as it grows, and Copy takes the matches', async ({ app, log, page }) => {
  log.write(['Disk ERROR (5)', ...numbered(300)])
  await log.open({ ssh: true })
  await log.search('error (')
  await expect(log.line('Disk ERROR (5)')).toBeInViewport()
  log.write(['fine', 'another error (7)'])
  await expect(log.status).toContainText('2 matches')
  await log.tap('Copy')
  await expect.poll(app.clipboard).toBe('Disk ERROR (5)\nanother error (7)')
  await log.search('nothing like it')
  await expect(page.getByText('No line matches')).toBeVisible()
  await log.tap('Clear')
  await expect(log.line('fine')).toBeInViewport()
})

test('at 2,000 lines a second it keeps up, draws a screenful, and states its limits', async ({
  docker,
  log,
  server,
}) => {
  await log.open({ ssh: true })
  await expect(log.status).toContainText('Streaming')
  const stopFlood = floodLog(server, NAME, 2000)
  await expect(log.status).toContainText('Only the newest 10,000 lines are kept')
  await log.tap('Pause')
  await expect(log.status).toContainText(/Paused.*new lines/)
  await log.tap('Resume')
  stopFlood()
  await expect(log.line(docker.fake(NAME).log.at(-1).text)).toBeInViewport()
  expect(await log.line(/^line \d+$/).count()).toBeLessThan(200)

  log.write(['x'.repeat(40_000), 'after the long one'])
  await expect(log.line(/^ ?… Line cut at 16 KB$/)).toBeInViewport()
  await expect(log.line('after the long one')).toBeInViewport()
  await log.tap('Back')
  await expect.poll(() => server.sessions.some(({ open, command }) => open && command.includes('logs'))).toBe(false)
})

test('a flood of lines of uneven height leaves autoscroll on', async ({ docker, log, server }) => {
  await log.open({ ssh: true })
  await expect(log.status).toContainText('Streaming')
  const stopFlood = floodLog(server, NAME, 2000, (count) => `${'word '.repeat(server.random.int(1, 30))}${count}`)
  await expect(log.status).toContainText('Only the newest 10,000 lines are kept')
  await server.wait(3000)
  stopFlood()
  await expect(log.line(docker.fake(NAME).log.at(-1).text)).toBeInViewport()
  await expect(log.autoscroll).toBeChecked()
})
