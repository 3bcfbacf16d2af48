import { pause } from '@/lib/deadline'
import { counted } from '@/lib/format'
import type { VncInput } from '@/types/vnc'
import { chordsFor, KEY, type Chord } from './keys'
import { editBetween } from '@/lib/textEdit'

export const MAX_PASTE_LENGTH = 2000
/** QEMU hands the guest one key event every 10 ms, and drops what overflows its queue. */
const KEY_EVENT_MS = 12

export interface KeyboardState {
  /** Modifiers that wait for the next key. */
  latched: number[]
  pasting: boolean
}

interface Options {
  post(input: VncInput): void
  keymap(): string | undefined
  onState(state: KeyboardState): void
  refuse(message: string): void
}

export const KEYBOARD_AT_REST: KeyboardState = { latched: [], pasting: false }

/** The guest's keyboard: turns text and key taps into chords, and sends them no faster than the guest takes them. */
export class GuestKeyboard {
  private state = KEYBOARD_AT_REST
  private waiting: Chord[] = []
  private sending = false

  constructor(private readonly options: Options) {}

  /** Super is a key in its own right, so a second tap presses it alone. */
  toggle(modifier: number): void {
    const { latched } = this.state
    if (!latched.includes(modifier)) this.show({ latched: [...latched, modifier] })
    else if (modifier === KEY.super && latched.length === 1) this.press([])
    else this.show({ latched: latched.filter((other) => other !== modifier) })
  }

  /** The latched modifiers join the first chord, and are then let go. */
  press(...[first, ...others]: Chord[]): void {
    if (!first) return
    const { latched } = this.state
    this.waiting.push([...new Set([...latched, ...first])], ...others)
    if (latched.length > 0) this.show({ latched: [] })
    if (!this.sending) void this.send()
  }

  fieldChanged(before: string, after: string): void {
    const { erased, typed } = editBetween(before, after)
    // A character that was refused never reached the guest, so there is nothing to take back.
    const backspaces = this.chordsOf(erased).chords.map(() => [KEY.backspace])
    const { chords, lacking } = this.chordsOf(typed)
    this.press(...backspaces, ...chords)
    if (lacking) this.options.refuse(`The VM's keyboard has no key for “${lacking}”.`)
  }

  /** All of the text or none of it: half a command or password is worse than none. */
  paste(text: string): void {
    const { refuse } = this.options
    if (text.length > MAX_PASTE_LENGTH) {
      return refuse(`Nothing was typed. The clipboard holds more than ${counted(MAX_PASTE_LENGTH, 'character')}.`)
    }
    const { chords, lacking } = this.chordsOf(text)
    if (lacking) return refuse(`Nothing was typed. The VM's keyboard has no key for “${lacking}”.`)
    this.show({ latched: [], pasting: chords.length > 0 })
    this.press(...chords)
  }

  /** Drops whatever has not been sent yet. */
  reset(): void {
    this.waiting = []
    this.show(KEYBOARD_AT_REST)
  }

  private chordsOf(text: string) {
    return chordsFor(text, this.options.keymap())
  }

  private async send(): Promise<void> {
    this.sending = true
    for (let keysyms; (keysyms = this.waiting.shift());) {
      this.options.post({ type: 'chord', keysyms })
      await pause(keysyms.length * 2 * KEY_EVENT_MS)
    }
    this.sending = false
    if (this.state.pasting) this.show({ pasting: false })
  }

  private show(change: Partial<KeyboardState>): void {
    this.state = { ...this.state, ...change }
    this.options.onState(this.state)
  }
}
