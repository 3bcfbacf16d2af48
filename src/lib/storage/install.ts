import * as z from 'zod/mini'
import { readRecord, updateRecord, type RecordFormat } from './record'
import { savedServerIds } from './serverRecords'
import { clearSecrets } from './vault'

const MARKER = 'install'
const FORMAT: RecordFormat<true> = { label: 'the install marker', schema: z.literal(true) }

/**
 * iOS keeps the keychain when an app is deleted, but not its ordinary storage. So a marker that is certainly absent
 * means a new install, and any secrets are leftovers. A failed read throws before anything is cleared.
 */
export async function clearEarlierInstall(): Promise<void> {
  if (await readRecord(MARKER, FORMAT)) return
  await clearSecrets(await savedServerIds())
  await updateRecord(MARKER, FORMAT, () => true as const)
}
