import { attempt } from '@/lib/failure'
import { inTurn } from '@/lib/inTurn'
import type { Unsubscribe } from '@/types/net'
import type { SecretName, Secrets } from '@/types/server'
import { readIndex, readItem, writeIndex, writeItem } from './keychain'

// The secure store holds an index of servers, and one of names for each server.
// A name enters its index before the secret is written and leaves it after the secret is deleted: none is orphaned.
const SERVERS_INDEX = 'index'
const namesIndex = (serverId: string) => `index.${serverId}`
/** What can still be found once an index is lost. */
const FIXED_NAMES: SecretName[] = ['apiKey', 'sshPassword', 'sshKey']

const escapeCharacter = (character: string) => `_${character.charCodeAt(0).toString(16)}_`
const itemOf = (serverId: string, name: string) =>
  `secret.${serverId}.${name.replace(/[^A-Za-z0-9.-]/g, escapeCharacter)}`

type Listener = (serverId: string, changed: SecretName[]) => void

interface Contents {
  /** These include any whose secret is damaged, which counts as missing so that the owner can enter it again. */
  names: SecretName[]
  secrets: Secrets
}

const queue = inTurn()
const loaded = new Map<string, Contents>()
const listeners = new Set<Listener>()

const indexedServers = async () => (await readIndex(SERVERS_INDEX)) ?? []

async function load(serverId: string): Promise<Contents> {
  const known = loaded.get(serverId)
  if (known) return known
  const names = ((await readIndex(namesIndex(serverId))) ?? FIXED_NAMES) as SecretName[]
  const entries = await Promise.all(names.map(async (name) => [name, await readItem(itemOf(serverId, name))]))
  const contents = { names, secrets: Object.fromEntries(entries.filter(([, value]) => typeof value === 'string')) }
  loaded.set(serverId, contents)
  return contents
}

async function write(serverId: string, names: SecretName[], changed: SecretName[], after: Secrets): Promise<void> {
  const servers = await indexedServers()
  const listed = [...names, ...changed]
  const dropped = changed.filter((name) => after[name] === undefined)
  if (!servers.includes(serverId)) await writeIndex(SERVERS_INDEX, [...servers, serverId])
  await writeIndex(namesIndex(serverId), listed)
  for (const name of changed) await writeItem(itemOf(serverId, name), after[name])
  if (dropped.length === 0) return
  await writeIndex(
    namesIndex(serverId),
    listed.filter((name) => !dropped.includes(name)),
  )
}

async function erase(serverId: string, names: SecretName[]): Promise<void> {
  for (const name of names) await writeItem(itemOf(serverId, name), undefined)
  await writeIndex(namesIndex(serverId), [])
  const others = (await indexedServers()).filter((id) => id !== serverId)
  // Deleting has to work on a full device, and an id that stays listed does no harm.
  await attempt(() => writeIndex(SERVERS_INDEX, others))
}

export const readSecrets = (serverId: string): Promise<Secrets> => queue(async () => (await load(serverId)).secrets)

/** Replaces a server's secrets with what `change` makes of them, and gives back what they were. */
export function replaceSecrets(serverId: string, change: (current: Secrets) => Secrets): Promise<Secrets> {
  return queue(async () => {
    const { names, secrets: before } = await load(serverId)
    const after = change(before)
    const keepsAny = Object.values(after).some((value) => value !== undefined)
    const changed = (Object.keys({ ...before, ...after }) as SecretName[]).filter(
      (name) => before[name] !== after[name],
    )
    if (keepsAny && changed.length === 0) return before
    loaded.delete(serverId)
    try {
      await (keepsAny ? write(serverId, names, changed, after) : erase(serverId, names))
    } finally {
      listeners.forEach((listener) => listener(serverId, changed))
    }
    return before
  })
}

/** Deletes the secrets of every server but those to keep. */
export async function clearSecrets(keep: readonly string[] = []): Promise<void> {
  const serverIds = await queue(indexedServers)
  for (const serverId of serverIds) if (!keep.includes(serverId)) await replaceSecrets(serverId, () => ({}))
  if (keep.length === 0) await queue(() => writeIndex(SERVERS_INDEX, []))
}

export function onSecretsChange(listener: Listener): Unsubscribe {
  listeners.add(listener)
  return () => listeners.delete(listener)
}
