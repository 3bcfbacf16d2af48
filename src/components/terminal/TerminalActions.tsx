import { StyleSheet } from 'react-native'
import Button from '@/components/Button'
import IconButton from '@/components/IconButton'
import Row from '@/components/Row'
import { TERMINAL_FONT_SIZE } from '@/lib/terminalFont'
import { SPACE } from '@/lib/theme'
import { useSettingsStore } from '@/stores/settingsStore'
import type { ToTerminal } from '@/types/terminal'
import { keepFocus } from '../session/keepFocus'
import { useKeyboardPutAway } from '../session/useKeyboardPutAway'

interface Props {
  focused: boolean
  hasSelection: boolean
  takesInput: boolean
  send(message: ToTerminal): void
}

/** The end of the title bar: text size and the keyboard, or what can be done with a selection. */
export default function TerminalActions({ focused, hasSelection, takesInput, send }: Props) {
  const fontSize = useSettingsStore((settings) => settings.terminalFontSize)
  const resizeBy = (step: number) => useSettingsStore.change({ terminalFontSize: fontSize + step })

  useKeyboardPutAway(() => send({ type: 'keyboard', shown: false }))

  if (hasSelection) {
    return (
      <Row style={styles.selection}>
        <Button small label="Select all" onPointerDown={keepFocus} onPress={() => send({ type: 'selectAll' })} />
        <Button
          small
          variant="filled"
          icon="copy"
          label="Copy"
          onPointerDown={keepFocus}
          onPress={() => send({ type: 'copy' })}
        />
      </Row>
    )
  }
  return (
    <>
      <IconButton
        icon="textSmaller"
        label="Smaller text"
        disabled={fontSize <= TERMINAL_FONT_SIZE.least}
        onPointerDown={keepFocus}
        onPress={() => resizeBy(-1)}
      />
      <IconButton
        icon="textLarger"
        label="Larger text"
        disabled={fontSize >= TERMINAL_FONT_SIZE.most}
        onPointerDown={keepFocus}
        onPress={() => resizeBy(1)}
      />
      <IconButton
        icon={focused ? 'keyboardOff' : 'keyboard'}
        label={focused ? 'Hide keyboard' : 'Show keyboard'}
        disabled={!takesInput}
        onPointerDown={keepFocus}
        onPress={() => send({ type: 'keyboard', shown: !focused })}
      />
    </>
  )
}

const styles = StyleSheet.create({
  selection: { paddingHorizontal: SPACE.row },
})
