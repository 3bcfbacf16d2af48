import * as z from '@/lib/zod'
import { maybe } from '@/lib/api/lenient'
import { defineOperation } from '@/lib/api/operation'
import { send, watch } from '@/lib/api/request'
import { attempt } from '@/lib/failure'
import type { ServerLink } from '@/types/link'
import type { Unsubscribe } from '@/types/net'
import type { NotificationCounts } from '@/types/notification'
import type { Result } from '@/types/result'

export const READ_NOTIFICATIONS = 'NOTIFICATIONS: READ_ANY'

const overviewSchema = z.object({
  unread: z.object({ total: z.int(), alert: z.int() }),
  archive: maybe(z.object({ total: z.int() })),
})

const COUNTS = defineOperation({
  document: '{ notifications { overview { unread { total alert } archive { total } } } }',
  permission: READ_NOTIFICATIONS,
  reply: z.object({ notifications: z.object({ overview: overviewSchema }) }),
})
const ADDED = defineOperation({
  document: 'subscription { notificationAdded { type } }',
  permission: READ_NOTIFICATIONS,
  reply: z.unknown(),
})

export function readNotificationCounts(link: ServerLink): Promise<Result<NotificationCounts>> {
  return attempt(async () => {
    const { unread, archive } = (await send(link, COUNTS)).notifications.overview
    // The server counts up and down as files come and go, and can pass zero.
    return { unread: Math.max(0, unread.total), unreadAlerts: Math.max(0, unread.alert), archived: archive?.total }
  })
}

export const watchNewNotifications = (link: ServerLink, next: () => void): Unsubscribe => watch(link, ADDED, { next })
