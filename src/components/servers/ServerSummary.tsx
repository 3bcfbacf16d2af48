import { StyleSheet, View } from 'react-native'
import AttentionCount from '@/components/attention/AttentionCount'
import Chip from '@/components/Chip'
import Dot from '@/components/Dot'
import Icon from '@/components/Icon'
import Row from '@/components/Row'
import Text from '@/components/Text'
import Touchable, { type TouchableProps } from '@/components/Touchable'
import { useNow } from '@/components/useNow'
import { formatAge, joinFacts } from '@/lib/format'
import { serverStatus } from '@/lib/serverStatus'
import { SPACE } from '@/lib/theme'
import { useConnection } from '@/queries/server'
import type { SavedServer } from '@/types/server'

interface Props extends TouchableProps {
  server: SavedServer
  active: boolean
}

/** The button that stands for a server, in the list and in the switcher. */
export default function ServerSummary({ server, active, ...button }: Props) {
  const { label, tone } = useConnection(serverStatus)
  const now = useNow()
  const seen = server.lastSeenAt ? `last seen ${formatAge(server.lastSeenAt, now)}` : 'not seen yet'
  return (
    <Touchable accessibilityState={{ selected: active }} style={styles.button} {...button}>
      <Icon name="server" size={24} color={active ? 'blue' : 'faint'} />
      <View style={styles.words}>
        <Row wrap style={styles.heading}>
          <Row style={styles.title}>
            <Dot tone={tone} size={8} />
            <Text variant="row" numberOfLines={2} style={styles.title}>
              {server.name}
            </Text>
          </Row>
          <Chip tone={tone} label={label} />
          <AttentionCount />
        </Row>
        <Text variant="hint" color="faint">
          {joinFacts(server.host, seen)}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter, padding: SPACE.card },
  words: { flex: 1, gap: 4 },
  heading: { rowGap: 4 },
  title: { flexGrow: 1, flexShrink: 1 },
})
