import type { ToTerminal } from '@/types/terminal'

/** While the page draws one, the next are on their way. */
const MESSAGES_UNDER_WAY = 6
const MESSAGE_BYTES = 128 * 1024
const KEPT_BYTES = 256 * 1024

interface Piece {
  bytes: Uint8Array
  onDrawn(): void
}

const base64Of = (parts: Uint8Array[]) => Buffer.concat(parts).toString('base64')

/** Carries output to the terminal's page: at once while it keeps up, and in fewer, larger messages when it does not. */
export class TerminalFeed {
  private readonly waiting: Piece[] = []
  private readonly underWay: Piece[][] = []
  private kept: Uint8Array[] = []
  private keptBytes = 0

  constructor(private readonly send: (message: ToTerminal) => void) {}

  add(bytes: Uint8Array, onDrawn: () => void): void {
    if (bytes.length > 0) this.waiting.push({ bytes, onDrawn })
    this.flush()
  }

  /** The page has taken in the oldest message. */
  drawn(): void {
    this.underWay.shift()?.forEach((piece) => piece.onDrawn())
    this.flush()
  }

  /** The page is new and empty, as after the system has killed the last one. It gets the latest output again. */
  restore(): void {
    if (this.keptBytes > 0) this.send({ type: 'restore', data: base64Of(this.kept) })
    for (const piece of this.underWay.splice(0).flat()) piece.onDrawn()
    this.flush()
  }

  private flush(): void {
    while (this.waiting.length > 0 && this.underWay.length < MESSAGES_UNDER_WAY) {
      let size = 0
      const last = this.waiting.findIndex(({ bytes }) => (size += bytes.length) >= MESSAGE_BYTES)
      const pieces = this.waiting.splice(0, last < 0 ? Infinity : last + 1)
      const parts = pieces.map(({ bytes }) => bytes)
      this.underWay.push(pieces)
      this.keep(parts, size)
      this.send({ type: 'output', data: base64Of(parts) })
    }
  }

  private keep(parts: Uint8Array[], size: number): void {
    for (const part of parts) this.kept.push(part)
    this.keptBytes += size
    while (this.keptBytes > KEPT_BYTES) this.keptBytes -= this.kept.shift()?.length ?? 0
  }
}
