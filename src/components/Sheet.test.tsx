import { useLayoutEffect, useRef, useState } from 'react'
import { AccessibilityInfo, BackHandler, Platform } from 'react-native'
import { NavigationContainer } from '@react-navigation/native'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { provideServices } from '@/lib/services'
import { moveReaderTo } from '@/platform/screenReader'
import { confirm } from '@/stores/confirmStore'
import { useLayerStore } from '@/stores/layerStore'
import Field from './Field'
import ConfirmHost from './layers/ConfirmHost'
import LayerHost from './layers/LayerHost'
import Sheet from './Sheet'
import Text from './Text'

const show = (children) =>
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <NavigationContainer>
        <LayerHost>
          <Text>The screen</Text>
          {children}
          <ConfirmHost />
        </LayerHost>
      </NavigationContainer>
    </SafeAreaInsetsContext>,
  )

beforeEach(() => {
  jest.useFakeTimers()
  provideServices({ moveReaderTo })
  useLayerStore.setState({ layers: [] })
})

test("the system's way back declines a question first, and then closes the sheet under it", async () => {
  const listeners = new Set()
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
  const goBackFrom = (label) =>
    act(async () =>
      Platform.OS === 'android' ? [...listeners].at(-1)() : screen.getByLabelText(label).props.onAccessibilityEscape(),
    )
  const onClose = jest.fn()
  const answered = jest.fn()
  show(<Sheet title="plex" onClose={onClose} />)
  await act(async () => void confirm({ title: 'Stop plex?' }).then(answered))
  expect(screen.queryByText('The screen')).toBeNull()
  expect(screen.queryByText('Close')).toBeNull()

  await goBackFrom('Stop plex?')
  expect(answered).toHaveBeenCalledWith(false)
  expect(onClose).not.toHaveBeenCalled()
  await goBackFrom('plex')
  expect(onClose).toHaveBeenCalledTimes(1)
})

test('a screen reader is moved into each sheet that opens, and back to the one under it', async () => {
  const sent = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent').mockClear()
  const settle = () => act(() => jest.advanceTimersByTimeAsync(1000))
  show(<Sheet title="plex" onClose={jest.fn()} />)
  await settle()
  await act(async () => void confirm({ title: 'Stop plex?' }))
  await settle()
  fireEvent.press(screen.getByText('Cancel'))
  await settle()
  expect(sent.mock.calls.map(([title, event]) => `${event} ${title.props.children}`)).toEqual([
    'focus plex',
    'focus Stop plex?',
    'focus plex',
  ])
})

test('a field in a sheet is never handed its old text after a keystroke', async () => {
  const handed = []
  function Form() {
    const [text, setText] = useState('a')
    const input = useRef(null)
    useLayoutEffect(() => void handed.push(input.current?.props.value), [text])
    return (
      <Sheet title="Form" onClose={jest.fn()}>
        <Field ref={input} label="Name" value={text} onChangeText={(typed) => setText(typed.trim())} />
      </Sheet>
    )
  }
  show(<Form />)
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'ab '))
  expect(handed.at(-1)).toBe('ab ')
  expect(screen.getByLabelText('Name').props.value).toBe('ab')
})

test('a fault inside a sheet leaves its Close button', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined)
  function Faulty() {
    throw new Error('Unexpected')
  }
  show(
    <Sheet title="plex" onClose={jest.fn()}>
      <Faulty />
    </Sheet>,
  )
  expect(screen.getByText('Belfry could not show this')).toBeTruthy()
  expect(screen.getByRole('button', { name: 'Close' })).toBeTruthy()
})
