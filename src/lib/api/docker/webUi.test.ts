import fc from 'fast-check'
import { webUiUrlFor } from './webUi'

const pattern = 'http://[IP]:[PORT:80]/web'
const ports = [
  { privatePort: 80, publicPort: 9999, type: 'UDP' },
  { privatePort: 80, publicPort: 8080, type: 'TCP' },
]
const fromApi = 'http://192.168.1.10:8080/web'

test.each([
  ['the address in use', { host: '100.64.0.7' }, 'http://100.64.0.7:8080/web'],
  ['an IPv6 address', { host: 'fd00::5' }, 'http://[fd00::5]:8080/web'],
  ['a tailnet name', { host: 'tower.tail1234.ts.net' }, 'http://tower.tail1234.ts.net:8080/web'],
  ["the LAN address behind a proxy's name", { host: 'unraid.example.com' }, fromApi],
  ["the container's own address and port", { host: 'tower', ownIp: '192.168.1.53' }, 'http://192.168.1.53:80/web'],
  ['a fixed address as typed', { host: 'tower', pattern: ' HTTPS://photos.example/ ' }, 'https://photos.example/'],
])('opens %s', (_case, facts, expected) => {
  expect(webUiUrlFor({ pattern, ports, fromApi, ...facts })).toBe(expected)
})

test('gives nothing but http and https', () => {
  const scheme = fc.constantFrom(
    'javascript:',
    'tel:',
    'intent://',
    'file:///',
    '//',
    'http:',
    'http://',
    'https://',
    '',
  )
  fc.assert(
    fc.property(scheme, fc.string(), (start, rest) => {
      const url = webUiUrlFor({ pattern: start + rest, fromApi: start + rest, host: 'tower', ports })
      expect(url ?? 'http://none').toMatch(/^https?:\/\/\S+$/)
    }),
  )
})
