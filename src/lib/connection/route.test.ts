import { agreement } from '@/lib/secrets'
import { machines, scriptedConnection } from '../../../test/support/scriptedConnection'

const after = (ms) => jest.advanceTimersByTimeAsync(ms)
const PLAIN = { port: 80, useHttps: false }
const AWAY = { host: 'away.test', port: 443, useHttps: true }
const CAFE = { connected: true, id: 'wifi 198.51.100.0/24' }

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

test('over plain HTTP, a machine that does not answer as Unraid gets no secret', async () => {
  const world = await scriptedConnection(PLAIN, { 'header:x-proxy': 'token' })
  world.hosts['home.test'] = machines.router
  world.connection.start()
  await after(60_000)
  expect(world.state).toMatchObject({ status: 'offline', failure: { kind: 'notUnraid' } })
  expect(new Set(world.requests.flatMap(({ headers }) => Object.keys(headers)))).toEqual(new Set(['content-type']))
})

test('over plain HTTP on a new network, the key waits for a yes', async () => {
  const world = await scriptedConnection(PLAIN)
  world.connection.start()
  await after(0)
  world.requests.length = 0
  world.network = CAFE
  world.connection.reconnect()
  await after(60_000)
  expect(world.state).toMatchObject({ status: 'blocked', failure: { kind: 'consentNeeded', reason: 'network' } })
  expect(world.keyWentTo()).toEqual([])

  await world.changeSecrets((secrets) => agreement(secrets, world.server, CAFE.id))
  await after(0)
  expect(world.state.answering).toBe(true)
})

test('a knock that was answered on the last network does not count on the next', async () => {
  const world = await scriptedConnection(PLAIN)
  const unraid = machines.unraid()
  world.hosts['home.test'] = (request) => new Promise((resolve) => setTimeout(resolve, 500, unraid(request)))
  world.connection.start()
  await after(100)
  world.network = CAFE
  world.connection.reconnect()
  await after(10_000)
  expect(world.keyWentTo()).toEqual([])
})

test('an address changed elsewhere gets no request at all until the owner agrees', async () => {
  const world = await scriptedConnection()
  world.connection.start()
  await after(0)
  world.connection.serverChanged({ ...world.server, host: 'away.test' })
  await after(60_000)
  expect(world.state.failure).toMatchObject({ kind: 'consentNeeded', reason: 'address' })
  expect(world.requests.filter(({ host }) => host === 'away.test')).toEqual([])
})

test.each([
  ['answers too', machines.unraid(), 'home'],
  ['is silent', machines.dead, 'away'],
  ['is another machine', machines.router, 'away'],
  ['shows another certificate', machines.failing({ kind: 'certificate', reason: 'untrusted' }), 'away'],
])('when home %s, the key goes to the right address only', async (_case, machine, place) => {
  const world = await scriptedConnection({ away: AWAY })
  world.hosts['home.test'] = machine
  world.connection.start()
  await after(250)
  expect(world.state).toMatchObject({ answering: true, place })
  expect(world.keyWentTo()).toEqual([`${place}.test`])
})

test('failing over to plain HTTP on a new network still asks first', async () => {
  const world = await scriptedConnection({ away: { ...AWAY, ...PLAIN } })
  world.hosts['home.test'] = machines.dead
  world.network = CAFE
  world.connection.start()
  await after(9000)
  expect(world.state.failure).toMatchObject({ kind: 'consentNeeded', address: { host: 'away.test' } })
  expect(world.keyWentTo()).toEqual([])
})

test('an address that was changed to plain HTTP elsewhere says so before the owner agrees', async () => {
  const world = await scriptedConnection()
  world.connection.start()
  world.connection.serverChanged({ ...world.server, ...PLAIN })
  await after(0)
  expect(world.state.failure.message).toMatch(/changed to home.test.*plain HTTP/)
})

test.each([
  ['beside an HTTPS one', { away: AWAY }, ['away.test']],
  ['alone', {}, ['home.test']],
])('with a plain HTTP address %s, the extra headers go to the proxy only', async (_case, details, hosts) => {
  const world = await scriptedConnection({ ...PLAIN, ...details }, { 'header:x-proxy': 'token' })
  world.connection.start()
  await after(250)
  expect(world.keyWentTo()).toEqual(['home.test'])
  const carrying = world.requests.filter(({ headers }) => headers['x-proxy'])
  expect([...new Set(carrying.map(({ host }) => host))]).toEqual(hosts)
})
