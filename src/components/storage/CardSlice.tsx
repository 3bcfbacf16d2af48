import { StyleSheet, type ViewProps } from 'react-native'
import Card from '@/components/Card'
import { SPACE } from '@/lib/theme'

interface Props extends ViewProps {
  part: 'top' | 'middle' | 'bottom'
}

/** A card cut into rows, so that a list mounts only those in view. */
export default function CardSlice({ part, style, ...rest }: Props) {
  return (
    <Card
      style={[part !== 'top' && styles.openAbove, part === 'bottom' ? styles.end : styles.openBelow, style]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  openAbove: { paddingTop: 0, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBelow: { paddingBottom: 0, borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  end: { paddingBottom: 2, marginBottom: SPACE.gutter },
})
