import { deflateSync, constants } from 'node:zlib'

export interface Size {
  width: number
  height: number
}

const TIGHT = 7
const CURSOR = -239
/** QEMU cuts a Tight update into rectangles of no more than this many pixels. */
const RECTANGLE_PIXELS = 65_536
const RESET_FIRST_STREAM = 1
const GRAIN_BITS = 0b111

/** A desktop with a window of "text" and a task bar, as red, green and blue bytes. Each `frame` shifts all of it. */
function drawDesktop({ width, height }: Size, frame: number): Buffer {
  const pixels = Buffer.alloc(width * height * 3)
  const fill = (left: number, top: number, wide: number, high: number, color: number[]) => {
    const [from, to] = [Math.round(left * width), Math.round((left + wide) * width)]
    for (let y = Math.round(top * height); y < Math.round((top + high) * height); y++) {
      pixels.fill(Buffer.from(color), (y * width + from) * 3, (y * width + to) * 3)
    }
  }
  for (let band = 0; band < 64; band++) fill(0, band / 64, 1, 1 / 64, [16 + frame * 4, 70 + band, 130 + band])
  fill(0, 0.95, 1, 0.05, [28, 32, 40])
  for (let icon = 0; icon < 5; icon++) fill(0.42 + icon * 0.035, 0.96, 0.02, 0.03, [90 + icon * 30, 170, 240])
  fill(0.2, 0.15, 0.6, 0.65, [246, 247, 249])
  fill(0.2, 0.15, 0.6, 0.05, [214, 220, 229])
  for (let word = 0; word < 14 * 9; word++) {
    const length = 0.02 + (((word + frame) * 7) % 11) * 0.0035
    fill(0.225 + (word % 9) * 0.062, 0.24 + Math.floor(word / 9) * 0.038, length, 0.012, [120, 128, 140])
  }
  return pixels
}

export function rectangleHeader(y: number, { width, height }: Size, encoding: number): Buffer {
  const header = Buffer.alloc(12)
  ;[0, y, width, height].forEach((value, at) => header.writeUInt16BE(value, at * 2))
  header.writeInt32BE(encoding, 8)
  return header
}

const compactLength = (length: number): number[] =>
  length < 128 ? [length] : [(length & 127) | 128, ...compactLength(length >> 7)]

export const updateOf = (rectangles: Buffer[]): Buffer =>
  Buffer.concat([Buffer.from([0, 0, rectangles.length >> 8, rectangles.length & 255]), ...rectangles])

/** As with Unraid's default video driver, the viewer draws the cursor: black pixels, and a mask that cuts a wedge. */
function arrowCursor(): Buffer {
  const mask = Array.from({ length: 8 }, (_, row) => 0xff80 >> row)
  return Buffer.concat([
    rectangleHeader(0, { width: 8, height: 8 }, CURSOR),
    Buffer.alloc(8 * 8 * 4),
    Buffer.from(mask),
  ])
}

/** One FramebufferUpdate that redraws the whole screen, in the Tight encoding that QEMU and noVNC agree on. */
export function fullUpdate(size: Size, frame: number, grain?: Buffer): Buffer {
  const pixels = drawDesktop(size, frame)
  grain?.forEach((noise, at) => (pixels[at]! ^= noise & GRAIN_BITS))
  const rows = Math.floor(RECTANGLE_PIXELS / size.width)
  const rectangles = frame === 0 ? [arrowCursor()] : []
  for (let y = 0; y < size.height; y += rows) {
    const band = { width: size.width, height: Math.min(rows, size.height - y) }
    const raw = pixels.subarray(y * size.width * 3, (y + band.height) * size.width * 3)
    const packed = deflateSync(raw, { level: 2, finishFlush: constants.Z_SYNC_FLUSH })
    const control = Buffer.from([RESET_FIRST_STREAM, ...compactLength(packed.length)])
    rectangles.push(Buffer.concat([rectangleHeader(y, band, TIGHT), control, packed]))
  }
  return updateOf(rectangles)
}
