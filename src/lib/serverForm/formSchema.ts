import * as z from '@/lib/zod'
import { defaultPort } from '@/lib/address'
import { HEADER_NAME, HEADER_VALUE } from '@/lib/headers'
import { MAX_NAME_LENGTH } from '@/lib/serverSchema'
import type { Address } from '@/types/server'
import { isPort, PORT_PROBLEM, readHostInput, tidy } from './hostInput'

export const MAX_HEADERS = 8
/** The secure store is made for values under 2 KB. */
const MAX_SECRET_LENGTH = 2000
/** Belfry or the system sets these, and a second copy would change what the request means. */
const RESERVED_HEADER =
  /^(host|connection|upgrade|expect|te|keep-alive|x-api-key|(accept|transfer)-encoding|content-.*|sec-websocket-.*)$/i

const withinLimit = z.maxLength(MAX_SECRET_LENGTH, {
  error: `Use at most ${MAX_SECRET_LENGTH} characters.`,
  abort: true,
})
const tidied = z.string().check(withinLimit, z.overwrite(tidy))

const name = z.string().check(
  z.overwrite((text) => text.replace(/\s+/g, ' ').trim()),
  z.maxLength(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
)

const port = z.pipe(
  tidied.check(z.refine((text) => text === '' || isPort(text), PORT_PROBLEM)),
  z.transform((text) => (text === '' ? undefined : Number(text))),
)

const host = z.pipe(
  z.string(),
  z.transform((input, { issues }) => {
    const read = readHostInput(input)
    if (!('problem' in read)) return read
    issues.push({ code: 'custom', message: read.problem, input })
    return z.NEVER
  }),
)

const addressInUse = z.pipe(
  z.object({ inUse: z.literal(true), host, port, useHttps: z.boolean() }),
  z.transform((typed): Address => ({
    port: typed.port ?? defaultPort(typed.useHttps),
    useHttps: typed.useHttps,
    ...typed.host,
  })),
)

const addressNotInUse = z.pipe(
  z.object({ inUse: z.literal(false), host: z.string(), port: z.string(), useHttps: z.boolean() }),
  z.transform(() => undefined),
)

/** A key as it is copied from Unraid, from a terminal that wrapped it, or from a line of headers. */
function bareKey(text: string): string {
  const key = text.replace(/\s/g, '').replace(/^\{?"?x-api-key"?:"?([^"}]*)"?\}?$/i, '$1')
  return /^[\da-f]{64}$/i.test(key) ? key.toLowerCase() : key
}

const apiKey = tidied.check(
  z.overwrite(bareKey),
  z.minLength(1, 'Enter the API key.'),
  z.regex(/^[\w-]*$/, 'An API key holds only letters and digits. Copy it from Unraid again.'),
)

const ssh = z
  .object({
    // Unraid's user names are in lower case.
    user: tidied.check(z.toLowerCase(), z.regex(/^[\w.-]*$/, 'Enter the user name alone, such as root.')),
    // Spaces may belong to a password. The line break that a paste brings cannot.
    password: z.string().check(
      withinLimit,
      z.overwrite((text) => text.replace(/[\r\n]/g, '')),
    ),
    key: z.string(),
    port,
  })
  .check(
    z.refine(({ user, password, key }) => user || !(password || key), {
      path: ['user'],
      error: 'Enter the user (on Unraid, root), or remove the password and key.',
    }),
  )

const header = z.object({ name: tidied, value: z.string().check(withinLimit, z.trim()) }).check(
  // A whole "Name: value" line, pasted into the name.
  z.overwrite((typed) => {
    const [, name, value] = /^([^:]+?)\s*:\s*(.*)$/.exec(typed.name) ?? []
    return name && !(value && typed.value) ? { name, value: value || typed.value } : typed
  }),
  z.superRefine(({ name, value }, context) => {
    const report = (field: string, message: string) => context.addIssue({ code: 'custom', path: [field], message })
    if (!name && !value) return
    if (!HEADER_NAME.test(name)) report('name', 'Enter a name of letters, digits and hyphens.')
    if (RESERVED_HEADER.test(name)) report('name', 'Belfry sets this header itself.')
    if (!value) report('value', 'Enter the value.')
    if (!HEADER_VALUE.test(value)) report('value', 'A value is one line of plain ASCII characters.')
  }),
)

const headers = z.array(header).check(
  z.superRefine((all, context) => {
    const names = all.map((each) => each.name.toLowerCase())
    const repeat = names.findIndex((each, at) => each && names.indexOf(each) < at)
    if (repeat >= 0)
      context.addIssue({ code: 'custom', path: [repeat, 'name'], message: 'This header is listed twice.' })
  }),
)

/** What the owner typed, made clean. An empty name or SSH port is for the server to fill. */
export const serverFormSchema = z.object({
  name,
  home: addressInUse,
  apiKey,
  ssh,
  away: z.discriminatedUnion('inUse', [addressInUse, addressNotInUse]),
  headers,
  syncEnabled: z.boolean(),
})

export type TypedServer = z.input<typeof serverFormSchema>
export type ServerInput = z.output<typeof serverFormSchema>
