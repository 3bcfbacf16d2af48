import type { ParityCheck, ParityHealth, ParityJob } from '@/types/parity'

/** As each goes in a sentence. */
export const JOB_NAMES: Record<ParityJob, string> = {
  check: 'parity check',
  readCheck: 'read check',
  sync: 'parity sync',
  rebuild: 'disk rebuild',
  clear: 'disk clear',
  unknown: 'parity operation',
}

export const jobTitle = (job: ParityJob): string => JOB_NAMES[job].replace(/^./, (first) => first.toUpperCase())

export const isCheck = (job: ParityJob): boolean => job === 'check' || job === 'readCheck'

export const isOverdue = ({ dueAt }: ParityHealth, now: number): boolean => !!dueAt && now > Date.parse(dueAt)

/** Why a check cannot start now. The API itself would start one over a paused run, or on a stopped array. */
export function whyNoCheck({ status, job, arrayState }: ParityCheck): string | undefined {
  const name = JOB_NAMES[job]
  if (status !== 'idle') return `A ${name} is already ${status === 'paused' ? 'under way, and paused' : 'running'}.`
  if (arrayState !== 'started') return 'A check needs the array to be started.'
  if (job === 'unknown') return 'The server does not say what Start would run. Use its Main page.'
  return isCheck(job) ? undefined : `A ${name} is waiting. Start it from the server's Main page.`
}
