import type { Container, UpdateStep } from '@/types/container'
import type { Failure } from '@/types/result'

/** Whether the registry has a newer image, by `imageKey`. */
export type UpdateTable = Record<string, boolean | undefined>

/** An image's name as Unraid files it: "redis" is "library/redis:latest". */
export function imageKey(image: string): string {
  const named = image.includes('/') ? image : `library/${image}`
  return named.lastIndexOf(':') > named.lastIndexOf('/') ? named : `${named}:latest`
}

/** Undefined is unknown, which is never the same as up to date. Unraid checks only the containers that it made. */
export const hasUpdate = ({ image, fromTemplate }: Container, table: UpdateTable | undefined): boolean | undefined =>
  image && fromTemplate ? table?.[imageKey(image)] : undefined

type Named = Pick<Container, 'id' | 'name'>

const NOT_UPDATED = 'Unraid left it as it was. The image may not have downloaded: see the system log.'
const NOT_RECREATED = 'It was removed and could not be made again. Add it from its template on the Docker page.'
const NOT_TRIED = 'Not tried, because an earlier update failed.'

/**
 * How far each update has come. The server takes `targets` in turn, and replaces each by a container of the same name
 * with a new id. Its script reports success even when it changed nothing, so only that new id counts.
 */
export function updateSteps(targets: Named[], now: Named[], end?: { failure?: Failure }): UpdateStep[] {
  const ids = new Map(now.map(({ name, id }) => [name, id]))
  const isReplaced = ({ name, id }: Named) => ids.has(name) && ids.get(name) !== id
  const isGone = ({ name }: Named) => !ids.has(name)
  const current = Math.max(targets.findLastIndex(isReplaced) + 1, targets.findLastIndex(isGone))
  return targets.map((target, at) => {
    if (isReplaced(target)) return { stage: 'done' }
    if (!end && at > current) return { stage: 'waiting' }
    if (!end && at === current) return { stage: isGone(target) ? 'recreating' : 'downloading' }
    if (isGone(target)) return { stage: 'failed', message: NOT_RECREATED }
    if (!end?.failure || at < current) return { stage: 'failed', message: NOT_UPDATED }
    return {
      stage: 'failed',
      message: at > current && end.failure.kind === 'refusal' ? NOT_TRIED : end.failure.message,
    }
  })
}
