import { useEffect } from 'react'
import { readNotificationCounts, watchNewNotifications } from '@/lib/api/notifications/counts'
import { cacheOf } from '@/queries/cache'
import { useLink } from '@/queries/server'
import type { ServerQuery } from '@/queries/serverQuery'
import { useServerQuery } from '@/queries/useServerQuery'
import type { NotificationCounts } from '@/types/notification'

/** Notices that arrive within this time of each other cost one refresh. */
const BURST_MS = 250

export const NOTIFICATIONS_KEY = ['notifications']

export const notificationCountsQuery: ServerQuery<NotificationCounts> = {
  key: [...NOTIFICATIONS_KEY, 'counts'],
  read: (link) => readNotificationCounts(link),
  poll: 30_000,
  persist: true,
}

export const useUnreadCount = (): number | undefined => useServerQuery(notificationCountsQuery).data?.unread

/** Refreshes the counts and the lists whenever the server pushes a new notice. */
export function useLiveNotifications(): void {
  const link = useLink()
  useEffect(() => {
    if (!link) return
    let timer: ReturnType<typeof setTimeout> | undefined
    const refresh = () => {
      timer = undefined
      void cacheOf(link.serverId).invalidateQueries({ queryKey: NOTIFICATIONS_KEY })
    }
    const stop = watchNewNotifications(link, () => (timer ??= setTimeout(refresh, BURST_MS)))
    return () => {
      stop()
      clearTimeout(timer)
    }
  }, [link])
}
