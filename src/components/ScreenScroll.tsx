import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SPACE } from '@/lib/theme'
import Greyed from './Greyed'
import { usePagePadding } from './usePagePadding'
import { usePullToRefresh } from './usePullToRefresh'

interface Props {
  children: ReactNode
}

/** A column of cards about the server: greyed while they are cached, and refreshed by a pull. */
export default function ScreenScroll({ children }: Props) {
  const padding = usePagePadding()
  const refreshControl = usePullToRefresh()
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding]}
    >
      <Greyed>{children}</Greyed>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACE.gutter },
})
