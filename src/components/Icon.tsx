import { StyleSheet } from 'react-native'
import { ICONS, type IconName } from '@/icons'
import type { Ink } from '@/lib/theme'
import { useTheme } from './useTheme'

interface Props {
  name: IconName
  size?: number
  color?: Ink
  filled?: boolean
}

/** Hidden from screen readers: the control or the words beside it carry the name. */
export default function Icon({ name, size = 18, color = 'supporting', filled }: Props) {
  const ink = useTheme().ink[color]
  const Drawing = ICONS[name]
  return <Drawing aria-hidden width={size} height={size} color={ink} fill={filled ? ink : 'none'} style={styles.icon} />
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
})
