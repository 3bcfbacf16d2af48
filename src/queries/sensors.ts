import { readCpuTemperature, scanSensors } from '@/lib/api/sensors/overApi'
import { readBoardSensors } from '@/lib/api/sensors/overSsh'
import type { BoardSensors } from '@/types/dashboard'
import type { ServerQuery } from './serverQuery'

/** Temperatures move slowly, and each reading starts several programs on the server. */
const POLL_MS = 10_000

export const boardSensorsQuery: ServerQuery<BoardSensors> = {
  key: ['sensors', 'board'],
  read: (link) => readBoardSensors(link),
  poll: POLL_MS,
  persist: true,
  needsSsh: true,
}

export const cpuTemperatureQuery: ServerQuery<BoardSensors> = {
  key: ['sensors', 'cpu'],
  read: (link) => readCpuTemperature(link),
  poll: POLL_MS,
  persist: true,
}

export const sensorScan = { key: ['sensors', 'scan'], read: scanSensors }
