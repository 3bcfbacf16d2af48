import type { Resolvers } from '../../resource'
import type { Unraid } from '../../unraid'
import type { Slot } from './layouts'
import { fsTypeOf, slotsOf, spaceOf, unraidId, wakeDisks } from './slots'

const ARRAY_SLOTS = 30

/** The API gives `size` in KiB and the file system's figures in kB. */
function arrayDisk(server: Unraid, slot: Slot) {
  const lags = Date.now() - (slot.spinChangedAt ?? 0) < server.state.storage.apiLagMs
  const asleep = lags ? !slot.asleep : slot.asleep
  const space = Object.entries(spaceOf(server, slot) ?? {}).map(([name, kib]) => [name, Math.round(kib * 1.024)])
  return {
    ...slot,
    id: unraidId(slot),
    type: slot.type.toUpperCase(),
    size: slot.sizeKiB,
    rotational: !slot.isSsd,
    temp: asleep ? null : slot.tempC,
    numErrors: slot.readErrors,
    isSpinning: asleep === undefined ? null : !asleep,
    fsType: fsTypeOf(server, slot),
    ...Object.fromEntries(space),
    warning: slot.warningPct,
    critical: slot.criticalPct,
  }
}

const physicalDisk = (slot: Slot) => ({
  device: `/dev/${slot.device}`,
  type: slot.bus === 'nvme' ? 'NVMe' : slot.isSsd ? 'SSD' : 'HD',
  name: slot.model,
  serialNum: slot.serial,
  size: slot.sizeKiB * 1024,
  smartStatus: slot.smartFailed || slot.bus === 'usb' ? 'UNKNOWN' : 'OK',
  temperature: slot.bus === 'usb' ? null : slot.tempC,
})

export function diskResolvers(server: Unraid): Resolvers {
  const listed = (type: Slot['type']) => slotsOf(server, type).map((slot) => arrayDisk(server, slot))
  const scan = (found: Slot[]) => {
    if (found.length > 0) wakeDisks(server)
    return found.map(physicalDisk)
  }
  const countInArray = (status: string) =>
    server.state.storage.slots.filter((slot) => slot.type !== 'Cache' && slot.status.includes(status)).length

  return {
    Query: {
      array: () => ({}),
      disks: () => scan(slotsOf(server)),
      assignableDisks: () => scan(slotsOf(server, 'Unassigned')),
    },
    UnraidArray: {
      boot: () => listed('Flash')[0],
      parities: () => listed('Parity'),
      disks: () => listed('Data'),
      caches: () => listed('Cache'),
      capacity() {
        const used = slotsOf(server, 'Data').length
        return { disks: { used, free: ARRAY_SLOTS - used, total: ARRAY_SLOTS } }
      },
    },
    Info: { display: () => server.state.storage.fillLimits ?? { warning: NaN, critical: NaN } },
    Vars: {
      mdNumMissing: () => countInArray('MISSING'),
      // An empty parity slot counts as disabled.
      mdNumDisabled: () =>
        countInArray('DSBL') + 2 - server.state.storage.slots.filter((slot) => slot.type === 'Parity').length,
    },
  }
}
