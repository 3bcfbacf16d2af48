import { toFailure } from '@/lib/failure'
import { ReplyReader } from '@/lib/net/http/replyReader'
import { requestHead } from '@/lib/net/http/requestHead'
import type { ByteStream, TextSocket } from '@/types/net'
import type { Address } from '@/types/server'
import { encodeFrame, FrameError, FrameReader, OPCODE, type Message } from './frames'
import { createHandshake } from './handshake'
import { CLOSE_CODE, READY_STATE } from './states'

interface Target {
  address: Address
  path: string
  protocol: string
  headers: Record<string, string>
}

const utf8 = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true })

function decodeText(payload: Uint8Array): string {
  try {
    return utf8.decode(payload)
  } catch {
    throw new FrameError('A message is not UTF-8.', CLOSE_CODE.badText)
  }
}

/** The client side of a WebSocket over a byte stream: text only, no compression, and no redirect is followed. */
export class StreamSocket implements TextSocket {
  readyState = READY_STATE.CONNECTING
  onopen: TextSocket['onopen']
  onmessage: TextSocket['onmessage']
  onclose: TextSocket['onclose']
  private stream: ByteStream | undefined
  private readonly frames = new FrameReader((message) => this.receive(message))

  constructor(dial: () => Promise<ByteStream>, target: Target) {
    this.open(dial, target).catch((error) => this.failWith(error))
  }

  send(text: string): void {
    this.write(OPCODE.text, new TextEncoder().encode(text))
  }

  close(): void {
    this.end(CLOSE_CODE.normal, '')
  }

  private async open(dial: () => Promise<ByteStream>, { address, path, protocol, headers }: Target): Promise<void> {
    const handshake = await createHandshake(protocol)
    const stream = await dial()
    if (this.readyState === READY_STATE.CLOSED) return stream.close()
    this.stream = stream

    const reader = new ReplyReader(address)
    const readAnswer = (bytes: Uint8Array) => {
      const reply = reader.read(bytes)
      if (!reply) return
      if (!handshake.isAcceptedBy(reply)) return this.end(CLOSE_CODE.lost, `No upgrade (HTTP ${reply.status}).`)
      this.readyState = READY_STATE.OPEN
      this.onopen?.()
      this.frames.read(reply.rest)
    }
    stream.write(new TextEncoder().encode(requestHead('GET', address, path, { ...headers, ...handshake.headers })))
    stream.onData((bytes) => {
      try {
        if (this.readyState === READY_STATE.CONNECTING) readAnswer(bytes)
        else this.frames.read(bytes)
      } catch (error) {
        this.failWith(error)
      }
    })
    stream.onClose(() => this.end(CLOSE_CODE.lost, ''))
  }

  private receive({ opcode, payload }: Message): void {
    if (this.readyState !== READY_STATE.OPEN) return
    if (opcode === OPCODE.text) this.onmessage?.({ data: decodeText(payload) })
    if (opcode === OPCODE.ping) this.write(OPCODE.pong, payload)
    if (opcode !== OPCODE.close) return
    const [high = 0, low] = payload
    this.end(low === undefined ? CLOSE_CODE.none : high * 256 + low, decodeText(payload.subarray(2)))
  }

  private write(opcode: number, payload: Uint8Array): void {
    if (this.readyState === READY_STATE.OPEN) this.stream?.write(encodeFrame(opcode, payload))
  }

  private failWith(error: unknown): void {
    this.end(error instanceof FrameError ? error.closeCode : CLOSE_CODE.lost, toFailure(error).message)
  }

  /** Does not wait for the server's own close frame, which a dead link would never bring. */
  private end(code: number, reason: string): void {
    if (this.readyState === READY_STATE.CLOSED) return
    const maySend = code !== CLOSE_CODE.none && code !== CLOSE_CODE.lost
    this.write(OPCODE.close, Uint8Array.from(maySend ? [code >> 8, code & 0xff] : []))
    this.readyState = READY_STATE.CLOSED
    this.stream?.close()
    this.onclose?.({ code, reason })
  }
}
