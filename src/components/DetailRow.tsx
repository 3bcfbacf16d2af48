import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SPACE, type Ink } from '@/lib/theme'
import Row from './Row'
import Text from './Text'
import { useTheme } from './useTheme'

interface Props {
  label: string
  value?: string
  color?: Ink
  mono?: boolean
  /** Has no line under it. */
  last?: boolean
  /** After the value, or in its place. */
  children?: ReactNode
}

export default function DetailRow({ label, value, color, mono, last, children }: Props) {
  const { line } = useTheme()
  return (
    <Row accessible={!children} style={[styles.row, !last && styles.lined, { borderColor: line }]}>
      <Text color="faint" style={styles.label}>
        {label}
      </Text>
      <Row wrap style={styles.answer}>
        <Text selectable variant={mono ? 'mono' : 'body'} color={color} style={styles.value}>
          {value}
        </Text>
        {children}
      </Row>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 38 },
  lined: { borderBottomWidth: StyleSheet.hairlineWidth },
  label: { maxWidth: '60%', paddingVertical: SPACE.row },
  answer: { flex: 1, justifyContent: 'flex-end', paddingVertical: SPACE.row },
  value: { flexShrink: 1, textAlign: 'right' },
})
