import type { CloudKVExternalChangeEvent, CloudKVStorage, CloudStorage } from 'react-native-cloud-storage'
import * as z from '@/lib/zod'
import { fail, FailureError } from '@/lib/failure'
import type { ServerSync } from '@/types/sync'

const quotaErrorSchema = z.object({ code: z.literal('ERR_KV_QUOTA_EXCEEDED') })

const failAsFull = () => fail({ kind: 'refusal' }, "Belfry's share of iCloud is full.")

function explain(error: unknown): never {
  if (error instanceof FailureError) throw error
  if (quotaErrorSchema.safeParse(error).success) failAsFull()
  fail({ kind: 'unreachable', reason: 'other' }, 'iCloud could not be reached.')
}

/** iCloud's key-value store. The system keeps a copy on the device, and moves the changes in its own time. */
export function createICloudSync(store: CloudKVStorage, account: CloudStorage): ServerSync {
  let overQuota = false

  const pull = async () => {
    // NSUbiquitousKeyValueStore's synchronize() is false in a build without the entitlement.
    if (!(await store.sync())) fail({ kind: 'refusal' }, 'iCloud sync is not configured in this build.')
    if (!(await account.isCloudAvailable())) {
      fail({ kind: 'refusal' }, "Signed out. Sign in to iCloud and turn on iCloud Drive in this device's settings.")
    }
    if (overQuota) {
      overQuota = false
      failAsFull()
    }
    return store.getAllItems()
  }

  return {
    pull: () => pull().catch(explain),
    push: (added, removed) =>
      store
        .multiSet(Object.entries(added))
        .then(() => store.multiRemove(removed))
        .catch(explain),
    onChange(listener) {
      const hear = ({ reason }: CloudKVExternalChangeEvent) => {
        overQuota = reason === 'quota_violation'
        listener()
      }
      store.subscribeToExternalChanges(hear)
      return () => store.unsubscribeFromExternalChanges(hear)
    },
  }
}
