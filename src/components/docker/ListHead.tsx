import { useDeferredValue } from 'react'
import { StyleSheet, View } from 'react-native'
import QueryState from '@/components/QueryState'
import NeedsSsh from '@/components/ssh/NeedsSsh'
import type { ListChoices } from '@/lib/containerList'
import { API_SINCE } from '@/lib/features'
import { SPACE } from '@/lib/theme'
import { useLacksExtras } from '@/queries/containers'
import type { QueryView } from '@/queries/useServerQuery'
import type { Container } from '@/types/container'
import BatchControls from './BatchControls'
import ListControls from './ListControls'
import UpdateAllStrip from './UpdateAllStrip'

const EXTRAS_NOTE = `Stats, pause and updates need SSH, or Unraid API ${API_SINCE.dockerExtras}.`

interface Props {
  view: QueryView<Container[] | null>
  containers: Container[]
  outdated: Container[]
  choices: ListChoices
  onChange(choices: ListChoices): void
}

/** All that stands above the rows. */
export default function ListHead({ view, containers, outdated, choices, onChange }: Props) {
  const lacksExtras = useLacksExtras()
  // A new list's rows come first, and its count and filters follow.
  const counted = useDeferredValue(containers)
  return (
    <View style={styles.head}>
      {view.failure && <QueryState view={view} what="containers" />}
      <BatchControls containers={counted} />
      {lacksExtras && <NeedsSsh what={EXTRAS_NOTE} />}
      <ListControls
        choices={choices}
        anyPaused={counted.some(({ state }) => state === 'paused')}
        updateCount={outdated.length}
        canSort={!lacksExtras}
        onChange={onChange}
      />
      {choices.filter === 'updates' && <UpdateAllStrip outdated={outdated} />}
      {view.loading && <QueryState view={view} what="containers" />}
    </View>
  )
}

const styles = StyleSheet.create({
  head: { gap: SPACE.row, marginTop: -SPACE.inline, marginBottom: SPACE.row },
})
