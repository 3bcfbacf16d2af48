import { fetch } from 'expo/fetch'
import { attempt } from '@/lib/failure'
import { web } from './web'

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }))

const transport = web({ host: 'fd00::5', port: 8443, useHttps: true })
const post = () =>
  attempt(() => transport.post('/graphql', { headers: {}, body: '{}', signal: new AbortController().signal }))

function answer(status, headers, chunks) {
  const read = async () => ({ value: chunks.shift() })
  fetch.mockResolvedValue({ status, headers: new Map(Object.entries(headers)), body: { getReader: () => ({ read }) } })
}

test('a redirect comes back unfollowed, and a character may span chunks', async () => {
  answer(302, { location: '/other' }, [Uint8Array.of(), Uint8Array.of(0xc3), Uint8Array.of(0xa9)])
  expect((await post()).value).toEqual({ status: 302, location: '/other', body: 'é' })
  expect(fetch.mock.lastCall).toMatchObject([
    'https://[fd00::5]:8443/graphql',
    { redirect: 'manual', credentials: 'omit' },
  ])
})

test.each([
  ['announced', { 'content-length': `${2 ** 30}` }, 40],
  ['unannounced', {}, 7],
])('an %s reply past the limit is refused, and its download stopped', async (_, headers, unread) => {
  const chunks = Array(40).fill(new Uint8Array(2 ** 20))
  answer(200, headers, chunks)
  expect((await post()).failure.message).toContain('more than 32 MB')
  expect([chunks.length, fetch.mock.lastCall[1].signal.aborted]).toEqual([unread, true])
})

test('a body that ends early is a lost connection', async () => {
  answer(200, { 'content-length': '9' }, [Uint8Array.of(123)])
  expect((await post()).failure.reason).toBe('dropped')
})

test('a socket carries its headers, and one that opens after its close is closed again', () => {
  const native = { close: jest.fn() }
  globalThis.WebSocket = jest.fn(() => native)
  const socket = Object.assign(transport.openSocket('/graphql', 'chat', { 'x-token': 'a' }), { onopen: jest.fn() })
  expect(WebSocket).toHaveBeenCalledWith('wss://[fd00::5]:8443/graphql', 'chat', { headers: { 'x-token': 'a' } })
  socket.close()
  native.onopen()
  expect(native.close).toHaveBeenCalledTimes(2)
  expect(socket.onopen).not.toHaveBeenCalled()
})
