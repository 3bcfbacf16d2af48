import { readIcons } from '@/lib/api/docker/icons'
import { startUpdates } from '@/lib/api/docker/updateJob'
import { statusOf } from '@/lib/api/docker/wire'
import { runOnHost } from '@/lib/api/host'
import { unwrap } from '@/lib/failure'
import { sh } from '@/lib/shell'
import { findContainer } from '../../dev/server/resources/docker/model'
import { Unraid } from '../../dev/server/unraid'
import { expect, test } from '../e2e/dockerScreen'
import { memoryLink } from '../support/memoryLink'
import { startDockerd } from './dockerd'
import { test as sshTest } from './sshClient'
import { startSshd } from './sshd'

test('on an older API, stats, pause, resume and uptime come from a real dockerd', async ({
  server,
  docker: screen,
}) => {
  const { address, docker, run, stop } = await startDockerd()
  const sshd = await startSshd({ env: { DOCKER_HOST: address } })
  const realState = async () => statusOf({ status: await docker('ps', '--format', '{{.Status}}') }).state
  try {
    const id = await run('exec sleep 600', '--detach')
    server.state.apiVersion = '4.25.3'
    screen.fake('plex').id = id
    // The fake API lists the container as the real daemon has it.
    server.every(
      200,
      () =>
        void realState().then(
          (state) => (screen.fake('plex').state = state),
          () => undefined,
        ),
    )
    await screen.open({ ssh: sshd, settings: { pollSeconds: 2 } })
    await expect(screen.row('plex')).toContainText(/CPU \d+\.\d% · RAM\s[\d.]+ [KM]iB/)

    await screen.button('Pause plex').tap()
    await expect.poll(realState).toBe('paused')
    await screen.button('Resume plex').tap()
    await expect.poll(realState).toBe('running')
    await expect(await screen.detail('plex')).toContainText(/Uptime\s*\d+ (s|min)/)
    await docker('rm', '--force', id)
  } finally {
    await Promise.all([sshd.stop(), stop()])
  }
})

sshTest('in a real shell, an update outlives its connection, and an odd name stays a name', async ({ start }) => {
  const sshd = await start()
  const server = new Unraid({ apiVersion: '4.25.3' })
  const connect = () => memoryLink(server, { shell: sshd.shell() })
  const target = Object.assign(findContainer(server, 'plex'), { name: 'a; touch $(id -un)' })
  const scripts = '/usr/local/emhttp/plugins/dynamix.docker.manager/scripts'
  const images = '/usr/local/emhttp/state/plugins/dynamix.docker.manager/images'
  try {
    const first = connect()
    // This sshd has mounts of its own, so only it sees these files.
    await runOnHost(
      first,
      sh`mount -t tmpfs tmpfs /usr/local && mkdir -p ${[scripts, images]} && install /dev/stdin ${scripts}/update_container &&
        printf GIF89a > ${`${images}/${target.name}-icon.png`}`,
      { stdin: '#!/bin/sh\nuntil [ -e ~/go ]; do sleep 0.1; done\necho "$1" > ~/updated\n' },
    )
    expect(unwrap(await readIcons(first, [target.name, 'none']))).toEqual(['data:image/gif;base64,R0lGODlh', null])
    const check = unwrap(await startUpdates(first, [target]))
    first.shell.close()

    const second = connect()
    expect((await startUpdates(second, [target])).failure.message).toMatch(/Another update/)
    await runOnHost(second, sh`touch ~/go`)
    // The script has ended without replacing the container.
    await expect.poll(async () => unwrap(await check(second))[0].stage).toBe('failed')
    expect(await runOnHost(second, sh`ls ~; cat ~/updated`)).toBe(`go\nupdated\n${encodeURIComponent(target.name)}\n`)
  } finally {
    await server.powerOff()
  }
})
