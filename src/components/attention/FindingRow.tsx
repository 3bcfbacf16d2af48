import { StyleSheet, View } from 'react-native'
import Icon from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import type { Finding } from '@/lib/attention'
import { SPACE } from '@/lib/theme'

const LOOK = { red: { icon: 'error', word: 'Urgent' }, amber: { icon: 'alert', word: 'Warning' } } as const

interface Props {
  finding: Finding
  onPress(): void
}

export default function FindingRow({ finding: { severity, title, detail }, onPress }: Props) {
  const { icon, word } = LOOK[severity]
  return (
    <Touchable aria-label={`${word}: ${title}. ${detail ?? ''}`} onPress={onPress} style={styles.row}>
      <Icon name={icon} color={severity} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {!!detail && (
          <Text variant="hint" color="supporting">
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevronRight" size={16} color="faint" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.row, paddingVertical: SPACE.inline },
  words: { flex: 1 },
})
