import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import KeyCap from '@/components/session/KeyCap'
import { pasteText } from '@/components/session/pasteText'
import type { IconName } from '@/icons'
import type { GuestKeyboard, KeyboardState } from '@/lib/vnc/keyboard'
import { KEY, type Chord } from '@/lib/vnc/keys'

interface Key {
  label: string
  chord: Chord
  icon?: IconName
  name?: string
  repeats?: boolean
}

const arrow = (label: string, icon: IconName, keysym: number): Key => ({ label, icon, chord: [keysym], repeats: true })

const FIRST_KEYS: Key[] = [
  { label: 'Ctrl-Alt-Del', chord: [KEY.ctrl, KEY.alt, KEY.delete] },
  { label: 'Esc', chord: [KEY.escape] },
  { label: 'Tab', chord: [KEY.tab] },
]
const MODIFIERS = { Ctrl: KEY.ctrl, Alt: KEY.alt, Super: KEY.super, Shift: KEY.shift }
const OTHER_KEYS: Key[] = [
  arrow('Left', 'arrowLeft', KEY.left),
  arrow('Up', 'arrowUp', KEY.up),
  arrow('Down', 'arrowDown', KEY.down),
  arrow('Right', 'arrowRight', KEY.right),
  { label: 'Enter', chord: [KEY.enter] },
  ...Array.from({ length: 12 }, (_, at) => ({ label: `F${at + 1}`, chord: [KEY.f1 + at] })),
  { label: 'Del', name: 'Delete', chord: [KEY.delete], repeats: true },
  { label: 'Home', chord: [KEY.home] },
  { label: 'End', chord: [KEY.end] },
  { label: 'PgUp', name: 'Page up', chord: [KEY.pageUp], repeats: true },
  { label: 'PgDn', name: 'Page down', chord: [KEY.pageDown], repeats: true },
]

const KeyRow = ({ children }: { children: ReactNode }) => (
  <ScrollView
    horizontal
    tabIndex={0}
    keyboardShouldPersistTaps="always"
    showsHorizontalScrollIndicator={false}
    contentContainerStyle={styles.row}
  >
    {children}
  </ScrollView>
)

interface Props extends KeyboardState {
  keyboard: GuestKeyboard
  disabled: boolean
  oneRow: boolean
}

export default function VncKeys({ keyboard, latched, pasting, disabled, oneRow }: Props) {
  const typeClipboard = () => pasteText((text) => keyboard.paste(text))
  const cap = ({ chord, ...key }: Key) => (
    <KeyCap key={key.label} {...key} disabled={disabled} onPress={() => keyboard.press(chord)} />
  )
  const others = (
    <>
      <KeyCap
        label={pasting ? 'Stop typing' : 'Type the clipboard'}
        icon={pasting ? 'stop' : 'typeText'}
        disabled={disabled}
        onPress={pasting ? () => keyboard.reset() : typeClipboard}
      />
      {OTHER_KEYS.map(cap)}
    </>
  )
  return (
    <>
      <KeyRow>
        {FIRST_KEYS.map(cap)}
        {Object.entries(MODIFIERS).map(([label, keysym]) => (
          <KeyCap
            key={label}
            label={label}
            latched={latched.includes(keysym)}
            disabled={disabled}
            onPress={() => keyboard.toggle(keysym)}
          />
        ))}
        {oneRow && others}
      </KeyRow>
      {!oneRow && <KeyRow>{others}</KeyRow>}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
})
