import type { Ref } from 'react'
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native'
import { TYPE, type Ink } from '@/lib/theme'
import { useTheme } from './useTheme'

interface Props extends TextProps {
  ref?: Ref<NativeText>
  variant?: keyof typeof TYPE
  color?: Ink
}

/** Roboto's digits are all of one width, so live figures hold still. */
export default function Text({ variant = 'body', color = 'strong', style, ...rest }: Props) {
  const { ink } = useTheme()
  return <NativeText style={[styles.shrinkable, styles[variant], { color: ink[color] }, style]} {...rest} />
}

const styles = StyleSheet.create({ ...TYPE, shrinkable: { minWidth: 0 } })
