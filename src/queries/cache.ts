import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query'
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client'
import { pause } from '@/lib/deadline'
import { attempt } from '@/lib/failure'
import { services } from '@/lib/services'
import { KEY_PREFIX, orStorageFailure } from '@/lib/storage/record'

/** Raise it when the shape of anything cached changes. An older cache is dropped, and read from the server again. */
const CACHE_FORMAT = '1'
const WRITE_EVERY_MS = 2000
/** A reply is drawn before it is saved. */
const WRITE_AFTER_MS = 300
/** Android writes a larger row, but cannot read it back. */
const MAX_SAVED_BYTES = 2_000_000

interface Cache {
  client: QueryClient
  restored: Promise<unknown>
}

// Each server has a client and a storage key of its own, so that no reply can show under another server.
const caches = new Map<string, Cache>()
const keyOf = (serverId: string) => `${KEY_PREFIX}cache.${serverId}`

const isKept = (query: Query) => query.meta?.persist === true && query.state.data !== undefined

const byteCount = (text: string) => new TextEncoder().encode(text).length
const sizeOf = (query: object) => byteCount(JSON.stringify(query))

/** A list is kept even if its last refresh failed. That failure is not. If all do not fit, the largest go. */
function serialize(saved: PersistedClient): string {
  const queries = saved.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  }))
  const write = (kept: typeof queries): string => {
    const text = JSON.stringify({ ...saved, clientState: { mutations: [], queries: kept } })
    return byteCount(text) <= MAX_SAVED_BYTES ? text : write(kept.sort((a, b) => sizeOf(b) - sizeOf(a)).slice(1))
  }
  return write(queries)
}

function open(serverId: string): Cache {
  const known = caches.get(serverId)
  if (known) return known
  const { plainStore } = services()
  // The connection decides when the server can be asked, and when to ask again.
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, networkMode: 'always', gcTime: Infinity } },
  })
  const persister = createAsyncStoragePersister({
    key: keyOf(serverId),
    throttleTime: WRITE_EVERY_MS,
    serialize,
    storage: {
      getItem: (key) => plainStore.getItem(key),
      removeItem: (key) => plainStore.removeItem(key),
      // A write that was waiting its turn must not bring a deleted cache back.
      setItem: (key, value) => caches.get(serverId)?.client === client && plainStore.setItem(key, value),
    },
  })
  const options = { queryClient: client, persister, buster: CACHE_FORMAT }
  const restored = attempt(() => persistQueryClientRestore({ ...options, maxAge: Infinity }))
  const save = () => persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery: isKept } })

  // Most polls change nothing, and keep the same object: those cost no write.
  const written = new WeakMap<Query, unknown>()
  client.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'updated' || !isKept(query) || written.get(query) === query.state.data) return
    written.set(query, query.state.data)
    void Promise.all([restored, pause(WRITE_AFTER_MS)]).then(save)
  })
  caches.set(serverId, { client, restored })
  return { client, restored }
}

export const cacheOf = (serverId: string): QueryClient => open(serverId).client

export const restoreCache = (serverId: string): Promise<unknown> => open(serverId).restored

/** Saves a value that no query reads from the server. */
export function keepInCache(serverId: string, key: QueryKey, value: unknown): void {
  const client = cacheOf(serverId)
  client.setQueryDefaults(key, { meta: { persist: true } })
  client.setQueryData(key, value)
}

export function deleteCache(serverId: string): Promise<void> {
  const client = caches.get(serverId)?.client
  caches.delete(serverId)
  client?.clear()
  return orStorageFailure(services().plainStore.removeItem(keyOf(serverId)), "delete the server's cached data")
}
