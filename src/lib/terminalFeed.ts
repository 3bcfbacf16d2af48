import type { ToTerminal } from '@/types/terminal'
import { PageFeed } from './pageFeed'

const KEPT_BYTES = 256 * 1024

/** Carries output to the terminal's page, and keeps the latest of it for the next page. */
export class TerminalFeed {
  private readonly feed = new PageFeed((bytes) => {
    this.keep(bytes)
    this.send({ type: 'output', data: bytes.toString('base64') })
  })
  private readonly kept: Uint8Array[] = []
  private keptBytes = 0

  constructor(private readonly send: (message: ToTerminal) => void) {}

  add(bytes: Uint8Array, onDrawn: () => void): void {
    this.feed.add(bytes, onDrawn)
  }

  /** The page has taken in the oldest message. */
  drawn(): void {
    this.feed.taken()
  }

  /** The page is new and empty, as after the system has killed the last one. It gets the latest output again. */
  restore(): void {
    if (this.keptBytes > 0) this.send({ type: 'restore', data: Buffer.concat(this.kept).toString('base64') })
    this.feed.taken(Infinity)
  }

  private keep(bytes: Uint8Array): void {
    this.kept.push(bytes)
    this.keptBytes += bytes.length
    while (this.keptBytes > KEPT_BYTES) this.keptBytes -= this.kept.shift()?.length ?? 0
  }
}
