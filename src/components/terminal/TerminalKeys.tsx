import { StyleSheet, useWindowDimensions, View } from 'react-native'
import KeyCap from '@/components/session/KeyCap'
import { pasteText } from '@/components/session/pasteText'
import type { IconName } from '@/icons'
import type { TerminalKey, ToTerminal } from '@/types/terminal'

type Cap = TerminalKey | 'Paste'

const ONE_ROW_WIDTH = 560
const ONE_ROW: Cap[][] = [['Esc', 'Tab', 'Ctrl', '|', '/', '-', '~', 'Left', 'Down', 'Up', 'Right', 'Paste']]
const TWO_ROWS: Cap[][] = [
  ['Esc', '|', '/', '-', 'Up', 'Paste'],
  ['Tab', 'Ctrl', '~', 'Left', 'Down', 'Right'],
]

const LOOKS: Partial<Record<Cap, { name?: string; icon?: IconName; repeats?: boolean }>> = {
  '|': { name: 'Pipe' },
  '/': { name: 'Slash' },
  '-': { name: 'Dash' },
  '~': { name: 'Tilde' },
  Up: { icon: 'arrowUp', repeats: true },
  Down: { icon: 'arrowDown', repeats: true },
  Left: { icon: 'arrowLeft', repeats: true },
  Right: { icon: 'arrowRight', repeats: true },
}

interface Props {
  ctrlLatched: boolean
  disabled: boolean
  send(message: ToTerminal): void
}

export default function TerminalKeys({ ctrlLatched, disabled, send }: Props) {
  const rows = useWindowDimensions().width < ONE_ROW_WIDTH ? TWO_ROWS : ONE_ROW
  const paste = () => pasteText((text) => send({ type: 'paste', text }))
  return rows.map((row) => (
    <View key={row[0]} style={styles.row}>
      {row.map((key) => (
        <KeyCap
          key={key}
          label={key}
          {...LOOKS[key]}
          latched={key === 'Ctrl' ? ctrlLatched : undefined}
          disabled={disabled}
          onPress={key === 'Paste' ? paste : () => send({ type: 'key', key })}
          style={styles.key}
        />
      ))}
    </View>
  ))
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  key: { flexBasis: 0 },
})
