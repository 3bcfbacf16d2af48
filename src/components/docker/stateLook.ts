import { joinFacts } from '@/lib/format'
import type { Tone } from '@/lib/theme'
import type { ContainerState, ContainerStatus } from '@/types/container'

export const STATE_LOOK: Record<ContainerState, { label: string; tone: Tone }> = {
  running: { label: 'Running', tone: 'green' },
  paused: { label: 'Paused', tone: 'amber' },
  restarting: { label: 'Restarting', tone: 'amber' },
  exited: { label: 'Exited', tone: 'red' },
  created: { label: 'Created', tone: 'grey' },
  unknown: { label: 'Unknown', tone: 'grey' },
}

export const HEALTH_LOOK = {
  healthy: { label: 'Healthy', tone: 'green' },
  unhealthy: { label: 'Unhealthy', tone: 'amber' },
  starting: { label: 'Checking health', tone: 'grey' },
} as const

/** How the last run ended: "2 days ago · code 137". */
export const lastExit = ({ state, age, exitCode }: ContainerStatus): string =>
  state === 'created' ? 'Not started yet' : joinFacts(age && `${age} ago`, !!exitCode && `code ${exitCode}`)
