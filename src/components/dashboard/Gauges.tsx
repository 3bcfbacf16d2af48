import { StyleSheet, View } from 'react-native'
import QueryState from '@/components/QueryState'
import Ring from '@/components/Ring'
import { usedPercent } from '@/lib/diskRules'
import { counted, formatMemoryUse, formatSize, percentOf } from '@/lib/format'
import { SPACE } from '@/lib/theme'
import { systemQuery } from '@/queries/dashboard'
import { useLiveMetrics } from '@/queries/useLiveMetrics'
import { arrayUsageQuery } from '@/queries/storage'
import { useServerQuery } from '@/queries/useServerQuery'
import type { ArrayState } from '@/types/storage'

const WITHOUT_SPACE: Partial<Record<ArrayState, string>> = {
  started: 'Not mounted',
  starting: 'Starting…',
  stopping: 'Stopping…',
  stopped: 'Stopped',
}

// Each ring selects what it draws, so that a sample that changes nothing on it costs nothing.
const whole = (percent: number | undefined) => percent && Math.round(percent)

function CpuRing() {
  const percent = useLiveMetrics(({ latest }) => whole(latest.cpuPct))
  const cores = useServerQuery(systemQuery).data?.cores
  return (
    <Ring icon="cpu" label="CPU" tone="blue" percent={percent} caption={cores ? counted(cores, 'core') : undefined} />
  )
}

function MemoryRing() {
  const percent = useLiveMetrics(({ latest }) => whole(percentOf(latest.ramUsedB, latest.ramTotalB)))
  const use = useLiveMetrics(({ latest }) => formatMemoryUse(latest.ramUsedB, latest.ramTotalB))
  return (
    <Ring icon="memory" label="RAM" tone="green" percent={percent} caption={percent === undefined ? undefined : use} />
  )
}

export default function Gauges() {
  const array = useServerQuery(arrayUsageQuery)
  const { of, space, arrayState = 'unknown' } = array.data ?? {}
  return (
    <>
      <View style={styles.rings}>
        <CpuRing />
        <MemoryRing />
        <Ring
          icon="database"
          label={of === 'pools' ? 'Pools' : 'Array'}
          tone="amber"
          percent={usedPercent(space)}
          caption={space ? `${formatSize(space.freeB)} free` : WITHOUT_SPACE[arrayState]}
        />
      </View>
      {array.failure && <QueryState compact view={array} what="the array's usage" />}
    </>
  )
}

const styles = StyleSheet.create({
  rings: { flexDirection: 'row', gap: SPACE.inline },
})
