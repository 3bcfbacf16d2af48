import { attempt, fail, unwrap } from '@/lib/failure'
import { whyNoMover } from '@/lib/powerRules'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import { readParity } from '../parity/status'
import { hasSettled, submitForm } from '../storage/emhttp'
import { readPower } from './status'

/** The server runs the mover as a job of its own, which outlives our connection. Gives the time at which it began. */
export function startMover(link: ServerLink): Promise<Result<number>> {
  return attempt(async () => {
    const [status, parity] = await Promise.all([readPower(link), readParity(link)])
    const obstacle = whyNoMover(unwrap(status), unwrap(parity))
    if (obstacle) fail({ kind: 'refusal' }, obstacle)
    await submitForm(link, { cmdStartMover: 'Move' })
    return Date.now()
  })
}

/** Until the server shows it as running. With nothing to move, it ends before that. */
export function followMover(link: ServerLink, sentAt: number): Promise<Result<{ done: boolean }>> {
  return attempt(async () => ({ done: unwrap(await readPower(link)).mover === 'running' || hasSettled(sentAt) }))
}
