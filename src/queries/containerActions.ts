import { commandContainer } from '@/lib/api/docker/control'
import { LONGEST_UPDATE_MS, startUpdates } from '@/lib/api/docker/updateJob'
import { attempt, fail, unwrap } from '@/lib/failure'
import { callServer } from '@/stores/connectionStore'
import { showToast } from '@/stores/toastStore'
import type { Container, ContainerCommand } from '@/types/container'
import type { Result } from '@/types/result'
import { runAction, type Progress } from './actions'
import { containersQuery, updatesQuery } from './containers'
import { fetchServerQuery } from './serverQuery'

const DOING: Record<ContainerCommand, string> = {
  start: 'Starting…',
  stop: 'Stopping…',
  restart: 'Restarting…',
  pause: 'Pausing…',
  resume: 'Resuming…',
}
const UPDATE_STAGES = { waiting: 'Waiting to update…', downloading: 'Downloading…', recreating: 'Installing…' }

/** Undefined for a tap that was ignored. */
export type Outcome = Result<unknown> | undefined

// An action goes by the container's name, which is all that outlasts an update.
const about = ({ name, state }: Container) => ({ resource: 'container', id: name, subject: name, state }) as const

/** One of a batch is `quiet`, and leaves it to the batch to read the list again. */
export function runContainerCommand(
  serverId: string,
  container: Container,
  action: ContainerCommand,
  quiet = false,
): Promise<Outcome> {
  const { key: queryKey } = containersQuery
  const { state: _state, health: _health, exitCode: _exitCode, age: _age, ...fixed } = container
  return runAction(serverId, {
    ...about(container),
    action,
    label: DOING[action],
    quiet,
    send: (link) => commandContainer(link, container.id, action),
    refresh: [['container', container.id], ...(quiet ? [] : [queryKey])],
    commit: (client, status) => {
      void client.cancelQueries({ queryKey })
      client.setQueryData<Container[] | null>(queryKey, (all) =>
        all?.map((other) => (other.id === container.id ? { ...fixed, ...status } : other)),
      )
    },
  })
}

/** Starts the server's job, and gives a way to ask how one container is getting on. All of them share each poll. */
async function beginUpdates(serverId: string, targets: Container[]): Promise<(of: Container) => Promise<Progress>> {
  const read = unwrap(await callServer(serverId, (link) => startUpdates(link, targets)))
  const key = ['updateJob', crypto.randomUUID()]
  return async (container) => {
    const step = unwrap(await fetchServerQuery(serverId, { key, read }))[targets.indexOf(container)]
    if (step?.stage === 'failed') fail({ kind: 'refusal' }, step.message)
    return !step || step.stage === 'done' ? { done: true } : { done: false, label: UPDATE_STAGES[step.stage] }
  }
}

/** Each container has an action of its own, and those that are free to begin share one job on the server. */
export function runUpdates(serverId: string, containers: Container[], quiet = false): Promise<Outcome>[] {
  const outcomes: Promise<Outcome>[] = []
  let job: ReturnType<typeof beginUpdates> | undefined
  const sharedJob = () => (job ??= Promise.all(joined).then((all) => beginUpdates(serverId, all.flat())))
  const joined: Promise<Container[]>[] = containers.map(
    (container) =>
      new Promise((join) => {
        const outcome = runAction(serverId, {
          ...about(container),
          action: 'update',
          label: 'Updating…',
          quiet,
          send: () => {
            join([container])
            return attempt(sharedJob)
          },
          follow: {
            poll: (_link, progressOf) => attempt(() => progressOf(container)),
            giveUpMs: LONGEST_UPDATE_MS * (outcomes.length + 1),
          },
          refresh: [containersQuery.key, updatesQuery.key],
        })
        outcomes.push(outcome.finally(() => join([])))
      }),
  )
  return outcomes
}

export async function updateContainer(serverId: string, container: Container): Promise<void> {
  const [outcome] = await Promise.all(runUpdates(serverId, [container]))
  if (outcome?.ok) showToast(`${container.name} updated`)
}
