import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Row from '@/components/Row'
import RowTitle from '@/components/RowTitle'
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
      <View style={[styles.words, !!hint && styles.wrapping]}>
        <RowTitle title={label} hint={hint} />
      </View>
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, alignContent: 'center' },
  words: { flexDirection: 'row', flexGrow: 1, flexShrink: 1 },
  wrapping: { flexBasis: 104 },
})
