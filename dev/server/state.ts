import { TEST_LOGIN } from '../testLogin'
import { createRandom } from './random'
import { RESOURCES, type ResourceStates } from './resources'

/** The Unraid release that came with each API version whose real schema we check against. */
export const OS_VERSIONS: Record<string, string> = {
  '4.25.3': '7.2.0',
  '4.29.2': '7.2.4',
  '4.34.0': '7.3.0',
  '4.35.1': '7.3.2',
  '4.37.2': '7.3.2',
}

const UPTIME_MS = (12 * 24 + 4.5) * 3_600_000

export interface ApiKey {
  name: string
  roles: ('ADMIN' | 'VIEWER' | 'GUEST')[]
  /** Beyond its roles, such as "DOCKER: UPDATE_ANY". */
  permissions: string[]
}

interface SshSettings {
  /** Change it with `switchSsh`. */
  enabled: boolean
  port: number
  user: string
  password: string
  methods: ('publickey' | 'password' | 'keyboard-interactive')[]
  /** Lines as in an authorized_keys file. */
  authorizedKeys: string[]
  allowForwarding: boolean
}

export interface ServerState extends ResourceStates {
  name: string
  apiVersion: string
  osVersion: string
  bootedAt: number
  /** By the key itself. Delete one to revoke it. */
  keys: Map<string, ApiKey>
  ssh: SshSettings
  arrayStarted: boolean
  /** How often something was asked that wakes sleeping disks on a real server. */
  diskWakeUps: number
  vmPowerCuts: number
}

export interface ServerOptions {
  name?: string
  apiVersion?: string
  seed?: number | string
  /** 10 makes it ten times the usual size. */
  size?: number
}

export function createState({ name = 'Tower', apiVersion = '4.37.2', seed = 1, size = 1 }: ServerOptions): ServerState {
  const resources = Object.entries(RESOURCES).map(([part, resource]) => [
    part,
    resource.create({ random: createRandom(`${seed}/${part}`), size }),
  ])
  return {
    ...(Object.fromEntries(resources) as ResourceStates),
    name,
    apiVersion,
    osVersion: OS_VERSIONS[apiVersion] ?? '7.3.2',
    bootedAt: Date.now() - UPTIME_MS,
    keys: new Map<string, ApiKey>([
      [TEST_LOGIN.adminKey, { name: 'admin', roles: ['ADMIN'], permissions: [] }],
      [TEST_LOGIN.viewerKey, { name: 'viewer', roles: ['VIEWER'], permissions: [] }],
    ]),
    ssh: {
      enabled: true,
      port: 22,
      user: TEST_LOGIN.sshUser,
      password: TEST_LOGIN.sshPassword,
      methods: ['publickey', 'password', 'keyboard-interactive'],
      authorizedKeys: [],
      allowForwarding: true,
    },
    arrayStarted: true,
    diskWakeUps: 0,
    vmPowerCuts: 0,
  }
}
