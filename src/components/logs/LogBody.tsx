import { useMemo } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import Banner from '@/components/Banner'
import EmptyState from '@/components/EmptyState'
import LoadingState from '@/components/LoadingState'
import NeedsSsh from '@/components/ssh/NeedsSsh'
import { API_SINCE } from '@/lib/features'
import { linesWith } from '@/lib/logText'
import { SPACE } from '@/lib/theme'
import { useConnection } from '@/queries/server'
import type { LogStore } from '@/stores/logStore'
import LogList from './LogList'
import LogStatus from './LogStatus'

const FAILED = 'Could not read the log'

interface Props {
  log: LogStore
  search: RegExp | undefined
  hasStderr: boolean
}

function NoLines({ log }: Pick<Props, 'log'>) {
  const { mode, failure, lines, waiting } = useStore(log)
  const isDown = useConnection((state) => !!state.failure)
  if (lines.length > 0) return <EmptyState icon="search" title="No line matches" hint="Try fewer or other words." />
  if (isDown) return <EmptyState icon="offline" title="Not loaded yet" hint="The log opens when the server answers." />
  if (failure?.kind === 'tooOld') {
    return <NeedsSsh page what={`Without SSH, container logs need Unraid API ${API_SINCE.dockerExtras} or later.`} />
  }
  if (failure) return <EmptyState icon="error" title={FAILED} hint={failure.message} />
  if (mode === 'connecting') return <LoadingState label="Loading the log…" />
  const hint = waiting > 0 ? 'Tap Resume to see the new lines.' : 'New lines appear here as they are written.'
  return <EmptyState icon="logs" title="No lines yet" hint={hint} />
}

export default function LogBody({ log, search, hasStderr }: Props) {
  const lines = useStore(log, (state) => state.lines)
  const problem = useStore(log, (state) => state.failure?.message)
  const shown = useMemo(() => linesWith(lines, search), [lines, search])
  return (
    <>
      {!!problem && lines.length > 0 && (
        <View style={styles.banner}>
          <Banner tone="red" title={FAILED} message={problem} />
        </View>
      )}
      {shown.length > 0 ? (
        // Another search is another list, with other heights, which opens at its own end.
        <LogList key={search?.source} log={log} lines={shown} search={search} />
      ) : (
        <ScrollView contentContainerStyle={styles.empty} keyboardShouldPersistTaps="handled">
          <NoLines log={log} />
        </ScrollView>
      )}
      <LogStatus log={log} found={search && shown.length} hasStderr={hasStderr} />
    </>
  )
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.gutter },
  empty: { flexGrow: 1 },
})
