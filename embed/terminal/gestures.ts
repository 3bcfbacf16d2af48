import type { Terminal } from '@xterm/xterm'
import type { Point } from './grid'
import { TouchScroll } from './touchScroll'
import { TouchSelection } from './touchSelection'

const LONG_PRESS_MS = 450
/** A finger that moves less than this many pixels is holding still. */
const SLOP = 8

interface Gesture {
  move(first: Point, second?: Point): void
  end?(): void
}

interface Listener {
  onPinch(fontSize: number): void
  onPinchEnd(): void
  onSelectionChange(): void
}

const distance = (a: Point, b: Point) => Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY)

/** A drag scrolls, a long press selects, and a pinch sizes the text. A tap is left to xterm.js, as a click. */
export function readGestures(terminal: Terminal, { onPinch, onPinchEnd, onSelectionChange }: Listener): void {
  const scroll = new TouchScroll(terminal)
  const selection = new TouchSelection(terminal, onSelectionChange)
  const scrolling: Gesture = { move: (point) => scroll.drag(point), end: () => scroll.release() }
  let gesture: Gesture | undefined
  let origin: Point | undefined
  let longPress: ReturnType<typeof setTimeout> | undefined

  const pinching = (span: number): Gesture => {
    const { fontSize = 0 } = terminal.options
    return { move: (first, second) => second && onPinch((fontSize * distance(first, second)) / span), end: onPinchEnd }
  }

  const start = (event: TouchEvent) => {
    const [first, second] = fingers(event)
    clearTimeout(longPress)
    if (!first) return
    origin = first
    scroll.hold(first)
    const move = selection.grab(event.target, first)
    gesture = second ? pinching(distance(first, second)) : move && { move }
    if (!gesture) longPress = setTimeout(() => (gesture = { move: selection.startAt(first) }), LONG_PRESS_MS)
  }
  const move = (event: TouchEvent) => {
    const [first, second] = fingers(event)
    if (!first || !origin || (!gesture && distance(first, origin) < SLOP)) return
    clearTimeout(longPress)
    gesture ??= scrolling
    gesture.move(first, second)
  }
  const end = (event: TouchEvent) => {
    clearTimeout(longPress)
    if (!gesture || event.touches.length > 0) return
    // No click follows, which would clear the selection and raise the keyboard.
    if (event.cancelable) event.preventDefault()
    gesture.end?.()
    gesture = undefined
  }
  const refuse = (event: Event) => {
    event.preventDefault()
    event.stopPropagation()
  }

  document.addEventListener('touchstart', start)
  document.addEventListener('touchmove', move)
  document.addEventListener('touchend', end)
  document.addEventListener('touchcancel', end)
  document.addEventListener('contextmenu', refuse, true)
}

/** Copies, since Safari changes a Touch as its finger moves. */
const fingers = (event: TouchEvent): Point[] =>
  Array.from(event.touches, ({ clientX, clientY }) => ({ clientX, clientY }))
