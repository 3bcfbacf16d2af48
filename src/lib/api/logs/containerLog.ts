import * as z from '@/lib/zod'
import { READ_DOCKER } from '@/lib/api/docker/wire'
import { readable } from '@/lib/api/lenient'
import { defineOperation } from '@/lib/api/operation'
import { send } from '@/lib/api/request'
import { KEPT_LINES } from '@/lib/logBuffer'
import { sh } from '@/lib/shell'
import { FIRST_LINES, type LogSource } from './follow'
import { TimeCursor, type Stamped } from './timeCursor'

const API_MOST_LINES = 2000
const STAMP = /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3})(\d{3})\d{3}(Z|[+-]\d\d:\d\d)(?: |$)/
const SKIPPED = 'Some lines may have been skipped here.'

const LOGS = defineOperation({
  document: `query ($id: PrefixedID!, $tail: Int, $since: DateTime) {
    docker { logs(id: $id, tail: $tail, since: $since) { lines { timestamp message } } }
  }`,
  needs: 'dockerExtras',
  permission: READ_DOCKER,
  reply: z.object({
    docker: z.object({ logs: z.object({ lines: readable(z.object({ timestamp: z.string(), message: z.string() })) }) }),
  }),
})

/** A line of `docker logs --timestamps`. One with no stamp is Docker's own word, not the container's. */
export function parseStamped(line: string): Stamped | undefined {
  const [stamp = '', time, microseconds, zone] = STAMP.exec(line) ?? []
  const at = Date.parse(`${time}${zone}`) + Number(microseconds) / 1000
  return Number.isFinite(at) ? { at, text: line.slice(stamp.length) } : undefined
}

function fromApi({ timestamp, message }: { timestamp: string; message: string }): Stamped | [] {
  // The API gives a blank line its own stamp for a message, and the present for a time.
  const blank = parseStamped(message)
  if (blank?.text === '') return { at: Math.floor(blank.at), text: '' }
  const at = Date.parse(timestamp)
  return Number.isFinite(at) ? { at, text: message } : []
}

export function containerLog(id: string): LogSource {
  const cursors = { stdout: new TimeCursor('stdout'), stderr: new TimeCursor('stderr') }
  /** Polling brings no stderr, so a stream goes on from where the last stream stopped. */
  let streamedUpTo: number | undefined

  return {
    async stream() {
      const ifNew = { stdout: cursors.stdout.reading(), stderr: cursors.stderr.reading() }
      // The two streams do not arrive quite in step, so it starts a little early.
      const since = streamedUpTo === undefined ? [] : ['--since', new Date(streamedUpTo - 1000).toISOString()]
      const tail = (cursors.stdout.ms ?? cursors.stderr.ms) === undefined ? FIRST_LINES : KEPT_LINES
      return {
        command: sh`docker logs --follow --timestamps --tail ${tail} ${since} -- ${id}`,
        read(lines, source) {
          const entries = lines.flatMap((line) => parseStamped(line) ?? []).flatMap(ifNew[source])
          if (entries.length > 0) streamedUpTo = Math.max(streamedUpTo ?? 0, cursors[source].ms ?? 0)
          return entries
        },
      }
    },

    async poll(link) {
      const { ms } = cursors.stdout
      const range =
        ms === undefined ? { tail: FIRST_LINES } : { tail: API_MOST_LINES, since: new Date(ms).toISOString() }
      const lines = (await send(link, LOGS, { id, ...range })).docker.logs.lines.flatMap(fromApi)
      return () => {
        const entries = lines.flatMap(cursors.stdout.reading())
        // `since` includes its own moment, so a reply that reaches back far enough starts with a line that we have.
        const at = lines[0]?.at ?? -Infinity
        return ms !== undefined && Math.floor(at) > ms ? [{ source: 'notice', text: SKIPPED, at }, ...entries] : entries
      }
    },
  }
}
