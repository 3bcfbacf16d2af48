import type { Failure } from './result'
import type { TerminalSize } from './shell'

export interface ConsoleTarget {
  id: string
  /** From the container's template. */
  shell?: string
}

export type ArrowKey = 'Up' | 'Down' | 'Left' | 'Right'
export type TerminalKey = ArrowKey | 'Esc' | 'Tab' | 'Ctrl' | '|' | '/' | '-' | '~'

export interface TerminalStatus {
  ctrlLatched: boolean
  focused: boolean
  hasSelection: boolean
}

/** Output is in base64. */
export type ToTerminal =
  | { type: 'fit'; fontSize: number }
  | { type: 'opened' }
  | { type: 'output'; data: string }
  /** What an earlier page showed, for one that has taken its place. */
  | { type: 'restore'; data: string }
  | { type: 'closed' }
  | { type: 'key'; key: TerminalKey }
  | { type: 'paste'; text: string }
  | { type: 'keyboard'; shown: boolean }
  | { type: 'selectAll' }
  | { type: 'copy' }

export type FromTerminal =
  | { type: 'ready' }
  | { type: 'size'; size: TerminalSize }
  /** Not `typed`: the terminal's own answer to a program, such as where its cursor is. */
  | { type: 'input'; text: string; encoding: 'utf8' | 'latin1'; typed: boolean }
  /** One for each `output`, once that has been taken in. */
  | { type: 'drawn' }
  | { type: 'status'; status: TerminalStatus }
  | { type: 'pinched'; fontSize: number }
  | { type: 'copied'; text: string }

export type TerminalEnd =
  | { cause: 'idle' }
  | { cause: 'dropped' }
  | { cause: 'exited'; exitCode: number }
  | { cause: 'failed'; failure: Failure }
