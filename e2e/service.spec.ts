import { createServiceEntry } from '@test/recordFactories'

import { registerAccount, signIn } from './support/account'
import { expect, test } from './support/fixtures'
import { BILL_SIZE, createBillPhoto } from './support/sampleBill'
import { GOLF_R } from './support/sampleGarage'

const GARAGE = [{ type: 'vehicle' as const, record: GOLF_R }]

test('acceptance check 11: an entry and its bill added offline reach a second phone', async ({
  launchPhone,
  api,
}) => {
  const account = await registerAccount(api)
  const phone = await launchPhone({ records: GARAGE, settings: { unitSystem: 'metric' } })
  const billPhoto = await createBillPhoto(phone.page)
  await signIn(phone, account)
  await phone.openTab('Service')

  await phone.setOffline(true)
  await phone.press('Add an entry')
  await phone.pickDate('Date', '2026-06-01')
  await phone.fill('Odometer', '57500')
  await phone.fill('Cost', '178,85')
  await phone.press('Attach the bill')
  await phone.pickFile(/Choose a photo/, billPhoto)
  await expect(phone.getButton(/Photo of the bill/)).toBeVisible()
  await phone.press('Save')
  await expect(phone.getByText(/^Offline\. \d changes? will sync/).last()).toBeVisible()
  await phone.setOffline(false)

  const secondPhone = await launchPhone({
    settings: { unitSystem: 'metric' },
    timezoneId: 'America/Vancouver',
  })
  await signIn(secondPhone, account)
  await secondPhone.openTab('Service')
  await secondPhone.press(/^Oil change, Jun 1 · 57,500.km, \$178\.85, bill attached$/)

  const billImage = secondPhone.page.getByAltText('Photo of the bill')
  await expect(billImage).toHaveJSProperty('naturalWidth', BILL_SIZE.width)
})

test('an edited interval reaches a second phone', async ({ launchPhone, api }) => {
  const account = await registerAccount(api)
  const phone = await launchPhone({
    records: [
      ...GARAGE,
      { type: 'serviceEntry', record: createServiceEntry({ odometerKm: 50_000 }) },
    ],
    settings: { unitSystem: 'metric' },
  })
  await phone.openTab('Service')
  await phone.press(/^Reminders and odometer/)
  await phone.fill('Oil change, Distance', '7500')
  await phone.fill('Oil change, Months', '')
  await phone.press('Save')
  await phone.openTab('Garage')
  await signIn(phone, account)

  const secondPhone = await launchPhone({ settings: { unitSystem: 'metric' } })
  await signIn(secondPhone, account)

  await expect(secondPhone.getByText(/^Oil due in 500.km$/)).toBeVisible()
})
