import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { IconName } from '@/icons'
import { RADIUS, SPACE, type Ink } from '@/lib/theme'
import Card from './Card'
import Icon from './Icon'
import Text from './Text'

interface Props {
  icon: IconName
  /** Of the icon. */
  color?: Ink
  label: string
  value?: string
  trailing?: ReactNode
}

export default function FactStrip({ icon, color = 'faint', label, value, trailing }: Props) {
  return (
    <Card role="group" aria-label={label} style={styles.strip}>
      <Icon name={icon} size={16} color={color} />
      <Text color="supporting" style={styles.words}>
        <Text variant="strong">{label}</Text>
        {value ? ` · ${value}` : null}
      </Text>
      {trailing}
    </Card>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: SPACE.row, borderRadius: RADIUS.strip, paddingVertical: 0 },
  words: { flex: 1, paddingVertical: 11 },
})
