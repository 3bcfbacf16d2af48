import { useState } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import IconButton from './IconButton'
import InputBox, { type InputBoxProps } from './InputBox'
import Text from './Text'
import { useSpoken } from './useSpoken'

interface Props extends InputBoxProps {
  label: string
  hint?: string
  error?: string
  /** Masked, with a button that shows it. */
  secret?: boolean
  style?: StyleProp<ViewStyle>
}

export default function Field({ label, hint, error, secret, style, ...input }: Props) {
  const [shown, setShown] = useState(false)
  useSpoken(error && `${label}: ${error}`)
  const reveal = (
    <IconButton
      icon={shown ? 'eyeOff' : 'eye'}
      label={shown ? 'Hide' : 'Show'}
      accessibilityHint={label}
      color="faint"
      onPress={() => setShown(!shown)}
    />
  )
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="label" color="supporting">
        {label}
      </Text>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={!!error}
        secureTextEntry={secret && !shown}
        trailing={secret && reveal}
        {...input}
      />
      {!!error && (
        <Text role="alert" variant="hint" color="red">
          {error}
        </Text>
      )}
      {!!hint && (
        <Text variant="hint" color="faint">
          {hint}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 4 },
})
