import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import { keepFocus } from '@/components/session/keepFocus'
import { services } from '@/lib/services'
import { TOUCH_SLOP, type Touchpad } from '@/lib/vnc/touchpad'

const LONG_PRESS_MS = 500

function gesturesFor(touchpad: Touchpad) {
  // An object, because the worklets compiler gives each callback its own copy of a variable.
  const touch = { from: { x: 0, y: 0 }, spread: 1 }
  const oneFinger = () =>
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onUpdate(({ x, y }) => touchpad.moveOne({ x, y }))
      .onEnd((_event, lifted) => touchpad.finish(lifted))

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(LONG_PRESS_MS)
    .maxDistance(TOUCH_SLOP)
    .onStart(() => touchpad.tap(touch.from))
  const slide = oneFinger()
    .minDistance(TOUCH_SLOP)
    .onStart(() => touchpad.slide(touch.from))
  const hold = oneFinger()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      services().haptic('tap')
      touchpad.hold(touch.from)
    })

  // Each platform starts a pinch at a threshold of its own, so both run, and the touchpad tells zoom from scroll.
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesDown(({ allTouches: [first], numberOfTouches }) => {
      if (first) touch.from = { x: first.x, y: first.y }
      if (numberOfTouches === 1) touch.spread = 1
      touchpad.fingersDown(numberOfTouches)
    })
    .onChange(({ focalX: x, focalY: y, scaleChange, numberOfPointers }) => {
      touch.spread *= scaleChange
      if (numberOfPointers === 2) touchpad.moveTwo({ x, y }, touch.spread)
    })
  const twoFingers = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onUpdate(({ x, y, numberOfPointers }) => {
      if (numberOfPointers === 2) touchpad.moveTwo({ x, y }, touch.spread)
    })

  return Gesture.Simultaneous(Gesture.Race(tap, slide, hold), pinch, twoFingers)
}

interface Props {
  touchpad: Touchpad
}

/** Lies over the web view and takes every touch, so the web view's own gestures never compete with these. */
export default function TouchLayer({ touchpad }: Props) {
  const gesture = useMemo(() => gesturesFor(touchpad), [touchpad])
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onPointerDown={keepFocus}
          onLayout={({ nativeEvent }) => touchpad.setArea(nativeEvent.layout)}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </GestureHandlerRootView>
  )
}
