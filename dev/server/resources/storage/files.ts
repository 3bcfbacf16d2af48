import type { HostFiles, Program } from '../../resource'
import type { Unraid } from '../../unraid'
import type { Slot } from './layouts'
import { LOG_PATH, logLine } from './parity'
import { fsTypeOf, isPresent, slotsOf, spaceOf, unraidId } from './slots'
import { smartText } from './smartctl'

const SMART_DIR = '/var/local/emhttp/smart/'
const ASLEEP_FOR_MS = 3 * 3_600_000

type Entries = Record<string, string | number | undefined>

export const iniLines = (entries: Entries): string =>
  Object.entries(entries)
    .map(([key, value]) => (value === undefined ? '' : `${key}="${value}"\n`))
    .join('')

const section = (entries: Entries) => `["${entries.name}"]\n${iniLines(entries)}`

const deviceEntries = (slot: Slot): Entries => ({
  name: slot.name,
  device: isPresent(slot) ? slot.device : '',
  id: isPresent(slot) ? unraidId(slot) : '',
  transport: slot.bus,
  sectors: slot.sizeKiB * 2 + 104,
  sector_size: 512,
  rotational: Number(!slot.isSsd),
  spundown: slot.asleep === undefined ? undefined : Number(slot.asleep),
  temp: slot.asleep || !isPresent(slot) ? '*' : slot.tempC,
  numErrors: slot.readErrors,
})

function slotSection(server: Unraid, slot: Slot): string {
  const { arrayStarted, power } = server.state
  const mounted = slot.fs?.unmountable ? 'Unmountable: wrong or no file system' : 'Mounted'
  const luksState = arrayStarted || power.hasKeyFile ? 1 : power.keyWasWrong ? 3 : 2
  return section({
    ...deviceEntries(slot),
    size: isPresent(slot) ? slot.sizeKiB : 0,
    status: slot.status,
    type: slot.type,
    idSb: unraidId(slot),
    sizeSb: slot.sizeKiB,
    luksState: slot.fs && (power.passphrase ? luksState : 0),
    fsType: fsTypeOf(server, slot),
    fsStatus: slot.fs && (arrayStarted ? mounted : '-'),
    ...spaceOf(server, slot),
    warning: slot.warningPct,
    critical: slot.criticalPct,
  })
}

function disksIni(server: Unraid): string {
  const assigned = server.state.storage.slots.filter((slot) => slot.type !== 'Unassigned')
  const emptyParity = ['parity', 'parity2']
    .filter((name) => !assigned.some((slot) => slot.name === name))
    .map((name) => section({ name, device: '', id: '', status: 'DISK_NP_DSBL', type: 'Parity', idSb: '', sizeSb: 0 }))
  return [...assigned.map((slot) => slotSection(server, slot)), ...emptyParity].join('')
}

const cachePath = (slot: Slot) => SMART_DIR + (slot.type === 'Unassigned' ? slot.device : slot.name)

export function storageFiles(server: Unraid): HostFiles {
  const { parity, fillLimits, schedule } = server.state.storage
  const monitored = slotsOf(server, 'Parity', 'Data', 'Cache', 'Unassigned')
  return {
    '/var/local/emhttp/disks.ini': () => disksIni(server),
    '/var/local/emhttp/devs.ini': () => slotsOf(server, 'Unassigned').map(deviceEntries).map(section).join(''),
    '/boot/config/plugins/dynamix/dynamix.cfg': `[display]\n${iniLines({ ...fillLimits })}[parity]\n${iniLines(schedule)}`,
    ...Object.fromEntries(monitored.map((slot) => [cachePath(slot), () => smartText(slot)])),
    ...(parity.log && { [LOG_PATH]: () => (parity.log ?? []).map((run) => logLine(server, run)).join('') }),
  }
}

/** Unraid stops renewing a disk's SMART cache when the disk falls asleep. */
export const smartCacheStat =
  (server: Unraid): Program =>
  ({ args }) => {
    const slot = slotsOf(server).find((candidate) => args.join(' ') === `-c %Y ${cachePath(candidate)}`)
    const readAt = slot?.asleep ? (slot.spinChangedAt ?? Date.now() - ASLEEP_FOR_MS) : Date.now()
    return slot && `${Math.floor(readAt / 1000)}\n`
  }
