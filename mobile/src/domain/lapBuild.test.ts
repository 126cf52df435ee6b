import { compareBuildSince } from '@/domain/lapBuild'
import { createBuildPart, createVehicle } from '@test/recordFactories'

const stageOneTune = createBuildPart({
  state: 'removed',
  powerDeltaKw: 30,
  installedAt: '2026-04-01',
  removedAt: '2026-07-01',
})
const stageTwoTune = createBuildPart({
  state: 'installed',
  powerDeltaKw: 50,
  installedAt: '2026-07-01',
})
const plannedPart = createBuildPart({ state: 'planned', powerDeltaKw: 10 })

const compareSampleBuild = (date: string) =>
  compareBuildSince(date, createVehicle({ stockPowerKw: 200 }), [
    stageOneTune,
    stageTwoTune,
    plannedPart,
  ])

test('power on the date includes a part that was later removed', () => {
  expect(compareSampleBuild('2026-06-01')).toMatchObject({
    power: { powerKw: 230 },
    currentPower: { powerKw: 250 },
  })
})

test('lists the parts added and removed since the date', () => {
  expect(compareSampleBuild('2026-06-01')).toMatchObject({
    partsAddedSince: [{ id: stageTwoTune.id }],
    partsRemovedSince: [{ id: stageOneTune.id }],
  })
})

test('a part installed on the date counts for that date', () => {
  expect(compareSampleBuild('2026-07-01')).toMatchObject({
    partsAddedSince: [],
    partsRemovedSince: [],
  })
})
