import * as z from 'zod/mini'

/** A null, missing or malformed value becomes undefined, and so spoils one figure instead of the whole reply. */
export const maybe = <Schema extends z.ZodMiniType>(schema: Schema) => z.catch(z.optional(schema), undefined)

/** A list without the rows that cannot be read. */
export const readable = <Row>(row: z.ZodMiniType<Row>) =>
  z.pipe(
    z.array(maybe(row)),
    z.transform((rows) => rows.filter((read) => read !== undefined)),
  )
