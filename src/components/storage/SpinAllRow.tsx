import { StyleSheet } from 'react-native'
import ActionRow from '@/components/ActionRow'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { counted } from '@/lib/format'
import { spinAll } from '@/queries/disks'
import { useServerId } from '@/queries/server'
import type { Disk } from '@/types/storage'

interface Props {
  disks: Disk[]
}

export default function SpinAllRow({ disks }: Props) {
  const serverId = useServerId()
  const asleep = disks.filter(({ spin }) => spin === 'standby').length
  return (
    <Row wrap>
      <Text variant="hint" color="supporting" style={styles.count}>
        {asleep > 0 ? `${counted(asleep, 'disk')} in standby` : 'All disks active'}
      </Text>
      <ActionRow
        resource="allDisks"
        id="all"
        state="present"
        actions={{
          spinUp: { label: 'Spin all up', tone: 'blue', onPress: () => spinAll(serverId, 'active', disks) },
          spinDown: { label: 'Spin all down', tone: 'grey', onPress: () => spinAll(serverId, 'standby', disks) },
        }}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, paddingLeft: 2 },
})
