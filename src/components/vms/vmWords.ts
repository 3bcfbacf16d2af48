import type { IconName } from '@/icons'
import type { Tone } from '@/lib/theme'
import type { OsType, Vm, VmState } from '@/types/vm'

const STATUS: Record<VmState | NonNullable<Vm['phase']> | 'stopping', { label: string; tone: Tone }> = {
  running: { label: 'Running', tone: 'green' },
  stopping: { label: 'Stopping', tone: 'amber' },
  shuttingDown: { label: 'Shutting down…', tone: 'amber' },
  paused: { label: 'Paused', tone: 'amber' },
  asleep: { label: 'Asleep', tone: 'amber' },
  shutoff: { label: 'Stopped', tone: 'grey' },
  crashed: { label: 'Crashed', tone: 'red' },
  unknown: { label: 'Unknown', tone: 'grey' },
}

/** libvirt goes on calling a guest "running" after it has been asked to stop. */
export const statusOf = (vm: Vm, askedToStop: boolean) =>
  STATUS[askedToStop && vm.state === 'running' ? 'stopping' : (vm.phase ?? vm.state)]

export const SYSTEMS: Record<OsType, { icon: IconName; name?: string }> = {
  windows: { icon: 'windows', name: 'Windows' },
  linux: { icon: 'linux', name: 'Linux' },
  macos: { icon: 'macos', name: 'macOS' },
  other: { icon: 'monitor' },
}
