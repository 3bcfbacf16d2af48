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
