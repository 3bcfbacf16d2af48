import { StyleSheet } from 'react-native'
import Text from '@/components/Text'
import { useTheme } from '@/components/useTheme'
import { useLiveNotifications, useUnreadCount } from '@/queries/notifications/counts'

/** Sits on the corner of the More tab's icon. */
export default function UnreadBadge() {
  useLiveNotifications()
  const unread = useUnreadCount()
  const { ink } = useTheme()
  if (!unread) return null
  return (
    <Text
      role="img"
      aria-label={`${unread} unread`}
      variant="chip"
      color="onFill"
      allowFontScaling={false}
      style={[styles.badge, { backgroundColor: ink.blue, width: unread > 99 ? 30 : unread > 9 ? 22 : 16 }]}
    >
      {unread > 99 ? '99+' : unread}
    </Text>
  )
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 4,
    left: '75%',
    lineHeight: 16,
    borderRadius: 8,
    overflow: 'hidden',
    textAlign: 'center',
  },
})
