import { Animated, StyleSheet, View } from 'react-native'
import { FIXED, SPACE } from '@/lib/theme'
import RowTitle from './RowTitle'
import Touchable from './Touchable'
import { useGlide } from './useGlide'
import { useTheme } from './useTheme'

const TRAVEL = 18

interface Props {
  label: string
  hint?: string
  value: boolean
  onChange(value: boolean): void
  disabled?: boolean
}

/** The whole row is the switch, so the track is a drawing and not a second control. */
export default function SwitchRow({ label, hint, value, onChange, disabled }: Props) {
  const { fill, fieldLine } = useTheme()
  const translateX = useGlide(value ? TRAVEL : 0)
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowTitle title={label} hint={hint} />
      <View style={[styles.track, { backgroundColor: value ? fill.blue : fieldLine }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: FIXED.white, transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter },
  track: { width: 26 + TRAVEL, height: 26, borderRadius: 13, padding: 3 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
})
