import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { readSnapshot } from '@/screens/catalog/catalogCache'
import { setCatalogItems } from '@dev/fakeServer/catalogRoutes'
import { createFakeServer } from '@dev/fakeServer/fakeServer'
import { createErrorResponse } from '@dev/fakeServer/routeTypes'
import { createCatalogItem } from '@test/catalogFactories'
import { createVehicle } from '@test/recordFactories'
import { fill, openTab, press, readStoredRecords, select } from '@test/renderApp'
import { renderCatalog } from '@test/renderCatalog'

const SEARCH_LABEL = 'Search parts that fit'
const intake = createCatalogItem()
const pads = createCatalogItem({
  id: 'pads',
  nameEn: 'Track pads',
  nameFr: 'Plaquettes de piste',
  system: 'Braking',
  stockQty: 0,
})

const openPreview = async (name: string) => {
  const card = await screen.findByText(name)
  await act(async () => fireEvent(card, 'longPress'))
}

const waitUntilSaved = () =>
  waitFor(async () => expect(await readSnapshot(intake.fitmentKeys[0]!)).not.toBeNull())

const waitUntilAbsent = (text: string | RegExp) =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen())

test('a system chip narrows the list', async () => {
  await renderCatalog([intake, pads])
  await screen.findByText('Carbon intake')

  await select('Braking')

  await waitUntilAbsent('Carbon intake')
  expect(screen.getByText('Track pads')).toBeOnTheScreen()
})

test('names follow the language', async () => {
  await renderCatalog([pads], { settings: { locale: 'fr' } })

  expect(await screen.findByText('Plaquettes de piste')).toBeOnTheScreen()
})

test('continuous typing sends one search', async () => {
  const { server } = await renderCatalog([intake, pads])
  const field = await screen.findByLabelText(SEARCH_LABEL)

  for (const text of ['p', 'pa', 'pad']) {
    fireEvent.changeText(field, text)
  }

  const listQueries = () => server.getRequests('GET', '/catalog').map(({ query }) => query.q)
  await waitFor(() => expect(listQueries().filter(Boolean)).toEqual(['pad']))
})

test('a search without results offers the whole list again', async () => {
  await renderCatalog([intake])
  await fill(SEARCH_LABEL, 'windshield')

  await press('Show all parts')

  expect(await screen.findByText('Carbon intake')).toBeOnTheScreen()
})

test('a long-press plays a haptic and opens the preview', async () => {
  const { platform } = await renderCatalog([intake])

  await openPreview('Carbon intake')

  expect(await screen.findByText('Fits your 2019 Golf R')).toBeOnTheScreen()
  expect(platform.haptics.playImpact).toHaveBeenCalledTimes(1)
})

test('the preview of a sold-out part disables Add to cart', async () => {
  await renderCatalog([pads])

  await openPreview('Track pads')

  expect(await screen.findByRole('button', { name: 'Add to cart' })).toBeDisabled()
})

test('Add to plan stores a planned part with its price', async () => {
  await renderCatalog([intake])
  await openPreview('Carbon intake')

  await press('Add to plan')

  await screen.findByText('Planned')
  expect(await readStoredRecords('buildPart')).toMatchObject([
    { catalogPartId: 'intake', state: 'planned', priceCents: 50_000 },
  ])
})

test('after an offline restart the saved list is searchable and marked', async () => {
  const app = await renderCatalog([intake, pads])
  await waitUntilSaved()
  await app.setOnline(false)
  await app.restart()
  await openTab('Catalog')
  await screen.findByText('Carbon intake')

  await fill(SEARCH_LABEL, 'plaqettes')

  await waitUntilAbsent('Carbon intake')
  expect(screen.getByText('Track pads')).toBeOnTheScreen()
  expect(screen.getByText(/prices may be outdated/)).toBeOnTheScreen()
})

test('a failing server shows the saved list until Retry brings the new price', async () => {
  const app = await renderCatalog([intake])
  await waitUntilSaved()
  const restoreRoute = app.server.overrideRoute('GET', '/catalog', () =>
    createErrorResponse(400, 'bad_request'),
  )
  await app.restart()
  await openTab('Catalog')
  await screen.findByText('Couldn’t update, so prices may be outdated.')
  restoreRoute()
  setCatalogItems(app.server.state, [{ ...intake, priceCents: 61_000 }])

  await press('Retry')

  expect(await screen.findByText('$610.00')).toBeOnTheScreen()
  await waitUntilAbsent(/prices may be outdated/)
})

test('a failing server with no saved list shows an error', async () => {
  const server = createFakeServer()
  server.overrideRoute('GET', '/catalog', () => createErrorResponse(400, 'bad_request'))

  await renderCatalog([intake], { server })

  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen()
})

test('a typed-in car has no fitment, and no part is requested', async () => {
  const { server } = await renderCatalog([intake], { vehicle: createVehicle({ fitmentKey: null }) })

  expect(await screen.findByText('No fitment is known for this car')).toBeOnTheScreen()
  expect(server.getRequests('GET', '/catalog')).toEqual([])
})
