import { findServer, useServersStore } from '@/stores/serversStore'
import { useActiveServerStore } from '@/stores/sessionStore'

/** Undefined if none has been chosen, or if it has been deleted. */
export function useActiveServerId(): string | undefined {
  const serverId = useActiveServerStore((state) => state.serverId)
  return useServersStore((state) => findServer(serverId, state)?.id)
}
