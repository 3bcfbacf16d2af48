import { StyleSheet, View } from 'react-native'
import type { IconName } from '@/icons'
import { RADIUS, SPACE, type Tone } from '@/lib/theme'
import Icon from './Icon'
import Spinner from './Spinner'
import Text from './Text'
import Touchable, { type TouchableProps } from './Touchable'
import { useTheme } from './useTheme'

interface Props extends Omit<TouchableProps, 'children'> {
  label: string
  variant?: 'filled' | 'outlined' | 'bare'
  tone?: Tone
  /** A row's button: drawn small inside a full-size target. */
  small?: boolean
  icon?: IconName
  /** Shows a spinner and ignores presses. */
  busy?: boolean
}

export default function Button({
  label,
  variant = 'outlined',
  tone = 'blue',
  small,
  icon,
  busy,
  onPress,
  style,
  ...rest
}: Props) {
  const hue = useTheme().ink[tone]
  const color = variant === 'filled' ? 'onFill' : tone
  const look = { filled: { backgroundColor: hue, borderColor: hue }, outlined: { borderColor: hue }, bare: styles.bare }
  const face = [styles.face, small ? styles.small : styles.large, look[variant]]
  const mark = busy ? <Spinner color={color} /> : icon && <Icon name={icon} size={small ? 14 : 18} color={color} />
  // A list holds dozens of these, so their words are their face too.
  const isPlain = small && variant === 'outlined' && !mark
  const words = (
    <Text
      variant={small ? (variant === 'bare' ? 'strong' : 'chip') : 'name'}
      color={color}
      style={[styles.label, isPlain && [face, styles.plain]]}
    >
      {label}
    </Text>
  )
  return (
    <Touchable aria-busy={busy} onPress={busy ? undefined : onPress} style={[styles.target, style]} {...rest}>
      {isPlain ? (
        words
      ) : (
        <View style={face}>
          {mark}
          {words}
        </View>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.inline, borderWidth: 1 },
  large: { minHeight: 48, paddingHorizontal: SPACE.form, paddingVertical: 4, borderRadius: RADIUS.strip },
  small: { minHeight: 30, paddingHorizontal: SPACE.gutter, paddingVertical: 2, borderRadius: RADIUS.rowButton },
  plain: { paddingVertical: 7 },
  bare: { borderWidth: 0, minHeight: 0, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
})
