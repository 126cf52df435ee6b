import type { Page } from '@playwright/test'

import { signInToBackOffice } from '../support/backOffice'
import { getApiUrl } from '../support/fixtures'
import { captureScreens } from '../support/screenshots'
import { openWebPage } from '../support/webPage'

const VALID_CSV = 'sku,price,stock,colour\nHW-BBK-1001,3399.00,7,red\nHW-BBK-1002,3499.00,0,red'
const INVALID_CSV = 'sku;prix;stock\nHW-BBK-1001;3.399;7\nHW-BBK-1002;3499;sept\nHW-NEW;5;5'

const previewFile = async (page: Page, content: string) => {
  await page.goto(`${getApiUrl()}/back-office/parts/imports`)
  await page
    .locator('[name=file]')
    .setInputFiles({ name: 'prices.csv', mimeType: 'text/csv', buffer: Buffer.from(content) })
  await page.locator('main form button').click()
}

captureScreens('back-office parts', async ({ launchPhone, capture }) => {
  const phone = await launchPhone()
  const page = await openWebPage(phone)
  await signInToBackOffice(page, { locale: phone.locale })

  await page.goto(`${getApiUrl()}/back-office/parts?q=1001&system=Braking`)
  await page.locator('tbody tr').first().scrollIntoViewIfNeeded()
  await capture(page, 'back-office-parts')
  await page.locator('tbody a').first().click()
  await capture(page, 'back-office-part')

  await previewFile(page, VALID_CSV)
  await page.locator('table').scrollIntoViewIfNeeded()
  await capture(page, 'back-office-import-preview')
  await previewFile(page, INVALID_CSV)
  await page.locator('table').waitFor()
  await capture(page, 'back-office-import-problems')
  await page.goto(`${getApiUrl()}/back-office/parts/imports`)
  await page.locator('tbody tr').first().scrollIntoViewIfNeeded()
  await capture(page, 'back-office-imports')
})
