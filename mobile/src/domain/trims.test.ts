import { filterByYearAndMake, fromTrimRow, resolveTrim } from '@/domain/trims'
import { SNAPSHOT_TRIM_ROWS } from '@/services/generated/vehicleSnapshot'

const variants = SNAPSHOT_TRIM_ROWS.map(fromTrimRow)

const findCandidates = (year: number, make: (typeof variants)[number]['make'], model: string) =>
  filterByYearAndMake(variants, year, make).filter((variant) => variant.model === model)

test('with no choice, the first candidate is selected', () => {
  const candidates = findCandidates(2018, 'BMW', 'M3')

  expect(resolveTrim(candidates, {})?.variant).toBe(candidates[0])
})

test('a choice that the selected trim was not sold with is ignored', () => {
  const resolution = resolveTrim(findCandidates(2018, 'BMW', 'M3'), {
    trim: 'CS',
    transmission: 'manual',
  })

  expect(resolution?.variant).toMatchObject({ trim: 'CS', transmission: 'dual_clutch' })
})

test('every variant of the table can be reached by its choices', () => {
  const unreachableVariants = variants.filter(
    (variant) =>
      resolveTrim(findCandidates(variant.yearTo, variant.make, variant.model), variant)?.variant !==
      variant,
  )

  expect(unreachableVariants).toEqual([])
})
