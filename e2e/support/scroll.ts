import type { Phone } from './Phone'

/** Scrolls whatever is in the upper half of the screen. By default, it scrolls to the end. */
export const scrollDown = async ({ page }: Phone, distance = 10_000): Promise<void> => {
  await page.mouse.move(160, 300)
  await page.mouse.wheel(0, distance)
}
