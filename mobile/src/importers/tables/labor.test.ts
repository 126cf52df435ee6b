import { parseImportText } from '@/importers/parseImport'
import { parseLines } from '@test/importFixtures'

const listCosts = (...lines: string[]) =>
  parseLines(...lines).serviceEntries.map(({ costCents }) => costCents)

test.each([
  ['Date,Parts,Labor (hours)', '2024-06-01,45.10,1.5'],
  ['Date,Parts,Labour hours', '2024-06-01,45.10,30'],
  ['Date,Parts,Labor', '2024-06-01,45.10,1.5 h'],
  ['Date;Pièces;Main-d’œuvre (h)', '2024-06-01;45,10;1,5'],
])('hours without a rate under %s in %s add nothing to the cost', (header, row) => {
  expect(listCosts(header, row)).toEqual([4510])
})

test('hours without a rate are named as an ignored column', () => {
  const { ignoredColumnNames } = parseImportText('Date,Parts,Labor\n2024-06-01,45.10,1:30')

  expect(ignoredColumnNames).toEqual(['Labor'])
})

test.each([
  ['Date,Parts,Labor,Rate', '2024-06-01,45.10,1.5,120'],
  ['Date,Parts,Hours,Hourly rate', '2024-06-01,45.10,1:30,$120/h'],
  ['Date,Parts,Labor ($/h),Labor (h)', '2024-06-01,45.10,120,90 min'],
  ['Date;Pièces;Main-d’œuvre;Taux horaire', '2024-06-01;45,10;1 h 30;120,00 $'],
])('hours under %s in %s are multiplied by the rate', (header, row) => {
  expect(listCosts(header, row)).toEqual([22_510])
})

test('hours with an empty rate are a row error', () => {
  const { errors } = parseLines('Date,Parts,Labor hours,Rate', '2024-06-01,45.10,1.5,')

  expect(errors).toMatchObject([{ columnName: 'Rate', code: 'missingValue' }])
})

test.each([
  ['Date,Parts,Labor cost', '2024-06-01,45.10,15'],
  ['Date,Parts,Labor ($)', '2024-06-01,45.10,15'],
  ['Date,Parts,Labor', '2024-06-01,45.10,$15'],
  ['Date,Parts,Labor (h),Labor ($)', '2024-06-01,45.10,0.25,15'],
  ['Date,Parts,Hours,Rate,Labor', '2024-06-01,45.10,0.25,60,15'],
  ['Date;Pièces;Main-d’œuvre ($)', '2024-06-01;45,10;15'],
])('a small labor cost under %s in %s is added once', (header, row) => {
  expect(listCosts(header, row)).toEqual([6010])
})

test('one small number among labor costs is a cost', () => {
  const rows = ['2024-06-01,0,180', '2024-06-02,0,15', '2024-06-03,0,95']

  expect(listCosts('Date,Parts,Labor', ...rows)).toEqual([18_000, 1500, 9500])
})

test('small numbers under a bare labor header are a row error', () => {
  const { errors } = parseLines('Date,Parts,Labor', '2024-06-01,45.10,1.5', '2024-06-02,900,24')

  expect(errors).toMatchObject([
    { columnName: 'Labor', value: '1.5', code: 'ambiguousLabor' },
    { columnName: 'Labor', value: '24', code: 'ambiguousLabor' },
  ])
})

test('a row without labor is imported although the column is ambiguous', () => {
  expect(listCosts('Date,Parts,Labor', '2024-06-01,45.10,1.5', '2024-06-02,20,0')).toEqual([2000])
})
