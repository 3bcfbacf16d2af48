import { StyleSheet, View } from 'react-native'
import Icon from '@/components/Icon'
import Spinner from '@/components/Spinner'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useTheme } from '@/components/useTheme'
import { RADIUS, tint } from '@/lib/theme'
import { usePendingAction } from '@/queries/actions'
import { toggleSpin } from '@/queries/disks'
import { useAnswering, useServerId } from '@/queries/server'
import type { Disk } from '@/types/storage'
import { SPIN_WORDS } from './diskWords'

interface Props {
  disk: Disk
}

export default function SpinToggle({ disk }: Props) {
  const serverId = useServerId()
  const theme = useTheme()
  const answering = useAnswering()
  const own = usePendingAction('disk', disk.id)
  const all = usePendingAction('allDisks', 'all')
  if (!disk.spin) return null

  const active = disk.spin === 'active'
  const tone = active ? 'blue' : 'grey'
  const colors = {
    borderColor: active ? theme.ink.blue : theme.fieldLine,
    backgroundColor: active ? tint(theme, 'blue') : undefined,
  }
  return (
    <Touchable
      role="switch"
      aria-label={`Spin ${disk.name}`}
      aria-checked={active}
      aria-busy={!!own}
      disabled={!answering || !!all}
      onPress={() => toggleSpin(serverId, disk)}
      style={styles.toggle}
    >
      <View style={[styles.face, colors]}>
        {own ? <Spinner color={tone} /> : <Icon name={active ? 'zap' : 'moon'} size={15} color={tone} />}
      </View>
      <Text variant="caption" color={tone}>
        {SPIN_WORDS[disk.spin]}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'center', justifyContent: 'center', alignSelf: 'stretch', gap: 3 },
  face: {
    width: 40,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.rowButton,
  },
})
