import { useNavigation } from '@react-navigation/native'
import CountBadge from '@/components/CountBadge'
import LinkCard from '@/components/LinkCard'
import ScreenScroll from '@/components/ScreenScroll'
import { useUnreadCount } from '@/queries/notifications/counts'

export default function MoreScreen() {
  const { navigate } = useNavigation()
  const unread = useUnreadCount()
  return (
    <ScreenScroll>
      <LinkCard icon="terminal" title="Terminal" hint="A shell on the server" onPress={() => navigate('Terminal')} />
      <LinkCard
        icon="bell"
        title="Notifications"
        hint="Alerts, warnings and notices"
        trailing={!!unread && <CountBadge count={unread} />}
        onPress={() => navigate('Notifications')}
      />
      <LinkCard icon="folder" title="Shares" hint="Free space and protection" onPress={() => navigate('Shares')} />
      <LinkCard
        icon="logs"
        title="System log"
        hint="What the server is doing now"
        onPress={() => navigate('SystemLog')}
      />
      <LinkCard
        icon="power"
        title="Array and power"
        hint="Array, mover, reboot and shutdown"
        onPress={() => navigate('Power')}
      />
      <LinkCard
        icon="settings"
        title="Settings"
        hint="Sync, units, theme and privacy"
        onPress={() => navigate('Settings')}
      />
    </ScreenScroll>
  )
}
