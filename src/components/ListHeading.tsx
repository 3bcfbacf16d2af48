import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { TARGET } from '@/lib/theme'
import CountBadge from './CountBadge'
import Row from './Row'
import Text from './Text'

interface Props {
  title: string
  count: number
  /** Buttons that act on the whole list. */
  children?: ReactNode
}

export default function ListHeading({ title, count, children }: Props) {
  return (
    <Row wrap>
      <Row style={styles.title}>
        <Text role="heading" variant="title" style={styles.shrinks}>
          {title}
        </Text>
        {count > 0 && <CountBadge count={count} />}
      </Row>
      {!!children && <Row>{children}</Row>}
    </Row>
  )
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1, minHeight: TARGET },
  shrinks: { flexShrink: 1 },
})
