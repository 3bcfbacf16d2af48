import type { QueryKey } from '@tanstack/react-query'
import { attempt, unwrap } from '@/lib/failure'
import { callServer, connectionStateOf } from '@/stores/connectionStore'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import { cacheOf } from './cache'

const UNSAVED_GC_MS = 5 * 60_000

/** One thing to read from a server. Belfry repeats it by itself, so it must never wake a disk. */
export interface ServerQuery<T> {
  key: QueryKey
  /**
   * `T` is plain JSON and never undefined: use null for "there is none". The Dashboard's queries wrap their function in
   * an arrow, so that its module is loaded at the first read and not at launch.
   */
  read(link: ServerLink): Promise<Result<T>>
  /** While a screen shows it: `true` for every `pollSeconds`, or a number of milliseconds for no more often than that. */
  poll?: boolean | number
  staleMs?: number
  /** Kept on the device for offline use. It must hold no secret. */
  persist?: boolean
  /** Not asked for without SSH. */
  needsSsh?: boolean
}

export function queryOptionsFor<T>(serverId: string, { key, read, staleMs = 1000, persist }: ServerQuery<T>) {
  return {
    queryKey: key,
    queryFn: async () => unwrap(await callServer(serverId, read)),
    staleTime: staleMs,
    gcTime: persist ? Infinity : UNSAVED_GC_MS,
    meta: { persist },
  }
}

/** Reads through the cache, outside a screen. */
export function fetchServerQuery<T>(serverId: string, query: ServerQuery<T>): Promise<Result<T>> {
  return attempt(() => cacheOf(serverId).fetchQuery(queryOptionsFor(serverId, query)))
}

/** Drops what no screen is showing, provided that it can be read again. */
export function forgetIdleReads(serverId: string): void {
  if (!connectionStateOf(serverId).answering) return
  cacheOf(serverId).removeQueries({
    type: 'inactive',
    fetchStatus: 'idle',
    predicate: ({ options }) => typeof options.queryFn === 'function',
  })
}
