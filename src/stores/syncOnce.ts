import { DEFAULT_SSH_PORT } from '@/lib/address'
import { unwrap } from '@/lib/failure'
import { savedServerIds } from '@/lib/storage/serverRecords'
import { changeLedger, EMPTY_LEDGER, readLedger } from '@/lib/sync/ledger'
import { planSync, type SyncPlan } from '@/lib/sync/plan'
import { toEntries } from '@/lib/sync/records'
import type { CloudEntries, ServerSync } from '@/types/sync'
import { absorb } from './mergeServers'
import { changeServers, findServer, useServersStore, type ServerWriter } from './serversStore'
import { useSettingsStore } from './settingsStore'

async function takeIn(cloud: CloudEntries, writer: ServerWriter): Promise<SyncPlan> {
  const plan = planSync(useServersStore.getState().servers, (await readLedger()) ?? EMPTY_LEDGER, cloud)
  await changeLedger({ deletions: plan.deletions })
  const savedIds = await savedServerIds()
  for (const server of plan.adopt) {
    const own = findServer(server.id)
    // A record that could not be read at launch is not ours to overwrite.
    if (!own && savedIds.includes(server.id)) continue
    const { sshPort = DEFAULT_SSH_PORT, away, lastSeenAt } = own ?? {}
    await writer.put({ ...server, syncEnabled: true, sshPort, away, lastSeenAt })
  }
  for (const { id, heirId } of plan.remove) {
    const [heir, copy] = [findServer(heirId), findServer(id)]
    if (!heirId) await writer.forget(id)
    else if (heir && copy) await absorb(writer, [heir, copy])
  }
  return plan
}

/** Does nothing if sync has been switched off meanwhile, as "Delete all local data" does. */
const whileSyncIsOn = async <T>(job: (writer: ServerWriter) => Promise<T>) =>
  unwrap(await changeServers(async (writer) => (useSettingsStore.getState().syncEnabled ? job(writer) : undefined)))

/** Reads the cloud, brings this device into step with it, and writes back what it lacks. */
export async function syncOnce(sync: ServerSync): Promise<SyncPlan['skipped'] | undefined> {
  const cloud = await sync.pull()
  const plan = await whileSyncIsOn((writer) => takeIn(cloud, writer))
  if (!plan) return undefined
  if (plan.upload.length + plan.prune.length > 0) await sync.push(toEntries(plan.upload), plan.prune)
  await whileSyncIsOn(() => changeLedger({ lastSyncAt: new Date().toISOString() }))
  return plan.skipped
}
