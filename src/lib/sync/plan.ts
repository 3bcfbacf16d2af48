import type { Server } from '@/types/server'
import type { CloudEntries, Deletion, SyncedServer, SyncLedger, SyncRecord } from '@/types/sync'
import { encodeRecord, idOf, readEntries, type Entry } from './records'
import { isCovered, newestDeletion, newestEdit } from './versions'

export interface SyncPlan {
  /** Every deletion that is known, here or in the cloud. */
  deletions: Deletion[]
  /** Versions to save on this device. */
  adopt: SyncedServer[]
  /** Servers to delete on this device. An heir takes over the secrets. */
  remove: { id: string; heirId?: string }[]
  upload: SyncRecord[]
  /** The names of entries that a newer one has replaced. */
  prune: string[]
  /** How many servers the cloud holds in no form that this Belfry can use. */
  skipped: { newer: number; damaged: number }
}

const unique = (ids: string[]) => [...new Set(ids)]
const isSame = (a: SyncedServer, b: SyncedServer) => encodeRecord({ server: a }) === encodeRecord({ server: b })

/** The living server at the end of a chain of merges. */
function heirOf(id: string, deletions: Deletion[], living: SyncedServer[]): string | undefined {
  const next = newestDeletion(deletions, id)?.mergedInto
  return next === undefined || living.some((server) => server.id === next) ? next : heirOf(next, deletions, living)
}

/** Leaves one entry for each wanted record. An entry that holds anything we do not understand stays as it is. */
function cloudChanges(wanted: SyncRecord[], entries: Entry[]): Pick<SyncPlan, 'upload' | 'prune'> {
  const missing = new Map(wanted.map((record) => [encodeRecord(record), record]))
  const prune: string[] = []
  // By name, so that two devices keep the same one of two equal entries.
  for (const { name, text, content } of [...entries].sort((a, b) => (a.name < b.name ? -1 : 1))) {
    if (typeof content === 'string') continue
    const understood = encodeRecord(content)
    if (!missing.delete(understood) && understood === text) prune.push(name)
  }
  return { upload: [...missing.values()], prune }
}

/** What brings this device and the cloud into step. Only a tombstone deletes: an entry that is missing never does. */
export function planSync(servers: Server[], ledger: SyncLedger, cloud: CloudEntries): SyncPlan {
  const all = readEntries(cloud)
  // Once a newer Belfry has written about a server, any older entry for it may be out of date.
  const newerIds = unique(all.filter((entry) => entry.content === 'newer').map((entry) => entry.id))
  const isOurs = (id: string) => !newerIds.includes(id)
  const entries = all.filter((entry) => isOurs(entry.id))
  const records = entries.flatMap(({ content }) => (typeof content === 'string' ? [] : [content]))
  const synced = servers.filter((server) => server.syncEnabled && isOurs(server.id))

  const versions = [...synced, ...records.flatMap((record) => ('server' in record ? [record.server] : []))]
  const tombstones = [
    ...ledger.deletions,
    ...records.flatMap((record) => ('deletion' in record ? [record.deletion] : [])),
  ]
  const deletions = unique(tombstones.map(({ id }) => id)).flatMap((id) => newestDeletion(tombstones, id) ?? [])

  // A merge holds only while its heir lives. Otherwise deleting one copy as another phone merges would lose both.
  const uncovered = versions.filter((version) => !isCovered(version, deletions))
  const inForce = deletions.filter(({ id, mergedInto }) => !mergedInto || heirOf(id, deletions, uncovered))
  const living = versions.filter((version) => !isCovered(version, inForce))
  const winners = unique(living.map(({ id }) => id)).flatMap((id) => newestEdit(living, id) ?? [])

  const remove = synced
    .filter((server) => !winners.some((winner) => winner.id === server.id))
    .map(({ id }) => ({ id, heirId: heirOf(id, deletions, uncovered) }))
  const isWantedHere = (winner: SyncedServer) => {
    const own = servers.find((server) => server.id === winner.id)
    if (own) return own.syncEnabled && !isSame(own, winner)
    return !isCovered(winner, ledger.hidden) || remove.some(({ heirId }) => heirId === winner.id)
  }
  const wanted = [...winners.map((server) => ({ server })), ...deletions.map((deletion) => ({ deletion }))]
  const damagedIds = unique(entries.filter((entry) => entry.content === 'damaged').map((entry) => entry.id))
  return {
    deletions,
    adopt: winners.filter(isWantedHere),
    remove,
    ...cloudChanges(
      wanted.filter((record) => isOurs(idOf(record))),
      entries,
    ),
    skipped: {
      newer: newerIds.length,
      damaged: damagedIds.filter((id) => !wanted.some((record) => idOf(record) === id)).length,
    },
  }
}
