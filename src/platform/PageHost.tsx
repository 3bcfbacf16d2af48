import { useImperativeHandle, useMemo, useReducer, useRef } from 'react'
import { Keyboard, Platform, StyleSheet, TextInput } from 'react-native'
import { WebView } from 'react-native-webview'
import type { PageHostProps } from '@/types/services'

// The library hands a URL outside this list to the system browser, so all pass here and are refused below.
const ANY_ORIGIN = ['*']

export default function PageHost({ html, label, onMessage, ref }: PageHostProps) {
  const view = useRef<WebView>(null)
  const opener = useRef<TextInput>(null)
  const focusPage = () => view.current?.requestFocus()
  const source = useMemo(() => ({ html }), [html])
  // Android forbids any use of a web view whose process was killed, and iOS would reload it blank.
  const [generation, replaceView] = useReducer((count: number) => count + 1, 0)
  useImperativeHandle(
    ref,
    () => ({
      post: (text) => view.current?.postMessage(text),
      raiseKeyboard() {
        if (!Keyboard.isVisible()) opener.current?.focus()
      },
    }),
    [],
  )
  return (
    <>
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
        onLoadEnd={focusPage}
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
      {/* Android raises no keyboard for a page that has not been touched. A native field does, and hands it on. */}
      {Platform.OS === 'android' && (
        <TextInput
          ref={opener}
          importantForAccessibility="no"
          importantForAutofill="no"
          disableFullscreenUI
          onFocus={focusPage}
          style={styles.opener}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: 'transparent' },
  opener: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
})
