import type { ContainerStatus } from '@/types/container'
import type { UpsStatus } from '@/types/dashboard'
import type { ParityHealth } from '@/types/parity'
import type { TempUnit } from '@/types/settings'
import type { Disk, DiskStatus, FillLimits, Storage } from '@/types/storage'
import type { Vm } from '@/types/vm'
import { fillLevel, heatLevel, usedPercent } from './diskRules'
import { counted, formatDate, formatDuration, formatPercent, formatSize, formatTemperature, joinFacts } from './format'
import { isOverdue } from './parityRules'

/** Where the owner can do something about a finding. */
export type PlaceToMend =
  { at: 'storage'; diskId?: string } | { at: 'container'; name: string } | { at: 'vms' | 'power' | 'notifications' }

export interface Finding {
  /** Red: data or a service is being lost. Amber: it may come to that. */
  severity: 'red' | 'amber'
  title: string
  detail?: string
  place: PlaceToMend
  isSmartFailure?: boolean
}

/** Undefined is what could not be read, and null what the server does not have or run. */
export interface ServerFacts {
  storage?: Storage
  fillLimits?: FillLimits
  parity?: ParityHealth
  containers?: (ContainerStatus & { name: string })[] | null
  vms?: Vm[] | null
  ups?: UpsStatus | null
  unreadAlerts?: number
}

/** A rule's finding, or whatever made its condition false. */
type Verdict = Finding | false | 0 | undefined

const findingAt =
  (place: PlaceToMend) =>
  (severity: Finding['severity'], title: string, detail?: string): Finding => ({ severity, title, detail, place })

const inStorage = findingAt({ at: 'storage' })
const inPower = findingAt({ at: 'power' })

const FAULTS: Partial<Record<DiskStatus, [Finding['severity'], string, string]>> = {
  disabled: ['red', 'is disabled', 'Unraid has stopped using it.'],
  missing: ['red', 'is missing', 'Check its power and data cables.'],
  unmountable: ['red', 'is unmountable', 'Its files cannot be reached. Formatting it would erase them.'],
  wrong: ['red', 'is the wrong disk', 'Its slot expects another one.'],
  invalid: ['amber', 'is not rebuilt yet', 'The array has less protection until it is.'],
}

function diskVerdicts(disk: Disk, limits: FillLimits | undefined, unit: TempUnit): Verdict[] {
  const { id: diskId, name, pool, space, readErrors } = disk
  const found = findingAt({ at: 'storage', diskId })
  const [fault, heat, fill] = [FAULTS[disk.status], heatLevel(disk), fillLevel(disk, limits)]
  const smart = found('red', `SMART failure on ${name}`, 'It reports that it is failing. Back it up and replace it.')
  const fullness = `${pool ? `Pool ${pool}` : name} is ${formatPercent(usedPercent(space))} full`
  return [
    disk.smart === 'failed' && { ...smart, isSmartFailure: true },
    fault && found(fault[0], `${name} ${fault[1]}`, fault[2]),
    !!readErrors &&
      found('red', `${name} has ${counted(readErrors, 'read error')}`, 'Check its SMART report and cables.'),
    heat && found(heat, `${name} is hot`, formatTemperature(disk.tempC, unit)),
    fill && found(fill, fullness, `${formatSize(space?.freeB)} free`),
  ]
}

function storageVerdicts(
  { arrayState, disks, unnamedMissing }: Storage,
  limits: FillLimits | undefined,
  unit: TempUnit,
) {
  return [
    unnamedMissing > 0 &&
      inStorage('red', `${counted(unnamedMissing, 'disk is', 'disks are')} missing`, FAULTS.missing?.[2]),
    ...disks.flatMap((disk) => diskVerdicts(disk, limits, unit)),
    arrayState === 'stopped' && inPower('amber', 'The array is stopped', 'Shares, containers and VMs are offline.'),
  ]
}

function parityVerdicts(health: ParityHealth, now: number): Verdict[] {
  const last = health.checkedAt ? `Last checked ${formatDate(health.checkedAt)}` : 'No finished check is on record.'
  return [
    !!health.errors && inStorage('red', counted(health.errors, 'parity error'), 'Found by the latest check.'),
    isOverdue(health, now) && inStorage('amber', 'A parity check is overdue', last),
  ]
}

function upsVerdict({ status, chargePct, runtimeMin }: UpsStatus): Verdict {
  const left = joinFacts(
    chargePct !== undefined && `${formatPercent(chargePct)} charge`,
    runtimeMin !== undefined && `${formatDuration(runtimeMin * 60)} left`,
  )
  if (status === 'lowBattery') return inPower('red', 'The UPS battery is low', left)
  return status === 'onBattery' && inPower('red', 'The UPS is on battery', left)
}

function containerVerdict({ name, state, health, exitCode }: ContainerStatus & { name: string }): Verdict {
  const found = findingAt({ at: 'container', name })
  if (state === 'restarting') return found('red', `${name} keeps restarting`, `It last exited with code ${exitCode}.`)
  return health === 'unhealthy' && found('amber', `${name} is unhealthy`, 'Its health check is failing.')
}

/** All that needs the owner, the most severe first. Within a severity, data comes before services. */
export function findingsIn(facts: ServerFacts, now: number, unit: TempUnit): Finding[] {
  const { storage, fillLimits, parity, containers, vms, ups, unreadAlerts } = facts
  const verdicts: Verdict[] = [
    !!ups && upsVerdict(ups),
    ...(storage ? storageVerdicts(storage, fillLimits, unit) : []),
    ...(parity ? parityVerdicts(parity, now) : []),
    ...(vms ?? []).map(
      ({ name, state }) =>
        state === 'crashed' &&
        findingAt({ at: 'vms' })('red', `${name} has crashed`, 'Force Stop the VM, then start it again.'),
    ),
    ...(containers ?? []).map(containerVerdict),
    !!unreadAlerts && findingAt({ at: 'notifications' })('amber', counted(unreadAlerts, 'unread alert')),
  ]
  const isAmber = ({ severity }: Finding) => Number(severity === 'amber')
  return verdicts.filter((verdict) => !!verdict).sort((a, b) => isAmber(a) - isAmber(b))
}

/** What the facts leave open, in words for a list. While there is any, nothing may say that all is well. */
export function gapsIn({ storage, fillLimits, parity, containers, vms, ups, unreadAlerts }: ServerFacts): string[] {
  const present = storage?.disks.filter((disk) => disk.device) ?? []
  const unjudged = present.filter((disk) => disk.smart === 'unknown').length
  const gaps = {
    disks: !storage || storage.arrayState === 'unknown' || present.some((disk) => disk.status === 'unknown'),
    [unjudged < present.length ? `SMART on ${counted(unjudged, 'disk')}` : 'SMART']: unjudged > 0,
    'fill limits': !fillLimits,
    parity: !parity,
    containers: containers === undefined,
    VMs: vms === undefined,
    UPS: ups === undefined || ups?.status === 'noContact' || ups?.status === 'unknown',
    alerts: unreadAlerts === undefined,
  }
  return Object.keys(gaps).filter((name) => gaps[name])
}
