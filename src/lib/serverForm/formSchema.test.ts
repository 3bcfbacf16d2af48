import fc from 'fast-check'
import { serverFormSchema } from './formSchema'
import { typedSecrets, typedServer } from './formValues'

const KEY = '0123456789abcdef'.repeat(4)
const SERVER = { name: 'Tower', host: 'tower', port: 443, useHttps: true, sshPort: 22, syncEnabled: true }
const TYPED = typedServer(SERVER, { apiKey: KEY })

const read = (changes) => serverFormSchema.parse({ ...TYPED, ...changes })
const faultyFields = (changes) =>
  serverFormSchema.safeParse({ ...TYPED, ...changes }).error?.issues.map(({ path }) => path.join('.'))

test.each([`"${KEY}"`, KEY.toUpperCase(), `x-api-key: ${KEY}`, `{ "x-api-key": "${KEY}" }`])(
  'the key is found in %s',
  (apiKey) => {
    expect(read({ apiKey }).apiKey).toBe(KEY)
  },
)

test('a key survives spaces, line breaks and invisible marks anywhere in it', () => {
  const gaps = fc.array(fc.constantFrom('', '', ' ', '\r\n', '\t', '\u200b', '\u00a0'), {
    minLength: 64,
    maxLength: 64,
  })
  fc.assert(
    fc.property(gaps, (between) => read({ apiKey: between.map((gap, at) => gap + KEY[at]).join('') }).apiKey === KEY),
  )
})

test('a password is kept to the letter, but for a pasted line break', () => {
  const passwords = fc.string({ unit: 'grapheme' }).map((text) => ` "${text}" `)
  fc.assert(
    fc.property(passwords, (password) => {
      const { ssh } = read({ ssh: { user: ' Root ', password: `${password}\r\n`, key: '', port: ' 2222 ' } })
      expect(ssh).toEqual({ user: 'root', password, key: '', port: 2222 })
    }),
  )
})

test('an empty port is the scheme’s own, and an address that is switched off is not read', () => {
  const { home, away } = read({
    home: { ...TYPED.home, port: '', useHttps: false },
    away: { ...TYPED.away, host: '?!' },
  })
  expect([home, away]).toEqual([{ host: 'tower', port: 80, useHttps: false }, undefined])
})

test('a pasted header line is split, an empty row is dropped, and a removed header is deleted', () => {
  const input = read({
    headers: [
      { name: 'Authorization: Basic a:b', value: '' },
      { name: '', value: '' },
    ],
  })
  expect(typedSecrets(input, { 'header:X-Old': 'gone' })).toStrictEqual({
    apiKey: KEY,
    'header:Authorization': 'Basic a:b',
    'header:X-Old': undefined,
    sshKey: undefined,
    sshPassword: undefined,
  })
})

test.each([
  [{ apiKey: ' ' }, 'apiKey'],
  [{ apiKey: 'a'.repeat(2001) }, 'apiKey'],
  [{ home: { ...TYPED.home, port: '4e2' } }, 'home.port'],
  [{ away: { ...TYPED.away, inUse: true } }, 'away.host'],
  [{ ssh: { ...TYPED.ssh, password: 'secret' } }, 'ssh.user'],
  [{ ssh: { ...TYPED.ssh, user: 'root@tower' } }, 'ssh.user'],
  [{ headers: [{ name: 'X Token', value: 'a' }] }, 'headers.0.name'],
  [{ headers: [{ name: 'Content-Length', value: '0' }] }, 'headers.0.name'],
  [{ headers: [{ name: 'X-Token', value: '' }] }, 'headers.0.value'],
  [{ headers: [{ name: 'X-Token', value: 'a\r\nHost: other' }] }, 'headers.0.value'],
  [{ headers: ['X-Token', 'x-token'].map((name) => ({ name, value: 'a' })) }, 'headers.1.name'],
])('case %# gets one message, under its own field', (changes, field) => expect(faultyFields(changes)).toEqual([field]))
