import { StyleSheet, View, type ViewProps } from 'react-native'
import { RADIUS, SPACE, type Tone } from '@/lib/theme'
import { useTheme } from './useTheme'

interface Props extends ViewProps {
  /** Inside another card: in the page's colour. */
  inner?: boolean
  outline?: Tone
}

export default function Card({ inner, outline, style, ...rest }: Props) {
  const { page, surface, line, fill } = useTheme()
  const colors = { backgroundColor: inner ? page : surface, borderColor: outline ? fill[outline] : line }
  return <View style={[styles.card, inner && styles.inner, colors, style]} {...rest} />
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACE.card },
  inner: { borderRadius: RADIUS.field, padding: SPACE.gutter },
})
