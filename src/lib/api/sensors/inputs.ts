import type { BoardSensors } from '@/types/dashboard'

/** One input as lm-sensors names it. */
export interface SensorInput {
  /** Such as nct6798-isa-0290, where the first part is the driver. */
  chip: string
  label: string
  /** Such as temp1, fan2 or in0. It alone tells what is measured. */
  feature: string
  value: number
}

/** These ask the disk itself, which wakes it or keeps it awake. Disk temperatures are on the Storage tab. */
export const DISK_DRIVERS = ['drivetemp', 'nvme']
const CPU_DRIVERS = ['coretemp', 'k10temp', 'zenpower']
const GPU_DRIVERS = ['amdgpu', 'radeon', 'nouveau', 'i915', 'xe']
/** Best first: some AMD processors add an offset to Tctl. */
const PACKAGE_LABELS = [/^Tdie/, /^(Tctl|Package id|CPU Temp)/, /^/]

const PLAIN_NAMES = new Map([
  ['SYSTIN', 'Motherboard'],
  ['MB Temp', 'Motherboard'],
  ['CPUTIN', 'CPU socket'],
  ['PCH_CHIP_TEMP', 'Chipset'],
])

const driverOf = ({ chip }: SensorInput) => chip.split('-')[0] ?? ''

// An input with nothing wired to it reads zero, far below it, or the top of its range.
export const isRealTemperature = (celsius: number): boolean => celsius > 0 && celsius < 125
const isTemperature = ({ feature, value }: SensorInput) => feature.startsWith('temp') && isRealTemperature(value)

/** A still fan that has no name is an empty header. */
const isFan = ({ feature, label, value }: SensorInput) =>
  feature.startsWith('fan') && value < 30_000 && value >= (label === feature ? 1 : 0)

function nameOf(input: SensorInput): string {
  const { label, feature } = input
  const isGpu = GPU_DRIVERS.includes(driverOf(input))
  if (label !== feature) return isGpu ? `GPU ${label}` : (PLAIN_NAMES.get(label) ?? label)
  const number = feature.replace(/\D/g, '')
  if (feature.startsWith('fan')) return isGpu ? 'GPU fan' : `Fan ${number}`
  return isGpu ? 'GPU' : `Sensor ${number} (${driverOf(input)})`
}

export const cpuTemps = (packages: number[]): BoardSensors['boardTemps'] =>
  packages.map((c, at) => ({ label: packages.length > 1 ? `CPU ${at + 1}` : 'CPU', c }))

function packageTemperature(ofOneChip: SensorInput[]): number {
  const best = PACKAGE_LABELS.find((pattern) => ofOneChip.some(({ label }) => pattern.test(label)))
  return Math.max(...ofOneChip.filter(({ label }) => best?.test(label)).map(({ value }) => value))
}

/** Keeps the real temperatures and fans, with one temperature for each processor. */
export function toBoardSensors(all: SensorInput[]): BoardSensors {
  const inputs = all.filter((input) => !DISK_DRIVERS.includes(driverOf(input)))
  const temperatures = inputs.filter(isTemperature)
  const ofCpus = temperatures.filter((input) => CPU_DRIVERS.includes(driverOf(input)))
  const others = temperatures.filter((input) => !ofCpus.includes(input))
  const cpus = [...new Set(ofCpus.map(({ chip }) => chip))].sort()
  return {
    boardTemps: [
      ...cpuTemps(cpus.map((cpu) => packageTemperature(ofCpus.filter(({ chip }) => chip === cpu)))),
      ...others.map((input) => ({ label: nameOf(input), c: input.value })),
    ],
    fans: inputs.filter(isFan).map((input) => ({ label: nameOf(input), rpm: Math.round(input.value) })),
  }
}
