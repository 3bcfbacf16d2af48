import { controlRun, startCheck, type RunControl } from '@/lib/api/parity/control'
import { readParity } from '@/lib/api/parity/status'
import { REQUEST_TIMEOUT_MS } from '@/lib/deadline'
import { attempt, unwrap } from '@/lib/failure'
import { jobTitle } from '@/lib/parityRules'
import type { ParityCheck } from '@/types/parity'
import { runAction } from './actions'

const OUTCOMES = {
  start: { label: 'Starting…', status: 'running' },
  pause: { label: 'Pausing…', status: 'paused' },
  resume: { label: 'Resuming…', status: 'running' },
  cancel: { label: 'Canceling…', status: 'idle' },
}

/** Older APIs report success whatever the array made of a command, so each is followed until the status shows it. */
export const changeParity = (serverId: string, action: 'start' | RunControl, seen: ParityCheck, correct = false) =>
  runAction(serverId, {
    resource: 'parity',
    id: 'parity',
    action,
    state: seen.status,
    label: OUTCOMES[action].label,
    subject: jobTitle(seen.job),
    send: (link) => (action === 'start' ? startCheck(link, correct) : controlRun(link, action, seen.job)),
    follow: {
      poll: (link) =>
        attempt(async () => ({ done: unwrap(await readParity(link)).status === OUTCOMES[action].status })),
      giveUpMs: REQUEST_TIMEOUT_MS,
    },
    refresh: [['parity'], ['storage']],
  })
