import type { Page } from '@playwright/test'

import type { TypedDraft } from '@/store/recordTypes'

import {
  createCredentials,
  openSyncStatus,
  registerAccount,
  signIn,
  submitCredentials,
  type TestAccount,
} from './support/account'
import { expect, getApiUrl, test } from './support/fixtures'
import type { Phone } from './support/Phone'
import { GOLF_R, SAMPLE_GARAGE } from './support/sampleGarage'

const ONE_CAR: TypedDraft[] = [{ type: 'vehicle', record: GOLF_R }]

const editGolf = async (phone: Phone, edit: () => Promise<void>) => {
  await phone.press(/Golf R/)
  await phone.press('Edit car')
  await edit()
  await phone.press('Save')
  await phone.getButton('Edit car').waitFor()
  await phone.goBack()
}

const setStockPower = (phone: Phone, powerKw: string) =>
  editGolf(phone, () => phone.fill('Stock power', powerKw))

const openWebGarage = async (page: Page, { email, password }: TestAccount) => {
  await page.goto(`${getApiUrl()}/garage`)
  await page.getByLabel('Email').fill(email)
  await page.getByLabel('Password').fill(password)
  await page.getByRole('button', { name: 'Sign in' }).click()
  await page.getByRole('link', { name: /Golf R/ }).click()
}

test('a new account restores the garage with its photo on a second phone', async ({
  launchPhone,
}) => {
  const credentials = createCredentials()
  const firstPhone = await launchPhone({ records: SAMPLE_GARAGE })
  await firstPhone.getByText('Golf R').waitFor()
  const photo = {
    name: 'car.png',
    mimeType: 'image/png',
    buffer: await firstPhone.page.screenshot(),
  }
  await editGolf(firstPhone, async () => {
    await firstPhone.press('Photo of your car')
    await firstPhone.pickFile('Choose a photo', photo)
    await firstPhone.page.getByTestId('vehicle-photo').filter({ visible: true }).waitFor()
  })
  await openSyncStatus(firstPhone)
  await firstPhone.press('Sign in')
  await submitCredentials(firstPhone, credentials, 'createAccount')
  await firstPhone.press('Back up and sign in')
  await firstPhone.getByText('Your garage is backed up.').waitFor()
  const secondPhone = await launchPhone()

  await signIn(secondPhone, credentials)

  // 282 kW is the stock figure plus the installed parts.
  await expect(secondPhone.getByText('282')).toBeVisible()
  await expect(secondPhone.getByText('911 Carrera S')).toBeVisible()
  const image = secondPhone.page.getByTestId('vehicle-photo').locator('img')
  await expect(image).toHaveJSProperty('naturalWidth', 390)
})

test('an edit appears on the other phone without a refresh', async ({ launchPhone, api }) => {
  const account = await registerAccount(api)
  const firstPhone = await launchPhone({ records: ONE_CAR })
  const secondPhone = await launchPhone()
  await signIn(firstPhone, account)
  await signIn(secondPhone, account)

  await setStockPower(firstPhone, '333')

  await expect(secondPhone.getByText('333')).toBeVisible()
})

test('the web garage and the phone show each other’s edits', async ({ launchPhone, api, page }) => {
  const account = await registerAccount(api)
  const phone = await launchPhone({ records: ONE_CAR, settings: { unitSystem: 'imperial' } })
  await signIn(phone, account)

  await openWebGarage(page, account)
  await page.getByRole('link', { name: 'Edit' }).click()
  await page.getByLabel('Stock power').fill('301')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(phone.getByText('301')).toBeVisible()

  await setStockPower(phone, '315')
  await expect(async () => {
    await page.reload()
    await expect(page.getByRole('main')).toContainText('315', { timeout: 500 })
  }).toPass()
})

test('discarding a refused edit brings back the version on the server', async ({
  launchPhone,
  api,
}) => {
  const account = await registerAccount(api)
  const record = { type: 'vehicle', id: GOLF_R.id, updatedAt: GOLF_R.updatedAt, data: GOLF_R }
  await api.post('/sync', { headers: account.headers, data: { records: [record] } })
  const phone = await launchPhone({
    records: [{ type: 'vehicle', record: { ...GOLF_R, stockPowerKw: 9999 } }],
  })
  await openSyncStatus(phone)
  await phone.press('Sign in')
  await submitCredentials(phone, account)
  await phone.press('Back up and sign in')
  await phone.getByText('This value was not accepted: stock power.').waitFor()

  await phone.press('Discard')
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click()
  await phone.goBack()

  await expect(phone.getByText('215')).toBeVisible()
})

test('deleting account data empties the other phone and the server', async ({
  launchPhone,
  api,
}) => {
  const account = await registerAccount(api)
  const firstPhone = await launchPhone({ records: SAMPLE_GARAGE })
  const secondPhone = await launchPhone()
  await signIn(firstPhone, account)
  await signIn(secondPhone, account)

  await firstPhone.press('Settings')
  await firstPhone.press(/Delete account data/)
  await firstPhone.press('Delete everything')

  await expect(secondPhone.getByText('Your garage is empty')).toBeVisible()
  await expect(secondPhone.getButton('Sync status, Up to date')).toBeVisible()
  const response = await api.get('/sync', { headers: account.headers })
  expect(await response.json()).toMatchObject({ records: [] })
})
