import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/lib/theme'
import Spinner from './Spinner'
import Text from './Text'

interface Props {
  label: string
  /** One line, for a card or a sheet. */
  compact?: boolean
}

export default function LoadingState({ label, compact }: Props) {
  return (
    <View style={compact ? styles.line : styles.page}>
      <Spinner label={label} large={!compact} />
      <Text color="supporting" style={styles.words}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.gutter, paddingVertical: 64 },
  line: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACE.row, paddingVertical: SPACE.gutter },
  words: { flexShrink: 1 },
})
