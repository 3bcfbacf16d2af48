import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { useTheme } from '@/components/useTheme'
import { tint } from '@/lib/theme'
import { SPARKLINE_SAMPLES } from '@/stores/liveStore'

const STROKE = 2
const SLIDE_MS = 300

interface Props {
  /** Percentages, oldest first. The newest is drawn at the right edge. */
  samples: number[]
  /** How many samples there have been in all. */
  count: number
  width: number
  height: number
}

/**
 * Each sample lays the drawing one step further to the right, and reanimated slides it back into place. Neither has to
 * undo the other, so the line cannot jump if the two land in different frames.
 */
export default function Sparkline({ samples, count, width, height }: Props) {
  const theme = useTheme()
  const [firstCount] = useState(count)
  const steps = count - firstCount
  const step = width / (SPARKLINE_SAMPLES - 1)
  const stepsSlid = useSharedValue(0)
  useEffect(() => stepsSlid.set(withTiming(steps, { duration: SLIDE_MS })), [stepsSlid, steps])
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -stepsSlid.get() * step }] }))

  const left = width - (samples.length - 1) * step
  const heightOf = (percent: number) => STROKE / 2 + (height - STROKE) * (1 - percent / 100)
  const line = `M${samples.map((percent, at) => `${(left + at * step).toFixed(1)} ${heightOf(percent).toFixed(1)}`).join('L')}`
  return (
    <Animated.View style={[styles.drawing, { left: steps * step }, slide]}>
      <Svg width={width} height={height}>
        <Path d={`${line}V${height}H${left}Z`} fill={tint(theme, 'blue')} />
        <Path d={line} fill="none" stroke={theme.fill.blue} strokeWidth={STROKE} strokeLinejoin="round" />
      </Svg>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute' },
})
