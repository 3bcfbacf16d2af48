const STEP_PX = 10
/** A finger that lifts while moving makes a fling, and Chromium spends the next tap on stopping that. */
const REST_MS = 200

/** Puts a finger on the middle of an element, once that has come to rest. */
export async function touch(locator) {
  const page = locator.page()
  await locator.tap({ trial: true })
  const { x, y, width, height } = await locator.boundingBox()
  const point = { x: x + width / 2, y: y + height / 2 }
  const session = await page.context().newCDPSession(page)
  const send = (type, touchPoints = [point]) => session.send('Input.dispatchTouchEvent', { type, touchPoints })
  await send('touchStart')
  return {
    async moveBy(dx, dy) {
      const steps = Math.ceil(Math.hypot(dx, dy) / STEP_PX)
      for (let step = 0; step < steps; step++) {
        point.x += dx / steps
        point.y += dy / steps
        await send('touchMove')
      }
      await page.waitForTimeout(REST_MS)
    },
    lift: () => send('touchEnd', []),
  }
}

export async function swipeLeft(locator) {
  const finger = await touch(locator)
  await finger.moveBy(-150, 0)
  await finger.lift()
}

/** Holds a finger on an element until `shown` appears. */
export async function holdUntil(locator, shown) {
  const finger = await touch(locator)
  await shown.waitFor()
  await finger.lift()
}
