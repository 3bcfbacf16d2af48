import { Linter } from 'eslint'
import { dependencies } from 'react-native/package.json'
import { HERMES_VERSION } from './hermes'
import rules from './lintRules'

const complaintsAbout = (code) =>
  new Linter().verify(code, { rules, languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } } })

test('the lists were read from the Hermes that React Native ships', () => {
  expect(dependencies['hermes-compiler']).toBe(HERMES_VERSION)
})

test.each([
  'document.title',
  'globalThis.localStorage',
  'new FinalizationRegistry(forget)',
  'names.toSorted()',
  'Object.groupBy(disks, poolOf)',
  'new Intl.RelativeTimeFormat()',
  'signal.throwIfAborted()',
  'servers.values().map(nameOf)',
  '/[a--b]/v',
  '<Row>Live</Row>',
  "<View>{' '}</View>",
])('%s is refused', (code) =>
  expect(complaintsAbout(code)).toMatchObject([{ message: expect.stringContaining('A phone lacks this') }]),
)

test.each([
  'Object.values(servers).map(nameOf)',
  '[...servers.values()].findLast(isUp)',
  'crypto.randomUUID()',
  '<Row>\n  <Text>Live</Text>\n</Row>',
])('%s is allowed', (code) => expect(complaintsAbout(code)).toEqual([]))
