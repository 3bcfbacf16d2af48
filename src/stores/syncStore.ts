import { create } from 'zustand'
import { attempt, fail } from '@/lib/failure'
import { inTurn } from '@/lib/inTurn'
import { services } from '@/lib/services'
import { changeLedger, readLedger } from '@/lib/sync/ledger'
import type { SyncPlan } from '@/lib/sync/plan'
import type { Unsubscribe } from '@/types/net'
import type { Failure } from '@/types/result'
import { useServersStore } from './serversStore'
import { useSessionStore } from './sessionStore'
import { useSettingsStore } from './settingsStore'
import { readOrReport } from './storageStore'

/** The first screen and the server's own requests go first. */
const LAUNCH_DELAY_MS = 1500
/** A reorder or an import changes several servers in a row. */
const SETTLE_MS = 300
/** Drive announces no changes, and a failed sync needs another try. */
const REPEAT_MS = 60_000

export interface SyncState {
  busy: boolean
  lastSyncAt?: string
  /** Why the last try failed. */
  failure?: Failure
  skipped?: SyncPlan['skipped']
}

export const useSyncStore = create<SyncState>(() => ({ busy: false }))

const queue = inTurn()
let timer: ReturnType<typeof setTimeout> | undefined
let stopListening: Unsubscribe | undefined

const isOn = () => useSettingsStore.getState().syncEnabled

function syncIn(ms: number): void {
  clearTimeout(timer)
  if (isOn() && useSessionStore.getState().foreground) timer = setTimeout(() => void run(false), ms)
}

function run(signIn: boolean): Promise<void> {
  const work = async () => {
    const { cloud, network } = services()
    if (!(await network.current()).connected) {
      fail({ kind: 'unreachable', reason: 'noNetwork' }, 'Offline. Sync resumes when there is a network.')
    }
    const [sync, { syncOnce }] = await Promise.all([cloud.open(), import('./syncOnce')])
    stopListening ??= sync.onChange?.(() => syncIn(SETTLE_MS))
    if (signIn) await sync.signIn?.()
    return syncOnce(sync)
  }
  return queue(async () => {
    if (!isOn()) return
    useSyncStore.setState({ busy: true })
    const result = await attempt(work)
    const ledger = await attempt(readLedger)
    useSyncStore.setState({
      busy: false,
      ...(ledger.ok && { lastSyncAt: ledger.value?.lastSyncAt }),
      ...(result.ok ? { failure: undefined, skipped: result.value } : { failure: result.failure }),
    })
  })
}

/** The owner asks, so the sign-in screen may show. */
export const syncNow = (): Promise<void> => run(useSyncStore.getState().failure?.kind === 'auth')

/** Signing out lets the owner choose another account next time. It deletes nothing, here or in the cloud. */
export function leaveCloud(): Promise<void> {
  return queue(async () => {
    await attempt(async () => (await services().cloud.open()).signOut?.())
    useSyncStore.setState({ busy: false }, true)
  })
}

export async function switchSync(syncEnabled: boolean): Promise<void> {
  const saved = await useSettingsStore.change({ syncEnabled })
  if (!saved.ok) return
  if (!syncEnabled) return leaveCloud()
  // From now on deletions are noted, even if the first sync is a long time coming.
  await attempt(() => changeLedger({}))
  return run(true)
}

/** If so, a deletion made while sync is off reaches the other devices once it is on again. */
export const wasEverSynced = async (): Promise<boolean> => !!(await readOrReport(readLedger))

/** `lastSeenAt` is no part of this, so it starts no sync. */
const versionsOf = ({ servers }: ReturnType<typeof useServersStore.getState>) =>
  servers.map(({ id, updatedAt }) => id + updatedAt).join()

/** While sync is on and Belfry is in front: syncs after each edit, on a new network, and once a minute. */
export function keepInSync(): Unsubscribe {
  const soon = () => syncIn(SETTLE_MS)
  const repeat = setInterval(soon, REPEAT_MS)
  const stops = [
    useServersStore.subscribe((now, before) => versionsOf(now) !== versionsOf(before) && soon()),
    useSessionStore.subscribe((now, before) => now.foreground && !before.foreground && soon()),
    services().network.onChange(soon),
  ]
  syncIn(LAUNCH_DELAY_MS)
  return () => {
    stops.forEach((stop) => stop())
    clearInterval(repeat)
    clearTimeout(timer)
    stopListening?.()
    stopListening = undefined
  }
}
