import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import Row from '@/components/Row'
import Spinner from '@/components/Spinner'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useTheme } from '@/components/useTheme'
import { formatAge, joinFacts } from '@/lib/format'
import { RADIUS, SPACE } from '@/lib/theme'
import { usePendingAction } from '@/queries/actions'
import { actOnNotification } from '@/queries/notifications/actions'
import { useAnswering, useServerId } from '@/queries/server'
import type { Notification } from '@/types/notification'
import { choicesFor } from './choices'
import ImportanceChip from './ImportanceChip'
import SwipeRow from './SwipeRow'

interface Props {
  notification: Notification
  now: number
  /** Its actions are showing. Only one row's are at a time. */
  swiped: boolean
  onSwipe(id: string | undefined): void
  onOpen(notification: Notification): void
}

export default memo(function NotificationRow({ notification, now, swiped, onSwipe, onOpen }: Props) {
  const { id, importance, event, subject, description, ts } = notification
  const serverId = useServerId()
  const { ink } = useTheme()
  const pending = usePendingAction('notification', id)
  const canAct = useAnswering() && !pending
  const choices = canAct ? choicesFor(notification) : []

  const act = (name: string) => {
    const choice = choices.find((each) => each.name === name)
    onSwipe(undefined)
    if (choice) void actOnNotification(serverId, notification, choice.name)
  }
  const open = () => {
    onSwipe(undefined)
    onOpen(notification)
  }
  const actions = choices.map(({ name, label, icon, tone }) => (
    <Touchable key={name} onPress={() => act(name)} style={[styles.action, { backgroundColor: ink[tone] }]}>
      <Icon name={icon} color="onFill" />
      <Text variant="label" color="onFill" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  ))

  return (
    <SwipeRow
      enabled={canAct}
      swiped={swiped}
      onSwipe={(isSwiped) => onSwipe(isSwiped ? id : undefined)}
      actions={actions}
    >
      <Touchable
        accessibilityActions={choices.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName)}
        onPress={swiped ? undefined : open}
      >
        <Card style={styles.card}>
          <Row style={styles.heading}>
            <Text variant="name" numberOfLines={2} style={styles.subject}>
              {subject}
            </Text>
            {pending ? <Spinner label={pending.label} /> : <ImportanceChip importance={importance} />}
          </Row>
          {!!description && (
            <Text color="supporting" numberOfLines={2}>
              {description}
            </Text>
          )}
          <Text variant="hint" color="faint" numberOfLines={1}>
            {joinFacts(ts && formatAge(ts, now), event !== subject && event)}
          </Text>
        </Card>
      </Touchable>
    </SwipeRow>
  )
})

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: SPACE.gutter },
  heading: { alignItems: 'flex-start' },
  subject: { flex: 1 },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4, borderRadius: RADIUS.card },
})
