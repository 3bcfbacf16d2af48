import * as z from '@/lib/zod'
import { withDeadline } from '@/lib/deadline'
import { fail, toFailure } from '@/lib/failure'
import type { GraphqlRequest } from '@/types/link'
import type { HttpReply, Transport } from '@/types/net'
import { defineOperation } from './operation'
import { resultIn } from './reply'

export const API_PATH = '/graphql'
export const KEY_HEADER = 'x-api-key'

const KNOCK_TIMEOUT_MS = 8000
const KNOCK_QUERY = '{ vars { version } }'
defineOperation({ document: KNOCK_QUERY, permission: 'VARS: READ_ANY', reply: z.never() })

export function postTo(
  transport: Transport,
  headers: Record<string, string>,
  request: GraphqlRequest,
  signal: AbortSignal,
): Promise<HttpReply> {
  const body = JSON.stringify(request)
  return transport.post(API_PATH, { headers: { ...headers, 'content-type': 'application/json' }, body, signal })
}

/** Asks with no key, and fails unless the answer is the one that Unraid gives to that. */
export async function knock(transport: Transport, headers: Record<string, string>): Promise<void> {
  const ask = (signal: AbortSignal) => postTo(transport, headers, { query: KNOCK_QUERY }, signal)
  const reply = await withDeadline(ask, KNOCK_TIMEOUT_MS)
  try {
    if (resultIn(reply).errors?.[0]?.extensions?.code === 'UNAUTHENTICATED') return
  } catch (error) {
    const { kind } = toFailure(error)
    // Unraid's own nginx, in front of a stopped API.
    if (kind === 'apiStopped') return
    if (kind !== 'auth') throw error
  }
  fail({ kind: 'notUnraid' }, `This address does not answer as an Unraid API does (HTTP ${reply.status}).`)
}
