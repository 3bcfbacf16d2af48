import * as z from '@/lib/zod'
import { runOnHost, shellOf } from '@/lib/api/host'
import { readable } from '@/lib/api/lenient'
import { defineOperation } from '@/lib/api/operation'
import { features, send } from '@/lib/api/request'
import { updateSteps } from '@/lib/containerUpdates'
import { attempt, fail } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { Container, UpdateStep } from '@/types/container'
import type { ServerLink } from '@/types/link'
import type { Failure, Result } from '@/types/result'
import { everyContainer, idSchema, nameSchema, READ_DOCKER, UPDATE_DOCKER } from './wire'

const SCRIPT = '/usr/local/emhttp/plugins/dynamix.docker.manager/scripts/update_container'
/** The brackets keep the pattern from matching the shell that runs it. */
const FIND_SCRIPT = sh`pgrep -f ${'docker.manager/scripts/[u]pdate_container'}`
/** An error that comes this soon is about a request that never got through. */
const TURNED_AWAY_WITHIN_MS = 5000
export const LONGEST_UPDATE_MS = 15 * 60_000

const UPDATE = defineOperation({
  document: 'mutation ($ids: [PrefixedID!]!) { docker { updateContainers(ids: $ids) { state } } }',
  needs: 'dockerExtras',
  permission: UPDATE_DOCKER,
  reply: z.object({ docker: z.object({ updateContainers: z.array(z.unknown()) }) }),
})
const IDS = defineOperation({
  document: everyContainer('id names'),
  permission: READ_DOCKER,
  reply: z.object({ docker: z.object({ containers: readable(z.object({ id: idSchema, names: nameSchema })) }) }),
})

/** The server goes on without its caller: nginx gives up on a long request, and a sleeping phone drops it. */
function onlyLostTheReply(failure: Failure, afterMs: number): boolean {
  if (failure.kind === 'unreachable' && failure.reason === 'dropped') return true
  return afterMs > TURNED_AWAY_WITHIN_MS && ['timeout', 'notUnraid', 'unreachable'].includes(failure.kind)
}

/** pgrep exits with 0 for a match and 1 for none. Anything else says nothing. */
const findScript = async (link: ServerLink) => (await shellOf(link).run(FIND_SCRIPT)).exitCode

/** Gives the step of each target, in their order. */
type CheckUpdates = (link: ServerLink) => Promise<Result<UpdateStep[]>>

/** Has the server update `targets` in turn, as one job that needs no more from the phone. */
export function startUpdates(link: ServerLink, targets: Container[]): Promise<Result<CheckUpdates>> {
  let end: { failure?: Failure } | undefined
  let awaitsReply = false
  let misses = 0

  const check: CheckUpdates = (current) =>
    attempt(async () => {
      if (!end && !awaitsReply) {
        const found = await attempt(() => findScript(current))
        misses = found.ok && found.value === 1 ? misses + 1 : 0
        // The API runs the script once for each container, so one miss may fall between two.
        if (misses > 1) end = {}
      }
      // The list must be newer than the news of the end.
      const endedBefore = end
      const now = (await send(current, IDS)).docker.containers.map(({ id, names }) => ({ id, name: names }))
      return updateSteps(targets, now, endedBefore)
    })

  return attempt(async () => {
    if ((await features(link)).dockerExtras) {
      const ids = targets.map(({ id }) => id)
      const sentAt = Date.now()
      awaitsReply = true
      void attempt(() => send(link, UPDATE, { ids }, LONGEST_UPDATE_MS * ids.length)).then((reply) => {
        awaitsReply = false
        if (reply.ok) end = {}
        else if (!onlyLostTheReply(reply.failure, Date.now() - sentAt)) end = reply
      })
      return check
    }
    if ((await findScript(link)) === 0) fail({ kind: 'refusal' }, 'Another update is under way on the server.')
    const names = targets.map(({ name }) => encodeURIComponent(name)).join('*')
    await runOnHost(link, sh`test -x ${SCRIPT} && { nohup ${SCRIPT} ${names} </dev/null >/dev/null 2>&1 & }`)
    return check
  })
}
