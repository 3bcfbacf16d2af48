import { shellOf } from '@/lib/api/host'
import { attempt } from '@/lib/failure'
import { sh } from '@/lib/shell'
import type { BoardSensors } from '@/types/dashboard'
import type { ServerLink } from '@/types/link'
import type { Result } from '@/types/result'
import { DISK_DRIVERS, toBoardSensors, type SensorInput } from './inputs'

// With no chip named, `sensors` reads them all, disks included. So it gets the other drivers by name, and does not run
// if there is none. A name with a dash would end it with a parse error.
const READ_SENSORS = sh`cat /sys/class/hwmon/*/name | sort -u |
  grep -xE '[A-Za-z0-9_]+' | grep -vxE ${DISK_DRIVERS.join('|')} | sed 's/$/-*/' |
  xargs -r sensors -uA | grep -E '^[^ ]|(temp|fan)[0-9]+_input'`

/** Reads `sensors -uA`: a chip's name, then each label with a colon after it and its values indented below. */
export function parseSensors(output: string): SensorInput[] {
  const inputs: SensorInput[] = []
  let chip = ''
  let label = ''
  for (const line of output.split('\n')) {
    const [, feature, value] = /^ +([a-z]+\d+)_input: (-?\d+\.\d+)$/.exec(line) ?? []
    if (feature) inputs.push({ chip, label, feature, value: Number(value) })
    else if (line.endsWith(':')) label = line.slice(0, -1)
    else if (/^\w+-\S+$/.test(line)) chip = line
  }
  return inputs
}

/** Wakes no disk. A board with no sensor driver loaded gives empty lists. */
export function readBoardSensors(link: ServerLink): Promise<Result<BoardSensors>> {
  return attempt(async () => toBoardSensors(parseSensors((await shellOf(link).run(READ_SENSORS)).stdout)))
}
