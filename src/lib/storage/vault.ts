import * as z from 'zod/mini'
import { inTurn } from '@/lib/inTurn'
import { services } from '@/lib/services'
import type { Unsubscribe } from '@/types/net'
import type { SecretName, Secrets } from '@/types/server'
import { KEY_PREFIX, orStorageFailure, readRecord, removeRecord, updateRecord, type RecordFormat } from './record'

// The secure store cannot list its keys, so it holds an index of servers and one of names for each server.
// A name enters its index before the secret is written and leaves it after the secret is deleted: none is orphaned.
const INDEX: RecordFormat<string[]> = {
  label: 'the saved credentials',
  schema: z.array(z.string()),
  store: 'secureStore',
}
const SERVERS_INDEX = 'index'
const namesIndex = (serverId: string) => `index.${serverId}`

const escapeCharacter = (character: string) => `_${character.charCodeAt(0).toString(16)}_`
const keyOf = (serverId: string, name: string) =>
  `${KEY_PREFIX}secret.${serverId}.${name.replace(/[^A-Za-z0-9.-]/g, escapeCharacter)}`

type Listener = (serverId: string, changed: SecretName[]) => void

const queue = inTurn()
const loaded = new Map<string, Secrets>()
const listeners = new Set<Listener>()

const readIndex = async (index: string) => (await readRecord(index, INDEX)) ?? []

async function writeIndex(index: string, entries: string[]): Promise<void> {
  if (entries.length === 0) await removeRecord(index, INDEX)
  else await updateRecord(index, INDEX, () => [...new Set(entries)])
}

async function load(serverId: string): Promise<Secrets> {
  const known = loaded.get(serverId)
  if (known) return known
  const read = async (name: string) => [name, await services().secureStore.getItem(keyOf(serverId, name))]
  const names = await readIndex(namesIndex(serverId))
  const entries = await orStorageFailure(Promise.all(names.map(read)), `read ${INDEX.label}`)
  const secrets = Object.fromEntries(entries.filter(([, value]) => value !== null))
  loaded.set(serverId, secrets)
  return secrets
}

async function write(serverId: string, before: Secrets, after: Secrets): Promise<void> {
  const { secureStore } = services()
  const names = Object.keys({ ...before, ...after }) as SecretName[]
  const changed = names.filter((name) => before[name] !== after[name])
  const kept = names.filter((name) => after[name] !== undefined)
  if (changed.length === 0 && kept.length > 0) return
  loaded.delete(serverId)
  try {
    const others = (await readIndex(SERVERS_INDEX)).filter((id) => id !== serverId)
    if (kept.length > 0) {
      await writeIndex(SERVERS_INDEX, [...others, serverId])
      await writeIndex(namesIndex(serverId), names)
    }
    for (const name of changed) {
      const [key, value] = [keyOf(serverId, name), after[name]]
      const work = value === undefined ? secureStore.removeItem(key) : secureStore.setItem(key, value)
      await orStorageFailure(work, `change ${INDEX.label}`)
    }
    await writeIndex(namesIndex(serverId), kept)
    if (kept.length === 0) await writeIndex(SERVERS_INDEX, others)
  } finally {
    listeners.forEach((listener) => listener(serverId, changed))
  }
}

export const readSecrets = (serverId: string): Promise<Secrets> => queue(() => load(serverId))

/** Replaces a server's secrets with what `change` makes of them, and gives back what they were. */
export function replaceSecrets(serverId: string, change: (current: Secrets) => Secrets): Promise<Secrets> {
  return queue(async () => {
    const before = await load(serverId)
    await write(serverId, before, change(before))
    return before
  })
}

/** Deletes the secrets of every server but those to keep. */
export async function clearSecrets(keep: readonly string[] = []): Promise<void> {
  const serverIds = await queue(() => readIndex(SERVERS_INDEX))
  for (const serverId of serverIds) if (!keep.includes(serverId)) await replaceSecrets(serverId, () => ({}))
}

export function onSecretsChange(listener: Listener): Unsubscribe {
  listeners.add(listener)
  return () => listeners.delete(listener)
}
