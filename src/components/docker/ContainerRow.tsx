import { memo, useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Chip from '@/components/Chip'
import Dot from '@/components/Dot'
import Row from '@/components/Row'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { isUp } from '@/lib/containerList'
import { formatMemory, formatPercent } from '@/lib/format'
import { SPACE, TARGET } from '@/lib/theme'
import { useLacksExtras } from '@/queries/containers'
import { useContainerStats } from '@/queries/containerStats'
import { showToast } from '@/stores/toastStore'
import type { Container, ContainerStats } from '@/types/container'
import ContainerActions from './ContainerActions'
import ContainerIcon from './ContainerIcon'
import { HEALTH_LOOK, lastExit, STATE_LOOK } from './stateLook'

/** A press that lands this soon after the row moved was aimed at the row that was there before. */
const REACTION_MS = 500

const loadText = (stats?: ContainerStats) =>
  `CPU ${formatPercent(stats?.cpuPct, 1)} · RAM\u00a0${formatMemory(stats?.memB)}`

/** A component of its own, so that new stats draw these few words and nothing else. */
function Load({ id }: { id: string }) {
  const text = useContainerStats(id, loadText)
  return useLacksExtras() ? null : text
}

interface Props {
  container: Container
  hasUpdate: boolean
  /** Its place in a list that sorts itself by load. */
  rank?: number
  onOpen(name: string): void
}

export default memo(function ContainerRow({ container, hasUpdate, rank, onOpen }: Props) {
  const { id, name, image, state, health } = container
  const look = health === 'unhealthy' ? HEALTH_LOOK[health] : STATE_LOOK[state]
  const movedAt = useRef(0)
  useEffect(() => {
    if (rank !== undefined) movedAt.current = Date.now()
  }, [rank])
  const isMeant = () => {
    const justMoved = Date.now() - movedAt.current < REACTION_MS
    if (justMoved) showToast('The list just moved, so nothing was done.')
    return !justMoved
  }
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Touchable accessibilityHint="Shows its details" onPress={() => onOpen(name)} style={styles.summary}>
        <ContainerIcon name={name} />
        <View style={styles.words}>
          <Row style={styles.line}>
            <Dot tone={look.tone} size={8} />
            <Text variant="name" numberOfLines={1} style={styles.wide}>
              {name}
            </Text>
            <Chip {...look} />
          </Row>
          <Row style={styles.line}>
            <Text variant="mono" color="faint" numberOfLines={1} style={styles.wide}>
              {image}
            </Text>
            {hasUpdate && (
              <Text variant="chip" color="blue">
                Update ready
              </Text>
            )}
          </Row>
        </View>
      </Touchable>
      <Row wrap style={styles.foot}>
        <Text variant="hint" color="supporting" style={styles.load}>
          {isUp(container) ? <Load id={id} /> : lastExit(container)}
        </Text>
        <ContainerActions container={container} isMeant={isMeant} />
      </Row>
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: SPACE.gutter, paddingTop: 10 },
  words: { flex: 1, gap: 2 },
  line: { minHeight: 20, columnGap: SPACE.inline },
  wide: { flex: 1 },
  foot: { alignContent: 'center', minHeight: TARGET, marginBottom: 3, paddingHorizontal: SPACE.gutter },
  load: { flexGrow: 1, flexBasis: 72 },
})
