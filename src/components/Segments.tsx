import { StyleSheet } from 'react-native'
import { RADIUS } from '@/lib/theme'
import Row from './Row'
import Text from './Text'
import Touchable from './Touchable'
import { useTheme } from './useTheme'

export interface ChoiceProps<T> {
  /** What is being chosen, for a screen reader. */
  label: string
  options: readonly { value: T; label: string }[]
  value: T
  onChange(value: NoInfer<T>): void
}

export default function Segments<T extends string | number>({ label, options, value, onChange }: ChoiceProps<T>) {
  const { ink, line } = useTheme()
  return (
    <Row role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value
        const colors = chosen ? { backgroundColor: ink.blue, borderColor: ink.blue } : { borderColor: line }
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, colors]}
          >
            <Text
              variant="name"
              color={chosen ? 'onFill' : 'strong'}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({
  group: { alignItems: 'stretch' },
  segment: { flex: 1, justifyContent: 'center', padding: 4, borderWidth: 1, borderRadius: RADIUS.field },
  label: { textAlign: 'center' },
})
