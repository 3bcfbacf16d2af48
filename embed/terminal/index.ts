import { FitAddon } from '@xterm/addon-fit'
import { clampFontSize } from '@/lib/terminalFont'
import type { FromTerminal, ToTerminal } from '@/types/terminal'
import { fromBase64, openAppLine } from '../messages'
import { readGestures } from './gestures'
import { Input } from './input'
import { createScreen, HIDE_CURSOR, startAfresh } from './screen'

const root = document.getElementById('root') ?? document.body
const terminal = await createScreen(root)
const fitter = new FitAddon()
const send = openAppLine<ToTerminal, FromTerminal>(receive)
const input = new Input(terminal, send, reportStatus)

function reportStatus(): void {
  const focused = !!terminal.element?.classList.contains('focus')
  send({ type: 'status', status: { ctrlLatched: input.ctrlLatched, focused, hasSelection: terminal.hasSelection() } })
}

function fit(): void {
  // A view that is hidden has no room, and reflowing to that would lose most of the scrollback.
  if (root.clientWidth === 0 || root.clientHeight === 0) return
  fitter.fit()
  send({ type: 'size', size: { cols: terminal.cols, rows: terminal.rows } })
}
const room = new ResizeObserver(fit)

function setFontSize(fontSize: number): void {
  terminal.options.fontSize = clampFontSize(fontSize)
  fit()
}

function receive(message: ToTerminal): void {
  switch (message.type) {
    case 'fit':
      room.observe(root)
      return setFontSize(message.fontSize)
    case 'opened':
      startAfresh(terminal)
      return terminal.focus()
    case 'output':
      // The frame goes first, and the receipt after it.
      return terminal.write(fromBase64(message.data), () => setTimeout(() => send({ type: 'drawn' })))
    case 'restore':
      input.replaying = true
      return terminal.write(fromBase64(message.data), () => (input.replaying = false))
    case 'closed':
      terminal.write(HIDE_CURSOR)
      input.latch(false)
      return terminal.blur()
    case 'key':
      return input.press(message.key)
    case 'paste':
      return input.paste(message.text)
    case 'keyboard':
      return message.shown ? terminal.focus() : terminal.blur()
    case 'selectAll':
      return terminal.selectAll()
    case 'copy':
      send({ type: 'copied', text: terminal.getSelection().replace(/\n+$/, '') })
      return terminal.clearSelection()
  }
}

terminal.loadAddon(fitter)
terminal.textarea?.addEventListener('focus', reportStatus)
terminal.textarea?.addEventListener('blur', reportStatus)
readGestures(terminal, {
  onSelectionChange: reportStatus,
  onPinch: setFontSize,
  onPinchEnd: () => terminal.options.fontSize && send({ type: 'pinched', fontSize: terminal.options.fontSize }),
})
reportStatus()
send({ type: 'ready' })
