import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { IconName } from '@/icons'
import { SPACE } from '@/lib/theme'
import Card from './Card'
import Icon from './Icon'
import RowTitle from './RowTitle'
import Touchable from './Touchable'

interface Props {
  icon: IconName
  title: string
  hint: string
  trailing?: ReactNode
  onPress(): void
}

/** Leads to another screen. */
export default function LinkCard({ icon, title, hint, trailing, onPress }: Props) {
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <Icon name={icon} size={22} color="blue" />
        <RowTitle title={title} hint={hint} />
        {trailing}
        <Icon name="chevronRight" color="faint" />
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter, minHeight: 64, paddingVertical: 10 },
})
