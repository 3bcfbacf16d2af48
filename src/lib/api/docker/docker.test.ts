import { hasUpdate } from '@/lib/containerUpdates'
import { pause } from '@/lib/deadline'
import { fail, unwrap } from '@/lib/failure'
import { findContainer } from '../../../../dev/server/resources/docker/model'
import { OS_VERSIONS } from '../../../../dev/server/state'
import { memoryServer } from '../../../../test/support/memoryServer'
import { commandContainer } from './control'
import { readContainerDetail, readStartedAt } from './detail'
import { readIcons } from './icons'
import { readContainers, readContainerStatuses } from './list'
import { readStartOrder } from './startOrder'
import { startUpdates } from './updateJob'
import { readUpdates } from './updates'

let server, link
function connect(apiVersion = '4.37.2', ssh = true) {
  const started = memoryServer({ apiVersion })
  server = started.server
  server.state.docker.pullMs = 50
  link = ssh ? started.ssh : started.api
}

const fake = (name) => findContainer(server, name)
const listed = async (name) => unwrap(await readContainers(link)).find((container) => container.name === name)
const command = (name, verb) => commandContainer(link, fake(name).id, verb)

async function updateToEnd(...names) {
  const check = unwrap(await startUpdates(link, await Promise.all(names.map(listed))))
  for (;;) {
    await pause(20)
    const steps = await check(link)
    if (steps.ok && steps.value.every(({ stage }) => stage === 'done' || stage === 'failed')) return steps.value
  }
}

const setUps = Object.keys(OS_VERSIONS).flatMap((version) => [true, false].map((ssh) => [version, ssh]))

describe.each(setUps)('API %s, SSH %s', (version, ssh) => {
  beforeEach(() => connect(version, ssh))
  const hasExtras = () => ssh || server.since('4.30.0')

  test('tells all five states apart', async () => {
    for (const state of ['paused', 'exited', 'created', 'restarting', 'running']) {
      fake('plex').state = state
      expect(await listed('plex')).toMatchObject({ id: fake('plex').id, state })
      expect(unwrap(await readContainerStatuses(link))).toContainEqual(expect.objectContaining({ name: 'plex', state }))
    }
  })

  test('stops, starts and restarts', async () => {
    expect(unwrap(await command('plex', 'stop')).state).toBe('exited')
    expect(unwrap(await command('plex', 'start')).state).toBe('running')
    const before = fake('sonarr').changedAt
    expect(unwrap(await command('sonarr', 'restart')).state).toBe('running')
    expect(fake('sonarr').changedAt).toBeGreaterThan(before)
  })

  test('pauses and resumes, or says that it needs SSH', async () => {
    const paused = await command('plex', 'pause')
    if (!hasExtras()) return expect(paused.failure.kind).toBe('needsSsh')
    expect(fake('plex').state).toBe('paused')
    unwrap(await command('plex', 'resume'))
    expect(fake('plex').state).toBe('running')
  })

  test('gives ports once, and the WebUI at the right address', async () => {
    const detail = async (name) => unwrap(await readContainerDetail(link, fake(name).id))
    expect(await detail('nextcloud')).toMatchObject({ ports: ['8443 → 443/tcp'], webUiUrl: 'https://127.0.0.1:8443/' })
    expect((await detail('pihole')).webUiUrl).toBe('http://192.168.1.53:80/admin')
  })

  test('knows of updates where it can, and never calls an unknown one up to date', async () => {
    fake('plex').hasUpdate = undefined
    fake('redis').hasUpdate = true
    const table = unwrap(await readUpdates(link))
    const known = async (name) => hasUpdate(await listed(name), table)
    expect(await known('plex')).toBeUndefined()
    expect(await known('redis')).toBe(ssh || undefined)
    expect([await known('sonarr'), await known('mariadb')]).toEqual(
      hasExtras() ? [true, false] : [undefined, undefined],
    )
  })

  test('updates in turn, and reports an image that did not download', async () => {
    if (!hasExtras()) return expect((await startUpdates(link, [await listed('sonarr')])).failure.kind).toBe('needsSsh')
    fake('radarr').updateFails = 'pull'
    expect(await updateToEnd('sonarr', 'radarr')).toMatchObject([{ stage: 'done' }, { stage: 'failed' }])
    expect(fake('sonarr')).toMatchObject({ state: 'running', hasUpdate: false })
  })
})

test('asks for labels only when it meets a new container, and keeps none of them', async () => {
  connect()
  const first = unwrap(await readContainers(link))
  expect(unwrap(await readContainers(link, first))).toEqual(first)
  fake('immich-server').id = 'f'.repeat(64)
  expect(unwrap(await readContainers(link, first))[0]).toMatchObject({ project: 'immich', fromTemplate: false })
  expect(server.requests.map(({ variables }) => variables.labels)).toEqual([true, false, false, true])
  expect(JSON.stringify(first)).not.toContain('opencontainers')
})

test('a null or an unknown value spoils only its own row or figure', async () => {
  connect()
  server.faults.rewrite = ({ data: { docker } }) => {
    docker.containers[0] = null
    Object.assign(docker.containers[1], { image: null, labels: null, state: 'FROZEN', status: null })
  }
  const containers = unwrap(await readContainers(link))
  expect(containers).toHaveLength(12)
  expect(containers[0]).toMatchObject({ name: 'immich-postgres', image: undefined, state: 'unknown' })
})

test('a Docker service that is off is no failure', async () => {
  connect()
  server.state.docker.enabled = false
  expect(await readContainers(link)).toEqual({ ok: true, value: null })
})

test('a start that the server accepts is a failure if the container exits at once', async () => {
  connect()
  fake('jellyfin').exitsAtOnce = 127
  expect((await command('jellyfin', 'start')).failure.message).toBe('It exited with code 127. Its log may say why.')
})

test('a restart that gets only halfway says so', async () => {
  connect('4.35.1')
  server.faults.refuse = { 'DockerMutations.start': 'port is already allocated' }
  expect((await command('plex', 'restart')).failure.message).toMatch(/stopped, but did not start.*already allocated/)
})

test('the start order is the autostart order, and bars Tailscale on the host network', async () => {
  connect()
  fake('syncthing').autostart = { order: -1, waitS: 30 }
  fake('plex').command = '/opt/unraid/tailscale'
  const steps = unwrap(await readStartOrder(link))
  expect(steps.slice(0, 2)).toMatchObject([{ id: fake('syncthing').id, waitS: 30 }, { id: fake('mariadb').id }])
  expect(steps.filter((step) => step.barred).map(({ id }) => id)).toEqual([fake('plex').id])
})

test('an update whose reply is lost is followed to its end, and is sent once', async () => {
  connect()
  const { post } = link
  link.post = (request) => {
    const reply = post(request)
    return request.query.startsWith('mutation') ? fail({ kind: 'unreachable', reason: 'dropped' }, 'Cut.') : reply
  }
  fake('radarr').updateFails = 'recreate'
  const steps = await updateToEnd('sonarr', 'radarr')
  expect(steps).toEqual([{ stage: 'done' }, { stage: 'failed', message: expect.stringContaining('It was removed') }])
  expect(server.requests.filter(({ query }) => query.startsWith('mutation'))).toHaveLength(1)
})

test('does not start an update over SSH beside one that is running', async () => {
  connect('4.25.3')
  server.state.docker.updatesUnderWay = 1
  expect((await startUpdates(link, [await listed('sonarr')])).failure.message).toMatch(/Another update/)
})

test.each(['a; reboot', '$(id)', "it's"])('a container named %s stays a name', async (name) => {
  connect('4.25.3')
  const { bootedAt } = server.state
  fake('sonarr').name = name
  expect(unwrap(await readIcons(link, [name]))).toEqual([expect.stringMatching(/^data:image\/png;base64,/)])
  expect(await updateToEnd(name)).toEqual([{ stage: 'done' }])
  expect([server.poweredOn, server.state.bootedAt]).toEqual([true, bootedAt])
})

test('reads icons in one command, leaving out what is missing, too large or no picture', async () => {
  connect()
  fake('plex').icon = Buffer.concat([Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'), Buffer.alloc(300_000)])
  fake('radarr').icon = Buffer.from('<html>404</html>')
  fake('sonarr').icon = Buffer.from('ffd8ffe0', 'hex')
  const icons = unwrap(await readIcons(link, ['plex', 'redis', 'radarr', 'sonarr']))
  expect(icons).toEqual([null, null, null, 'data:image/jpeg;base64,/9j/4A=='])
  expect(server.commands).toHaveLength(1)
})

test('reads the exact start time over SSH', async () => {
  connect()
  fake('plex').changedAt = Date.UTC(2027, 0, 2, 3, 4, 5)
  expect(unwrap(await readStartedAt(link, fake('plex').id))).toBe(fake('plex').changedAt)
})
