import { create } from 'zustand'
import { attempt } from '@/lib/failure'
import { inTurn } from '@/lib/inTurn'
import { withoutStaleTrust } from '@/lib/secrets'
import { readServerRecord, removeServerRecord, savedServerIds, writeServerRecord } from '@/lib/storage/serverRecords'
import { replaceSecrets } from '@/lib/storage/vault'
import { deleteCache } from '@/queries/cache'
import type { Result } from '@/types/result'
import type { SavedServer, Secrets } from '@/types/server'
import { readOrReport } from './storageStore'

interface ServersState {
  /** In the owner's order. Each has been saved: the store changes only after the write. */
  servers: SavedServer[]
}

/** What the owner decides about a server. */
export type ServerDetails = Omit<SavedServer, 'sortOrder' | 'createdAt' | 'updatedAt' | 'lastSeenAt'>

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

/** An edit outranks the version that it edited, even on a slow clock. */
export const editTime = (edited?: { updatedAt: string }): string =>
  new Date(Math.max(Date.now(), edited ? Date.parse(edited.updatedAt) + 1 : 0)).toISOString()

export function loadServers(): Promise<void> {
  return queue(async () => {
    const ids = (await readOrReport(savedServerIds)) ?? []
    const records = await Promise.all(ids.map((id) => readOrReport(() => readServerRecord(id))))
    useServersStore.setState({ servers: records.filter((record) => record !== undefined).sort(inOrder) })
  })
}

/** Adds or edits a server together with changes to its secrets. If either part fails, neither is kept. */
export function saveServer(details: ServerDetails, secretChanges: Secrets): Promise<Result<SavedServer>> {
  const save = async () => {
    const before = findServer(details.id)
    const updatedAt = editTime(before)
    const sortOrder = (useServersStore.getState().servers.at(-1)?.sortOrder ?? -1) + 1
    const server = { sortOrder, createdAt: updatedAt, ...before, ...details, updatedAt }
    let previous: Secrets | undefined
    try {
      await replaceSecrets(server.id, (current) => {
        previous = current
        return withoutStaleTrust({ ...current, ...secretChanges }, server)
      })
      show(server.id, await writeServerRecord(server))
      return server
    } catch (error) {
      await attempt(() => replaceSecrets(server.id, (current) => previous ?? current))
      throw error
    }
  }
  return attempt(() => queue(save))
}

/** Writes the record that `change` makes, exactly as it is. If it makes none, nothing is written. */
export function putServer(
  id: string,
  change: (current: SavedServer | undefined) => SavedServer | undefined,
): Promise<Result<void>> {
  const put = async () => {
    const server = change(findServer(id))
    if (server) show(id, await writeServerRecord(server))
  }
  return attempt(() => queue(put))
}

/** `undefined` deletes an entry. A server that has been deleted gets no new secret. */
export function changeSecrets(id: string, changes: (current: Secrets) => Secrets): Promise<Result<void>> {
  const change = async () => {
    if (findServer(id)) await replaceSecrets(id, (current) => ({ ...current, ...changes(current) }))
  }
  return attempt(() => queue(change))
}

/** Secrets go before the record, so that a failure halfway leaves none that nothing points to. */
export function removeServer(id: string): Promise<Result<void>> {
  const remove = async () => {
    await replaceSecrets(id, () => ({}))
    await removeServerRecord(id)
    show(id)
    await deleteCache(id)
  }
  return attempt(() => queue(remove))
}
