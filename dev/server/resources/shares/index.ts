import type { Resource } from '../../resource'

export type SharesState = object

export const shares: Resource<SharesState> = {
  create: () => ({}),
}
