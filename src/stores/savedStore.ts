import { create, type StoreApi, type UseBoundStore } from 'zustand'
import { attempt } from '@/lib/failure'
import { readRecord, updateRecord, type RecordFormat } from '@/lib/storage/record'
import type { Result } from '@/types/result'
import { readOrReport } from './storageStore'
import { toastFailure } from './toastStore'

type SavedStore<T> = UseBoundStore<StoreApi<T>> & {
  /** Shows at once. If it cannot be saved, it is taken back and the owner is told. */
  change(patch: Partial<T>): Promise<Result<unknown>>
  load(): Promise<void>
}

/** A store that is kept on the device as one versioned record. List it in `loadSavedStores`. */
export function createSavedStore<T extends object>(
  name: string,
  format: RecordFormat<T>,
  defaults: T,
  ifUnreadable = defaults,
): SavedStore<T> {
  const useStore = create<T>(() => defaults)
  let saved = defaults
  let writesUnderWay = 0

  const load = async () => {
    saved = (await readOrReport(async () => (await readRecord(name, format)) ?? defaults)) ?? ifUnreadable
    useStore.setState(saved, true)
  }

  const change = async (patch: Partial<T>) => {
    useStore.setState(patch)
    writesUnderWay++
    const result = await attempt(() => updateRecord(name, format, (current) => ({ ...(current ?? saved), ...patch })))
    if (result.ok) saved = result.value
    if (--writesUnderWay === 0) useStore.setState(saved, true)
    return toastFailure(result)
  }
  return Object.assign(useStore, { change, load })
}
