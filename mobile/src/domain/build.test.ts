import {
  calculateInvestedCents,
  findConflictingParts,
  findMissingGroups,
  getInstallPeriods,
  getPartsInstalledOn,
  markInstalled,
  markRemoved,
  projectPlan,
} from '@/domain/build'
import { sumPowerDeltas } from '@/domain/power'
import { createBuildPart } from '@test/recordFactories'

const installedTune = createBuildPart({
  state: 'installed',
  exclusiveGroup: 'ecu_tune',
  powerDeltaKw: 30,
  installedAt: '2026-05-01',
})

test('a reinstall keeps the earlier install period', () => {
  const removedTune = markRemoved(installedTune, { date: '2026-10-01', odometerKm: 60_000 })

  const reinstalledTune = markInstalled(removedTune, { date: '2027-01-02', odometerKm: null })

  expect(getInstallPeriods(reinstalledTune)).toMatchObject([
    { installedAt: '2026-05-01', removedAt: '2026-10-01', removedOdoKm: 60_000 },
    { installedAt: '2027-01-02', removedAt: null },
  ])
})

test('a removal is never dated before the install', () => {
  expect(markRemoved(installedTune, { date: '2025-01-01', odometerKm: 10 }).removedAt).toBe(
    '2026-05-01',
  )
})

test('a part conflicts with the installed part of its group', () => {
  const otherTune = createBuildPart({ exclusiveGroup: 'ecu_tune' })

  expect(findConflictingParts(otherTune, [installedTune, otherTune])).toEqual([installedTune])
})

test('parts without a group never conflict', () => {
  expect(
    findConflictingParts(createBuildPart(), [createBuildPart({ state: 'installed' })]),
  ).toEqual([])
})

test('a required group is missing until a part of it is installed', () => {
  const downpipe = createBuildPart({ state: 'purchased', exclusiveGroup: 'downpipe' })
  const turbo = createBuildPart({ requiredGroups: ['ecu_tune', 'downpipe'] })

  expect(findMissingGroups(turbo, [installedTune, downpipe])).toEqual(['downpipe'])
})

test('the projected plan counts one tune, not two', () => {
  const plannedTune = createBuildPart({ exclusiveGroup: 'ecu_tune', powerDeltaKw: 45 })

  expect(sumPowerDeltas(projectPlan([installedTune, plannedTune])).powerDeltaKw).toBe(45)
})

test.each([
  ['2026-04-30', 0],
  ['2026-05-01', 1],
  ['2026-09-30', 1],
  ['2026-10-01', 0],
])('on %s, a part used from May to October counts %i times', (date, expectedCount) => {
  const removedTune = { ...installedTune, state: 'removed' as const, removedAt: '2026-10-01' }

  expect(getPartsInstalledOn(date, [removedTune])).toHaveLength(expectedCount)
})

test('the money invested covers every part that was paid for', () => {
  const parts = [
    createBuildPart({ state: 'planned', priceCents: 1 }),
    createBuildPart({ state: 'purchased', priceCents: 10, quantity: 2 }),
    createBuildPart({ state: 'installed', priceCents: 100 }),
    createBuildPart({ state: 'removed', priceCents: 1000 }),
  ]

  expect(calculateInvestedCents(parts)).toBe(1120)
})
