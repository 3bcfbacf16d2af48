import { Pressable, Text, View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { render, screen } from '@testing-library/react-native'
import { motionFaults } from './motionFaults'
import { viewFaults } from './viewFaults'

const half = () => 0.5
const touchpad = new (class Touchpad {})()

const Faded = () => <Animated.View style={useAnimatedStyle(() => ({ opacity: half() }))} />
const Tappable = () => (
  <GestureDetector gesture={Gesture.Tap().onStart(() => touchpad.tap())}>
    <View />
  </GestureDetector>
)

test.each([
  ['text outside a Text', () => <View>{0 && <Text />}</View>],
  ['the style whiteSpace', () => <View style={{ whiteSpace: 'pre' }} />],
  ['the style width: 50vw', () => <View style={{ width: '50vw' }} />],
  ['a font that the build does not embed', () => <Text style={{ fontFamily: 'monospace' }}>ls</Text>],
  ['the unknown role textbox', () => <View role="textbox" />],
  ['a fraction', () => <View aria-valuenow={0.5} />],
  ['a name that is never read', () => <View role="img" aria-label="CPU 3%" />],
  [
    'VoiceOver cannot reach it',
    () => (
      <View accessible>
        <Pressable role="button" />
      </View>
    ),
  ],
  ['uses half, which is no worklet', Faded],
  ['no GestureHandlerRootView', Tappable],
  [
    'uses touchpad without runOnJS',
    () => (
      <GestureHandlerRootView>
        <Tappable />
      </GestureHandlerRootView>
    ),
  ],
])('the checks find "%s"', (fault, Faulty) => {
  render(<Faulty />)
  expect([...viewFaults(screen.toJSON()), ...motionFaults(screen.UNSAFE_root)].join()).toContain(fault)
})
