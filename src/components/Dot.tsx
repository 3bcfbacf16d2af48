import { View } from 'react-native'
import type { Tone } from '@/lib/theme'
import { useTheme } from './useTheme'

interface Props {
  tone: Tone
  size?: number
}

/** Always goes with a word that says the same. */
export default function Dot({ tone, size = 10 }: Props) {
  const { fill } = useTheme()
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: fill[tone] }} />
}
