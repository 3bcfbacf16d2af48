import { StyleSheet } from 'react-native'
import { RADIUS, tint, type Tone } from '@/lib/theme'
import Text from './Text'
import { useTheme } from './useTheme'

interface Props {
  label: string
  tone: Tone
}

export default function Chip({ label, tone }: Props) {
  const backgroundColor = tint(useTheme(), tone)
  return (
    <Text variant="chip" color={tone} numberOfLines={1} style={[styles.chip, { backgroundColor }]}>
      {label}
    </Text>
  )
}

const styles = StyleSheet.create({
  chip: { flexShrink: 0, paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADIUS.chip, overflow: 'hidden' },
})
