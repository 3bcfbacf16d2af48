import { Terminal, type ITheme } from '@xterm/xterm'
import { DARK } from '@/lib/theme'
import './terminal.css'

const FONT_FAMILY = '"Roboto Mono", Menlo, monospace'
const SCROLLBACK_LINES = 5000

const THEME: ITheme = {
  background: DARK.page,
  foreground: DARK.ink.strong,
  cursor: DARK.ink.blue,
  cursorAccent: DARK.page,
  selectionBackground: `${DARK.ink.blue}55`,
  black: DARK.surface,
  red: DARK.ink.red,
  green: DARK.ink.green,
  yellow: DARK.ink.amber,
  blue: DARK.ink.blue,
  magenta: '#ce93d8',
  cyan: '#4dd0e1',
  white: DARK.ink.strong,
  brightBlack: DARK.ink.faint,
  brightRed: '#ff8a80',
  brightGreen: '#a5d6a7',
  brightYellow: '#ffe082',
  brightBlue: '#90caf9',
  brightMagenta: '#e1bee7',
  brightCyan: '#80deea',
  brightWhite: '#ffffff',
}

const CANCEL_SEQUENCE = '\x18'
const LEAVE_FULL_SCREEN = '\x1b[?1049l'
const RESET_MODES = '\x1b[!p\x1b[?1000l\x1b[?1006l'
export const HIDE_CURSOR = '\x1b[?25l'

export async function createScreen(root: HTMLElement): Promise<Terminal> {
  document.body.style.setProperty('--page', DARK.page)
  document.body.style.setProperty('--blue', DARK.ink.blue)
  // xterm.js measures its cells as it opens.
  await document.fonts.load(`1em ${FONT_FAMILY}`)
  const terminal = new Terminal({
    theme: THEME,
    fontFamily: FONT_FAMILY,
    scrollback: SCROLLBACK_LINES,
    // `ls` shows Unraid's shares in blue on green.
    minimumContrastRatio: 4.5,
    // Left to itself, it offers to open a link that a program prints.
    linkHandler: { activate: () => undefined },
  })
  terminal.open(root)
  // Its own mode for screen readers lets keys through to the field, where they would be read a second time.
  root.querySelector('.xterm-rows')?.removeAttribute('aria-hidden')
  return terminal
}

/** Undoes the modes that an earlier session was cut off in, and goes on below all that it wrote. */
export function startAfresh(terminal: Terminal): void {
  const { active, normal } = terminal.buffer
  let used = terminal.rows
  while (used > 0 && !normal.getLine(normal.baseY + used - 1)?.translateToString(true)) used--
  const leave = active.type === 'alternate' ? LEAVE_FULL_SCREEN : ''
  terminal.write(`${CANCEL_SEQUENCE}${leave}${RESET_MODES}${used > 0 ? `\x1b[${used}H\n\n` : ''}`)
}
