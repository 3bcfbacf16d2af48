import { Buffer } from 'buffer'
import { SIZE_LIMITS } from '@/lib/net/limits'
import { CLOSE_CODE } from './states'

export const OPCODE = { continuation: 0, text: 1, close: 8, ping: 9, pong: 10 }

const FINAL = 0x80
const RESERVED = 0x70
const MASKED = 0x80
const MAX_CONTROL_BYTES = 125
const LENGTH_IN_2_BYTES = 126
const LENGTH_IN_8_BYTES = 127

/** A breach of RFC 6455, or of our size limit. */
export class FrameError extends Error {
  constructor(
    message: string,
    readonly closeCode = CLOSE_CODE.protocolError,
  ) {
    super(message)
  }
}

/** A whole text message, or a control frame. */
export interface Message {
  opcode: number
  payload: Uint8Array
}

const headSize = (shortLength: number) =>
  shortLength === LENGTH_IN_8_BYTES ? 10 : shortLength === LENGTH_IN_2_BYTES ? 4 : 2

/** One whole, masked frame, as a client sends it. */
export function encodeFrame(opcode: number, payload: Uint8Array): Uint8Array {
  const { length } = payload
  const shortLength = length > 0xffff ? LENGTH_IN_8_BYTES : Math.min(length, LENGTH_IN_2_BYTES)
  const head = Buffer.alloc(headSize(shortLength))
  head.set([FINAL | opcode, MASKED | shortLength])
  if (shortLength === LENGTH_IN_2_BYTES) head.writeUInt16BE(length, 2)
  if (shortLength === LENGTH_IN_8_BYTES) head.writeUInt32BE(length, 6)
  const mask = crypto.getRandomValues(new Uint8Array(4))
  return Buffer.concat([head, mask, Uint8Array.from(payload, (byte, at) => byte ^ (mask[at % 4] ?? 0))])
}

/** Turns a server's bytes, in whatever pieces they come, into messages. */
export class FrameReader {
  private head: number[] = []
  private frame: { opcode: number; final: boolean; missing: number; parts: Uint8Array[] } | undefined
  /** The text message that is under way. Control frames may come between its fragments. */
  private text: { size: number; parts: Uint8Array[] } | undefined

  constructor(private readonly onMessage: (message: Message) => void) {}

  /** Throws a FrameError as soon as a frame's head shows a fault, without waiting for its payload. */
  read(bytes: Uint8Array): void {
    for (let at = 0; at < bytes.length;) {
      if (this.frame) {
        const part = bytes.subarray(at, at + this.frame.missing)
        this.frame.parts.push(part)
        this.frame.missing -= part.length
        at += part.length
      } else this.readHead(bytes[at++] ?? 0)
      if (this.frame?.missing !== 0) continue

      const { opcode, final, parts } = this.frame
      this.frame = undefined
      if (!final) continue
      if (opcode === OPCODE.text) this.text = undefined
      this.onMessage({ opcode, payload: parts.length === 1 && parts[0] ? parts[0] : Buffer.concat(parts) })
    }
  }

  private readHead(byte: number): void {
    const { head } = this
    head.push(byte)
    const first = head[0] ?? 0
    const second = head[1] ?? 0
    if (first & RESERVED || second & MASKED) throw new FrameError('A frame is masked or uses a reserved bit.')
    if (head.length < headSize(second)) return
    this.head = []

    const missing = head.length > 2 ? head.slice(2).reduce((sum, digit) => sum * 256 + digit) : second
    const opcode = first & ~FINAL
    const final = !!(first & FINAL)
    if (opcode >= OPCODE.close && opcode <= OPCODE.pong) {
      if (!final || missing > MAX_CONTROL_BYTES) throw new FrameError('A control frame is split or too long.')
      this.frame = { opcode, final, missing, parts: [] }
      return
    }
    if (opcode !== (this.text ? OPCODE.continuation : OPCODE.text)) throw new FrameError('A frame is out of place.')
    this.text ??= { size: 0, parts: [] }
    this.text.size += missing
    if (this.text.size > SIZE_LIMITS.message) throw new FrameError('A message is too large.', CLOSE_CODE.tooLarge)
    this.frame = { opcode: OPCODE.text, final, missing, parts: this.text.parts }
  }
}
