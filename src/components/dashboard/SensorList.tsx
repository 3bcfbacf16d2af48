import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { formatTemperature } from '@/lib/format'
import { SPACE } from '@/lib/theme'
import { useSettingsStore } from '@/stores/settingsStore'
import type { BoardSensors } from '@/types/dashboard'

interface Props {
  sensors: BoardSensors
  /** Said when there is no reading. */
  empty: string
}

export default function SensorList({ sensors: { boardTemps, fans }, empty }: Props) {
  const unit = useSettingsStore((settings) => settings.tempUnit)
  const readings = [
    ...boardTemps.map(({ label, c }) => ({ icon: 'thermometer' as const, label, value: formatTemperature(c, unit) })),
    ...fans.map(({ label, rpm }) => ({ icon: 'fan' as const, label, value: rpm > 0 ? `${rpm} rpm` : 'Stopped' })),
  ]
  if (readings.length === 0) return <Text color="supporting">{empty}</Text>
  return (
    <View role="list" style={styles.grid}>
      {readings.map(({ icon, label, value }, at) => (
        <Card inner accessible role="listitem" aria-label={`${label}, ${value}`} key={at} style={styles.reading}>
          <Text variant="caption" color="faint" numberOfLines={2}>
            {label}
          </Text>
          <Row style={styles.figure}>
            <Icon name={icon} size={14} color="faint" />
            <Text variant="name" style={styles.value}>
              {value}
            </Text>
          </Row>
        </Card>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACE.inline },
  reading: { width: '49%', gap: 2, paddingHorizontal: 10, paddingVertical: SPACE.row },
  figure: { columnGap: 4 },
  value: { flexShrink: 1 },
})
