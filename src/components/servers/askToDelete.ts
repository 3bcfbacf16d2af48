import { confirm } from '@/stores/confirmStore'
import { removeServer } from '@/stores/serversStore'
import { wasEverSynced } from '@/stores/syncStore'
import { toastFailure } from '@/stores/toastStore'
import type { SavedServer } from '@/types/server'

/** True once the owner has agreed and the server is gone. */
export async function askToDelete({ id, name, syncEnabled }: SavedServer): Promise<boolean> {
  const isSynced = syncEnabled && (await wasEverSynced())
  const reach = isSynced ? 'this device, and sync removes it from your other devices' : 'this device'
  const agreed = await confirm({
    title: `Delete “${name}”?`,
    message: `Its API key, passwords and cached data are removed from ${reach}. Nothing changes on the server itself.`,
    confirmLabel: 'Delete',
    destructive: true,
  })
  return agreed && toastFailure(await removeServer(id)).ok
}
