import type { Terminal } from '@xterm/xterm'
import { measureGrid, type Point } from './grid'

/** The part of its speed that a fling keeps each millisecond, as in an iOS list. */
const GLIDE = 0.998
/** In pixels a millisecond. */
const LEAST_SPEED = 0.05
/** A finger that has rested this long flings nothing. */
const REST_MS = 80

/** Scrolling by touch, which xterm.js lacks. */
export class TouchScroll {
  private at: Point = { clientX: 0, clientY: 0 }
  private time = 0
  private speed = 0
  /** What has not yet added up to a line. */
  private owed = 0
  private frame = 0

  constructor(private readonly terminal: Terminal) {}

  hold(point: Point): void {
    cancelAnimationFrame(this.frame)
    this.at = point
    this.speed = this.owed = 0
    this.elapsed()
  }

  drag(point: Point): void {
    const pixels = this.at.clientY - point.clientY
    this.speed = (this.speed + pixels / Math.max(this.elapsed(), 1)) / 2
    this.at = point
    this.scroll(pixels)
  }

  release(): void {
    if (this.elapsed() < REST_MS && !this.programScrolls) this.glide()
  }

  /** A full-screen program such as less or vi, which has no scrollback. */
  private get programScrolls(): boolean {
    return this.terminal.buffer.active.type === 'alternate'
  }

  private elapsed(): number {
    const before = this.time
    this.time = performance.now()
    return this.time - before
  }

  private glide(): void {
    if (Math.abs(this.speed) < LEAST_SPEED) return
    this.frame = requestAnimationFrame(() => {
      const ms = this.elapsed()
      this.scroll(this.speed * ms)
      this.speed *= GLIDE ** ms
      this.glide()
    })
  }

  private scroll(pixels: number): void {
    const { terminal, at } = this
    this.owed += pixels / measureGrid(terminal).cellHeight
    const lines = Math.trunc(this.owed)
    this.owed -= lines
    if (lines === 0) return
    if (!this.programScrolls) return terminal.scrollLines(lines)
    // xterm.js turns each notch of a wheel into what the program has asked for: an arrow key, or a mouse report.
    const notch = {
      deltaY: Math.sign(lines),
      deltaMode: WheelEvent.DOM_DELTA_LINE,
      clientX: at.clientX,
      clientY: at.clientY,
    }
    for (let left = Math.abs(lines); left > 0; left--) terminal.element?.dispatchEvent(new WheelEvent('wheel', notch))
  }
}
