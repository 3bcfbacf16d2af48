import { decode } from 'html-entities'
import type { Resource } from '../../resource'
import type { Unraid } from '../../unraid'
import { makeNotice, pastNotices, type Notice } from './notices'

type Folder = 'UNREAD' | 'ARCHIVE'
/** A notice, and whether each folder has its file. */
type Filed = Notice & Record<Folder, boolean>

interface Filter {
  type: Folder
  offset: number
  limit: number
  importance?: Notice['importance']
}

export interface NotificationsState {
  /** Newest first. */
  notices: Filed[]
}

/** As the OS raises one: into both folders. */
export function notify(server: Unraid, fields: Partial<Notice> = {}): void {
  const { notices } = server.state.notifications
  const notice = { ...makeNotice(notices.length, Date.now()), ...fields, UNREAD: true, ARCHIVE: true }
  notices.unshift(notice)
  void server.publish('notificationAdded', notice)
}

/** The archived copy is hidden for as long as there is an unread one. */
export const noticesIn = ({ state }: Unraid, folder: Folder): Filed[] =>
  state.notifications.notices.filter((notice) => notice[folder] && (folder === 'UNREAD' || !notice.UNREAD))

function counts(notices: Notice[]) {
  const of = (importance: Notice['importance']) => notices.filter((notice) => notice.importance === importance).length
  return { total: notices.length, alert: of('ALERT'), warning: of('WARNING'), info: of('INFO') }
}

function overview(server: Unraid) {
  // The archive's count takes in the hidden copies.
  const archived = server.state.notifications.notices.filter((notice) => notice.ARCHIVE)
  return { unread: counts(noticesIn(server, 'UNREAD')), archive: counts(archived) }
}

function takeOut({ state }: Unraid, folder: Folder, id: string, ifMissing: string): Filed {
  const notice = state.notifications.notices.find((each) => each.id === id && each[folder])
  if (!notice) throw new Error(ifMissing)
  notice[folder] = false
  return notice
}

export const notifications: Resource<NotificationsState> = {
  create: ({ random, size }) => ({
    notices: pastNotices(12 * size, random).map((notice, at) => ({ ...notice, UNREAD: at < 3 * size, ARCHIVE: true })),
  }),

  typeDefs: () => `
    type Query { notifications: Notifications! }
    type Notifications { overview: NotificationOverview!, list(filter: NotificationFilter!): [Notification!]! }
    type NotificationOverview { unread: NotificationCounts!, archive: NotificationCounts! }
    type NotificationCounts { info: Int!, warning: Int!, alert: Int!, total: Int! }
    input NotificationFilter { importance: NotificationImportance, type: NotificationType!, offset: Int!, limit: Int! }
    enum NotificationImportance { ALERT INFO WARNING }
    enum NotificationType { UNREAD ARCHIVE }
    type Notification {
      id: PrefixedID!, title: String!, subject: String!, description: String!
      importance: NotificationImportance!, type: NotificationType!, timestamp: String
    }
    type Mutation {
      archiveNotification(id: PrefixedID!): Notification!
      unreadNotification(id: PrefixedID!): Notification!
      deleteNotification(id: PrefixedID!, type: NotificationType!): NotificationOverview!
      archiveAll: NotificationOverview!
    }
    type Subscription { notificationAdded: Notification! }
  `,

  permissions: (since) => ({
    'Query.notifications': 'NOTIFICATIONS: READ_ANY',
    'Subscription.notificationAdded': 'NOTIFICATIONS: READ_ANY',
    ...(since('4.37.4') && {
      'Mutation.archiveNotification': 'NOTIFICATIONS: UPDATE_ANY',
      'Mutation.unreadNotification': 'NOTIFICATIONS: UPDATE_ANY',
      'Mutation.archiveAll': 'NOTIFICATIONS: UPDATE_ANY',
      'Mutation.deleteNotification': 'NOTIFICATIONS: DELETE_ANY',
    }),
  }),

  resolvers: (server) => ({
    Query: { notifications: () => ({}) },
    Notifications: {
      overview: () => overview(server),
      list: (_: unknown, { filter: { type, offset, limit, importance } }: { filter: Filter }) =>
        noticesIn(server, type)
          .slice(offset, offset + limit)
          .filter((notice) => !importance || notice.importance === importance)
          .map((notice) => ({ ...notice, type })),
    },
    Notification: {
      subject: ({ subject }: Notice) => (server.since('4.26.0') ? decode(subject) : subject),
    },
    Mutation: {
      archiveNotification(_: unknown, { id }: Notice) {
        const notice = takeOut(server, 'UNREAD', id, `Could not find notification in unreads: ${id}`)
        notice.ARCHIVE = true
        return { ...notice, type: 'ARCHIVE' }
      },
      unreadNotification(_: unknown, { id }: Notice) {
        const notice = takeOut(server, 'ARCHIVE', id, `Could not find notification in archive: ${id}`)
        notice.UNREAD = true
        void server.publish('notificationAdded', notice)
        return { ...notice, type: 'UNREAD' }
      },
      deleteNotification(_: unknown, { id, type }: { id: string; type: Folder }) {
        takeOut(
          server,
          type,
          id,
          `ENOENT: no such file or directory, open '/tmp/notifications/${type.toLowerCase()}/${id}'`,
        )
        return overview(server)
      },
      archiveAll() {
        for (const notice of noticesIn(server, 'UNREAD')) Object.assign(notice, { UNREAD: false, ARCHIVE: true })
        return overview(server)
      },
    },
  }),

  subscriptions: (server) => ({
    notificationAdded: (emit) =>
      server.on('notificationAdded', (notice: Notice) => emit({ ...notice, type: 'UNREAD' })),
  }),
}
