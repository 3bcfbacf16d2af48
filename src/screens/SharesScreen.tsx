import { StyleSheet, View } from 'react-native'
import EmptyState from '@/components/EmptyState'
import Page from '@/components/Page'
import QueryState from '@/components/QueryState'
import ScreenList from '@/components/ScreenList'
import ShareCard from '@/components/shares/ShareCard'
import Text from '@/components/Text'
import { SPACE } from '@/lib/theme'
import { useShares } from '@/queries/shares'

export default function SharesScreen() {
  const view = useShares()
  const header = (
    <View style={styles.header}>
      <QueryState view={view} what="shares">
        {(shares) =>
          shares.length === 0 ? (
            <EmptyState
              icon="folder"
              title="No shares"
              hint="Add one on the Shares page in Unraid, and it will show here while the array is started."
            />
          ) : (
            <Text variant="hint" color="faint">
              Shares on the same disks show the same free space.
            </Text>
          )
        }
      </QueryState>
    </View>
  )
  return (
    <Page title="Shares">
      <ScreenList
        data={view.data}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <ShareCard share={item} />}
        ListHeaderComponent={header}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACE.row, marginBottom: SPACE.gutter },
})
