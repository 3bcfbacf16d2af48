import { netError } from '@/lib/net/netError'
import { agreement, secretName } from '@/lib/secrets'
import { provideServices } from '@/lib/services'
import { scriptedWire } from '../../../test/support/scriptedWire'
import { testAddress } from './testAddress'

const address = { host: 'tower', port: 443, useHttps: true }
const NETWORK = { connected: true, id: 'cellular' }
const [PINNED, SHOWN] = ['AB', 'CD'].map((pair) => Array(32).fill(pair).join(':'))
const SECRETS = {
  apiKey: 'sesame',
  [secretName.header('X-Token')]: 'sesame',
  [secretName.certificate(address)]: PINNED,
  ...agreement({}, address, NETWORK.id),
}

test.each([
  ['vouches for', async () => ({ status: 403, body: '' }), true],
  ['rejects', () => Promise.reject(netError('untrusted', address)), false],
])('a changed certificate that the system %s is shown, and receives no secret', async (_, answer, valid) => {
  const wire = scriptedWire()
  const post = jest.fn(answer)
  const connectTls = async () => ({ stream: wire.stream, fingerprint: SHOWN })
  provideServices({ sockets: { connectTls }, web: () => ({ post, close() {} }) })
  const { outcome, certificate } = await testAddress({ place: 'home', address }, SECRETS, NETWORK)
  expect([outcome.failure.reason, certificate]).toEqual(['changed', { fingerprint: SHOWN, valid }])
  expect(wire.written).toEqual([])
  expect(JSON.stringify(post.mock.calls)).not.toContain('sesame')
})
