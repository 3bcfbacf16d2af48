/** While the page works on one, the next are on their way. Small messages keep both sides busy at once. */
const MESSAGES_UNDER_WAY = 8
const MESSAGE_BYTES = 60 * 1024

interface Piece {
  bytes: Uint8Array
  onTaken?(): void
}

/** Carries a stream to an embedded page: at once while it keeps up, and in fewer, larger messages when it does not. */
export class PageFeed {
  waitingBytes = 0
  private readonly waiting: Piece[] = []
  private readonly underWay: Piece[][] = []

  constructor(private readonly send: (bytes: Buffer) => void) {}

  get isEmpty(): boolean {
    return this.underWay.length === 0
  }

  add(bytes: Uint8Array, onTaken?: () => void): void {
    if (bytes.length > 0) this.waiting.push({ bytes, onTaken })
    this.waitingBytes += bytes.length
    this.flush()
  }

  /** The page has taken in this many of the oldest messages. */
  taken(count = 1): void {
    for (const piece of this.underWay.splice(0, count).flat()) piece.onTaken?.()
    this.flush()
  }

  private flush(): void {
    while (this.waiting.length > 0 && this.underWay.length < MESSAGES_UNDER_WAY) {
      let size = 0
      const last = this.waiting.findIndex(({ bytes }) => (size += bytes.length) >= MESSAGE_BYTES)
      const pieces = this.waiting.splice(0, last < 0 ? Infinity : last + 1)
      this.waitingBytes -= size
      this.underWay.push(pieces)
      this.send(Buffer.concat(pieces.map(({ bytes }) => bytes)))
    }
  }
}
