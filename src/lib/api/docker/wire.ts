import * as z from '@/lib/zod'
import { rawId } from '@/lib/api/ids'
import { maybe } from '@/lib/api/lenient'
import type { ContainerState, ContainerStatus } from '@/types/container'

export const READ_DOCKER = 'DOCKER: READ_ANY'
export const UPDATE_DOCKER = 'DOCKER: UPDATE_ANY'

/** Before 4.30 the list is up to 60 s old without `skipCache`. Later versions accept and ignore it. */
export const everyContainer = (fields: string): string => `{ docker { containers(skipCache: true) { ${fields} } } }`

export const idSchema = z.pipe(z.string(), z.transform(rawId))

/** A linked container has aliases such as "/web/db" beside its own "/db". */
export const nameSchema = z.pipe(
  z.tuple([z.string()], z.string()),
  z.transform((names) => (names.find((name) => name.lastIndexOf('/') <= 0) ?? names[0]).replace(/^\//, '')),
)

export const statusFields = { state: maybe(z.string()), status: maybe(z.string()) }

const UP = /^Up (.+?)(?: \((Paused|healthy|unhealthy|health: starting)\))?$/
const ENDED = /^(Exited|Restarting) \((-?\d+)\) (.+) ago$/
const BY_TEXT = new Map<unknown, ContainerState>([
  ['Created', 'created'],
  ['Removal In Progress', 'unknown'],
])
const BY_ENUM = new Map<unknown, ContainerState>([
  ['RUNNING', 'running'],
  ['PAUSED', 'paused'],
  ['EXITED', 'exited'],
])
const HEALTH = new Map<unknown, ContainerStatus['health']>([
  ['healthy', 'healthy'],
  ['unhealthy', 'unhealthy'],
  ['health: starting', 'starting'],
])

/** The API calls a created, a restarting and (before 4.30) a paused container EXITED, so Docker's text goes first. */
export function statusOf({ state, status = '' }: { state?: string; status?: string }): ContainerStatus {
  const up = UP.exec(status)
  if (up) {
    return { state: up[2] === 'Paused' ? 'paused' : 'running', health: HEALTH.get(up[2]), age: up[1]?.toLowerCase() }
  }
  const ended = ENDED.exec(status)
  if (ended) {
    const [, word, code, age] = ended
    return { state: word === 'Exited' ? 'exited' : 'restarting', exitCode: Number(code), age: age?.toLowerCase() }
  }
  return { state: BY_TEXT.get(status) ?? BY_ENUM.get(state) ?? 'unknown' }
}
