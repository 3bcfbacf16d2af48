import { useImperativeHandle, useMemo, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { WebView } from 'react-native-webview'
import type { PageHostProps } from '@/types/services'

export default function PageHost({ html, label, onMessage, ref }: PageHostProps) {
  const view = useRef<WebView>(null)
  const source = useMemo(() => ({ html }), [html])
  useImperativeHandle(ref, () => ({ post: (text) => view.current?.postMessage(text) }), [])
  return (
    <WebView
      ref={view}
      source={source}
      accessibilityLabel={label}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      // The library hands a URL outside this list to the system browser, so all pass here and are refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      style={styles.page}
    />
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: 'transparent' },
})
