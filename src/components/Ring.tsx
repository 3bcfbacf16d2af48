import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import type { IconName } from '@/icons'
import { formatPercent } from '@/lib/format'
import { SPACE, type Tone } from '@/lib/theme'
import Card from './Card'
import Icon from './Icon'
import Row from './Row'
import Text from './Text'
import { useTheme } from './useTheme'

const SIZE = 76
const STROKE = 7
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' }
const LENGTH = 2 * Math.PI * CIRCLE.r

interface Props {
  icon: IconName
  label: string
  /** Undefined shows a dash in an empty ring. */
  percent: number | undefined
  tone: Tone
  caption?: string
}

/** A gauge in its card. Several in a row share its width equally. */
export default function Ring({ icon, label, percent, tone, caption }: Props) {
  const { line, fill } = useTheme()
  const spoken = [`${label} ${percent === undefined ? 'unknown' : formatPercent(percent)}`, caption].filter(Boolean)
  return (
    <Card accessible role="img" aria-label={spoken.join(', ')} style={styles.card}>
      <Row style={styles.heading}>
        <Icon name={icon} size={14} color="faint" />
        <Text variant="chip" color="faint" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </Row>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE} style={styles.drawing}>
          <Circle {...CIRCLE} stroke={line} />
          {percent !== undefined && percent > 0 && (
            <Circle
              {...CIRCLE}
              stroke={fill[tone]}
              strokeLinecap="round"
              strokeDasharray={[(LENGTH * percent) / 100, LENGTH]}
            />
          )}
        </Svg>
        <Text variant="title" maxFontSizeMultiplier={1.3}>
          {formatPercent(percent)}
        </Text>
      </View>
      <Text variant="caption" color="supporting" style={styles.caption}>
        {caption}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', gap: SPACE.inline, paddingHorizontal: 4, paddingVertical: 10 },
  heading: { columnGap: 4 },
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  caption: { minHeight: 14, textAlign: 'center' },
})
