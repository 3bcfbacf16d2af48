import * as z from '@/lib/zod'
import { runOnHost } from '@/lib/api/host'
import { maybe, readable } from '@/lib/api/lenient'
import { defineOperation } from '@/lib/api/operation'
import { features, send } from '@/lib/api/request'
import { attempt, fail } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { ContainerDetail } from '@/types/container'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import { webUiUrlFor } from './webUi'
import { everyContainer, idSchema, READ_DOCKER } from './wire'

/** Unraid names each network that gives containers a LAN address after its interface. */
const LAN_NETWORK = /^(br|bond|eth|wlan)\d+(\.\d+)?$/

const PORT_FIELDS = '{ privatePort publicPort type }'
const FIELDS = `id labels networkSettings hostConfig { networkMode } ports ${PORT_FIELDS}`

const portSchema = z.object({ privatePort: z.number(), publicPort: maybe(z.number()), type: maybe(z.string()) })
const rowSchema = z.object({
  id: idSchema,
  labels: maybe(
    z.object({ 'net.unraid.docker.webui': maybe(z.string()), 'net.unraid.docker.shell': maybe(z.string()) }),
  ),
  networkSettings: maybe(z.object({ Networks: z.record(z.string(), maybe(z.object({ IPAddress: z.ipv4() }))) })),
  hostConfig: maybe(z.object({ networkMode: z.string() })),
  ports: maybe(readable(portSchema)),
  templatePorts: maybe(readable(portSchema)),
  webUiUrl: maybe(z.string()),
  shell: maybe(z.string()),
})

// The last three fields each read the template from the flash drive, so they are asked of one container only.
const ONE = defineOperation({
  document: `query ($id: PrefixedID!) {
    docker { container(id: $id) { ${FIELDS} templatePorts ${PORT_FIELDS} webUiUrl shell } }
  }`,
  needs: 'dockerExtras',
  permission: READ_DOCKER,
  reply: z.object({ docker: z.object({ container: z.nullable(rowSchema) }) }),
})
const ALL = defineOperation({
  document: everyContainer(FIELDS),
  permission: READ_DOCKER,
  reply: z.object({ docker: z.object({ containers: readable(rowSchema) }) }),
})

/** Docker lists a published port once for IPv4 and once for IPv6. */
function portLines(ports: z.infer<typeof portSchema>[]): string[] {
  const lines = [...ports]
    .sort((a, b) => Number(!a.publicPort) - Number(!b.publicPort) || a.privatePort - b.privatePort)
    .map(({ privatePort, publicPort, type }) => {
      const inside = type ? `${privatePort}/${type.toLowerCase()}` : String(privatePort)
      return publicPort ? `${publicPort} → ${inside}` : inside
    })
  return [...new Set(lines)]
}

export function readContainerDetail(link: ServerLink, id: string): Promise<Result<ContainerDetail>> {
  return attempt(async () => {
    const row = (await features(link)).dockerExtras
      ? (await send(link, ONE, { id })).docker.container
      : (await send(link, ALL)).docker.containers.find((container) => container.id === id)
    if (!row) fail({ kind: 'refusal' }, 'This container is no longer on the server.')
    const network = row.hostConfig?.networkMode || undefined
    const isOnLan = LAN_NETWORK.test(network ?? '')
    // A stopped container publishes nothing, and its template says what it will. No other network maps ports.
    const mapsPorts = !isOnLan && !/^(host$|none$|container:)/.test(network ?? '')
    const ports = mapsPorts && !row.ports?.length ? (row.templatePorts ?? row.ports) : row.ports
    return {
      ports: ports && portLines(ports),
      network: network?.startsWith('container:') ? 'Shared with another container' : network,
      shell: row.shell || row.labels?.['net.unraid.docker.shell'] || undefined,
      webUiUrl: webUiUrlFor({
        pattern: row.labels?.['net.unraid.docker.webui'],
        fromApi: row.webUiUrl,
        host: (await link.address()).host,
        ownIp: network && isOnLan ? row.networkSettings?.Networks[network]?.IPAddress : undefined,
        ports: ports ?? [],
      }),
    }
  })
}

/** In epoch milliseconds, or null for a container that has never run. The API has only Docker's rough words. */
export function readStartedAt(link: ServerLink, id: string): Promise<Result<number | null>> {
  return attempt(async () => {
    const text = await runOnHost(link, sh`docker inspect --format ${'{{.State.StartedAt}}'} -- ${id}`)
    const startedAt = Date.parse(text.trim().replace(/\.\d+/, ''))
    return startedAt > 0 ? startedAt : null
  })
}
