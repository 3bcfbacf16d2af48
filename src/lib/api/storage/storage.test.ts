import { fillLevel, heatLevel, temperatureLevel, withHostDisks, withScan } from '@/lib/diskRules'
import { unwrap } from '@/lib/failure'
import { formatSize } from '@/lib/format'
import { sh } from '@/lib/shell'
import { setLayout, slotNamed } from '../../../../dev/server/resources/storage/slots'
import { memoryServer } from '../../../../test/support/memoryServer'
import { runOnHost } from '../host'
import { readArrayUsage, readFillLimits, readStorage } from './array'
import { readHostDisks } from './hostDisks'
import { scanDisks } from './scan'
import { readSmart } from './smart'
import { followSpin, sendSpin } from './spin'

async function storageOf(link) {
  return withHostDisks(unwrap(await readStorage(link)), link.shell && unwrap(await readHostDisks(link)))
}
const diskOf = async (link, id) => (await storageOf(link)).disks.find((disk) => disk.id === id)
const LONG_AGO = 0

test('@field a size of 3907018532 is 4 TB, and so is its file system, which comes in another unit', async () => {
  const { sizeB, space } = await diskOf(memoryServer().api, 'disk4')
  expect([sizeB, formatSize(sizeB), formatSize(space.sizeB)]).toEqual([4_000_786_976_768, '4 TB', '4 TB'])
})

test.each(['4.25.3', '4.37.2'])('@field no routine read wakes a disk on API %s', async (apiVersion) => {
  const { server, ssh } = memoryServer({ apiVersion, size: 10 })
  const { disks } = await storageOf(ssh)
  expect(disks.filter(({ role }) => role === 'data' || role === 'parity')).toHaveLength(30)
  expect(disks.filter(({ smart }) => smart !== 'passed')).toEqual([])
  for (const disk of disks) expect(unwrap(await readSmart(ssh, disk)).verdict).toBe('passed')
  expect(server.state.diskWakeUps).toBe(0)

  await runOnHost(ssh, sh`smartctl -H /dev/sdb`)
  expect(server.state.diskWakeUps).toBe(1)
})

test.each(['4.29.2', '4.37.2'])('a scan on API %s finds the spare disk, and not the boot drive', async (apiVersion) => {
  const { server, api } = memoryServer({ apiVersion })
  slotNamed(server, 'disk1').smartFailed = true
  const { disks } = withScan(await storageOf(api), unwrap(await scanDisks(api)))
  expect(disks.filter(({ role }) => role === 'unassigned')).toMatchObject([{ device: 'sdg', smart: 'passed' }])
  expect(disks.filter(({ smart }) => smart === 'unknown')).toMatchObject([{ id: 'disk1' }])
  expect(server.state.diskWakeUps).toBe(4)
})

test.each(['usual', 'dualParity', 'noParity', 'namedPools', 'noArray', 'thirtyDisks'])(
  'the healthy layout %s has nothing missing, hot or full',
  async (layout) => {
    const { server, api, ssh } = memoryServer()
    setLayout(server, layout)
    const limits = unwrap(await readFillLimits(api))
    expect((await storageOf(api)).unnamedMissing).toBe(0)
    const { disks } = await storageOf(ssh)
    expect(disks.filter((disk) => disk.status !== 'ok' || heatLevel(disk) || fillLevel(disk, limits))).toEqual([])
    expect(unwrap(await readArrayUsage(api)).of).toBe(layout === 'noArray' ? 'pools' : 'array')
  },
)

test.each(['DISK_NP_MISSING', 'DISK_NP_DSBL'])('a disk in %s is counted, and with SSH named', async (status) => {
  const { server, api, ssh } = memoryServer()
  const { serial } = Object.assign(slotNamed(server, 'disk2'), { status })
  expect(await storageOf(api)).toMatchObject({ unnamedMissing: 1 })
  expect(await storageOf(ssh)).toMatchObject({ unnamedMissing: 0 })
  expect(await diskOf(ssh, 'disk2')).toMatchObject({ status: 'missing', serial })
})

test('a stopped array has no figures of use', async () => {
  const { server, api } = memoryServer()
  server.state.arrayStarted = false
  expect(unwrap(await readArrayUsage(api))).toEqual({ arrayState: 'stopped', of: 'array' })
})

test('nulls and unknown values spoil only themselves', async () => {
  const { server, api } = memoryServer()
  server.faults.rewrite = ({ data }) => {
    Object.assign(data.array.disks[0], { id: null, status: 'DISK_FUTURE', size: null, temp: null, fsFree: null })
    data.array.disks[1] = null
  }
  const { disks } = await storageOf(api)
  expect(disks.map(({ id }) => id)).toEqual(['parity', 'disk1', 'disk3', 'disk4', 'cache', 'cache2'])
  expect(disks[1]).toMatchObject({ status: 'unknown', sizeB: undefined, tempC: undefined, space: undefined })
})

test("a disk's own fill limits win, zero turns one off, and unsaved ones are Unraid's", async () => {
  const { server, api } = memoryServer()
  const slot = slotNamed(server, 'disk1')
  const levelAt = async (usedPct) => {
    slot.fs.usedPct = usedPct
    return fillLevel(await diskOf(api, 'disk1'), unwrap(await readFillLimits(api)))
  }
  server.state.storage.fillLimits = undefined
  expect([await levelAt(70), await levelAt(71), await levelAt(91)]).toEqual([undefined, 'amber', 'red'])
  server.state.storage.fillLimits = { warning: 95, critical: 98 }
  expect([await levelAt(91), await levelAt(100)]).toEqual([undefined, 'red'])
  Object.assign(slot, { warningPct: 50, criticalPct: 0 })
  expect([await levelAt(51), await levelAt(100)]).toEqual(['amber', 'amber'])
})

test('a temperature is amber above 50 and red above 55, but an SSD needs attention only from 60', () => {
  expect([50, 51, 55, 56, undefined].map(temperatureLevel)).toEqual([undefined, 'amber', 'amber', 'red', undefined])
  expect([59, 60, 71].map((tempC) => heatLevel({ tempC, isSsd: true }))).toEqual([undefined, 'amber', 'red'])
})

test('a sleeping disk is not asked for SMART even from a stale screen, and its cached reading has its age', async () => {
  const { server, ssh } = memoryServer()
  for (const id of ['disk2', 'dev1']) {
    const { readAt, attributes } = unwrap(await readSmart(ssh, { ...(await diskOf(ssh, id)), spin: 'active' }))
    expect(Math.round((Date.now() - readAt) / 3_600_000)).toBe(3)
    expect(attributes[0]).toEqual({ label: 'Reallocated sectors', value: 0 })
  }
  expect(server.commands.join()).not.toContain('smartctl')
})

test('SMART is asked only of a device that is still that disk, and awake', async () => {
  const { server, ssh } = memoryServer()
  const [disk1, disk2, disk3, dev1] = await Promise.all(
    ['disk1', 'disk2', 'disk3', 'dev1'].map((id) => diskOf(ssh, id)),
  )
  slotNamed(server, 'disk3').smartFailed = true
  for (const { device } of [disk2, disk3]) {
    expect(unwrap(await readSmart(ssh, { ...disk1, device })).verdict).toBe('passed')
  }
  unwrap(await readSmart(ssh, { ...dev1, id: `/dev/${dev1.device}` }))
  expect(server.commands.join()).not.toContain('smartctl')

  unwrap(await readSmart(ssh, disk1))
  expect(server.commands.join()).toContain(`smartctl -n standby -H -A -l error '/dev/${disk1.device}'`)
})

test('a new spin state shows while the API still has the old one', async () => {
  const { api, ssh } = memoryServer()
  const sentAt = unwrap(await sendSpin(ssh, 'standby', 'disk1'))
  expect(unwrap(await followSpin(ssh, 'standby', ['disk1'], sentAt)).done).toBe(true)
  expect(await diskOf(api, 'disk1')).toMatchObject({ spin: 'active' })
  expect(await diskOf(ssh, 'disk1')).toMatchObject({ spin: 'standby', tempC: undefined })
})

test('a disk that stays awake is named', async () => {
  const { server, ssh } = memoryServer()
  slotNamed(server, 'disk3').busy = 'staysAwake'
  const sentAt = unwrap(await sendSpin(ssh, 'standby'))
  expect(unwrap(await followSpin(ssh, 'standby', ['disk1', 'disk3'], sentAt + 60_000)).done).toBe(false)
  const { failure } = await followSpin(ssh, 'standby', ['disk1', 'disk3'], LONG_AGO)
  expect(failure.message).toBe('disk3 stayed awake, and may be in use.')
})

test("a slot's name stays one value in the form", async () => {
  const { server, ssh } = memoryServer()
  const name = "x'&startState=STARTED&cmdCheck=Check"
  expect((await sendSpin(ssh, 'active', name)).failure.message).toBe(`No such device: ${name}`)
  expect(server.state.storage.parity.commands).toEqual([])
})
