import { StyleSheet } from 'react-native'
import { formatCount } from '@/lib/format'
import { RADIUS, tint, type Tone } from '@/lib/theme'
import Text from './Text'
import { useTheme } from './useTheme'

interface Props {
  count: number
  tone?: Tone
}

export default function CountBadge({ count, tone = 'blue' }: Props) {
  const backgroundColor = tint(useTheme(), tone)
  return (
    <Text variant="label" color={tone} style={[styles.badge, { backgroundColor }]}>
      {formatCount(count)}
    </Text>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 0,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.rowButton,
    overflow: 'hidden',
  },
})
