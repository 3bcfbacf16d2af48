import fc from 'fast-check'
import { attempt } from '@/lib/failure'
import { SIZE_LIMITS } from '@/lib/net/limits'
import { inPieces, pieceSizes, scriptedWire, settle } from '../../../../test/support/scriptedWire'
import { HttpClient } from './httpClient'

const sized = (body, more = '') => `HTTP/1.1 200 OK\r\n${more}Content-Length: ${Buffer.byteLength(body)}\r\n\r\n${body}`
const CHUNKED = 'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n'
const chunk = (bytes) => Buffer.concat([Buffer.from(`${bytes.length.toString(16)}\r\n`), bytes, Buffer.from('\r\n')])
const chunked = (body, sizes) =>
  Buffer.concat([Buffer.from(CHUNKED), ...[...inPieces(Buffer.from(body), sizes), Buffer.alloc(0)].map(chunk)])
const says = (text) => (wire) => wire.receive(Buffer.from(text))
const saysAndLeaves = (text) => (wire) => {
  says(text)(wire)
  wire.end()
}
const replies = fc
  .tuple(fc.string({ unit: 'grapheme', size: 'medium' }), fc.option(pieceSizes, { freq: 2 }))
  .map(([body, sizes]) => ({ body, bytes: sizes ? chunked(body, sizes) : Buffer.from(sized(body)) }))

function clientOf(answer) {
  const wires = []
  const dial = async () => wires[wires.push(scriptedWire(answer)) - 1].stream
  const client = new HttpClient({ host: 'fd00::5', port: 8443, useHttps: true }, dial)
  const post = (signal = new AbortController().signal) =>
    attempt(() => client.post('/graphql', { headers: { 'x-api-key': 'key' }, body: 'é', signal }))
  return { client, wires, post }
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }))
afterEach(() => jest.useRealTimers())

test('a request names its host and counts its body in bytes', async () => {
  const { wires, post } = clientOf(says(sized('')))
  await post()
  expect(wires[0].written.join('')).toBe(
    'POST /graphql HTTP/1.1\r\nhost: [fd00::5]:8443\r\nx-api-key: key\r\ncontent-length: 2\r\n\r\né',
  )
})

test('a reply reads the same however it is cut into packets', () =>
  fc.assert(
    fc.asyncProperty(replies, pieceSizes, async ({ body, bytes }, sizes) => {
      const { post } = clientOf((wire) => inPieces(bytes, sizes).forEach(wire.receive))
      expect((await post()).value).toEqual({ status: 200, body })
    }),
  ))

test('a reply that is cut short anywhere is a lost connection, and is not asked for again', () =>
  fc.assert(
    fc.asyncProperty(replies, fc.nat(), async ({ bytes }, cut) => {
      const { wires, post } = clientOf(saysAndLeaves(bytes.subarray(0, cut % bytes.length)))
      expect((await post()).failure).toMatchObject({ kind: 'unreachable', reason: 'dropped' })
      expect(wires.flatMap(({ written }) => written)).toHaveLength(1)
    }),
  ))

test('a damaged reply ends in an answer or a named failure', () =>
  fc.assert(
    fc.asyncProperty(replies, fc.nat(), fc.uint8Array({ minLength: 1 }), async ({ bytes }, at, noise) => {
      const damaged = Buffer.from(bytes)
      Buffer.from(noise).copy(damaged, at % damaged.length)
      const { wires, post } = clientOf(saysAndLeaves(damaged))
      expect([undefined, 'notUnraid', 'badReply', 'unreachable']).toContain((await post()).failure?.kind)
      expect(wires).toHaveLength(1)
    }),
    { numRuns: 500 },
  ))

test.each([
  ['an interim reply is skipped', `HTTP/1.1 103 Early Hints\r\n\r\n${sized('late')}`, { status: 200, body: 'late' }],
  ['a body with no length ends with the connection', 'HTTP/1.0 200 OK\r\n\r\nold', { status: 200, body: 'old' }],
  ['a large body may come in one piece', sized('x'.repeat(200_000)), { status: 200, body: 'x'.repeat(200_000) }],
  [
    'a redirect is not followed',
    'HTTP/1.1 307 Moved\r\nLOCATION: /new\r\n\r\n',
    { status: 307, location: '/new', body: '' },
  ],
])('%s', async (_, text, reply) => {
  const { wires, post } = clientOf(saysAndLeaves(text))
  expect((await post()).value).toEqual(reply)
  expect(wires).toHaveLength(1)
})

test.each([
  ['announced', says(`HTTP/1.1 200 OK\r\nContent-Length: ${SIZE_LIMITS.reply + 1}\r\n\r\n`)],
  ['endless', (wire) => [Buffer.from(CHUNKED), ...Array(33).fill(chunk(Buffer.alloc(2 ** 20)))].forEach(wire.receive)],
])('an %s reply past the limit is refused before its end', async (_, answer) => {
  const { wires, post } = clientOf(answer)
  expect((await post()).failure).toEqual({ kind: 'badReply', message: expect.stringContaining('more than 32 MB') })
  expect(wires[0].closed).toBe(true)
})

test('endless headers are refused', async () => {
  const { post } = clientOf(says(`HTTP/1.1 200 OK\r\n${'X-More: 1\r\n'.repeat(7000)}`))
  expect((await post()).failure.kind).toBe('notUnraid')
})

test.each([
  ['is used again', '', () => {}, 1],
  ['is left when the server says close', 'Connection: close\r\n', () => {}, 2],
  [
    'is left before the time-out that the server states',
    'Keep-Alive: timeout=5\r\n',
    () => jest.advanceTimersByTime(4000),
    2,
  ],
  ['is left after a sleep in which no timer ran', '', () => jest.setSystemTime(Date.now() + 60_000), 2],
  ['is left once the server has hung up', '', (wire) => wire.end(), 2],
  ['is left when the server speaks unasked', '', says('HTTP/1.1 408 Timeout\r\n'), 2],
])('an idle connection %s', async (_, header, meanwhile, connections) => {
  const { client, wires, post } = clientOf(says(sized('fine', header)))
  await post()
  meanwhile(wires[0])
  expect((await post()).value.body).toBe('fine')
  client.close()
  expect(wires.map(({ closed }) => closed)).toEqual(Array(connections).fill(true))
  expect(jest.getTimerCount()).toBe(0)
})

test('a request whose reused connection drops is not sent again', async () => {
  const { wires, post } = clientOf((wire) => (wire.written.length === 1 ? says(sized(''))(wire) : wire.end()))
  await post()
  expect((await post()).failure.reason).toBe('dropped')
  expect(wires.map(({ written }) => written.length)).toEqual([2])
})

test.each([
  ['while connecting is never sent', async () => {}, 0],
  ['while waiting hangs up', settle, 1],
])('a request that is given up %s', async (_, wait, writes) => {
  const { wires, post } = clientOf()
  const controller = new AbortController()
  const waited = wait().then(() => controller.abort())
  const [result] = await Promise.all([post(controller.signal), waited])
  expect(result.failure.kind).toBe('timeout')
  expect([wires[0].written.length, wires[0].closed]).toEqual([writes, true])
})
