import fc from 'fast-check'
import { fitted, inArea, isZoomed, moved, pixelNear } from './viewport'

const size = (least, most) =>
  fc.record({ width: fc.integer({ min: least, max: most }), height: fc.integer({ min: least, max: most }) })
const point = fc.record({ x: fc.nat(1400), y: fc.nat(1400) })
const move = fc.tuple(point, point, fc.double({ min: 0.2, max: 8, noNaN: true }))
const anyView = fc
  .tuple(size(100, 1400), size(320, 3840), fc.array(move, { maxLength: 6 }))
  .map(([area, guest, moves]) => moves.reduce((view, step) => moved(view, ...step), fitted(area, guest)))

const PHONE = { width: 400, height: 700 }
const GUEST = { width: 1600, height: 900 }

test('the whole screen shows at first, centred', () => {
  const view = fitted(PHONE, GUEST)
  expect(view).toMatchObject({ scale: 0.25, x: 0, y: 237.5 })
  expect(isZoomed(view)).toBe(false)
})

test('a tap where a pixel is drawn finds that pixel, after any zooming and panning', () => {
  fc.assert(
    fc.property(anyView, fc.nat(), fc.nat(), (view, a, b) => {
      const pixel = { x: a % view.guest.width, y: b % view.guest.height }
      const drawnAt = { x: view.x + (pixel.x + 0.5) * view.scale, y: view.y + (pixel.y + 0.5) * view.scale }
      expect(pixelNear(view, drawnAt)).toEqual(pixel)
    }),
  )
})

test('the screen can be neither pushed out of sight nor made smaller than fits', () => {
  fc.assert(
    fc.property(anyView, (view) => {
      const whole = fitted(view.area, view.guest)
      expect(view.scale).toBeGreaterThanOrEqual(whole.scale)
      expect(view.x).toBeLessThanOrEqual(whole.x + 1e-6)
      expect(view.y + view.guest.height * view.scale).toBeGreaterThanOrEqual(view.area.height - whole.y - 1e-6)
    }),
  )
})

test('a pinch keeps what is between the fingers there', () => {
  const fingers = { x: 300, y: 350 }
  const before = fitted(PHONE, GUEST)
  expect(pixelNear(moved(before, fingers, fingers, 8), fingers)).toEqual(pixelNear(before, fingers))
})

test('the keyboard keeps the zoom, and does not cover the field that was tapped', () => {
  const view = moved(fitted(PHONE, GUEST), { x: 200, y: 350 }, { x: 200, y: 350 }, 8)
  const field = pixelNear(view, { x: 200, y: 690 })
  const squeezed = inArea(view, { width: 400, height: 300 }, field)
  expect(squeezed.scale).toBe(2)
  expect(squeezed.y + field.y * 2).toBe(150)
})
