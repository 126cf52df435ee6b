import fc from 'fast-check'
import Papa from 'papaparse'

import { BUILT_IN_TRACKS } from '@/domain/builtInTracks'
import { toCalendarDate } from '@/domain/calendarDate'
import { RANGES } from '@/domain/limits'
import { type Lap, SERVICE_TYPES, type ServiceEntry, TRACK_CONDITIONS } from '@/domain/records'
import { type Locale, LOCALES } from '@/domain/settings'
import { createCsv, type CsvKind } from '@/exporters/csvExport'
import type { VehicleHistory } from '@/exporters/types'
import { createHistory, createLocalization } from '@test/exportFixtures'
import { EMPTY_GARAGE, importIntoGarage, planImport } from '@test/importIntoGarage'
import { createBuildPart, createLap, createServiceEntry } from '@test/recordFactories'

const exportCsv = (kind: CsvKind, history: Partial<VehicleHistory>, locale: Locale = 'en') =>
  createCsv(kind, createHistory(history), createLocalization(locale, 'imperial'))

const getContent = (record: Lap | ServiceEntry) => {
  const { id, importId, createdAt, updatedAt, ...content } = record
  return content
}

const arbitraryText = fc
  .array(
    fc.oneof(
      fc.constantFrom('=', '+', '-', '@', "'", '"', ',', ';', '\t', '\n', ' ', 'é', '🏁'),
      fc.constantFrom('Total', 'n/a', '## Costs', '##Service', 'fuel', 'a_b', ', "'),
      fc.string({ maxLength: 3 }),
    ),
    { maxLength: 8 },
  )
  .map((parts) => parts.join('').trim())

const arbitraryDate = fc
  .date({ min: new Date(1990, 0), max: new Date(2026, 11), noInvalidDate: true })
  .map(toCalendarDate)

const createArbitraryNumber = ({ minimum, maximum } = RANGES.airTempC) =>
  fc.double({ min: minimum, max: maximum, noNaN: true }).map((value) => value || 0)

describe.each(LOCALES)('round trip in %s', (locale) => {
  test('a note with an accent, a comma, a quote and a line break is unchanged', () => {
    const entry = createServiceEntry({ notes: 'Été, "OEM"\nfiltre', costCents: 48_995 })

    const garage = importIntoGarage(
      exportCsv('serviceEntries', { serviceEntries: [entry] }, locale),
    )

    expect(garage.serviceEntries.map(getContent)).toEqual([getContent(entry)])
  })

  test('any service entry is unchanged', () => {
    const arbitraryEntry = fc.record({
      type: fc.constantFrom(...SERVICE_TYPES),
      date: arbitraryDate,
      odometerKm: fc.option(fc.integer({ min: 1, max: RANGES.odometerKm.maximum })),
      costCents: fc.option(fc.nat(RANGES.moneyCents.maximum)),
      shop: arbitraryText,
      notes: arbitraryText,
    })

    fc.assert(
      fc.property(arbitraryEntry, (fields) => {
        const serviceEntries = [createServiceEntry(fields)]

        const garage = importIntoGarage(exportCsv('serviceEntries', { serviceEntries }, locale))

        expect(garage.serviceEntries.map(getContent)).toEqual(serviceEntries.map(getContent))
      }),
      { numRuns: 300 },
    )
  })

  test('any lap is unchanged', () => {
    const arbitraryLap = fc.record({
      trackId: fc.constantFrom(...BUILT_IN_TRACKS.map((track) => track.id)),
      date: arbitraryDate,
      timeMs: fc.integer({ min: RANGES.lapTimeMs.minimum, max: RANGES.lapTimeMs.maximum }),
      conditions: fc.constantFrom(...TRACK_CONDITIONS),
      airTempC: fc.option(createArbitraryNumber(RANGES.airTempC)),
      tire: arbitraryText,
      pressuresKpa: fc.option(
        fc.array(createArbitraryNumber(RANGES.pressureKpa), { minLength: 4, maxLength: 4 }),
      ),
      notes: arbitraryText,
    })

    fc.assert(
      fc.property(arbitraryLap, (fields) => {
        const laps = [createLap(fields)]

        const garage = importIntoGarage(exportCsv('laps', { laps }, locale))

        expect(garage.laps.map(getContent)).toEqual(laps.map(getContent))
      }),
    )
  })
})

test('an export holds only duplicates of the garage that it came from', () => {
  const serviceEntries = [createServiceEntry(), createServiceEntry({ notes: 'Filter' })]
  const csv = exportCsv('serviceEntries', { serviceEntries })

  const garage = importIntoGarage(csv, {}, { ...EMPTY_GARAGE, serviceEntries })

  expect(garage.serviceEntries).toEqual(serviceEntries)
})

test('text never becomes a formula, and a negative number stays a number', () => {
  const part = createBuildPart({ name: '=HYPERLINK("x")', notes: ' @SUM(A1)', powerDeltaKw: -2.5 })

  const [row] = Papa.parse(exportCsv('parts', { parts: [part] }), { header: true }).data

  expect(row).toMatchObject({ Part: `'=HYPERLINK("x")`, Notes: "' @SUM(A1)", 'Power (kW)': '-2.5' })
})

test('a French export has the separators of French Excel', () => {
  const serviceEntries = [createServiceEntry({ costCents: 48_995 })]

  expect(exportCsv('serviceEntries', { serviceEntries }, 'fr')).toContain(';"489,95";')
})

test.each(LOCALES)('the parts export in %s is not imported as a service history', (locale) => {
  const parts = [createBuildPart({ priceCents: 8995, installedAt: '2026-05-01' })]

  expect(() => planImport(exportCsv('parts', { parts }, locale))).toThrow(
    expect.objectContaining({ code: 'unrecognizedFormat' }),
  )
})
