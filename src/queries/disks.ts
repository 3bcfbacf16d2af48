import { useMemo } from 'react'
import { scanDisks } from '@/lib/api/storage/scan'
import { readSmart } from '@/lib/api/storage/smart'
import { followSpin, sendSpin, SPIN_TIMEOUT_MS } from '@/lib/api/storage/spin'
import { withHostDisks, withScan } from '@/lib/diskRules'
import type { ServerLink } from '@/types/link'
import type { Disk, SmartReading, Spin } from '@/types/storage'
import { runAction } from './actions'
import { useHasSsh } from './server'
import type { ServerQuery } from './serverQuery'
import { hostDisksQuery, storageQuery } from './storage'
import { useOnRequest } from './useOnRequest'
import { useServerQuery } from './useServerQuery'

const SCAN = { key: ['diskScan'], read: scanDisks }

const SPIN_ACTIONS = {
  active: { action: 'spinUp', label: 'Spinning up…' },
  standby: { action: 'spinDown', label: 'Spinning down…' },
} as const

export const smartQuery = (disk: Disk): ServerQuery<SmartReading | null> => ({
  key: ['smart', disk.id, disk.device, disk.serial],
  read: (link) => readSmart(link, disk),
  persist: true,
  needsSsh: true,
})

/** The API's disks, with what SSH adds or, failing that, the owner's last scan. */
export function useDisks() {
  const view = useServerQuery(storageQuery)
  const hostView = useServerQuery(hostDisksQuery)
  const lastScan = useOnRequest(SCAN)
  const sshWorks = useHasSsh() && !hostView.failure
  const data = useMemo(
    () => view.data && (sshWorks ? withHostDisks(view.data, hostView.data) : withScan(view.data, lastScan.data)),
    [view.data, sshWorks, hostView.data, lastScan.data],
  )
  return { view: { ...view, data }, hostView, scan: sshWorks ? undefined : lastScan }
}

const spinning = (to: Spin, diskIds: string[]) => ({
  ...SPIN_ACTIONS[to],
  follow: {
    poll: (link: ServerLink, sentAt: number) => followSpin(link, to, diskIds, sentAt),
    giveUpMs: SPIN_TIMEOUT_MS,
  },
  refresh: [hostDisksQuery.key],
})

export const toggleSpin = (serverId: string, { id, name, spin }: Disk) => {
  const to = spin === 'active' ? 'standby' : 'active'
  return runAction(serverId, {
    ...spinning(to, [id]),
    resource: 'disk',
    id,
    state: spin ?? 'none',
    subject: name,
    send: (link) => sendSpin(link, to, id),
  })
}

export function spinAll(serverId: string, to: Spin, disks: Disk[]) {
  // An SSD may ignore it, and Unraid promises nothing for disks that it does not manage.
  const awaited = disks.filter(({ spin, isSsd, role }) => spin && !isSsd && role !== 'unassigned').map(({ id }) => id)
  return runAction(serverId, {
    ...spinning(to, awaited),
    resource: 'allDisks',
    id: 'all',
    state: 'present',
    subject: 'Disks',
    send: (link) => sendSpin(link, to),
  })
}
