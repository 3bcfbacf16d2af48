import { attempt, unwrap } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import type { Disk, SmartReading, SmartReport } from '@/types/storage'
import { readFromHost } from '../host'
import { SMART_DIR } from './emhttp'
import { readHostDisks } from './hostDisks'
import { figureIn } from './ini'
import { parseSmartReport } from './smartReport'

const hasContent = (report: SmartReport) => report.verdict !== 'unknown' || report.attributes.length > 0

/** From the disk if it is awake, else as Unraid last read it. Null if there is neither. */
export function readSmart(link: ServerLink, { id, device }: Disk): Promise<Result<SmartReading | null>> {
  return attempt(async () => {
    if (!device) return null
    // The spin state on screen may be hours old.
    const { asleep } = unwrap(await readHostDisks(link))
    const bySlot = `${SMART_DIR}/${id}`
    const byDevice = `${SMART_DIR}/${device}`
    const read = await readFromHost(link, {
      // Some USB bridges wake their disk even for `-n standby`, so one that is known to sleep is not asked at all.
      fresh: asleep.includes(id) ? sh`true` : sh`smartctl -n standby -H -A -l error ${`/dev/${device}`}`,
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
