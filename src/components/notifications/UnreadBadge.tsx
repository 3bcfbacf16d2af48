import { StyleSheet } from 'react-native'
import Text from '@/components/Text'
import { useTheme } from '@/components/useTheme'
import { useLiveNotifications, useUnreadCount } from '@/queries/notifications/counts'

/** On the More tab, and so mounted for as long as a server is open: it also listens for new notices. */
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
      style={[styles.badge, { backgroundColor: ink.blue }]}
    >
      {unread > 99 ? '99+' : unread}
    </Text>
  )
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 5, lineHeight: 16, borderRadius: 8, overflow: 'hidden' },
})
