import { parseImportText } from '@/importers/parseImport'
import { inferServiceType } from '@/importers/tables/serviceTypes'
import { parseLines } from '@test/importFixtures'

const CLEAN_LINES = [
  'Date,Odometer (km),Type,Cost,Shop,Notes',
  '2025-03-14,84000,Oil change,89.95,Atelier Nord,"Filtre, joint"',
  '2025-05-20,86500,Brakes,1249.99,Chez Léo,',
]

const parseCosts = (...costs: string[]) =>
  parseLines('Date,Cost', ...costs.map((cost) => `2025-03-14,"${cost}"`))

test('a row becomes an entry', () => {
  expect(parseLines(...CLEAN_LINES).serviceEntries[0]).toEqual({
    date: '2025-03-14',
    odometerValue: 84_000,
    odometerUnit: 'km',
    type: 'oil',
    costCents: 8995,
    shop: 'Atelier Nord',
    notes: 'Filtre, joint',
    vehicleName: null,
    exclusionReason: null,
  })
})

test.each([
  [
    'French headers, semicolons and decimal commas',
    [
      'Date;Kilométrage;Catégorie;Coût ($);Garage;Remarques',
      '14/03/2025;84 000;Vidange;89,95 $;Atelier Nord;Filtre, joint',
      '20/05/2025;86 500;Freins;1\u202F249,99 $;Chez Léo;',
    ],
  ],
  [
    'a title, blank rows and a total',
    ['My car, 2025', '', ...CLEAN_LINES, ',,,,,', 'Total,,,1339'],
  ],
  ['upper-case headers', [CLEAN_LINES[0]?.toUpperCase() ?? '', ...CLEAN_LINES.slice(1)]],
  ['a space after each comma', CLEAN_LINES.map((line) => line.replace(/,(?! )/g, ', '))],
  ['CRLF', CLEAN_LINES.map((line) => `${line}\r`)],
])('%s give the result of the clean file', (_, lines) => {
  expect(parseLines(...lines)).toEqual(parseLines(...CLEAN_LINES))
})

test.each([
  ['$1,234.56', 123_456],
  ['1 234,56 $', 123_456],
  ['1.234,56 €', 123_456],
  ['1,250', 125_000],
  ['40.450001', 4045],
  ['n/a', null],
])('the cost %s is %s cents', (cost, expectedCents) => {
  expect(parseCosts(cost).serviceEntries[0]?.costCents).toBe(expectedCents)
})

test.each([
  [['12,3,4'], 'invalidNumber'],
  [['-5'], 'outOfRange'],
  [['1.250'], 'ambiguousNumber'],
  [['89,95', '1,250'], 'ambiguousNumber'],
])('the last of the costs %j gives %s', (costs, code) => {
  expect(parseCosts(...costs).errors).toMatchObject([{ code, value: costs.at(-1) }])
})

test('an impossible date is reported with its row, column and value', () => {
  expect(parseLines(...CLEAN_LINES, '2025-02-30,87000,Tires,40,,').errors).toEqual([
    { rowNumber: 3, lineNumber: 4, columnName: 'Date', value: '2025-02-30', code: 'invalidDate' },
  ])
})

test('an unquoted comma in a cost is an error, not a smaller cost', () => {
  expect(parseLines('Date,Cost', '2025-03-14,1,249.99')).toMatchObject({
    serviceEntries: [],
    errors: [{ code: 'extraCells' }],
  })
})

test('an unclosed quote is an error, not a note that holds the later rows', () => {
  const content = parseLines('Date,Cost,Notes', '2025-03-14,5,"oops', '2025-03-15,6,fine')

  expect(content).toMatchObject({ serviceEntries: [], errors: [{ code: 'unclosedQuote' }] })
})

test('a note over the length limit is an error', () => {
  const content = parseLines('Date,Cost,Notes', `2025-03-14,5,${'a'.repeat(2001)}`)

  expect(content.errors).toMatchObject([{ columnName: 'Notes', code: 'tooLong' }])
})

test('an unlisted header matches by its keyword', () => {
  const content = parseLines(
    'Date of visit,Next due date,Odometer at visit (mi),Cost incl. tax',
    '2025-03-14,2025-09-14,50000,89.95',
  )

  expect(content.serviceEntries).toMatchObject([
    { date: '2025-03-14', odometerValue: 50_000, odometerUnit: 'mi', costCents: 8995 },
  ])
})

test('columns whose values are not imported are named', () => {
  const parsedImport = parseImportText('Date,Type,Invoice,Payment,Tags\n2025-03-14,Oil,5,Visa,')

  expect(parsedImport.ignoredColumnNames).toEqual(['Invoice', 'Payment'])
})

test('a unit in a cell applies to its reading', () => {
  expect(parseLines('Date,Mileage', '2025-03-14,50000 mi').serviceEntries).toMatchObject([
    { odometerValue: 50_000, odometerUnit: 'mi' },
  ])
})

test('a time of day does not turn a service history into laps', () => {
  expect(parseLines('Date,Time,Service', '2024-06-01,10:15,Oil change')).toMatchObject({
    laps: [],
    serviceEntries: [{ type: 'oil' }],
  })
})

test('a description is found under a header that is not listed', () => {
  expect(parseLines('Date,What was done', '2024-06-01,Front pads').serviceEntries).toMatchObject([
    { type: 'brakes', notes: 'Front pads' },
  ])
})

test.each([
  ['Date,Parts cost,Labour', '2024-06-01,45.10,30', 7510],
  ['Date,Parts cost,Labour', '2024-06-01,45.10,', 4510],
  ['Date,Parts cost,Labour', '2024-06-01,,', null],
  ['Date;Pièces;Main-d’œuvre', '2024-06-01;45,10;30', 7510],
  ['Date,Parts,Labor,Total', '2024-06-01,Oil filter,30,86.35', 8635],
  ['Date,Parts,Labor,Total paid', '2024-06-01,45.10,30,86.35', 8635],
])('the cost under %s in %s is %s cents', (header, row, costCents) => {
  expect(parseLines(header, row).serviceEntries).toMatchObject([{ costCents }])
})

test('a row of units below the header gives each column its unit', () => {
  const content = parseLines('Date,Odometer,Parts,Labor', ',(mi),$,h', '2024-06-01,50000,45.10,2')

  expect(content).toMatchObject({
    serviceEntries: [{ odometerUnit: 'mi', costCents: 4510 }],
    errors: [],
  })
})

test('a Markdown code fence around a table is skipped', () => {
  expect(parseLines('```csv', ...CLEAN_LINES, '```')).toEqual(parseLines(...CLEAN_LINES))
})

describe('Fuelly', () => {
  const parseFuelly = () =>
    parseLines(
      'car_name, odometer, price, service_date, date_added, service_type, sub_service_types, notes',
      '"Golf",61000.0,32.00,2024-10-17,2024-11-01 13:56:16,"service","air_filter,engine_oil","5W-40"',
      '"Golf",52000.0,1050.00,2024-01-02,2024-02-02 15:22:02,"bought","",""',
    ).serviceEntries

  test('columns are matched by trimmed name, and the unit stays unknown', () => {
    expect(parseFuelly()[0]).toMatchObject({
      date: '2024-10-17',
      odometerUnit: null,
      type: 'oil',
      notes: 'air filter, engine oil\n5W-40',
    })
  })

  test('the purchase of the car is excluded from maintenance', () => {
    expect(parseFuelly()[1]).toMatchObject({
      costCents: 105_000,
      exclusionReason: 'notMaintenance',
    })
  })
})

test.each([
  ['Engine oil and filter', 'oil'],
  ['Tire rotation, oil change', 'oil'],
  ['Vidange du liquide de frein', 'brakes'],
  ['Pneus d’hiver', 'tires'],
  ['Oil leak', 'repair'],
  ['DSG oil', null],
  ['Ignition coil', null],
  ['Oil change w/ new drain plug gasket', 'oil'],
  ['Oil change / tire rotation', 'oil'],
  ['Oil change. Checked brakes', 'oil'],
  ['Gearbox oil change', null],
  ['Oil level check', null],
  ['Added 1 L oil', null],
  ['Oil catch can', null],
  ['Power steering oil', null],
  ['Antirouille à l’huile', null],
  ['Brake light bulb', null],
  ['Tire pressure sensor', null],
])('%s has the type %s', (text, expectedType) => {
  expect(inferServiceType(text)).toBe(expectedType)
})
