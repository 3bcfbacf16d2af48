import type { ReactNode } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import Row from './Row'
import Text from './Text'

interface Props {
  hint: string | undefined
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** A hint beside its button, which drops under it rather than squeeze it into a narrow column. */
export default function HintRow({ hint, style, children }: Props) {
  return (
    <Row wrap style={style}>
      {!!hint && (
        <Text variant="hint" color="faint" style={styles.hint}>
          {hint}
        </Text>
      )}
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({
  hint: { flexGrow: 1, flexBasis: '52%', paddingVertical: 2 },
})
