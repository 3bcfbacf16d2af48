import { attempt, unwrap } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { ServerLink } from '@/types/link'
import type { ParityHealth, ParityHistoryEntry } from '@/types/parity'
import type { Result } from '@/types/result'
import { runOnHost } from '../host'
import { figureIn, parseIni } from '../storage/ini'
import { readLoggedRuns, withLastRun } from './history'
import { readParity } from './status'

const DAY_MS = 86_400_000
/** A check can take days, and may be spread over several nights. */
const GRACE_DAYS = 8
/** For a server with no schedule, or one that cannot be read without SSH: a quarter. */
const USUAL_GAP_DAYS = 92
/** By the scheduler's mode: off, daily, weekly, monthly, yearly. */
const GAP_DAYS = [undefined, 1, 7, 31, 366]
const CUSTOM_MODE = 5

const READ_SCHEDULE = sh`grep -E '^(\\[|mode=|month=)' /boot/config/plugins/dynamix/dynamix.cfg`

/** The most days that the owner's schedule leaves between two checks. */
export function scheduledGapDays(settings: string): number | undefined {
  const schedule = parseIni(settings).get('parity')
  const mode = figureIn(schedule?.mode) ?? 0
  if (mode !== CUSTOM_MODE) return GAP_DAYS[mode]
  const months = (schedule?.month ?? '')
    .split(',')
    .map(Number)
    .filter((month) => month >= 1 && month <= 12)
    .sort((a, b) => a - b)
  const gaps = months.map((month, at) => month - (months[at - 1] ?? Math.max(...months) - 12))
  // A custom check falls on a weekday, which moves by up to a week.
  return Math.max(1, ...gaps) * 31 + 7
}

const wentAllTheWay = (run: ParityHistoryEntry | undefined) => run?.result === 'ok' || run?.result === 'errors'

export function readParityHealth(link: ServerLink): Promise<Result<ParityHealth>> {
  return attempt(async () => {
    const { status, parityDisks, errors, lastRun } = unwrap(await readParity(link))
    if (parityDisks === 0) return {}
    if (status !== 'idle') return { errors }

    const runs = withLastRun(wentAllTheWay(lastRun) ? [] : await readLoggedRuns(link), lastRun)
    const complete = runs.find(wentAllTheWay)
    // A run that was cut short clears nothing.
    const found = { errors: runs[0]?.errors || complete?.errors, checkedAt: complete?.date }
    if (!found.checkedAt) return found

    const graceEnds = Date.parse(found.checkedAt) + GRACE_DAYS * DAY_MS
    const schedule =
      link.shell && Date.now() > graceEnds ? await attempt(() => runOnHost(link, READ_SCHEDULE)) : undefined
    const gapDays = (schedule?.ok && scheduledGapDays(schedule.value)) || USUAL_GAP_DAYS
    return { ...found, dueAt: new Date(graceEnds + gapDays * DAY_MS).toISOString() }
  })
}
