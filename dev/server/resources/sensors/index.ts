import type { Resource } from '../../resource'

export type SensorsState = object

export const sensors: Resource<SensorsState> = {
  create: () => ({}),
}
