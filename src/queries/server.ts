import { createContext, use } from 'react'
import { featuresOf, type Features } from '@/lib/features'
import { connections, connectionStateOf, useConnectionStore } from '@/stores/connectionStore'
import { findServer, useServersStore } from '@/stores/serversStore'
import type { ConnectionState, ServerLink } from '@/types/link'
import type { SavedServer } from '@/types/server'

/** The server that everything below is about. Give it the id as its `key` too, so that no state crosses a switch. */
export const ServerScope = createContext<string | undefined>(undefined)

export function useServerId(): string {
  const serverId = use(ServerScope)
  if (!serverId) throw new Error('This part must be inside a ServerScope.')
  return serverId
}

export function useServer(): SavedServer | undefined {
  const serverId = useServerId()
  return useServersStore((state) => findServer(serverId, state))
}

export function useConnection<T>(select: (state: ConnectionState) => T): T {
  const serverId = useServerId()
  return useConnectionStore((states) => select(connectionStateOf(serverId, states)))
}

/** False while what is on screen comes from the cache: grey it, and disable every action. */
export const useAnswering = (): boolean => useConnection((state) => state.answering)

export const useHasSsh = (): boolean => useConnection((state) => state.ssh === 'ready')

/** Undefined until the server has told its API version. */
export const useFeatures = (): Features | undefined =>
  useConnection(({ apiVersion }) => (apiVersion ? featuresOf(apiVersion) : undefined))

/** For hooks that follow a stream. Reads go through `useServerQuery`, and changes through `runAction`. */
export const useLink = (): ServerLink | undefined => connections.get(useServerId())
