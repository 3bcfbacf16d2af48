import { useEffect, useEffectEvent, useState } from 'react'
import { AccessibilityInfo, Animated, Easing } from 'react-native'

const GLIDE = { duration: 200, easing: Easing.out(Easing.cubic), useNativeDriver: true }

/** A value that moves to `toValue`, or jumps there for an owner who has asked for less motion. */
export function useGlide(toValue: number, from = toValue, onArrive?: () => void): Animated.Value {
  const [value] = useState(() => new Animated.Value(from))
  const arrive = useEffectEvent(() => onArrive?.())
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      const motion = Animated.timing(value, { ...GLIDE, toValue, ...(reduced && { duration: 0 }) })
      motion.start(({ finished }) => finished && arrive())
    })
  }, [value, toValue])
  return value
}
