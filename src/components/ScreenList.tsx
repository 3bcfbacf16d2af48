import { startTransition, useEffect, useEffectEvent, useMemo, useState, type Ref } from 'react'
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
// Enough to fill a tablet. The list lays out every row that it is given, in view or not.
const FIRST_ROWS = 24

interface Props<T> extends Omit<FlashListProps<T>, 'onLoad'> {
  ref?: Ref<FlashListRef<T>>
  /** The rows are still on their way, whatever `data` holds. */
  loading?: boolean
  /** The first rows have been drawn. */
  onLoad?(): void
}

const Gap = () => <View style={styles.gap} />

/** What ScreenScroll is, for a list that may be long. */
export default function ScreenList<T>({ data, loading, drawDistance = 250, onLoad, onEndReached, ...list }: Props<T>) {
  const padding = usePagePadding()
  const refreshControl = usePullToRefresh()
  // The rows in view come first. Those beyond them follow in a pass that gives way to touches.
  const [loaded, setLoaded] = useState(false)
  // Not in that pass: FlashList takes in new data as it renders, so a render that is set aside would mislead it.
  const [whole, setWhole] = useState(false)
  const rows = useMemo(() => (whole ? data : data?.slice(0, FIRST_ROWS)), [whole, data])
  const drawTheRest = useEffectEvent(() => {
    setWhole(true)
    startTransition(() => {
      setLoaded(true)
      onLoad?.()
    })
  })
  const hasRows = !loading && !!data?.length
  useEffect(() => {
    if (!hasRows) return
    const frame = requestAnimationFrame(() => drawTheRest())
    return () => cancelAnimationFrame(frame)
  }, [hasRows])
  return (
    <Greyed>
      <FlashList
        data={rows}
        tabIndex={0}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        ItemSeparatorComponent={Gap}
        contentContainerStyle={padding}
        overrideProps={FIRST_BATCH}
        drawDistance={loaded ? drawDistance : 0}
        onEndReached={whole ? onEndReached : undefined}
        {...list}
      />
    </Greyed>
  )
}

const styles = StyleSheet.create({
  gap: { height: SPACE.row },
})
