import type { Disk, Space } from '@/types/storage'
import { totalSpace } from './diskRules'

export interface DiskGroup {
  kind: 'array' | 'pool' | 'unassigned'
  title: string
  disks: Disk[]
  space?: Space
}

const slotNumber = ({ id }: Disk) => Number(/\d+$/.exec(id)?.[0] ?? 1)
const rank = ({ role, id }: Disk) => (role === 'parity' ? 0 : id.includes('~') ? 2 : 1)

/** The array, each pool, then the unassigned disks. A missing disk stands in its own slot. */
export function groupDisks(all: Disk[]): DiskGroup[] {
  const group = (kind: DiskGroup['kind'], title: string, belongs: (disk: Disk) => boolean): DiskGroup => {
    const disks = all.filter(belongs).sort((a, b) => rank(a) - rank(b) || slotNumber(a) - slotNumber(b))
    return { kind, title, disks, space: totalSpace(disks.map(({ space }) => space)) }
  }
  const pools = [...new Set(all.flatMap(({ pool }) => pool ?? []))]
  return [
    group('array', 'Array', ({ role }) => role === 'parity' || role === 'data'),
    ...pools.map((name) => group('pool', name, ({ pool }) => pool === name)),
    group('unassigned', 'Unassigned', ({ role }) => role === 'unassigned'),
  ].filter(({ disks }) => disks.length > 0)
}

/** The disks of a pool share one file system, so its space belongs to no one of them. */
export const sharesSpace = ({ kind, disks }: DiskGroup): boolean => kind === 'pool' && disks.length > 1
