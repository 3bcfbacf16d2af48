import * as z from '@/lib/zod'
import { attempt } from '@/lib/failure'
import { percentOf } from '@/lib/format'
import { isCheck } from '@/lib/parityRules'
import type { ServerLink } from '@/types/link'
import type { ParityCheck, ParityHistoryEntry, ParityJob } from '@/types/parity'
import type { Result } from '@/types/result'
import { figure, readable, text } from '../lenient'
import { defineOperation } from '../operation'
import { send } from '../request'
import { KIB } from '../storage/emhttp'
import { figureIn } from '../storage/ini'
import { arrayStateOf, READ_ARRAY_AND_VARS } from '../storage/wire'

const sized = readable(z.object({ size: figure }))

// The status's own `errors` is always null, and `vars.mdResyncSize` overflows above 2 TiB.
const STATUS = defineOperation({
  document: `{
    array { parityCheckStatus { status progress date duration } parities { size } disks { size } }
    vars { fsState sbSyncErrs mdResyncAction mdResyncCorr mdResyncPos mdResyncDb mdResyncDt }
  }`,
  permission: READ_ARRAY_AND_VARS,
  reply: z.object({
    array: z.object({
      parityCheckStatus: z.object({ status: text, progress: figure, date: text, duration: figure }),
      parities: sized,
      disks: sized,
    }),
    vars: z.object({
      fsState: text,
      sbSyncErrs: figure,
      mdResyncAction: text,
      mdResyncCorr: text,
      mdResyncPos: text,
      mdResyncDb: text,
      mdResyncDt: text,
    }),
  }),
})

/** From the driver's words: "check P Q", "check", "recon P", "recon D3", "clear". */
export function jobIn(action: string | undefined): ParityJob {
  const [verb, ...targets] = (action ?? '').trim().split(/\s+/)
  if (verb === 'check') return targets.length > 0 ? 'check' : 'readCheck'
  if (verb === 'recon') return /^[PQ]+$/.test(targets.join('')) ? 'sync' : 'rebuild'
  return verb === 'clear' ? 'clear' : 'unknown'
}

export function resultOf(status: string | undefined, errors: number | undefined): ParityHistoryEntry['result'] {
  if (status === 'COMPLETED' && errors !== undefined) return errors > 0 ? 'errors' : 'ok'
  if (status === 'CANCELLED') return 'canceled'
  return status === 'FAILED' ? 'failed' : 'unknown'
}

/** A run is as long as one of the array's disks: the one that agrees with the server's whole percent. */
function runLength(job: ParityJob, diskSizes: (number | undefined)[], position?: number, percent?: number) {
  const agrees = (size: number | undefined): size is number => Math.round(percentOf(position, size) ?? NaN) === percent
  const sizes = new Set(diskSizes.filter(agrees))
  // Early on several agree. A check covers the largest.
  return sizes.size === 1 || (sizes.size > 1 && isCheck(job)) ? Math.max(...sizes) : undefined
}

export function readParity(link: ServerLink): Promise<Result<ParityCheck>> {
  return attempt(async (): Promise<ParityCheck> => {
    const { array, vars } = await send(link, STATUS)
    const { status, progress, date, duration } = array.parityCheckStatus
    const errors = vars.sbSyncErrs
    const job = jobIn(vars.mdResyncAction)
    const arrayState = arrayStateOf(vars.fsState)
    const layout = { job, arrayState, parityDisks: array.parities.length, dataDisks: array.disks.length }
    const position = figureIn(vars.mdResyncPos)

    if (status !== 'RUNNING' && status !== 'PAUSED') {
      const result = resultOf(status, errors)
      const endedAt = new Date(Date.parse(date ?? '') + (duration ?? NaN) * 1000).toJSON()
      const lastRun = { date: endedAt, durationS: duration, errors, result, job: 'unknown' as const }
      const hasEnded = !position && !!endedAt && result !== 'unknown'
      return { ...layout, status: position ? 'unknown' : 'idle', lastRun: hasEnded ? lastRun : undefined }
    }

    const sizes = [...array.parities, ...array.disks].map(({ size }) => size)
    const length = runLength(job, sizes, position, progress)
    const [blocks, seconds] = [vars.mdResyncDb, vars.mdResyncDt].map(figureIn)
    const kibPerSecond = blocks && seconds ? blocks / seconds : undefined
    return {
      ...layout,
      status: status === 'RUNNING' ? 'running' : 'paused',
      progressPct: percentOf(position, length) ?? progress,
      speedBps: kibPerSecond && kibPerSecond * KIB,
      secondsLeft: length && position && kibPerSecond ? Math.max(0, length - position) / kibPerSecond : undefined,
      errors,
      correcting: vars.mdResyncCorr === undefined ? undefined : vars.mdResyncCorr !== '0',
      startedAt: date,
    }
  })
}
