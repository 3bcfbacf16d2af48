import { attempt } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { ServerLink } from '@/types/link'
import type { StartChecks } from '@/types/power'
import type { Result } from '@/types/result'
import { runOnHost } from '../host'
import { DISKS_INI } from '../storage/emhttp'
import { parseIni } from '../storage/ini'

/** By `luksState`, the worst first. */
const KEY_STATES = [
  ['3', 'wrong'],
  ['2', 'missing'],
  ['1', 'present'],
] as const

export function parseStartChecks(disksIni: string): StartChecks {
  const slots = [...parseIni(disksIni).values()].filter(({ type }) => type === 'Data' || type === 'Cache')
  const key = KEY_STATES.find(([code]) => slots.some(({ luksState }) => luksState === code))?.[1]
  if (slots.some(({ status }) => status === 'DISK_NP_MISSING')) return { key, obstacle: 'missingDisk' }
  if (slots.some(({ state }) => state?.startsWith('ERROR:'))) return { key, obstacle: 'invalidLayout' }
  const isToBeEncrypted = !key && slots.some(({ fsType }) => fsType?.startsWith('luks:'))
  return { key, obstacle: isToBeEncrypted ? 'newKey' : undefined }
}

export function readStartChecks(link: ServerLink): Promise<Result<StartChecks>> {
  const command = sh`grep -E '^(\\[|(type|status|state|luksState|fsType)=)' ${DISKS_INI}`
  return attempt(async () => parseStartChecks(await runOnHost(link, command)))
}
