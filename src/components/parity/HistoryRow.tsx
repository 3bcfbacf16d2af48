import { StyleSheet, View } from 'react-native'
import Chip from '@/components/Chip'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { formatClock, formatDate, joinFacts } from '@/lib/format'
import { jobTitle } from '@/lib/parityRules'
import { SPACE } from '@/lib/theme'
import type { ParityHistoryEntry } from '@/types/parity'
import { RESULT_TONES, runFacts } from './parityWords'

interface Props {
  run: ParityHistoryEntry
}

export default function HistoryRow({ run }: Props) {
  const { date, job, result } = run
  return (
    <View accessible role="article" style={styles.row}>
      <Row>
        <Text variant="name" style={styles.date}>
          {date ? formatDate(date) : 'Date unknown'}
          {!!date && <Text variant="hint" color="faint">{` · ${formatClock(date)}`}</Text>}
        </Text>
        <Chip label={result} tone={RESULT_TONES[result]} />
      </Row>
      <Text variant="hint" color="supporting">
        {joinFacts(job !== 'unknown' && jobTitle(job), runFacts(run))}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingHorizontal: 4, paddingVertical: SPACE.gutter },
  date: { flex: 1 },
})
