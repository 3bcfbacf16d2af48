import * as z from '@/lib/zod'
import { fail } from '@/lib/failure'
import { inTurn } from '@/lib/inTurn'
import { services } from '@/lib/services'

/** Every key that Belfry stores starts with this. */
export const KEY_PREFIX = 'belfry.'

export interface RecordFormat<T> {
  /** What it holds, for messages: "the settings". */
  label: string
  schema: z.ZodMiniType<T>
  /** Step n turns format n + 1 into n + 2, so the current format is one more than their number. */
  migrations?: ((old: unknown) => unknown)[]
}

const envelopeSchema = z.object({ version: z.int().check(z.positive()), data: z.unknown() })
const writeInTurn = inTurn()

function decode<T>(text: string, { schema, migrations = [] }: RecordFormat<T>): T | undefined {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text))
    if (version > migrations.length + 1) return undefined
    return schema.parse(migrations.slice(version - 1).reduce((value, step) => step(value), data))
  } catch {
    return undefined
  }
}

/** Replaces the store's own error, which may quote a key or a value. */
export function orStorageFailure<T>(work: Promise<T>, doing: string): Promise<T> {
  return work.catch(() => fail({ kind: 'storage' }, `Belfry could not ${doing}. This device's storage may be full.`))
}

/** Undefined when there is no such record. One that cannot be read is a failure, and stays where it is. */
export async function readRecord<T>(name: string, format: RecordFormat<T>): Promise<T | undefined> {
  const unreadable = () => fail({ kind: 'storage' }, `Belfry could not read ${format.label}. Nothing was deleted.`)
  const text = await services()
    .plainStore.getItem(KEY_PREFIX + name)
    .catch(unreadable)
  return text === null ? undefined : (decode(text, format) ?? unreadable())
}

/** Reads, changes and writes. Text that cannot be read is first copied aside, under `belfry.unreadable.`. */
export function updateRecord<T>(name: string, format: RecordFormat<T>, change: (current?: T) => T): Promise<T> {
  const write = async () => {
    const store = services().plainStore
    const text = await store.getItem(KEY_PREFIX + name)
    const current = text === null ? undefined : decode(text, format)
    if (text !== null && current === undefined) {
      await store.setItem(`${KEY_PREFIX}unreadable.${name}.${Date.now()}`, text)
    }
    const data = format.schema.parse(change(current))
    await store.setItem(KEY_PREFIX + name, JSON.stringify({ version: (format.migrations?.length ?? 0) + 1, data }))
    return data
  }
  return orStorageFailure(writeInTurn(write), `save ${format.label}`)
}

export function removeRecord(name: string, format: RecordFormat<unknown>): Promise<void> {
  const remove = () => services().plainStore.removeItem(KEY_PREFIX + name)
  return orStorageFailure(writeInTurn(remove), `delete ${format.label}`)
}
