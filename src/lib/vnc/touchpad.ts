import type { Point, Size, VncInput } from '@/types/vnc'
import { fitted, inArea, isOnGuest, isZoomed, moved, pixelNear, type Viewport } from './viewport'

/** A finger that strays less than this has not moved. */
export const TOUCH_SLOP = 10
const DOUBLE_TAP = { ms: 400, reach: 20 }
/** Two fingers scroll by one notch each time that they travel this far. */
const NOTCH = 24
/** Two fingers zoom once the gap between them has changed by this much. */
const PINCH_RATIO = 1.12

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y)

type Stroke =
  | { does: 'pan' | 'hold' | 'drag'; last: Point }
  | { does: 'undecided' | 'zoom' | 'scroll'; last: Point; first: Point; spread: number }

/** Decides what each gesture means, and keeps the viewport. Points that come in are in the viewer's own space. */
export class Touchpad {
  private area: Size | undefined
  private guest: Size | undefined
  private view: Viewport | undefined
  private stroke: Stroke | undefined
  private pointer: Point | undefined
  private lastTap: { at: Point; time: number } | undefined
  /** A second finger has been down in this touch, so it is no tap and no drag. */
  private crowded = false

  constructor(private readonly post: (input: VncInput) => void) {}

  setArea(area: Size): void {
    if (area.width < 1 || area.height < 1) return
    this.area = area
    if (this.guest) this.place(this.view ? inArea(this.view, area, this.pointer) : fitted(area, this.guest))
  }

  /** A new resolution shows whole. The same one, after a reconnection, keeps its zoom. */
  setGuest(guest: Size): void {
    const same = guest.width === this.guest?.width && guest.height === this.guest.height
    this.guest = guest
    if (this.area) this.place((same && this.view) || fitted(this.area, guest))
  }

  fingersDown(count: number): void {
    this.crowded = count > 1
    this.finish(false)
  }

  tap(point: Point): void {
    const time = Date.now()
    const before = this.lastTap
    // A guest sees a double click only if both fall on nearly one pixel, which no finger can do.
    const isDouble = before && time - before.time < DOUBLE_TAP.ms && distance(before.at, point) < DOUBLE_TAP.reach
    this.lastTap = { at: isDouble ? before.at : point, time }
    if (!this.crowded) this.click(this.lastTap.at, 'left')
  }

  /** One finger sets off. It pans a zoomed screen; on one that shows whole, it drags. */
  slide(from: Point): void {
    if (!this.view || this.crowded || this.stroke) return
    if (isZoomed(this.view)) this.stroke = { does: 'pan', last: from }
    else this.startDrag(from)
  }

  /** One finger has rested. Lifted, it is a right click; moved, it drags at any zoom. */
  hold(at: Point): void {
    if (!this.crowded) this.stroke ??= { does: 'hold', last: at }
  }

  moveOne(to: Point): void {
    if (this.stroke?.does === 'hold' && distance(this.stroke.last, to) > TOUCH_SLOP) this.startDrag(this.stroke.last)
    const { stroke, view } = this
    if (!view || (stroke?.does !== 'pan' && stroke?.does !== 'drag')) return
    if (stroke.does === 'pan') this.place(moved(view, stroke.last, to))
    else this.point(to, 'left')
    stroke.last = to
  }

  /** `spread` is the gap between the fingers, in any unit. */
  moveTwo(middle: Point, spread: number): void {
    const stroke = (this.stroke ??= { does: 'undecided', first: middle, last: middle, spread })
    if (!this.view || !('spread' in stroke)) return
    const growth = spread / stroke.spread
    if (stroke.does === 'undecided') {
      if (Math.max(growth, 1 / growth) > PINCH_RATIO) stroke.does = 'zoom'
      else if (distance(stroke.first, middle) >= NOTCH) stroke.does = 'scroll'
    }
    if (stroke.does === 'zoom') {
      this.place(moved(this.view, stroke.last, middle, growth))
      Object.assign(stroke, { last: middle, spread })
    }
    while (stroke.does === 'scroll') {
      // The content follows the fingers, so fingers that go up scroll down.
      const notch = (axis: keyof Point) => Math.sign(Math.trunc((stroke.last[axis] - middle[axis]) / NOTCH)) || 0
      const [right, down] = [notch('x'), notch('y')]
      if (!right && !down) return
      this.post({ type: 'wheel', ...pixelNear(this.view, stroke.first), right, down })
      stroke.last = { x: stroke.last.x - right * NOTCH, y: stroke.last.y - down * NOTCH }
    }
  }

  /** With `lifted` false the touch was taken away, by the system or by a second finger. No button stays down. */
  finish(lifted: boolean): void {
    const { stroke } = this
    this.stroke = undefined
    if (stroke?.does === 'drag') this.point(stroke.last)
    if (stroke?.does === 'hold' && lifted) this.click(stroke.last, 'right')
  }

  private startDrag(from: Point): void {
    this.stroke = this.pressAt(from, 'left') ? { does: 'drag', last: from } : undefined
  }

  private click(at: Point, button: 'left' | 'right'): void {
    if (this.pressAt(at, button)) this.point(at)
  }

  /** The margins round the guest's screen take no press. */
  private pressAt(at: Point, button: 'left' | 'right'): boolean {
    if (!this.view || !isOnGuest(this.view, at)) return false
    // QEMU applies an event's buttons before its position, so the pointer goes there first.
    this.point(at)
    this.point(at, button)
    return true
  }

  private point(at: Point, held?: 'left' | 'right'): void {
    if (!this.view) return
    this.pointer = pixelNear(this.view, at)
    this.post({ type: 'pointer', ...this.pointer, held })
  }

  private place(view: Viewport): void {
    this.view = view
    this.post({ type: 'place', x: view.x, y: view.y, scale: view.scale })
  }
}
