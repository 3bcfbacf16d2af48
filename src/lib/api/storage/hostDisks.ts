import { attempt, fail } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import type { Disk, DiskRole, HostDisks } from '@/types/storage'
import { readFromHost } from '../host'
import { DEVS_INI, DISKS_INI, KIB, SMART_DIR } from './emhttp'
import { figureIn, parseIni, type IniSection } from './ini'
import { verdictIn } from './smartReport'
import { identityIn, poolOf, spinOf } from './wire'

// The whole file is some 15 KB even on a small server, since it lists every empty slot.
const SLOT_LINES = '^(\\[|type=|idSb="[^"]|sizeSb="[1-9]|status="DISK_NP_|spundown="1|fsStatus="Unmountable)'

const READS = {
  slots: sh`grep -E ${SLOT_LINES} ${DISKS_INI}`,
  unassigned: sh`cat ${DEVS_INI}`,
  // With a second file, grep names the file of each line even on a server with one disk.
  verdicts: sh`cd ${SMART_DIR} && grep -E '^SMART (overall-health|Health Status)' * /dev/null`,
}

const ROLES = new Map<string | undefined, DiskRole>([
  ['Parity', 'parity'],
  ['Data', 'data'],
  ['Cache', 'cache'],
])

function missingDisk([name, slot]: [string, IniSection]): Disk | [] {
  const role = ROLES.get(slot.type)
  // A parity slot that was never filled is DISK_NP_DSBL too, but remembers no disk.
  const wasFilled = role === 'data' || !!slot.idSb
  if (!role || !(slot.status === 'DISK_NP_MISSING' || (slot.status === 'DISK_NP_DSBL' && wasFilled))) return []
  return {
    id: name,
    name,
    role,
    pool: role === 'cache' ? poolOf(name) : undefined,
    status: 'missing',
    ...identityIn(slot.idSb),
    sizeB: (figureIn(slot.sizeSb) ?? 0) * KIB || undefined,
    smart: 'unknown',
  }
}

function unassignedDisk([name, entry]: [string, IniSection]): Disk | [] {
  if (!name || !entry.device) return []
  return {
    id: name,
    name,
    device: entry.device,
    role: 'unassigned',
    status: 'ok',
    ...identityIn(entry.id),
    isSsd: entry.rotational ? entry.rotational === '0' : undefined,
    sizeB: (figureIn(entry.sectors) ?? 0) * (figureIn(entry.sector_size) ?? 0) || undefined,
    tempC: figureIn(entry.temp) || undefined,
    readErrors: figureIn(entry.numErrors),
    spin: spinOf(entry.device, entry.spundown ? entry.spundown === '0' : undefined),
    smart: 'unknown',
  }
}

export function parseHostDisks(text: Record<keyof typeof READS, string>): HostDisks {
  const slots = [...parseIni(text.slots)]
  const unassigned = [...parseIni(text.unassigned)]
  const namesWhere = (holds: (section: IniSection) => boolean | undefined) =>
    [...slots, ...unassigned].filter(([, section]) => holds(section)).map(([name]) => name)
  const verdicts = [...text.verdicts.matchAll(/^([^:\n]+):(.*)$/gm)].map(([, name, line = '']) => [
    name,
    verdictIn(line),
  ])
  return {
    unlisted: [...slots.flatMap(missingDisk), ...unassigned.flatMap(unassignedDisk)],
    unmountable: namesWhere((slot) => slot.fsStatus?.startsWith('Unmountable')),
    asleep: namesWhere((slot) => slot.spundown === '1'),
    smart: Object.fromEntries(verdicts),
  }
}

/** Reads only Unraid's own state and SMART cache, and so touches no disk. */
export function readHostDisks(link: ServerLink): Promise<Result<HostDisks>> {
  return attempt(async () => {
    const { slots, unassigned, verdicts } = await readFromHost(link, READS)
    if (slots.exitCode !== 0) fail({ kind: 'refusal' }, `The SSH user cannot read ${DISKS_INI}.`)
    return parseHostDisks({ slots: slots.stdout, unassigned: unassigned.stdout, verdicts: verdicts.stdout })
  })
}
