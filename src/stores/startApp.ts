import { provideServices } from '@/lib/services'
import { clearEarlierInstall } from '@/lib/storage/install'
import { onSecretsChange } from '@/lib/storage/vault'
import { readStoredLedger } from '@/lib/sync/ledger'
import type { Unsubscribe } from '@/types/net'
import type { Services } from '@/types/services'
import { askForKeyIfRefused, connections, followServers, showLastKnown } from './connectionStore'
import { loadSavedStores } from './loadSavedStores'
import { keepLocked } from './lockStore'
import { loadServers, useServersStore } from './serversStore'
import { useActiveServerStore, useSessionStore } from './sessionStore'
import { useSettingsStore } from './settingsStore'
import { readOrReport } from './storageStore'
import { keepInSync } from './syncStore'

/** Reads what is stored, then keeps the connections in step with the servers, the network and the foreground. */
export async function startApp(services: Services): Promise<Unsubscribe> {
  provideServices(services)
  const stores = [useServersStore, useActiveServerStore, useSessionStore]
  const { getState: settings } = useSettingsStore
  const pollSeconds = () => settings().pollSeconds
  await Promise.all([readOrReport(clearEarlierInstall), loadServers(), loadSavedStores()])
  void readOrReport(readStoredLedger)

  let liveId: string | undefined
  const reconcile = () => {
    followServers(useServersStore.getState().servers, pollSeconds)
    const { foreground } = useSessionStore.getState()
    const wanted = foreground ? connections.get(useActiveServerStore.getState().serverId ?? '') : undefined
    if (!foreground) connections.forEach((connection) => connection.rest())
    if (wanted?.serverId === liveId) return
    connections.get(liveId ?? '')?.rest()
    liveId = wanted?.serverId
    wanted?.start()
    if (liveId) void showLastKnown(liveId)
  }

  const stops = [
    ...stores.map((store) => store.subscribe(reconcile)),
    useActiveServerStore.subscribe((now, before) => now.serverId !== before.serverId && askForKeyIfRefused()),
    services.network.onChange(() => connections.forEach((connection) => connection.reconnect())),
    onSecretsChange((serverId, names) => void connections.get(serverId)?.secretsChanged(names)),
    keepLocked(),
    keepInSync(),
  ]
  useSessionStore.setState({ ready: true })
  return () => {
    stops.forEach((stop) => stop())
    followServers([], pollSeconds)
  }
}
