import fc from 'fast-check'
import { Touchpad } from './touchpad'

/** The guest shows at half size, 100 points from the top. */
function setUp() {
  const sent = []
  const pad = new Touchpad((input) => sent.push(input))
  pad.setArea({ width: 400, height: 500 })
  pad.setGuest({ width: 800, height: 600 })
  const of = (type) => sent.filter((input) => input.type === type)
  return { pad, of, pointer: () => of('pointer').map(({ x, y, held = 'none' }) => `${held} ${x},${y}`) }
}
const at = (x, y) => ({ x, y })

function zoomIn(pad) {
  pad.fingersDown(2)
  for (const spread of [1, 4]) pad.moveTwo(at(200, 250), spread)
  pad.fingersDown(1)
}

beforeEach(() => jest.useFakeTimers())

test('a tap moves the pointer and then clicks; one on the margin does nothing', () => {
  const { pad, pointer } = setUp()
  pad.tap(at(50, 20))
  pad.tap(at(50, 150))
  expect(pointer()).toEqual(['none 100,100', 'left 100,100', 'none 100,100'])
})

test('a quick second tap nearby lands on the same pixel, and a slow one on its own', () => {
  const { pad, pointer } = setUp()
  pad.tap(at(50, 150))
  pad.tap(at(55, 153))
  jest.advanceTimersByTime(1000)
  pad.tap(at(55, 153))
  expect(pointer().filter((event) => event.startsWith('left'))).toEqual([
    'left 100,100',
    'left 100,100',
    'left 110,106',
  ])
})

test('a long press is a right click, unless the touch is taken away', () => {
  const { pad, pointer } = setUp()
  pad.hold(at(10, 110))
  pad.finish(false)
  pad.hold(at(50, 150))
  pad.moveOne(at(53, 152))
  pad.finish(true)
  expect(pointer()).toEqual(['none 100,100', 'right 100,100', 'none 100,100'])
})

test('when zoomed, one finger pans, and drags only after a long press', () => {
  const { pad, pointer, of } = setUp()
  zoomIn(pad)
  pad.slide(at(200, 250))
  pad.moveOne(at(300, 250))
  pad.finish(true)
  expect(of('place').at(-1)).toMatchObject({ scale: 2, x: -500, y: -350 })
  pad.hold(at(100, 250))
  pad.moveOne(at(200, 250))
  pad.finish(true)
  expect(pointer()).toEqual(['none 300,300', 'left 300,300', 'left 350,300', 'none 350,300'])
})

test('two fingers that travel together scroll, and never zoom as well', () => {
  const { pad, of } = setUp()
  pad.fingersDown(2)
  pad.moveTwo(at(200, 300), 1)
  pad.moveTwo(at(203, 270), 1.03)
  pad.moveTwo(at(205, 220), 1.4)
  pad.tap(at(200, 300))
  expect(of('wheel')).toEqual(Array(3).fill({ type: 'wheel', x: 400, y: 400, right: 0, down: 1 }))
  expect([of('place').length, of('pointer').length]).toEqual([1, 0])
})

test('a finger that is put back in the middle of a pinch makes no jump', () => {
  const { pad, of } = setUp()
  zoomIn(pad)
  pad.fingersDown(2)
  for (const spread of [4, 6]) pad.moveTwo(at(200, 250), spread)
  expect(of('place').map(({ scale }) => scale)).toEqual([0.5, 2, 3])
})

test('a reconnection keeps the zoom, and a new resolution shows whole', () => {
  const { pad, of } = setUp()
  zoomIn(pad)
  pad.setGuest({ width: 800, height: 600 })
  pad.setGuest({ width: 1600, height: 900 })
  expect(of('place').map(({ scale }) => scale)).toEqual([0.5, 2, 2, 0.25])
})

test('no button stays down, in whatever order the gestures report', () => {
  const point = fc.record({ x: fc.integer({ min: -50, max: 450 }), y: fc.integer({ min: -50, max: 550 }) })
  const call = fc.oneof(
    fc.tuple(fc.constantFrom('tap', 'slide', 'hold', 'moveOne'), point),
    fc.tuple(fc.constant('moveTwo'), point, fc.double({ min: 0.3, max: 4, noNaN: true })),
    fc.tuple(fc.constant('fingersDown'), fc.constantFrom(1, 2)),
  )
  fc.assert(
    fc.property(fc.array(call), fc.boolean(), (calls, lifted) => {
      const { pad, of } = setUp()
      for (const [name, ...values] of calls) pad[name](...values)
      pad.finish(lifted)
      expect(of('pointer').at(-1)?.held).toBeUndefined()
    }),
  )
})
