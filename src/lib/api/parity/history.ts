import * as z from '@/lib/zod'
import { attempt, unwrap } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { ServerLink } from '@/types/link'
import type { ParityHistoryEntry } from '@/types/parity'
import type { Result } from '@/types/result'
import { runOnHost } from '../host'
import { figure, nullIfItSays, readable, text } from '../lenient'
import { defineOperation } from '../operation'
import { send } from '../request'
import { figureIn } from '../storage/ini'
import { READ_ARRAY } from '../storage/wire'
import { jobIn, readParity, resultOf } from './status'

const HISTORY = defineOperation({
  document: '{ parityHistory { date duration speed status errors } }',
  permission: READ_ARRAY,
  reply: z.object({
    parityHistory: readable(z.object({ date: text, duration: figure, speed: text, status: text, errors: figure })),
  }),
})

const QUARTER_HOUR_MS = 15 * 60_000
const WIDEST_ZONE_MS = 14 * 3_600_000

/** The API fails this way on a server that has never logged a run, even after it has sent a command. */
export const NO_HISTORY_FILE = 'Parity history file not found'

/** Bytes a second, or in old entries text such as "140.6 MB/s". A canceled run has 0 or "Unavailable". */
export function parseSpeed(speed: string | undefined): number | undefined {
  const [, amount, prefix] = /^([\d.,]+)(?: ?([KMG]?)B\/s(?:ec)?)?$/i.exec(speed?.trim() ?? '') ?? []
  const scale = prefix ? 1000 ** ('KMG'.indexOf(prefix.toUpperCase()) + 1) : 1
  return Math.round((figureIn(amount?.replace(',', '.')) ?? 0) * scale) || undefined
}

/** Newest first, as the server has logged them. */
export async function readLoggedRuns(link: ServerLink): Promise<ParityHistoryEntry[]> {
  const reply = await nullIfItSays(NO_HISTORY_FILE, send(link, HISTORY))
  if (!reply) return []
  // The API makes a failed run out of a blank line.
  const rows = reply.parityHistory.filter((row) => row.date || row.duration)
  return rows.map(({ date, duration, speed, status, errors }) => ({
    // The oldest entries have no year, and the API puts those in 2001, before there was an Unraid.
    date: date && new Date(date).getUTCFullYear() > 2002 ? date : undefined,
    durationS: duration || undefined,
    speedBps: parseSpeed(speed),
    errors,
    result: resultOf(status, errors),
    job: 'unknown',
  }))
}

/** The API drops the column that tells a check from a rebuild. This takes it from the log's own text. */
export function withJobs(runs: ParityHistoryEntry[], log: string): ParityHistoryEntry[] {
  const rows = log.split('\n').map((line) => line.split('|'))
  return runs.map((run) => {
    const at = rows.findLastIndex(([, seconds]) => !!run.durationS && figureIn(seconds) === run.durationS)
    return at < 0 ? run : { ...run, job: jobIn(rows.splice(at)[0]?.[5]) }
  })
}

/** The server logs a run only while its Main page is open, so the last may or may not be there. */
export function withLastRun(runs: ParityHistoryEntry[], last: ParityHistoryEntry | undefined): ParityHistoryEntry[] {
  if (!last) return runs
  // The log has local times with no zone, which the API may read in another.
  const apart = Math.abs(Date.parse(runs[0]?.date ?? '') - Date.parse(last.date ?? ''))
  const isLogged =
    apart === 0 || (apart <= WIDEST_ZONE_MS && apart % QUARTER_HOUR_MS === 0 && runs[0]?.result === last.result)
  return isLogged ? runs : [last, ...runs]
}

export function readParityHistory(link: ServerLink): Promise<Result<ParityHistoryEntry[]>> {
  return attempt(async () => {
    const [runs, parity] = await Promise.all([readLoggedRuns(link), readParity(link)])
    return withLastRun(runs, unwrap(parity).lastRun)
  })
}

export const readParityLog = (link: ServerLink): Promise<Result<string>> =>
  attempt(() => runOnHost(link, sh`cat /boot/config/parity-checks.log 2>/dev/null || true`))
