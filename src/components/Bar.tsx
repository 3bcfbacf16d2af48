import { StyleSheet, View } from 'react-native'
import { RADIUS, type Tone } from '@/lib/theme'
import Text from './Text'
import { useTheme } from './useTheme'

interface Props {
  /** For a screen reader: what is measured. */
  label: string
  percent: number | undefined
  /** By default blue, then amber past 75% and red past 90%. */
  tone?: Tone
  caption?: string
}

const toneOfUse = (percent: number): Tone => (percent > 90 ? 'red' : percent > 75 ? 'amber' : 'blue')

export default function Bar({ label, percent, tone, caption }: Props) {
  const { line, fill } = useTheme()
  const shown = percent === undefined ? undefined : Math.min(100, Math.max(0, percent))
  return (
    <View style={styles.bar}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={shown && Math.round(shown)}
        style={[styles.track, { backgroundColor: line }]}
      >
        {!!shown && (
          <View style={[styles.track, { width: `${shown}%`, backgroundColor: fill[tone ?? toneOfUse(shown)] }]} />
        )}
      </View>
      {!!caption && (
        <Text variant="hint" color="supporting">
          {caption}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { gap: 4 },
  track: { height: 4, borderRadius: RADIUS.bar },
})
