import { create } from 'zustand'
import { attempt } from '@/lib/failure'
import { inTurn } from '@/lib/inTurn'
import { withoutStaleTrust } from '@/lib/secrets'
import { readServerRecord, removeServerRecord, savedServerIds, writeServerRecord } from '@/lib/storage/serverRecords'
import { replaceSecrets } from '@/lib/storage/vault'
import { outliveDeletions, recordDeletion } from '@/lib/sync/ledger'
import { timeAfter } from '@/lib/sync/versions'
import { deleteCache } from '@/queries/cache'
import type { Result } from '@/types/result'
import type { SavedServer, Secrets } from '@/types/server'
import { forgetFavourites } from './favouritesStore'
import { readOrReport } from './storageStore'

interface ServersState {
  /** In the owner's order. Each has been saved: the store changes only after the write. */
  servers: SavedServer[]
}

/** What the owner decides about a server. */
export type ServerDetails = Omit<SavedServer, 'sortOrder' | 'createdAt' | 'updatedAt' | 'lastSeenAt'>

export interface ServerWriter {
  /** Writes the record exactly as it is. */
  put(server: SavedServer): Promise<void>
  /** Deletes all that this device holds of a server, and tells no other device. */
  forget(id: string): Promise<void>
}

export const useServersStore = create<ServersState>(() => ({ servers: [] }))

export const findServer = (id: string | undefined, { servers } = useServersStore.getState()) =>
  servers.find((server) => server.id === id)

const queue = inTurn()
const inOrder = (a: SavedServer, b: SavedServer) =>
  a.sortOrder - b.sortOrder || (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1)

function show(id: string, server?: SavedServer): void {
  const others = useServersStore.getState().servers.filter((other) => other.id !== id)
  useServersStore.setState({ servers: (server ? [...others, server] : others).sort(inOrder) })
}

const writer: ServerWriter = {
  put: async (server) => show(server.id, await writeServerRecord(server)),
  // Secrets go before the record, so that a failure halfway leaves none that nothing points to.
  async forget(id) {
    await replaceSecrets(id, () => ({}))
    await removeServerRecord(id)
    show(id)
    await deleteCache(id)
    await attempt(() => forgetFavourites(id))
  },
}

/** Runs a job that no other change to the servers can come between. */
export const changeServers = <T>(job: (writer: ServerWriter) => Promise<T>): Promise<Result<T>> =>
  attempt(() => queue(() => job(writer)))

/** An edit outranks the version that it edited, even on a slow clock. */
export const editTime = (edited?: { updatedAt: string }): string => timeAfter(edited?.updatedAt)

export const nextSortOrder = (): number => (useServersStore.getState().servers.at(-1)?.sortOrder ?? -1) + 1

export function loadServers(): Promise<void> {
  return queue(async () => {
    const ids = (await readOrReport(savedServerIds)) ?? []
    const records = await Promise.all(ids.map((id) => readOrReport(() => readServerRecord(id))))
    useServersStore.setState({ servers: records.filter((record) => record !== undefined).sort(inOrder) })
  })
}

/** Adds or edits a server together with changes to its secrets. If either part fails, neither is kept. */
export function saveServer(details: ServerDetails, secretChanges: Secrets): Promise<Result<SavedServer>> {
  return changeServers(async ({ put }) => {
    const before = findServer(details.id)
    const updatedAt = editTime(before)
    const edited = { sortOrder: nextSortOrder(), createdAt: updatedAt, ...before, ...details, updatedAt }
    const server = details.syncEnabled && before?.syncEnabled === false ? await outliveDeletions(edited) : edited
    let previous: Secrets | undefined
    try {
      await replaceSecrets(server.id, (current) => {
        previous = current
        return withoutStaleTrust({ ...current, ...secretChanges }, server)
      })
      await put(server)
      return server
    } catch (error) {
      await attempt(() => replaceSecrets(server.id, (current) => previous ?? current))
      throw error
    }
  })
}

/** Writes the record that `change` makes, exactly as it is. If it makes none, nothing is written. */
export function putServer(
  id: string,
  change: (current: SavedServer | undefined) => SavedServer | undefined,
): Promise<Result<void>> {
  return changeServers(async ({ put }) => {
    const server = change(findServer(id))
    if (server) await put(server)
  })
}

/** `undefined` deletes an entry. A server that has been deleted gets no new secret. */
export function changeSecrets(id: string, changes: (current: Secrets) => Secrets): Promise<Result<void>> {
  return changeServers(async () => {
    if (findServer(id)) await replaceSecrets(id, (current) => ({ ...current, ...changes(current) }))
  })
}

/** The owner's Delete. The tombstone is saved first, or sync would bring the server back. */
export function removeServer(id: string): Promise<Result<void>> {
  return changeServers(async ({ forget }) => {
    const server = findServer(id)
    if (server) await recordDeletion(server)
    await forget(id)
  })
}
