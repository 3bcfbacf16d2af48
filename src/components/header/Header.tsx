import { StyleSheet, View } from 'react-native'
import Chip from '@/components/Chip'
import IconButton from '@/components/IconButton'
import Text from '@/components/Text'
import TopBar from '@/components/TopBar'
import { useConnection, useServer } from '@/queries/server'
import { useRefresh } from '@/queries/useServerQuery'

export default function Header() {
  const server = useServer()
  const status = useConnection((state) => state.status)
  const { refreshing, refresh } = useRefresh()
  return (
    <TopBar>
      <View style={styles.server}>
        <Text variant="title">{server?.name}</Text>
      </View>
      {status === 'live' && <Chip tone="green" label="Live" />}
      {(status === 'polling' || status === 'offline') && <Chip tone="amber" label="Reconnecting…" />}
      <IconButton icon="refresh" label="Refresh" busy={refreshing} onPress={refresh} />
    </TopBar>
  )
}

const styles = StyleSheet.create({
  server: { flex: 1, paddingLeft: 8 },
})
