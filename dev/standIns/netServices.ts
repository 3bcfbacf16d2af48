import { FailureError } from '@/lib/failure'
import { createByteStream } from '@/lib/net/byteStream'
import { netError } from '@/lib/net/netError'
import type { NetServices } from '@/types/services'
import { BRIDGE_PATH, type Dial, type Greeting } from '../bridge/protocol'
import { dialledServices } from './dialledServices'
import { network } from './network'

const dialThroughBridge: Dial = ({ host, port }, security) =>
  new Promise((resolve, reject) => {
    if (!navigator.onLine) return reject(netError('noNetwork', { host, port }))
    const query = new URLSearchParams({ host, port: `${port}`, security })
    const socket = new WebSocket(`ws://${location.host}${BRIDGE_PATH}?${query}`)
    const { stream, receive, end } = createByteStream({
      write: (bytes) => socket.readyState === WebSocket.OPEN && socket.send(bytes as Uint8Array<ArrayBuffer>),
      close() {
        window.removeEventListener('offline', cut)
        socket.close()
        reject(netError('dropped', { host, port }))
      },
    })
    // Loopback outlives the network, which a phone's sockets do not.
    const cut = () => end(new Error('The network is gone.'))
    window.addEventListener('offline', cut)

    socket.binaryType = 'arraybuffer'
    socket.onclose = () => end()
    socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
      if (typeof data !== 'string') return receive(new Uint8Array(data))
      const greeting: Greeting = JSON.parse(data)
      if (greeting.ok) resolve({ stream, fingerprint: greeting.value.fingerprint })
      else reject(new FailureError(greeting.failure))
    }
  })

export const netServices: NetServices = { ...dialledServices(dialThroughBridge), network }
