import { createHash } from 'node:crypto'
import fc from 'fast-check'
import { Receiver, Sender } from 'ws'
import { inPieces, pieceSizes, scriptedWire } from '../../../../test/support/scriptedWire'
import { StreamSocket } from './streamSocket'

// The frames on the server's side are made and read by the ws library.
const frame = (opcode, payload = '', options = {}) =>
  Buffer.concat(Sender.frame(Buffer.from(payload), { fin: true, opcode, ...options }))

function sentOn(wire) {
  const sent = []
  const receiver = new Receiver({ isServer: true })
  for (const kind of ['message', 'pong', 'conclude']) receiver.on(kind, (value) => sent.push([kind, String(value)]))
  receiver.write(Buffer.concat(wire.written.slice(1)))
  return sent
}

/** A socket that has sent its handshake, and the answer that would accept it. */
async function opening() {
  let wire, socket
  await new Promise((resolve) => {
    wire = scriptedWire(resolve)
    const address = { host: 'tower', port: 443, useHttps: true }
    socket = new StreamSocket(async () => wire.stream, { address, path: '/graphql', protocol: 'chat', headers: {} })
  })
  const heard = []
  socket.onopen = () => heard.push('open')
  socket.onmessage = ({ data }) => heard.push(data)
  socket.onclose = ({ code }) => heard.push(code)
  const [, key] = /sec-websocket-key: (\S+)/.exec(wire.written[0])
  const proof = createHash('sha1').update(`${key}258EAFA5-E914-47DA-95CA-C5AB0DC85B11`).digest('base64')
  const lines = [
    'Upgrade: WebSocket',
    'Connection: upgrade',
    `Sec-WebSocket-Accept: ${proof}`,
    'Sec-WebSocket-Protocol: chat',
  ]
  return { wire, socket, heard, answer: `HTTP/1.1 101 Switching Protocols\r\n${lines.join('\r\n')}\r\n\r\n` }
}

async function opened() {
  const parts = await opening()
  parts.wire.receive(Buffer.from(parts.answer))
  return parts
}

const texts = fc.array(
  fc.oneof(
    { weight: 8, arbitrary: fc.string({ unit: 'binary' }) },
    fc.constantFrom(125, 126, 127, 65_535, 65_536).map((length) => 'x'.repeat(length)),
  ),
  { maxLength: 4 },
)

test('messages arrive whole, whatever the fragments, the pings between them and the packets', () =>
  fc.assert(
    fc.asyncProperty(texts, fc.nat(20), pieceSizes, async (messages, cut, sizes) => {
      const { wire, heard, answer } = await opening()
      const frames = messages
        .map((text) => Buffer.from(text))
        .flatMap((bytes) =>
          cut % 2
            ? [frame(1, bytes)]
            : [frame(1, bytes.subarray(0, cut), { fin: false }), frame(9), frame(0, bytes.subarray(cut))],
        )
      inPieces(Buffer.concat([Buffer.from(answer), ...frames]), sizes).forEach(wire.receive)
      expect(heard).toEqual(['open', ...messages])
    }),
  ))

test('what is sent is masked, and reads back the same', () =>
  fc.assert(
    fc.asyncProperty(texts, async (messages) => {
      const { wire, socket } = await opened()
      messages.forEach((message) => socket.send(message))
      expect(sentOn(wire)).toEqual(messages.map((message) => ['message', message]))
    }),
  ))

test('noise never throws, and ends in one close', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.uint8Array()), async (noise) => {
      const { wire, heard } = await opened()
      noise.forEach(wire.receive)
      wire.end()
      expect(heard.findIndex((event) => typeof event === 'number')).toBe(heard.length - 1)
    }),
    { numRuns: 500 },
  ))

test('a ping is answered, and a close is echoed and reported with its code', async () => {
  const { wire, heard } = await opened()
  wire.receive(Buffer.concat([frame(9, 'beat'), frame(8, [0x11, 0x33]), frame(1, 'too late')]))
  expect(heard).toEqual(['open', 4403])
  expect(sentOn(wire).flat()).toEqual(['pong', 'beat', 'conclude', '4403'])
})

test.each([
  ['a masked frame', frame(1, 'a', { mask: true }), 1002],
  ['a compressed frame', frame(1, 'a', { rsv1: true }), 1002],
  ['a binary frame', frame(2, 'a'), 1002],
  ['an unknown opcode', frame(11), 1002],
  ['a continuation of nothing', frame(0, 'a'), 1002],
  ['a message inside a message', Buffer.concat([frame(1, 'a', { fin: false }), frame(1, 'b')]), 1002],
  ['a split ping', frame(9, '', { fin: false }), 1002],
  ['a long ping', frame(9, 'x'.repeat(126)), 1002],
  ['text that is not UTF-8', frame(1, [0xc3, 0x28]), 1007],
  ['the head of a frame of 2^63 bytes', Buffer.from('817f8000000000000000', 'hex'), 1009],
  [
    'fragments that pass the limit together',
    Buffer.concat([frame(1, 'a', { fin: false }), Buffer.from('807f0000000001000000', 'hex')]),
    1009,
  ],
])('%s closes the socket', async (_, bytes, code) => {
  const { wire, heard } = await opened()
  wire.receive(bytes)
  expect([...heard, wire.closed]).toEqual(['open', code, true])
})

test.each([
  ['a redirect', '101 Switching Protocols', '302 Found\r\nLocation: /other\r\nContent-Length: 0'],
  ['a wrong proof', 'Accept: ', 'Accept: x'],
  ['another protocol', 'chat', 'other'],
  ['an extension that was not offered', 'chat', 'chat\r\nSec-WebSocket-Extensions: permessage-deflate'],
])('%s does not open it', async (_, right, wrong) => {
  const { wire, socket, heard, answer } = await opening()
  wire.receive(Buffer.from(answer.replace(right, wrong)))
  socket.send('the key')
  expect([...heard, wire.closed, wire.written.length]).toEqual([1006, true, 1])
})
