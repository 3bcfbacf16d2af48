import { StyleSheet, View } from 'react-native'
import Banner from '@/components/Banner'
import EmptyState from '@/components/EmptyState'
import ListHeading from '@/components/ListHeading'
import QueryState from '@/components/QueryState'
import ScreenList from '@/components/ScreenList'
import ScreenScroll from '@/components/ScreenScroll'
import NeedsSsh from '@/components/ssh/NeedsSsh'
import VmCard from '@/components/vms/VmCard'
import { SPACE } from '@/lib/theme'
import { useServerQuery } from '@/queries/useServerQuery'
import { useVmDetails, vmsQuery } from '@/queries/vms'

const SERVICE_OFF = {
  icon: 'monitorOff',
  title: 'VM service is off',
  hint: 'Start the array, and enable VMs in Unraid under Settings › VM Manager.',
} as const
const NO_VMS = {
  icon: 'monitor',
  title: 'No VMs',
  hint: 'Add one on the VMs page in Unraid, and it will show here.',
} as const

export default function VmsScreen() {
  const list = useServerQuery(vmsQuery)
  const details = useVmDetails(list.data)
  if (!list.data?.length) {
    return (
      <ScreenScroll>
        <QueryState view={list} what="VMs">
          {(vms) => <EmptyState {...(vms ? NO_VMS : SERVICE_OFF)} />}
        </QueryState>
      </ScreenScroll>
    )
  }
  return (
    <ScreenList
      data={list.data}
      extraData={details.data}
      keyExtractor={(vm) => vm.id}
      renderItem={({ item }) => <VmCard vm={item} details={details.data?.[item.id]} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <ListHeading title="Virtual machines" count={list.data.length} />
          <QueryState view={list} what="VMs" />
          {details.failure && (
            <Banner
              tone="amber"
              title="Could not read vCPUs and RAM"
              message={details.failure.message}
              action={{ label: 'Retry', onPress: details.refetch }}
            />
          )}
        </View>
      }
      ListFooterComponent={<NeedsSsh what="vCPUs, RAM, a safe Stop and encrypted VNC" style={styles.footer} />}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACE.row, marginTop: -SPACE.inline, marginBottom: SPACE.row },
  footer: { paddingTop: SPACE.row },
})
