import * as z from '@/lib/zod'
import { readRecord, updateRecord, type RecordFormat } from '@/lib/storage/record'
import type { Server } from '@/types/server'
import type { Deletion, SyncLedger } from '@/types/sync'
import { deletionSchema } from './records'
import { newestDeletion, timeAfter } from './versions'

const NAME = 'sync'
export const EMPTY_LEDGER: SyncLedger = { deletions: [], hidden: [] }
const FORMAT: RecordFormat<SyncLedger> = {
  label: 'the sync history',
  schema: z.object({
    deletions: z.array(deletionSchema),
    hidden: z.array(deletionSchema),
    lastSyncAt: z.optional(z.iso.datetime()),
  }),
}

export const changeLedger = (patch: Partial<SyncLedger>): Promise<SyncLedger> =>
  updateRecord(NAME, FORMAT, (current = EMPTY_LEDGER) => ({ ...current, ...patch }))

/** Fails if it is damaged. */
export const readStoredLedger = (): Promise<SyncLedger | undefined> => readRecord(NAME, FORMAT)

/** Undefined if sync has never been on here. A damaged one is set aside, and the cloud fills a new one. */
export const readLedger = (): Promise<SyncLedger | undefined> => readStoredLedger().catch(() => changeLedger({}))

/** The copies that were merged into a server go with it. */
function withoutMergesInto(id: string, deletions: Deletion[]): Deletion[] {
  const leadsThere = (deletion?: Deletion): boolean =>
    !!deletion?.mergedInto && (deletion.mergedInto === id || leadsThere(newestDeletion(deletions, deletion.mergedInto)))
  return deletions.map((deletion) => (leadsThere(deletion) ? { ...deletion, mergedInto: undefined } : deletion))
}

/** Notes the owner's deletion, for the next sync to pass on. A device that has never synced has nothing to take back. */
export async function recordDeletion(server: Server, mergedInto?: string): Promise<void> {
  const ledger = await readLedger()
  if (!ledger) return
  const { id } = server
  const list = server.syncEnabled ? 'deletions' : 'hidden'
  const deletedAt = timeAfter(server.createdAt, server.updatedAt, newestDeletion(ledger[list], id)?.deletedAt)
  const others = ledger[list].filter((deletion) => deletion.id !== id)
  await changeLedger({
    [list]: [...(mergedInto ? others : withoutMergesInto(id, others)), { id, deletedAt, mergedInto }],
  })
}

/** A server that is imported, merged or put back in sync is created anew, so that no deletion made so far covers it. */
export async function outliveDeletions<T extends Server>(server: T): Promise<T> {
  const { deletions, hidden } = (await readLedger()) ?? EMPTY_LEDGER
  const deletion = newestDeletion([...deletions, ...hidden], server.id)
  return { ...server, createdAt: timeAfter(server.createdAt, deletion?.deletedAt) }
}
