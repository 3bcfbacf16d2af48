import { findContainer } from '../../dev/server/resources/docker/model'
import { expect } from '../e2e/fixtures'
import { openFromContainer, test as base } from '../e2e/terminal'
import { startDockerd } from './dockerd'
import { startSshd } from './sshd'

// The fake API lists the container, under its real id. All that goes over SSH is real.
const test = base.extend({
  async container({ app, server }, provide) {
    const { address, docker, run, stop } = await startDockerd()
    try {
      const id = await run('echo on stdout; echo on stderr >&2; exec sleep 600', '--detach', '--hostname', 'inside')
      const sshd = await startSshd({ env: { DOCKER_HOST: address } })
      findContainer(server, 'plex').id = id
      await app.open({ ssh: sshd })
      await provide({
        print: (text, stream) => docker('exec', id, 'sh', '-c', `echo "$0" > /proc/1/fd/${stream}`, text),
        remove: () => docker('rm', '--force', id),
      })
      await Promise.all([docker('rm', '--force', id), sshd.stop()])
    } finally {
      await stop()
    }
  },
})

test('the console is a shell in the container, sh if it has no bash, and follows rotation', async ({
  app,
  container,
  page,
  terminal,
}) => {
  await openFromContainer(page, app, 'plex', 'Console')
  await terminal.atPrompt()
  await terminal.run('hostname')
  await terminal.shows('inside')
  await app.shot('real-console')

  const { cols, rows } = await terminal.rotate()
  // The docker client passes the size on by a request of its own, which typing can overtake.
  await terminal.run('while sleep 0.2; do stty size; done')
  await terminal.shows(`${rows} ${cols}`)

  await container.remove()
  await expect(page.getByText('The session ended')).toBeVisible()
})

test('the logs show stdout and stderr, past and live', async ({ app, container, page }) => {
  await openFromContainer(page, app, 'plex', 'Logs')
  await expect(page.getByText('on stdout')).toBeVisible()
  await expect(page.getByText('on stderr')).toBeVisible()
  await container.print('a new error: é', 2)
  await expect(page.getByText('a new error: é')).toBeVisible()
})
