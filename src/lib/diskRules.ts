import type { Disk, DiskScan, FillLimits, HostDisks, Space, Storage } from '@/types/storage'
import { percentOf } from './format'

type Level = 'amber' | 'red' | undefined

const levelPast = (value: number | undefined, amber: number | undefined, red: number | undefined): Level => {
  const isPast = (limit: number | undefined) => !!limit && value !== undefined && value > limit
  return isPast(red) ? 'red' : isPast(amber) ? 'amber' : undefined
}

/** The colour of a disk's temperature. */
export const temperatureLevel = (tempC: number | undefined): Level => levelPast(tempC, 50, 55)

/** Whether a disk is hot enough to need attention. A healthy SSD runs warmer, and counts from 60 °C. */
export const heatLevel = ({ tempC, isSsd }: Disk): Level => (isSsd ? levelPast(tempC, 59, 70) : temperatureLevel(tempC))

export const freePercent = (space: Space | undefined): number | undefined => percentOf(space?.freeB, space?.sizeB)

/** All that is not free, in whole percent, as Unraid's own monitor counts it. */
export function usedPercent(space: Space | undefined): number | undefined {
  const free = freePercent(space)
  return free === undefined ? undefined : 100 - Math.round(free)
}

/** Whether a disk, or the pool that it heads, is past its own limits or else the server's. */
export const fillLevel = ({ space, fillLimits: own }: Disk, server: FillLimits | undefined): Level =>
  levelPast(usedPercent(space), own?.warningPct ?? server?.warningPct, own?.criticalPct ?? server?.criticalPct)

export function totalSpace(spaces: (Space | undefined)[]): Space | undefined {
  const sum = (figure: keyof Space) => spaces.reduce((total, space) => total + (space?.[figure] ?? 0), 0)
  return spaces.some(Boolean) ? { sizeB: sum('sizeB'), usedB: sum('usedB'), freeB: sum('freeB') } : undefined
}

/**
 * Adds what SSH tells: SMART verdicts, and missing, unmountable and unassigned disks. Its spin states win, since those
 * of the API are up to 10 s older.
 */
export function withHostDisks(storage: Storage, host: HostDisks | undefined): Storage {
  if (!host) return storage
  const isListed = ({ id, device }: Disk) =>
    storage.disks.some((disk) => disk.id === id || (!!device && disk.device === device))
  const unlisted = host.unlisted.filter((disk) => !isListed(disk))
  const disks = [...storage.disks, ...unlisted].map((disk): Disk => {
    if (!disk.device) return disk
    const spin = disk.spin && (host.asleep.includes(disk.id) ? 'standby' : 'active')
    return {
      ...disk,
      status: disk.status === 'ok' && host.unmountable.includes(disk.id) ? 'unmountable' : disk.status,
      smart: host.smart[disk.id] ?? (disk.role === 'unassigned' ? host.smart[disk.device] : undefined) ?? 'unknown',
      spin,
      tempC: spin === 'standby' ? undefined : disk.tempC,
    }
  })
  const named = unlisted.filter(({ role }) => role === 'parity' || role === 'data').length
  return { ...storage, disks, unnamedMissing: Math.max(0, storage.unnamedMissing - named) }
}

/** Adds what the owner's last scan found. Device names change at a reboot, so disks are matched by serial. */
export function withScan(storage: Storage, scan: DiskScan | undefined): Storage {
  if (!scan) return storage
  const isSame = (one: Disk, other: Disk) => !!one.serial && one.serial === other.serial
  const listed = storage.disks.map((disk) => {
    const matches = scan.disks.filter((found) => isSame(found, disk))
    const found = matches.length > 1 ? matches.find(({ device }) => device === disk.device) : matches[0]
    return found ? { ...disk, smart: found.smart } : disk
  })
  const unassigned = scan.disks.filter(
    (found) => found.assignable && !storage.disks.some((disk) => isSame(found, disk) || disk.device === found.device),
  )
  return { ...storage, disks: [...listed, ...unassigned] }
}
