import fc from 'fast-check'
import { linesWith, plainText, searchFor, spansOf, textToCopy } from './logText'

const line = (text, source = 'stdout') => ({ id: 0, cut: false, source, text })
const joined = (spans) => spans.map((span) => span.text).join('')

test.each([
  ['31', 'red'],
  ['91', 'red'],
  ['32', 'green'],
  ['33', 'amber'],
  ['36', 'blue'],
  ['38;5;208', 'amber'],
  ['38;2;40;200;90', 'green'],
  ['97;41', 'red'],
  ['2', 'faint'],
  ['30', 'strong'],
  ['97', 'strong'],
])('colour %s is drawn in an ink that can be read: %s', (code, ink) => {
  expect(spansOf(line(`\x1b[${code}mword\x1b[0m rest`))).toEqual([
    { text: 'word', ink },
    { text: ' rest', ink: 'strong' },
  ])
})

test('cursor moves, titles and bells leave nothing behind', () => {
  expect(plainText(line('\x1b[2K\x1b[?25l\x1b]0;title\x07a\tb\x1b(B\x07'))).toBe('a\tb')
})

test.each([
  [' ERROR ', 'an error here'],
  ['[warn] (1+1)', '\x1b[33m[warn]\x1b[0m  (1+1)'],
  ['can’t open “a”', `can't open "a"`],
])('a search for %j finds %j', (typed, text) => {
  expect(linesWith([line('w'), line(text), line(text, 'notice')], searchFor(typed))).toEqual([line(text)])
})

test('a match is marked across a change of colour, and colour codes are not searched', () => {
  const coloured = line('a \x1b[31mbad\x1b[0m day')
  expect(joined(spansOf(coloured, searchFor('AD D')).filter((span) => span.found))).toBe('ad d')
  expect(linesWith([coloured], searchFor('31m'))).toEqual([])
})

test('whatever the line and the search, the pieces make up the plain text', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary-ascii' }),
    fc.constantFrom('\x1b[', '\x1b[31m', '\x1b]', 'İß😀', 'aa'),
  )
  const property = fc.property(fc.array(piece), piece, (pieces, typed) => {
    const logged = line(pieces.join(''))
    expect(joined(spansOf(logged, searchFor(typed)))).toBe(plainText(logged))
    expect(plainText(logged)).not.toContain('\x1b')
  })
  fc.assert(property, { numRuns: 500 })
})

test('a copy has the plain lines, no notices, and no more than a clipboard takes', () => {
  const copy = textToCopy([line('\x1b[31ma'), line('skipped', 'notice'), line('b', 'stderr')])
  expect(copy).toEqual({ text: 'a\nb', count: 2, isAll: true })
  const long = textToCopy([...Array.from({ length: 999 }, () => line('x'.repeat(999))), line('last')])
  expect(long).toEqual({ text: expect.stringMatching(/\nlast$/), count: 250, isAll: false })
})
