import { attempt } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import type { Disk, SmartReading, SmartReport } from '@/types/storage'
import { readFromHost, shellOf } from '../host'
import { DEVS_INI, DISKS_INI, SMART_DIR } from './emhttp'
import { figureIn, parseIni } from './ini'
import { parseSmartReport } from './smartReport'

const READ_DEVICES = sh`grep -hE '^(\\[|device="[^"]|spundown=)' ${DISKS_INI} ${DEVS_INI}`

/** What is on screen may be hours old: the disk may have gone to sleep, or a reboot given its device to another. */
async function isAwakeThere(link: ServerLink, { id, device }: Disk): Promise<boolean> {
  const slot = parseIni((await shellOf(link).run(READ_DEVICES)).stdout).get(id)
  return !!slot && slot.device === device && slot.spundown !== '1'
}

const hasContent = (report: SmartReport) => report.verdict !== 'unknown' || report.attributes.length > 0

/** From the disk if it is awake, else as Unraid last read it. Null if there is neither. */
export function readSmart(link: ServerLink, disk: Disk): Promise<Result<SmartReading | null>> {
  const { id, device } = disk
  return attempt(async () => {
    if (!device) return null
    const isAwake = await isAwakeThere(link, disk)
    const bySlot = `${SMART_DIR}/${id}`
    const byDevice = `${SMART_DIR}/${device}`
    const read = await readFromHost(link, {
      // Some USB bridges wake their disk even for `-n standby`, so only one that is known to be awake is asked.
      fresh: isAwake ? sh`smartctl -n standby -H -A -l error ${`/dev/${device}`}` : sh`true`,
      cached: sh`cat ${bySlot} || cat ${byDevice}`,
      cachedAt: sh`stat -c %Y ${bySlot} || stat -c %Y ${byDevice}`,
      now: sh`date +%s`,
    })
    // smartctl's exit code is a mask of findings, and is not zero for the very disks that matter.
    const fresh = parseSmartReport(read.fresh.stdout)
    if (hasContent(fresh)) return { ...fresh, readAt: Date.now() }

    const cached = parseSmartReport(read.cached.stdout)
    const [cachedAt, now] = [read.cachedAt, read.now].map(({ stdout }) => figureIn(stdout.trim()))
    // Both times are the server's, so the age holds even if its clock is wrong.
    const readAt = cachedAt && now ? Date.now() - (now - cachedAt) * 1000 : undefined
    return hasContent(cached) ? { ...cached, readAt } : null
  })
}
