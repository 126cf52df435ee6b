import type { Page } from '@playwright/test'

export const BILL_SIZE = { width: 420, height: 480 }

const BILL_HTML = `
  <body style="margin: 0; padding: 40px; background: #fbf8f0; font: 22px/2 monospace">
    <h1>Atelier Nord</h1>
    <pre>5W-40, 6 L        98.40\nOil filter        22.15\nLabour            35.00\nTaxes             23.30\n<b>Total            178.85</b></pre>
  </body>`

/** Renders an invented bill in the browser context of `page`, as a file for `Phone.pickFile`. */
export const createBillPhoto = async (page: Page) => {
  const billPage = await page.context().newPage()
  await billPage.setViewportSize(BILL_SIZE)
  await billPage.setContent(BILL_HTML)
  const buffer = await billPage.screenshot()
  await billPage.close()
  return { name: 'bill.png', mimeType: 'image/png', buffer }
}
