import type { LogEntry, LogLine } from '@/types/logs'

export const KEPT_LINES = 10_000
export const LINE_LIMIT_BYTES = 16 * 1024

function fitted(text: string): Pick<LogLine, 'text' | 'cut'> {
  const cut = text.length * 3 > LINE_LIMIT_BYTES && Buffer.byteLength(text) > LINE_LIMIT_BYTES
  const kept = cut
    ? Buffer.from(text)
        .toString('utf8', 0, LINE_LIMIT_BYTES)
        .replace(/\uFFFD+$/, '')
    : text
  // A progress bar redraws its line after each carriage return. As in a terminal, the last drawing stays.
  return { text: kept.includes('\r') ? (kept.split('\r').findLast(Boolean) ?? '') : kept, cut }
}

/** The newest lines of a log, in order. */
export class LogBuffer {
  /** How many lines have come in all. */
  received = 0
  private kept: LogLine[] = []
  private inOrder = true

  add(entries: LogEntry[]): void {
    for (const { text, source, at } of entries) {
      this.inOrder &&= (at ?? 0) >= (this.kept.at(-1)?.at ?? 0)
      this.kept.push({ id: this.received++, source, at, ...fitted(text) })
    }
    if (this.kept.length > 2 * KEPT_LINES) this.tidy()
  }

  /** A copy, which later lines leave as it is. */
  lines(): LogLine[] {
    this.tidy()
    return [...this.kept]
  }

  private tidy(): void {
    if (!this.inOrder) this.kept.sort((a, b) => (a.at ?? 0) - (b.at ?? 0) || a.id - b.id)
    this.inOrder = true
    this.kept.splice(0, this.kept.length - KEPT_LINES)
  }
}
