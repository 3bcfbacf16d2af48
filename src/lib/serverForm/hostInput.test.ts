import fc from 'fast-check'
import { hostAndPort, origin } from '@/lib/address'
import { addressSchema } from '@/lib/serverSchema'
import { readHostInput } from './hostInput'

test.each([
  [' Tower.Local \n', { host: 'tower.local' }],
  ['tower. local', { host: 'tower.local' }],
  ['tower.local.', { host: 'tower.local' }],
  ['tower.example:8443', { host: 'tower.example', port: 8443 }],
  ['tower:8443/Main', { host: 'tower', port: 8443 }],
  ['tower:', { host: 'tower' }],
  ['“https://tower/Dashboard?tab=1#top”', { host: 'tower', port: 443, useHttps: true }],
  ['Http://192.168.1.5/login?next=a@b', { host: '192.168.1.5', port: 80, useHttps: false }],
  ['wss://tower:8443/graphql', { host: 'tower', port: 8443, useHttps: true }],
  ['192.168.001.010', { host: '192.168.1.10' }],
  ['\u202a１９２．１６８．１．５：８０８０\u202c', { host: '192.168.1.5', port: 8080 }],
  ['192-168-1-5.0a1b.myunraid.net', { host: '192-168-1-5.0a1b.myunraid.net' }],
  ['FD00:0:0:0:0:0:0:5', { host: 'fd00::5' }],
  ['[fd00::5]', { host: 'fd00::5' }],
  ['http://[FD00::5]:8080/', { host: 'fd00::5', port: 8080, useHttps: false }],
])('%j is read', (typed, read) => expect(readHostInput(typed)).toEqual(read))

test.each(
  [
    ['', /IP address or name/],
    ['https://', /IP address or name/],
    ['my tower', /no spaces/],
    ['http://one/ http://two/', /one address/],
    ['root@tower', /user name/],
    ['https://tower:secret@other/', /user name/],
    ['smb://tower', /http or https/],
    ['https//tower', /colon/],
    ['tower:0', /1 to 65535/],
    ['tower:65536', /1 to 65535/],
    ['192.168.1', /four numbers/],
    ['192.168.1.256', /four numbers/],
    ['192,168,1,5', /four numbers/],
    ['0x7f000001', /four numbers/],
    ['fe80::1%en0', /zone/],
    ['tower:80:443', /one port/],
    ['tower..local', /single dots/],
    ['\\\\tower', /letters, digits/],
    ['büro.example', /xn--/],
    ['a'.repeat(1_000_000), /too long/],
  ].map(([typed, problem]) => [typed.slice(0, 40), typed, problem]),
)('%j is refused by its cause', (_, typed, problem) => {
  expect(readHostInput(typed).problem).toMatch(problem)
})

test('an address reads the same as a URL or as host and port, in capitals and amid spaces', () => {
  const ipv6 = fc.ipV6().map((ip) => new URL(`http://[${ip}]`).hostname.slice(1, -1))
  const host = fc.oneof(fc.domain(), fc.ipV4(), ipv6)
  const addresses = fc.record({ host, port: fc.integer({ min: 1, max: 65535 }), useHttps: fc.boolean() })
  const padding = fc.string({ unit: fc.constantFrom(' ', '\n', '\t', '\u00a0', '\u200b', '\ufeff') })
  fc.assert(
    fc.property(addresses, fc.webPath(), padding, (address, path, pad) => {
      const read = (text) => readHostInput(pad + text.toUpperCase() + pad)
      expect(read(origin(address) + path)).toEqual(address)
      expect(read(hostAndPort(address))).toEqual({ host: address.host, port: address.port })
    }),
    { numRuns: 500 },
  )
})

test('whatever is accepted can be stored, and is the very host that a URL would reach', () => {
  const unit = fc.constantFrom(...'af019x.:/[]@#?\\%-_ é', '::', 'http://', '1.2.3.4')
  fc.assert(
    fc.property(fc.string({ unit }), (typed) => {
      const { host } = readHostInput(typed)
      fc.pre(host !== undefined)
      const address = addressSchema.parse({ host, port: 8443, useHttps: true })
      expect(new URL(origin(address)).origin).toBe(origin(address))
      expect(readHostInput(host)).toEqual({ host })
    }),
    { numRuns: 1000 },
  )
})
