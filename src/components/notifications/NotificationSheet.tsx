import { StyleSheet, View } from 'react-native'
import Button from '@/components/Button'
import DetailRow from '@/components/DetailRow'
import Row from '@/components/Row'
import Sheet from '@/components/Sheet'
import Text from '@/components/Text'
import { formatClock, formatDate } from '@/lib/format'
import { usePendingAction } from '@/queries/actions'
import { actOnNotification, type NotificationAction } from '@/queries/notifications/actions'
import { useAnswering, useServerId } from '@/queries/server'
import type { Notification } from '@/types/notification'
import { choicesFor } from './choices'
import ImportanceChip from './ImportanceChip'

interface Props {
  notification: Notification
  onClose(): void
}

export default function NotificationSheet({ notification, onClose }: Props) {
  const { id, importance, event, subject, description, ts } = notification
  const serverId = useServerId()
  const answering = useAnswering()
  const pending = usePendingAction('notification', id)
  const act = async (action: NotificationAction) => {
    if ((await actOnNotification(serverId, notification, action))?.ok) onClose()
  }
  const buttons = choicesFor(notification).map(({ name, ...look }) => (
    <Button
      key={name}
      {...look}
      busy={pending?.action === name}
      disabled={!answering}
      onPress={() => act(name)}
      style={styles.button}
    />
  ))
  return (
    <Sheet title="Notification" onClose={onClose} footer={<Row>{buttons}</Row>}>
      <Text selectable variant="row">
        {subject}
      </Text>
      {!!description && <Text selectable>{description}</Text>}
      <View>
        {importance && (
          <DetailRow label="Importance">
            <ImportanceChip importance={importance} />
          </DetailRow>
        )}
        {!!event && <DetailRow label="From" value={event} last={!ts} />}
        {!!ts && <DetailRow label="Time" value={`${formatDate(ts)}, ${formatClock(ts)}`} last />}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1 },
})
