import { useEffect, useMemo, useRef } from 'react'
import type { NativeScrollEvent, ScrollViewProps } from 'react-native'
import type { FlashListRef } from '@shopify/flash-list'
import type { LogStore } from '@/stores/logStore'
import type { LogLine } from '@/types/logs'

const NEAR_THE_END = 24

const isAtEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) =>
  contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_THE_END

/** The props that keep a list at its end, until the reader scrolls away and again once they are back. */
export function useAutoscroll(log: LogStore) {
  const ref = useRef<FlashListRef<LogLine>>(null)
  const lastScroll = useRef({ offset: 0, height: 0 })

  const props = useMemo(() => {
    const toEnd = () => {
      if (log.getState().autoscroll === 'on') ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false })
    }
    const turn = (from: 'on' | 'away', to: 'on' | 'away') => {
      if (log.getState().autoscroll === from) log.getState().setAutoscroll(to)
    }
    return {
      onLayout: toEnd,
      onContentSizeChange: toEnd,
      onScrollBeginDrag: () => turn('on', 'away'),
      onScrollEndDrag: ({ nativeEvent }) => isAtEnd(nativeEvent) && turn('away', 'on'),
      onScroll: ({ nativeEvent }) => {
        const before = lastScroll.current
        const now = { offset: nativeEvent.contentOffset.y, height: nativeEvent.contentSize.height }
        lastScroll.current = now
        // A wheel, a keyboard or a screen reader scrolls with no drag. So does the list whenever it guesses its height
        // anew, and by any amount: it may have shrunk and grown again since the last event.
        const wentUp = now.offset < before.offset && now.height === before.height
        if (wentUp && !isAtEnd(nativeEvent)) turn('on', 'away')
        if (now.offset > before.offset && isAtEnd(nativeEvent)) turn('away', 'on')
      },
    } satisfies ScrollViewProps
  }, [log])

  useEffect(
    () => log.subscribe((now, before) => now.autoscroll !== before.autoscroll && props.onLayout()),
    [log, props],
  )
  return { ref, ...props }
}
