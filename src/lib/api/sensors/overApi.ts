import * as z from '@/lib/zod'
import { readable } from '@/lib/api/lenient'
import { defineOperation } from '@/lib/api/operation'
import { send } from '@/lib/api/request'
import { attempt } from '@/lib/failure'
import type { BoardSensors } from '@/types/dashboard'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import { cpuTemps, isRealTemperature, toBoardSensors, type SensorInput } from './inputs'

const permission = 'INFO: READ_ANY'
/** The reply waits for every disk to spin up. */
const SCAN_TIMEOUT_MS = 60_000

/** The API converts every input as if it were a temperature, so this gives a fan its rpm back too. */
const TO_CELSIUS = {
  CELSIUS: (value: number) => value,
  FAHRENHEIT: (value: number) => (value - 32) / 1.8,
  KELVIN: (value: number) => value - 273.15,
  RANKINE: (value: number) => (value - 491.67) / 1.8,
}

const sensorSchema = z.object({
  id: z.string(),
  name: z.string(),
  current: z.object({ value: z.number(), unit: z.enum(['CELSIUS', 'FAHRENHEIT', 'KELVIN', 'RANKINE']) }),
})

const CPU_TEMPERATURE = defineOperation({
  document: '{ info { cpu { packages { temp } } } }',
  needs: 'cpuTemperature',
  permission,
  reply: z.object({ info: z.object({ cpu: z.object({ packages: z.object({ temp: readable(z.number()) }) }) }) }),
})
const SCAN = defineOperation({
  document: '{ metrics { temperature { sensors { id name current { value unit } } } } }',
  needs: 'sensors',
  permission,
  reply: z.object({ metrics: z.object({ temperature: z.nullable(z.object({ sensors: readable(sensorSchema) })) }) }),
})

function toInput({ id, name, current }: z.infer<typeof sensorSchema>): SensorInput | [] {
  const value = TO_CELSIUS[current.unit](current.value)
  if (id.startsWith('ipmi:')) return { chip: 'ipmi', label: name, feature: 'temp', value }
  const [, chip, label, feature] = /^([^:]+):(.+):([a-z]+\d+)_input$/.exec(id) ?? []
  return chip && label && feature ? { chip, label, feature, value } : []
}

/** Wakes no disk. */
export function readCpuTemperature(link: ServerLink): Promise<Result<BoardSensors>> {
  return attempt(async () => {
    const { temp } = (await send(link, CPU_TEMPERATURE)).info.cpu.packages
    return { boardTemps: cpuTemps(temp.filter(isRealTemperature)), fans: [] }
  })
}

/** Wakes every disk, so it is only for the owner to ask. */
export function scanSensors(link: ServerLink): Promise<Result<BoardSensors & { readAt: number }>> {
  return attempt(async () => {
    const { temperature } = (await send(link, SCAN, undefined, SCAN_TIMEOUT_MS)).metrics
    return { ...toBoardSensors(temperature?.sensors.flatMap(toInput) ?? []), readAt: Date.now() }
  })
}
