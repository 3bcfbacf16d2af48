import { editBetween } from '@/lib/textEdit'
import type { ArrowKey, TerminalKey } from '@/types/terminal'

const ESC = '\x1b'
const DEL = '\x7f'
const ARROW_LETTERS: Record<ArrowKey, string> = { Up: 'A', Down: 'B', Right: 'C', Left: 'D' }
const CONTROL_SYMBOLS: Record<string, string> = { ' ': '\0', '/': '\x1f', '-': '\x1f', '?': DEL }

/** What a key of the key row sends. Programs such as vi ask for the other form of the arrows. */
export function keyText(key: Exclude<TerminalKey, 'Ctrl'>, applicationArrows: boolean): string {
  if (key === 'Esc') return ESC
  if (key === 'Tab') return '\t'
  return key in ARROW_LETTERS ? `${ESC}${applicationArrows ? 'O' : '['}${ARROW_LETTERS[key as ArrowKey]}` : key
}

/** What the same key sends while Ctrl is held. */
export function withCtrl(text: string): string {
  if (/^\x1b[[O][A-D]$/.test(text)) return `${ESC}[1;5${text.at(-1)}`
  if (text.length !== 1) return text
  return /[@-~]/.test(text) ? String.fromCharCode(text.charCodeAt(0) & 0x1f) : (CONTROL_SYMBOLS[text] ?? text)
}

/** The keystrokes that turn one content of a text field into another. */
export function keystrokesBetween(before: string, after: string): string {
  const { erased, typed } = editBetween(before, after)
  return DEL.repeat([...erased].length) + typed.replaceAll('\n', '\r').replaceAll('\xa0', ' ')
}

/** Without its control characters, pasted text can neither end the paste's brackets nor press keys. */
export const pasteable = (text: string): string => text.replace(/[^\P{Cc}\t\n\r]/gu, '')
