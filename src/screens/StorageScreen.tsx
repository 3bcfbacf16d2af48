import { useCallback, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import EmptyState from '@/components/EmptyState'
import ParityCard from '@/components/parity/ParityCard'
import QueryState from '@/components/QueryState'
import ScreenList from '@/components/ScreenList'
import DiskRow from '@/components/storage/DiskRow'
import DiskSheet from '@/components/storage/DiskSheet'
import GroupHead from '@/components/storage/GroupHead'
import ScanCard from '@/components/storage/ScanCard'
import SpinAllRow from '@/components/storage/SpinAllRow'
import StorageBanners from '@/components/storage/StorageBanners'
import { groupDisks, sharesSpace, type DiskGroup } from '@/lib/diskGroups'
import { SPACE } from '@/lib/theme'
import type { TabParams } from '@/navigation/routes'
import { useDisks } from '@/queries/disks'
import type { Disk } from '@/types/storage'

/** With no disk, the group's heading. */
interface Line {
  group: DiskGroup
  disk?: Disk
}

const linesOf = (group: DiskGroup): Line[] => [{ group }, ...group.disks.map((disk) => ({ group, disk }))]
const keyOf = ({ group, disk }: Line) => disk?.id ?? `${group.kind}:${group.title}`
const typeOf = ({ disk }: Line) => (disk ? 'disk' : 'heading')

export default function StorageScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Storage'>) {
  const { view, hostView, scan } = useDisks()
  const storage = view.data
  const lines = useMemo(() => groupDisks(storage?.disks ?? []).flatMap(linesOf), [storage])
  const open = useCallback((diskId?: string) => navigation.setParams({ diskId }), [navigation])
  const opened = lines.find(({ disk }) => disk && disk.id === route.params?.diskId)
  // As on Unraid's own pages, disks are spun only while the array is started.
  const canSpin = !scan && storage?.arrayState === 'started' && storage.disks.some(({ spin }) => spin)

  const header = (
    <View style={styles.header}>
      <QueryState view={view} what="the disks">
        {(loaded) => <StorageBanners storage={loaded} onOpen={open} />}
      </QueryState>
      <ParityCard disks={view} />
      {storage && hostView.failure && <QueryState view={hostView} what="SMART over SSH" compact />}
      {storage && scan && <ScanCard scan={scan} />}
      {canSpin && <SpinAllRow disks={storage.disks} />}
    </View>
  )
  const renderLine = ({ item: { group, disk } }: { item: Line }) =>
    disk ? (
      <DiskRow
        disk={disk}
        sharesSpace={sharesSpace(group)}
        canSpin={canSpin}
        last={disk === group.disks.at(-1)}
        onOpen={open}
      />
    ) : (
      <GroupHead group={group} />
    )
  return (
    <>
      <ScreenList
        data={lines}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderLine}
        ItemSeparatorComponent={null}
        ListHeaderComponent={header}
        ListEmptyComponent={
          storage && (
            <EmptyState
              icon="disk"
              title="No disks assigned"
              hint="Assign them on the Main page in Unraid, and they will show here."
            />
          )
        }
      />
      {opened?.disk && (
        <DiskSheet disk={opened.disk} group={opened.group} scannedAt={scan?.data?.readAt} onClose={() => open()} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACE.row, marginBottom: SPACE.row },
})
