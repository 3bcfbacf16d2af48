import RFB from '@novnc/novnc'
import type { FromVncPage, ToVncPage, VncEvent } from '../../src/types/vnc'
import { fromBase64, openAppLine, toBase64 } from '../messages'
import { place, point, stage, turnWheel, watchGuestSize } from './stage'

const EVENTS = {
  connect: 'connected',
  credentialsrequired: 'passwordNeeded',
  securityfailure: 'refused',
  disconnect: 'failed',
} as const

/** QEMU takes a password as UTF-8, and noVNC sends one byte for each character. */
const asBytes = (text: string) => String.fromCharCode(...new TextEncoder().encode(text))

function connect({ line, password }: ToVncPage & { type: 'open' }) {
  const tell = (event: VncEvent) => post({ ...event, line })
  // noVNC takes any object with these members in place of a WebSocket, and fills in the handlers.
  const channel = {
    binaryType: 'arraybuffer',
    protocol: '',
    readyState: 'open',
    onopen: null,
    onerror: null,
    onmessage: (_event: { data: ArrayBuffer }) => {},
    onclose: (_event: object) => {},
    send: (bytes: Uint8Array) => tell({ type: 'bytes', data: toBase64(bytes) }),
    close: () => queueMicrotask(() => channel.onclose({})),
  }
  const rfb = new RFB(stage, channel, { credentials: { password: password && asBytes(password) } })
  // The keyboard is the app's, and would close if the page took the focus.
  rfb.focusOnClick = false
  for (const [name, type] of Object.entries(EVENTS)) rfb.addEventListener(name, () => tell({ type }))
  return { rfb, channel, tell }
}

let current: ReturnType<typeof connect> | undefined

function obey(message: ToVncPage): void {
  switch (message.type) {
    case 'open':
    case 'close':
      current?.rfb.disconnect()
      current = message.type === 'open' ? connect(message) : undefined
      return
    case 'bytes':
      current?.channel.onmessage({ data: fromBase64(message.data).buffer })
      return current?.tell({ type: 'consumed' })
    case 'chord':
      // With no key code, QEMU picks the key by the VM's own keymap.
      for (const keysym of message.keysyms) current?.rfb.sendKey(keysym, null, true)
      for (const keysym of message.keysyms.reverse()) current?.rfb.sendKey(keysym, null, false)
      return
    case 'place':
      return place(message)
    case 'pointer':
      return point(message)
    case 'wheel':
      return turnWheel(message)
  }
}

const post = openAppLine<ToVncPage, FromVncPage>(obey)

// noVNC throws on an update that passes its own limit of 40 MiB.
window.addEventListener('error', ({ error }) => error && current?.tell({ type: 'failed' }))
watchGuestSize((size) => current?.tell({ type: 'size', ...size }))
post({ type: 'ready' })
