import { StyleSheet, View } from 'react-native'
import Banner from '@/components/Banner'
import Bar from '@/components/Bar'
import Text from '@/components/Text'
import { firstFew, percentOf } from '@/lib/format'
import { useServerId } from '@/queries/server'
import { cancelBatch, dismissBatch, type Batch } from '@/stores/containerBatchStore'

const NAMES_PER_REASON = 5
const WORDS = {
  start: { doing: 'Starting', done: 'started', icon: 'play' },
  stop: { doing: 'Stopping', done: 'stopped', icon: 'stop' },
  update: { doing: 'Updating', done: 'updated', icon: 'update' },
} as const

/** One line for each distinct reason, led by the containers that met it. */
function reasonsOf(failures: Batch['failures']): string[] {
  return [...new Set(failures.map(({ message }) => message))].map((reason) => {
    const names = failures.filter(({ message }) => message === reason).map(({ name }) => name)
    return `${firstFew(names, NAMES_PER_REASON)}: ${reason}`
  })
}

interface Props {
  batch: Batch
}

export default function BatchBanner({ batch: { kind, total, succeeded, failures, note, cancelled, ended } }: Props) {
  const serverId = useServerId()
  const { doing, done, icon } = WORDS[kind]
  const settled = succeeded + failures.length
  if (!ended) {
    // The server has the whole of an update job, and there is no safe point at which to stop it.
    const cancel = { label: 'Cancel', busy: cancelled, onPress: () => cancelBatch(serverId) }
    return (
      <Banner
        tone="blue"
        icon={icon}
        title={`${doing} ${Math.min(settled + 1, total)} of ${total}`}
        message={note}
        action={kind === 'update' ? undefined : cancel}
      >
        <View style={styles.bar}>
          <Bar label="Progress" percent={percentOf(settled, total)} tone="blue" />
        </View>
      </Banner>
    )
  }
  const counts = [`${succeeded} ${done}`]
  if (failures.length > 0) counts.push(`${failures.length} failed`)
  if (total > settled) counts.push(`${total - settled} skipped`)
  return (
    <Banner
      tone={failures.length > 0 ? 'red' : 'green'}
      title={counts.join(', ')}
      onDismiss={() => dismissBatch(serverId)}
    >
      {reasonsOf(failures).map((reason) => (
        <Text key={reason} selectable>
          {reason}
        </Text>
      ))}
    </Banner>
  )
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 4 },
})
