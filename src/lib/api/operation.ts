import type { ZodMiniType } from '@/lib/zod'
import type { Feature, Features } from '@/lib/features'

export interface Operation<T> {
  /** One unknown field fails a whole request, so a document may depend on what the API has. */
  document: string | ((has: Features) => string)
  /** Without this feature the operation is never sent. */
  needs?: Feature
  /** As Unraid's key editor names it, such as "DOCKER: UPDATE_ANY". */
  permission: string
  /** Checks `data` and turns it into our own types. */
  reply: ZodMiniType<T>
}

/** Every operation that the app can send. `npm run check:schema` holds each against the real schemas. */
export const OPERATIONS: Operation<unknown>[] = []

export function defineOperation<T>(operation: Operation<T>): Operation<T> {
  OPERATIONS.push(operation)
  return operation
}

export function documentFor({ document }: Operation<unknown>, has: Features): string {
  return (typeof document === 'string' ? document : document(has)).replace(/\s+/g, ' ').trim()
}
