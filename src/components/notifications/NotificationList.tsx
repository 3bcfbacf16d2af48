import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Banner from '@/components/Banner'
import EmptyState from '@/components/EmptyState'
import LoadingState from '@/components/LoadingState'
import QueryState from '@/components/QueryState'
import ScreenList from '@/components/ScreenList'
import { useNow } from '@/components/useNow'
import { SPACE } from '@/lib/theme'
import { useNotificationList } from '@/queries/notifications/list'
import type { Notification, NotificationBox } from '@/types/notification'
import NotificationRow from './NotificationRow'
import NotificationSheet from './NotificationSheet'

const EMPTY = {
  unread: { icon: 'bell', title: 'Nothing unread', hint: 'New notifications appear here as they arrive.' },
  archived: { icon: 'archive', title: 'Nothing archived', hint: 'Swipe an unread notification left to archive it.' },
} as const

const idOf = ({ id }: Notification) => id

interface Props {
  box: NotificationBox
}

export default function NotificationList({ box }: Props) {
  const { view, older } = useNotificationList(box)
  const now = useNow()
  const [swipedId, setSwipedId] = useState<string>()
  const [opened, setOpened] = useState<Notification>()
  const renderItem = useCallback(
    ({ item }: { item: Notification }) => (
      <NotificationRow
        notification={item}
        now={now}
        swiped={item.id === swipedId}
        onSwipe={setSwipedId}
        onOpen={setOpened}
      />
    ),
    [now, swipedId],
  )
  return (
    <>
      <ScreenList
        data={view.data?.items}
        keyExtractor={idOf}
        renderItem={renderItem}
        onEndReached={older.load}
        onEndReachedThreshold={3}
        ListHeaderComponent={
          <View style={view.failure && styles.above}>
            <QueryState view={view} what="notifications">
              {({ items, hasMore }) => items.length === 0 && !hasMore && <EmptyState {...EMPTY[box]} />}
            </QueryState>
          </View>
        }
        ListFooterComponent={
          <View style={styles.below}>
            {older.loading && <LoadingState compact label="Loading older ones…" />}
            {older.failure && (
              <Banner
                tone="red"
                title="Could not load older ones"
                message={older.failure.message}
                action={{ label: 'Retry', onPress: older.load }}
              />
            )}
          </View>
        }
      />
      {opened && (
        <NotificationSheet
          notification={opened}
          onClose={() => setOpened((current) => (current === opened ? undefined : current))}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  above: { marginBottom: SPACE.row },
  below: { marginTop: SPACE.row },
})
