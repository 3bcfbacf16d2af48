import type { Deletion, SyncedServer } from '@/types/sync'
import { encodeRecord } from './records'

/** Now or, on a slow clock, just after the latest of these. */
export const timeAfter = (...times: (string | undefined)[]): string =>
  new Date(Math.max(Date.now(), ...times.map((time) => (time ? Date.parse(time) + 1 : 0)))).toISOString()

/** Every device picks the same one, whatever order it met them in. */
function newest<T>(versions: T[], time: (version: T) => string, tieBreak: (version: T) => string): T | undefined {
  const [first] = [...versions].sort(
    (a, b) => Date.parse(time(b)) - Date.parse(time(a)) || (tieBreak(a) > tieBreak(b) ? -1 : 1),
  )
  return first
}

export const newestEdit = (servers: SyncedServer[], id: string): SyncedServer | undefined =>
  newest(
    servers.filter((server) => server.id === id),
    (server) => server.updatedAt,
    (server) => encodeRecord({ server }),
  )

/** A plain deletion outranks a merge of the same time. */
export const newestDeletion = (deletions: Deletion[], id: string): Deletion | undefined =>
  newest(
    deletions.filter((deletion) => deletion.id === id),
    (deletion) => deletion.deletedAt,
    (deletion) => deletion.mergedInto ?? '~',
  )

export const isCovered = (server: SyncedServer, deletions: Deletion[]): boolean =>
  deletions.some(({ id, deletedAt }) => id === server.id && Date.parse(server.createdAt) <= Date.parse(deletedAt))
