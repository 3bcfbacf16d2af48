import { Buffer } from 'buffer'
import { HTTPParser } from 'http-parser-js'
import { fail } from '@/lib/failure'
import { checkReplySize } from '@/lib/net/limits'
import { netError } from '@/lib/net/netError'
import type { Endpoint } from '@/types/server'

export const SWITCHING_PROTOCOLS = 101
const MAX_HEAD_BYTES = 64 * 1024
/** Tells the parser that what follows the headers is not HTTP. */
const STOP_PARSING = 2

export interface RawReply {
  status: number
  /** By name in lower case. */
  headers: Map<string, string>
  body: Uint8Array
  /** The connection is fit for another request. */
  reusable: boolean
  /** What came after the headers of an upgrade. */
  rest: Uint8Array
}

/** Reads one HTTP reply, in whatever pieces it comes. Both methods throw a FailureError. */
export class ReplyReader {
  private readonly parser = new HTTPParser(HTTPParser.RESPONSE)
  private readonly chunks: Uint8Array[] = []
  private head: Pick<RawReply, 'status' | 'headers' | 'reusable'> | undefined
  private received = 0
  private complete = false

  constructor(private readonly from: Endpoint) {
    // The parser's own limit also counts body bytes that arrive along with the end of a reply.
    this.parser.maxHeaderSize = Infinity
    this.parser[HTTPParser.kOnHeadersComplete] = ({ statusCode: status, headers: list, shouldKeepAlive }) => {
      if (this.head) {
        this.head.reusable = false
        return STOP_PARSING
      }
      if (status < 200 && status !== SWITCHING_PROTOCOLS) return
      const headers = new Map(list.flatMap((name, at) => (at % 2 ? [] : [[name.toLowerCase(), list[at + 1] ?? '']])))
      checkReplySize(Number(headers.get('content-length')))
      this.head = { status, headers, reusable: shouldKeepAlive && status !== SWITCHING_PROTOCOLS }
      if (status === SWITCHING_PROTOCOLS) return STOP_PARSING
    }
    this.parser[HTTPParser.kOnBody] = (chunk) => void this.chunks.push(chunk)
    this.parser[HTTPParser.kOnMessageComplete] = () => void (this.complete = !!this.head)
  }

  /** The reply, once it is whole. */
  read(bytes: Uint8Array): RawReply | undefined {
    checkReplySize((this.received += bytes.length))
    const used = this.parser.execute(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length))
    if (this.complete) return this.reply(typeof used === 'number' ? bytes.subarray(used) : undefined)
    if (typeof used === 'number' && (this.head || this.received <= MAX_HEAD_BYTES)) return undefined
    if (this.head) fail({ kind: 'badReply' }, 'The server sent a damaged reply.')
    throw netError('notHttp', this.from)
  }

  /** The connection has closed, which ends a reply that stated no length and cuts any other. */
  finish(): RawReply {
    this.parser.finish()
    return this.reply()
  }

  private reply(rest: Uint8Array = new Uint8Array()): RawReply {
    if (!this.complete || !this.head) throw netError('dropped', this.from)
    return { ...this.head, body: Buffer.concat(this.chunks), rest }
  }
}
