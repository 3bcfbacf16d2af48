import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import StorageProblems from '@/components/header/StorageProblems'
import IconButton from '@/components/IconButton'
import Row from '@/components/Row'
import ServerList from '@/components/servers/ServerList'
import Text from '@/components/Text'
import { useGutters } from '@/components/usePagePadding'
import { SPACE } from '@/lib/theme'
import type { ScreenProps } from '@/navigation/routes'
import { openServerForm } from '@/stores/serverFormStore'
import { useServersStore } from '@/stores/serversStore'
import { selectServer } from '@/stores/sessionStore'

export default function ServersScreen({ navigation }: ScreenProps<'Servers'>) {
  const isEmpty = useServersStore((state) => state.servers.length === 0)
  const gutters = useGutters(SPACE.form)
  const { top } = useSafeAreaInsets()
  const open = (serverId: string) => {
    void selectServer(serverId)
    navigation.navigate('Tabs')
  }
  return (
    <View style={[styles.fill, { paddingTop: top }]}>
      <Row style={[styles.heading, gutters]}>
        <Text role="heading" variant="pageTitle" style={styles.fill}>
          Servers
        </Text>
        {!isEmpty && <IconButton icon="plus" label="Add" onPress={() => openServerForm()} />}
        <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
      </Row>
      <StorageProblems />
      {isEmpty ? (
        <ScrollView contentContainerStyle={[styles.empty, gutters]}>
          <EmptyState
            icon="server"
            title="No servers yet"
            hint="Add your Unraid server with its address and an API key. The key is kept on this device only."
          >
            <Button variant="filled" icon="plus" label="Add" onPress={() => openServerForm()} />
          </EmptyState>
        </ScrollView>
      ) : (
        <ServerList onOpen={open} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { columnGap: 0, paddingTop: SPACE.gutter, paddingBottom: 4 },
  empty: { flexGrow: 1, paddingBottom: 64 },
})
