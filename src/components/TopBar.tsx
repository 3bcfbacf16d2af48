import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from './useTheme'

interface Props {
  children: ReactNode
}

/** The band under the status bar that the header and the title bars share. */
export default function TopBar({ children }: Props) {
  const { topBar, line } = useTheme()
  const { top, left, right } = useSafeAreaInsets()
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right }
  return (
    <View style={[styles.band, insets, { backgroundColor: topBar, borderColor: line }]}>
      <View style={styles.row}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  band: { borderBottomWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 48, paddingHorizontal: 4 },
})
