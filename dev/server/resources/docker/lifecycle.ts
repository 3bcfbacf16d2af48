import type { Unraid } from '../../unraid'
import { logTopic, startupLog } from './logs'
import { findContainer, isUp, type FakeContainer } from './model'

const RECREATE_MS = 400

function enter(server: Unraid, container: FakeContainer, state: 'running' | 'exited', exitCode = 0): void {
  Object.assign(container, { state, exitCode, changedAt: Date.now() })
  if (state === 'running') container.log = container.log.concat(startupLog(container.changedAt))
  else void server.publish(logTopic(container))
}

function start(server: Unraid, container: FakeContainer): void {
  if (container.state === 'paused') throw new Error('cannot start a paused container, try unpause instead')
  if (container.state === 'running' || container.state === 'restarting') {
    throw new Error('(HTTP code 304) container already started -  ')
  }
  enter(server, container, 'running')
  if (container.exitsAtOnce !== undefined) enter(server, container, 'exited', container.exitsAtOnce)
}

/** What the Docker daemon does for each verb. A refusal is thrown, in its words. */
export const VERBS = {
  start,
  stop: (server, container) => {
    if (['exited', 'created'].includes(container.state))
      throw new Error('(HTTP code 304) container already stopped -  ')
    enter(server, container, 'exited')
  },
  restart: (server, container) => {
    enter(server, container, 'exited')
    start(server, container)
  },
  pause: (_server, container) => {
    if (container.state === 'paused') throw new Error(`container ${container.id} is already paused`)
    if (container.state !== 'running') throw new Error(`container ${container.id} is not running`)
    container.state = 'paused'
  },
  unpause: (_server, container) => {
    if (container.state !== 'paused') throw new Error(`Container ${container.id} is not paused`)
    container.state = 'running'
  },
} satisfies Record<string, typeof start>

/** Unraid's update script for one container. It reports only a failed download, by giving false. */
export async function update(server: Unraid, name: string): Promise<boolean> {
  const { docker } = server.state
  const old = findContainer(server, name)
  if (old.project) return true
  docker.updatesUnderWay++
  await server.wait(docker.pullMs)
  if (old.updateFails !== 'pull') {
    const wasUp = isUp(old) || old.state === 'restarting'
    enter(server, old, 'exited')
    docker.containers = docker.containers.filter((other) => other !== old)
    for (const other of docker.containers) if (other.image === old.image) other.hasUpdate = false
    await server.wait(RECREATE_MS)
    const made: FakeContainer = { ...old, id: server.random.hex(64), state: 'created', hasUpdate: false, log: [] }
    if (wasUp) start(server, made)
    if (!old.updateFails) docker.containers.push(made)
  }
  docker.updatesUnderWay--
  return old.updateFails !== 'pull'
}
