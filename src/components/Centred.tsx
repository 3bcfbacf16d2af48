import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { SPACE } from '@/lib/theme'

const SHARE_OF_WINDOW = 0.6

interface Props {
  children: ReactNode
}

/** Holds what a screen says in place of its content. A list gives it no height, so it takes its own from the window. */
export default function Centred({ children }: Props) {
  const minHeight = useWindowDimensions().height * SHARE_OF_WINDOW
  return <View style={[styles.centred, { minHeight }]}>{children}</View>
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.row, paddingVertical: SPACE.form },
})
