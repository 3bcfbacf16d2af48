import fc from 'fast-check'
import { memoryServer } from '../../../test/support/memoryServer'
import { ratesBetween, readHostRates } from './hostRates'

const reading = (uptime, counters) =>
  [
    `/proc/uptime:${uptime} 9999.00`,
    ...Object.entries(counters).flatMap(([name, [rx, tx]]) => [
      `/sys/class/net/${name}/statistics/rx_bytes:${rx}`,
      `/sys/class/net/${name}/statistics/tx_bytes:${tx}`,
    ]),
  ].join('\n')

test('reads the LAN interface alone, in one command', async () => {
  const { server, ssh } = memoryServer({ apiVersion: '4.34.0' })
  server.state.metrics.drifting = false
  const { value } = await readHostRates(ssh)
  expect(value.rxBps / 2_400_000).toBeCloseTo(1, 1)
  expect(value.txBps / 310_000).toBeCloseTo(1, 1)
  expect(server.commands).toHaveLength(1)
})

test('the rate is the growth over the time between the readings', () => {
  const property = fc.property(fc.nat(), fc.nat(), fc.integer({ min: 1, max: 9 }), (start, rate, seconds) => {
    const [before, after] = [{ br0: [start, 7] }, { br0: [start + rate * seconds, 7 + seconds] }]
    expect(ratesBetween(reading(100, before), reading(100 + seconds, after))).toEqual({ rxBps: rate, txBps: 1 })
  })
  fc.assert(property)
})

test('a reset counter, a clock that stands still or other output gives no rate', () => {
  expect(ratesBetween(reading(1, { eth0: [900, 900] }), reading(2, { eth0: [5, 5] }))).toEqual({})
  expect(ratesBetween(reading(1, { eth0: [5, 5] }), reading(1, { eth0: [9, 9] }))).toEqual({})
  fc.assert(fc.property(fc.string(), fc.string(), (a, b) => void expect(ratesBetween(a, b)).toEqual({})))
})
