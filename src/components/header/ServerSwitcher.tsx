import { StyleSheet, View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Row from '@/components/Row'
import ServerSummary from '@/components/servers/ServerSummary'
import Sheet from '@/components/Sheet'
import { SPACE } from '@/lib/theme'
import { ServerScope, useServerId } from '@/queries/server'
import { useProbes } from '@/queries/useProbes'
import { openServerForm } from '@/stores/serverFormStore'
import { useServersStore } from '@/stores/serversStore'
import { selectServer } from '@/stores/sessionStore'

interface Props {
  onClose(): void
}

export default function ServerSwitcher({ onClose }: Props) {
  useProbes()
  const navigation = useNavigation()
  const activeId = useServerId()
  const servers = useServersStore((state) => state.servers)
  const closeAnd = (next: () => void) => () => {
    onClose()
    next()
  }
  const footer = (
    <Row>
      <Button
        label="All servers"
        onPress={closeAnd(() => navigation.navigate('Servers', undefined, { pop: true }))}
        style={styles.button}
      />
      <Button label="Edit server" onPress={closeAnd(() => openServerForm(activeId))} style={styles.button} />
    </Row>
  )
  return (
    <Sheet title="Switch server" onClose={onClose} footer={footer}>
      <View style={styles.list}>
        {servers.map((server) => (
          <ServerScope key={server.id} value={server.id}>
            <Card inner outline={server.id === activeId ? 'blue' : undefined} style={styles.card}>
              <ServerSummary
                server={server}
                active={server.id === activeId}
                onPress={closeAnd(() => selectServer(server.id))}
              />
            </Card>
          </ServerScope>
        ))}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACE.row },
  card: { flexDirection: 'row', padding: 0 },
  button: { flex: 1 },
})
