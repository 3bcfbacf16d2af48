import fc from 'fast-check'
import { keystrokesBetween, keyText, pasteable, withCtrl } from './keys'

test('arrows take the form that the program asked for', () => {
  expect([keyText('Up', false), keyText('Up', true), keyText('|', true)]).toEqual(['\x1b[A', '\x1bOA', '|'])
})

test.each([
  ['c', '\x03'],
  ['C', '\x03'],
  ['[', '\x1b'],
  ['|', '\x1c'],
  [' ', '\0'],
  ['\x1bOD', '\x1b[1;5D'],
  ['1', '1'],
  ['é', 'é'],
  ['word', 'word'],
])('Ctrl with %j sends %j', (key, sent) => expect(withCtrl(key)).toBe(sent))

test("however a keyboard rewrites the word under way, the shell's line ends up the same", () => {
  const content = fc.string({ unit: fc.constantFrom('l', 's', 'é', '日', '😀', '😁') })
  fc.assert(
    fc.property(fc.array(content, { minLength: 1 }), (contents) => {
      const line = []
      for (const key of contents.map((text, at) => keystrokesBetween(contents[at - 1] ?? '', text)).join('')) {
        if (key === '\x7f') line.pop()
        else line.push(key)
      }
      expect(line.join('')).toBe(contents.at(-1))
    }),
  )
})

test('a field that only grows sends what was added, as a keyboard would', () => {
  expect(keystrokesBetween('ls', 'ls')).toBe('')
  expect(keystrokesBetween('ls', 'ls\xa0-l\n')).toBe(' -l\r')
})

test('a paste keeps its text and lines, and loses every other control character', () => {
  expect(pasteable('a\tb\r\n👩‍💻\x1b[201~\x03\x9b')).toBe('a\tb\r\n👩‍💻[201~')
})
