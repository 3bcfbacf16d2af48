import type { OutputSource } from '../../resource'
import type { Unraid } from '../../unraid'

export interface LogLine {
  /** Epoch microseconds, rising from line to line. */
  atUs: number
  source: OutputSource
  text: string
}

export interface FakeContainer {
  id: string
  name: string
  image: string
  state: 'running' | 'paused' | 'exited' | 'created' | 'restarting'
  /** When it last started or ended. */
  changedAt: number
  exitCode: number
  health?: 'healthy' | 'unhealthy' | 'health: starting'
  command: string
  network: string
  /** Its own address on the LAN. */
  ip?: string
  ports: { privatePort: number; publicPort?: number; type: 'TCP' | 'UDP' }[]
  /** With a Compose project it has no Unraid template. */
  project?: string
  webUi?: string
  shell?: string
  /** `true` for one that is drawn from its name. */
  icon?: true | Uint8Array
  /** Undefined until the server has checked. */
  hasUpdate?: boolean
  autostart?: { order: number; waitS: number }
  cpuPct: number
  memB: number
  log: LogLine[]
  /** A start succeeds, and the container ends at once with this code. */
  exitsAtOnce?: number
  /** Where an update goes wrong. */
  updateFails?: 'pull' | 'recreate'
}

export interface DockerState {
  /** The service is also off while the array is stopped. */
  enabled: boolean
  /** Oldest first. */
  containers: FakeContainer[]
  /** While true, stats wander and running containers write to their logs. Switch it off to set both yourself. */
  drifting: boolean
  /** `docker stats` has died: subscribers hear nothing until the last of them has left. */
  statsSilent: boolean
  statsSubscribers: number
  /** How long each update takes to download. */
  pullMs: number
  updatesUnderWay: number
}

export const isDockerOn = ({ state }: Unraid): boolean => state.docker.enabled && state.arrayStarted

/** By name, id, or the start of an id. */
export function findContainer({ state }: Unraid, wanted: string): FakeContainer {
  const { containers } = state.docker
  const found = containers.find(({ name }) => name === wanted) ?? containers.find(({ id }) => id.startsWith(wanted))
  if (!found) throw new Error(`No such container: ${wanted}`)
  return found
}

export const isUp = ({ state }: FakeContainer): boolean => state === 'running' || state === 'paused'

function roughly(ms: number): string {
  const seconds = Math.floor(ms / 1000)
  const hours = Math.round(seconds / 3600)
  if (seconds < 2) return seconds < 1 ? 'Less than a second' : '1 second'
  if (seconds < 120) return seconds < 60 ? `${seconds} seconds` : 'About a minute'
  if (seconds < 3600) return `${Math.floor(seconds / 60)} minutes`
  if (hours < 48) return hours === 1 ? 'About an hour' : `${hours} hours`
  return hours < 14 * 24 ? `${Math.floor(hours / 24)} days` : `${Math.floor(hours / (7 * 24))} weeks`
}

/** The Status column of `docker ps`. */
export function statusText({ state, changedAt, exitCode, health }: FakeContainer): string {
  const age = roughly(Date.now() - changedAt)
  return {
    running: health ? `Up ${age} (${health})` : `Up ${age}`,
    paused: `Up ${age} (Paused)`,
    exited: `Exited (${exitCode}) ${age} ago`,
    restarting: `Restarting (${exitCode}) ${age} ago`,
    created: 'Created',
  }[state]
}

export function labelsOf({ name, image, project, webUi }: FakeContainer): Record<string, string> {
  return {
    'org.opencontainers.image.title': name,
    'org.opencontainers.image.source': `https://code.example/${image}`,
    'org.opencontainers.image.licenses': 'GPL-3.0-only',
    ...(project
      ? { 'com.docker.compose.project': project, 'com.docker.compose.service': name }
      : { 'net.unraid.docker.managed': 'dockerman', 'net.unraid.docker.icon': `https://icons.example/${name}.png` }),
    ...(webUi && { 'net.unraid.docker.webui': webUi }),
  }
}
