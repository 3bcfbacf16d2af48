import type { QueryClient, QueryKey } from '@tanstack/react-query'
import { create } from 'zustand'
import { validActions, type ActionName, type Resource } from '@/lib/actionRules'
import { pause, withDeadline } from '@/lib/deadline'
import { attempt, fail, unwrap } from '@/lib/failure'
import { services } from '@/lib/services'
import { callServer, connections, connectionStateOf } from '@/stores/connectionStore'
import { useSessionStore } from '@/stores/sessionStore'
import { showToast } from '@/stores/toastStore'
import type { ServerLink } from '@/types/link'
import type { Failure, Result } from '@/types/result'
import { cacheOf } from './cache'
import { useServerId } from './server'

export const NOT_ANSWERING = 'Not sent, because the server stopped answering.'
const FOLLOW_EVERY_MS = 1500
/** A phone that has slept past an action's limit needs a while to reach the server, which may long have finished. */
const SPARE_TURNS = 10
/** These end a long-running action. Any other failure is the link's, and the work goes on at the server. */
const FINAL_FAILURES: Failure['kind'][] = ['refusal', 'forbidden', 'tooOld', 'needsSsh', 'unexpected']

export interface Progress {
  done: boolean
  label?: string
}

export interface Action<R extends Resource, T> {
  resource: R
  id: string
  action: ActionName<R>
  /** The resource's state as the owner saw it. */
  state: string
  /** Beside the spinner: "Stopping…". */
  label: string
  /** Before the server's message in a failure: the resource's name. */
  subject: string
  /** Called once. Belfry never sends a change again by itself. */
  send(link: ServerLink): Promise<Result<T>>
  /** Read again afterwards, whatever the outcome: an action that timed out may still have happened. */
  refresh: QueryKey[]
  /** Puts the outcome in the cache, so that the row need not wait for the refresh. */
  commit?(client: QueryClient, sent: T): void
  /** Makes it long-running: free of the 15 s limit, and polled until it is done or `giveUpMs` have passed. */
  follow?: { poll(link: ServerLink, sent: T): Promise<Result<Progress>>; giveUpMs: number }
  /** May take over from a long-running action, as Force Stop does from a shutdown. */
  interrupts?: boolean
  /** One of a batch, whose caller reports the outcome. */
  quiet?: boolean
}

export interface PendingAction {
  action: string
  label: string
  /** It has been sent, and is being followed. */
  following: boolean
  /** Tells this run from a later one on the same resource. */
  run: object
}

export const useActionStore = create<Record<string, PendingAction | undefined>>(() => ({}))

const slotOf = (serverId: string, resource: Resource, id: string) => `${serverId}/${resource}/${id}`

export function usePendingAction(resource: Resource, id: string): PendingAction | undefined {
  const slot = slotOf(useServerId(), resource, id)
  return useActionStore((pending) => pending[slot])
}

/** False if the end will never be known: the server was removed, or another action took over. */
async function followToEnd(
  serverId: string,
  poll: (link: ServerLink) => Promise<Result<Progress>>,
  giveUpMs: number,
  show: (progress?: Progress) => boolean,
): Promise<boolean> {
  const giveUpAt = Date.now() + giveUpMs
  let spareTurns = SPARE_TURNS
  while (connections.has(serverId) && show()) {
    if (useSessionStore.getState().foreground) {
      const isOverdue = Date.now() >= giveUpAt
      const progress = connectionStateOf(serverId).answering ? await callServer(serverId, poll) : undefined
      if (progress?.ok && progress.value.done) return true
      if (progress && (progress.ok || FINAL_FAILURES.includes(progress.failure.kind))) show(unwrap(progress))
      if (isOverdue && (progress?.ok || spareTurns-- <= 0)) {
        fail({ kind: 'timeout' }, 'The server has not reported the end of this yet.')
      }
    }
    await pause(FOLLOW_EVERY_MS)
  }
  return false
}

/**
 * The one way to change anything on a server. Gives undefined for a tap that was ignored (a repeat, one from a state
 * that does not allow it, or one while the server is down), and for an action that was not followed to its end.
 */
export async function runAction<R extends Resource, T>(
  serverId: string,
  { resource, id, action, state, label, subject, send, refresh, commit, follow, interrupts, quiet }: Action<R, T>,
): Promise<Result<T> | undefined> {
  const slot = slotOf(serverId, resource, id)
  const current = () => useActionStore.getState()[slot]
  const isBusy = !!current() && !(interrupts && current()?.following)
  if (isBusy || !validActions(resource, state).includes(action)) return
  if (!connectionStateOf(serverId).answering) {
    // Buttons are off by then, but a confirmation may have been open.
    if (!quiet) showToast(`${subject}: ${NOT_ANSWERING}`, true)
    return
  }

  const client = cacheOf(serverId)
  const run = {}
  const isMine = () => current()?.run === run
  const release = () => isMine() && useActionStore.setState(({ [slot]: _ended, ...others }) => others, true)
  const showFollowing = (progress?: Progress) => {
    if (isMine() && (progress || !current()?.following)) {
      useActionStore.setState({ [slot]: { action, label: progress?.label ?? label, following: true, run } })
    }
    return isMine()
  }
  useActionStore.setState({ [slot]: { action, label, following: false, run } })
  if (!quiet) services().haptic('tap')

  let hasEnded = true
  const result = await attempt(async () => {
    if (!follow) return unwrap(await withDeadline(() => callServer(serverId, send)))
    const sent = unwrap(await callServer(serverId, send))
    hasEnded = await followToEnd(serverId, (link) => follow.poll(link, sent), follow.giveUpMs, showFollowing)
    return sent
  })

  if (!hasEnded) return void release()
  if (result.ok) commit?.(client, result.value)
  // This also cancels a poll that set out before the change, and would bring the old state back.
  const refreshed = Promise.all(refresh.map((queryKey) => client.invalidateQueries({ queryKey })))
  if (result.ok && !commit) await refreshed
  if (!isMine()) return result

  release()
  if (!quiet) {
    services().haptic(result.ok ? 'success' : 'failure')
    if (!result.ok) showToast(`${subject}: ${result.failure.message}`, true)
  }
  return result
}
