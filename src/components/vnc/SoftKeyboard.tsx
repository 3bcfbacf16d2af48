import { useRef, useState } from 'react'
import { Platform, StyleSheet, TextInput } from 'react-native'
import { useKeyboardPutAway } from '@/components/session/useKeyboardPutAway'
import type { GuestKeyboard } from '@/lib/vnc/keyboard'
import { KEY } from '@/lib/vnc/keys'
import { FIELD_PADDING } from '@/lib/textEdit'

const AFTER_PADDING = { start: FIELD_PADDING.length, end: FIELD_PADDING.length }

interface Props {
  keyboard: GuestKeyboard
  onHide(): void
}

/** An unseen field that holds the phone's keyboard up while it is rendered. What was typed goes when it does. */
export default function SoftKeyboard({ keyboard, onHide }: Props) {
  const text = useRef(FIELD_PADDING)
  const [placed, setPlaced] = useState(false)
  useKeyboardPutAway(onHide)
  return (
    <TextInput
      aria-label="Type into the VM"
      autoFocus
      multiline
      defaultValue={FIELD_PADDING}
      // The caret starts after the padding, and is the keyboard's own from then on.
      selection={placed ? undefined : AFTER_PADDING}
      onFocus={() => setPlaced(true)}
      onBlur={() => onHide()}
      onChangeText={(next) => {
        keyboard.fieldChanged(text.current, next)
        text.current = next
      }}
      onKeyPress={({ nativeEvent }) =>
        nativeEvent.key === 'Backspace' && !text.current && keyboard.press([KEY.backspace])
      }
      // Passwords are typed here, so the keyboard must neither correct nor learn.
      keyboardType={Platform.OS === 'android' ? 'visible-password' : 'default'}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      importantForAutofill="no"
      disableFullscreenUI
      contextMenuHidden
      keyboardAppearance="dark"
      style={styles.unseen}
    />
  )
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
})
