import { memoryLink } from '../../test/support/memoryLink'
import { TEST_LOGIN } from '../testLogin'
import { answerRequest, refuseUpgrade } from './graphql/http'
import { Unraid } from './unraid'

const NAME = '{ vars { name } }'

let server
beforeEach(() => {
  jest.useFakeTimers()
  server = new Unraid()
})
afterEach(async () => {
  await server.powerOff()
  expect(jest.getTimerCount()).toBe(0)
  jest.useRealTimers()
})

const post = (query, headers) =>
  answerRequest(server, { headers: { 'x-api-key': TEST_LOGIN.adminKey, ...headers }, body: JSON.stringify({ query }) })
const resultOf = async (query) => JSON.parse((await post(query)).body)

test.each([
  [{ httpStatus: 401 }, { status: 401 }],
  [{ redirectTo: 'https://tower.invalid/graphql' }, { status: 302, location: 'https://tower.invalid/graphql' }],
  [{ requiredHeader: { name: 'X-Proxy', value: 'yes' } }, { status: 403 }],
  [{ apiStopped: true }, { status: 200, body: expect.stringContaining('Graphql is offline.') }],
])('%j turns away requests and sockets alike', async (faults, reply) => {
  server.faults = faults
  expect([await post(NAME), refuseUpgrade(server, { headers: {} })]).toMatchObject([reply, reply])
})

test("a proxy's header lets a request through, and is logged", async () => {
  server.faults.requiredHeader = { name: 'X-Proxy', value: 'yes' }
  expect((await post(NAME, { 'x-proxy': 'yes' })).status).toBe(200)
  expect(server.requests).toMatchObject([{ via: 'http', query: NAME, headers: { 'x-proxy': 'yes' } }])
})

test('a field that hangs answers once it is released', async () => {
  const answered = jest.fn()
  server.faults.hang = ['Query.vars']
  const reply = resultOf(NAME).then(answered)
  await jest.advanceTimersByTimeAsync(60_000)
  expect(answered).not.toHaveBeenCalled()
  server.release()
  await reply
  expect(answered).toHaveBeenCalledWith({ data: { vars: { name: 'Tower' } } })
})

test("an id's prefix changes with the server's name", async () => {
  const firstId = async () =>
    (await resultOf('{ docker { containers { id } } }')).data.docker.containers[0].id.split(':')
  const [prefix, id] = await firstId()
  server.state.name = 'Attic'
  expect(prefix).toHaveLength(64)
  expect(server.state.docker.containers.map((container) => container.id)).toContain(id)
  expect(await firstId()).toEqual([expect.not.stringContaining(prefix), id])
})

test('a reboot cuts the socket, and the server comes back by itself', async () => {
  const [next, dropped] = [jest.fn(), jest.fn()]
  memoryLink(server).subscribe({
    request: { query: 'subscription { systemMetricsCpu { percentTotal } }' },
    next,
    dropped,
  })
  await jest.advanceTimersByTimeAsync(3500)
  await server.reboot(5000)
  expect([next.mock.calls.length, dropped.mock.calls.length, server.reachable]).toEqual([3, 1, false])
  await jest.advanceTimersByTimeAsync(5000)
  expect([server.reachable, server.state.bootedAt, server.subscriptions]).toEqual([true, Date.now(), []])
})
