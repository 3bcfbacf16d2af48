import type { Resource } from '../../resource'

export type PowerState = object

export const power: Resource<PowerState> = {
  create: () => ({}),
}
