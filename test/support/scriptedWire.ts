import fc from 'fast-check'
import { createByteStream } from '@/lib/net/byteStream'

/** Lets every promise that is ready run. */
export const settle = () => new Promise((resolve) => process.nextTick(resolve))

/** A stream whose far side the test plays: `receive` and `end` drive it, `written` and `closed` tell what it got. */
export function scriptedWire(onWrite) {
  const wire = { written: [], closed: false }
  const write = (bytes) => {
    wire.written.push(Buffer.from(bytes))
    queueMicrotask(() => onWrite?.(wire))
  }
  return Object.assign(wire, createByteStream({ write, close: () => (wire.closed = true) }))
}

export const pieceSizes = fc.array(fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 70_000 })), {
  minLength: 1,
})

/** Cuts bytes up as a network might, going round the sizes. */
export function inPieces(bytes, sizes) {
  const pieces = []
  for (let at = 0; at < bytes.length; at += pieces.at(-1).length) {
    pieces.push(bytes.subarray(at, at + sizes[pieces.length % sizes.length]))
  }
  return pieces
}
