export type ArrayState = 'started' | 'starting' | 'stopping' | 'stopped' | 'unknown'

export type DiskRole = 'parity' | 'data' | 'cache' | 'unassigned'

/** `invalid`: its contents are being rebuilt, or wait to be. `wrong`: it is not the disk that the slot expects. */
export type DiskStatus = 'ok' | 'disabled' | 'missing' | 'unmountable' | 'invalid' | 'wrong' | 'new' | 'unknown'

export type Spin = 'active' | 'standby'

export type SmartVerdict = 'passed' | 'failed' | 'unknown'

/** A mounted file system. */
export interface Space {
  sizeB: number
  usedB: number
  freeB: number
}

/** Percentages of use. Zero turns a limit off. */
export interface FillLimits {
  warningPct?: number
  criticalPct?: number
}

export interface Disk {
  /** Unraid's name for the slot, such as disk1. Serials will not do: some USB enclosures give every disk the same. */
  id: string
  name: string
  /** Without /dev/. A missing disk has none. */
  device?: string
  role: DiskRole
  pool?: string
  status: DiskStatus
  model?: string
  serial?: string
  isSsd?: boolean
  sizeB?: number
  /** In a pool only the first disk has it, and it is that of the whole pool. */
  space?: Space
  fileSystem?: string
  encrypted?: boolean
  /** This disk's own limits, where they differ from the server's. */
  fillLimits?: FillLimits
  tempC?: number
  readErrors?: number
  /** Missing on a disk that has no spin state. */
  spin?: Spin
  smart: SmartVerdict
}

/** What the API tells without touching a disk. It knows no SMART verdicts, and names no missing disk. */
export interface Storage {
  arrayState: ArrayState
  disks: Disk[]
  /** Missing disks that are not among `disks`. */
  unnamedMissing: number
}

/** What the server's own state files add. */
export interface HostDisks {
  /** Missing and unassigned disks. */
  unlisted: Disk[]
  /** Disk ids. */
  unmountable: string[]
  asleep: string[]
  /** By slot, or for an unassigned disk by device. */
  smart: Record<string, SmartVerdict>
}

/** The API's look at every physical disk, which wakes them. */
export interface DiskScan {
  readAt: number
  disks: (Disk & { assignable: boolean })[]
}

export interface SmartAttribute {
  label: string
  value: number
  unit?: 'percent' | 'hours'
  concern?: 'warning' | 'failing'
}

export interface SmartReport {
  verdict: SmartVerdict
  /** What the disk itself warns of. */
  warnings: string[]
  attributes: SmartAttribute[]
}

export interface SmartReading extends SmartReport {
  /** On the phone's clock. */
  readAt?: number
}
