import * as z from '@/lib/zod'
import { services } from '@/lib/services'
import { KEY_PREFIX, orStorageFailure, updateRecord, type RecordFormat } from './record'
import { savedServerIds } from './serverRecords'
import { clearSecrets } from './vault'

const MARKER = 'install'
const FORMAT: RecordFormat<true> = { label: 'the install marker', schema: z.literal(true) }

async function storedKeys(): Promise<string[]> {
  const keys = await orStorageFailure(services().plainStore.getAllKeys(), 'list its stored data')
  return keys.filter((key) => key.startsWith(KEY_PREFIX))
}

/**
 * iOS keeps the keychain when an app is deleted, but not its ordinary storage. So a marker that is certainly absent
 * means a new install, and any secrets are leftovers. A failed read throws before anything is cleared.
 */
export async function clearEarlierInstall(): Promise<void> {
  if ((await storedKeys()).includes(KEY_PREFIX + MARKER)) return
  await clearSecrets(await savedServerIds())
  await updateRecord(MARKER, FORMAT, () => true as const)
}

/** Deletes every secret, then every record and cache, readable or not. */
export async function clearThisInstall(): Promise<void> {
  await clearSecrets()
  const removals = (await storedKeys()).map((key) => services().plainStore.removeItem(key))
  await orStorageFailure(Promise.all(removals), 'delete all of its data')
}
