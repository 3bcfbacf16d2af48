import Chip from '@/components/Chip'
import type { Notification } from '@/types/notification'

const LOOKS = {
  alert: { label: 'Alert', tone: 'red' },
  warning: { label: 'Warning', tone: 'amber' },
  normal: { label: 'Normal', tone: 'grey' },
} as const

export default function ImportanceChip({ importance }: Pick<Notification, 'importance'>) {
  return importance ? <Chip {...LOOKS[importance]} /> : null
}
