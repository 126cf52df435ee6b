import { createExportFileName } from '@/exporters/fileName'
import { createVehicle } from '@test/recordFactories'

test('the file is named after the car', () => {
  expect(createExportFileName(createVehicle(), 'Build sheet', 'pdf')).toBe(
    '2019 Volkswagen Golf R - Build sheet.pdf',
  )
})

test('characters with a meaning in a path or a URI are removed', () => {
  const vehicle = createVehicle({ model: 'Coupé/GT #1 100%?' })

  expect(createExportFileName(vehicle, 'Laps', 'csv')).toBe(
    '2019 Volkswagen Coupé GT 1 100 - Laps.csv',
  )
})
