import type { Random } from '../../random'

/** One of Unraid's slots with its disk, or an unassigned disk. Tests change these fields in place. */
export interface Slot {
  name: string
  type: 'Parity' | 'Data' | 'Cache' | 'Flash' | 'Unassigned'
  device: string
  model: string
  serial: string
  sizeKiB: number
  bus: 'ata' | 'sas' | 'nvme' | 'usb'
  isSsd: boolean
  /** With DISK_NP_MISSING or DISK_NP_DSBL the disk is gone, and its slot remembers it. */
  status: string
  /** Missing on a disk that reports no spin state. */
  asleep?: boolean
  /** The API goes on showing the state before this for a while. */
  spinChangedAt?: number
  /** `refuses` answers a spin-down with a message. `staysAwake` accepts it, and wakes again at once. */
  busy?: 'refuses' | 'staysAwake'
  tempC: number
  readErrors: number
  smartFailed?: boolean
  badSectors: number
  /** `disks` is how many disks' worth of room a pool has. */
  fs?: { type: string; usedPct: number; disks?: number; unmountable?: boolean }
  warningPct?: number
  criticalPct?: number
}

type Product = Pick<Slot, 'model' | 'sizeKiB' | 'bus' | 'isSsd'>
type Plan = [name: string, product: Product, more?: Partial<Slot>]

const HDD_4: Product = { model: 'WDC WD40EFRX-68N32N0', sizeKiB: 3907018532, bus: 'ata', isSsd: false }
const HDD_8: Product = { model: 'ST8000VN004-2M2101', sizeKiB: 7814026532, bus: 'ata', isSsd: false }
const HDD_12: Product = { model: 'WDC WD120EFBX-68B0EN0', sizeKiB: 11718885324, bus: 'ata', isSsd: false }
const SAS_8: Product = { model: 'HUH728080AL5200', sizeKiB: 7814026532, bus: 'sas', isSsd: false }
const NVME_1: Product = { model: 'Samsung SSD 980 PRO 1TB', sizeKiB: 976761560, bus: 'nvme', isSsd: true }
const SSD_2: Product = { model: 'CT2000MX500SSD1', sizeKiB: 1953514552, bus: 'ata', isSsd: true }
const FLASH: Product = { model: 'Cruzer Fit', sizeKiB: 15630304, bus: 'usb', isSsd: false }

const holding = (type: string, usedPct: number, disks?: number) => ({ fs: { type, usedPct, disks } })

const PARITY: Plan = ['parity', HDD_12, { asleep: true }]
const DATA: Plan[] = [
  ['disk1', HDD_12, holding('xfs', 52)],
  ['disk2', HDD_8, { ...holding('xfs', 66), asleep: true }],
  ['disk3', SAS_8, holding('xfs', 41)],
  ['disk4', HDD_4, { ...holding('xfs', 18), asleep: true }],
]
const CACHE: Plan[] = [
  ['cache', NVME_1, holding('btrfs', 31)],
  ['cache2', NVME_1],
]
const MORE_POOLS: Plan[] = [
  ['scratch', SSD_2, { ...holding('xfs', 12), asleep: undefined }],
  ['tank', HDD_8, holding('zfs', 58, 2)],
  ['tank2', HDD_8],
  ['tank3', HDD_8],
  ['tank~cache', SSD_2],
]
const SPARE: Plan = ['dev1', HDD_4, { asleep: true }]

const LAYOUTS = {
  usual: () => [PARITY, ...DATA, ...CACHE, SPARE],
  dualParity: () => [PARITY, ['parity2', HDD_12], ...DATA, ...CACHE],
  noParity: () => DATA,
  namedPools: () => [PARITY, ...DATA, ...CACHE, ...MORE_POOLS],
  noArray: () => [...CACHE, ...MORE_POOLS],
  thirtyDisks: (random) => {
    const dataDisk = (_: unknown, at: number): Plan => [
      `disk${at + 1}`,
      random.pick([HDD_4, HDD_8, HDD_12, SAS_8]),
      { ...holding('xfs', random.int(5, 68)), asleep: at % 3 === 1 },
    ]
    return [PARITY, ['parity2', HDD_12], ...Array.from({ length: 28 }, dataDisk), ...CACHE, ...MORE_POOLS, SPARE]
  },
} satisfies Record<string, (random: Random) => Plan[]>

export type Layout = keyof typeof LAYOUTS

function typeOf(name: string): Slot['type'] {
  const types: Record<string, Slot['type']> = { parity: 'Parity', disk: 'Data', flash: 'Flash', dev: 'Unassigned' }
  return types[name.replace(/\d+$/, '')] ?? 'Cache'
}

/** sda to sdz, then sdaa. */
const letters = (at: number): string =>
  (at < 26 ? '' : letters(Math.floor(at / 26) - 1)) + (10 + (at % 26)).toString(36)

export function buildSlots(layout: Layout, random: Random): Slot[] {
  const plans: Plan[] = [['flash', FLASH], ...LAYOUTS[layout](random)]
  const used = { nvme: 0, sd: 0 }
  return plans.map(([name, product, more]) => ({
    ...product,
    name,
    type: typeOf(name),
    device: product.bus === 'nvme' ? `nvme${used.nvme++}n1` : `sd${letters(used.sd++)}`,
    serial: random.hex(8).toUpperCase(),
    status: 'DISK_OK',
    asleep: false,
    tempC: product.bus === 'nvme' ? random.int(40, 46) : random.int(31, 39),
    readErrors: 0,
    badSectors: 0,
    ...structuredClone(more),
  }))
}
