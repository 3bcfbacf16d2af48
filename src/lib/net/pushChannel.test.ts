import { once } from 'node:events'
import { WebSocketServer } from 'ws'
import { provideServices } from '@/lib/services'
import { nodeNetServices } from '../../../test/support/nodeNet'
import { SIZE_LIMITS } from './limits'
import { openPushChannel } from './pushChannel'
import { createTransport } from './transport'

let server, net, connections

beforeEach(async () => {
  provideServices((net = nodeNetServices()))
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 })
  connections = 0
  server.on('connection', () => connections++)
  await once(server, 'listening')
})

afterEach(() => {
  server.clients.forEach((client) => client.terminate())
  server.close()
})

function subscribeOn(openSocket) {
  const channel = openPushChannel({ serverId: 'a', openSocket, connectionParams: { 'x-api-key': 'key' } })
  const heard = []
  const dropped = new Promise((resolve) => {
    channel.subscribe('a', {
      request: { query: 'subscription { cpu }' },
      next: (payload) => heard.push(payload),
      dropped: () => resolve(heard.push('dropped')),
    })
  })
  return { channel, heard, dropped }
}

function subscribe() {
  const transport = createTransport({ host: '127.0.0.1', port: server.address().port, useHttps: false }, undefined)
  return subscribeOn((protocol) => transport.openSocket('/graphql', protocol, { 'x-proxy': 'token' }))
}

async function accept() {
  const [peer, upgrade] = await once(server, 'connection')
  const read = async () => JSON.parse((await once(peer, 'message'))[0])
  const init = await read()
  peer.send(JSON.stringify({ type: 'connection_ack' }))
  const { id } = await read()
  return { peer, upgrade, init, send: (type, payload) => peer.send(JSON.stringify({ id, type, payload })) }
}

test('the key goes in the first message, and extra headers on the upgrade', async () => {
  subscribe()
  const { init, upgrade } = await accept()
  expect(init).toEqual({ type: 'connection_init', payload: { 'x-api-key': 'key' } })
  expect(upgrade.headers['x-proxy']).toBe('token')
  expect(upgrade.headers['x-api-key']).toBeUndefined()
})

test.each([
  ['a normal closure', (peer) => peer.close(1000)],
  ['a refusal', (peer) => peer.close(4403)],
  ['a cut', (peer) => peer.ping('', false, () => peer.terminate())],
  ['text that is not JSON', (peer) => peer.send('<html>')],
])('results and errors are passed on, and %s drops the channel once, for good', async (_, lose) => {
  const { heard, dropped } = subscribe()
  const { peer, send } = await accept()
  send('next', { data: { cpu: 7 } })
  send('error', [{ message: 'Cannot query field' }])
  lose(peer)
  await Promise.all([dropped, once(peer, 'close')])
  expect(heard).toEqual([{ data: { cpu: 7 } }, { errors: [{ message: 'Cannot query field' }] }, 'dropped'])
  expect([connections, net.openSockets.size]).toEqual([1, 0])
})

test('closing before the server has acknowledged hangs up, and tells nobody', async () => {
  const { channel, heard } = subscribe()
  const [peer] = await once(server, 'connection')
  await once(peer, 'message')
  channel.close()
  await once(peer, 'close')
  expect(heard).toEqual([])
})

test('a subscription made after the loss hears of it too', async () => {
  const { channel, dropped } = subscribe()
  ;(await accept()).peer.terminate()
  await dropped
  const late = new Promise((resolve) => channel.subscribe('a', { request: {}, dropped: () => resolve('dropped') }))
  expect(await late).toBe('dropped')
})

const REFUSED = [{ errors: [{ message: expect.stringContaining('more than 16 MB') }] }, 'dropped']

test('a message past the limit is refused by name', async () => {
  const { heard, dropped } = subscribe()
  ;(await accept()).send('next', { data: 'x'.repeat(SIZE_LIMITS.message) })
  await dropped
  expect(heard).toEqual(REFUSED)
})

test('the limit also holds on a system socket, which has none of its own', () => {
  const socket = { readyState: 1, send: jest.fn(), close: jest.fn() }
  const { heard } = subscribeOn(() => socket)
  socket.onmessage({ data: 'x'.repeat(SIZE_LIMITS.message + 1) })
  expect(heard).toEqual(REFUSED)
  expect(socket.close).toHaveBeenCalledTimes(1)
})
