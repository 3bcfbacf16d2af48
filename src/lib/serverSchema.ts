import * as z from '@/lib/zod'
import type { SavedServer, Server } from '@/types/server'

export const MAX_NAME_LENGTH = 40

const portSchema = z.int().check(z.gte(1), z.lte(65535))

export const addressSchema = z.object({
  // Nothing that could change the meaning of a URL or a Host header.
  host: z.string().check(z.regex(/^(?:[a-z0-9._-]{1,253}|[0-9a-f.]*:[0-9a-f.]*:[0-9a-f:.]*)$/)),
  port: portSchema,
  useHttps: z.boolean(),
})

/** The spec's Server. Parsing drops every other field, so this is also the allow-list for sync. */
export const serverSchema = z.extend(addressSchema, {
  id: z.guid(),
  name: z.string().check(z.minLength(1), z.maxLength(MAX_NAME_LENGTH)),
  sshUser: z.optional(z.string()),
  sortOrder: z.int(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  lastSeenAt: z.optional(z.iso.datetime()),
  syncEnabled: z.boolean(),
}) satisfies z.ZodMiniType<Server>

export const savedServerSchema = z.extend(serverSchema, {
  sshPort: portSchema,
  away: z.optional(addressSchema),
}) satisfies z.ZodMiniType<SavedServer>
