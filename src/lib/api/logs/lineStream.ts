import { shellOf } from '@/lib/api/host'
import { fail } from '@/lib/failure'
import { LINE_LIMIT_BYTES } from '@/lib/logBuffer'
import type { ServerLink } from '@/types/link'
import type { ShellCommand } from '@/types/shell'

const NEWLINE = 0x0a
/** Enough of an unfinished line for its time stamp, and to tell that it is too long. */
const UNFINISHED_LIMIT_BYTES = LINE_LIMIT_BYTES + 64

const utf8 = new TextDecoder('utf-8', { ignoreBOM: true })

export type Stream = 'stdout' | 'stderr'

/** Takes bytes in any pieces, and gives the lines that they finish. A line with no end takes no more memory. */
export function createLineSplitter(): { take(bytes: Uint8Array): string[]; end(): string[] } {
  let unfinished = Buffer.alloc(0)
  return {
    take(bytes) {
      const all = Buffer.concat([unfinished, bytes])
      const end = all.lastIndexOf(NEWLINE)
      unfinished = Buffer.from(all.subarray(end + 1, end + 1 + UNFINISHED_LIMIT_BYTES))
      return end < 0 ? [] : utf8.decode(all.subarray(0, end)).split('\n')
    },
    end: () => (unfinished.length > 0 ? [utf8.decode(unfinished)] : []),
  }
}

interface Reader {
  signal: AbortSignal
  onOpen(): void
  onLines(lines: string[], stream: Stream): void
}

/**
 * Follows a command's output until it ends (true), or until the connection drops or `signal` aborts (false). A non-zero
 * exit is a refusal, in the command's last words.
 */
export async function streamLines(link: ServerLink, command: ShellCommand, reader: Reader): Promise<boolean> {
  const { signal, onOpen, onLines } = reader
  const channel = await shellOf(link).open({ command })
  const splitters = { stdout: createLineSplitter(), stderr: createLineSplitter() }
  let lastWords: string | undefined

  const close = () => channel.close()
  signal.addEventListener('abort', close)
  if (signal.aborted) close()
  else onOpen()
  channel.onData((bytes, stream) => {
    const lines = splitters[stream].take(bytes)
    if (stream === 'stderr') lastWords = lines.at(-1) ?? lastWords
    if (!signal.aborted) onLines(lines, stream)
    channel.consumed(bytes.length)
  })
  const { exitCode } = await new Promise<{ exitCode?: number }>((resolve) => channel.onClose(resolve))
  signal.removeEventListener('abort', close)

  if (exitCode === undefined || signal.aborted) return false
  if (exitCode !== 0) fail({ kind: 'refusal' }, lastWords || `The log ended with exit code ${exitCode}.`)
  for (const stream of ['stdout', 'stderr'] as const) onLines(splitters[stream].end(), stream)
  return true
}
