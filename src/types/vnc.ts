export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

/** What the owner's hands do. Pointer positions are in the guest's pixels. */
export type VncInput =
  /** Where the guest's top left corner goes on the page, and how many points one of its pixels takes. */
  | ({ type: 'place'; scale: number } & Point)
  | ({ type: 'pointer'; held?: 'left' | 'right' } & Point)
  /** Each of `right` and `down` is one notch: -1, 0 or 1. */
  | ({ type: 'wheel'; right: number; down: number } & Point)
  /** X11 keysyms, pressed in this order and released in the opposite one. */
  | { type: 'chord'; keysyms: number[] }

/** Bytes travel as base64. `line` numbers the connections, so that a late word from an old one is known as such. */
export type ToVncPage =
  { type: 'open'; line: number; password?: string } | { type: 'bytes'; data: string } | { type: 'close' } | VncInput

export type VncEvent =
  | { type: 'bytes'; data: string }
  /** One `bytes` message has been dealt with. */
  | { type: 'consumed' }
  | ({ type: 'size' } & Size)
  | { type: 'connected' | 'passwordNeeded' | 'refused' | 'failed' }

export type FromVncPage = { type: 'ready' } | (VncEvent & { line: number })

export type VncEnd = 'dropped' | 'notRunning' | 'paused' | 'asleep' | 'crashed' | 'spice' | 'noPort' | 'none'

export type VncState =
  | { step: 'connecting' | 'connected' }
  /** Waits for a yes to an unencrypted connection. With `portKnown` false, `port` is what the owner gave last time. */
  | { step: 'askDirect'; why: string; host: string; port?: number; portKnown: boolean }
  | { step: 'askPassword'; wrong?: 'typed' | 'saved'; checking?: boolean }
  | { step: 'ended'; cause: VncEnd }
  | { step: 'failed'; message: string }
