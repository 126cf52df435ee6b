import type { APIRequestContext } from '@playwright/test'

import type { Vehicle } from '@/domain/records'
import type { CatalogItem, CatalogPage } from '@/services/catalogService'

import { expect, getApiUrl, test } from './support/fixtures'
import { signInToBackOffice } from './support/backOffice'
import { CARRERA_S, GOLF_R } from './support/sampleGarage'
import { createVehicle } from '@test/recordFactories'

const LONG_PRESS_MS = 700

const listParts = async (api: APIRequestContext, vehicle: Vehicle): Promise<CatalogItem[]> => {
  const params = { fitmentKey: vehicle.fitmentKey ?? '', limit: 200 }
  const page: CatalogPage = await (await api.get('/catalog', { params })).json()
  return page.items
}

test('acceptance check 6: the catalog of a Porsche lists only parts with its fitment key', async ({
  launchPhone,
  api,
}) => {
  // Tall enough for the virtualized list to render every part.
  const phone = await launchPhone({
    records: [{ type: 'vehicle', record: CARRERA_S }],
    viewport: { width: 390, height: 9000 },
  })
  const porscheParts = await listParts(api, CARRERA_S)
  const golfParts = await listParts(api, GOLF_R)

  await phone.openTab('Catalog')

  const cards = phone.page.getByRole('button', { name: /\$\d/ })
  await expect(cards).toHaveCount(porscheParts.length)
  for (const { id, name, priceCents } of porscheParts) {
    const part: CatalogItem = await (await api.get(`/catalog/${id}`)).json()
    expect(part.fitmentKeys).toContain(CARRERA_S.fitmentKey)
    const price = (priceCents / 100).toLocaleString('en-CA', { style: 'currency', currency: 'CAD' })
    await expect(cards.filter({ hasText: name }).filter({ hasText: price })).toHaveCount(1)
  }
  expect(porscheParts.length).toBeGreaterThanOrEqual(40)
  expect(golfParts.some(({ id }) => porscheParts.every((part) => part.id !== id))).toBe(true)
})

test('acceptance check 7: a long-press previews a sold-out part with Add to cart disabled', async ({
  launchPhone,
}) => {
  const phone = await launchPhone({ records: [{ type: 'vehicle', record: GOLF_R }] })
  await phone.openTab('Catalog')
  await phone.page.getByRole('searchbox').fill('competition intercooler')
  await expect(phone.getByText('1 part')).toBeVisible()

  await phone.getButton(/Competition intercooler/).click({ delay: LONG_PRESS_MS })

  const preview = phone.page.getByRole('dialog')
  await expect(preview.getByText('Out of stock')).toBeVisible()
  await expect(preview.getByRole('button', { name: 'Add to cart' })).toBeDisabled()
})

test('a mistyped search finds a part that can be added to the plan', async ({ launchPhone }) => {
  const phone = await launchPhone({ records: [{ type: 'vehicle', record: GOLF_R }] })
  await phone.openTab('Catalog')
  await phone.page.getByRole('searchbox').fill('valved exhuast')
  await expect(phone.getByText('1 part')).toBeVisible()
  await phone.press(/Valved cat-back exhaust/)

  await phone.press('Add to plan')
  await phone.press('View')

  await expect(phone.page.getByRole('heading', { name: 'Build list' })).toBeVisible()
  await expect(phone.getByText('Valved cat-back exhaust')).toBeVisible()
})

test('a file that staff upload is imported by the worker and reaches the app', async ({
  launchPhone,
  page,
}) => {
  // A key of its own keeps this part out of the other tests' catalogs.
  const fitmentKey = `imported-${test.info().repeatEachIndex}-${test.info().retry}`
  const csv = [
    'UGS;Marque;name_en;name_fr;Système;Prix;Stock;fitment_keys',
    `${fitmentKey};Rohrklang;Side exhaust;Échappement latéral;Échappement;1 249,99 $;2;${fitmentKey}`,
  ].join('\r\n')
  await signInToBackOffice(page)
  await page.goto(`${getApiUrl()}/back-office/parts/imports`)
  await page
    .getByLabel('File')
    .setInputFiles({ name: 'prix.csv', mimeType: 'text/csv', buffer: Buffer.from(csv, 'latin1') })
  await page.getByRole('button', { name: 'Check the file' }).click()
  await page.getByRole('button', { name: 'Import these changes' }).click()
  await expect(page.getByText('The catalog is up to date')).toBeVisible({ timeout: 30_000 })

  const phone = await launchPhone({
    settings: { locale: 'fr' },
    records: [{ type: 'vehicle', record: createVehicle({ fitmentKey }) }],
  })
  await phone.openTab('Catalog')

  await expect(phone.getButton(/Échappement latéral.*1\s249,99\s\$/)).toBeVisible()
})
