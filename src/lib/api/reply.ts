import * as z from '@/lib/zod'
import { fail } from '@/lib/failure'
import type { HttpReply } from '@/types/net'
import type { Operation } from './operation'

const errorSchema = z.object({
  message: z.optional(z.string()),
  extensions: z.optional(z.object({ code: z.optional(z.string()) })),
  /** Unraid's nginx answers in this shape while the API process is down. */
  error: z.optional(z.object({ message: z.string() })),
})

const resultSchema = z
  .object({ data: z.optional(z.unknown()), errors: z.optional(z.array(errorSchema)) })
  .check(z.refine((result) => result.data !== undefined || result.errors !== undefined))

type GraphqlError = z.infer<typeof errorSchema>

// Errors on the socket carry no code, only these texts.
const AUTH_TEXT = /^(API key validation failed|Failed to validate session)/
const FORBIDDEN_TEXT = 'Forbidden resource'

function failAuth(): never {
  fail({ kind: 'auth' }, 'Auth failed. The server does not accept this API key.')
}

function failWith(error: GraphqlError, permission: string): never {
  const message = error.message?.trim() ?? ''
  const code = error.extensions?.code
  if (code === 'UNAUTHENTICATED' || AUTH_TEXT.test(message)) failAuth()
  if (code === 'FORBIDDEN' || message === FORBIDDEN_TEXT) {
    fail({ kind: 'forbidden' }, `The API key lacks the permission ${permission}.`)
  }
  fail({ kind: code === 'GRAPHQL_VALIDATION_FAILED' ? 'tooOld' : 'refusal' }, message || 'The server refused.')
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

/** The GraphQL result in an HTTP reply. Anything else that can come back is a named failure. */
export function resultIn({ status, location, body }: HttpReply): z.infer<typeof resultSchema> {
  if (status >= 300 && status < 400 && location) {
    fail({ kind: 'redirect', location }, 'The server redirects to another address. Edit the server and tap Test.')
  }
  if (status === 401) failAuth()
  const result = resultSchema.safeParse(parseJson(body))
  if (result.data?.errors?.[0]?.error?.message === 'Graphql is offline.') {
    fail({ kind: 'apiStopped' }, 'The Unraid API is stopped. Run "unraid-api restart" on the server.')
  }
  if (result.success) return result.data
  fail(
    { kind: 'notUnraid' },
    status >= 500
      ? `This address answers with an error (HTTP ${status}). A proxy may be unable to reach the server.`
      : `This address answers, but it is not an Unraid API (HTTP ${status}).`,
  )
}

/**
 * The operation's value in a GraphQL result. One null field need not spoil the rest, so data that the operation's
 * schema accepts wins over errors beside it.
 */
export function valueIn<T>(payload: unknown, operation: Operation<T>): T {
  const { data }: { data?: unknown } = Object(payload)
  const value = data == null ? undefined : operation.reply.safeParse(data)
  if (value?.success) return value.data
  const error = resultSchema.safeParse(payload).data?.errors?.[0]
  if (error) failWith(error, operation.permission)
  fail({ kind: 'badReply' }, 'The server sent a reply that Belfry cannot read.')
}
