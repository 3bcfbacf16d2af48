import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { StatusBar } from 'expo-status-bar'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import IconButton from '@/components/IconButton'
import Text from '@/components/Text'
import TopBar from '@/components/TopBar'
import { ThemeScope } from '@/components/useTheme'
import { DARK, FIXED } from '@/lib/theme'

interface Props {
  title: string
  /** The bar stands at the side, where a guest's screen leaves room, and not above it. */
  landscape: boolean
  actions: ReactNode
  onClose(): void
  children: ReactNode
}

export default function VncFrame({ title, landscape, actions, onClose, children }: Props) {
  const { top, left } = useSafeAreaInsets()
  const close = <IconButton icon="close" label="Close" onPress={() => onClose()} />
  // The body keeps its own distance from the notch, so it is drawn back under the rail by as much.
  const insets = { paddingTop: top + 4, paddingLeft: left, marginRight: -left }
  return (
    <ThemeScope value={DARK}>
      <StatusBar style="light" hidden={landscape} />
      <View style={[styles.fill, landscape && styles.across, { backgroundColor: FIXED.black }]}>
        {landscape ? (
          <View style={[styles.rail, insets, { backgroundColor: DARK.topBar, borderColor: DARK.line }]}>
            {close}
            {actions}
          </View>
        ) : (
          <TopBar>
            {close}
            <Text role="heading" variant="title" numberOfLines={1} style={styles.fill}>
              {title}
            </Text>
            {actions}
          </TopBar>
        )}
        {children}
      </View>
    </ThemeScope>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
  rail: { zIndex: 1, borderRightWidth: StyleSheet.hairlineWidth },
})
