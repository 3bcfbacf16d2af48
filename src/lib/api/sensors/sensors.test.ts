import fc from 'fast-check'
import { unwrap } from '@/lib/failure'
import { memoryServer } from '../../../../test/support/memoryServer'
import { toBoardSensors } from './inputs'
import { readCpuTemperature, scanSensors } from './overApi'
import { parseSensors, readBoardSensors } from './overSsh'

const USUAL = { CPU: 44, Motherboard: 33, Chipset: 47, 'CPU Fan': 1180, 'Fan 3': 845 }

const figures = ({ boardTemps, fans }) =>
  Object.fromEntries([...boardTemps, ...fans].map(({ label, c, rpm }) => [label, Math.round(c ?? rpm)]))

test('SSH reads the board, and never asks the drivers that talk to disks', async () => {
  const { server, ssh } = memoryServer()
  expect(figures(unwrap(await readBoardSensors(ssh)))).toEqual(USUAL)
  expect([server.state.diskWakeUps, server.commands.length]).toEqual([0, 1])
})

test.each([{}, { 'drivetemp-scsi-1-0': [['temp1', 'temp1', 36]] }])(
  'with chips %j there is nothing to read',
  async (chips) => {
    const { server, api, ssh } = memoryServer()
    server.state.sensors.chips = chips
    expect(figures(unwrap(await readBoardSensors(ssh)))).toEqual({})
    expect(figures(unwrap(await readCpuTemperature(api)))).toEqual({})
    expect(server.state.diskWakeUps).toBe(0)
  },
)

test("the API gives the CPU's temperature without waking a disk", async () => {
  const { server, api } = memoryServer()
  expect(figures(unwrap(await readCpuTemperature(api)))).toEqual({ CPU: 44 })
  expect(server.state.diskWakeUps).toBe(0)
})

test.each(['CELSIUS', 'FAHRENHEIT'])('a scan in %s gives what SSH gives', async (unit) => {
  const { server, api } = memoryServer()
  server.state.sensors.unit = unit
  expect(figures(unwrap(await scanSensors(api)))).toEqual(USUAL)
  expect(server.state.diskWakeUps).toBeGreaterThan(0)
})

test('each processor has one temperature, and a named fan shows even when it stands still', () => {
  const chip = (name, inputs) =>
    `${name}\n${inputs.map(([label, feature, value]) => `${label}:\n  ${feature}_input: ${value}.000\n`).join('')}\n`
  const output = [
    chip('coretemp-isa-0001', [
      ['Core 0', 'temp2', 40],
      ['Core 1', 'temp3', 43],
    ]),
    chip('coretemp-isa-0000', [
      ['Package id 0', 'temp1', 50],
      ['Core 0', 'temp2', 52],
    ]),
    chip('k10temp-pci-00c3', [
      ['Tctl', 'temp1', 70],
      ['Tdie', 'temp2', 60],
    ]),
    chip('amdgpu-pci-0500', [['edge', 'temp1', 39]]),
    chip('it8688-isa-0a40', [
      ['temp1', 'temp1', 31],
      ['temp2', 'temp2', 127],
      ['Array Fan', 'fan1', 0],
    ]),
  ].join('')
  expect(figures(toBoardSensors(parseSensors(output)))).toEqual({
    'CPU 1': 50,
    'CPU 2': 43,
    'CPU 3': 60,
    'GPU edge': 39,
    'Sensor 1 (it8688)': 31,
    'Array Fan': 0,
  })
})

test('any label and value survive the output of sensors', () => {
  const input = fc.record({
    chip: fc.constantFrom('nct6798-isa-0290', 'gigabyte_wmi-virtual-0', 'jc42-i2c-0-18'),
    label: fc.string(),
    feature: fc.constantFrom('temp1', 'temp12', 'fan2', 'in0'),
    value: fc.integer().map((thousandths) => thousandths / 1000),
  })
  const print = ({ chip, label, feature, value }) =>
    `${chip}\n${label}:\n  ${feature}_input: ${value.toFixed(3)}\n  ${feature}_max: 1.000\n(${label})\n\n`
  fc.assert(
    fc.property(fc.array(input), (inputs) => void expect(parseSensors(inputs.map(print).join(''))).toEqual(inputs)),
  )
})

test('other text gives no reading', () => {
  fc.assert(fc.property(fc.array(fc.string()), (lines) => void expect(parseSensors(lines.join('\n'))).toEqual([])))
})
