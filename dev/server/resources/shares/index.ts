import type { Resource } from '../../resource'

/** As the API gives it, in kB. A disk share has no id. */
interface Share {
  id: string | null
  name: string
  comment?: string
  free: number | null
  used?: number
  size: number
  include?: string[]
  exclude?: string[]
  color?: string
  luksStatus?: string
}

export interface SharesState {
  list: Share[]
}

// The figures are those of the storage behind a share, so shares that are kept together have the same.
const ON_ARRAY = { free: 11_200_000_000, used: 16_800_000_000, color: 'green-on' }
const ON_POOL = { free: 690_000_000, used: 310_000_000, color: 'yellow-on' }

const userShare = (name: string, comment: string, rest: Partial<Share> = {}): Share => ({
  id: name,
  name,
  comment,
  size: 0,
  include: [],
  exclude: [],
  luksStatus: '0',
  ...ON_ARRAY,
  ...rest,
})

export const shares: Resource<SharesState> = {
  create: ({ size }) => ({
    list: [
      userShare('appdata', 'application data', ON_POOL),
      userShare('backups', '', { include: ['disk2'], free: 3_100_000_000, used: 4_900_000_000 }),
      userShare('domains', 'saved VM instances', ON_POOL),
      userShare('isos', 'ISO images'),
      userShare('media', 'Films, series and music'),
      userShare('system', 'system data', ON_POOL),
      ...Array.from({ length: 6 * (size - 1) }, (_, index) => userShare(`project-${index + 1}`, '')),
    ],
  }),

  typeDefs: () => `
    type Query { shares: [Share!]! }
    type Share {
      id: PrefixedID!, name: String, comment: String, free: BigInt, used: BigInt, size: BigInt
      include: [String!], exclude: [String!], color: String, luksStatus: String
    }
  `,

  permissions: { 'Query.shares': 'SHARE: READ_ANY' },

  resolvers: ({ state }) => ({ Query: { shares: () => (state.arrayStarted ? state.shares.list : []) } }),
}
