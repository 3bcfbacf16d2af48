import { StyleSheet, View } from 'react-native'
import Bar from '@/components/Bar'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { DASH, formatMemory, formatPercent, percentOf } from '@/lib/format'
import { SPACE } from '@/lib/theme'
import { useContainerStats } from '@/queries/containerStats'

interface Props {
  id: string
}

export default function LoadBars({ id }: Props) {
  const { cpuPct, memB, memLimitB } = useContainerStats(id, (stats) => stats) ?? {}
  const bars = [
    { label: 'CPU', percent: cpuPct, caption: `${formatPercent(cpuPct, 1)} of one core`, tone: 'blue' as const },
    {
      label: 'Memory',
      percent: percentOf(memB, memLimitB),
      caption: `${formatMemory(memB)} of ${formatMemory(memLimitB)}`,
    },
  ]
  return (
    <Row style={styles.bars}>
      {bars.map(({ label, percent, caption, tone }) => (
        <View key={label} style={styles.bar}>
          <Text variant="label">{label}</Text>
          <Bar label={label} percent={percent} tone={tone} caption={percent === undefined ? DASH : caption} />
        </View>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-start', columnGap: SPACE.form },
  bar: { flex: 1, gap: SPACE.inline },
})
