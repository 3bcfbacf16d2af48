import type { Resource } from '../../resource'
import { VM_MUTATIONS, VM_TYPE_DEFS, vmResolvers } from './api'
import type { Guest } from './guest'
import { RfbServer } from './rfbServer'
import { virsh } from './virsh'

export interface VmsState {
  enabled: boolean
  guests: Guest[]
}

/** Of the guest named Windows 11. */
export const VNC_PASSWORD = 'belfry'

type Model = Pick<Guest, 'name' | 'state' | 'os' | 'vcpus' | 'memoryMiB'> & Partial<Guest> & { locked?: boolean }

const MODELS: Model[] = [
  {
    name: 'Windows 11',
    state: 'RUNNING',
    os: 'windowstpm',
    vcpus: 4,
    memoryMiB: 8192,
    shutdownMs: 30_000,
    locked: true,
  },
  { name: 'Home Assistant', state: 'RUNNING', os: 'linux', vcpus: 2, memoryMiB: 2048 },
  { name: 'Ubuntu', state: 'SHUTOFF', os: 'ubuntu', vcpus: 2, memoryMiB: 4096, graphics: 'spice' },
  { name: 'macOS Sonoma', state: 'SHUTOFF', os: 'osx', vcpus: 6, memoryMiB: 16_384, graphics: 'gpu' },
  { name: 'OPNsense', state: 'PAUSED', os: 'freebsd', vcpus: 1, memoryMiB: 1536 },
]

export const vms: Resource<VmsState> = {
  create: ({ random, size }) => ({
    enabled: true,
    guests: Array.from({ length: size }).flatMap((_, round) =>
      MODELS.map(({ locked, name, ...model }) => ({
        id: [8, 4, 4, 4, 12].map((digits) => random.hex(digits)).join('-'),
        name: round ? `${name} (${round + 1})` : name,
        graphics: 'vnc',
        shutdownMs: 2000,
        screen: Object.assign(new RfbServer(), { password: locked ? VNC_PASSWORD : undefined }),
        ...model,
      })),
    ),
  }),
  typeDefs: () => VM_TYPE_DEFS,
  permissions: {
    'Query.vms': 'VMS: READ_ANY',
    ...Object.fromEntries(VM_MUTATIONS.map((name) => [`VmMutations.${name}`, 'VMS: UPDATE_ANY'])),
  },
  resolvers: vmResolvers,
  programs: (server) => ({ virsh: virsh(server) }),
  stop: (server) => server.state.vms.guests.forEach((guest) => delete guest.cancelShutdown),
}
