import type { Resource } from '../../resource'

export type UpsState = object

export const ups: Resource<UpsState> = {
  create: () => ({}),
}
