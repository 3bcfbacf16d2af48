import { execFileSync } from 'node:child_process'
import fc from 'fast-check'
import { sh } from './shell'

/** The words that a real sh makes of these values. */
const wordsOf = (values) =>
  execFileSync('sh', ['-c', sh`printf '%s\\0' start ${values}`.shellText], { encoding: 'utf8' })
    .split('\0')
    .slice(1, -1)

test('a name that looks like a command stays a name', () => {
  const names = [
    'a; echo b',
    '$(id)',
    '`id`',
    "it's",
    "'; echo b; '",
    '$HOME',
    '*',
    '~',
    'a\nb',
    '\\',
    '',
    ' ',
    "$'x'",
    '$&',
  ]
  expect(wordsOf(names)).toEqual(names)
})

test('any text reaches a real sh as exactly one word', () => {
  const unit = fc.oneof(fc.constantFrom(...'\'"\\$`;&|(){}*?!#~ \n\t'), fc.string({ unit: 'grapheme', maxLength: 1 }))
  const texts = fc.array(fc.string({ unit }), { minLength: 20, maxLength: 40 })
  fc.assert(
    fc.property(texts, (values) => void expect(wordsOf(values)).toEqual(values)),
    { numRuns: 25 },
  )
})

test('a nested command is not quoted again, and a number is a word', () => {
  expect(sh`${sh`tail -n ${5}`} | grep ${'a b'}`.shellText).toBe("tail -n '5' | grep 'a b'")
})

test('a NUL, which would cut the command short, is refused', () => {
  expect(() => sh`echo ${'a\0b'}`).toThrow('NUL')
})
