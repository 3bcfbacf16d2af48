import { Buffer } from 'buffer'
import { netError } from '@/lib/net/netError'
import type { ByteStream, HttpPost, HttpReply } from '@/types/net'
import type { Address } from '@/types/server'
import { ReplyReader, type RawReply } from './replyReader'
import { requestHead } from './requestHead'

const MAX_IDLE_STREAMS = 6
/** Well inside nginx's 65 s, and longer than the longest refresh interval. */
const IDLE_MS = 35_000
/** How long before the server's own time-out a connection is given up. */
const IDLE_MARGIN_MS = 1500

function idleMsAfter({ headers, reusable }: RawReply): number {
  const statedS = /timeout=(\d+)/.exec(headers.get('keep-alive') ?? '')?.[1]
  return reusable ? Math.min(IDLE_MS, Number(statedS ?? Infinity) * 1000 - IDLE_MARGIN_MS) : 0
}

/**
 * HTTP/1.1 to one address over byte streams. A request is written once: a mutation may have run even though its
 * connection dropped, so an old connection is retired early instead of being retried.
 */
export class HttpClient {
  private readonly idle = new Map<ByteStream, { until: number; timer: ReturnType<typeof setTimeout> }>()
  private readonly ended = new WeakSet<ByteStream>()
  private closed = false

  constructor(
    private readonly address: Address,
    private readonly dial: () => Promise<ByteStream>,
  ) {}

  async post(path: string, { headers, body, signal }: HttpPost): Promise<HttpReply> {
    const content = new TextEncoder().encode(body)
    const head = requestHead('POST', this.address, path, { ...headers, 'content-length': `${content.length}` })
    const stream = this.takeIdle() ?? (await this.dial())
    try {
      const reply = await this.exchange(stream, Buffer.concat([new TextEncoder().encode(head), content]), signal)
      this.keep(stream, idleMsAfter(reply))
      const { status } = reply
      return { status, location: reply.headers.get('location'), body: new TextDecoder().decode(reply.body) }
    } catch (error) {
      stream.close()
      throw error
    }
  }

  close(): void {
    this.closed = true
    for (const stream of [...this.idle.keys()]) stream.close()
  }

  private exchange(stream: ByteStream, request: Uint8Array, signal: AbortSignal): Promise<RawReply> {
    const reader = new ReplyReader(this.address)
    return new Promise((resolve, reject) => {
      const giveUp = () => reject(netError('timeout', this.address))
      const settle = (read: () => RawReply | undefined) => {
        try {
          const reply = read()
          if (!reply) return
          resolve(reply)
          // Bytes that nobody asked for must not pass for the next request's reply.
          stream.onData(() => stream.close())
        } catch (error) {
          reject(error)
        }
      }
      if (signal.aborted) return giveUp()
      signal.addEventListener('abort', giveUp)
      stream.write(request)
      stream.onData((bytes) => settle(() => reader.read(bytes)))
      stream.onClose((error) => {
        if (error) reject(netError('dropped', this.address))
        else settle(() => ({ ...reader.finish(), reusable: false }))
        this.ended.add(stream)
        this.forget(stream)
      })
    })
  }

  private keep(stream: ByteStream, ms: number): void {
    if (ms <= 0 || this.closed || this.ended.has(stream) || this.idle.size >= MAX_IDLE_STREAMS) return stream.close()
    this.idle.set(stream, { until: Date.now() + ms, timer: setTimeout(() => stream.close(), ms) })
  }

  private takeIdle(): ByteStream | undefined {
    for (const [stream, { until }] of [...this.idle].reverse()) {
      this.forget(stream)
      // Timers stand still while the phone sleeps.
      if (Date.now() < until) return stream
      stream.close()
    }
    return undefined
  }

  private forget(stream: ByteStream): void {
    clearTimeout(this.idle.get(stream)?.timer)
    this.idle.delete(stream)
  }
}
