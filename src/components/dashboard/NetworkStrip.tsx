import FactStrip from '@/components/FactStrip'
import NeedsSsh from '@/components/ssh/NeedsSsh'
import { DASH, formatRate, joinFacts } from '@/lib/format'
import { hostRatesQuery } from '@/queries/dashboard'
import { useFeatures, useHasSsh } from '@/queries/server'
import { useLiveMetrics } from '@/queries/useLiveMetrics'
import { useServerQuery } from '@/queries/useServerQuery'
import type { MetricSample } from '@/types/metrics'

const STRIP = { icon: 'network', label: 'Network' } as const

const describe = ({ rxBps, txBps }: MetricSample = {}) =>
  rxBps === undefined ? DASH : joinFacts(`${formatRate(rxBps)} in`, `${formatRate(txBps)} out`)

function FromApi() {
  return <FactStrip {...STRIP} value={useLiveMetrics(({ latest }) => describe(latest))} />
}

function FromHost() {
  const { data, failure } = useServerQuery(hostRatesQuery)
  if (!useHasSsh()) return <FactStrip {...STRIP} trailing={<NeedsSsh />} />
  return <FactStrip {...STRIP} value={failure ? 'No answer over SSH' : describe(data)} />
}

export default function NetworkStrip() {
  return useFeatures()?.networkRates === false ? <FromHost /> : <FromApi />
}
