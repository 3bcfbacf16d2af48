import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import Button from '@/components/Button'
import Divider from '@/components/Divider'
import NotificationList from '@/components/notifications/NotificationList'
import Page from '@/components/Page'
import Row from '@/components/Row'
import UnderlinedTabs from '@/components/UnderlinedTabs'
import { useGutters } from '@/components/usePagePadding'
import { usePendingAction } from '@/queries/actions'
import { ALL_UNREAD, archiveAll } from '@/queries/notifications/actions'
import { useUnreadCount } from '@/queries/notifications/counts'
import { useAnswering, useServerId } from '@/queries/server'
import type { NotificationBox } from '@/types/notification'

const BOXES = [
  { value: 'unread', label: 'Unread' },
  { value: 'archived', label: 'Archived' },
] as const

export default function NotificationsScreen() {
  const serverId = useServerId()
  const [box, setBox] = useState<NotificationBox>('unread')
  const answering = useAnswering()
  const unread = useUnreadCount()
  const archiving = !!usePendingAction('allNotifications', ALL_UNREAD)
  return (
    <Page title="Notifications">
      <Row wrap style={[styles.toolbar, useGutters()]}>
        <UnderlinedTabs label="Notifications to show" options={BOXES} value={box} onChange={setBox} />
        {box === 'unread' && (
          <Button
            variant="bare"
            small
            label="Archive all"
            busy={archiving}
            disabled={!answering || unread === 0}
            onPress={() => archiveAll(serverId)}
          />
        )}
      </Row>
      <Divider />
      <GestureHandlerRootView>
        <NotificationList key={box} box={box} />
      </GestureHandlerRootView>
    </Page>
  )
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between' },
})
