import { StyleSheet, View } from 'react-native'
import Icon from '@/components/Icon'
import Sheet from '@/components/Sheet'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { SPACE } from '@/lib/theme'
import type { ServerChoice } from './serverChoices'

interface Props {
  name: string
  choices: ServerChoice[]
  onClose(): void
}

export default function ServerMenu({ name, choices, onClose }: Props) {
  const choose = ({ run }: ServerChoice) => {
    onClose()
    run()
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <View>
        {choices.map((choice) => (
          <Touchable key={choice.label} onPress={() => choose(choice)} style={styles.choice}>
            <Icon name={choice.icon} size={20} color={choice.tone ?? 'blue'} />
            <Text variant="name" color={choice.tone}>
              {choice.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter, minHeight: 48 },
})
