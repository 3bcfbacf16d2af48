import { memo, useCallback, useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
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

  const swipeable = useRef<SwipeableMethods>(null)
  // This also closes a row that the list has recycled for another notice.
  useEffect(() => (swiped && canAct ? swipeable.current?.close : undefined), [swiped, canAct])
  const startSwipe = useCallback(() => onSwipe(id), [id, onSwipe])

  const act = (name: string) => {
    const choice = choices.find((each) => each.name === name)
    onSwipe(undefined)
    if (choice) void actOnNotification(serverId, notification, choice.name)
  }
  const open = () => {
    onSwipe(undefined)
    onOpen(notification)
  }
  const renderActions = () => (
    <View style={styles.actions}>
      {swiped &&
        choices.map(({ name, label, icon, tone }) => (
          <Touchable key={name} onPress={() => act(name)} style={[styles.action, { backgroundColor: ink[tone] }]}>
            <Icon name={icon} color="onFill" />
            <Text variant="label" color="onFill" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  )

  return (
    <Swipeable
      ref={swipeable}
      enabled={canAct}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={swiped ? () => onSwipe(undefined) : undefined}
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
    </Swipeable>
  )
})

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: SPACE.gutter },
  heading: { alignItems: 'flex-start' },
  subject: { flex: 1 },
  actions: { flexDirection: 'row', width: 176, gap: SPACE.inline, paddingLeft: SPACE.inline },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4, borderRadius: RADIUS.card },
})
