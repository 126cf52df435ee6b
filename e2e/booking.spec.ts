import type { PartnerGarage } from '@/services/bookingService'
import type { SyncRecord } from '@/services/syncService'

import { registerAccount, signIn, submitCredentials } from './support/account'
import { signInToBackOffice } from './support/backOffice'
import {
  getSlotButtons,
  LAVAL_GARAGE,
  MISSISSAUGA_GARAGE,
  openBookService,
} from './support/booking'
import { expect, test } from './support/fixtures'
import { SAMPLE_GARAGE } from './support/sampleGarage'

const REQUEST_SENT = /^Request sent\./

test('a request from Vancouver for 9:00 in Laval is confirmed by the partner', async ({
  launchPhone,
  api,
  page,
}) => {
  const account = await registerAccount(api)
  const phone = await launchPhone({ records: SAMPLE_GARAGE, timezoneId: 'America/Vancouver' })
  await openBookService(phone)

  await phone.press(new RegExp(`^${LAVAL_GARAGE.name}`))
  await getSlotButtons(phone).filter({ hasText: '9:00' }).last().click()
  await submitCredentials(phone, account)
  await phone.press('Back up and sign in')

  await expect(phone.getByText(REQUEST_SENT)).toBeVisible()
  await expect(phone.getByText('9:00 a.m.')).toBeVisible()
  const response = await api.get('/sync', { headers: account.headers })
  const { records } = (await response.json()) as { records: SyncRecord[] }
  const slotStart = new Date(
    String(records.find(({ type }) => type === 'booking')?.data?.slotStart),
  )
  expect(slotStart.toLocaleTimeString('en-GB', { timeZone: 'America/Toronto' })).toBe('09:00:00')
  await phone.press('Done')

  await signInToBackOffice(page, { email: LAVAL_GARAGE.email })
  await page.getByRole('row').filter({ hasText: account.email }).getByRole('link').click()
  await expect(page.getByRole('heading', { name: /9:00\sa\.m\./ })).toBeVisible()
  await expect(page.getByRole('cell', { name: 'Stage 2 ECU tune' })).toBeVisible()
  await page.getByRole('button', { name: 'Confirm' }).click()

  await expect(phone.getButton(/9:00\sa\.m\..*Atelier Nord, Laval.*Confirmed/)).toBeVisible()
})

test('a slot goes to the first of two phones, and is free again after it cancels', async ({
  launchPhone,
  api,
}) => {
  const launchAtGarage = async () => {
    const phone = await launchPhone({ records: SAMPLE_GARAGE })
    await signIn(phone, await registerAccount(api))
    await openBookService(phone)
    await phone.press(new RegExp(`^${MISSISSAUGA_GARAGE.name}`))
    return phone
  }
  const [first, second] = await Promise.all([launchAtGarage(), launchAtGarage()])
  const slotName = (await getSlotButtons(first).nth(3).getAttribute('aria-label')) ?? ''

  await first.press(slotName)
  await expect(first.getByText(REQUEST_SENT)).toBeVisible()
  await second.press(slotName)

  await expect(second.getByText('That time is no longer free. Pick another one.')).toBeVisible()
  await expect(second.getButton(slotName)).toBeHidden()

  await first.press('Cancel booking')
  await first.press('Yes, cancel it')
  await first.press('Book another time')
  await first.press(new RegExp(`^${MISSISSAUGA_GARAGE.name}`))
  await expect(first.getButton(slotName)).toBeVisible()
})

test('staff add a garage with weekly slots and close one of them', async ({ page, api }) => {
  await signInToBackOffice(page)
  await page.getByRole('link', { name: 'Garages' }).click()
  await page.getByRole('link', { name: 'Add a garage' }).click()
  const fields = {
    Name: `Harbour Motorworks ${Date.now()}`,
    'Street address': '5 Dock Road',
    City: 'Halifax',
    Phone: '902 555-0100',
    Email: 'harbour@example.com',
  }
  for (const [label, value] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).fill(value)
  }
  await page.getByRole('button', { name: 'Save' }).click()
  await page.getByRole('link', { name: 'Slots' }).click()
  await page.getByLabel('Saturday', { exact: true }).check()
  await page.getByLabel('First slot').fill('10:00')
  await page.getByRole('button', { name: 'Add weekly slots' }).click()
  const listSlots = async () => {
    const garages = (await (await api.get('/garages')).json()) as PartnerGarage[]
    return garages.find(({ name }) => name === fields.Name)?.slots ?? []
  }
  await page.getByRole('link', { name: 'Next' }).click()
  const slotCount = (await listSlots()).length

  await page.getByRole('button', { name: /^Close Saturday/ }).click()

  await expect(page.getByRole('button', { name: /^Reopen Saturday/ })).toBeVisible()
  expect(await listSlots()).toEqual(
    Array.from({ length: slotCount - 1 }, () => expect.stringContaining('T10:00:00')),
  )
})
