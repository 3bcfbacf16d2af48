import type { Resolvers } from '../../resource'
import type { Unraid } from '../../unraid'
import { update, VERBS } from './lifecycle'
import { apiLogs } from './logs'
import { findContainer, isDockerOn, isUp, labelsOf, statusText, type FakeContainer } from './model'

const LIST_CACHE_MS = 60_000
const LAN_IP = '192.168.1.10'

export const typeDefs = (since: (apiVersion: string) => boolean): string => `
  type Query { docker: Docker! }
  type Docker { containers(skipCache: Boolean! = false): [DockerContainer!]! }
  type DockerContainer {
    id: PrefixedID!, names: [String!]!, image: String!, command: String!, state: ContainerState!, status: String!
    ports: [ContainerPort!]!, labels: JSON, hostConfig: ContainerHostConfig, networkSettings: JSON
  }
  type ContainerPort { privatePort: Port, publicPort: Port, type: ContainerPortType! }
  type ContainerHostConfig { networkMode: String! }
  enum ContainerPortType { TCP UDP }
  enum ContainerState { RUNNING EXITED ${since('4.30.0') ? 'PAUSED' : ''} }
  type Mutation { docker: DockerMutations! }
  type DockerMutations { start(id: PrefixedID!): DockerContainer!, stop(id: PrefixedID!): DockerContainer! }
  ${
    since('4.30.0')
      ? `type Docker {
           container(id: PrefixedID!): DockerContainer
           logs(id: PrefixedID!, since: DateTime, tail: Int): DockerContainerLogs!
         }
         type DockerContainer {
           autoStartOrder: Int, autoStartWait: Int, webUiUrl: String, shell: String, templatePorts: [ContainerPort!]
           isUpdateAvailable: Boolean
         }
         type DockerContainerLogs { containerId: PrefixedID!, lines: [DockerContainerLogLine!]!, cursor: DateTime }
         type DockerContainerLogLine { timestamp: DateTime!, message: String! }
         type DockerMutations {
           pause(id: PrefixedID!): DockerContainer!, unpause(id: PrefixedID!): DockerContainer!
           updateContainers(ids: [PrefixedID!]!): [DockerContainer!]!
         }
         type Subscription { dockerContainerStats: DockerContainerStats! }
         type DockerContainerStats { id: PrefixedID!, cpuPercent: Float!, memUsage: String! }`
      : ''
  }
  ${since('4.36.0') ? 'type DockerMutations { restart(id: PrefixedID!): DockerContainer! }' : ''}
`

function describe(server: Unraid, container: FakeContainer) {
  const { id, name, image, command, state, network, ip, project, webUi, shell, hasUpdate, autostart } = container
  const ports = isUp(container) ? container.ports : []
  const published = (port: string) => ports.find(({ privatePort }) => privatePort === Number(port))?.publicPort ?? port
  const template = project ? undefined : { webUi, shell, ports: container.ports }
  return {
    id,
    names: [`/${name}`],
    image,
    command,
    state: state === 'running' ? 'RUNNING' : state === 'paused' && server.since('4.30.0') ? 'PAUSED' : 'EXITED',
    status: statusText(container),
    // Once for IPv4 and once for IPv6, until the API began to merge them.
    ports: server.since('4.30.0') ? ports : ports.concat(ports.filter((port) => port.publicPort)),
    labels: labelsOf(container),
    hostConfig: { networkMode: network },
    networkSettings: { Networks: { [network]: { IPAddress: isUp(container) ? (ip ?? '172.17.0.2') : '' } } },
    autoStartOrder: autostart?.order,
    autoStartWait: autostart?.waitS,
    templatePorts: template?.ports.length ? template.ports : null,
    shell: template?.shell,
    // Always the server's address, even for a container that has its own.
    webUiUrl: template?.webUi?.replace('[IP]', LAN_IP).replace(/\[PORT:(\d+)\]/, (_all, port) => `${published(port)}`),
    // The API looks for an official image without the "library/" that it is filed under.
    isUpdateAvailable: image.includes('/') ? hasUpdate : null,
  }
}

const listCaches = new WeakMap<Unraid, { at: number; rows: unknown[] }>()

function list(server: Unraid, skipCache: boolean): unknown[] {
  const cached = skipCache || server.since('4.30.0') ? undefined : listCaches.get(server)
  if (cached && Date.now() - cached.at < LIST_CACHE_MS) return cached.rows
  if (!isDockerOn(server)) throw new Error('Docker socket unavailable.')
  const rows = server.state.docker.containers.map((container) => describe(server, container)).reverse()
  listCaches.set(server, { at: Date.now(), rows })
  return rows
}

async function updateInTurn(server: Unraid, ids: string[]): Promise<unknown[]> {
  const updated = []
  for (const id of ids) {
    const { name } = findContainer(server, id)
    if (!(await update(server, name))) throw new Error(`Failed to update container ${name}`)
    const made = server.state.docker.containers.find((container) => container.name === name)
    if (!made) throw new Error(`Container ${id} not found after update`)
    updated.push(describe(server, made))
  }
  return updated
}

export function resolvers(server: Unraid): Resolvers {
  const mutations = Object.entries(VERBS).map(([verb, carryOut]) => [
    verb,
    (_parent: unknown, { id }: { id: string }) => {
      const container = findContainer(server, id)
      carryOut(server, container)
      listCaches.delete(server)
      return describe(server, container)
    },
  ])
  return {
    Query: { docker: () => ({}) },
    Mutation: { docker: () => ({}) },
    Docker: {
      containers: (_parent, { skipCache }: { skipCache: boolean }) => list(server, skipCache),
      container: (_parent, { id }: { id: string }) => {
        const container = server.state.docker.containers.find((candidate) => candidate.id === id)
        return container && describe(server, container)
      },
      logs: (_parent, args: Parameters<typeof apiLogs>[1]) => apiLogs(server, args),
    },
    DockerMutations: {
      ...Object.fromEntries(mutations),
      updateContainers: (_parent, { ids }: { ids: string[] }) => updateInTurn(server, ids),
    },
  }
}
