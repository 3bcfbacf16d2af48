import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { TARGET } from '@/lib/theme'

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a role, a thumb-sized target, and a pressed and a disabled look. */
export default function Touchable({ role = 'button', disabled, style, ...rest }: TouchableProps) {
  return (
    <Pressable
      // iOS has no such role, and VoiceOver would read a tab as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, disabled && styles.disabled, style, pressed && styles.pressed]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
})
