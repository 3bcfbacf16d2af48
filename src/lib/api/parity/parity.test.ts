import fc from 'fast-check'
import { unwrap } from '@/lib/failure'
import { isOverdue } from '@/lib/parityRules'
import { beginRun, endRun, pastRun } from '../../../../dev/server/resources/storage/parity'
import { setLayout } from '../../../../dev/server/resources/storage/slots'
import { memoryServer } from '../../../../test/support/memoryServer'
import { controlRun, startCheck } from './control'
import { readParityHealth, scheduledGapDays } from './health'
import { parseSpeed, readParityHistory, readParityLog, withJobs, withLastRun } from './history'
import { jobIn, readParity } from './status'

const JOBS = {
  'check P': 'check',
  'check P Q': 'check',
  check: 'readCheck',
  'recon Q': 'sync',
  'recon P Q': 'sync',
  'recon D3': 'rebuild',
  'recon P D3': 'rebuild',
  clear: 'clear',
  '': 'unknown',
}

describe('control', () => {
  test.each([false, true])(
    'a start writes corrections only if chosen (%s), and needs no history file',
    async (correct) => {
      const { server, api } = memoryServer()
      server.state.storage.parity.log = undefined
      unwrap(await startCheck(api, correct))
      expect(unwrap(await readParity(api))).toMatchObject({ status: 'running', job: 'check', correcting: correct })
    },
  )

  test.each([
    ['@field a paused check', (server) => beginRun(server, { percent: 61, paused: true }), /paused/],
    ['a rebuild', (server) => beginRun(server, { action: 'recon D2' }), /disk rebuild is already running/],
    ['a stopped array', (server) => (server.state.arrayStarted = false), /array to be started/],
  ])('nothing is sent over %s', async (_, arrange, reason) => {
    const { server, api } = memoryServer()
    arrange(server)
    expect((await startCheck(api, false)).failure.message).toMatch(reason)
    expect(server.state.storage.parity.commands).toEqual([])
  })

  test.each(['4.25.3', '4.34.0', '4.35.1'])('@field a resume on API %s goes on from 61%%', async (apiVersion) => {
    const { server, ssh } = memoryServer({ apiVersion })
    beginRun(server, { percent: 61 })
    for (const [action, status] of [
      ['pause', 'paused'],
      ['resume', 'running'],
    ]) {
      unwrap(await controlRun(ssh, action, 'check'))
      expect(unwrap(await readParity(ssh))).toMatchObject({ status, progressPct: expect.closeTo(61, 0) })
    }
    expect(server.commands).toHaveLength(apiVersion === '4.35.1' ? 0 : 2)
  })

  test('an old API without SSH is sent nothing', async () => {
    const { server, api } = memoryServer({ apiVersion: '4.34.0' })
    beginRun(server, { percent: 61, paused: true })
    expect((await controlRun(api, 'resume', 'check')).failure.kind).toBe('needsSsh')
    expect(server.state.storage.parity.commands).toEqual([])
  })

  test('a yes to canceling a check does not cancel the rebuild that followed it', async () => {
    const { server, api } = memoryServer()
    beginRun(server, { action: 'recon D2' })
    expect((await controlRun(api, 'cancel', 'check')).failure.message).toBe('The parity check has already ended.')
    expect(server.state.storage.parity.run).toBeDefined()
  })
})

test.each([
  ['check P', 9],
  ['recon D4', 3],
])('half of "%s" leaves %d hours', async (action, hours) => {
  const { server, api } = memoryServer()
  beginRun(server, { action, percent: 50, errors: 2 })
  const { secondsLeft, speedBps, errors } = unwrap(await readParity(api))
  expect([Math.round(secondsLeft / 3600), speedBps, errors]).toEqual([hours, 184_320_000, 2])
})

describe('history', () => {
  const resultsOn = async (link) => unwrap(await readParityHistory(link)).map(({ result }) => result)
  const LOGGED = ['ok', 'canceled', 'ok', 'errors', 'ok', 'ok']

  test('has the last run once, before and after the server logs it', async () => {
    const { server, api } = memoryServer()
    const { parity } = server.state.storage
    expect(await resultsOn(api)).toEqual(LOGGED)
    beginRun(server, { percent: 5 })
    endRun(server)
    expect(await resultsOn(api)).toEqual(['canceled', ...LOGGED])
    parity.log.push(parity.last)
    expect(await resultsOn(api)).toEqual(['canceled', ...LOGGED])
  })

  test('has it once in whatever zone the log was read', () => {
    const last = { date: '2026-03-01T09:12:01.000Z', result: 'ok' }
    fc.assert(
      fc.property(fc.integer({ min: -48, max: 56 }), (quarters) => {
        const logged = { ...last, date: new Date(Date.parse(last.date) + quarters * 900_000).toISOString() }
        expect(withLastRun([logged], last)).toEqual([logged])
      }),
    )
  })

  test.each([[undefined], [[]]])('is empty when the log is %j', async (log) => {
    const { server, ssh } = memoryServer()
    Object.assign(server.state.storage.parity, { log, last: undefined })
    expect([await resultsOn(ssh), unwrap(await readParityLog(ssh))]).toEqual([[], ''])
  })

  test.each([
    ['200002310', 200_002_310],
    ['140.6 MB/s', 140_600_000],
    ['98,5 MB/s', 98_500_000],
    ['0', undefined],
    ['Unavailable', undefined],
    ['nan B/s', undefined],
  ])('a speed of %j', (text, speed) => expect(parseSpeed(text)).toBe(speed))

  test.each(Object.entries(JOBS))('"%s" is a %s', (action, job) => expect(jobIn(action)).toBe(job))

  test('each run gets the kind on its own line, also among equal durations', () => {
    const line = fc.tuple(fc.integer({ min: 1, max: 4 }), fc.constantFrom(...Object.keys(JOBS)))
    fc.assert(
      fc.property(fc.array(line), (lines) => {
        const log = lines.map(([seconds, action]) => `2026 Mar  1 09:12:01|${seconds}|0|0|0|${action}|1\n`).join('')
        const newestFirst = [...lines].reverse()
        const runs = newestFirst.map(([durationS]) => ({ durationS, job: 'unknown' }))
        expect(withJobs(runs, log).map(({ job }) => job)).toEqual(newestFirst.map(([, action]) => JOBS[action]))
      }),
    )
  })
})

describe('health', () => {
  test.each([
    [38, { mode: 3 }, 'ssh', false],
    [40, { mode: 3 }, 'ssh', true],
    [99, { mode: 3 }, 'api', false],
    [101, { mode: 0 }, 'ssh', true],
    [300, { mode: 4 }, 'ssh', false],
    [190, { mode: 5, month: '1,7' }, 'ssh', false],
    [210, { mode: 5, month: '1,7' }, 'ssh', true],
  ])('after %d days, with the schedule %j, by %s: overdue is %s', async (days, schedule, way, overdue) => {
    const { server, ...links } = memoryServer()
    server.state.storage.schedule = schedule
    server.state.storage.parity.last = pastRun(days)
    expect(isOverdue(unwrap(await readParityHealth(links[way])), Date.now())).toBe(overdue)
  })

  test('a canceled check clears neither the errors nor the age of the last whole one', async () => {
    const { server, api } = memoryServer()
    Object.assign(server.state.storage.parity, { log: [pastRun(200, { errors: 7 })], last: pastRun(1, { exit: -4 }) })
    const health = unwrap(await readParityHealth(api))
    expect([health.errors, isOverdue(health, Date.now())]).toEqual([7, true])
    setLayout(server, 'noParity')
    expect(unwrap(await readParityHealth(api))).toEqual({})
  })

  test('any custom schedule leaves between a month and a year', () => {
    const months = fc.oneof(fc.array(fc.integer({ min: -1, max: 14 })).map(String), fc.string())
    fc.assert(
      fc.property(months, (month) => {
        const days = scheduledGapDays(`[ssd]\nmode="1"\n[parity]\nmode="5"\nmonth="${month}"\n`)
        expect(days >= 38 && days <= 379).toBe(true)
      }),
    )
  })
})
