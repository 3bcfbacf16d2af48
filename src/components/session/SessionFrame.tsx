import type { ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '@/components/useTheme'

interface Props {
  /** Rows of KeyCap. They ride on the keyboard, or else clear the home bar. */
  keys: ReactNode
  children: ReactNode
}

/** The body of a dark Page that takes typing. It must be that Page's own child, or it misjudges the keyboard. */
export default function SessionFrame({ keys, children }: Props) {
  const { topBar, line } = useTheme()
  const { left, right, bottom } = useSafeAreaInsets()
  const sides = { paddingLeft: left, paddingRight: right }
  return (
    // The keyboard covers the home bar, so the room kept for that goes under it.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <View style={[styles.fill, sides]}>{children}</View>
      <View style={[styles.band, sides, { paddingBottom: bottom, backgroundColor: topBar, borderColor: line }]}>
        <View role="toolbar" aria-label="Extra keys" style={styles.keys}>
          {keys}
        </View>
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  band: { borderTopWidth: StyleSheet.hairlineWidth },
  keys: { paddingHorizontal: 3, paddingVertical: 2 },
})
