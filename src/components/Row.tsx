import { StyleSheet, View, type ViewProps } from 'react-native'
import { SPACE } from '@/lib/theme'

interface Props extends ViewProps {
  wrap?: boolean
}

/** Items side by side on one centre line. */
export default function Row({ wrap, style, ...rest }: Props) {
  return <View style={[styles.row, wrap && styles.wrap, style]} {...rest} />
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.row },
  wrap: { flexWrap: 'wrap' },
})
