import { useImperativeHandle, useMemo, useReducer, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { WebView } from 'react-native-webview'
import type { PageHostProps } from '@/types/services'

// The library hands a URL outside this list to the system browser, so all pass here and are refused below.
const ANY_ORIGIN = ['*']

export default function PageHost({ html, label, onMessage, ref }: PageHostProps) {
  const view = useRef<WebView>(null)
  const source = useMemo(() => ({ html }), [html])
  // Android forbids any use of a web view whose process was killed, and iOS would reload it blank.
  const [generation, replaceView] = useReducer((count: number) => count + 1, 0)
  useImperativeHandle(ref, () => ({ post: (text) => view.current?.postMessage(text) }), [])
  return (
    <WebView
      key={generation}
      ref={view}
      source={source}
      accessibilityLabel={label}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={replaceView}
      onRenderProcessGone={replaceView}
      // The page's own policy (scripts/embed.mjs) shuts out the network. These shut out the rest.
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      allowFileAccess={false}
      domStorageEnabled={false}
      saveFormDataDisabled
      // The page raises the keyboard when asked to, and the app puts its own keys above it.
      onLoadEnd={() => view.current?.requestFocus()}
      keyboardDisplayRequiresUserAction={false}
      hideKeyboardAccessoryView
      // The page does its own scrolling and zooming.
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      style={styles.page}
    />
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: 'transparent' },
})
