import fc from 'fast-check'
import { TerminalFeed } from './terminalFeed'

function setUp() {
  const sent = []
  const feed = new TerminalFeed(({ type, data }) => sent.push({ type, bytes: Buffer.from(data, 'base64') }))
  const credit = { bytes: 0 }
  const add = (bytes) => feed.add(Buffer.from(bytes), () => (credit.bytes += bytes.length))
  return { feed, sent, credit, add, texts: () => sent.map(({ bytes }) => `${bytes}`) }
}

test('output goes at once while the page keeps up, and is gathered while it does not', () => {
  const { feed, add, texts, credit } = setUp()
  for (const letter of 'abcdefghijk') add(letter)
  expect([texts(), credit.bytes]).toEqual([[...'abcdefgh'], 0])
  feed.drawn()
  expect([texts(), credit.bytes]).toEqual([[...'abcdefgh', 'ijk'], 1])
})

test('every byte arrives once and in order, and is credited once', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.uint8Array(), { freq: 3 }), { size: 'medium' }), (steps) => {
      const { feed, add, sent, credit } = setUp()
      for (const step of [...steps, ...steps.map(() => null)]) {
        if (step) add(step)
        else feed.drawn()
      }
      const all = Buffer.concat(steps.filter(Boolean))
      expect(Buffer.concat(sent.map(({ bytes }) => bytes))).toEqual(all)
      expect(credit.bytes).toBe(all.length)
    }),
  )
})

test('a page that replaces a killed one gets the latest 256 KB, and the flow goes on', () => {
  const { feed, add, sent, credit } = setUp()
  for (let count = 0; count < 1000; count++) {
    feed.drawn()
    add(`${count}`.padStart(1024))
  }
  feed.restore()
  const { type, bytes } = sent.at(-1)
  expect([type, bytes.length, `${bytes}`.slice(-3)]).toEqual(['restore', 256 * 1024, '999'])
  expect(credit.bytes).toBe(1000 * 1024)
})
