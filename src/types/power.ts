import type { ArrayState } from './storage'

/** Why Unraid's own page would refuse to start the array, or would first ask for a decision. */
export type StartObstacle = 'licence' | 'missingDisk' | 'changedDisks' | 'invalidLayout' | 'newKey'

export interface PowerStatus {
  arrayState: ArrayState
  /** The server's own word on what it is doing, such as "Mounting disks...". */
  activity?: string
  maintenanceMode: boolean
  startsAtBoot?: boolean
  uncleanShutdown: boolean
  encrypted: boolean
  obstacle?: StartObstacle
  /** `unavailable`: user shares are off, or there is no pool to move to or from. */
  mover: 'idle' | 'running' | 'unavailable'
}

/** What only the server's state file tells of a stopped array. */
export interface StartChecks {
  obstacle?: StartObstacle
  /** Missing when no disk is encrypted. */
  key?: 'present' | 'missing' | 'wrong'
}
