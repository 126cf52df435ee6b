import { calculatePower } from '@/domain/power'
import { createBuildPart } from '@test/recordFactories'

const STOCK = { stockPowerKw: 200, stockTorqueNm: 380 }

test('gains and losses of installed parts add up', () => {
  const parts = [
    createBuildPart({ state: 'installed', powerDeltaKw: 15, torqueDeltaNm: 40 }),
    createBuildPart({ state: 'installed', powerDeltaKw: -2, torqueDeltaNm: -5 }),
  ]

  expect(calculatePower(STOCK, parts)).toMatchObject({ powerKw: 213, torqueNm: 415 })
})

test.each(['planned', 'purchased', 'removed'] as const)('a %s part adds no power', (state) => {
  expect(calculatePower(STOCK, [createBuildPart({ state, powerDeltaKw: 15 })]).powerKw).toBe(200)
})
