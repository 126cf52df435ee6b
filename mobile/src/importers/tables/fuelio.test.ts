import { parseImportText } from '@/importers/parseImport'
import { createImportPlan } from '@/importers/importPlan'
import { parseLines } from '@test/importFixtures'

const createBackup = (...costRows: string[]) =>
  [
    '"## Vehicle"',
    '"Name","DistUnit"',
    '"Z3","1"',
    '"## Log"',
    '"Data","Odo (mi)","Fuel (litres)"',
    '"2025-03-10 16:01","49000.0","46.301"',
    '"## Costs"',
    '"CostTitle","Date","Odo","CostTypeID","Notes","Cost","RemindDate","isTemplate","isIncome"',
    ...costRows,
    '"## FavStations"',
    '"NameBrand","Latitude"',
  ].join('\n')

const OIL_CHANGE = '"Oil","2025-03-14 09:00","50000","1","","89.95","2011-01-01","0","0"'

test('50,000 miles are stored as 80,467 km', () => {
  const garage = { laps: [], serviceEntries: [], customTracks: [] }

  const plan = createImportPlan(parseImportText(createBackup(OIL_CHANGE)), {}, garage, '2026-01-01')

  expect(plan.serviceEntries).toMatchObject([{ odometerKm: 80_467, type: 'oil', costCents: 8995 }])
})

test('the vehicle section gives the unit when there is no fuel log', () => {
  const backup = createBackup(OIL_CHANGE).replace('"Odo (mi)",', '')

  expect(parseLines(backup).serviceEntries[0]?.odometerUnit).toBe('mi')
})

test('templates and income are skipped', () => {
  const backup = createBackup(
    OIL_CHANGE,
    '"Template","2025-03-14","0","1","","5","2011-01-01","1","0"',
    '"Refund","2025-03-14","0","1","","5","2011-01-01","0","1"',
  )

  expect(parseLines(backup).serviceEntries).toHaveLength(1)
})

test('a note keeps its blank lines and a line that looks like a marker', () => {
  const backup = createBackup('"Oil","2025-03-14","0","1","a\n\n## Parts\nb","5","","0","0"')

  expect(parseLines(backup).serviceEntries[0]?.notes).toBe('Oil\na\n\n## Parts\nb')
})

test.each([
  ['"Polizza","2025-03-14","0","31","","900","2011-01-01","0","0"', 'notMaintenance'],
  ['"MOT","2025-03-14","0","34","","0.0","2025-07-19","0","0"', 'reminder'],
])('%s is excluded as %s', (row, exclusionReason) => {
  expect(parseLines(createBackup(row)).serviceEntries).toMatchObject([{ exclusionReason }])
})
