declare global {
  interface Window {
    /** Set by react-native-webview, and by whatever stands in for it. */
    ReactNativeWebView: { postMessage(text: string): void }
  }
}

/** The page's end of the line to the app. `In` and `Out` are the page's message types. */
export function openAppLine<In, Out>(receive: (message: In) => void): (message: Out) => void {
  // Android dispatches on document and iOS on window: a capturing listener hears both.
  window.addEventListener('message', (event) => receive(JSON.parse(event.data)), true)
  return (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message))
}

// The line carries text, so bytes cross it as base64. The app's end has Buffer for that.

export function fromBase64(text: string): Uint8Array<ArrayBuffer> {
  const binary = atob(text)
  const bytes = new Uint8Array(binary.length)
  // Many times faster than Uint8Array.from with a function.
  for (let at = 0; at < binary.length; at++) bytes[at] = binary.charCodeAt(at)
  return bytes
}

export const toBase64 = (bytes: Uint8Array): string =>
  btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))
