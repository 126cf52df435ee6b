import { parseLines } from '@test/importFixtures'

const SERVICE_HEADER =
  '"Odometer (km)","Date","Total cost","Type of service","Local service","Notes"'

test('the line items of one visit become one entry', () => {
  const { serviceEntries } = parseLines(
    '##Service',
    SERVICE_HEADER,
    '"7150","2025-04-24 12:00:08","50","Labour","Atelier Nord",""',
    '"7150","2025-04-24 12:00:08","78.32","Oil Change","",""',
    '"9000","2025-06-01 08:00:00","300","Brake pads","",""',
  )

  expect(serviceEntries).toMatchObject([
    { costCents: 12_832, type: 'oil', shop: 'Atelier Nord', notes: 'Labour\nOil Change' },
    { costCents: 30_000, type: 'brakes' },
  ])
})

test('the malformed fuel header does not hide the services', () => {
  const content = parseLines(
    '##Refuelling',
    '"Odometer (km)","Date","Filled tank completely" 2',
    '',
    '##Service',
    SERVICE_HEADER,
    '"7150","2025-04-24 12:00:08","50","Oil Change","",""',
  )

  expect(content).toMatchObject({ serviceEntries: [{ costCents: 5000 }], errors: [] })
})

test('columns with headers in another language are found by position', () => {
  const { serviceEntries } = parseLines(
    '##Service',
    '"Odômetro (km)","Data","Valor total","Tipo de serviço","Local","Observação"',
    '"7150","2025-04-24 12:00:08","50","Pneus","Oficina","Rodízio"',
  )

  expect(serviceEntries).toMatchObject([
    { odometerValue: 7150, odometerUnit: 'km', costCents: 5000, notes: 'Pneus\nRodízio' },
  ])
})

test('an expense that names no service type is excluded', () => {
  const { serviceEntries } = parseLines(
    '##Expense',
    '"Odometer (km)","Date","Total cost","Type of expense","Local expense","Reason","Notes"',
    '"7150","2025-04-24 17:00:40","90.2","Accessory","","",""',
  )

  expect(serviceEntries).toMatchObject([{ exclusionReason: 'notMaintenance' }])
})
