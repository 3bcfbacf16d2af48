import type { Unsubscribe } from '@/types/net'
import type { Unraid } from '../../unraid'
import { isDockerOn, isUp } from './model'

const REFRESH_MS = 500
const CLEAR_SCREEN = '\x1b[J\x1b[H'

function sizeText(bytes: number): string {
  const step = Math.floor(Math.log2(Math.max(bytes, 1)) / 10)
  return `${Number((bytes / 1024 ** step).toPrecision(4))}${['B', 'KiB', 'MiB', 'GiB', 'TiB'][step]}`
}

/** One refresh of `docker stats`. */
export function measure(server: Unraid) {
  const { docker, metrics } = server.state
  return docker.containers.filter(isUp).map(({ id, name, state, cpuPct, memB }, at) => {
    const swing = docker.drifting ? Math.sin(Math.floor(Date.now() / 1000) * 1.3 + at) : 0
    return {
      id,
      name,
      cpuPercent: state === 'paused' ? 0 : Number((cpuPct * (1 + swing * 0.4)).toFixed(2)),
      memUsage: `${sizeText(memB * (1 + swing * 0.004))} / ${sizeText(metrics.memory.total)}`,
    }
  })
}

/** The API's one `docker stats` process, which runs for as long as anyone subscribes. */
export function streamStats(server: Unraid, emit: (frame: unknown) => void): Unsubscribe {
  const { docker } = server.state
  const stop = server.every(REFRESH_MS, () => {
    if (docker.statsSilent || !isDockerOn(server)) return
    measure(server).forEach((row, at) => emit(at === 0 ? { ...row, id: CLEAR_SCREEN + row.id } : row))
  })
  docker.statsSubscribers++
  return () => {
    stop()
    if (--docker.statsSubscribers === 0) docker.statsSilent = false
  }
}
