import * as z from '@/lib/zod'
import { serverSchema } from '@/lib/serverSchema'
import type { CloudEntries, Deletion, SyncRecord } from '@/types/sync'

const FORMAT = 1

export const deletionSchema = z
  .object({ id: z.guid(), deletedAt: z.iso.datetime(), mergedInto: z.optional(z.guid()) })
  .check(z.refine(({ id, mergedInto }) => !mergedInto || mergedInto < id)) satisfies z.ZodMiniType<Deletion>

// Parsing drops every other field: this is the allow-list, for reading and for writing.
const recordSchema = z.union([
  z.object({ server: z.omit(serverSchema, { lastSeenAt: true, syncEnabled: true }) }),
  z.object({ deletion: deletionSchema }),
]) satisfies z.ZodMiniType<SyncRecord>

const envelopeSchema = z.object({ format: z.int().check(z.positive()) })

export interface Entry {
  name: string
  /** The server that it is about. */
  id: string
  text: string
  content: SyncRecord | 'newer' | 'damaged'
}

export const idOf = (record: SyncRecord): string => ('server' in record ? record.server : record.deletion).id

/** Equal records give equal text. */
export const encodeRecord = (record: SyncRecord): string =>
  JSON.stringify({ format: FORMAT, ...recordSchema.parse(record) })

function decodeRecord(id: string, text: string): Entry['content'] {
  try {
    const json: unknown = JSON.parse(text)
    if (envelopeSchema.parse(json).format > FORMAT) return 'newer'
    const record = recordSchema.parse(json)
    return idOf(record) === id ? record : 'damaged'
  } catch {
    return 'damaged'
  }
}

export function readEntries(entries: CloudEntries): Entry[] {
  return Object.entries(entries).map(([name, text]) => {
    const [id = name] = name.split('.')
    return { name, id, text, content: decodeRecord(id, text) }
  })
}

/**
 * Each version gets a name of its own, within iCloud's 64 bytes. Neither store can write conditionally, and Drive lets
 * two files share a name, so two devices that wrote to one name at once would lose or hide a version.
 */
export const toEntries = (records: SyncRecord[]): CloudEntries =>
  Object.fromEntries(
    records.map((record) => [`${idOf(record)}.${crypto.randomUUID().slice(-12)}`, encodeRecord(record)]),
  )
