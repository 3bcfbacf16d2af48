import * as z from '@/lib/zod'
import { attempt } from '@/lib/failure'
import type { ServerLink } from '@/types/link'
import type { MetricSample } from '@/types/metrics'
import type { Unsubscribe } from '@/types/net'
import type { Result } from '@/types/result'
import { defineOperation } from './operation'
import { send, watch } from './request'

const permission = 'INFO: READ_ANY'

const cpuSchema = z.object({ percentTotal: z.number() })
const memorySchema = z.object({ total: z.number(), available: z.number() })
const networkSchema = z.array(z.object({ name: z.string(), rxSec: z.number(), txSec: z.number() }))

const LOAD = defineOperation({
  document: '{ metrics { cpu { percentTotal } memory { total available } } }',
  permission,
  reply: z.object({ metrics: z.object({ cpu: z.nullable(cpuSchema), memory: z.nullable(memorySchema) }) }),
})
const RATES = defineOperation({
  document: '{ metrics { network { name rxSec txSec } } }',
  needs: 'networkRates',
  permission,
  reply: z.object({ metrics: z.object({ network: networkSchema }) }),
})
const CPU_PUSH = defineOperation({
  document: 'subscription { systemMetricsCpu { percentTotal } }',
  permission,
  reply: z.object({ systemMetricsCpu: cpuSchema }),
})
const MEMORY_PUSH = defineOperation({
  document: 'subscription { systemMetricsMemory { total available } }',
  permission,
  reply: z.object({ systemMetricsMemory: memorySchema }),
})
const RATES_PUSH = defineOperation({
  document: 'subscription { systemMetricsNetwork { name rxSec txSec } }',
  needs: 'networkRates',
  permission,
  reply: z.object({ systemMetricsNetwork: networkSchema }),
})

/** The order in which Unraid picks its LAN interface. A sum would count a bridge and its member twice. */
export const LAN_INTERFACES = ['br0', 'bond0', 'eth0', 'wlan0']

// The API's own `used` includes the page cache.
const fromMemory = (memory: z.infer<typeof memorySchema> | null): MetricSample => ({
  ramUsedB: memory ? memory.total - memory.available : undefined,
  ramTotalB: memory?.total,
})

export function fromNetwork(interfaces: z.infer<typeof networkSchema>): MetricSample {
  const present = LAN_INTERFACES.flatMap((name) => interfaces.filter((entry) => entry.name === name))
  // A server on Wi-Fi still lists its unplugged wired interface.
  const lan = present.find((entry) => entry.rxSec + entry.txSec > 0) ?? present[0]
  return { rxBps: lan?.rxSec, txBps: lan?.txSec }
}

export function readLoad(link: ServerLink): Promise<Result<MetricSample>> {
  return attempt(async () => {
    const { cpu, memory } = (await send(link, LOAD)).metrics
    return { cpuPct: cpu?.percentTotal, ...fromMemory(memory) }
  })
}

export function readNetworkRates(link: ServerLink): Promise<Result<MetricSample>> {
  return attempt(async () => fromNetwork((await send(link, RATES)).metrics.network))
}

/** CPU comes once a second; memory and network every two. */
export function watchMetrics(link: ServerLink, receive: (sample: MetricSample) => void): Unsubscribe {
  const stops = [
    watch(link, CPU_PUSH, { next: (data) => receive({ cpuPct: data.systemMetricsCpu.percentTotal }) }),
    watch(link, MEMORY_PUSH, { next: (data) => receive(fromMemory(data.systemMetricsMemory)) }),
    watch(link, RATES_PUSH, { next: (data) => receive(fromNetwork(data.systemMetricsNetwork)) }),
  ]
  return () => stops.forEach((stop) => stop())
}
