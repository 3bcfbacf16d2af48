import type { Resource } from '../../resource'
import type { ApiKey } from '../../state'

export interface SystemState {
  cpu: { manufacturer: string; brand: string; cores: number; threads: number; speed: number }
  baseboard: { manufacturer: string; model: string }
}

const RESOURCE_NAMES = 'ARRAY CONFIG DISK DOCKER INFO LOGS ME NOTIFICATIONS SHARE VARS VMS'

function account({ name, roles, permissions }: ApiKey) {
  const pairs = permissions.map((permission) => permission.split(': '))
  const grouped = [...new Set(pairs.map(([resource]) => resource))].map((resource) => ({
    resource,
    actions: pairs.filter((pair) => pair[0] === resource).map(([, action]) => action),
  }))
  return { name, roles, permissions: grouped }
}

export const system: Resource<SystemState> = {
  create: () => ({
    cpu: { manufacturer: 'AMD', brand: 'Ryzen 7 5700G', cores: 8, threads: 16, speed: 3.8 },
    baseboard: { manufacturer: 'ASRock', model: 'B550M Pro4' },
  }),

  typeDefs: () => `
    type Query { info: Info!, vars: Vars!, me: UserAccount! }
    type Info { time: DateTime!, os: InfoOs!, cpu: InfoCpu!, baseboard: InfoBaseboard!, versions: InfoVersions! }
    type InfoOs { hostname: String, distro: String, release: String, uptime: String }
    type InfoCpu { manufacturer: String, brand: String, cores: Int, threads: Int, speed: Float }
    type InfoBaseboard { manufacturer: String, model: String }
    type InfoVersions { core: CoreVersions! }
    type CoreVersions { unraid: String, api: String }
    type Vars { version: String, name: String, useSsh: Boolean, portssh: Int }
    type UserAccount { name: String!, roles: [Role!]!, permissions: [Permission!] }
    type Permission { resource: Resource!, actions: [AuthAction!]! }
    enum Role { ADMIN GUEST VIEWER }
    enum Resource { ${RESOURCE_NAMES} }
    enum AuthAction { CREATE_ANY READ_ANY UPDATE_ANY DELETE_ANY }
  `,

  permissions: { 'Query.info': 'INFO: READ_ANY', 'Query.vars': 'VARS: READ_ANY', 'Query.me': 'ME: READ_ANY' },

  resolvers: ({ state }) => ({
    Query: {
      info: () => ({
        ...state.system,
        time: Date.now(),
        os: {
          hostname: state.name,
          distro: 'Unraid OS',
          release: state.osVersion.replace(/\.\d+$/, ''),
          uptime: new Date(state.bootedAt).toISOString(),
        },
        versions: { core: { unraid: state.osVersion, api: state.apiVersion } },
      }),
      vars: () => ({ version: state.osVersion, name: state.name, useSsh: state.ssh.enabled, portssh: state.ssh.port }),
      me: (_parent, _args, key) => account(key),
    },
  }),

  files: ({ state }) => ({ '/etc/unraid-version': `version="${state.osVersion}"\n` }),
}
