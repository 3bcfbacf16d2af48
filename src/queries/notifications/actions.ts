import type { ActionName } from '@/lib/actionRules'
import {
  archiveAllNotifications,
  archiveNotification,
  deleteNotification,
  unarchiveNotification,
} from '@/lib/api/notifications/commands'
import { runAction } from '@/queries/actions'
import type { Notification, NotificationBox, NotificationList } from '@/types/notification'
import { NOTIFICATIONS_KEY } from './counts'
import { LISTS_KEY } from './list'

export type NotificationAction = ActionName<'notification'>

/** The id under which "Archive all" is pending. */
export const ALL_UNREAD = 'unread'

const COMMANDS = {
  archive: { label: 'Archiving…', send: archiveNotification },
  unarchive: { label: 'Unarchiving…', send: unarchiveNotification },
  delete: { label: 'Deleting…', send: deleteNotification },
}

export const boxOf = ({ archived }: Notification): NotificationBox => (archived ? 'archived' : 'unread')

export function actOnNotification(serverId: string, notification: Notification, action: NotificationAction) {
  const { id, subject } = notification
  return runAction(serverId, {
    resource: 'notification',
    id,
    action,
    subject,
    state: boxOf(notification),
    label: COMMANDS[action].label,
    send: (link) => COMMANDS[action].send(link, notification),
    commit: (client) =>
      client.setQueriesData<NotificationList>(
        { queryKey: action === 'delete' ? LISTS_KEY : [...LISTS_KEY, boxOf(notification)] },
        (list) => list && { ...list, items: list.items.filter((item) => item.id !== id) },
      ),
    refresh: [NOTIFICATIONS_KEY],
  })
}

export function archiveAll(serverId: string) {
  return runAction(serverId, {
    resource: 'allNotifications',
    id: ALL_UNREAD,
    action: 'archive',
    subject: 'Archive all',
    state: 'unread',
    label: COMMANDS.archive.label,
    send: archiveAllNotifications,
    refresh: [NOTIFICATIONS_KEY],
  })
}
