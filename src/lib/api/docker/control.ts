import * as z from '@/lib/zod'
import { runOnHost } from '@/lib/api/host'
import { defineOperation } from '@/lib/api/operation'
import { features, send } from '@/lib/api/request'
import { attempt, fail } from '@/lib/failure'
import type { Feature } from '@/lib/features'
import { sh } from '@/lib/shell'
import type { ContainerCommand, ContainerState, ContainerStatus } from '@/types/container'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import { statusFields, statusOf, UPDATE_DOCKER } from './wire'

/** Past the owner's 15 s: giving up on the stop half of a restart would leave the container down. */
const RESTART_STOP_TIMEOUT_MS = 55_000

const mutation = (field: string, needs?: Feature) =>
  defineOperation({
    document: `mutation ($id: PrefixedID!) { docker { changed: ${field}(id: $id) { state status } } }`,
    needs,
    permission: UPDATE_DOCKER,
    reply: z.pipe(
      z.object({ docker: z.object({ changed: z.object(statusFields) }) }),
      z.transform(({ docker }) => statusOf(docker.changed)),
    ),
  })

const MUTATIONS = {
  start: mutation('start'),
  stop: mutation('stop'),
  restart: mutation('restart', 'containerRestart'),
  pause: mutation('pause', 'dockerExtras'),
  resume: mutation('unpause', 'dockerExtras'),
}

const GOALS: Record<ContainerCommand, ContainerState> = {
  start: 'running',
  stop: 'exited',
  restart: 'running',
  pause: 'paused',
  resume: 'running',
}

async function stopThenStart(link: ServerLink, id: string): Promise<ContainerStatus> {
  await send(link, MUTATIONS.stop, { id }, RESTART_STOP_TIMEOUT_MS)
  const started = await attempt(() => send(link, MUTATIONS.start, { id }))
  if (started.ok) return started.value
  fail(started.failure, `It was stopped, but did not start again. ${started.failure.message}`)
}

async function carryOut(link: ServerLink, id: string, command: ContainerCommand): Promise<ContainerStatus> {
  const { needs } = MUTATIONS[command]
  if (!needs || (await features(link))[needs]) return send(link, MUTATIONS[command], { id })
  if (command === 'restart') return stopThenStart(link, id)
  await runOnHost(link, command === 'pause' ? sh`docker pause -- ${id}` : sh`docker unpause -- ${id}`)
  return { state: GOALS[command] }
}

/** The API also reports success for a container that never reached the state asked for. That is a refusal here. */
export function commandContainer(
  link: ServerLink,
  id: string,
  command: ContainerCommand,
): Promise<Result<ContainerStatus>> {
  return attempt(async () => {
    const status = await carryOut(link, id, command)
    if (status.state === GOALS[command] || status.state === 'unknown') return status
    fail(
      { kind: 'refusal' },
      status.exitCode === undefined
        ? `The server accepted this, but the container is still ${status.state}.`
        : `It exited with code ${status.exitCode}. Its log may say why.`,
    )
  })
}
