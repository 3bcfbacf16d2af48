import { ScrollView, StyleSheet } from 'react-native'
import Button from '@/components/Button'
import EmptyState from '@/components/EmptyState'
import LoadingState from '@/components/LoadingState'
import NeedsSsh from '@/components/ssh/NeedsSsh'
import { useTheme } from '@/components/useTheme'
import { useHasSsh } from '@/queries/server'
import type { Failure } from '@/types/result'

interface Props {
  /** Missing while it connects. */
  failure: Failure | undefined
  onRetry(): void
}

/** Lies over a terminal that has had no session yet. */
export default function TerminalCover({ failure, onRetry }: Props) {
  const { page } = useTheme()
  const hasSsh = useHasSsh()
  return (
    <ScrollView style={[StyleSheet.absoluteFill, { backgroundColor: page }]} contentContainerStyle={styles.content}>
      <NeedsSsh page what="Unraid's API has no shell, so Belfry opens one over SSH." />
      {hasSsh && !failure && <LoadingState label="Connecting…" />}
      {hasSsh && failure && (
        <EmptyState icon="unplug" title="Could not connect" hint={failure.message}>
          <Button variant="filled" label="Retry" onPress={onRetry} />
        </EmptyState>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
})
