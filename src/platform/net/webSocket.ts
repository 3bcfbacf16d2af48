import type { TextSocket } from '@/types/net'

/** React Native's WebSocket takes headers, which the browser's type does not know. */
type WithHeaders = new (url: string, protocol: string, options: { headers: Record<string, string> }) => WebSocket

export function openSystemSocket(url: string, protocol: string, headers: Record<string, string>): TextSocket {
  const native = new (WebSocket as WithHeaders)(url, protocol, { headers })
  let wanted = true
  const socket: TextSocket = {
    get readyState() {
      return native.readyState
    },
    send: (text) => native.send(text),
    close() {
      wanted = false
      native.close()
    },
  }
  // Android ignores a close while it is connecting, and opens the socket all the same.
  native.onopen = () => (wanted ? socket.onopen?.() : native.close())
  native.onmessage = (event) => socket.onmessage?.(event)
  native.onclose = (event) => socket.onclose?.(event)
  return socket
}
