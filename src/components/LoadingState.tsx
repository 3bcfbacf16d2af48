import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/lib/theme'
import Centred from './Centred'
import Spinner from './Spinner'
import Text from './Text'

interface Props {
  label: string
  /** One line, for a card or a sheet. */
  compact?: boolean
}

export default function LoadingState({ label, compact }: Props) {
  const parts = (
    <>
      <Spinner label={label} large={!compact} />
      <Text color="supporting" style={styles.words}>
        {label}
      </Text>
    </>
  )
  return compact ? <View style={styles.line}>{parts}</View> : <Centred>{parts}</Centred>
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACE.row, paddingVertical: SPACE.gutter },
  words: { flexShrink: 1 },
})
