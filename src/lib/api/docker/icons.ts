import { readFromHost } from '@/lib/api/host'
import { attempt } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'

/** Unraid's copy in RAM. Its other copy is on a disk, which may be asleep. */
const ICON_FOLDER = '/usr/local/emhttp/state/plugins/dynamix.docker.manager/images'
const MAX_ICON_BYTES = 256 * 1024

/** How each format that phones can draw begins, in base64. Unraid names every icon .png, whatever it holds. */
const SIGNATURES = Object.entries({ iVBORw0KGg: 'png', '/9j/': 'jpeg', R0lGOD: 'gif', UklGR: 'webp' })

function dataUri(base64: string): string | null {
  const format = SIGNATURES.find(([start]) => base64.startsWith(start))?.[1]
  return format ? `data:image/${format};base64,${base64}` : null
}

/** A data URI for each name, in one round trip. Null for an icon that is missing, too large or not a picture. */
export function readIcons(link: ServerLink, names: string[]): Promise<Result<(string | null)[]>> {
  return attempt(async () => {
    const reads = names.map((name, at) => {
      const file = `${ICON_FOLDER}/${name.replaceAll('/', '')}-icon.png`
      return [at, sh`[ "$(stat -c %s ${file})" -le ${MAX_ICON_BYTES} ] && base64 -w 0 ${file}`] as const
    })
    const readings = Object.values(await readFromHost(link, Object.fromEntries(reads)))
    return readings.map(({ stdout, exitCode }) => (exitCode === 0 ? dataUri(stdout.trim()) : null))
  })
}
