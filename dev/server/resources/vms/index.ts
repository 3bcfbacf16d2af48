import type { Resource } from '../../resource'

export type VmsState = object

export const vms: Resource<VmsState> = {
  create: () => ({}),
}
