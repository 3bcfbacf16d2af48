import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { IconName } from '@/icons'
import CountBadge from './CountBadge'
import Icon from './Icon'
import Row from './Row'
import Text from './Text'

export interface SectionHeadingProps {
  icon: IconName
  title: string
  count?: number
  /** At the end of the line: a chip or a button. */
  trailing?: ReactNode
}

export default function SectionHeading({ icon, title, count, trailing }: SectionHeadingProps) {
  return (
    <Row>
      <Icon name={icon} color="blue" />
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      {count !== undefined && <CountBadge count={count} />}
      {trailing}
    </Row>
  )
}

const styles = StyleSheet.create({
  title: { flex: 1 },
})
