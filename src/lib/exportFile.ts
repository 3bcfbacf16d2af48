import * as z from '@/lib/zod'
import type { SavedServer } from '@/types/server'
import type { Settings } from '@/types/settings'
import { fail } from './failure'
import { savedServerSchema } from './serverSchema'
import { settingsSchema } from './settingsSchema'

export const MAX_FILE_BYTES = 1024 * 1024
const MAX_SERVERS = 200
const VERSION = 1

const appSchema = z.object({ app: z.literal('belfry') })
const versionSchema = z.object({ version: z.int().check(z.positive()) })

/** A tool that rewrites JSON may put a time into its own zone. */
const timeSchema = z.pipe(
  z.string().check(
    z.overwrite((time: string) => time.replace(' ', 'T')),
    z.iso.datetime({ offset: true }),
  ),
  z.transform((time) => new Date(time).toISOString()),
)

// Parsing drops every other field. Sync and the app lock are each device's own choice, so no file can switch them.
const contentsSchema = z.object({
  servers: z.array(
    z.extend(z.omit(savedServerSchema, { lastSeenAt: true }), { createdAt: timeSchema, updatedAt: timeSchema }),
  ),
  settings: z.omit(settingsSchema, { syncEnabled: true, appLock: true }),
})

export type ExportContents = z.infer<typeof contentsSchema>

export function writeExport(servers: SavedServer[], settings: Settings): { name: string; text: string } {
  const file = { app: 'belfry', version: VERSION, ...contentsSchema.parse({ servers, settings }) }
  return { name: `belfry-${new Date().toISOString().slice(0, 10)}.json`, text: `${JSON.stringify(file, null, 2)}\n` }
}

function refuse(cause: string): never {
  fail({ kind: 'badReply' }, `${cause} Nothing was changed.`)
}

function orRefuse<T>(read: () => T, cause: string): T {
  try {
    return read()
  } catch {
    refuse(cause)
  }
}

/** `"port" of server 2`. */
function placeOf([part, index, ...field]: PropertyKey[]): string {
  if (typeof index !== 'number') return `"${String(index ?? part)}"`
  return `${field.length > 0 ? `"${field.join('.')}" of ` : ''}server ${index + 1}`
}

function checked<T>(schema: z.ZodMiniType<T>, json: unknown): T {
  const { data, error } = schema.safeParse(json)
  if (error) refuse(`The file is damaged: ${placeOf(error.issues[0]?.path ?? [])} is missing or not valid.`)
  return data
}

/** All of the file or, with the cause, none of it. */
export function readExport(bytes: Uint8Array | 'tooLarge'): ExportContents {
  if (bytes === 'tooLarge') refuse('The file is over 1 MB, which is too large for a Belfry export.')
  const decoder = new TextDecoder('utf-8', { fatal: true })
  const text = orRefuse(() => decoder.decode(bytes), 'The file is not UTF-8 text.').trim()
  if (!text) refuse('The file is empty.')
  const json: unknown = orRefuse(() => JSON.parse(text), 'The file is damaged or cut short: it is not valid JSON.')
  if (!appSchema.safeParse(json).success) refuse('The file is not a Belfry export.')
  if (checked(versionSchema, json).version > VERSION) {
    refuse('The file is from a newer Belfry. Update this one to import it.')
  }
  const data = checked(contentsSchema, json)
  if (data.servers.length > MAX_SERVERS) refuse(`The file has more than ${MAX_SERVERS} servers.`)
  if (new Set(data.servers.map(({ id }) => id)).size < data.servers.length) {
    refuse('The file is damaged: two servers have the same "id".')
  }
  return data
}
