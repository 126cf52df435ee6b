import { screen, waitFor } from '@testing-library/react-native'

import { setCatalogItems } from '@dev/fakeServer/catalogRoutes'
import { createCatalogItem } from '@test/catalogFactories'
import { createBuildPart } from '@test/recordFactories'
import { press, readStoredRecords } from '@test/renderApp'
import { renderCatalog } from '@test/renderCatalog'

const tune = createCatalogItem({
  id: 'stage-2',
  nameEn: 'Stage 2 tune',
  powerDeltaKw: 45,
  exclusiveGroup: 'ecu_tune',
  requiredGroups: ['downpipe'],
})

test('the detail shows the net gain, the replaced part and the prerequisite', async () => {
  const stageOne = createBuildPart({
    name: 'Stage 1 tune',
    state: 'installed',
    exclusiveGroup: 'ecu_tune',
    powerDeltaKw: 30,
  })
  await renderCatalog([tune], { buildParts: [stageOne] })

  await press(/Stage 2 tune/)

  expect(await screen.findByText('230 → 245 kW')).toBeOnTheScreen()
  expect(screen.getByText('Replaces: Stage 1 tune')).toBeOnTheScreen()
  expect(screen.getByText('Upgrades it needs: Downpipe')).toBeOnTheScreen()
})

test('a part on the build cannot be planned again', async () => {
  const copy = createBuildPart({ catalogPartId: tune.id, state: 'purchased' })
  await renderCatalog([tune], { buildParts: [copy] })

  await press(/Stage 2 tune/)

  expect(await screen.findByText('Already purchased, ready to install')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Add to plan' })).toBeNull()
})

test('Add to cart stores one unit', async () => {
  await renderCatalog([tune])
  await press(/Stage 2 tune/)

  await press('Add to cart')

  await waitFor(async () =>
    expect(await readStoredRecords('cartItem')).toMatchObject([{ partId: tune.id, qty: 1 }]),
  )
})

test('a part withdrawn since the list loaded is shown as no longer sold', async () => {
  const { server } = await renderCatalog([tune])
  await screen.findByText('Stage 2 tune')
  setCatalogItems(server.state, [])

  await press(/Stage 2 tune/)

  expect(await screen.findByText('This part is no longer sold')).toBeOnTheScreen()
})

test('a part that no longer fits cannot be added', async () => {
  const { server } = await renderCatalog([tune])
  await screen.findByText('Stage 2 tune')
  setCatalogItems(server.state, [{ ...tune, fitmentKeys: ['other-car'] }])

  await press(/Stage 2 tune/)

  expect(await screen.findByText('Not listed for your 2019 Golf R')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Add to cart' })).toBeNull()
})
