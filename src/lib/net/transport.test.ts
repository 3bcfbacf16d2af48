import fc from 'fast-check'
import { attempt } from '@/lib/failure'
import { provideServices } from '@/lib/services'
import { scriptedWire } from '../../../test/support/scriptedWire'
import { createTransport } from './transport'

const ADDRESS = { host: 'tower', port: 443, useHttps: true }
const PIN = Array(32).fill('AB').join(':')
const REPLY = 'HTTP/1.1 200 OK\r\nConnection: close\r\nContent-Length: 0\r\n\r\n'

/** Each connection shows the next fingerprint. */
function showing(...fingerprints) {
  const wires = []
  const web = jest.fn(() => ({ post: jest.fn(), openSocket: jest.fn() }))
  const connectTls = async () => {
    wires.push(scriptedWire((wire) => wire.receive(Buffer.from(REPLY))))
    return { stream: wires.at(-1).stream, fingerprint: fingerprints.shift() }
  }
  provideServices({ sockets: { connectTls }, web })
  return { wires, web }
}

const post = (transport, headers = {}) =>
  attempt(() => transport.post('/graphql', { headers, body: '', signal: new AbortController().signal }))

test.each([
  ['another certificate', PIN.replace('AB', 'CD'), 'changed'],
  ['no fingerprint', undefined, 'handshake'],
  ['an empty fingerprint', '', 'handshake'],
])('a later connection with %s receives no byte, by any route', async (_, fingerprint, reason) => {
  const { wires, web } = showing(PIN.toLowerCase(), fingerprint, fingerprint)
  const transport = createTransport(ADDRESS, PIN)
  expect((await post(transport)).ok).toBe(true)
  expect((await post(transport)).failure).toMatchObject({ kind: 'certificate', reason })
  await new Promise((resolve) => (transport.openSocket('/graphql', 'chat', {}).onclose = resolve))
  expect(wires.slice(1)).toMatchObject(Array(2).fill({ written: [], closed: true }))
  expect(web).not.toHaveBeenCalled()
})

test('an empty pin matches nothing', async () => {
  showing('')
  expect((await post(createTransport(ADDRESS, ''))).failure.kind).toBe('certificate')
})

test('a header is one line on the wire, or the request is refused', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'B', '-', 'c', 'd', ':', ' ', '\r', '\n', '\0', '\u010a'),
    maxLength: 4,
  })
  return fc.assert(
    fc.asyncProperty(text, text, async (name, value) => {
      const { wires } = showing(PIN)
      const { ok } = await post(createTransport(ADDRESS, PIN), { [name]: value })
      const lines = wires.flatMap(({ written }) => written[0].toString('ascii').split(/\r\n|[\r\n\0]/))
      expect(lines.slice(2, -3)).toEqual(ok ? [`${name}: ${value}`] : [])
    }),
    { numRuns: 300 },
  )
})

test('the system route refuses such a header too, without quoting it', async () => {
  const { web } = showing()
  const transport = createTransport(ADDRESS, undefined)
  const headers = { 'x-token': 'sesame\r\nx-more: 1' }
  expect((await post(transport, headers)).failure.message).not.toContain('sesame')
  expect(() => transport.openSocket('/graphql', 'chat', headers)).toThrow('cannot be sent')
  for (const call of Object.values(web.mock.results[0].value)) expect(call).not.toHaveBeenCalled()
})
