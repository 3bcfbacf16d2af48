import * as z from '@/lib/zod'
import { defineOperation } from '@/lib/api/operation'
import { send } from '@/lib/api/request'
import { attempt, unwrap } from '@/lib/failure'
import type { ServerLink } from '@/types/link'
import type { Notification } from '@/types/notification'
import type { Result } from '@/types/result'

const permission = 'NOTIFICATIONS: UPDATE_ANY'
// The counts in these replies are unreliable, so nothing is read from them.
const done = z.object({})

const ARCHIVE = defineOperation({
  document: 'mutation ($id: PrefixedID!) { archiveNotification(id: $id) { type } }',
  permission,
  reply: z.object({ archiveNotification: done }),
})
const UNARCHIVE = defineOperation({
  document: 'mutation ($id: PrefixedID!) { unreadNotification(id: $id) { type } }',
  permission,
  reply: z.object({ unreadNotification: done }),
})
const ARCHIVE_ALL = defineOperation({
  document: 'mutation { archiveAll { unread { total } } }',
  permission,
  reply: z.object({ archiveAll: done }),
})
const DELETE = defineOperation({
  document: `mutation ($id: PrefixedID!, $type: NotificationType!) {
    deleteNotification(id: $id, type: $type) { unread { total } }
  }`,
  permission: 'NOTIFICATIONS: DELETE_ANY',
  reply: z.object({ deleteNotification: done }),
})

type Command = (link: ServerLink, notification: Notification) => Promise<Result<unknown>>

export const archiveNotification: Command = (link, { id }) => attempt(() => send(link, ARCHIVE, { id }))

export const unarchiveNotification: Command = (link, { id }) => attempt(() => send(link, UNARCHIVE, { id }))

/** Unraid writes a notice to both folders, and shows the archived copy as soon as the unread one is gone. */
export const deleteNotification: Command = (link, { id, archived }) =>
  attempt(async () => {
    if (!archived) await send(link, DELETE, { id, type: 'UNREAD' })
    const copy = await attempt(() => send(link, DELETE, { id, type: 'ARCHIVE' }))
    const hadNoCopy = !archived && !copy.ok && copy.failure.kind === 'refusal'
    if (!hadNoCopy) unwrap(copy)
  })

export const archiveAllNotifications = (link: ServerLink): Promise<Result<unknown>> =>
  attempt(() => send(link, ARCHIVE_ALL))
