import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { deferred } from '@/components/deferred'
import Divider from '@/components/Divider'
import Row from '@/components/Row'
import SectionCard from '@/components/SectionCard'
import Text from '@/components/Text'
import { formatPercent, joinFacts } from '@/lib/format'
import { useAnswering } from '@/queries/server'
import { useLiveMetrics } from '@/queries/useLiveMetrics'
import { useOnShow } from '@/queries/useServerQuery'
import { NO_METRICS } from '@/stores/liveStore'

const HEIGHT = 64

const Sparkline = deferred(() => import('./Sparkline'))

function describe(samples: number[]) {
  return {
    span: `Last ${samples.length} samples`,
    now: `Now ${formatPercent(samples.at(-1))}`,
    average: `Average ${formatPercent(samples.reduce((sum, percent) => sum + percent) / samples.length)}`,
    peak: `Peak ${formatPercent(Math.max(...samples))}`,
  }
}

function History() {
  const [width, setWidth] = useState(0)
  const answering = useAnswering()
  // Behind another screen the line is taken away, so that it does not slide over all that it missed.
  const onShow = useOnShow()
  const samples = useLiveMetrics((metrics) => (onShow ? metrics : NO_METRICS).cpuHistory)
  const count = useLiveMetrics((metrics) => (onShow ? metrics : NO_METRICS).count)
  const facts = samples.length > 1 ? describe(samples) : undefined
  const waiting = answering ? 'Collecting samples…' : 'The chart starts when the server answers.'
  return (
    <View
      accessible
      role="img"
      aria-label={`Load history. ${facts ? Object.values(facts).join(', ') : waiting}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={styles.chart}>
        <Divider />
        <Divider />
        <Divider />
        {facts && width > 0 && <Sparkline samples={samples} count={count} width={width} height={HEIGHT} />}
      </View>
      <Row wrap style={styles.captions}>
        <Text variant="hint" color="faint">
          {facts?.span ?? waiting}
        </Text>
        <Text variant="hint" color="supporting">
          {joinFacts(facts?.average, facts?.peak)}
        </Text>
      </Row>
    </View>
  )
}

export default function CpuCard() {
  return (
    <SectionCard icon="activity" title="CPU load">
      <History />
    </SectionCard>
  )
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT, justifyContent: 'space-between', overflow: 'hidden' },
  captions: { justifyContent: 'space-between', marginTop: 8 },
})
