import type { ParityCheck } from '@/types/parity'
import type { PowerStatus, StartObstacle } from '@/types/power'
import { counted, firstFew } from './format'
import { isCheck, JOB_NAMES } from './parityRules'

const LONGEST_PASSPHRASE = 512
const NAMES_SHOWN = 3

export const OBSTACLES: Record<StartObstacle, string> = {
  licence: "The server's licence does not allow the array to start. Its Main page says why.",
  missingDisk: "A disk is missing, and starting would drop it. Check its cables, or decide on the server's Main page.",
  changedDisks: "The disks have changed, and starting may overwrite one. Decide on the server's Main page.",
  invalidLayout: 'The server cannot start with the disks as they are assigned. Its Main page says why.',
  newKey: "The disks are yet to be encrypted. Choose their passphrase on the server's Main page.",
}

/** Unraid's own limits on a typed passphrase. */
export function passphraseProblem(passphrase: string): string | undefined {
  if (!passphrase) return 'Enter the passphrase.'
  if (passphrase.length > LONGEST_PASSPHRASE) return `A passphrase has at most ${LONGEST_PASSPHRASE} characters.`
  if (/^[ -~]+$/.test(passphrase)) return undefined
  return 'Unraid takes only plain ASCII here: no accents, curly quotes, long dashes or tabs.'
}

/** As on Unraid's own page, the array is not stopped under running work. */
export function whyNoStop({ mover }: PowerStatus, parity: ParityCheck | undefined): string | undefined {
  if (parity?.status === 'running') return `A ${JOB_NAMES[parity.job]} is running. Pause or cancel it first.`
  return mover === 'running' ? 'The mover is running. Wait for it to finish.' : undefined
}

export function whyNoMover(status: PowerStatus, parity: ParityCheck | undefined): string | undefined {
  if (status.mover === 'unavailable') return 'The mover needs user shares and a pool.'
  if (status.maintenanceMode) return 'The mover cannot run in maintenance mode.'
  return status.arrayState === 'started' ? whyNoStop(status, parity) : 'The mover needs the array to be started.'
}

type Workloads = { name: string; state: string }[] | null | undefined

/** A list is undefined when it could not be read, and null when its service is off. */
export interface Activity {
  status: PowerStatus
  parity: ParityCheck | undefined
  containers: Workloads
  vms: Workloads
}

function workloadLine(workloads: Workloads, noun: string, fate: string): string | false {
  if (workloads === undefined) return `Any running ${noun}s will ${fate}.`
  const names = (workloads ?? [])
    .filter(({ state }) => /^(running|paused|restarting)$/.test(state))
    .map(({ name }) => name)
  return names.length > 0 && `${counted(names.length, noun)} will ${fate}: ${firstFew(names, NAMES_SHOWN)}.`
}

/** What stopping the array would cut short, a sentence each. */
export function interruptions({ status, parity, containers, vms }: Activity): string[] {
  if (status.arrayState === 'stopped') return []
  return [
    !!parity && parity.status !== 'idle' && `The ${JOB_NAMES[parity.job]} will be canceled, and its progress lost.`,
    status.mover === 'running' && 'The mover will be cut short.',
    workloadLine(containers, 'container', 'stop'),
    workloadLine(vms, 'VM', 'stop'),
    'All shares will go offline.',
  ].filter((line) => line !== false)
}

/** What starting the array sets off. `checked`: Belfry has read the server's own state of its disks. */
export function startNotice({ status, parity }: Activity, checked: boolean): string {
  const job = parity?.dataDisks ? parity.job : 'unknown'
  const sentences = [
    'The disks will spin up, and containers and VMs that are set to autostart will start.',
    job !== 'unknown' && !isCheck(job) && `A ${JOB_NAMES[job]} will begin.`,
    job === 'check' && status.uncleanShutdown && 'The last shutdown was unclean, so a parity check will begin.',
    !checked && 'Without SSH, Belfry cannot see a missing pool disk, which Unraid would drop from its pool.',
  ]
  return sentences.filter(Boolean).join(' ')
}
