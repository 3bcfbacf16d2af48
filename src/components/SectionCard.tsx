import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SPACE } from '@/lib/theme'
import Card from './Card'
import SectionHeading, { type SectionHeadingProps } from './SectionHeading'

interface Props extends SectionHeadingProps {
  /** Buttons' targets are taller than their faces, and make up part of the padding under them. */
  endsInButtons?: boolean
  children?: ReactNode
}

export default function SectionCard({ endsInButtons, children, ...heading }: Props) {
  return (
    <Card role="group" aria-label={heading.title} style={[styles.card, endsInButtons && styles.tight]}>
      <SectionHeading {...heading} />
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACE.row },
  tight: { paddingBottom: 7 },
})
