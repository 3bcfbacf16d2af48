import { modifiersFor } from './layouts'

/** X11 keysyms, as RFB names keys. */
export const KEY = {
  backspace: 0xff08,
  tab: 0xff09,
  enter: 0xff0d,
  escape: 0xff1b,
  home: 0xff50,
  left: 0xff51,
  up: 0xff52,
  right: 0xff53,
  down: 0xff54,
  pageUp: 0xff55,
  pageDown: 0xff56,
  end: 0xff57,
  /** F2 to F12 follow it. */
  f1: 0xffbe,
  shift: 0xffe1,
  ctrl: 0xffe3,
  alt: 0xffe9,
  altGr: 0xfe03,
  super: 0xffeb,
  delete: 0xffff,
}

/** Keys that are down together, in the order in which they are pressed. */
export type Chord = number[]

const CONTROL_KEYS: Record<string, number> = { '\n': KEY.enter, '\t': KEY.tab }

/** Undoes what phones and documents do to text that was typed on plain keys. */
const plain = (text: string) =>
  text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u200b\ufeff]/g, '')

function chordFor(character: string, keymap: string | undefined): Chord | undefined {
  const control = CONTROL_KEYS[character]
  if (control) return [control]
  const modifiers = modifiersFor(character, keymap)
  // The keysym of a Latin-1 character, and of the euro sign, is its code point.
  return modifiers && [...modifiers.map((name) => KEY[name]), character.charCodeAt(0)]
}

/** The chords that type this text, and the first character, if any, that the guest's keyboard lacks. */
export function chordsFor(text: string, keymap?: string): { chords: Chord[]; lacking?: string } {
  const characters = [...plain(text)]
  const chords = characters.map((character) => chordFor(character, keymap))
  return { chords: chords.filter((chord) => chord !== undefined), lacking: characters[chords.indexOf(undefined)] }
}
