import type { Page } from '@playwright/test'

import { getApiUrl } from './fixtures'

// The test logins of dev/seed/accounts.py.
const STAFF_EMAIL = 'staff@example.com'
const TEST_PASSWORD = 'rennbuch-dev'

export const signInToBackOffice = async (
  page: Page,
  { email = STAFF_EMAIL, locale = 'en' } = {},
): Promise<void> => {
  await page.goto(`${getApiUrl()}/back-office/sign-in?lang=${locale}`)
  await page.locator('[name=email]').fill(email)
  await page.locator('[name=password]').fill(TEST_PASSWORD)
  await page.locator('[name=password]').press('Enter')
  await page.waitForURL((url) => !url.pathname.endsWith('/sign-in'))
}
