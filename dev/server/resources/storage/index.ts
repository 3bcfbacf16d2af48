import type { Resource } from '../../resource'

export type StorageState = object

export const storage: Resource<StorageState> = {
  create: () => ({}),
}
