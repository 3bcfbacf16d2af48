import type { Resource } from '../../resource'
import { resolvers, typeDefs } from './api'
import { makeContainers, USUAL_COUNT } from './catalogue'
import { files } from './files'
import { writeRoutineLines } from './logs'
import type { DockerState } from './model'
import { programs } from './programs'
import { streamStats } from './stats'

export type { DockerState }

const ROUTINE_LINE_MS = 2000

export const docker: Resource<DockerState> = {
  create: ({ random, size }) => ({
    enabled: true,
    containers: makeContainers(random, USUAL_COUNT * size),
    drifting: true,
    statsSilent: false,
    statsSubscribers: 0,
    pullMs: 3000,
    updatesUnderWay: 0,
  }),
  typeDefs,
  permissions: {
    'Query.docker': 'DOCKER: READ_ANY',
    'Mutation.docker': 'DOCKER: UPDATE_ANY',
    'Subscription.dockerContainerStats': 'DOCKER: READ_ANY',
  },
  resolvers,
  subscriptions: (server) => ({ dockerContainerStats: (emit) => streamStats(server, emit) }),
  programs,
  files,
  start: (server) => {
    server.state.docker.updatesUnderWay = 0
    server.every(ROUTINE_LINE_MS, () => server.state.docker.drifting && writeRoutineLines(server))
  },
}
