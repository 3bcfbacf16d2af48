import fc from 'fast-check'
import { createByteStream } from '@/lib/net/byteStream'
import { openRfbLine } from './rfbLine'

function setUp() {
  const wire = { write: jest.fn(), close: jest.fn() }
  const server = createByteStream(wire)
  const [posted, ends] = [[], []]
  const post = ({ type, data }) => type === 'bytes' && posted.push(Buffer.from(data, 'base64'))
  return { wire, server, posted, ends, line: openRfbLine(server.stream, post, (end) => ends.push(end)) }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => expect(jest.getTimerCount()).toBe(0))

test('every byte reaches the page in order, eight messages at a time, before a close is reported', () => {
  const chunk = fc.tuple(fc.constantFrom(1, 40, 200_000), fc.nat(255)).map(([size, byte]) => Buffer.alloc(size, byte))
  fc.assert(
    fc.property(fc.array(fc.option(chunk, { freq: 3 }), { maxLength: 40, size: 'max' }), (steps) => {
      const { server, line, posted, ends } = setUp()
      let consumed = 0
      const consume = () => consumed < posted.length && (consumed++, line.hear({ type: 'consumed' }))
      line.hear({ type: 'connected' })
      for (const step of steps) {
        if (step) server.receive(step)
        else consume()
        expect(posted.length - consumed).toBeLessThanOrEqual(8)
      }
      server.end()
      for (; consumed < posted.length; consume()) expect(ends).toEqual([])
      expect(Buffer.concat(posted).equals(Buffer.concat(steps.filter(Boolean)))).toBe(true)
      expect(ends).toEqual(['dropped'])
    }),
  )
})

test('a refusal that comes with a hang-up is a refusal', () => {
  const { server, line, ends } = setUp()
  server.receive(Buffer.from('no'))
  server.end()
  for (const type of ['refused', 'failed', 'consumed']) line.hear({ type })
  expect(ends).toEqual(['refused'])
})

test('a port that stays silent is given up', () => {
  const { wire, ends } = setUp()
  jest.advanceTimersByTime(15_000)
  expect(ends).toEqual([{ message: 'No VNC server answered on that port.' }])
  expect(wire.close).toHaveBeenCalledTimes(1)
})

test('a flood that the page cannot take ends the connection', () => {
  const { server, wire, ends } = setUp()
  const mebibyte = Buffer.alloc(1024 * 1024)
  for (let sent = 0; sent < 100; sent++) server.receive(mebibyte)
  expect(ends).toEqual([{ message: expect.stringContaining('more than 40 MiB') }])
  expect(wire.close).toHaveBeenCalledTimes(1)
})
