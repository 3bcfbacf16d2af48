import * as z from '@/lib/zod'
import { maybe, nullIfItSays, readable } from '@/lib/api/lenient'
import { defineOperation } from '@/lib/api/operation'
import { send } from '@/lib/api/request'
import { attempt } from '@/lib/failure'
import type { Container, ContainerStatus } from '@/types/container'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import { everyContainer, idSchema, nameSchema, READ_DOCKER, statusFields, statusOf } from './wire'

// Labels can hold secrets, such as a proxy's password hashes. Only these are kept.
const labelsSchema = z.object({
  'com.docker.compose.project': maybe(z.string()),
  'net.unraid.docker.managed': maybe(z.string()),
})
const rowSchema = z.object({
  id: idSchema,
  names: nameSchema,
  image: maybe(z.string()),
  labels: maybe(labelsSchema),
  ...statusFields,
})

const LIST = defineOperation({
  document: `query ($labels: Boolean!) ${everyContainer('id names image state status labels @include(if: $labels)')}`,
  permission: READ_DOCKER,
  reply: z.object({ docker: z.object({ containers: readable(rowSchema) }) }),
})
const STATUSES = defineOperation({
  document: everyContainer('names status'),
  permission: READ_DOCKER,
  reply: z.object({ docker: z.object({ containers: readable(z.pick(rowSchema, { names: true, status: true })) }) }),
})

const nullIfOff = <T>(read: () => Promise<T>) => attempt(() => nullIfItSays('Docker socket unavailable.', read()))

/**
 * Null while the Docker service is off. Labels are most of a reply and never change for an id, so they are asked for
 * only when there is a container that `known` lacks.
 */
export function readContainers(link: ServerLink, known?: Container[] | null): Promise<Result<Container[] | null>> {
  const before = new Map(known?.map((container) => [container.id, container]))
  const ask = async (labels: boolean) => (await send(link, LIST, { labels })).docker.containers
  return nullIfOff(async () => {
    const light = before.size > 0 ? await ask(false) : undefined
    const rows = light?.every((row) => before.has(row.id)) ? light : await ask(true)
    return rows.map(({ id, names: name, image, labels, ...status }) => ({
      id,
      name,
      image,
      project: labels?.['com.docker.compose.project'] || before.get(id)?.project,
      fromTemplate: labels ? labels['net.unraid.docker.managed'] === 'dockerman' : !!before.get(id)?.fromTemplate,
      ...statusOf(status),
    }))
  })
}

/** A fifth of the list's size: enough to tell whether any container is in trouble. */
export function readContainerStatuses(
  link: ServerLink,
): Promise<Result<(ContainerStatus & { name: string })[] | null>> {
  return nullIfOff(async () => {
    const { containers } = (await send(link, STATUSES)).docker
    return containers.map((row) => ({ name: row.names, ...statusOf(row), age: undefined }))
  })
}
