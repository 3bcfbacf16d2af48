import { readSecrets, replaceSecrets } from '@/lib/storage/vault'
import { outliveDeletions, recordDeletion } from '@/lib/sync/ledger'
import { findTwins, inheritDetails, inheritSecrets } from '@/lib/sync/twins'
import type { Result } from '@/types/result'
import type { SavedServer } from '@/types/server'
import type { Twins } from '@/types/sync'
import { useFavouritesStore } from './favouritesStore'
import { changeServers, editTime, findServer, type ServerWriter } from './serversStore'
import { selectServer, useActiveServerStore } from './sessionStore'

const apiKeyOf = async (server: SavedServer) => (await readSecrets(server.id)).apiKey

/** Two records that hold different keys here are meant to be two: a read-only login, or another house's 192.168.1.2. */
export async function findMergeable(servers: SavedServer[]): Promise<Twins | undefined> {
  for (const twins of findTwins(servers)) {
    const [first, second] = await Promise.all(twins.map(apiKeyOf))
    if (!first || !second || first === second) return twins
  }
}

/** Hands all that this device holds of the copy to the heir, and only then deletes the copy. */
export async function absorb({ put, forget }: ServerWriter, twins: Twins): Promise<void> {
  const [heir, copy] = twins
  const ofCopy = await readSecrets(copy.id)
  await replaceSecrets(heir.id, (ofHeir) => inheritSecrets(twins, ofHeir, ofCopy))
  await put(inheritDetails(twins))
  const favourites = useFavouritesStore.getState()
  if (favourites[copy.id]) {
    await useFavouritesStore.change({ [heir.id]: [...new Set(twins.flatMap(({ id }) => favourites[id] ?? []))] })
  }
  if (useActiveServerStore.getState().serverId === copy.id) await selectServer(heir.id)
  await forget(copy.id)
}

/** The owner's Merge. Sync passes it on, and each device keeps its own secrets. */
export function mergeServers(heirId: string, copyId: string): Promise<Result<void>> {
  return changeServers(async (writer) => {
    const [before, copy] = [findServer(heirId), findServer(copyId)]
    if (!before || !copy) return
    const [inUse, other] = (await apiKeyOf(before)) ? [before, copy] : [copy, before]
    const edit = { name: inUse.name, sshUser: inUse.sshUser ?? other.sshUser, updatedAt: editTime(before) }
    const heir = await outliveDeletions({ ...before, ...edit })
    await recordDeletion(copy, heir.id)
    await absorb(writer, [heir, copy])
  })
}
