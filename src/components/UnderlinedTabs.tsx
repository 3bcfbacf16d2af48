import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/lib/theme'
import type { ChoiceProps } from './Segments'
import Text from './Text'
import Touchable from './Touchable'
import { useTheme } from './useTheme'

/** Filters a list. */
export default function UnderlinedTabs<T extends string>({ label, options, value, onChange }: ChoiceProps<T>) {
  const { fill } = useTheme()
  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map((option) => {
        const chosen = option.value === value
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.tab, { borderColor: chosen ? fill.blue : 'transparent' }]}
          >
            <Text variant="strong" color={chosen ? 'blue' : 'supporting'}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  tab: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.gutter, borderBottomWidth: 2 },
})
