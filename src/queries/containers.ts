import { readContainerDetail, readStartedAt } from '@/lib/api/docker/detail'
import { readContainers } from '@/lib/api/docker/list'
import { readUpdates } from '@/lib/api/docker/updates'
import type { UpdateTable } from '@/lib/containerUpdates'
import { featuresOf } from '@/lib/features'
import type { Container, ContainerDetail } from '@/types/container'
import { cacheOf } from './cache'
import { useConnection } from './server'
import type { ServerQuery } from './serverQuery'

const UPDATES_EVERY_MS = 60_000

/** Null while the Docker service is off. */
export const containersQuery: ServerQuery<Container[] | null> = {
  key: ['containers'],
  read: (link) => readContainers(link, knownContainers(link.serverId)),
  poll: true,
  persist: true,
}

export const knownContainers = (serverId: string): Container[] =>
  cacheOf(serverId).getQueryData<Container[] | null>(containersQuery.key) ?? []

export const updatesQuery: ServerQuery<UpdateTable> = {
  key: ['containerUpdates'],
  read: readUpdates,
  poll: UPDATES_EVERY_MS,
  staleMs: UPDATES_EVERY_MS,
  persist: true,
}

// Ports and addresses come and go with the state.
export const detailQuery = ({ id, state }: Container): ServerQuery<ContainerDetail> => ({
  key: ['container', id, 'detail', state],
  read: (link) => readContainerDetail(link, id),
})

export const startedAtQuery = ({ id, state }: Container): ServerQuery<number | null> => ({
  key: ['container', id, 'startedAt', state],
  read: (link) => readStartedAt(link, id),
  poll: true,
  needsSsh: true,
})

/** An older API gives no stats, pause or updates, and SSH is not there to stand in. */
export const useLacksExtras = (): boolean =>
  useConnection(({ apiVersion, ssh }) => !!apiVersion && !featuresOf(apiVersion).dockerExtras && ssh !== 'ready')
