import type { Page } from '@playwright/test'

import { VEHICLE_ILLUSTRATIONS } from '@/components/vehicleIllustrations'

/** Returns a bright outdoor scene as a file, to stand in for an owner's photo. */
export const createSamplePhoto = async (page: Page) => {
  const scene = await page.context().newPage()
  await scene.setViewportSize({ width: 900, height: 600 })
  await scene.setContent(`
    <body style="margin: 0; height: 600px; color: #2f6fd0;
      background: linear-gradient(#9fd0f5, #f4f1e6 45%, #6c9a4c 45% 55%, #77797d 55%)">
      <div style="position: absolute; top: 220px; left: 110px; width: 680px">${VEHICLE_ILLUSTRATIONS.hatchback}</div>
    </body>`)
  const buffer = await scene.screenshot()
  await scene.close()
  return { name: 'car.png', mimeType: 'image/png', buffer }
}
