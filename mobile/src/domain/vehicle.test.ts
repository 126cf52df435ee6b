import { getModelLabel, getVehicleTitle } from '@/domain/vehicle'

test.each([
  ['en', '2019 Golf R'],
  ['fr', 'Golf R 2019'],
] as const)('the title in locale %s is %s', (locale, expectedTitle) => {
  expect(getVehicleTitle({ year: 2019, model: 'Golf', trim: 'R' }, locale)).toBe(expectedTitle)
})

test.each([
  ['3 Series', 'Série 3'],
  ['C-Class', 'Classe C'],
  ['Golf', 'Golf'],
])('the French label of %s is %s', (model, expectedLabel) => {
  expect(getModelLabel(model, 'fr')).toBe(expectedLabel)
})
