export type NotificationBox = 'unread' | 'archived'

export interface Notification {
  id: string
  /** Missing if the server names one that Belfry does not know. */
  importance?: 'alert' | 'warning' | 'normal'
  /** What raised it, such as "Unraid Parity-Check". */
  event: string
  subject: string
  /** Plain text. */
  description: string
  ts?: string
  archived: boolean
}

/** Newest first. */
export interface NotificationList {
  items: Notification[]
  /** There may be older ones. */
  hasMore: boolean
}

export interface NotificationCounts {
  unread: number
  unreadAlerts: number
  /** The server lets this drift: it is good for noticing a change, and not for showing. */
  archived?: number
}
