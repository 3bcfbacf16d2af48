import { attempt } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import { runOnHost } from '../host'

const PROGRAMS = { reboot: sh`/sbin/reboot -n`, shutDown: sh`/sbin/poweroff -n` }
const READ_BOOT_ID = sh`cat /proc/sys/kernel/random/boot_id`

/**
 * The GUI's own steps: clear the request for safe mode, and hand over to init, which stops the services and the array
 * in order and needs nothing more from us. Gives the id of the boot that is ending.
 */
export function endBoot(link: ServerLink, how: keyof typeof PROGRAMS): Promise<Result<string>> {
  return attempt(async () => {
    const bootId = await runOnHost(link, READ_BOOT_ID)
    await runOnHost(link, sh`rm -f /boot/unraidsafemode; ${PROGRAMS[how]}`)
    return bootId
  })
}

export function followReboot(link: ServerLink, endingBootId: string): Promise<Result<{ done: boolean }>> {
  return attempt(async () => ({ done: (await runOnHost(link, READ_BOOT_ID)) !== endingBootId }))
}
