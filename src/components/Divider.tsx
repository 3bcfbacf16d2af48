import { StyleSheet, View } from 'react-native'
import { useTheme } from './useTheme'

export default function Divider() {
  return <View style={[styles.line, { backgroundColor: useTheme().line }]} />
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth },
})
