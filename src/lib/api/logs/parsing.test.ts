import fc from 'fast-check'
import { LINE_LIMIT_BYTES } from '@/lib/logBuffer'
import { parseStamped } from './containerLog'
import { createLineSplitter } from './lineStream'

const anyLine = fc.string({ unit: 'grapheme' })

test('lines come out whole wherever the bytes are split', () => {
  const property = fc.property(fc.array(anyLine), fc.integer({ min: 1, max: 9 }), (lines, size) => {
    const bytes = Buffer.from(lines.map((line) => `${line}\n`).join('') + 'unfinished')
    const splitter = createLineSplitter()
    const read = []
    for (let at = 0; at < bytes.length; at += size) read.push(...splitter.take(bytes.subarray(at, at + size)))
    expect([read, splitter.end()]).toEqual([lines, ['unfinished']])
  })
  fc.assert(property)
})

test('a line with no end is not kept whole, and spoils no other', () => {
  const splitter = createLineSplitter()
  for (let piece = 0; piece < 300; piece++) splitter.take(Buffer.alloc(32_768, 'x'))
  const [long, next] = splitter.take(Buffer.from('\nnext\n'))
  expect(long.length).toBeGreaterThan(LINE_LIMIT_BYTES)
  expect(long.length).toBeLessThan(LINE_LIMIT_BYTES + 100)
  expect(next).toBe('next')
})

test('a stamped line gives back its time and its text', () => {
  const property = fc.property(fc.nat(), fc.nat(999_999), anyLine, (seconds, nanos, text) => {
    const ms = seconds * 1000 + 999
    const stamp = new Date(ms).toISOString().replace('Z', `${String(nanos).padStart(6, '0')}Z`)
    const parsed = parseStamped(`${stamp} ${text}`)
    expect([Math.floor(parsed.at), parsed.text]).toEqual([ms, text])
  })
  fc.assert(property)
  expect(parseStamped('2027-01-07T13:00:00.000000000+01:00 x').at).toBe(Date.UTC(2027, 0, 7, 12))
})

test.each(['', 'Error response from daemon: No such container', '2027-19-07T12:00:00.000000000Z x'])(
  '"%s" is no line of a log',
  (line) => expect(parseStamped(line)).toBeUndefined(),
)
