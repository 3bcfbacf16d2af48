import { editTime, putServer } from './serversStore'
import { toastFailure } from './toastStore'

/** Saves this order. A server that keeps its place is not edited. */
export async function saveServerOrder(ids: string[]): Promise<void> {
  for (const [sortOrder, id] of ids.entries()) {
    const saved = await putServer(id, (server) =>
      server && server.sortOrder !== sortOrder ? { ...server, sortOrder, updatedAt: editTime(server) } : undefined,
    )
    if (!toastFailure(saved).ok) return
  }
}
