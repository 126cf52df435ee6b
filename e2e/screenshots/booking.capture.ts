import type { Page } from '@playwright/test'

import { createServiceEntry } from '@test/recordFactories'

import { registerAccount, submitCredentials } from '../support/account'
import { signInToBackOffice } from '../support/backOffice'
import { getSlotButtons, LAVAL_GARAGE, openBookService } from '../support/booking'
import { getApiUrl, test } from '../support/fixtures'
import type { Phone } from '../support/Phone'
import { SAMPLE_GARAGE } from '../support/sampleGarage'
import { captureScreens } from '../support/screenshots'
import { openWebPage } from '../support/webPage'

const OVERDUE_OIL_CHANGE = createServiceEntry({ date: '2025-05-02', odometerKm: 41_000 })
const GARAGE_BUTTON = new RegExp(`^${LAVAL_GARAGE.name}`)
const LOWER_GARAGE_BUTTON = /^Late Apex/

const openBackOffice = async (phone: Phone, email?: string): Promise<Page> => {
  const page = await openWebPage(phone)
  await signInToBackOffice(page, { email, locale: phone.locale })
  return page
}

captureScreens('booking', async ({ launchPhone, capture, api }) => {
  const account = await registerAccount(api)
  const phone = await launchPhone({
    records: [...SAMPLE_GARAGE, { type: 'serviceEntry', record: OVERDUE_OIL_CHANGE }],
  })
  const { translate } = phone
  await openBookService(phone)
  await phone.getButton(GARAGE_BUTTON).waitFor()
  await capture(phone, 'booking-garages')
  await phone.press(LOWER_GARAGE_BUTTON)
  await capture(phone, 'booking-slots-scrolled')
  await phone.press(LOWER_GARAGE_BUTTON)
  await phone.press(GARAGE_BUTTON)
  await capture(phone, 'booking-slots')
  await phone.setOffline(true)
  await capture(phone, 'booking-slots-offline')
  await phone.setOffline(false)

  // The variants run concurrently, and each needs a slot of its own.
  await getSlotButtons(phone)
    .nth(5 + 4 * test.info().parallelIndex)
    .click()
  await submitCredentials(phone, account)
  await phone.press(translate('account.upload.confirm'))
  await phone.getButton(translate('booking.cancel.action')).waitFor()
  await capture(phone, 'booking-requested')
  await phone.press(translate('booking.cancel.action'))
  await capture(phone, 'booking-cancel')
  await phone.press(translate('booking.cancel.keep'))

  const page = await openBackOffice(phone, LAVAL_GARAGE.email)
  await capture(page, 'back-office-bookings')
  await page.getByRole('row').filter({ hasText: account.email }).getByRole('link').click()
  await page.locator('[name=note]').fill('Porte 2 / Door 2')
  await capture(page, 'back-office-booking')
  await page.locator('table').scrollIntoViewIfNeeded()
  await capture(page, 'back-office-booking-parts')
  await page.locator('[value=confirmed]').click()

  await phone.page.bringToFront()
  await phone.getByText(translate('booking.garageNote')).waitFor()
  await capture(phone, 'booking-confirmed')
  await phone.press(translate('common.done'))
  await capture(phone, 'booking-service-tab')

  await page.locator('[popovertarget=decline]').first().click()
  await capture(page, 'back-office-booking-decline')
  await page.locator('[value=declined]').click()
  await phone.press(new RegExp(translate('booking.phases.declined.label')))
  await capture(phone, 'booking-declined')

  await phone.press(translate('booking.bookAgain'))
  await phone.page.route('**/bookings', (route) => route.abort())
  await phone.press(GARAGE_BUTTON)
  await getSlotButtons(phone).first().click()
  await phone.getButton(translate('common.retry')).waitFor()
  await capture(phone, 'booking-request-failed')
})

captureScreens('booking without garages', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  const { page, translate } = phone
  await page.route('**/garages', async (route) => {
    await capture(phone, 'booking-loading')
    await route.fulfill({ status: 500 })
  })
  await openBookService(phone)
  await phone.getButton(translate('common.retry')).waitFor()
  await capture(phone, 'booking-error')

  await page.route('**/garages', (route) => route.fulfill({ json: [] }))
  await phone.setOffline(true)
  await phone.press(translate('common.retry'))
  await capture(phone, 'booking-offline')
  await phone.setOffline(false)
  await phone.getButton(translate('booking.checkAgain')).waitFor()
  await capture(phone, 'booking-empty')
})

captureScreens('back-office garages', async ({ launchPhone, capture }) => {
  const page = await openBackOffice(await launchPhone())
  await page.goto(`${getApiUrl()}/back-office/bookings?view=history`)
  await capture(page, 'back-office-bookings-history')
  await page.goto(`${getApiUrl()}/back-office/garages`)
  await capture(page, 'back-office-garages')
  await page.getByRole('link', { name: LAVAL_GARAGE.name }).click()
  await capture(page, 'back-office-garage')

  await page.locator('a[href$="/slots"]').click()
  await page.locator('[formaction*="state=closed"]').last().click()
  await capture(page, 'back-office-slots')
  await page.locator('[name=first_time]').fill('09:00')
  await page.locator('[name=first_time]').press('Enter')
  await page.locator('form .alert').waitFor()
  await page.locator('[name=last_date]').scrollIntoViewIfNeeded()
  await capture(page, 'back-office-slots-forms')
})
