import { createCipheriv, randomBytes } from 'node:crypto'
import { once } from 'node:events'
import type { Socket } from 'node:net'
import { GuestInput } from './guestInput'
import { fullUpdate, rectangleHeader, updateOf, type Size } from './picture'

const SECURITY = { none: 1, password: 2 }
const DESKTOP_SIZE = -223
/** 32 bits a pixel, 24 of them colour, little-endian. */
const PIXEL_FORMAT = [32, 24, 0, 1, 0, 255, 0, 255, 0, 255, 16, 8, 0, 0, 0, 0]
const REFUSAL = 'Authentication failed\0'
const STREAM_FRAMES = 4

/** By type, with the length of the fixed part that follows it. */
const CLIENT_MESSAGES: Record<number, { name: string; length: number }> = {
  0: { name: 'setPixelFormat', length: 19 },
  2: { name: 'setEncodings', length: 3 },
  3: { name: 'updateRequest', length: 9 },
  4: { name: 'key', length: 7 },
  5: { name: 'pointer', length: 5 },
}

async function read(socket: Socket, count: number): Promise<Buffer> {
  for (;;) {
    const bytes: Buffer | null = count === 0 ? Buffer.alloc(0) : socket.read(count)
    if (bytes?.length === count) return bytes
    if (bytes) throw new Error('The viewer has gone.')
    await once(socket, 'readable')
  }
}

/** VNC authentication: DES under the password's first eight bytes, each with its bits reversed. */
function answerTo(challenge: Buffer, password: string): Buffer {
  const mirrored = (byte: number) => parseInt([...byte.toString(2).padStart(8, '0')].reverse().join(''), 2)
  const key = Buffer.concat([Buffer.from(password)], 8).map(mirrored)
  // OpenSSL 3 has retired DES. Triple DES with one key three times is the same cipher.
  return createCipheriv('des-ede3-ecb', Buffer.concat([key, key, key]), null).update(challenge)
}

interface Viewer {
  /** It has asked for an update, and not had one yet. */
  waiting: boolean
  size: Size
  drawn: boolean
}

/** One guest's screen, served over RFB 3.8. */
export class RfbServer {
  readonly input = new GuestInput()
  password: string | undefined
  updatesSent = 0
  private size: Size = { width: 1280, height: 800 }
  private frames: Buffer[] = []
  private streaming = false
  private readonly viewers = new Map<Socket, Viewer>()

  get connections(): number {
    return this.viewers.size
  }

  accept(socket: Socket): void {
    const viewer = { waiting: false, size: this.size, drawn: false }
    this.viewers.set(socket, viewer)
    socket.on('close', () => this.viewers.delete(socket))
    this.serve(socket, viewer).catch(() => socket.destroy())
  }

  drop(): void {
    for (const socket of this.viewers.keys()) socket.destroy()
  }

  resize(size: Size): void {
    this.size = size
    this.frames = []
    this.update()
  }

  /** While on, every request is answered at once with a whole new screen. `grain` makes it as hard to pack as a video. */
  stream(on: boolean, grain?: Buffer): void {
    this.streaming = on
    this.frames = on ? Array.from({ length: STREAM_FRAMES }, (_, frame) => fullUpdate(this.size, frame, grain)) : []
    this.update()
  }

  private update(): void {
    for (const [socket, viewer] of this.viewers) {
      const resized = viewer.size !== this.size
      if (!viewer.waiting || (viewer.drawn && !resized && !this.streaming)) continue
      const frame = this.streaming ? this.updatesSent % STREAM_FRAMES : 0
      if (resized) socket.write(updateOf([rectangleHeader(0, this.size, DESKTOP_SIZE)]))
      else socket.write((this.frames[frame] ??= fullUpdate(this.size, frame)))
      Object.assign(viewer, { waiting: false, size: this.size, drawn: !resized })
      this.updatesSent++
    }
  }

  private async admit(socket: Socket): Promise<boolean> {
    const { password } = this
    socket.write('RFB 003.008\n')
    await read(socket, 12)
    socket.write(Buffer.from([1, password ? SECURITY.password : SECURITY.none]))
    await read(socket, 1)
    if (!password) return true
    const challenge = randomBytes(16)
    socket.write(challenge)
    return (await read(socket, 16)).equals(answerTo(challenge, password))
  }

  private async serve(socket: Socket, viewer: Viewer): Promise<void> {
    if (!(await this.admit(socket))) {
      return void socket.end(Buffer.from([0, 0, 0, 1, 0, 0, 0, REFUSAL.length, ...Buffer.from(REFUSAL)])).resume()
    }
    socket.write(Buffer.alloc(4))
    await read(socket, 1)
    const size = rectangleHeader(0, viewer.size, 0).subarray(4, 8)
    socket.write(Buffer.from([...size, ...PIXEL_FORMAT, 0, 0, 0, 4, ...Buffer.from('QEMU')]))
    for (;;) await this.hear(socket, viewer)
  }

  private async hear(socket: Socket, viewer: Viewer): Promise<void> {
    const [type] = await read(socket, 1)
    const message = CLIENT_MESSAGES[type ?? -1]
    if (!message) throw new Error(`Unknown RFB message ${type}.`)
    const body = await read(socket, message.length)
    if (message.name === 'setEncodings') await read(socket, body.readUInt16BE(1) * 4)
    if (message.name === 'key') this.input.key(body.readUInt32BE(3), !!body[0])
    if (message.name === 'pointer') this.input.pointer(body.readUInt8(0), body.readUInt16BE(1), body.readUInt16BE(3))
    if (message.name === 'updateRequest') {
      Object.assign(viewer, { waiting: true, drawn: viewer.drawn && !!body[0] })
      this.update()
    }
  }
}
