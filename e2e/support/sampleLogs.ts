import type { Lap, ServiceEntry } from '@/domain/records'
import type { TypedDraft } from '@/store/recordTypes'
import { createLap, createServiceEntry } from '@test/recordFactories'

const TREMBLANT_DAYS: [date: string, bestTimeMs: number, fields?: Partial<Lap>][] = [
  ['2026-05-10', 117_610],
  ['2026-05-30', 116_720],
  ['2026-06-20', 117_030],
  ['2026-07-11', 114_780],
  ['2026-08-08', 114_115],
  ['2026-08-22', 114_430, { conditions: 'damp' }],
  ['2026-09-19', 112_340, { tire: 'Pilot Sport Cup 2', notes: 'Later on the brakes into turn 8.' }],
]

const laps = [
  ...TREMBLANT_DAYS.flatMap(([date, bestTimeMs, fields]) =>
    [2870, 531, 0, 1062].map((gapMs, index) =>
      createLap({
        trackId: 'builtin-mont-tremblant',
        date,
        createdAt: `${date}T1${index}:00:00.000Z`,
        timeMs: bestTimeMs + gapMs,
        airTempC: 21,
        tire: 'Pilot Sport 4S',
        pressuresKpa: [241, 241, 228, 228],
        ...fields,
      }),
    ),
  ),
  ...[97_420, 98_015, 99_300].map((timeMs) =>
    createLap({ trackId: 'builtin-mosport', date: '2026-07-25', timeMs }),
  ),
  createLap({ trackId: 'builtin-calabogie', date: '2026-06-06', timeMs: 148_905 }),
]

const SERVICE_ENTRIES: Partial<ServiceEntry>[] = [
  {
    type: 'tires',
    date: '2026-11-07',
    odometerKm: 56_520,
    costCents: 148_000,
    shop: 'Pneus Laval',
  },
  {
    type: 'brakes',
    date: '2026-08-03',
    odometerKm: 53_590,
    costCents: 86_450,
    attachmentUri: 'a.pdf',
  },
  { type: 'inspection', date: '2026-05-20', odometerKm: 50_500, costCents: 18_900 },
  { type: 'oil', date: '2026-05-02', odometerKm: 49_644, costCents: 17_885, shop: 'Atelier Nord' },
  { type: 'repair', date: '2025-10-14', costCents: 112_075, notes: 'Water pump and thermostat' },
]

/** A season of laps and a service history for the Golf R of the sample garage. */
export const SAMPLE_LOGS: TypedDraft[] = [
  ...laps.map((record) => ({ type: 'lap' as const, record })),
  ...SERVICE_ENTRIES.map((fields) => ({
    type: 'serviceEntry' as const,
    record: createServiceEntry(fields),
  })),
]
