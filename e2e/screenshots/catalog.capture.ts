import { createVehicle } from '@test/recordFactories'

import { expect } from '../support/fixtures'
import type { Phone } from '../support/Phone'
import { SAMPLE_GARAGE } from '../support/sampleGarage'
import { captureScreens } from '../support/screenshots'

const LONG_PRESS_MS = 700
const CATALOG_REQUEST = /\/catalog\?/

const getCards = (phone: Phone) => phone.page.getByRole('button', { name: /\$/ })

const findPart = async (phone: Phone, query: string) => {
  await phone.page.getByRole('searchbox').fill(query)
  await expect(getCards(phone)).toHaveCount(1)
  return getCards(phone)
}

captureScreens('catalog', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  await phone.openTab('Catalog')
  await getCards(phone).first().waitFor()
  await capture(phone, 'catalog')

  await (await findPart(phone, 'big brake')).click({ delay: LONG_PRESS_MS })
  await capture(phone, 'catalog-preview')
  await phone.press(phone.translate('catalog.addToPlan'))
  await phone.getByText(phone.translate('catalog.addedToPlan')).waitFor()

  await phone.restart()
  await phone.openTab('Catalog')
  await phone.page.getByRole('searchbox').fill('windshield')
  await phone.getByText(phone.translate('catalog.noMatchTitle')).waitFor()
  await capture(phone, 'catalog-no-match')

  await (await findPart(phone, 'competition intercooler')).click({ delay: LONG_PRESS_MS })
  await capture(phone, 'catalog-preview-sold-out')

  await phone.restart()
  await phone.openTab('Catalog')
  await (await findPart(phone, 'stage 3')).click()
  await capture(phone, 'catalog-part')
  await phone.getByText(/KL-ECU3/).scrollIntoViewIfNeeded()
  await capture(phone, 'catalog-part-scrolled')
  await phone.goBack()

  await phone.press(phone.translate('common.clearSearch'))
  await phone.setOffline(true)
  await capture(phone, 'catalog-offline')
})

captureScreens('catalog without parts', async ({ launchPhone, capture }) => {
  const phone = await launchPhone({ records: SAMPLE_GARAGE })
  await phone.page.route(CATALOG_REQUEST, () => undefined)
  await phone.openTab('Catalog')
  await capture(phone, 'catalog-loading')

  await phone.page.route(CATALOG_REQUEST, (route) => route.abort())
  await phone.restart()
  await phone.openTab('Catalog')
  await phone.getByText(phone.translate('common.errorTitle')).waitFor()
  await capture(phone, 'catalog-error')

  const typedInCar = createVehicle({ fitmentKey: null })
  const otherPhone = await launchPhone({ records: [{ type: 'vehicle', record: typedInCar }] })
  await otherPhone.openTab('Catalog')
  await capture(otherPhone, 'catalog-no-fitment')
})
