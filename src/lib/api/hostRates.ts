import { attempt } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { ServerLink } from '@/types/link'
import type { MetricSample } from '@/types/metrics'
import type { Result } from '@/types/result'
import { readFromHost } from './host'
import { fromNetwork, LAN_INTERFACES } from './metrics'

const CLOCK = '/proc/uptime'
const counterOf = (name: string, direction: 'rx' | 'tx') => `/sys/class/net/${name}/statistics/${direction}_bytes`

const COUNTERS = sh`grep . ${CLOCK} ${LAN_INTERFACES.map((name) => [counterOf(name, 'rx'), counterOf(name, 'tx')])}`

const numbersByFile = (output: string) =>
  new Map([...output.matchAll(/^(\/[^:\n]+):([\d.]+)/gm)].map(([, file, number]) => [file, Number(number)]))

/** The rates between two readings of the counters, timed by the server's own clock. */
export function ratesBetween(firstReading: string, secondReading: string): MetricSample {
  const [before, after] = [numbersByFile(firstReading), numbersByFile(secondReading)]
  const growth = (file: string) => (after.get(file) ?? NaN) - (before.get(file) ?? NaN)
  const rates = LAN_INTERFACES.map((name) => ({
    name,
    rxSec: growth(counterOf(name, 'rx')) / growth(CLOCK),
    txSec: growth(counterOf(name, 'tx')) / growth(CLOCK),
  }))
  // An interface that is absent, or whose counters were reset in between, has no rate.
  return fromNetwork(rates.filter(({ rxSec, txSec }) => growth(CLOCK) > 0 && rxSec >= 0 && txSec >= 0))
}

/** Network rates over SSH, for an API that has none. */
export function readHostRates(link: ServerLink): Promise<Result<MetricSample>> {
  return attempt(async () => {
    const { first, second } = await readFromHost(link, { first: COUNTERS, second: sh`sleep 1; ${COUNTERS}` })
    return ratesBetween(first.stdout, second.stdout)
  })
}
