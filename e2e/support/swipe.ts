import type { Locator } from '@playwright/test'

const STEP_COUNT = 10
const STEP_PIXELS = 18

/** Drags a finger to the left across `row`. A mouse drag would end in a click. */
export const swipeLeft = async (row: Locator): Promise<void> => {
  await row.scrollIntoViewIfNeeded()
  const box = await row.boundingBox()
  if (!box) {
    throw new Error(`row=${row} is not visible`)
  }
  const session = await row.page().context().newCDPSession(row.page())
  const getTouchPoints = (step: number) => [
    { x: box.x + box.width - 20 - step * STEP_PIXELS, y: box.y + box.height / 2 },
  ]
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  })
  for (let step = 1; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step),
    })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}
