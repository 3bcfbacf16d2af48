import { create } from 'zustand'
import { attempt } from '@/lib/failure'

interface StorageState {
  /** What could not be read from this device's storage, as sentences for the owner. */
  problems: string[]
}

export const useStorageStore = create<StorageState>(() => ({ problems: [] }))

/** The value read, or undefined once the failure has been put before the owner. */
export async function readOrReport<T>(read: () => Promise<T>): Promise<T | undefined> {
  const result = await attempt(read)
  if (result.ok) return result.value
  useStorageStore.setState(({ problems }) => ({ problems: [...new Set([...problems, result.failure.message])] }))
  return undefined
}
