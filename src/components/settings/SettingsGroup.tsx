import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Text from '@/components/Text'
import { useTheme } from '@/components/useTheme'
import { RADIUS, SPACE } from '@/lib/theme'

interface Props {
  title: string
  /** Small print under the group. */
  note?: string
  children: ReactNode
}

export default function SettingsGroup({ title, note, children }: Props) {
  const { surface } = useTheme()
  return (
    <View style={styles.section}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <View style={[styles.group, { backgroundColor: surface }]}>{children}</View>
      {!!note && (
        <Text variant="hint" color="faint" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: SPACE.row },
  group: { gap: SPACE.row, paddingHorizontal: SPACE.card, paddingVertical: 10, borderRadius: RADIUS.group },
  note: { paddingHorizontal: SPACE.card },
})
