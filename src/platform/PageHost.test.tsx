import { createRef } from 'react'
import { Linking, NativeModules, Platform, TextInput } from 'react-native'
import { act, render, screen } from '@testing-library/react-native'

const decide = jest.fn()
NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier: decide }
const { default: PageHost } = jest.requireActual('./PageHost')

const nativeView = () => screen.UNSAFE_getByType('RNCWebView')

const page = createRef()

function show() {
  const onMessage = jest.fn()
  render(<PageHost ref={page} html="<p>A page</p>" label="Terminal" onMessage={onMessage} />)
  return onMessage
}

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['file:///etc/passwd', false],
  ['tel:123', false],
])('loading %s is allowed: %s, and never handed to another app', (url, allowed) => {
  show()
  nativeView().props.onShouldStartLoadWithRequest({ nativeEvent: { url, lockIdentifier: 7 } })
  expect(decide).toHaveBeenLastCalledWith(allowed, 7)
  expect(Linking.canOpenURL).not.toHaveBeenCalled()
})

test("the page's messages reach the app as they are", () => {
  const onMessage = show()
  nativeView().props.onMessage({ nativeEvent: { data: '{"type":"ready"}' } })
  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}')
})

test('a view whose process was killed is replaced by a new one with the same page', () => {
  show()
  const killed = nativeView()
  const { onContentProcessDidTerminate, onRenderProcessGone } = killed.props
  act(() => (process.env.EXPO_OS === 'ios' ? onContentProcessDidTerminate : onRenderProcessGone)({ nativeEvent: {} }))
  expect(nativeView() === killed).toBe(false)
  expect(nativeView().props.newSource.html).toBe('<p>A page</p>')
})

test('only Android raises the keyboard through a native field', () => {
  show()
  page.current.raiseKeyboard()
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0)
})
