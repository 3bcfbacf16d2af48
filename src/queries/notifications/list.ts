import { useEffect, useRef, useState } from 'react'
import { readNotifications } from '@/lib/api/notifications/list'
import { cacheOf } from '@/queries/cache'
import { useAnswering, useServerId } from '@/queries/server'
import { useServerQuery, type QueryView } from '@/queries/useServerQuery'
import { callServer } from '@/stores/connectionStore'
import type { NotificationBox, NotificationList } from '@/types/notification'
import type { Failure } from '@/types/result'
import { notificationCountsQuery, NOTIFICATIONS_KEY } from './counts'

const FIRST_PAGE = 50
const LATER_PAGE = 200

export const LISTS_KEY = [...NOTIFICATIONS_KEY, 'list']
/** The first page, which is kept for offline use. */
const newestKey = (box: NotificationBox) => [...LISTS_KEY, box, 'newest']
/** All that has been scrolled through. It is read again in one request, so no row slips between two pages. */
const scrolledKey = (box: NotificationBox) => [...LISTS_KEY, box, 'scrolled']

async function addPage(serverId: string, box: NotificationBox): Promise<Failure | undefined> {
  const client = cacheOf(serverId)
  const shown = () =>
    client.getQueryData<NotificationList>(scrolledKey(box)) ?? client.getQueryData<NotificationList>(newestKey(box))
  const before = shown()
  if (!before?.hasMore) return
  const page = await callServer(serverId, (link) => readNotifications(link, box, before.items.length, LATER_PAGE))
  if (!page.ok) return page.failure
  // The list changed meanwhile, so the offset was wrong.
  if (shown() !== before) return addPage(serverId, box)
  const known = new Set(before.items.map(({ id }) => id))
  const older = page.value.items.filter(({ id }) => !known.has(id))
  client.setQueryData(scrolledKey(box), {
    items: [...before.items, ...older],
    hasMore: page.value.hasMore && older.length > 0,
  })
}

interface PagedList {
  view: QueryView<NotificationList>
  /** The next page. */
  older: { loading: boolean; failure?: Failure; load(): void }
}

export function useNotificationList(box: NotificationBox): PagedList {
  const serverId = useServerId()
  const client = cacheOf(serverId)
  const answering = useAnswering()
  const [older, setOlder] = useState<{ loading: boolean; failure?: Failure }>({ loading: false })
  const scrolledCount = () => client.getQueryData<NotificationList>(scrolledKey(box))?.items.length

  const newest = useServerQuery({
    key: newestKey(box),
    read: (link) => readNotifications(link, box, 0, FIRST_PAGE),
    poll: 30_000,
    persist: true,
  })
  const scrolled = useServerQuery(
    {
      key: scrolledKey(box),
      read: (link) => readNotifications(link, box, 0, Math.max(FIRST_PAGE, scrolledCount() ?? 0)),
    },
    { enabled: scrolledCount() !== undefined },
  )
  useEffect(() => () => client.removeQueries({ queryKey: scrolledKey(box) }), [client, box])

  // A list makes the server look at every file, and the counts cost it nothing: so they are what is polled often.
  const counts = useServerQuery({ ...notificationCountsQuery, poll: true }).data
  const countsBefore = useRef(counts)
  useEffect(() => {
    if (countsBefore.current !== counts)
      void client.invalidateQueries({ queryKey: LISTS_KEY }, { cancelRefetch: false })
    countsBefore.current = counts
  }, [client, counts])

  const view = scrolled.data ? scrolled : newest
  const load = async () => {
    if (older.loading || !answering || !view.data?.hasMore) return
    setOlder({ loading: true })
    setOlder({ failure: await addPage(serverId, box), loading: false })
  }
  return { view, older: { ...older, load } }
}
