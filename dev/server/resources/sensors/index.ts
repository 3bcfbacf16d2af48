import type { ProgramResult, Resource } from '../../resource'
import type { Unraid } from '../../unraid'
import { wakeDisks } from '../storage/slots'

type Reading = [label: string, feature: string, value: number]

export interface SensorsState {
  /** By lm-sensors' name for the chip, which starts with its driver's. */
  chips: Record<string, Reading[]>
  /** The unit that the owner chose for the API. */
  unit: 'CELSIUS' | 'FAHRENHEIT'
}

const driverOf = (chip: string) => chip.split('-')[0]

/** Every input counts as a temperature, fans and volts too, and reading them scans the disks. */
function temperatures(server: Unraid) {
  const { chips, unit } = server.state.sensors
  const sensor = (id: string, name: string, value: number) => ({
    id,
    name,
    current: { unit, value: unit === 'FAHRENHEIT' ? value * 1.8 + 32 : value },
  })
  const inputs = Object.entries(chips).flatMap(([chip, readings]) =>
    readings.map(([label, feature, value]) => sensor(`${chip}:${label}:${feature}_input`, `${chip} ${label}`, value)),
  )
  wakeDisks(server)
  return { sensors: [...inputs, sensor('disk:ZL2A41KQ', 'ST12000VN0008', 36)] }
}

function packageTemperatures({ chips }: SensorsState): number[] {
  const packages = Object.entries(chips).filter(([chip]) => /^(k10temp|coretemp)-/.test(chip))
  return packages.length > 0 ? packages.map(([, [first]]) => first?.[2] ?? -1) : [-1]
}

function printRaw(server: Unraid, patterns: string[]): ProgramResult {
  const isWanted = (chip: string) => patterns.length === 0 || patterns.includes(`${driverOf(chip)}-*`)
  const chips = Object.entries(server.state.sensors.chips).filter(([chip]) => isWanted(chip))
  if (chips.length === 0) return { stderr: 'Specified sensor(s) not found!\n', exitCode: 1 }
  // This driver asks the disk itself.
  if (chips.some(([chip]) => driverOf(chip) === 'drivetemp')) wakeDisks(server)
  const print = ([label, feature, value]: Reading) =>
    `${label}:\n  ${feature}_input: ${value.toFixed(3)}\n  ${feature}_max: 80.000\n  ${feature}_alarm: 0.000\n`
  return chips.map(([chip, readings]) => `${chip}\n${readings.map(print).join('')}\n`).join('')
}

export const sensors: Resource<SensorsState> = {
  create: () => ({
    unit: 'CELSIUS',
    chips: {
      'k10temp-pci-00c3': [['Tctl', 'temp1', 44.25]],
      'nct6798-isa-0290': [
        ['Vcore', 'in0', 1.05],
        ['fan1', 'fan1', 0],
        ['CPU Fan', 'fan2', 1180],
        ['fan3', 'fan3', 845],
        ['SYSTIN', 'temp1', 33],
        ['AUXTIN1', 'temp4', -62],
        ['PCH_CHIP_TEMP', 'temp9', 47],
        ['PCH_CPU_TEMP', 'temp10', 0],
      ],
      'nvme-pci-0100': [['Composite', 'temp1', 41.85]],
      'drivetemp-scsi-1-0': [['temp1', 'temp1', 36]],
    },
  }),

  typeDefs: (since) =>
    [
      since('4.26.0') && 'type InfoCpu { packages: CpuPackages! } type CpuPackages { temp: [Float!]! }',
      since('4.30.0') &&
        `type Metrics { temperature: TemperatureMetrics }
         type TemperatureMetrics { sensors: [TemperatureSensor!]! }
         type TemperatureSensor { id: PrefixedID!, name: String!, current: TemperatureReading! }
         type TemperatureReading { value: Float!, unit: TemperatureUnit! }
         enum TemperatureUnit { CELSIUS FAHRENHEIT }`,
    ]
      .filter(Boolean)
      .join('\n'),

  resolvers: (server) => ({
    InfoCpu: { packages: () => ({ temp: packageTemperatures(server.state.sensors) }) },
    Metrics: { temperature: () => temperatures(server) },
  }),

  programs: (server) => ({
    sensors: ({ args }) =>
      printRaw(
        server,
        args.filter((word) => !word.startsWith('-')),
      ),
  }),

  files: ({ state }) =>
    Object.fromEntries(
      Object.keys(state.sensors.chips).map((chip, at) => [`/sys/class/hwmon/hwmon${at}/name`, `${driverOf(chip)}\n`]),
    ),
}
