import type { Unsubscribe } from '@/types/net'
import type { OutputSource } from '../../resource'
import type { Unraid } from '../../unraid'
import { findContainer, type FakeContainer, type LogLine } from './model'

const KEPT_LINES = 50_000
const API_TAIL = { usual: 200, most: 2000 }
const FLOOD_TICK_MS = 50

const STARTUP = [
  '[migrations] started',
  '[migrations] no migrations found',
  'User UID: 99, user GID: 100',
  '\x1b[32m[info]\x1b[0m Reading settings from /config',
  '\x1b[32m[info]\x1b[0m Ready to accept connections',
]
const ROUTINE: [OutputSource, string][] = [
  ['stdout', '\x1b[32m[info]\x1b[0m GET /api/status 200'],
  ['stdout', '\x1b[32m[info]\x1b[0m Scheduled task finished'],
  ['stdout', '\x1b[36m[debug]\x1b[0m Checkpoint written'],
  ['stderr', '\x1b[33m[warn]\x1b[0m A request took longer than expected'],
]

/** Carries each batch of new lines, and then undefined when the container ends. */
export const logTopic = ({ id }: FakeContainer): string => `containerLog/${id}`

export const startupLog = (startedAt: number): LogLine[] =>
  STARTUP.map((text, at) => ({ atUs: startedAt * 1000 + at * 137 + 11, source: 'stdout', text }))

/** As `docker logs --timestamps` prints it. */
export const stampOf = ({ atUs }: LogLine): string =>
  new Date(atUs / 1000).toISOString().replace('Z', `${String(atUs % 1000).padStart(3, '0')}000Z`)

export function appendLog(server: Unraid, name: string, texts: string[], source: OutputSource = 'stdout'): void {
  const container = findContainer(server, name)
  const firstUs = Math.max(Date.now() * 1000, container.log.at(-1)?.atUs ?? 0) + 1
  const lines = texts.map((text, at) => ({ atUs: firstUs + at, source, text }))
  container.log = container.log.concat(lines).slice(-KEPT_LINES)
  void server.publish(logTopic(container), lines)
}

/** Writes "line 1", "line 2" and so on, until the returned function is called. */
export function floodLog(
  server: Unraid,
  name: string,
  linesPerSecond: number,
  textOf = (count: number) => `line ${count}`,
): Unsubscribe {
  const startedAt = Date.now()
  let written = 0
  return server.every(FLOOD_TICK_MS, () => {
    const due = Math.floor(((Date.now() - startedAt) / 1000) * linesPerSecond)
    const texts = Array.from({ length: due - written }, () => textOf(++written))
    appendLog(server, name, texts)
  })
}

export function writeRoutineLines(server: Unraid): void {
  for (const { name, state } of server.state.docker.containers) {
    if (state !== 'running') continue
    const [source, text] = server.random.pick(ROUTINE)
    appendLog(server, name, [`${text} (${server.random.int(2, 480)} ms)`], source)
  }
}

/** Docker takes the tail first, of both streams together, and applies `since` to that. */
export const linesOf = ({ log }: FakeContainer, tail: number, sinceMs = 0): LogLine[] =>
  log.slice(Math.max(0, log.length - tail)).filter(({ atUs }) => atUs >= sinceMs * 1000)

/**
 * The API's log query, with its flaws: stderr is dropped, times are cut to milliseconds so that the last line comes
 * again, and a blank line has its own stamp for a message and the present for a time, which moves the cursor.
 */
export function apiLogs(
  server: Unraid,
  { id, since, tail }: { id: string; since?: Date | null; tail?: number | null },
) {
  const container = server.state.docker.containers.find((candidate) => [candidate.id, candidate.name].includes(id))
  if (!container) throw new Error(`Failed to fetch logs for container ${id}.`)
  const lines = linesOf(container, tail && tail > 0 ? Math.min(tail, API_TAIL.most) : API_TAIL.usual, since?.getTime())
    .filter(({ source }) => source === 'stdout')
    .map((line) =>
      line.text.trim()
        ? { timestamp: new Date(line.atUs / 1000), message: line.text.trimEnd() }
        : { timestamp: new Date(), message: stampOf(line) },
    )
  return { containerId: id, lines, cursor: lines.at(-1)?.timestamp ?? since }
}
