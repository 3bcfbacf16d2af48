import type { Resolvers } from '../../resource'
import type { Unraid } from '../../unraid'
import { setAsleep, slotsOf } from './slots'

export const LOG_PATH = '/boot/config/parity-checks.log'

const KIB_PER_SECOND = 180_000
const CANCELED = -4
const DAY_S = 86_400

/** Times are in seconds. */
export interface PastRun {
  endedAt: number
  seconds: number
  exit: number
  errors: number
  action: string
}

export interface ParityState {
  run?: { action: string; startedAt: number; positionKiB: number; paused: boolean; correct: boolean; errors: number }
  /** What the array's superblock remembers. */
  last?: PastRun
  /** Oldest first, or missing if there is no file. Only the GUI's Main page appends to it, so nothing here does. */
  log?: PastRun[]
  /** Every command that reached the array, by the name of its form field. */
  commands: string[]
}

const nowS = () => Math.floor(Date.now() / 1000)

export const pastRun = (daysAgo: number, more?: Partial<PastRun>): PastRun => ({
  endedAt: nowS() - Math.round(daysAgo * DAY_S),
  seconds: 65_000 + Math.round(daysAgo) * 7,
  exit: 0,
  errors: 0,
  action: 'check P',
  ...more,
})

export function createParity(): ParityState {
  const last = pastRun(6)
  const earlier = [
    pastRun(160, { action: 'recon P' }),
    pastRun(128),
    pastRun(97, { errors: 3 }),
    pastRun(67),
    pastRun(37, { exit: CANCELED, seconds: 5400 }),
  ]
  return { last, log: [...earlier, last], commands: [] }
}

const arrayDisks = (server: Unraid) => slotsOf(server, 'Parity', 'Data')

function lengthKiB(server: Unraid, action: string): number {
  const rebuilt = arrayDisks(server).find((slot) => slot.name === action.replace('recon D', 'disk'))
  return rebuilt?.sizeKiB ?? Math.max(0, ...arrayDisks(server).map((slot) => slot.sizeKiB))
}

const checkAction = (server: Unraid) => ['check', 'P', 'Q'].slice(0, 1 + slotsOf(server, 'Parity').length).join(' ')

/** Starts from the beginning, or for a test from `percent`, whatever was under way. */
export function beginRun(
  server: Unraid,
  { action = checkAction(server), percent = 0, paused = false, correct = false, errors = 0 } = {},
): void {
  const positionKiB = Math.round((lengthKiB(server, action) * percent) / 100) || KIB_PER_SECOND
  const startedAt = nowS() - Math.round(positionKiB / KIB_PER_SECOND)
  server.state.storage.parity.run = { action, startedAt, positionKiB, paused, correct, errors }
  if (!paused) arrayDisks(server).forEach((slot) => setAsleep(slot, false))
}

export function endRun({ state }: Unraid, exit = CANCELED): void {
  const { parity } = state.storage
  if (!parity.run) return
  const { action, errors, startedAt } = parity.run
  parity.last = { endedAt: nowS(), seconds: nowS() - startedAt, exit, errors, action }
  parity.run = undefined
}

/** One second's work. */
export function advanceRun(server: Unraid): void {
  const { run } = server.state.storage.parity
  if (!run || run.paused) return
  run.positionKiB += KIB_PER_SECOND
  if (run.positionKiB >= lengthKiB(server, run.action)) endRun(server, 0)
}

/** Gives false for a form that is about something else. */
export function obeyParityForm(server: Unraid, form: URLSearchParams): boolean {
  const field = [...form.keys()].find((name) => /^cmd(No)?Check/.test(name))
  if (!field) return false
  const { run, commands } = server.state.storage.parity
  commands.push(field)
  if (!server.state.arrayStarted || form.get('startState') !== 'STARTED') return true
  if (field === 'cmdCheck') beginRun(server, { correct: form.has('optionCorrect') })
  else if (field === 'cmdCheckCancel') endRun(server)
  else if (run && field !== 'cmdNoCheck') run.paused = field === 'cmdCheckPause'
  return true
}

const speedOf = (server: Unraid, { exit, action, seconds }: PastRun) =>
  exit === 0 ? Math.round((lengthKiB(server, action) * 1024) / seconds) : 0

export function logLine(server: Unraid, run: PastRun): string {
  const [, day = '', month, year, time] = new Date(run.endedAt * 1000).toUTCString().split(' ')
  const date = `${year} ${month} ${day.replace(/^0/, ' ')} ${time}`
  const { seconds, exit, errors, action } = run
  return `${[date, seconds, speedOf(server, run), exit, errors, action, lengthKiB(server, action)].join('|')}\n`
}

const statusOf = ({ exit }: PastRun) => (exit === 0 ? 'COMPLETED' : exit === CANCELED ? 'CANCELLED' : 'FAILED')

export function parityResolvers(server: Unraid): Resolvers {
  const parity = () => server.state.storage.parity
  const moving = () => parity().run?.paused === false

  const history = () => {
    const { log } = parity()
    if (!log) throw new Error(`Parity history file not found: ${LOG_PATH}`)
    const entries = log.map((run) => ({
      date: run.endedAt * 1000,
      duration: run.seconds,
      speed: speedOf(server, run),
      status: statusOf(run),
      errors: run.errors,
    }))
    return entries.length > 0 ? entries.reverse() : [{ speed: 'Unavailable', status: 'FAILED', errors: 0 }]
  }
  const submit = (form: string, formBefore435 = form) => {
    obeyParityForm(server, new URLSearchParams(`startState=STARTED&${server.since('4.35.0') ? form : formBefore435}`))
    return history()
  }

  return {
    Query: { parityHistory: history },
    Mutation: { parityCheck: () => ({}) },
    ParityCheckMutations: {
      start: (_parent, { correct }: { correct: boolean }) => {
        // A paused run does not count.
        if (moving()) throw new Error('Invalid parity check state: start')
        return submit(`cmdCheck=Check${correct ? '&optionCorrect=correct' : ''}`)
      },
      pause: () => submit('cmdCheckPause=', 'cmdNoCheck=Pause'),
      resume: () => submit('cmdCheckResume=', 'cmdCheck=Resume'),
      cancel: () => submit('cmdCheckCancel=', 'cmdNoCheck=Cancel'),
    },
    UnraidArray: {
      parityCheckStatus: () => {
        const { run, last } = parity()
        if (run) {
          return {
            status: run.paused ? 'PAUSED' : 'RUNNING',
            progress: Math.round((run.positionKiB / lengthKiB(server, run.action)) * 100),
            speed: run.paused ? 0 : Math.round(KIB_PER_SECOND / 1024),
            date: run.startedAt * 1000,
            duration: nowS() - run.startedAt,
          }
        }
        const times = last && { date: (last.endedAt - last.seconds) * 1000, duration: last.seconds }
        return { status: last ? statusOf(last) : 'NEVER_RUN', progress: 0, speed: 0, ...times }
      },
    },
    Vars: {
      sbSyncErrs: () => (parity().run ?? parity().last)?.errors ?? 0,
      mdResyncAction: () => parity().run?.action ?? checkAction(server),
      mdResyncCorr: () => Number(!!parity().run?.correct),
      mdResyncPos: () => parity().run?.positionKiB ?? 0,
      mdResyncDt: () => (moving() ? 30 : 0),
      mdResyncDb: () => (moving() ? 30 * KIB_PER_SECOND : 0),
    },
  }
}
