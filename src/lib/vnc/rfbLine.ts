import { REQUEST_TIMEOUT_MS } from '@/lib/deadline'
import { PageFeed } from '@/lib/pageFeed'
import type { ByteStream } from '@/types/net'
import type { ToVncPage, VncEvent } from '@/types/vnc'

/** A server sends one update for each request, so at most one screen can wait: 32 MiB for 4K, uncompressed. */
const MAX_BACKLOG_BYTES = 40 * 1024 * 1024

export type RfbEnd = 'dropped' | 'passwordNeeded' | 'refused' | { message: string }

export interface RfbLine {
  hear(event: VncEvent): void
  /** `onEnd` is not called after this. */
  close(): void
}

/** Carries one connection's bytes between the stream and noVNC in the page, and tells how it ended. */
export function openRfbLine(
  stream: ByteStream,
  post: (message: ToVncPage) => void,
  onEnd: (end: RfbEnd) => void,
): RfbLine {
  const feed = new PageFeed((bytes) => phase !== 'closed' && post({ type: 'bytes', data: bytes.toString('base64') }))
  let phase: 'greeting' | 'connected' | 'closed' = 'greeting'
  let streamEnded = false
  const timer = setTimeout(() => end({ message: 'No VNC server answered on that port.' }), REQUEST_TIMEOUT_MS)

  function close(): void {
    if (phase === 'closed') return
    phase = 'closed'
    clearTimeout(timer)
    stream.close()
    post({ type: 'close' })
  }

  function end(how: RfbEnd): void {
    if (phase === 'closed') return
    close()
    onEnd(how)
  }

  function endIfAllRead(): void {
    // A server hangs up straight after refusing a password, so the page must first have read all that it sent.
    if (!streamEnded || !feed.isEmpty) return
    end(phase === 'connected' ? 'dropped' : { message: 'The connection closed before a VNC server had answered.' })
  }

  function hear(event: VncEvent): void {
    switch (event.type) {
      case 'bytes':
        return stream.write(Buffer.from(event.data, 'base64'))
      case 'consumed':
        feed.taken()
        return endIfAllRead()
      case 'connected':
        if (phase === 'greeting') phase = 'connected'
        return clearTimeout(timer)
      case 'passwordNeeded':
      case 'refused':
        return end(event.type)
      case 'failed':
        return end({ message: 'What that port sends is not VNC, or not a kind that Belfry can read.' })
    }
  }

  stream.onData((bytes) => {
    if (feed.waitingBytes + bytes.length <= MAX_BACKLOG_BYTES) feed.add(bytes)
    else end({ message: 'The VM sent more than 40 MiB at once, which is more than any screen needs.' })
  })
  stream.onClose(() => {
    streamEnded = true
    endIfAllRead()
  })
  return { hear, close }
}
