// The native modules under the network libraries, on Node's sockets. They dial only this computer.
import { Buffer } from 'node:buffer'
import { once } from 'node:events'
import http from 'node:http'
import https from 'node:https'
import net from 'node:net'
import { buffer } from 'node:stream/consumers'
import tls from 'node:tls'
import { DeviceEventEmitter, Platform } from 'react-native'

const LOOPBACK = '127.0.0.1'
const EMITTER = { addListener() {}, removeListeners() {} }
const UNTRUSTED = Platform.select({
  ios: 'The certificate for this server is invalid.',
  android:
    'javax.net.ssl.SSLHandshakeException: java.security.cert.CertPathValidatorException: Trust anchor not found.',
})

const sockets = new Map()
const secured = new Set()

export const TcpSockets = {
  ...EMITTER,
  startTLS: (id) => secured.add(id),
  connect(id, _host, port) {
    const emit = (event, body) => DeviceEventEmitter.emit(event, { id, ...body })
    const target = { host: LOOPBACK, port, rejectUnauthorized: false }
    const socket = (secured.has(id) ? tls : net).connect(target, () => emit('connect', { connection: {} }))
    socket.on('data', (data) => emit('data', { data: data.toString('base64') }))
    socket.on('error', ({ message }) => emit('error', { error: message }))
    socket.on('end', () => emit('end'))
    socket.on('close', () => emit('close'))
    sockets.set(id, socket)
  },
  // On Android, a call for a socket that has been ended takes the app down. Here it throws too.
  write: (id, data, msgId) =>
    sockets.get(id).write(Buffer.from(data, 'base64'), () => DeviceEventEmitter.emit('written', { id, msgId })),
  setNoDelay: (id) => sockets.get(id).setNoDelay(),
  getPeerCertificate: async (id) => ({ fingerprint256: sockets.get(id).getPeerCertificate().fingerprint256 }),
  end: (id) => TcpSockets.destroy(id),
  destroy(id) {
    sockets.get(id)?.destroy()
    sockets.delete(id)
  },
}

export const openSocketCount = () => sockets.size

export const ExpoFetchModule = {
  NativeResponse: class extends globalThis.expo.SharedObject {
    get status() {
      return this.reply.statusCode
    }
    get _rawHeaders() {
      return Object.entries(this.reply.headers)
    }
    async startStreaming() {
      return Uint8Array.from(await buffer(this.reply))
    }
  },
  NativeRequest: class {
    constructor(response) {
      this.response = response
    }
    async start(url, { method, headers }, body) {
      const options = { hostname: LOOPBACK, method, headers: Object.fromEntries(headers), agent: false }
      this.request = (url.startsWith('https') ? https : http).request(url, options).end(body)
      const answered = once(this.request, 'response').catch(({ code, message }) => {
        throw new Error(/CERT/.test(code) ? UNTRUSTED : message)
      })
      this.response.reply = (await answered)[0]
    }
    cancel() {
      this.request?.destroy()
    }
  },
}

// Loaded by Node itself, since it needs Node's own Buffer.
const NodeWebSocket = process.getBuiltinModule('module').createRequire(__filename)('ws')
const webSockets = new Map()

export const WebSocketModule = {
  ...EMITTER,
  connect(url, protocols, { headers }, id) {
    const emit = (event, body) => DeviceEventEmitter.emit(event, { id, ...body })
    const socket = new NodeWebSocket(Object.assign(new URL(url), { hostname: LOOPBACK }).href, protocols, { headers })
    socket.on('open', () => emit('websocketOpen', { protocol: socket.protocol }))
    socket.on('message', (data) => emit('websocketMessage', { type: 'text', data: String(data) }))
    socket.on('error', ({ message }) => emit('websocketFailed', { message }))
    socket.on('close', (code) => emit('websocketClosed', { code, reason: '' }))
    webSockets.set(id, socket)
  },
  send: jest.fn((text, id) => webSockets.get(id).send(text)),
  close: (code, reason, id) => webSockets.get(id).close(code, reason),
}

export const RNCNetInfo = {
  ...EMITTER,
  configure() {},
  getCurrentState: async () => ({
    type: 'wifi',
    isConnected: true,
    details: { ipAddress: '192.168.1.7', subnet: '255.255.255.0' },
  }),
}
