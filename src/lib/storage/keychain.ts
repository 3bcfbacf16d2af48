import * as z from '@/lib/zod'
import { attempt } from '@/lib/failure'
import { services } from '@/lib/services'
import { KEY_PREFIX, orStorageFailure } from './record'

/** An item that is there, and will never be readable. */
export const DAMAGED = Symbol('damaged')

const PROBE_KEY = `${KEY_PREFIX}probe`
const indexSchema = z.object({ version: z.literal(1), data: z.array(z.string()) })

/** Rejects when the whole store is failing, as iOS's does while the phone is locked. That says nothing of the item. */
export function readItem(name: string): Promise<string | null | typeof DAMAGED> {
  const { secureStore } = services()
  const read = () => secureStore.getItem(KEY_PREFIX + name)
  const readOnceStoreWorks = async () => {
    await secureStore.setItem(PROBE_KEY, 'probe')
    await secureStore.getItem(PROBE_KEY).finally(() => secureStore.removeItem(PROBE_KEY))
    return read().catch((): typeof DAMAGED => DAMAGED)
  }
  return orStorageFailure(read().catch(readOnceStoreWorks), 'read the saved credentials')
}

/** `undefined` deletes the item. */
export function writeItem(name: string, value: string | undefined): Promise<void> {
  const { secureStore } = services()
  const key = KEY_PREFIX + name
  const work = value === undefined ? secureStore.removeItem(key) : secureStore.setItem(key, value)
  return orStorageFailure(work, 'change the saved credentials')
}

// The secure store cannot list its keys, so a lost index would strand secrets for good. Each is kept twice.
const spareOf = (name: string) => `spare.${name}`

async function readCopy(name: string): Promise<string[] | null | typeof DAMAGED> {
  const text = await readItem(name)
  if (typeof text !== 'string') return text
  const index = await attempt(() => indexSchema.parse(JSON.parse(text)).data)
  return index.ok ? index.value : DAMAGED
}

/** Undefined if neither copy is readable. */
export async function readIndex(name: string): Promise<string[] | undefined> {
  const index = await readCopy(name)
  if (index !== DAMAGED) return index ?? []
  const spare = await readCopy(spareOf(name))
  return Array.isArray(spare) ? spare : undefined
}

export async function writeIndex(name: string, entries: string[]): Promise<void> {
  const text = entries.length > 0 ? JSON.stringify({ version: 1, data: [...new Set(entries)] }) : undefined
  await writeItem(spareOf(name), text)
  await writeItem(name, text)
}
