import * as z from '@/lib/zod'
import { unwrap } from '@/lib/failure'
import { createSavedStore } from './savedStore'

/** Container names, by server id. Names, because an update gives a container a new id. */
export const useFavouritesStore = createSavedStore<Record<string, string[] | undefined>>(
  'favourites',
  { label: 'the favourite containers', schema: z.record(z.string(), z.optional(z.array(z.string()))) },
  {},
)

export function toggleFavourite(serverId: string, name: string): void {
  const names = useFavouritesStore.getState()[serverId] ?? []
  const others = names.filter((other) => other !== name)
  void useFavouritesStore.change({ [serverId]: names.includes(name) ? others : [...others, name] })
}

export async function forgetFavourites(serverId: string): Promise<void> {
  if (useFavouritesStore.getState()[serverId]) unwrap(await useFavouritesStore.change({ [serverId]: undefined }))
}
