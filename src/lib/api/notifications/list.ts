import * as z from '@/lib/zod'
import { rawId } from '@/lib/api/ids'
import { maybe, readable } from '@/lib/api/lenient'
import { defineOperation } from '@/lib/api/operation'
import { send } from '@/lib/api/request'
import { attempt } from '@/lib/failure'
import type { ServerLink } from '@/types/link'
import type { NotificationBox, NotificationList } from '@/types/notification'
import type { Result } from '@/types/result'
import { READ_NOTIFICATIONS } from './counts'
import { plainText } from './plainText'

const IMPORTANCE = { ALERT: 'alert', WARNING: 'warning', INFO: 'normal' } as const

const rowSchema = z.object({
  id: z.string(),
  title: maybe(z.string()),
  subject: maybe(z.string()),
  description: maybe(z.string()),
  importance: maybe(z.enum(['ALERT', 'WARNING', 'INFO'])),
  timestamp: maybe(z.iso.datetime()),
})

const LIST = defineOperation({
  document: `query ($filter: NotificationFilter!) {
    notifications { list(filter: $filter) { id title subject description importance timestamp } }
  }`,
  permission: READ_NOTIFICATIONS,
  reply: z.object({ notifications: z.object({ list: readable(rowSchema) }) }),
})

export function readNotifications(
  link: ServerLink,
  box: NotificationBox,
  offset: number,
  limit: number,
): Promise<Result<NotificationList>> {
  return attempt(async () => {
    const archived = box === 'archived'
    const { notifications } = await send(link, LIST, {
      filter: { type: archived ? 'ARCHIVE' : 'UNREAD', offset, limit },
    })
    const items = notifications.list.map((row) => ({
      id: rawId(row.id),
      importance: row.importance && IMPORTANCE[row.importance],
      event: plainText(row.title),
      subject: plainText(row.subject || row.title),
      description: plainText(row.description),
      ts: row.timestamp,
      archived,
    }))
    // The server drops the files that it cannot read after it has cut the page, so a page can be a little short.
    return { items, hasMore: items.length > limit / 2 }
  })
}
