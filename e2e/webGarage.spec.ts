import type { APIRequestContext, Page } from '@playwright/test'

import { registerAccount } from './support/account'
import { expect, getApiUrl, test } from './support/fixtures'

/** Registers an account, signs the page in to it, and returns its API headers. */
const signIn = async (page: Page, api: APIRequestContext) => {
  const { email, password, headers } = await registerAccount(api)
  await page.goto(`${getApiUrl()}/garage`)
  await page.getByLabel('Email').fill(email)
  await page.getByLabel('Password').fill(password)
  await page.getByRole('button', { name: 'Sign in' }).click()
  return headers
}

const addListedCar = async (page: Page) => {
  await page.getByRole('link', { name: 'Add a car' }).click()
  await page.getByLabel('Year').selectOption('2019')
  await page.getByLabel('Make').selectOption('Volkswagen')
  await page.getByRole('button', { name: 'Continue' }).click()
  const variant = await page
    .locator('option', { hasText: /^Golf R / })
    .first()
    .getAttribute('value')
  await page.getByLabel('Model and trim').selectOption(variant)
  await page.getByRole('button', { name: 'Continue' }).click()
  await page.getByLabel('Odometer').fill('84 000')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('heading', { name: 'Golf R' })).toBeVisible()
}

test('a car added in the web garage is in the next pull', async ({ page, api }) => {
  const headers = await signIn(page, api)

  await addListedCar(page)

  expect(await (await api.get('/sync', { headers })).json()).toMatchObject({
    records: [{ type: 'vehicle', data: { year: 2019, make: 'Volkswagen', odometerKm: 84_000 } }],
  })
})

test('the web garage removes a car after confirmation', async ({ page, api }) => {
  await signIn(page, api)
  await addListedCar(page)

  await page.getByRole('button', { name: 'Remove' }).click()
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click()

  await expect(page.getByRole('heading', { name: 'Add your first car' })).toBeVisible()
})
