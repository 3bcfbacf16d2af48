import { useMemo, useState } from 'react'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import DraggableFlatList from 'react-native-draggable-flatlist'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import MergeOffer from '@/components/settings/MergeOffer'
import Text from '@/components/Text'
import { usePagePadding } from '@/components/usePagePadding'
import { services } from '@/lib/services'
import { SPACE, TARGET } from '@/lib/theme'
import { useProbes } from '@/queries/useProbes'
import { saveServerOrder } from '@/stores/serverOrder'
import { useServersStore } from '@/stores/serversStore'
import ServerCard from './ServerCard'
import { serverChoices } from './serverChoices'

interface Props {
  onOpen(serverId: string): void
}

export default function ServerList({ onOpen }: Props) {
  useProbes()
  const padding = usePagePadding(SPACE.form)
  const saved = useServersStore((state) => state.servers)
  // A dropped card stays where it fell while the new order is being saved.
  const [order, setOrder] = useState<string[]>()
  const servers = useMemo(
    () => (order ? [...saved].sort((a, b) => order.indexOf(a.id) - order.indexOf(b.id)) : saved),
    [saved, order],
  )

  const move = async (from: number, to: number) => {
    if (from === to) return
    const ids = servers.map(({ id }) => id)
    ids.splice(to, 0, ...ids.splice(from, 1))
    setOrder(ids)
    AccessibilityInfo.announceForAccessibility(`Moved to place ${to + 1} of ${ids.length}`)
    await saveServerOrder(ids)
    setOrder((current) => (current === ids ? undefined : current))
  }

  return (
    <GestureHandlerRootView>
      <DraggableFlatList
        data={servers}
        keyExtractor={({ id }) => id}
        renderItem={({ item, drag, isActive }) => (
          <ServerCard
            server={item}
            choices={serverChoices(item, servers, move)}
            lifted={isActive}
            onOpen={() => onOpen(item.id)}
            onDrag={servers.length > 1 ? drag : undefined}
          />
        )}
        // Only the column of handles starts a drag. Elsewhere the list scrolls.
        dragHitSlop={{ right: 0, width: padding.paddingRight + TARGET + 1 }}
        onDragBegin={() => services().haptic('tap')}
        onDragEnd={({ from, to }) => move(from, to)}
        ListHeaderComponent={MergeOffer}
        ListFooterComponent={
          <Text variant="hint" color="faint" style={styles.tip}>
            Touch and hold a server to edit or delete it.
          </Text>
        }
        containerStyle={styles.list}
        style={styles.list}
        contentContainerStyle={padding}
      />
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  tip: { marginTop: SPACE.row, textAlign: 'center' },
})
