import { getCurrentOdometerKm } from '@/domain/odometer'
import { calculateReminders } from '@/domain/reminders'
import { listPastImports, listUndoReferences } from '@/importers/pastImports'
import { createHarrysLap, createHarrysXml, createRaceChronoCsv } from '@test/importFixtures'
import { EMPTY_GARAGE, importIntoGarage, planImport } from '@test/importIntoGarage'
import { createLap, createServiceEntry, createVehicle } from '@test/recordFactories'

const createServiceCsv = (thirdDate: string) =>
  `Date,Km,Description,Cost
2025-01-10,80000,Oil change,90
2025-02-10,81000,Wipers,30
${thirdDate},84000,Oil change,95`

const LAP_CSV = 'Date,Track,Time\n2026-06-13,Club Nord,1:45.2\n2026-06-13,Club Nord,1:45.2'

const THREE_CAR_XML = createHarrysXml(
  createHarrysLap({ vehicle: 'M3', lapTime: '01:45.20' }),
  createHarrysLap({ vehicle: 'GT4', lapTime: '01:40.00' }),
  createHarrysLap({ vehicle: 'Golf', lapTime: '01:50.00' }),
)

describe('questions', () => {
  test.each([
    [createServiceCsv('2025-03-10'), []],
    ['Date,Odometer\n01/02/2020,45000', ['dateOrder', 'distanceUnit']],
    ['1:45.200', ['track', 'date']],
    [THREE_CAR_XML, ['vehicle']],
  ])('file %# leaves only its ambiguous fields open', (text, expectedFields) => {
    expect(planImport(text).ambiguousFields).toEqual(expectedFields)
  })

  test('the chosen date order and unit apply', () => {
    const choices = { dateOrder: 'monthFirst', distanceUnit: 'mi' } as const

    const garage = importIntoGarage('Date,Odometer\n01/02/2020,50000', choices)

    expect(garage.serviceEntries).toMatchObject([{ date: '2020-01-02', odometerKm: 80_467 }])
  })

  test('only the laps of the chosen car are imported', () => {
    expect(importIntoGarage(THREE_CAR_XML, { vehicleName: 'GT4' }).laps).toMatchObject([
      { timeMs: 100_000 },
    ])
  })

  test('a date that comes from timestamps can be corrected', () => {
    const csv = createRaceChronoCsv([
      [0, ''],
      [10, 1],
      [115, 2],
    ])

    expect(importIntoGarage(csv, { date: '2026-06-12' }).laps).toMatchObject([
      { date: '2026-06-12' },
    ])
  })

  test('a known track name selects the built-in track', () => {
    const garage = importIntoGarage(LAP_CSV.replaceAll('Club Nord', 'Calabogie'))

    expect(garage.laps[0]?.trackId).toMatch(/^builtin-/)
  })

  test('an unknown track name creates one custom track', () => {
    expect(importIntoGarage(LAP_CSV).customTracks).toMatchObject([{ name: 'Club Nord' }])
  })

  test('a record dated in the future is unselected', () => {
    expect(planImport('Date,Cost\n2052-03-14,5').serviceEntries).toMatchObject([
      { exclusionReason: 'futureDate' },
    ])
  })
})

describe('duplicates', () => {
  test('a corrected file, imported twice, ends with each row once', () => {
    let garage = importIntoGarage(createServiceCsv('2025-02-30'))
    garage = importIntoGarage(createServiceCsv('2025-03-10'), {}, garage)
    garage = importIntoGarage(createServiceCsv('2025-03-10'), {}, garage)

    expect(garage.serviceEntries.map((entry) => entry.odometerKm)).toEqual([80_000, 81_000, 84_000])
  })

  test('two equal laps are both imported, and only once', () => {
    expect(importIntoGarage(LAP_CSV, {}, importIntoGarage(LAP_CSV)).laps).toHaveLength(2)
  })

  test('a session that was filed under another track and date is not added again', () => {
    const text = '1:45.200\n1:47.000'
    const createChoices = (trackId: string, date: string) => ({
      date,
      trackTargets: new Map([['', { trackId }]]),
    })
    const garage = importIntoGarage(text, createChoices('first', '2026-06-13'))

    expect(importIntoGarage(text, createChoices('second', '2026-06-14'), garage).laps).toHaveLength(
      2,
    )
  })

  test('one equal time on another day is not a duplicate', () => {
    const garage = importIntoGarage(LAP_CSV.replace(/1:45.2$/, '1:47.0'))

    const plan = planImport('Date,Track,Time\n2026-07-01,Club Nord,1:45.2', {}, garage)

    expect(plan.laps[0]?.exclusionReason).toBeNull()
  })

  test('other answers do not make a second import add entries', () => {
    const csv = 'Date,Odometer,Description\n2025-03-14,50000,Water pump\n2025-03-15,50010,'
    const garage = importIntoGarage(csv, { distanceUnit: 'km', fallbackType: 'repair' })

    expect(importIntoGarage(csv, { distanceUnit: 'mi' }, garage).serviceEntries).toHaveLength(2)
  })

  test('an entry that was typed in with other notes is a duplicate', () => {
    const entry = createServiceEntry({ date: '2025-01-10', odometerKm: 80_000, costCents: 9000 })
    const garage = { ...EMPTY_GARAGE, serviceEntries: [entry] }

    const plan = planImport(createServiceCsv('2025-03-10'), {}, garage)

    expect(plan.serviceEntries.map((item) => item.exclusionReason)).toEqual([
      'duplicate',
      null,
      null,
    ])
  })

  test('different free jobs on one day are not duplicates', () => {
    const garage = importIntoGarage('Date,Description\n2025-03-14,Wipers')

    const plan = planImport('Date,Description\n2025-03-14,Cabin filter', {}, garage)

    expect(plan.serviceEntries[0]?.exclusionReason).toBeNull()
  })
})

describe('effects of imported entries', () => {
  const vehicle = createVehicle({ odometerKm: 80_000 })
  const importEntries = () => importIntoGarage(createServiceCsv('2026-06-10')).serviceEntries

  test('a newer row advances the odometer', () => {
    expect(getCurrentOdometerKm(vehicle, importEntries(), [])).toBe(84_000)
  })

  test('the oil reminder counts from the imported oil change', () => {
    const reminders = calculateReminders(vehicle, importEntries(), [], '2026-07-01')

    expect(reminders.find(({ type }) => type === 'oil')?.lastEntry.odometerKm).toBe(84_000)
  })
})

describe('undo', () => {
  const { laps, customTracks } = importIntoGarage(LAP_CSV)
  const listUndoTypes = (allLaps: typeof laps) =>
    listPastImports(allLaps, [])
      .flatMap((pastImport) => listUndoReferences(pastImport, allLaps, customTracks))
      .map(({ type }) => type)

  test('removes the laps and the track that the import created', () => {
    expect(listUndoTypes(laps)).toEqual(['lap', 'lap', 'track'])
  })

  test('keeps a created track that another lap uses', () => {
    const manualLap = createLap({ trackId: customTracks[0]?.id })

    expect(listUndoTypes([...laps, manualLap])).toEqual(['lap', 'lap'])
  })
})
