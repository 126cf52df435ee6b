import type { CatalogPage } from '@/services/catalogService'
import { createBuildPart, createVehicle } from '@test/recordFactories'

import { findSeededPart } from '../support/checkout'
import { expect } from '../support/fixtures'
import type { Phone } from '../support/Phone'
import { GOLF_R, SAMPLE_GARAGE } from '../support/sampleGarage'
import { captureScreens } from '../support/screenshots'

const LONG_PRESS_MS = 700
const CATALOG_REQUEST = /\/catalog\?/
const PART_REQUEST = /\/catalog\/[^/]+\?/
const EMPTY_PAGE: CatalogPage = { items: [], nextCursor: null, totalCount: 0 }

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
  await phone.press(new RegExp(`^${phone.translate('catalog.sortBy')}`))
  await capture(phone, 'catalog-sort')
  await phone.select(phone.translate('catalog.sorts.score_gain'))

  await (await findPart(phone, 'big brake')).click({ delay: LONG_PRESS_MS })
  await capture(phone, 'catalog-preview')
  await phone.press(phone.translate('catalog.addToPlan'))
  await phone.getByText(phone.translate('catalog.addedToPlan')).waitFor()
  await capture(phone, 'catalog-added-to-plan')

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
  await phone.press(phone.translate('catalog.addToCart'))
  await phone.goBack()
  await capture(phone, 'catalog-added-to-cart')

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
  await phone.setOffline(true)
  await capture(phone, 'catalog-offline-unsaved')

  await phone.setOffline(false)
  await phone.page.route(CATALOG_REQUEST, (route) => route.fulfill({ json: EMPTY_PAGE }))
  await phone.restart()
  await phone.openTab('Catalog')
  await phone.getByText(phone.translate('catalog.noPartsTitle')).waitFor()
  await capture(phone, 'catalog-empty')

  const typedInCar = createVehicle({ fitmentKey: null })
  const otherPhone = await launchPhone({ records: [{ type: 'vehicle', record: typedInCar }] })
  await otherPhone.openTab('Catalog')
  await capture(otherPhone, 'catalog-no-fitment')
})

captureScreens('catalog part states', async ({ launchPhone, capture, api }) => {
  const { id: catalogPartId } = await findSeededPart(api, 'Racing brake fluid, 1 L')
  const part = createBuildPart({ name: 'RBF 660', state: 'planned', catalogPartId })
  const phone = await launchPhone({
    records: [
      { type: 'vehicle', record: GOLF_R },
      { type: 'buildPart', record: part },
    ],
  })
  const { page, translate } = phone
  const openPart = async () => {
    await phone.restart()
    await phone.press(/Golf R/)
    await phone.press(new RegExp(`^${translate('build.title')}`))
    await phone.press(/^RBF 660/)
    await phone.press(translate('build.viewInCatalog'))
  }

  // Without a saved listing, the part's screen depends on its own request.
  await page.route(CATALOG_REQUEST, (route) => route.abort())
  await page.route(PART_REQUEST, () => undefined)
  await openPart()
  await capture(phone, 'catalog-part-loading')
  await phone.setOffline(true)
  await capture(phone, 'catalog-part-offline')
  await phone.setOffline(false)

  await page.route(PART_REQUEST, (route) => route.abort())
  await openPart()
  await phone.getButton(translate('common.retry')).waitFor()
  await capture(phone, 'catalog-part-error')
  await page.route(PART_REQUEST, (route) =>
    route.fulfill({ status: 404, json: { code: 'part_not_found', message: '' } }),
  )
  await phone.press(translate('common.retry'))
  await phone.getByText(translate('catalog.discontinuedTitle')).waitFor()
  await capture(phone, 'catalog-part-discontinued')
})
