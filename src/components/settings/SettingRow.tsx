import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { TARGET } from '@/lib/theme'

interface Props {
  label: string
  hint?: string
  /** The control or value, which drops under the words when they need the room. */
  children: ReactNode
}

export default function SettingRow({ label, hint, children }: Props) {
  return (
    <Row wrap style={styles.row}>
      <View style={styles.words}>
        <Text variant="row">{label}</Text>
        {!!hint && (
          <Text variant="hint" color="faint">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, alignContent: 'center' },
  words: { flexGrow: 1, flexBasis: 104, gap: 2, paddingVertical: 4 },
})
