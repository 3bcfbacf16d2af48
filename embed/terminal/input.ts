import type { Terminal } from '@xterm/xterm'
import type { FromTerminal, TerminalKey } from '@/types/terminal'
import { keyText, pasteable, withCtrl } from './keys'
import { readSoftKeyboard } from './softKeyboard'

/** All that goes to the server: keys, pastes, and the terminal's own answers. */
export class Input {
  ctrlLatched = false
  /** Old output is being shown again, and its questions were answered long ago. */
  replaying = false
  /** xterm.js reports data as it is given, so this names the source of the very next piece. */
  private source: 'key' | 'paste' | undefined

  constructor(
    private readonly terminal: Terminal,
    send: (message: FromTerminal) => void,
    private readonly onLatch: () => void,
  ) {
    if (terminal.textarea) readSoftKeyboard(terminal.textarea, (text) => this.type(text))
    const takePaste = (event: ClipboardEvent) => {
      event.preventDefault()
      event.stopPropagation()
      this.paste(event.clipboardData?.getData('text/plain') ?? '')
    }
    document.addEventListener('paste', takePaste, true)

    terminal.onKey(() => (this.source = 'key'))
    terminal.onBinary((text) => send({ type: 'input', text, encoding: 'latin1', typed: true }))
    terminal.onData((data) => {
      const { source } = this
      this.source = undefined
      if (!source && this.replaying) return
      const ctrl = source === 'key' && this.ctrlLatched
      send({ type: 'input', text: ctrl ? withCtrl(data) : data, encoding: 'utf8', typed: !!source })
      if (ctrl) this.latch(false)
    })
  }

  press(key: TerminalKey): void {
    if (key === 'Ctrl') this.latch(!this.ctrlLatched)
    else this.type(keyText(key, this.terminal.modes.applicationCursorKeysMode))
  }

  paste(text: string): void {
    this.source = 'paste'
    this.terminal.paste(pasteable(text))
  }

  latch(on: boolean): void {
    this.ctrlLatched = on
    // A letter has to follow.
    if (on) this.terminal.focus()
    this.onLatch()
  }

  private type(text: string): void {
    // A keyboard's own clipboard delivers several lines at once, as if they were typed.
    if (/\r./s.test(text)) return this.paste(text)
    this.source = 'key'
    this.terminal.input(text)
  }
}
