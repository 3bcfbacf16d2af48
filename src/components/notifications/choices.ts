import type { IconName } from '@/icons'
import { validActions } from '@/lib/actionRules'
import type { Tone } from '@/lib/theme'
import { boxOf, type NotificationAction } from '@/queries/notifications/actions'
import type { Notification } from '@/types/notification'

const LOOKS: Record<NotificationAction, { label: string; icon: IconName; tone: Tone }> = {
  archive: { label: 'Archive', icon: 'archive', tone: 'blue' },
  unarchive: { label: 'Unarchive', icon: 'unarchive', tone: 'blue' },
  delete: { label: 'Delete', icon: 'trash', tone: 'red' },
}

/** What a swipe, a screen reader and the detail sheet all offer. */
export const choicesFor = (notification: Notification) =>
  validActions('notification', boxOf(notification)).map((name) => ({ name, ...LOOKS[name] }))
