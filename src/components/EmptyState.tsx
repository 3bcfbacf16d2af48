import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { IconName } from '@/icons'
import { SPACE } from '@/lib/theme'
import Centred from './Centred'
import Icon from './Icon'
import Text from './Text'

interface Props {
  icon: IconName
  title: string
  /** What to do next. */
  hint?: string
  /** A button that does it. */
  children?: ReactNode
}

export default function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <Centred>
      <View style={styles.icon}>
        <Icon name={icon} size={64} color="faint" />
      </View>
      <Text role="heading" variant="title" style={styles.words}>
        {title}
      </Text>
      {!!hint && (
        <Text color="supporting" style={styles.words}>
          {hint}
        </Text>
      )}
      {!!children && <View style={styles.next}>{children}</View>}
    </Centred>
  )
}

const styles = StyleSheet.create({
  icon: { opacity: 0.5, marginBottom: SPACE.row },
  words: { maxWidth: 288, textAlign: 'center' },
  next: { minWidth: 160, marginTop: SPACE.row, gap: SPACE.row },
})
