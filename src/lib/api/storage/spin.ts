import { attempt, fail, unwrap } from '@/lib/failure'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import type { Spin } from '@/types/storage'
import { hasSettled, submitForm } from './emhttp'
import { readHostDisks } from './hostDisks'

/** The server answers once the disks are turning, and a controller may start them one by one. */
export const SPIN_TIMEOUT_MS = 120_000

/** One disk, or with no id all of them. Gives the time at which the server accepted it. */
export function sendSpin(link: ServerLink, spin: Spin, diskId?: string): Promise<Result<number>> {
  const command = spin === 'active' ? 'cmdSpinup' : 'cmdSpindown'
  return attempt(async () => {
    const form = diskId === undefined ? { [`${command}All`]: 'Apply' } : { [command]: diskId }
    await submitForm(link, form, spin === 'active' || diskId === undefined ? SPIN_TIMEOUT_MS : undefined)
    return Date.now()
  })
}

/** The server accepts a spin-down for a disk in use, which then simply stays awake. That is reported too. */
export function followSpin(
  link: ServerLink,
  spin: Spin,
  diskIds: string[],
  sentAt: number,
): Promise<Result<{ done: boolean }>> {
  return attempt(async () => {
    const { asleep } = unwrap(await readHostDisks(link))
    const behind = diskIds.filter((id) => asleep.includes(id) !== (spin === 'standby'))
    if (behind.length === 0 || !hasSettled(sentAt)) return { done: behind.length === 0 }
    const who = diskIds.length > 1 ? behind.join(', ') : 'It'
    fail(
      { kind: 'refusal' },
      spin === 'standby' ? `${who} stayed awake, and may be in use.` : `${who} did not spin up.`,
    )
  })
}
