import * as z from '@/lib/zod'
import { totalSpace } from '@/lib/diskRules'
import { attempt } from '@/lib/failure'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import type { ArrayState, Disk, DiskRole, DiskStatus, FillLimits, Space, Storage } from '@/types/storage'
import { rawId } from '../ids'
import { figure, flag, nullIfItSays, readable, text } from '../lenient'
import { defineOperation } from '../operation'
import { send } from '../request'
import { KB, KIB } from './emhttp'
import { arrayStateOf, identityIn, poolOf, READ_ARRAY_AND_VARS, spinOf } from './wire'

const SPACE_FIELDS = 'fsType fsSize fsFree fsUsed'
const spaceSchema = z.object({ fsType: text, fsSize: figure, fsFree: figure, fsUsed: figure })
const slotSchema = z.extend(spaceSchema, {
  id: text,
  name: text,
  device: text,
  size: figure,
  status: text,
  rotational: flag,
  temp: figure,
  numErrors: figure,
  isSpinning: flag,
  warning: figure,
  critical: figure,
})

const STORAGE = defineOperation({
  document: `{
    array { parities { ...Slot } disks { ...Slot ...Use } caches { ...Slot ...Use } }
    vars { fsState mdNumMissing mdNumDisabled }
  }
  fragment Slot on ArrayDisk { id name device size status rotational temp numErrors isSpinning }
  fragment Use on ArrayDisk { ${SPACE_FIELDS} warning critical }`,
  permission: READ_ARRAY_AND_VARS,
  reply: z.object({
    array: z.object({ parities: readable(slotSchema), disks: readable(slotSchema), caches: readable(slotSchema) }),
    vars: z.object({ fsState: text, mdNumMissing: figure, mdNumDisabled: figure }),
  }),
})
const USAGE = defineOperation({
  document: `{ array { disks { ${SPACE_FIELDS} } caches { ${SPACE_FIELDS} } } vars { fsState } }`,
  permission: READ_ARRAY_AND_VARS,
  reply: z.object({
    array: z.object({ disks: readable(spaceSchema), caches: readable(spaceSchema) }),
    vars: z.object({ fsState: text }),
  }),
})
const FILL_LIMITS = defineOperation({
  document: '{ info { display { warning critical } } }',
  permission: 'INFO: READ_ANY',
  reply: z.object({ info: z.object({ display: z.object({ warning: z.number(), critical: z.number() }) }) }),
})

const PARITY_SLOTS = 2
/** What Unraid goes by until the owner saves limits of their own. */
const STOCK_FILL_LIMITS: FillLimits = { warningPct: 70, criticalPct: 90 }

const STATUSES = new Map<string | undefined, DiskStatus>([
  ['DISK_OK', 'ok'],
  ['DISK_DSBL', 'disabled'],
  ['DISK_NP_MISSING', 'missing'],
  ['DISK_NP_DSBL', 'missing'],
  ['DISK_INVALID', 'invalid'],
  ['DISK_DSBL_NEW', 'invalid'],
  ['DISK_WRONG', 'wrong'],
  ['DISK_NEW', 'new'],
])

function spaceOf({ fsType, fsSize, fsFree, fsUsed }: z.infer<typeof spaceSchema>): Space | undefined {
  if (!fsSize || fsFree === undefined) return undefined
  const used = fsUsed ?? fsSize - fsFree
  // As on Unraid's Main page: the size that btrfs reports includes room that its RAID profile cannot use.
  const size = fsType?.endsWith('btrfs') ? used + fsFree : fsSize
  return { sizeB: size * KB, usedB: used * KB, freeB: fsFree * KB }
}

function toDisks(slots: z.infer<typeof slotSchema>[], role: DiskRole, arrayState: ArrayState): Disk[] {
  return slots.flatMap((slot): Disk | [] => {
    const name = slot.name || slot.device
    if (!name) return []
    const fileSystem = slot.fsType?.replace(/^luks:/, '')
    return {
      id: name,
      name,
      device: slot.device,
      role,
      pool: role === 'cache' ? poolOf(name) : undefined,
      status: STATUSES.get(slot.status) ?? 'unknown',
      ...identityIn(slot.id && rawId(slot.id)),
      isSsd: slot.rotational === undefined ? undefined : !slot.rotational,
      sizeB: slot.size ? slot.size * KIB : undefined,
      space: arrayState === 'stopped' ? undefined : spaceOf(slot),
      fileSystem: fileSystem && fileSystem !== 'auto' ? fileSystem : undefined,
      encrypted: fileSystem !== slot.fsType,
      fillLimits: { warningPct: slot.warning, criticalPct: slot.critical },
      // A disk with no sensor reads 0.
      tempC: slot.temp || undefined,
      readErrors: slot.numErrors,
      // Spin commands go by the slot's name.
      spin: slot.name ? spinOf(slot.device, slot.isSpinning) : undefined,
      smart: 'unknown',
    }
  })
}

export function readStorage(link: ServerLink): Promise<Result<Storage>> {
  return attempt(async () => {
    const { array, vars } = await send(link, STORAGE)
    const arrayState = arrayStateOf(vars.fsState)
    const disks = [
      ...toDisks(array.parities, 'parity', arrayState),
      ...toDisks(array.disks, 'data', arrayState),
      ...toDisks(array.caches, 'cache', arrayState),
    ]
    // Once the array has started without it, a missing disk counts as disabled. So may an empty parity slot.
    const listedDisabled = [...array.parities, ...array.disks].filter((slot) => slot.status?.includes('DSBL')).length
    const absent = (vars.mdNumDisabled ?? 0) - listedDisabled - (PARITY_SLOTS - array.parities.length)
    return { arrayState, disks, unnamedMissing: (vars.mdNumMissing ?? 0) + Math.max(0, absent) }
  })
}

export interface ArrayUsage {
  arrayState: ArrayState
  /** A server with no array has its pools counted instead. */
  of: 'array' | 'pools'
  /** Missing while nothing is mounted. */
  space?: Space
}

export function readArrayUsage(link: ServerLink): Promise<Result<ArrayUsage>> {
  return attempt(async () => {
    const { array, vars } = await send(link, USAGE)
    const arrayState = arrayStateOf(vars.fsState)
    const of = array.disks.length === 0 && array.caches.length > 0 ? 'pools' : 'array'
    const spaces = (of === 'array' ? array.disks : array.caches).map(spaceOf)
    return { arrayState, of, space: arrayState === 'stopped' ? undefined : totalSpace(spaces) }
  })
}

export function readFillLimits(link: ServerLink): Promise<Result<FillLimits>> {
  return attempt(async () => {
    // With display settings that leave the limits out, the API loses Unraid's defaults and trips over a NaN.
    const reply = await nullIfItSays('NaN', send(link, FILL_LIMITS))
    if (!reply) return STOCK_FILL_LIMITS
    const { warning, critical } = reply.info.display
    return { warningPct: warning, criticalPct: critical }
  })
}
