import { freePercent } from '@/lib/diskRules'
import { counted, formatPercent, formatSize, joinFacts } from '@/lib/format'
import type { Tone } from '@/lib/theme'
import type { Disk, DiskStatus, SmartVerdict, Space, Spin } from '@/types/storage'

interface Mark {
  label: string
  tone: Tone
}

export const SMART_CHIPS: Record<SmartVerdict, Mark> = {
  passed: { label: 'SMART OK', tone: 'green' },
  failed: { label: 'SMART failed', tone: 'red' },
  unknown: { label: 'SMART unknown', tone: 'grey' },
}

export const SPIN_WORDS: Record<Spin, string> = { active: 'Active', standby: 'Standby' }

export const STATUS_MARKS: Partial<Record<DiskStatus, Mark & { meaning: string }>> = {
  disabled: {
    label: 'Disabled',
    tone: 'red',
    meaning: 'A write failed, and Unraid has stopped using this disk. Check its cables and SMART, then rebuild it.',
  },
  missing: { label: 'Missing', tone: 'red', meaning: 'The server cannot see this disk. Check its power and cables.' },
  unmountable: {
    label: 'Unmountable',
    tone: 'red',
    meaning: 'Its file system is damaged, locked or absent. If it held data, do not format it.',
  },
  wrong: { label: 'Wrong disk', tone: 'red', meaning: 'This is not the disk that Unraid expects in this slot.' },
  invalid: { label: 'Not in sync', tone: 'amber', meaning: 'Its contents are not valid until it has been rebuilt.' },
  new: { label: 'New', tone: 'amber', meaning: 'Unraid has not taken this disk into use yet.' },
  unknown: { label: 'Status unknown', tone: 'grey', meaning: "The server's Main page may say more." },
}

/** What is amiss with a disk, apart from SMART and heat, which have places of their own. */
export function troublesOf({ status, readErrors }: Disk): Mark[] {
  const errors: Mark | undefined = readErrors ? { label: counted(readErrors, 'read error'), tone: 'red' } : undefined
  return [STATUS_MARKS[status], errors].filter((mark) => mark !== undefined)
}

export const freeText = (space: Space): string =>
  `${formatSize(space.freeB)} free (${formatPercent(freePercent(space))})`

export const fileSystemText = (disk: Disk | undefined): string =>
  joinFacts(disk?.fileSystem, disk?.encrypted && 'encrypted')
