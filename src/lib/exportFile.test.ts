import fc from 'fast-check'
import { readExport, writeExport } from './exportFile'
import { FailureError } from './failure'
import { DEFAULT_SETTINGS } from './settingsSchema'

const TIME = '2027-01-07T12:00:00.000Z'
const SERVER = {
  ...{ id: '7b0c6a52-0d0e-4c57-9d0f-3f6f1f0c2a11', name: 'Türmchen', sortOrder: 0, syncEnabled: true },
  ...{ host: 'tower.lan', port: 443, useHttps: true, sshUser: 'root', sshPort: 2222, createdAt: TIME, updatedAt: TIME },
  away: { host: 'fd7a::1', port: 80, useHttps: false },
}
const SETTINGS = { tempUnit: 'F', pollSeconds: 10, theme: 'dark', terminalFontSize: 15 }

const bytes = (text) => new TextEncoder().encode(text)
const { text } = writeExport([{ ...SERVER, lastSeenAt: TIME, apiKey: 'secret' }], { ...DEFAULT_SETTINGS, ...SETTINGS })
const edited = (change) => bytes(JSON.stringify({ ...JSON.parse(text), ...change }))

test('an export is versioned, and holds only what is on the allow-list', () => {
  expect(JSON.parse(text)).toEqual({ app: 'belfry', version: 1, servers: [SERVER], settings: SETTINGS })
})

test.each([
  ['as written', bytes(text)],
  ['with a BOM and CRLF', bytes(`\uFEFF${text.replaceAll('\n', '\r\n')}`)],
  ['with times in another zone', bytes(text.replaceAll(TIME, '2027-01-07 17:30:00+05:30'))],
  ['with tabs and blank lines', bytes(`\n\n${text.replaceAll('  ', '\t')}\n\n`)],
  [
    'with fields that do not belong',
    edited({ servers: [{ ...SERVER, apiKey: 'x' }], settings: { ...SETTINGS, appLock: false } }),
  ],
])('it reads the same %s', (_, file) => {
  expect(readExport(file)).toEqual({ servers: [SERVER], settings: SETTINGS })
})

test.each([
  ['over 1 MB', 'tooLarge'],
  ['is empty', bytes('\uFEFF\r\n')],
  ['not UTF-8', Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['not UTF-8', Buffer.from(text, 'latin1')],
  ['cut short', bytes(text.slice(0, 200))],
  ['not a Belfry export', bytes('[]')],
  ['from a newer Belfry', edited({ version: 2, servers: 'another shape' })],
  ['"servers" is missing', edited({ servers: undefined })],
  ['server 2 is missing or not valid', edited({ servers: [SERVER, null] })],
  ['"port" of server 1', edited({ servers: [{ ...SERVER, port: 70000 }] })],
  ['"away.host" of server 1', edited({ servers: [{ ...SERVER, away: { ...SERVER.away, host: 'a@b/c' } }] })],
  ['"pollSeconds" is missing or not valid', edited({ settings: { ...SETTINGS, pollSeconds: 1 } })],
  ['"version" is missing or not valid', edited({ version: '1' })],
  ['more than 200 servers', edited({ servers: Array(201).fill(SERVER) })],
  ['the same "id"', edited({ servers: [SERVER, SERVER] })],
])('a refusal names the cause: %s', (cause, file) => {
  expect(() => readExport(file)).toThrow(cause)
})

test('any name comes back as it was', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 1, maxLength: 20 }), (name) => {
      const file = writeExport([{ ...SERVER, name }], DEFAULT_SETTINGS)
      expect(readExport(bytes(file.text)).servers[0].name).toBe(name)
    }),
  )
})

test('a file with bytes changed is either valid or refused in words', () => {
  fc.assert(
    fc.property(fc.nat(text.length - 4), fc.uint8Array({ minLength: 1, maxLength: 4, max: 140 }), (place, noise) => {
      const file = bytes(text)
      file.set(noise, place)
      try {
        expect(readExport(file).servers).toHaveLength(1)
      } catch (error) {
        expect(error).toBeInstanceOf(FailureError)
      }
    }),
    { numRuns: 500 },
  )
})
