import fc from 'fast-check'
import { unwrap } from '@/lib/failure'
import { OS_VERSIONS } from '../../../dev/server/state'
import { memoryLink } from '../../../test/support/memoryLink'
import { memoryServer } from '../../../test/support/memoryServer'
import { parseApcaccess, readUps } from './ups'

const read = async (link) => unwrap(await readUps(link))

function serverWith(changes, options) {
  const made = memoryServer(options)
  Object.assign(made.server.state.ups.report, changes)
  return made
}

test.each(Object.keys(OS_VERSIONS))('API %s gives the runtime in minutes', async (apiVersion) => {
  const { server, ssh } = serverWith({ minutesLeft: 42 }, { apiVersion })
  expect(await read(ssh)).toMatchObject({ status: 'online', chargePct: 97, runtimeMin: 42, loadPct: 18 })
  expect(server.commands).toEqual([])
})

test.each([
  ['TRIM ONLINE', { status: 'online', replaceBattery: false }],
  ['ONLINE REPLACEBATT', { status: 'online', replaceBattery: true }],
  ['ONBATT', { status: 'onBattery' }],
  ['ONBATT LOWBATT', { status: 'lowBattery' }],
  ['SOMETHING NEW', { status: 'unknown' }],
])('status %s', async (status, expected) => expect(await read(serverWith({ status }).api)).toMatchObject(expected))

test.each([
  [{ status: 'COMMLOST' }, { status: 'noContact' }],
  [{ status: 'COMMLOST', chargePct: 80, loadPct: 10, minutesLeft: 9 }, { status: 'noContact' }],
  [{}, { status: 'unknown' }],
  [{ status: 'ONLINE' }, { status: 'online', replaceBattery: false }],
  [undefined, null],
])('a UPS that reports %j shows no figure', async (report, expected) => {
  const { server, api, ssh } = memoryServer()
  server.state.ups.report = report
  expect([await read(api), await read(ssh)]).toEqual([expected, expected])
})

test('a load of 25% shows when it is real, and not when the API made it up', async () => {
  expect(await read(serverWith({ loadPct: 25 }).api)).toMatchObject({ loadPct: 25, loadW: 225 })
  const { api, ssh } = serverWith({ chargePct: 100, loadPct: undefined, nominalWatts: undefined })
  for (const link of [api, ssh]) expect(await read(link)).toMatchObject({ chargePct: 100, loadPct: undefined })
})

test('SSH settles figures that only look made up', async () => {
  const { ssh } = serverWith({ chargePct: 100, loadPct: 25, minutesLeft: 60 })
  expect(await read(ssh)).toMatchObject({ chargePct: 100, loadPct: 25, runtimeMin: 60 })
})

test('from API 4.37.4 the key needs CONFIG, or else SSH', async () => {
  const { server, ssh } = memoryServer({ apiVersion: '4.37.4' })
  const key = server.addKey(['INFO: READ_ANY'])
  expect((await readUps(memoryLink(server, { key }))).failure.message).toContain('CONFIG: READ_ANY')
  expect(await read(memoryLink(server, { key, shell: ssh.shell }))).toMatchObject({ runtimeMin: 42.5, loadW: 162 })
})

test('no output of apcaccess gives a figure that is not a number', () => {
  const key = fc.constantFrom('STATUS', 'BCHARGE', 'TIMELEFT', 'LOADPCT', 'NOMPOWER', '')
  const value = fc.oneof(fc.string(), fc.double().map(String))
  const property = fc.property(fc.array(fc.tuple(key, value)), (lines) => {
    const { chargePct, runtimeMin, loadPct } = parseApcaccess(lines.map((line) => line.join(' : ')).join('\n'))
    for (const figure of [chargePct, runtimeMin, loadPct])
      expect(Number.isFinite(figure ?? 0) && !(figure < 0)).toBe(true)
  })
  fc.assert(property)
})
