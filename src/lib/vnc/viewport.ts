import type { Point, Size } from '@/types/vnc'

/** At the closest zoom one of the guest's pixels takes this many points. */
const MAX_SCALE = 4

/** The guest's screen as it lies in the viewer: its top left corner, and the points that one of its pixels takes. */
export interface Viewport extends Point {
  area: Size
  guest: Size
  scale: number
}

const between = (least: number, value: number, most: number) => Math.max(least, Math.min(value, most))
const fitScale = ({ area, guest }: Viewport) => Math.min(area.width / guest.width, area.height / guest.height)
const middleOf = ({ width, height }: Size): Point => ({ x: width / 2, y: height / 2 })

/** Exact, so it may be between pixels or off the screen. */
const toGuest = (view: Viewport, { x, y }: Point): Point => ({
  x: (x - view.x) / view.scale,
  y: (y - view.y) / view.scale,
})

/** Puts a spot of the guest's screen under a point, as nearly as leaves no gap. A side with room to spare is centred. */
function pinned(view: Viewport, spot: Point, under: Point): Viewport {
  const scale = between(fitScale(view), view.scale, MAX_SCALE)
  const offset = (wanted: number, spare: number) => (spare >= 0 ? spare / 2 : between(spare, wanted, 0))
  return {
    ...view,
    scale,
    x: offset(under.x - spot.x * scale, view.area.width - view.guest.width * scale),
    y: offset(under.y - spot.y * scale, view.area.height - view.guest.height * scale),
  }
}

export const fitted = (area: Size, guest: Size): Viewport =>
  pinned({ area, guest, scale: 0, x: 0, y: 0 }, middleOf(guest), middleOf(area))

export const isZoomed = (view: Viewport): boolean => view.scale > fitScale(view)

/** What was under `from` ends up under `to`, larger by `factor`. */
export const moved = (view: Viewport, from: Point, to: Point, factor = 1): Viewport =>
  pinned({ ...view, scale: view.scale * factor }, toGuest(view, from), to)

/** The guest's pixel nearest to a point of the viewer. */
export function pixelNear(view: Viewport, point: Point): Point {
  const { x, y } = toGuest(view, point)
  return { x: between(0, Math.floor(x), view.guest.width - 1), y: between(0, Math.floor(y), view.guest.height - 1) }
}

const holds = ({ width, height }: Size, { x, y }: Point) => x >= 0 && y >= 0 && x < width && y < height

export const isOnGuest = (view: Viewport, point: Point): boolean => holds(view.guest, toGuest(view, point))

const shows = (view: Viewport, { x, y }: Point) =>
  holds(view.area, { x: view.x + x * view.scale, y: view.y + y * view.scale })

/** After a rotation, or when the keyboard comes or goes. A zoom is kept, and the guest's pointer stays in sight. */
export function inArea(view: Viewport, area: Size, pointer?: Point): Viewport {
  if (!isZoomed(view)) return fitted(area, view.guest)
  const next = pinned({ ...view, area }, toGuest(view, middleOf(view.area)), middleOf(area))
  return pointer && shows(view, pointer) && !shows(next, pointer) ? pinned(next, pointer, middleOf(area)) : next
}
