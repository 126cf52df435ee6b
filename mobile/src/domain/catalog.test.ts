import { calculatePartImpact, createPlannedPart, getStockLevel } from '@/domain/catalog'
import { createCatalogItem } from '@test/catalogFactories'
import { createBuildPart, createVehicle } from '@test/recordFactories'

const vehicle = createVehicle({ stockPowerKw: 200 })
const stageTwo = createCatalogItem({
  id: 'stage-2',
  powerDeltaKw: 45,
  attributeDeltas: { boost: 21 },
  exclusiveGroup: 'ecu_tune',
  requiredGroups: ['downpipe', 'intercooler'],
})

test('the impact compares power and score with and without the part', () => {
  const impact = calculatePartImpact(stageTwo, vehicle, [])

  expect([impact.powerBefore.powerKw, impact.powerAfter.powerKw]).toEqual([200, 245])
  expect(impact.scoreChange).toEqual({ system: 'Engine', before: 50, after: 57 })
})

test('the gain of a replaced part is subtracted', () => {
  const stageOne = createBuildPart({
    state: 'installed',
    exclusiveGroup: 'ecu_tune',
    powerDeltaKw: 30,
  })

  const impact = calculatePartImpact(stageTwo, vehicle, [stageOne])

  expect([impact.powerBefore.powerKw, impact.powerAfter.powerKw]).toEqual([230, 245])
  expect(impact.replacedParts).toEqual([stageOne])
})

test('an installed part is not counted twice and does not replace itself', () => {
  const installedCopy = createBuildPart({
    ...createPlannedPart(stageTwo, { id: 'copy', vehicleId: vehicle.id, locale: 'en' }),
    state: 'installed',
  })

  expect(calculatePartImpact(stageTwo, vehicle, [installedCopy])).toMatchObject({
    powerAfter: { powerKw: 245 },
    replacedParts: [],
    buildState: 'installed',
  })
})

test('a removed copy does not count as being on the build', () => {
  const removedCopy = createBuildPart({ catalogPartId: stageTwo.id, state: 'removed' })

  expect(calculatePartImpact(stageTwo, vehicle, [removedCopy]).buildState).toBeNull()
})

test('only an installed part satisfies a prerequisite', () => {
  const parts = [
    createBuildPart({ state: 'installed', exclusiveGroup: 'downpipe' }),
    createBuildPart({ state: 'planned', exclusiveGroup: 'intercooler' }),
  ]

  expect(calculatePartImpact(stageTwo, vehicle, parts).missingGroups).toEqual(['intercooler'])
})

test('the impact lists another system whose score changes', () => {
  const coilovers = createCatalogItem({
    system: 'Suspension',
    attributeDeltas: { roll: 9, cornering: 6 },
  })

  expect(calculatePartImpact(coilovers, vehicle, []).otherScoreChanges).toEqual([
    { system: 'Chassis', before: 50, after: 52 },
  ])
})

test.each([
  [0, 'outOfStock'],
  [3, 'low'],
  [4, 'inStock'],
])('a stock of %d is %s', (stockQty, expectedLevel) => {
  expect(getStockLevel(stockQty)).toBe(expectedLevel)
})
