import { counted, formatDuration, formatRate, joinFacts } from '@/lib/format'
import type { Tone } from '@/lib/theme'
import type { ParityHistoryEntry, ParityJob } from '@/types/parity'

export const RESULT_TONES: Record<ParityHistoryEntry['result'], Tone> = {
  ok: 'green',
  canceled: 'amber',
  errors: 'red',
  failed: 'red',
  unknown: 'grey',
}

const CHECK_STAKES = 'Its progress is lost, and the next check starts from the beginning.'

/** What canceling each kind of run costs. */
export const STAKES: Record<ParityJob, string> = {
  check: CHECK_STAKES,
  readCheck: CHECK_STAKES,
  sync: 'This parity disk protects nothing until a sync has run from start to finish. If a disk fails before then, its data may be lost.',
  rebuild:
    'The disk stays emulated until a rebuild has run from start to finish. If another disk fails before then, data may be lost.',
  clear: 'The new disk cannot join the array until it has been cleared again from the beginning.',
  unknown: 'Its progress is lost. If it is a rebuild, the array stays unprotected until one has run to the end.',
}

export const runFacts = ({ durationS, speedBps, errors }: Partial<ParityHistoryEntry>): string =>
  joinFacts(
    durationS !== undefined && formatDuration(durationS),
    speedBps !== undefined && formatRate(speedBps),
    errors !== undefined && counted(errors, 'error'),
  )
