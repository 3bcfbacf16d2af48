import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Chip from '@/components/Chip'
import Dot from '@/components/Dot'
import Icon from '@/components/Icon'
import IconButton from '@/components/IconButton'
import Row from '@/components/Row'
import Text from '@/components/Text'
import TopBar from '@/components/TopBar'
import Touchable from '@/components/Touchable'
import { useNow } from '@/components/useNow'
import { joinFacts } from '@/lib/format'
import { serverStatus } from '@/lib/serverStatus'
import { SPACE } from '@/lib/theme'
import { useConnection, useServer } from '@/queries/server'
import { useRefresh } from '@/queries/useServerQuery'
import type { ConnectionState } from '@/types/link'
import type { SavedServer } from '@/types/server'
import { lastUpdated } from './lastUpdated'
import ServerSwitcher from './ServerSwitcher'

/** Until the server answers, this line dates the cached figures, so that nothing moves when fresh ones come. */
function whereOrWhen(
  { host, away, lastSeenAt }: SavedServer,
  { answering, failure, place }: ConnectionState,
  now: number,
) {
  if (!answering) return !failure && lastSeenAt ? lastUpdated(lastSeenAt, now) : host
  if (!away) return host
  return place === 'away' ? joinFacts('Away', away.host) : joinFacts('Home', host)
}

export default function Header() {
  const server = useServer()
  const connection = useConnection((state) => state)
  const { refreshing, refresh } = useRefresh()
  const now = useNow()
  const [switching, setSwitching] = useState(false)
  if (!server) return null
  const { label, tone } = serverStatus(connection)
  const { status } = connection
  const line = joinFacts(label, whereOrWhen(server, connection, now))
  return (
    <TopBar>
      <Touchable
        aria-label={`Switch server. ${server.name}, ${line}`}
        onPress={() => setSwitching(true)}
        style={styles.server}
      >
        <Dot tone={tone} />
        <View style={styles.shrinks}>
          <Row style={styles.name}>
            <Text variant="title" numberOfLines={1} style={styles.shrinks}>
              {server.name}
            </Text>
            <Icon name="chevronDown" size={16} color="blue" />
          </Row>
          <Text variant="caption" color="faint" numberOfLines={1}>
            {line}
          </Text>
        </View>
      </Touchable>
      <View aria-live="polite">
        {status === 'live' && <Chip tone="green" label="Live" />}
        {(status === 'polling' || status === 'offline') && <Chip tone="amber" label="Reconnecting…" />}
      </View>
      <IconButton icon="refresh" label="Refresh" busy={refreshing} onPress={refresh} />
      {switching && <ServerSwitcher onClose={() => setSwitching(false)} />}
    </TopBar>
  )
}

const styles = StyleSheet.create({
  server: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.row, paddingHorizontal: SPACE.row },
  name: { columnGap: 4 },
  shrinks: { flexShrink: 1 },
})
