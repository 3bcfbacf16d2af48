import type { Terminal } from '@xterm/xterm'

export interface Point {
  clientX: number
  clientY: number
}

const within = (value: number, count: number) => Math.min(Math.max(Math.floor(value), 0), count - 1)

/** Where the terminal's cells are on the page. A cell's number counts on from the first line of the scrollback. */
export function measureGrid({ element, cols, rows, buffer }: Terminal) {
  const { left, top, width, height } = element?.querySelector('.xterm-screen')?.getBoundingClientRect() ?? new DOMRect()
  const [cellWidth, cellHeight] = [width / cols, height / rows]
  const { viewportY } = buffer.active
  return {
    cellHeight,
    /** -1 above the screen, 1 below it, 0 on it. */
    sideOf: ({ clientY }: Point) => Number(clientY > top + height) - Number(clientY < top),
    cellAt: ({ clientX, clientY }: Point) =>
      (viewportY + within((clientY - top) / cellHeight, rows)) * cols + within((clientX - left) / cellWidth, cols),
    bottomLeftOf: ({ x, y }: { x: number; y: number }): Point => ({
      clientX: left + x * cellWidth,
      clientY: top + (y - viewportY + 1) * cellHeight,
    }),
  }
}
