import { StyleSheet, View } from 'react-native'
import Banner from '@/components/Banner'
import EmptyState from '@/components/EmptyState'
import QueryState from '@/components/QueryState'
import ScreenList from '@/components/ScreenList'
import ScreenScroll from '@/components/ScreenScroll'
import SectionHeading from '@/components/SectionHeading'
import NeedsSsh from '@/components/ssh/NeedsSsh'
import VmCard from '@/components/vms/VmCard'
import { SPACE } from '@/lib/theme'
import { useServerQuery } from '@/queries/useServerQuery'
import { useVmDetails, vmsQuery } from '@/queries/vms'

const SERVICE_OFF = {
  icon: 'monitorOff',
  title: 'VM service is off',
  hint: 'It runs while the array is started and VMs are enabled in Unraid, under Settings › VM Manager.',
} as const
const NO_VMS = { icon: 'monitor', title: 'No VMs', hint: "A VM that you add on Unraid's VMs page shows here." } as const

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
          <QueryState view={list} what="VMs" />
          {details.failure && (
            <Banner
              tone="amber"
              title="Could not read vCPUs and RAM"
              message={details.failure.message}
              action={{ label: 'Retry', onPress: details.refetch }}
            />
          )}
          <SectionHeading icon="monitor" title="Virtual machines" count={list.data.length} />
        </View>
      }
      ListFooterComponent={<NeedsSsh what="vCPUs, RAM, a safe Stop and encrypted VNC" style={styles.footer} />}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACE.gutter, paddingBottom: SPACE.gutter },
  footer: { paddingTop: SPACE.row },
})
