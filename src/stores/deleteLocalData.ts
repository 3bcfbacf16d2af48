import { services } from '@/lib/services'
import { clearThisInstall } from '@/lib/storage/install'
import { orStorageFailure } from '@/lib/storage/record'
import { savedServerIds } from '@/lib/storage/serverRecords'
import type { Result } from '@/types/result'
import { loadSavedStores } from './loadSavedStores'
import { closeServerForm } from './serverFormStore'
import { changeServers } from './serversStore'
import { useSettingsStore } from './settingsStore'
import { useStorageStore } from './storageStore'
import { leaveCloud } from './syncStore'

/** Leaves Belfry as newly installed. It writes no tombstone, so the cloud and other devices keep their servers. */
export function deleteLocalData(): Promise<Result<void>> {
  return changeServers(async ({ forget }) => {
    // This opens the app lock to anyone, and behind it may be a form with secrets typed in.
    closeServerForm()
    if (useSettingsStore.getState().syncEnabled) {
      useSettingsStore.setState({ syncEnabled: false })
      void leaveCloud()
    }
    for (const id of await savedServerIds()) await forget(id)
    await clearThisInstall()
    useStorageStore.setState({ problems: [] })
    await loadSavedStores()
    await orStorageFailure(services().files.clear(), 'delete its copy of the last export')
  })
}
