import type { Endpoint } from './server'

export type VmState = 'running' | 'paused' | 'shutoff' | 'crashed' | 'unknown'

/** All that the API tells of a VM. */
export interface Vm {
  /** libvirt's UUID. */
  id: string
  name: string
  state: VmState
  /** What the guest itself is doing: a running VM may be shutting down, and a paused one asleep. */
  phase?: 'shuttingDown' | 'asleep'
}

export type OsType = 'windows' | 'linux' | 'macos' | 'other'

/** What only libvirt knows. */
export interface VmDetails {
  osType: OsType
  vcpus?: number
  memB?: number
}

/** Where a VM's screen is to be had just now. */
export type VmScreen =
  /** `endpoint` is as the server itself would dial it. With `serverOnly`, nobody else can. */
  | { kind: 'vnc'; endpoint: Endpoint; serverOnly: boolean; keymap?: string }
  /** `noPort`: VNC is on a Unix socket, or listens nowhere. */
  | { kind: 'notRunning' | 'spice' | 'noPort' | 'none' }
