import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SPACE } from '@/lib/theme'
import Card from './Card'
import SectionHeading, { type SectionHeadingProps } from './SectionHeading'

interface Props extends SectionHeadingProps {
  children?: ReactNode
}

export default function SectionCard({ children, ...heading }: Props) {
  return (
    <Card role="group" aria-label={heading.title} style={styles.card}>
      <SectionHeading {...heading} />
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACE.row },
})
