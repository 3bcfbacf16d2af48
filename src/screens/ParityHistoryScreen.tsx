import Divider from '@/components/Divider'
import EmptyState from '@/components/EmptyState'
import Page from '@/components/Page'
import HistoryRow from '@/components/parity/HistoryRow'
import QueryState from '@/components/QueryState'
import ScreenList from '@/components/ScreenList'
import { useParityHistory } from '@/queries/parityHistory'

export default function ParityHistoryScreen() {
  const view = useParityHistory()
  return (
    <Page title="Parity history">
      <ScreenList
        data={view.data}
        renderItem={({ item }) => <HistoryRow run={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<QueryState view={view} what="the parity history" />}
        ListEmptyComponent={
          view.data && (
            <EmptyState
              icon="history"
              title="No checks yet"
              hint="Start one from Storage, and its result will show here."
            />
          )
        }
      />
    </Page>
  )
}
