import { StyleSheet, View } from 'react-native'
import type { IconName } from '@/icons'
import { RADIUS, tint, type Ink } from '@/lib/theme'
import Icon from './Icon'
import Spinner from './Spinner'
import Touchable, { type TouchableProps } from './Touchable'
import { useTheme } from './useTheme'

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName
  /** Its name for a screen reader. */
  label: string
  color?: Ink
  /** Makes it a switch, on a tinted ground while it is on. */
  on?: boolean
  filled?: boolean
  busy?: boolean
}

export default function IconButton({ icon, label, color = 'blue', on, filled, busy, onPress, style, ...rest }: Props) {
  const theme = useTheme()
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={on}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.centred, style]}
      {...rest}
    >
      <View style={[styles.centred, styles.face, on && { backgroundColor: tint(theme, 'blue') }]}>
        {busy ? <Spinner color={color} /> : <Icon name={icon} size={20} color={color} filled={filled} />}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  face: { width: 34, height: 34, borderRadius: RADIUS.field },
})
