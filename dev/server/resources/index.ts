import type { Resource } from '../resource'
import { docker, type DockerState } from './docker'
import { metrics, type MetricsState } from './metrics'
import { notifications, type NotificationsState } from './notifications'
import { power, type PowerState } from './power'
import { sensors, type SensorsState } from './sensors'
import { shares, type SharesState } from './shares'
import { storage, type StorageState } from './storage'
import { syslog, type SyslogState } from './syslog'
import { system, type SystemState } from './system'
import { ups, type UpsState } from './ups'
import { vms, type VmsState } from './vms'

export interface ResourceStates {
  docker: DockerState
  metrics: MetricsState
  notifications: NotificationsState
  power: PowerState
  sensors: SensorsState
  shares: SharesState
  storage: StorageState
  syslog: SyslogState
  system: SystemState
  ups: UpsState
  vms: VmsState
}

export const RESOURCES: { [Name in keyof ResourceStates]: Resource<ResourceStates[Name]> } = {
  docker,
  metrics,
  notifications,
  power,
  sensors,
  shares,
  storage,
  syslog,
  system,
  ups,
  vms,
}
