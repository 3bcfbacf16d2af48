import * as z from '@/lib/zod'
import { toFailure } from '@/lib/failure'

/** A null, missing or malformed value becomes undefined, and so spoils one figure instead of the whole reply. */
export const maybe = <Schema extends z.ZodMiniType>(schema: Schema) => z.catch(z.optional(schema), undefined)

/** A list without the rows that cannot be read. */
export const readable = <Row>(row: z.ZodMiniType<Row>) =>
  z.pipe(
    z.array(maybe(row)),
    z.transform((rows) => rows.filter((read) => read !== undefined)),
  )

export const text = maybe(z.string())
export const figure = maybe(z.number().check(z.nonnegative()))
export const flag = maybe(z.boolean())

/** The API has no empty answer for some things that a server lacks, only an error that holds these words. */
export function nullIfItSays<T>(words: string, reply: Promise<T>): Promise<T | null> {
  return reply.catch((error) => (toFailure(error).message.includes(words) ? null : Promise.reject(error)))
}
