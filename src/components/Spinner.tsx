import { ActivityIndicator } from 'react-native'
import type { Ink } from '@/lib/theme'
import { useTheme } from './useTheme'

interface Props {
  /** Without one it is decoration, inside a control that says that it is busy. */
  label?: string
  color?: Ink
  large?: boolean
}

export default function Spinner({ label, color = 'blue', large }: Props) {
  const { ink } = useTheme()
  return (
    <ActivityIndicator aria-label={label} aria-hidden={!label} color={ink[color]} size={large ? 'large' : 'small'} />
  )
}
