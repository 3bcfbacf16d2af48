import { StyleSheet, View } from 'react-native'
import Text from './Text'

interface Props {
  title: string
  hint?: string
}

/** The words at the start of a row, which take the room that its control leaves. */
export default function RowTitle({ title, hint }: Props) {
  return (
    <View style={styles.words}>
      <Text variant="row">{title}</Text>
      {!!hint && (
        <Text variant="hint" color="faint">
          {hint}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: 4 },
})
