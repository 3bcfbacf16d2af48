import * as z from '@/lib/zod'
import { byName } from '@/lib/byName'
import { attempt } from '@/lib/failure'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import type { Share } from '@/types/share'
import { figure, maybe, readable } from './lenient'
import { defineOperation } from './operation'
import { send } from './request'
import { KB } from './storage/emhttp'

const disks = maybe(z.array(z.string()))
const rowSchema = z.object({
  name: z.string(),
  comment: maybe(z.string()),
  free: figure,
  used: figure,
  size: figure,
  include: disks,
  exclude: disks,
  color: maybe(z.enum(['green-on', 'yellow-on'])),
  luksStatus: maybe(z.enum(['1', '2'])),
})

const SHARES = defineOperation({
  // No `id`: a disk share has none, and asking for it fails the whole list.
  document: '{ shares { name comment free used size include exclude color luksStatus } }',
  permission: 'SHARE: READ_ANY',
  reply: z.object({ shares: readable(rowSchema) }),
})

function toShare({
  name,
  comment,
  free,
  used,
  size,
  include = [],
  exclude = [],
  color,
  luksStatus,
}: z.infer<typeof rowSchema>): Share {
  // A user share has a size of 0, and a disk share no `used`. The API also gives 0 for what it could not read.
  const total = size || (free === undefined || used === undefined ? 0 : free + used)
  return {
    name,
    comment: comment || undefined,
    freeB: free !== undefined && free + total > 0 ? free * KB : undefined,
    totalB: total * KB || undefined,
    isProtected: color && color === 'green-on',
    encrypted: luksStatus && (luksStatus === '1' ? 'all' : 'some'),
    include,
    exclude,
  }
}

export function readShares(link: ServerLink): Promise<Result<Share[]>> {
  return attempt(async () => {
    const { shares } = await send(link, SHARES)
    return byName(shares.map(toShare), ({ name }) => name)
  })
}
