import {
  findOdometerInconsistency,
  getCurrentOdometerKm,
  listOdometerReadings,
} from '@/domain/odometer'
import { createBuildPart, createServiceEntry, createVehicle } from '@test/recordFactories'

const vehicle = createVehicle({ odometerKm: 80_000 })
const mayEntry = createServiceEntry({ date: '2026-05-01', odometerKm: 84_000 })

const checkReading = (date: string, odometerKm: number, entries = [mayEntry]) =>
  findOdometerInconsistency({ date, odometerKm }, listOdometerReadings(entries, []), vehicle)

describe('current odometer', () => {
  test('is the vehicle reading when no entry has one', () => {
    expect(getCurrentOdometerKm(vehicle, [createServiceEntry()], [])).toBe(80_000)
  })

  test('follows a newer entry', () => {
    expect(getCurrentOdometerKm(vehicle, [mayEntry], [])).toBe(84_000)
  })

  test('is unchanged by an older invoice', () => {
    const oldInvoice = createServiceEntry({ date: '2023-04-10', odometerKm: 41_000 })

    expect(getCurrentOdometerKm(vehicle, [mayEntry, oldInvoice], [])).toBe(84_000)
  })

  test('follows a part install', () => {
    const part = createBuildPart({
      state: 'installed',
      installedAt: '2026-06-01',
      installedOdoKm: 85_000,
    })

    expect(getCurrentOdometerKm(vehicle, [mayEntry], [part])).toBe(85_000)
  })

  test('ignores a too-high reading that a later entry contradicts', () => {
    const typo = createServiceEntry({ date: '2026-04-01', odometerKm: 830_000 })

    expect(getCurrentOdometerKm(vehicle, [typo, mayEntry], [])).toBe(84_000)
  })
})

describe('neighbor check', () => {
  test('accepts an older invoice with a lower reading', () => {
    expect(checkReading('2023-04-10', 41_000)).toBeNull()
  })

  test('accepts a newer entry with a higher reading', () => {
    expect(checkReading('2026-06-01', 84_500)).toBeNull()
  })

  test.each(['2026-05-01', '2026-06-01'])('reports a lower reading dated %s', (date) => {
    expect(checkReading(date, 83_000)).toEqual({
      kind: 'belowPrevious',
      reference: { date: '2026-05-01', odometerKm: 84_000 },
    })
  })

  test('reports an older invoice with a higher reading', () => {
    expect(checkReading('2023-04-10', 91_000)?.kind).toBe('aboveNext')
  })

  test('reports an increase from 84,000 to 845,000 km', () => {
    expect(checkReading('2026-06-01', 845_000)?.kind).toBe('implausibleIncrease')
  })

  test('bounds the first entry by the vehicle reading', () => {
    expect(checkReading('2026-06-01', 845_000, [])?.reference.odometerKm).toBe(80_000)
  })

  test('accepts a first entry below the undated vehicle reading', () => {
    expect(checkReading('2026-06-01', 70_000, [])).toBeNull()
  })
})
