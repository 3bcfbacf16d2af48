import type { Container, ContainerCommand, ContainerStatus, StatsTable } from '@/types/container'
import { validActions } from './actionRules'
import { byName } from './byName'
import { hasUpdate, type UpdateTable } from './containerUpdates'

export type ContainerFilter = 'all' | 'running' | 'paused' | 'stopped' | 'updates'
export type ContainerSort = 'name' | 'cpu' | 'memory'

/** What the owner has asked of the list. */
export interface ListChoices {
  search: string
  filter: ContainerFilter
  sort: ContainerSort
}

interface ListFacts {
  favourites?: string[]
  updates?: UpdateTable
  ranking?: StatsTable
}

export interface GroupHeading {
  group: 'favourites' | 'others' | 'project'
  title: string
  running: number
  total: number
}

export type ListItem = Container | GroupHeading

const BATCH_COMMANDS = { start: ['start', 'resume'], stop: ['stop'] } as const

/** What Start All or Stop All does to a container, if anything. */
export const batchCommand = (kind: 'start' | 'stop', { state }: Container): ContainerCommand | undefined =>
  BATCH_COMMANDS[kind].find((command) => validActions('container', state).includes(command))

/** It has a process, and so has stats. */
export const isUp = ({ state }: ContainerStatus): boolean => state === 'running' || state === 'paused'

const FILTERS: Record<ContainerFilter, (container: Container, updates?: UpdateTable) => boolean | undefined> = {
  all: () => true,
  running: ({ state }) => state === 'running' || state === 'restarting',
  paused: ({ state }) => state === 'paused',
  stopped: ({ state }) => state === 'exited' || state === 'created',
  updates: hasUpdate,
}

function headed(group: GroupHeading['group'], title: string, members: Container[]): ListItem[] {
  const running = members.filter(({ state }) => state === 'running').length
  return members.length > 0 ? [{ group, title, running, total: members.length }, ...members] : []
}

/** Done once for each reply, and not for each key that is typed. */
export const inNameOrder = (containers: Container[] | null): Container[] | null =>
  containers && byName(containers, ({ name }) => name)

/**
 * Of containers in name order: favourites, single containers, then each Compose project. A sort by load ranks across
 * the projects.
 */
export function arrangeContainers(
  containers: Container[],
  { search, filter, sort }: ListChoices,
  { favourites = [], updates, ranking }: ListFacts,
): ListItem[] {
  const words = search.toLowerCase().split(/\s+/).filter(Boolean)
  const isFound = ({ name, image = '', project = '' }: Container) =>
    words.every((word) => `${name} ${image} ${project}`.toLowerCase().includes(word))
  const shown = containers.filter((container) => FILTERS[filter](container, updates) && isFound(container))
  const loadOf = ({ id }: Container) => ranking?.get(id)?.[sort === 'cpu' ? 'cpuPct' : 'memB'] ?? -1
  if (sort !== 'name') shown.sort((a, b) => loadOf(b) - loadOf(a))

  const starred: Container[] = []
  const others: Container[] = []
  const projects = new Map<string, Container[]>()
  for (const container of shown) {
    const { name, project } = container
    if (favourites.includes(name)) starred.push(container)
    else if (project && sort === 'name') projects.set(project, [...(projects.get(project) ?? []), container])
    else others.push(container)
  }
  return [
    ...headed('favourites', 'Favourites', starred),
    ...(starred.length > 0 ? headed('others', 'Others', others) : others),
    ...byName([...projects], ([title]) => title).flatMap(([title, members]) => headed('project', title, members)),
  ]
}
