import { KEPT_LINES, LINE_LIMIT_BYTES, LogBuffer } from './logBuffer'

function linesOf(entries) {
  const buffer = new LogBuffer()
  entries.forEach((entry) => buffer.add([{ source: 'stdout', ...entry }]))
  return buffer.lines()
}

test('keeps the newest lines', () => {
  const lines = linesOf(Array.from({ length: 25_000 }, (_, at) => ({ text: String(at) })))
  expect([lines.length, lines[0].text, lines.at(-1).text]).toEqual([KEPT_LINES, '15000', '24999'])
})

test('cuts a line at the limit in bytes, between characters', () => {
  const full = 'x'.repeat(LINE_LIMIT_BYTES)
  expect(linesOf([{ text: full }, { text: `${full}y` }, { text: '€'.repeat(6000) }])).toMatchObject([
    { text: full, cut: false },
    { text: full, cut: true },
    { text: '€'.repeat(5461), cut: true },
  ])
})

test('orders by time, and by arrival within one moment', () => {
  const entries = Object.entries({ a: 1, c: 3, d: 3, b: 2 }).map(([text, at]) => ({ text, at }))
  expect(linesOf(entries).map((line) => line.text)).toEqual(['a', 'b', 'c', 'd'])
})

test.each([
  ['from a terminal\r', 'from a terminal'],
  ['10%\r50%\r100%\r', '100%'],
  ['\r', ''],
])('shows %j as %j', (text, shown) => expect(linesOf([{ text }])[0].text).toBe(shown))
