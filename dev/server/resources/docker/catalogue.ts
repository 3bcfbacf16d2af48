import type { Random } from '../../random'
import { startupLog } from './logs'
import type { FakeContainer } from './model'

const MIB = 1024 ** 2
const HOUR_MS = 3_600_000

type Entry = Partial<FakeContainer> & Pick<FakeContainer, 'name' | 'image'>

const serves = (privatePort: number, publicPort = privatePort): Partial<FakeContainer> => ({
  ports: [{ privatePort, publicPort, type: 'TCP' }],
  webUi: `http://[IP]:[PORT:${privatePort}]/`,
})
const linuxserver = (name: string): Entry => ({ name, image: `lscr.io/linuxserver/${name}:latest`, shell: 'bash' })
const inProject = (project: string) => ({ project, icon: undefined, hasUpdate: undefined })
const STOPPED = { state: 'exited', autostart: undefined } as const

/** A usual home server: three of these are stopped, and two have an update. */
const CATALOGUE: Entry[] = [
  { ...linuxserver('mariadb'), ports: [{ privatePort: 3306, publicPort: 3306, type: 'TCP' }] },
  { name: 'redis', image: 'redis', ports: [{ privatePort: 6379, type: 'TCP' }], icon: undefined },
  { ...linuxserver('nextcloud'), ...serves(443, 8443), webUi: 'https://[IP]:[PORT:443]/' },
  { ...linuxserver('plex'), network: 'host', webUi: 'http://[IP]:[PORT:32400]/web', cpuPct: 24, memB: 1240 * MIB },
  { ...linuxserver('sonarr'), ...serves(8989), hasUpdate: true },
  { ...linuxserver('radarr'), ...serves(7878), hasUpdate: true },
  { name: 'homeassistant', image: 'ghcr.io/home-assistant/home-assistant:stable', ...serves(8123) },
  {
    name: 'pihole',
    image: 'pihole/pihole:latest',
    network: 'br0',
    ip: '192.168.1.53',
    webUi: 'http://[IP]:[PORT:80]/admin',
    health: 'healthy',
  },
  { name: 'handbrake', image: 'jlesage/handbrake:latest', ...serves(5800, 7803), ...STOPPED },
  { ...linuxserver('jellyfin'), ...serves(8096), ...STOPPED },
  { ...linuxserver('syncthing'), ...serves(8384), ...STOPPED },
  { name: 'immich-postgres', image: 'ghcr.io/immich-app/postgres:16', health: 'healthy', ...inProject('immich') },
  { name: 'immich-server', image: 'ghcr.io/immich-app/immich-server:release', ...serves(2283), ...inProject('immich') },
]

export const USUAL_COUNT = CATALOGUE.length

/** The catalogue in turn. From its second round on, names and projects are numbered: "plex-2". */
export function makeContainers(random: Random, count: number): FakeContainer[] {
  return Array.from({ length: count }, (_unused, at) => {
    const entry = structuredClone(CATALOGUE[at % USUAL_COUNT]!)
    const suffix = at < USUAL_COUNT ? '' : `-${Math.floor(at / USUAL_COUNT) + 1}`
    const changedAt = Date.now() - random.int(3, 280) * HOUR_MS
    return {
      id: random.hex(64),
      state: 'running',
      changedAt,
      exitCode: 0,
      command: '/init',
      network: entry.project ? `${entry.project}${suffix}_default` : 'bridge',
      ports: [],
      icon: true,
      hasUpdate: false,
      autostart: entry.project ? undefined : { order: at, waitS: 0 },
      cpuPct: random.int(5, 450) / 100,
      memB: random.int(24, 780) * MIB,
      log: startupLog(changedAt),
      ...entry,
      name: entry.name + suffix,
      project: entry.project && entry.project + suffix,
    }
  })
}
