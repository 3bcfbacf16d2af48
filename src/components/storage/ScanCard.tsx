import { StyleSheet } from 'react-native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import HintRow from '@/components/HintRow'
import NeedsSsh from '@/components/ssh/NeedsSsh'
import { useNow } from '@/components/useNow'
import { formatAge, joinFacts } from '@/lib/format'
import { useAnswering } from '@/queries/server'
import type { RequestedRead } from '@/queries/useOnRequest'
import type { DiskScan } from '@/types/storage'

interface Props {
  scan: RequestedRead<DiskScan>
}

/** What can be had without SSH, and at what price. */
export default function ScanCard({ scan: { data, reading, readNow } }: Props) {
  const now = useNow()
  const answering = useAnswering()
  return (
    <Card style={styles.card}>
      <NeedsSsh what="Spin control and SMART alerts" />
      <HintRow hint={joinFacts('SMART and unassigned disks', data && `read ${formatAge(data.readAt, now)}`)}>
        <Button small label="Read now (wakes disks)" busy={reading} disabled={!answering} onPress={readNow} />
      </HintRow>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
})
