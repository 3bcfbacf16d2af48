import { use, useMemo } from 'react'
import { useWindowDimensions } from 'react-native'
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MAX_WIDTH, SPACE } from '@/lib/theme'

/** Side padding that clears a notch in landscape, and centres a column of readable width on a tablet. */
export function useGutters(gutter: number = SPACE.gutter) {
  const { left, right } = useSafeAreaInsets()
  const margin = (useWindowDimensions().width - MAX_WIDTH.page) / 2
  return useMemo(
    () => ({ paddingLeft: Math.max(left, margin) + gutter, paddingRight: Math.max(right, margin) + gutter }),
    [left, right, margin, gutter],
  )
}

/** The padding of a page's scrolling content. Under a tab screen, the tab bar clears the home bar. */
export function usePagePadding(gutter?: number) {
  const gutters = useGutters(gutter)
  const { bottom } = useSafeAreaInsets()
  const paddingBottom = SPACE.end + (use(BottomTabBarHeightContext) === undefined ? bottom : 0)
  return useMemo(() => ({ ...gutters, paddingTop: SPACE.gutter, paddingBottom }), [gutters, paddingBottom])
}
