import { StringDecoder } from 'node:string_decoder'
import { inTurn } from '@/lib/inTurn'
import type { TerminalSize } from '@/types/shell'
import type { OutputSource } from '../resource'

export const CTRL_C = '\x03'
/** One character, or a whole escape sequence. */
const KEY = /\x1b(?:\[[\d;]*[\x40-\x7e]|O.)|./gsu

interface SessionOptions {
  /** Missing for a login shell. */
  command?: string
  terminal?: TerminalSize
  /** Resolves when the client has room for more. */
  send(bytes: Buffer, source: OutputSource): Promise<void> | void
}

/** The input and output of one SSH channel, apart from how they travel. */
export class Session {
  readonly command: string | undefined
  terminal: TerminalSize | undefined
  /** All that the client has sent. */
  input = ''
  sentBytes = 0
  /** The job that Ctrl-C ends. With none, Ctrl-C is a key like any other. */
  foreground: AbortController | undefined
  private readonly life = new AbortController()
  private readonly decoder = new StringDecoder()
  private readonly queue = inTurn()
  private readonly send: SessionOptions['send']
  private keys: string[] = []
  private inputEnded = false
  private waiting: (() => void)[] = []

  constructor({ command, terminal, send }: SessionOptions) {
    this.command = command
    this.terminal = terminal
    this.send = send
  }

  get signal(): AbortSignal {
    return this.life.signal
  }

  get open(): boolean {
    return !this.signal.aborted
  }

  receive(bytes: Uint8Array): void {
    const text = this.decoder.write(Buffer.from(bytes))
    this.input += text
    for (const key of text.match(KEY) ?? []) {
      if (key === CTRL_C && this.terminal && this.foreground) {
        this.keys = []
        this.foreground.abort()
      } else this.keys.push(key)
    }
    this.wake()
  }

  endInput(): void {
    this.inputEnded = true
    this.wake()
  }

  close(): void {
    this.life.abort()
    this.endInput()
  }

  /** Undefined at the end of the input. */
  async nextKey(): Promise<string | undefined> {
    await this.until(() => this.keys.length > 0 || this.inputEnded)
    return this.open ? this.keys.shift() : undefined
  }

  async allInput(): Promise<string> {
    await this.until(() => this.inputEnded)
    return this.input
  }

  /** A PTY has one stream, and starts each new line at the left edge. */
  write(output: string | Uint8Array, source: OutputSource = 'stdout'): Promise<void> {
    const bytes = Buffer.from(this.terminal && typeof output === 'string' ? output.replaceAll('\n', '\r\n') : output)
    return this.queue(async () => {
      if (!this.open || bytes.length === 0) return
      await this.send(bytes, this.terminal ? 'stdout' : source)
      this.sentBytes += bytes.length
    })
  }

  private async until(isMet: () => boolean): Promise<void> {
    while (!isMet()) await new Promise<void>((resolve) => this.waiting.push(resolve))
  }

  private wake(): void {
    this.waiting.splice(0).forEach((resolve) => resolve())
  }
}
