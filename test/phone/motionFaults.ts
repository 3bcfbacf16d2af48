// In a browser and under Jest, worklets are ordinary functions. On a phone they run on another thread.
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'

const isWorklet = (value) => !!value?.__workletHash
const isInstance = (value) =>
  typeof value === 'object' && !/^(Object|Array|Map|Set)$/.test(value?.constructor?.name ?? 'Object')
const captured = (worklet, isWrong) =>
  Object.entries(worklet.__closure ?? {}).flatMap(([name, value]) => (isWrong(value) ? name : []))

const isUnder = (node, type) => !!node && (node.type === type || isUnder(node.parent, type))

function* faultsOf(node) {
  for (const style of [node.props.style].flat(Infinity)) {
    const updater = style?.initial?.updater
    if (!updater) continue
    const isForeign = (value) => isInstance(value) || (typeof value === 'function' && !isWorklet(value))
    for (const name of captured(updater, isForeign)) yield `An animated style uses ${name}, which is no worklet`
  }
  if (node.type !== GestureDetector) return
  if (!isUnder(node, GestureHandlerRootView)) yield 'A gesture has no GestureHandlerRootView above it'
  for (const { handlers, config } of node.props.gesture.toGestureArray()) {
    for (const callback of config.runOnJS ? [] : Object.values(handlers).filter(isWorklet)) {
      for (const name of captured(callback, isInstance)) yield `A gesture uses ${name} without runOnJS`
    }
  }
}

/** `root` is a rendered tree's test instance. */
export const motionFaults = (root) => root.findAll(() => true).flatMap((node) => [...faultsOf(node)])
