import { useEffect } from 'react'
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Icon from '@/components/Icon'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { ThemeScope } from '@/components/useTheme'
import { DARK, FIXED, MAX_WIDTH, RADIUS, SPACE } from '@/lib/theme'
import { useToastStore } from '@/stores/toastStore'

const ABOVE_TAB_BAR = 84

/** Touches pass through it, so it never stands between the owner and a button. */
export default function ToastHost() {
  const toast = useToastStore((state) => state.toast)
  const marginBottom = useSafeAreaInsets().bottom + ABOVE_TAB_BAR
  useEffect(() => toast && AccessibilityInfo.announceForAccessibility(toast.text), [toast])
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.room]}>
      {toast && (
        <ThemeScope value={DARK}>
          <Row
            role={toast.isError ? 'alert' : 'status'}
            style={[styles.pill, { marginBottom, backgroundColor: FIXED.black, borderColor: DARK.fieldLine }]}
          >
            {toast.isError && <Icon name="error" color="red" />}
            <Text numberOfLines={8} style={styles.words}>
              {toast.text}
            </Text>
          </Row>
        </ThemeScope>
      )}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  room: { alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: SPACE.form, pointerEvents: 'none' },
  pill: { maxWidth: '100%', paddingHorizontal: 18, paddingVertical: 11, borderRadius: RADIUS.toast, borderWidth: 1 },
  words: { flexShrink: 1, maxWidth: MAX_WIDTH.sheet },
})
