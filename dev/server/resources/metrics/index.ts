import type { Resource } from '../../resource'
import type { Unraid } from '../../unraid'

const GIB = 1024 ** 3

interface NetworkInterface {
  name: string
  rxSec: number
  txSec: number
  bytesReceived: number
  bytesSent: number
}

export interface MetricsState {
  /** While true, the figures wander as on a working server. Switch it off to set them yourself. */
  drifting: boolean
  cpuPct: number
  memory: { total: number; free: number; available: number }
  interfaces: NetworkInterface[]
  /** When the byte counters were last brought up to date. */
  countedAt: number
}

function countTraffic(metrics: MetricsState): void {
  const seconds = (Date.now() - metrics.countedAt) / 1000
  metrics.countedAt += seconds * 1000
  for (const entry of metrics.interfaces) {
    entry.bytesReceived += Math.round(entry.rxSec * seconds)
    entry.bytesSent += Math.round(entry.txSec * seconds)
  }
}

function drift({ state: { metrics }, random }: Unraid): void {
  if (!metrics.drifting) return
  const towards = (value: number, usual: number) => value * 0.6 + usual * 0.8 * random.next()
  countTraffic(metrics)
  metrics.cpuPct = Math.min(100, towards(metrics.cpuPct, random.next() < 0.08 ? 70 : 16))
  metrics.memory.available = Math.round(metrics.memory.total * (0.6 + random.next() / 100))
  const [rxSec, txSec] = [2_400_000 * (0.5 + random.next()), 310_000 * (0.5 + random.next())]
  for (const entry of metrics.interfaces) if (entry.name !== 'lo') Object.assign(entry, { rxSec, txSec })
}

function readings({ cpuPct, memory, interfaces }: MetricsState) {
  return {
    cpu: { percentTotal: cpuPct },
    // As on a real server, `used` counts the page cache.
    memory: { ...memory, used: memory.total - memory.free, percentTotal: 100 * (1 - memory.available / memory.total) },
    network: interfaces,
  }
}

export const metrics: Resource<MetricsState> = {
  create: ({ random }) => ({
    drifting: true,
    cpuPct: random.int(10, 24),
    memory: { total: 32 * GIB, free: GIB, available: Math.round(19.3 * GIB) },
    interfaces: [
      { name: 'lo', rxSec: 23_500, txSec: 23_500, bytesReceived: 848_628_817, bytesSent: 848_628_817 },
      { name: 'eth0', rxSec: 2_400_000, txSec: 310_000, bytesReceived: 916_367_993_120, bytesSent: 204_118_220_871 },
      { name: 'br0', rxSec: 2_400_000, txSec: 310_000, bytesReceived: 901_204_771_008, bytesSent: 201_950_113_402 },
    ],
    countedAt: Date.now(),
  }),

  typeDefs: (since) => `
    type Query { metrics: Metrics! }
    type Metrics { cpu: CpuUtilization, memory: MemoryUtilization }
    type CpuUtilization { percentTotal: Float! }
    type MemoryUtilization { total: BigInt!, used: BigInt!, free: BigInt!, available: BigInt!, percentTotal: Float! }
    type Subscription { systemMetricsCpu: CpuUtilization!, systemMetricsMemory: MemoryUtilization! }
    ${
      since('4.35.0')
        ? `type Metrics { network: [NetworkMetrics!]! }
           type NetworkMetrics { name: String!, rxSec: Float!, txSec: Float! }
           type Subscription { systemMetricsNetwork: [NetworkMetrics!]! }`
        : ''
    }
  `,

  permissions: {
    'Query.metrics': 'INFO: READ_ANY',
    'Subscription.systemMetricsCpu': 'INFO: READ_ANY',
    'Subscription.systemMetricsMemory': 'INFO: READ_ANY',
    'Subscription.systemMetricsNetwork': 'INFO: READ_ANY',
  },

  resolvers: ({ state }) => ({ Query: { metrics: () => readings(state.metrics) } }),

  subscriptions: (server) => ({
    systemMetricsCpu: (emit) => server.every(1000, () => emit(readings(server.state.metrics).cpu)),
    systemMetricsMemory: (emit) => server.every(2000, () => emit(readings(server.state.metrics).memory)),
    systemMetricsNetwork: (emit) => server.every(2000, () => emit(readings(server.state.metrics).network)),
  }),

  files: ({ state }) => {
    countTraffic(state.metrics)
    const uptime = (state.metrics.countedAt - state.bootedAt) / 1000
    return Object.fromEntries([
      ['/proc/uptime', `${uptime.toFixed(2)} ${(uptime * 14).toFixed(2)}\n`],
      ...state.metrics.interfaces.flatMap(({ name, bytesReceived, bytesSent }) => [
        [`/sys/class/net/${name}/statistics/rx_bytes`, `${bytesReceived}\n`],
        [`/sys/class/net/${name}/statistics/tx_bytes`, `${bytesSent}\n`],
      ]),
    ])
  },

  start: (server) => void server.every(1000, () => drift(server)),
}
