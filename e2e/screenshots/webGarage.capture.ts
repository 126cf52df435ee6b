import { readFile } from 'node:fs/promises'

import type { Page } from '@playwright/test'

import { registerAccount, signIn } from '../support/account'
import { expect, getApiUrl } from '../support/fixtures'
import { SAMPLE_GARAGE } from '../support/sampleGarage'
import { captureScreens } from '../support/screenshots'
import { openWebPage } from '../support/webPage'

const submitForm = async (page: Page, values: Record<string, string> = {}) => {
  for (const [name, value] of Object.entries(values)) {
    await page.locator(`[name=${name}]`).fill(value)
  }
  await page.locator('main button.primary').click()
}

const findResetUrl = async (email: string): Promise<string | undefined> => {
  const log = await readFile(process.env.E2E_LOG_PATH ?? '', 'utf8')
  return log.split(`<${email}>`)[1]?.match(/http\S+\/reset-password\S+/)?.[0]
}

captureScreens('web garage', async ({ launchPhone, capture, api }) => {
  const { email, password } = await registerAccount(api)
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  const page = await openWebPage(phone)
  await page.goto(`${getApiUrl()}/garage/sign-in?lang=${phone.locale}`)
  await submitForm(page, { email, password: 'wrong password' })
  await capture(page, 'web-sign-in-refused')
  await submitForm(page, { password })
  await capture(page, 'web-garage-empty')

  await page.locator('main a.primary').click()
  await page.locator('[name=year]').selectOption('2019')
  await page.locator('[name=make]').selectOption('Volkswagen')
  await capture(page, 'web-vehicle-year')
  await submitForm(page)
  await page.locator('select[name=variant]').selectOption({ index: 1 })
  await capture(page, 'web-vehicle-model')
  await submitForm(page)
  await submitForm(page, { stock_power_hp: '0', vin: 'WVW' })
  await capture(page, 'web-vehicle-errors')

  await signIn(phone, { email, password })
  await page.goto(`${getApiUrl()}/garage`)
  await capture(page, 'web-garage')
  await page.getByRole('link', { name: 'Golf R' }).click()
  await capture(page, 'web-vehicle')
  await page.locator('[popovertarget=remove]').first().click()
  await capture(page, 'web-vehicle-remove')
  await page.goto(`${getApiUrl()}/garage/vehicles/missing`)
  await capture(page, 'web-not-found')
})

captureScreens('web password reset', async ({ launchPhone, capture, api }) => {
  const { email } = await registerAccount(api)
  const phone = await launchPhone()
  const page = await openWebPage(phone)
  await page.goto(`${getApiUrl()}/account/reset-password?lang=${phone.locale}&token=expired`)
  await capture(page, 'web-reset-expired')
  await submitForm(page, { email })
  await capture(page, 'web-reset-sent')

  await expect.poll(() => findResetUrl(email)).toBeDefined()
  await page.goto((await findResetUrl(email)) ?? '')
  await capture(page, 'web-reset')
})
