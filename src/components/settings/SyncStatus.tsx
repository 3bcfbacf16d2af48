import { StyleSheet } from 'react-native'
import Button from '@/components/Button'
import Icon from '@/components/Icon'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { useNow } from '@/components/useNow'
import { counted, formatAge } from '@/lib/format'
import { syncNow, useSyncStore, type SyncState } from '@/stores/syncStore'

function troubleOf({ failure, skipped }: SyncState): string | undefined {
  if (failure) return failure.message
  if (skipped?.newer) return `Update Belfry to sync ${counted(skipped.newer, 'server')} saved by a newer version.`
  if (skipped?.damaged) return `Skipped ${counted(skipped.damaged, 'damaged record')}. Nothing was deleted.`
}

export default function SyncStatus() {
  const state = useSyncStore()
  const now = useNow()
  const trouble = troubleOf(state)
  const lastSync = state.lastSyncAt ? `Last synced ${formatAge(state.lastSyncAt, now)}` : 'Not synced yet'
  return (
    <Row>
      <Icon name={state.failure ? 'cloudOff' : 'cloud'} color={trouble ? 'amber' : 'faint'} />
      <Text role="status" color="supporting" style={styles.words}>
        {!!trouble && <Text color="amber">{`${trouble}\n`}</Text>}
        {lastSync}
      </Text>
      <Button
        small
        label={state.failure?.kind === 'auth' ? 'Sign in' : 'Sync now'}
        busy={state.busy}
        onPress={syncNow}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  words: { flex: 1, paddingVertical: 4 },
})
