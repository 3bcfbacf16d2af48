import fc from 'fast-check'
import { watchStatsFromHost } from './stats'
import { followStats } from './statsFeed'

const ID = 'ab'.repeat(32)

async function parsed(stdout) {
  const samples = []
  const link = { shell: { run: async () => ({ stdout, stderr: '', exitCode: 0 }) } }
  const stop = watchStatsFromHost(link, { sample: (...sample) => samples.push(sample) })
  await new Promise(setImmediate)
  stop()
  return samples
}

describe('a line of docker stats', () => {
  test.each([
    ['212.50%;1.5GiB / 16GiB', { cpuPct: 212.5, memB: 1.5 * 2 ** 30, memLimitB: 2 ** 34 }],
    ['0.00%;4.1kB / 2MB ', { cpuPct: 0, memB: 4100, memLimitB: 2e6 }],
    ['--;-- / --', {}],
    ['0.00%;0B / 0B', {}],
  ])('%s', async (figures, expected) => {
    expect(await parsed(`\x1b[2J\x1b[H${ID};${figures}\n`)).toEqual([[ID, expected]])
  })

  test('never gives a figure that is not a number', () =>
    fc.assert(
      fc.asyncProperty(fc.string(), fc.string(), async (cpu, memory) => {
        const [[, stats]] = await parsed(`${ID};${cpu};${memory} / 1GiB`)
        expect(Object.values(stats).filter((figure) => figure !== undefined && !Number.isFinite(figure))).toEqual([])
      }),
    ))
})

describe('the feed', () => {
  let listeners, closed, tables, stop
  beforeEach(() => {
    jest.useFakeTimers()
    ;[listeners, closed, tables] = [[], jest.fn(), []]
    stop = followStats(
      (listener) => listeners.push(listener) && closed,
      (table) => tables.push(Object.fromEntries(table)),
    )
  })
  afterEach(() => {
    stop()
    expect(jest.getTimerCount()).toBe(0)
    jest.useRealTimers()
  })

  test('shows many frames as one table', () => {
    for (let frame = 0; frame < 1000; frame++) listeners[0].sample(`c${frame % 2}`, { cpuPct: frame })
    jest.advanceTimersByTime(1000)
    expect(tables).toEqual([{ c0: { cpuPct: 998 }, c1: { cpuPct: 999 } }])
  })

  test('drops its figures and subscribes again, for as long as the source is silent', () => {
    listeners[0].sample('a', { cpuPct: 1 })
    jest.advanceTimersByTime(7000)
    expect(tables.at(-1)).toEqual({})
    expect([listeners.length, closed.mock.calls.length]).toEqual([2, 1])
    jest.advanceTimersByTime(7000)
    expect(listeners).toHaveLength(3)
  })

  test('drops one container that is no longer measured, and keeps the source', () => {
    listeners[0].sample('gone', { cpuPct: 1 })
    for (let second = 0; second < 10; second++) {
      listeners[0].sample('here', { cpuPct: 2 })
      jest.advanceTimersByTime(1000)
    }
    expect(tables.at(-1)).toEqual({ here: { cpuPct: 2 } })
    expect(listeners).toHaveLength(1)
  })

  test('drops its figures at once when the socket goes', () => {
    listeners[0].sample('a', { cpuPct: 1 })
    jest.advanceTimersByTime(200)
    listeners[0].lost()
    expect(tables.at(-1)).toEqual({})
  })
})
