import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/Card'
import Chip from '@/components/Chip'
import Dot from '@/components/Dot'
import Icon from '@/components/Icon'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { useTheme } from '@/components/useTheme'
import { counted, formatMemory, joinFacts } from '@/lib/format'
import { RADIUS, SPACE } from '@/lib/theme'
import { usePendingAction } from '@/queries/actions'
import type { Vm, VmDetails } from '@/types/vm'
import VmActions from './VmActions'
import { statusOf, SYSTEMS } from './vmWords'

interface Props {
  vm: Vm
  details: VmDetails | undefined
}

function VmCard({ vm, details }: Props) {
  const { page, line } = useTheme()
  const status = statusOf(vm, !!usePendingAction('vm', vm.id)?.following)
  const system = SYSTEMS[details?.osType ?? 'other']
  const { vcpus, memB } = details ?? {}
  const facts = joinFacts(!!vcpus && counted(vcpus, 'vCPU'), !!memB && `${formatMemory(memB)} RAM`)
  return (
    <Card role="group" aria-label={vm.name} style={styles.card}>
      <Row style={styles.top}>
        <View
          accessible={!!system.name}
          role={system.name ? 'img' : undefined}
          aria-label={system.name}
          style={[styles.system, { backgroundColor: page, borderColor: line }]}
        >
          <Icon name={system.icon} size={20} />
        </View>
        <View style={styles.words}>
          <Row style={styles.line}>
            <Dot tone={status.tone} size={8} />
            <Text variant="name" numberOfLines={2} style={styles.words}>
              {vm.name}
            </Text>
            <Chip {...status} />
          </Row>
          {!!facts && (
            <Text variant="hint" color="supporting">
              {facts}
            </Text>
          )}
        </View>
      </Row>
      <VmActions vm={vm} />
    </Card>
  )
}

export default memo(VmCard)

const styles = StyleSheet.create({
  // The buttons' targets are taller than their faces, and make up the rest of the padding.
  card: { gap: 2, padding: SPACE.gutter, paddingBottom: 4 },
  top: { columnGap: 10 },
  line: { columnGap: SPACE.inline },
  system: { padding: 7, borderWidth: 1, borderRadius: RADIUS.field },
  words: { flex: 1, gap: 2 },
})
