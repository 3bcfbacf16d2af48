import * as z from '@/lib/zod'
import { runOnHost } from '@/lib/api/host'
import { maybe } from '@/lib/api/lenient'
import { defineOperation } from '@/lib/api/operation'
import { watch } from '@/lib/api/request'
import { attempt } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { ContainerStats } from '@/types/container'
import type { ServerLink } from '@/types/link'
import type { Unsubscribe } from '@/types/net'
import { READ_DOCKER } from './wire'

const ID_LENGTH = 64
/** The command itself samples for about two seconds. */
const HOST_REST_MS = 1000
const HOST_STATS = sh`docker stats --no-stream --no-trunc --format ${'{{.ID}};{{.CPUPerc}};{{.MemUsage}}'}`

const STATS = defineOperation({
  document: 'subscription { dockerContainerStats { id cpuPercent memUsage } }',
  needs: 'dockerExtras',
  permission: READ_DOCKER,
  reply: z.object({
    dockerContainerStats: z.object({ id: z.string(), cpuPercent: maybe(z.number()), memUsage: maybe(z.string()) }),
  }),
})

/** Use and limit, as Docker prints them: "1.2GiB / 15.5GiB", or "4.1kB / 2GB". */
const MEMORY = /^ *(\d+(?:\.\d+)?) ?(\w+) *\/ *(\d+(?:\.\d+)?) ?(\w+)/
const UNIT_BYTES = new Map<unknown, number>([
  ...['B', 'kB', 'MB', 'GB', 'TB'].map((unit, step) => [unit, 1000 ** step] as const),
  ...['B', 'KiB', 'MiB', 'GiB', 'TiB'].map((unit, step) => [unit, 1024 ** step] as const),
])

function bytesIn(figure?: string, unit?: string): number | undefined {
  const unitBytes = UNIT_BYTES.get(unit)
  return unitBytes && Math.round(Number(figure) * unitBytes)
}

export interface StatsListener {
  sample(id: string, stats: ContainerStats): void
  /** What was last heard no longer holds. */
  lost(): void
}

function passOn(listener: StatsListener, idText = '', cpuPct?: number, memUsage?: string): void {
  // The first row of each refresh has the terminal's cursor codes in front of its id.
  const id = idText.slice(-ID_LENGTH)
  if (id.length < ID_LENGTH) return
  const sizes = MEMORY.exec(memUsage ?? '')
  const memB = bytesIn(sizes?.[1], sizes?.[2])
  const memLimitB = bytesIn(sizes?.[3], sizes?.[4])
  // For a container that it has not measured, Docker prints "--" or zeros, and the API makes 0% of both.
  const isUnmeasured = memUsage !== undefined && !memLimitB
  listener.sample(id, isUnmeasured ? {} : { cpuPct: Number.isFinite(cpuPct) ? cpuPct : undefined, memB, memLimitB })
}

/** The API sends one frame for each running container, twice a second. It can fall silent with no error. */
export function watchStatsFromApi(link: ServerLink, listener: StatsListener): Unsubscribe {
  return watch(link, STATS, {
    next: ({ dockerContainerStats: frame }) => passOn(listener, frame.id, frame.cpuPercent, frame.memUsage),
    failed: listener.lost,
    dropped: listener.lost,
  })
}

/** The same over SSH, asked for again and again as Unraid's own Docker page does. It ends at the first failure. */
export function watchStatsFromHost(link: ServerLink, listener: StatsListener): Unsubscribe {
  let stopped = false
  let timer: ReturnType<typeof setTimeout> | undefined
  const ask = async () => {
    const output = await attempt(() => runOnHost(link, HOST_STATS))
    if (stopped) return
    if (!output.ok) return listener.lost()
    for (const line of output.value.split('\n')) {
      const [id, cpu = '', memUsage] = line.split(';')
      passOn(listener, id, parseFloat(cpu), memUsage)
    }
    timer = setTimeout(ask, HOST_REST_MS)
  }
  void ask()
  return () => {
    stopped = true
    clearTimeout(timer)
  }
}
