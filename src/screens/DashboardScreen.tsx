import { useDeferredValue } from 'react'
import { StyleSheet, View } from 'react-native'
import NeedsAttention from '@/components/attention/NeedsAttention'
import CpuCard from '@/components/dashboard/CpuCard'
import Gauges from '@/components/dashboard/Gauges'
import NetworkStrip from '@/components/dashboard/NetworkStrip'
import SensorsCard from '@/components/dashboard/SensorsCard'
import SystemStrips from '@/components/dashboard/SystemStrips'
import UpsCard from '@/components/dashboard/UpsCard'
import ScreenScroll from '@/components/ScreenScroll'
import { SPACE } from '@/lib/theme'

/** Each part reads its own data, so that a sample or a failure touches no other. */
export default function DashboardScreen() {
  // The gauges come first. The rest follows in a pass that gives way to replies and touches.
  const hasDetails = useDeferredValue(true, false)
  return (
    <ScreenScroll>
      <NeedsAttention />
      <Gauges />
      {hasDetails && (
        <>
          <CpuCard />
          <View style={styles.strips}>
            <NetworkStrip />
            <SystemStrips />
          </View>
          <SensorsCard />
          <UpsCard />
        </>
      )}
    </ScreenScroll>
  )
}

const styles = StyleSheet.create({
  strips: { gap: SPACE.row },
})
