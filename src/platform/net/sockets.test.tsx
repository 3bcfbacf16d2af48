import { DeviceEventEmitter, NativeModules } from 'react-native'
import { attempt } from '@/lib/failure'

// The library's own JavaScript runs here, over a stand-in for its native module.
const METHODS = 'connect startTLS write end destroy setNoDelay getPeerCertificate addListener removeListeners'
const native = Object.fromEntries(METHODS.split(' ').map((name) => [name, jest.fn()]))
NativeModules.TcpSockets = native
const { sockets } = jest.requireActual('./sockets')
const { Socket } = jest.requireActual('react-native-tcp-socket')

const TOWER = { host: 'tower', port: 443 }

const emit = (event, body = {}) => DeviceEventEmitter.emit(event, { id: native.connect.mock.lastCall[0], ...body })

function connected(connecting) {
  emit('connect', { connection: {} })
  return connecting
}

afterEach(() => {
  jest.useRealTimers()
  jest.clearAllMocks()
})

test('what the server says first is kept, and nothing is written after its end', async () => {
  const connecting = connected(sockets.connectTcp(TOWER))
  emit('data', { data: btoa('SSH-2.0') })
  const stream = await connecting
  const heard = []
  stream.onData((bytes) => heard.push(String(bytes)))
  stream.onClose(() => heard.push('closed'))
  stream.write(Uint8Array.of(1, 2, 3))
  emit('end')
  stream.write(Uint8Array.of(4))
  emit('close')
  expect(heard).toEqual(['SSH-2.0', 'closed'])
  expect(native.write.mock.calls.map(([, base64]) => base64)).toEqual(['AQID'])
})

test.each([
  ['the fingerprint', async () => ({ fingerprint256: 'AB:CD' }), 'AB:CD'],
  ['none when there is no certificate', async () => null, undefined],
  ['none when it cannot be read', () => Promise.reject(new Error('Error processing certificate')), undefined],
])('TLS gives %s, and writes nothing', async (_, certificate, fingerprint) => {
  native.getPeerCertificate.mockImplementation(certificate)
  expect((await connected(sockets.connectTls(TOWER))).fingerprint).toBe(fingerprint)
  expect(native.startTLS.mock.lastCall[1]).toMatchObject({ rejectUnauthorized: false })
  expect(native.write).not.toHaveBeenCalled()
})

test('the patched library decodes each TLS chunk once', async () => {
  native.getPeerCertificate.mockResolvedValue({})
  await connected(sockets.connectTls(TOWER))
  const emitted = jest.spyOn(Socket.prototype, 'emit')
  emit('data', { data: 'AQID' })
  expect(emitted).toHaveBeenCalledTimes(1)
})

test('a refusal is named', async () => {
  const connecting = attempt(() => sockets.connectTls(TOWER))
  emit('error', { error: 'Connection refused' })
  expect((await connecting).failure).toMatchObject({ kind: 'unreachable', reason: 'refused' })
})

test('a handshake that stalls is given up, and its socket destroyed', async () => {
  jest.useFakeTimers()
  const connecting = attempt(() => sockets.connectTls(TOWER))
  jest.runOnlyPendingTimers()
  expect((await connecting).failure.kind).toBe('timeout')
  expect(native.destroy).toHaveBeenCalledTimes(1)
})
