import type { Terminal } from '@xterm/xterm'
import { measureGrid, type Point } from './grid'

type Drag = (point: Point) => void

const ENDS = ['start', 'end'] as const
const WORD_BREAK = /[\s()[\]{}<>'"`,;|]/

/** Selection by touch, which xterm.js lacks: a long press takes a word, and a handle at each end moves that end. */
export class TouchSelection {
  private readonly handles = ENDS.map((end) => ({
    end,
    element: document.body.appendChild(Object.assign(document.createElement('div'), { className: `handle ${end}` })),
  }))

  constructor(
    private readonly terminal: Terminal,
    private readonly onChange: () => void,
  ) {
    terminal.onSelectionChange(() => this.changed())
    terminal.onRender(() => terminal.hasSelection() && this.placeHandles())
    this.placeHandles()
  }

  /** Selects the word there. Dragging on extends the selection. */
  startAt(point: Point): Drag {
    let first = measureGrid(this.terminal).cellAt(point)
    let last = first
    while (this.joinsPrevious(first)) first--
    while (this.joinsPrevious(last + 1)) last++
    const drag = this.dragFrom(first, last)
    drag(point)
    return drag
  }

  /** The drag of the handle that was touched, if one was. */
  grab(target: EventTarget | null, touched: Point): Drag | undefined {
    const { terminal } = this
    const end = this.handles.find(({ element }) => element === target)?.end
    const range = terminal.getSelectionPosition()
    if (!end || !range) return undefined
    const grid = measureGrid(terminal)
    const corner = grid.bottomLeftOf(range[end])
    const other = end === 'start' ? { ...range.end, x: range.end.x - 1 } : range.start
    const anchor = other.y * terminal.cols + other.x
    const drag = this.dragFrom(anchor, anchor)
    // The finger is below the text. The end moves as far as it does, from just inside its own cell.
    return ({ clientX, clientY }) =>
      drag({
        clientX: clientX - touched.clientX + corner.clientX + (end === 'start' ? 1 : -1),
        clientY: clientY - touched.clientY + corner.clientY - grid.cellHeight / 2,
      })
  }

  private dragFrom(first: number, last: number): Drag {
    const { terminal } = this
    return (point) => {
      const grid = measureGrid(terminal)
      const cell = grid.cellAt(point)
      const from = Math.min(first, cell)
      terminal.select(from % terminal.cols, Math.floor(from / terminal.cols), Math.max(last, cell) - from + 1)
      terminal.scrollLines(grid.sideOf(point))
      // xterm.js does not report a selection that equals the one last cleared.
      this.changed()
    }
  }

  /** Whether this cell and the one before it are of one word, which may have wrapped. */
  private joinsPrevious(cell: number): boolean {
    const { cols, buffer } = this.terminal
    const lineOf = (at: number) => buffer.active.getLine(Math.floor(at / cols))
    const inWord = (at: number) => {
      const content = lineOf(at)?.getCell(at % cols)
      // The right half of a wide character is a cell of no width.
      return content?.getWidth() === 0 || !WORD_BREAK.test(content?.getChars() || ' ')
    }
    if (cell === 0 || cell >= buffer.active.length * cols) return false
    return (cell % cols > 0 || !!lineOf(cell)?.isWrapped) && inWord(cell) && inWord(cell - 1)
  }

  private changed(): void {
    this.placeHandles()
    this.onChange()
  }

  private placeHandles(): void {
    const range = this.terminal.getSelectionPosition()
    const grid = measureGrid(this.terminal)
    for (const { end, element } of this.handles) {
      element.hidden = !range
      if (!range) continue
      const { clientX, clientY } = grid.bottomLeftOf(range[end])
      element.style.translate = `${clientX}px ${clientY}px`
    }
  }
}
