import { followArray, startArray, stopArray } from '@/lib/api/power/array'
import { endBoot, followReboot } from '@/lib/api/power/machine'
import { followMover, startMover } from '@/lib/api/power/mover'
import { readStartChecks } from '@/lib/api/power/startChecks'
import { readPower } from '@/lib/api/power/status'
import type { PowerStatus, StartChecks } from '@/types/power'
import { runAction } from './actions'
import type { ServerQuery } from './serverQuery'

/** A VM that is slow to shut down, or a disk that will not unmount, can hold the server up for long. */
const GIVE_UP_MS = 30 * 60_000
/** Shares, containers, VMs and disks all follow the array. */
const EVERYTHING = [[]]

export const powerQuery: ServerQuery<PowerStatus> = { key: ['power'], read: readPower, poll: true, persist: true }

export const startChecksQuery: ServerQuery<StartChecks> = {
  key: ['startChecks'],
  read: readStartChecks,
  poll: true,
  needsSsh: true,
}

/** The passphrase lives only in this call: it reaches no store and no cache. */
export const changeArray = (serverId: string, action: 'start' | 'stop', status: PowerStatus, passphrase?: string) =>
  runAction(serverId, {
    resource: 'array',
    id: 'array',
    action,
    state: status.arrayState,
    label: action === 'start' ? 'Starting…' : 'Stopping…',
    subject: 'Array',
    send: (link) => (action === 'start' ? startArray(link, passphrase) : stopArray(link)),
    follow: { poll: followArray, giveUpMs: GIVE_UP_MS },
    refresh: EVERYTHING,
  })

export const runMover = (serverId: string, status: PowerStatus) =>
  runAction(serverId, {
    resource: 'mover',
    id: 'mover',
    action: 'start',
    state: status.mover,
    label: 'Starting…',
    subject: 'Mover',
    send: startMover,
    follow: { poll: followMover, giveUpMs: GIVE_UP_MS },
    refresh: [powerQuery.key],
  })

export const reboot = (serverId: string) =>
  runAction(serverId, {
    resource: 'power',
    id: 'power',
    action: 'reboot',
    state: 'on',
    label: 'Rebooting…',
    subject: 'Reboot',
    send: (link) => endBoot(link, 'reboot'),
    follow: { poll: followReboot, giveUpMs: GIVE_UP_MS },
    refresh: EVERYTHING,
  })

/** There is nothing to follow: a server that is off cannot say so. */
export const shutDown = (serverId: string) =>
  runAction(serverId, {
    resource: 'power',
    id: 'power',
    action: 'shutDown',
    state: 'on',
    label: 'Shutting down…',
    subject: 'Shut down',
    send: (link) => endBoot(link, 'shutDown'),
    refresh: [powerQuery.key],
  })
