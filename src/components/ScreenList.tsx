import { startTransition, useState, type Ref } from 'react'
import { StyleSheet, View } from 'react-native'
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { SPACE } from '@/lib/theme'
import Greyed from './Greyed'
import { usePagePadding } from './usePagePadding'
import { usePullToRefresh } from './usePullToRefresh'

// Otherwise a row that arrives at the top, or is sorted there, lands out of sight.
const STAY_AT_OFFSET = { disabled: true }
// About a screen of rows. Each batch costs a layout of the whole list.
const FIRST_BATCH = { initialDrawBatchSize: 8 }

interface Props<T> extends FlashListProps<T> {
  ref?: Ref<FlashListRef<T>>
}

const Gap = () => <View style={styles.gap} />

/** What ScreenScroll is, for a list that may be long. */
export default function ScreenList<T>({ drawDistance = 250, onLoad, ...list }: Props<T>) {
  const padding = usePagePadding()
  const refreshControl = usePullToRefresh()
  // The rows in view come first. Those beyond them follow in a pass that gives way to touches.
  const [loaded, setLoaded] = useState(false)
  return (
    <Greyed>
      <FlashList
        tabIndex={0}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        ItemSeparatorComponent={Gap}
        contentContainerStyle={padding}
        overrideProps={FIRST_BATCH}
        drawDistance={loaded ? drawDistance : 0}
        onLoad={(info) =>
          startTransition(() => {
            setLoaded(true)
            onLoad?.(info)
          })
        }
        {...list}
      />
    </Greyed>
  )
}

const styles = StyleSheet.create({
  gap: { height: SPACE.row },
})
