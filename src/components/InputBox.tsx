import { useLayoutEffect, useState, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import type { IconName } from '@/icons'
import { RADIUS, SPACE, TARGET, TYPE } from '@/lib/theme'
import Icon from './Icon'
import { useTheme } from './useTheme'

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>
  icon?: IconName
  invalid?: boolean
  mono?: boolean
  trailing?: ReactNode
}

/** The outlined input that fields and searches share. It takes names and addresses, so nothing is corrected. */
export default function InputBox({
  icon,
  invalid,
  mono,
  trailing,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...rest
}: InputBoxProps) {
  const { field, fieldLine, ink, scheme } = useTheme()
  const [focused, setFocused] = useState(false)
  // In a sheet, `value` arrives one commit after the keystroke. Handing a native input its old text meanwhile would
  // move the caret and break composition, so what was typed stands in for that one commit.
  const [typed, setTyped] = useState<string>()
  // eslint-disable-next-line react-hooks/set-state-in-effect -- It joins the commit that brings the value.
  useLayoutEffect(() => setTyped(undefined), [typed])
  const borderColor = invalid ? ink.red : focused ? ink.blue : fieldLine
  return (
    <View style={[styles.box, icon && styles.withIcon, { backgroundColor: field, borderColor }]}>
      {icon && <Icon name={icon} size={16} color="faint" />}
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        keyboardAppearance={scheme}
        placeholderTextColor={ink.faint}
        value={value === undefined ? undefined : (typed ?? value)}
        onChangeText={(text) => {
          setTyped(text)
          onChangeText?.(text)
        }}
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        style={[styles.input, mono ? TYPE.mono : TYPE.input, rest.multiline && styles.lines, { color: ink.strong }]}
        {...rest}
      />
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.field },
  withIcon: { paddingLeft: SPACE.gutter },
  input: { flex: 1, minWidth: 0, minHeight: TARGET, paddingHorizontal: 10, outlineWidth: 0, outlineStyle: 'solid' },
  lines: { minHeight: 88, maxHeight: 160, paddingVertical: 10, textAlignVertical: 'top' },
})
