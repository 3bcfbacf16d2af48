import { GOOD_KEY, machines, scriptedConnection } from '../../../test/support/scriptedConnection'

const after = (ms) => jest.advanceTimersByTimeAsync(ms)
const polls = (world) => world.requests.filter(({ body }) => body.includes('percentTotal'))

async function live() {
  const world = await scriptedConnection()
  world.connection.start()
  await after(0)
  world.pushCpu(40)
  return world
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

test('it is live once data arrives, not when the socket opens', async () => {
  const world = await scriptedConnection()
  world.connection.start()
  await after(0)
  expect(world.state).toMatchObject({ status: 'connecting', answering: true, apiVersion: '4.37.2' })
  expect(world.samples[0]).toEqual({ cpuPct: 12, ramUsedB: 8, ramTotalB: 32 })
  expect(world.push.channels[0].options.connectionParams).toEqual({ 'x-api-key': GOOD_KEY })
  world.pushCpu(40)
  expect(world.state.status).toBe('live')
})

test('a dropped socket is tried again after 1, 2, 4, 8, 16, then 30 s, with polls in between', async () => {
  const world = await live()
  const waits = []
  for (let tries = 1; tries <= 7; tries++) {
    const droppedAt = Date.now()
    world.push.drop()
    while (world.push.channels.length === tries) await after(500)
    waits.push((world.push.channels[tries].openedAt - droppedAt) / 1000)
    expect(world.state.status).toBe('polling')
  }
  expect(waits).toEqual([1, 2, 4, 8, 16, 30, 30])
  const times = polls(world).map(({ at }) => at)
  expect(new Set(times.slice(2).map((at, index) => at - times[index + 1]))).toEqual(new Set([5000]))

  world.pushCpu(41)
  for (let second = 0; second < 12; second++) await after(1000).then(() => world.pushCpu(42))
  expect(world.state.status).toBe('live')
  expect(polls(world)).toHaveLength(times.length)
})

test('a silent socket counts as dropped, and what it says later is ignored', async () => {
  const world = await live()
  await after(5000)
  expect(world.state.status).toBe('polling')
  expect(world.push.channels[0].closed).toBe(true)
  world.pushCpu(99, world.push.channels[0])
  expect(world.samples).not.toContainEqual({ cpuPct: 99 })
})

test('it goes offline when a poll fails too, and opens the socket as soon as the server is back', async () => {
  const world = await live()
  world.hosts['home.test'] = machines.failing({ kind: 'unreachable', reason: 'refused' })
  world.push.drop()
  await after(62_000)
  expect(world.state).toMatchObject({ status: 'offline', answering: false, failure: { reason: 'refused' } })
  world.hosts['home.test'] = machines.unraid('4.38.0')
  await after(5000)
  world.pushCpu(5)
  expect(world.state).toMatchObject({ status: 'live', answering: true, apiVersion: '4.38.0' })
})

test.each([
  ['a query', (world) => world.push.drop()],
  ['the socket', (world) => world.push.emit('Cpu', { errors: [{ message: 'API key validation failed' }] })],
])('a key refused on %s stops all traffic until the key changes', async (_where, provoke) => {
  const world = await live()
  world.hosts['home.test'] = machines.unraid('4.37.2', 'new-key')
  provoke(world)
  await after(0)
  expect(world.state).toMatchObject({ status: 'blocked', failure: { kind: 'auth' } })

  const sent = world.requests.length
  world.connection.reconnect()
  world.connection.rest()
  world.connection.start()
  await world.connection.probe()
  await after(120_000)
  expect(world.requests).toHaveLength(sent)

  await world.changeSecrets(() => ({ apiKey: 'new-key' }))
  await after(0)
  world.pushCpu(1)
  expect(world.state.status).toBe('live')
})

test('a rest leaves no socket, timer or request, and a start resumes at once', async () => {
  const world = await live()
  world.connection.rest()
  const sent = world.requests.length
  await after(0)
  expect(jest.getTimerCount()).toBe(0)
  expect(world.push.channels.every(({ closed }) => closed)).toBe(true)
  await after(120_000)
  expect(world.requests).toHaveLength(sent)

  world.connection.start()
  expect(world.state).toMatchObject({ status: 'connecting', answering: false })
  await after(0)
  expect(world.state.answering).toBe(true)
  expect(world.push.channels).toHaveLength(2)
})

test('a subscription is renewed on each new socket until it is ended', async () => {
  const world = await live()
  const handler = { request: { query: 'subscription { notificationAdded }' }, next: jest.fn(), dropped: jest.fn() }
  const stop = world.connection.subscribe(handler)
  world.push.drop()
  await after(1000)
  world.push.emit('notificationAdded', 'first')
  stop()
  world.push.emit('notificationAdded', 'second')
  expect(handler.dropped).toHaveBeenCalledTimes(1)
  expect(handler.next.mock.calls).toEqual([['first']])
})

test('an API that is too old stays offline, and works once it is upgraded', async () => {
  const world = await scriptedConnection()
  world.hosts['home.test'] = machines.unraid('4.21.0')
  world.connection.start()
  await after(22_000)
  expect(world.state).toMatchObject({ status: 'offline', answering: false, failure: { kind: 'tooOld' } })
  world.hosts['home.test'] = machines.unraid('4.29.2+c39b0b26')
  await after(10_000)
  world.pushCpu(1)
  expect(world.state).toMatchObject({ status: 'live', apiVersion: '4.29.2' })
})
