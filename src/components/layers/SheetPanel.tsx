import { createContext, use, useState, type ReactNode } from 'react'
import { Animated, Keyboard, KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAndroidBack } from '@/components/useAndroidBack'
import { useGlide } from '@/components/useGlide'
import { useTheme } from '@/components/useTheme'
import { FIXED, MAX_WIDTH, RADIUS, SPACE } from '@/lib/theme'
import { removeLayer } from '@/stores/layerStore'
import { LayerScope } from './LayerHost'

/** The sheet has risen, and no other lies over it. */
export const InFront = createContext(false)

interface Props {
  role: 'dialog' | 'alertdialog'
  label: string
  onClose(): void
  /** A tap outside only puts the keyboard away. */
  guarded?: boolean
  children: ReactNode
}

/** The scrim, and the panel that rises over it clear of the keyboard and the notch. */
export default function SheetPanel({ role, label, onClose, guarded, children }: Props) {
  const { id, leaving, onTop } = use(LayerScope)
  const { surface } = useTheme()
  const { top, left, right, bottom } = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  const [hasRisen, setHasRisen] = useState(false)
  const risen = useGlide(leaving ? 0 : 1, 0, () => (leaving ? removeLayer(id) : setHasRisen(true)))
  const translateY = risen.interpolate({ inputRange: [0, 1], outputRange: [height, 0] })

  useAndroidBack(onClose, onTop)

  return (
    <View aria-hidden={!onTop} style={[StyleSheet.absoluteFill, styles.layer, leaving && styles.leaving]}>
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => (guarded ? Keyboard.dismiss() : onClose())}
        style={[StyleSheet.absoluteFill, { backgroundColor: FIXED.scrim, opacity: risen }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        // The room kept for the home bar goes under the keyboard.
        keyboardVerticalOffset={-bottom}
        style={[styles.room, { paddingTop: top + SPACE.heading, paddingLeft: left, paddingRight: right }]}
      >
        <Animated.View
          role={role}
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            styles.corners,
            { backgroundColor: surface, paddingBottom: bottom, transform: [{ translateY }] },
          ]}
        >
          <InFront value={hasRisen && onTop}>{children}</InFront>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  leaving: { pointerEvents: 'none' },
  room: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, width: '100%', maxWidth: MAX_WIDTH.sheet, overflow: 'hidden' },
  corners: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
})
