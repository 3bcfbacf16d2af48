import { savedServerSchema } from '@/lib/serverSchema'
import { services } from '@/lib/services'
import type { SavedServer } from '@/types/server'
import { KEY_PREFIX, orStorageFailure, readRecord, removeRecord, updateRecord, type RecordFormat } from './record'

// One record for each server, so that a damaged one costs no other.
const NAME_PREFIX = 'server.'
const FORMAT: RecordFormat<SavedServer> = { label: 'a saved server', schema: savedServerSchema }

export async function savedServerIds(): Promise<string[]> {
  const prefix = KEY_PREFIX + NAME_PREFIX
  const keys = await orStorageFailure(services().plainStore.getAllKeys(), 'list the saved servers')
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length))
}

export const readServerRecord = (id: string) => readRecord(NAME_PREFIX + id, FORMAT)

export const writeServerRecord = (server: SavedServer) => updateRecord(NAME_PREFIX + server.id, FORMAT, () => server)

export const removeServerRecord = (id: string) => removeRecord(NAME_PREFIX + id, FORMAT)
