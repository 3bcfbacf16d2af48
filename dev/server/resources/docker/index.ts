import type { Resource } from '../../resource'

export type DockerState = object

export const docker: Resource<DockerState> = {
  create: () => ({}),
}
