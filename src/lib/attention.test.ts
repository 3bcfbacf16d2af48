import { findingsIn, gapsIn } from './attention'

const NOW = Date.parse('2027-01-07T12:00:00Z')
const TB = 1e12
const space = (usedPct) => ({ sizeB: TB, usedB: (TB * usedPct) / 100, freeB: TB - (TB * usedPct) / 100 })
const DISK = {
  id: 'disk1',
  name: 'disk1',
  device: 'sdb',
  status: 'ok',
  smart: 'passed',
  tempC: 38,
  readErrors: 0,
  space: space(50),
}
const withDisk = (change, more = {}) => ({
  storage: { arrayState: 'started', unnamedMissing: 0, disks: [{ ...DISK, ...change }], ...more },
})
const HEALTHY = {
  ...withDisk({}),
  fillLimits: { warningPct: 70, criticalPct: 90 },
  parity: { errors: 0, dueAt: '2027-02-01T00:00:00Z' },
  containers: [
    { name: 'plex', state: 'running', health: 'starting' },
    { name: 'stopped-on-purpose', state: 'exited', exitCode: 137 },
  ],
  vms: [{ name: 'Windows', state: 'shutoff' }],
  ups: { status: 'online' },
  unreadAlerts: 0,
}

const raised = (change) =>
  findingsIn({ ...HEALTHY, ...change }, NOW, 'C').map(({ severity, title }) => `${severity}: ${title}`)

test.each([
  ['a healthy server', {}],
  ['services that are off, and no UPS', { containers: null, vms: null, ups: null }],
  ['an SSD at 59 °C', withDisk({ isSsd: true, tempC: 59 })],
  ['a disk at 50 °C', withDisk({ tempC: 50 })],
  ['a sleeping disk', withDisk({ tempC: undefined })],
  [
    'a full disk within its own limits',
    withDisk({ space: space(97), fillLimits: { warningPct: 98, criticalPct: 99 } }),
  ],
  ['a full disk with limits off', { ...withDisk({ space: space(99) }), fillLimits: { warningPct: 0, criticalPct: 0 } }],
])('%s raises nothing, and leaves no gap', (_case, change) => {
  expect(raised(change)).toEqual([])
  expect(gapsIn({ ...HEALTHY, ...change })).toEqual([])
})

test.each([
  ['red: SMART failure on disk1', withDisk({ smart: 'failed' })],
  ['red: disk1 is disabled', withDisk({ status: 'disabled' })],
  ['red: disk1 is missing', withDisk({ status: 'missing' })],
  ['red: 2 disks are missing', withDisk({}, { unnamedMissing: 2 })],
  ['red: disk1 has 1,024 read errors', withDisk({ readErrors: 1024 })],
  ['amber: disk1 is hot', withDisk({ tempC: 51 })],
  ['red: disk1 is hot', withDisk({ tempC: 56 })],
  ['amber: disk1 is hot', withDisk({ isSsd: true, tempC: 60 })],
  ['amber: disk1 is 71% full', withDisk({ space: space(71) })],
  ['red: Pool cache is 95% full', withDisk({ pool: 'cache', space: space(95) })],
  ['amber: The array is stopped', withDisk({}, { arrayState: 'stopped' })],
  ['red: 3 parity errors', { parity: { errors: 3 } }],
  ['amber: A parity check is overdue', { parity: { dueAt: '2027-01-01T00:00:00Z' } }],
  ['red: db keeps restarting', { containers: [{ name: 'db', state: 'restarting', exitCode: 1 }] }],
  ['amber: db is unhealthy', { containers: [{ name: 'db', state: 'running', health: 'unhealthy' }] }],
  ['red: Windows has crashed', { vms: [{ name: 'Windows', state: 'crashed' }] }],
  ['red: The UPS is on battery', { ups: { status: 'onBattery' } }],
  ['red: The UPS battery is low', { ups: { status: 'lowBattery' } }],
  ['amber: 1 unread alert', { unreadAlerts: 1 }],
])('raises %s', (finding, change) => expect(raised(change)).toEqual([finding]))

test('puts the most severe first', () => {
  expect(raised({ ...withDisk({ tempC: 52 }), vms: [{ name: 'Windows', state: 'crashed' }] })).toEqual([
    'red: Windows has crashed',
    'amber: disk1 is hot',
  ])
})

test('names all that it could not check', () => {
  expect(gapsIn({})).toEqual(['disks', 'fill limits', 'parity', 'containers', 'VMs', 'UPS', 'alerts'])
  expect(gapsIn({ ...HEALTHY, ...withDisk({ smart: 'unknown' }), ups: { status: 'noContact' } })).toEqual([
    'SMART',
    'UPS',
  ])
  expect(gapsIn({ ...HEALTHY, ...withDisk({}, { disks: [DISK, { ...DISK, smart: 'unknown' }] }) })).toEqual([
    'SMART on 1 disk',
  ])
})
