import { findDateOrders, parseDate } from '@/importers/dates'

test.each([
  '2025-03-14',
  '2025/3/14',
  '20250314',
  '2025-03-14 21:30:00',
  '2025-03-14T23:30:00-04:00',
  '14/03/2025 9 h 30',
  '14.03.25',
  '14-MAR-25,09:01:34',
  'Friday, March 14th, 2025',
  'ven. 14 mars 2025',
  '45730',
])('%s is March 14, 2025', (text) => {
  expect(parseDate(text, 'dayFirst')).toBe('2025-03-14')
})

test('the French abbreviation of Tuesday is not read as March', () => {
  expect(parseDate('mar. 1er juil. 2025', 'dayFirst')).toBe('2025-07-01')
})

test.each(['2025-02-30', 'March 2025', '14/03', '0025-03-14', 'soon'])('%s is invalid', (text) => {
  expect(parseDate(text, 'dayFirst')).toBeNull()
})

test.each([
  [['01/02/2020'], ['dayFirst', 'monthFirst']],
  [['01/02/2020', '13/02/2020'], ['dayFirst']],
  [['01/02/2020', '02/13/2020'], ['monthFirst']],
  [['01/01/2020', '2020-02-03'], ['dayFirst']],
  [['24-05-17'], ['dayFirst', 'yearFirst']],
])('%j allows the orders %j', (texts, expectedOrders) => {
  expect(findDateOrders(texts)).toEqual(expectedOrders)
})
