import type { ServiceEntry, Vehicle } from '@/domain/records'
import { calculateReminders } from '@/domain/reminders'
import { createServiceEntry, createVehicle } from '@test/recordFactories'

const oilChange = createServiceEntry({ type: 'oil', date: '2026-05-01', odometerKm: 80_000 })

const getReminders = (
  today: string,
  vehicleFields: Partial<Vehicle> = {},
  entries: ServiceEntry[] = [oilChange],
) => calculateReminders(createVehicle(vehicleFields), entries, [], today)

test('a type that was never logged has no reminder', () => {
  expect(getReminders('2026-06-01', { odometerKm: 200_000 }, [])).toEqual([])
})

test('oil is due soon within 1,000 km of its interval', () => {
  expect(getReminders('2026-08-01', { odometerKm: 87_400 })).toMatchObject([
    { type: 'oil', status: 'dueSoon', limitedBy: 'distance', remainingKm: 600 },
  ])
})

test('the default oil interval is 5,000 mi when distances are in miles', () => {
  const vehicle = createVehicle({ odometerKm: 80_000 })

  expect(calculateReminders(vehicle, [oilChange], [], '2026-05-01', 'mi')).toMatchObject([
    { remainingKm: 8047 },
  ])
})

test('oil is overdue past its distance', () => {
  expect(getReminders('2026-08-01', { odometerKm: 88_500 })).toMatchObject([
    { status: 'overdue', remainingKm: -500 },
  ])
})

test('oil is overdue after 12 months on a parked car', () => {
  expect(getReminders('2027-05-03')).toMatchObject([
    { status: 'overdue', limitedBy: 'time', remainingDays: -2, dueDate: '2027-05-01' },
  ])
})

test('the reading of another service type advances the reminder', () => {
  const repair = createServiceEntry({ type: 'repair', date: '2026-07-01', odometerKm: 87_500 })

  expect(getReminders('2026-08-01', {}, [oilChange, repair])).toMatchObject([{ remainingKm: 500 }])
})

test('a newer entry of the same type restarts the interval', () => {
  const nextOilChange = createServiceEntry({ type: 'oil', date: '2027-05-02', odometerKm: 89_000 })

  expect(getReminders('2027-05-03', {}, [oilChange, nextOilChange])).toMatchObject([
    { status: 'upcoming', lastEntry: nextOilChange },
  ])
})

test('an entry without an odometer reading is tracked by time only', () => {
  const entries = [{ ...oilChange, odometerKm: null }]

  expect(getReminders('2026-06-01', { odometerKm: 200_000 }, entries)).toMatchObject([
    { status: 'upcoming', limitedBy: 'time' },
  ])
})

test('the vehicle interval replaces the default', () => {
  const serviceIntervals = { oil: { distanceKm: 5000, months: null } }

  expect(getReminders('2030-01-01', { odometerKm: 81_000, serviceIntervals })).toMatchObject([
    { status: 'upcoming', remainingKm: 4000 },
  ])
})

test('an interval without limits disables the reminder', () => {
  const serviceIntervals = { oil: { distanceKm: null, months: null } }

  expect(getReminders('2030-01-01', { serviceIntervals })).toEqual([])
})

test('a one-month interval is not due on the day of the service', () => {
  const serviceIntervals = { oil: { distanceKm: null, months: 1 } }

  expect(getReminders('2026-05-02', { serviceIntervals })).toMatchObject([{ status: 'upcoming' }])
})

test('the most urgent reminder is first', () => {
  const inspection = createServiceEntry({ type: 'inspection', date: '2025-01-01' })

  expect(getReminders('2026-06-01', {}, [oilChange, inspection])).toMatchObject([
    { type: 'inspection' },
    { type: 'oil' },
  ])
})

test('of two overdue reminders, the one further past its interval is first', () => {
  const inspection = createServiceEntry({ type: 'inspection', date: '2024-01-01' })

  expect(getReminders('2027-06-01', {}, [oilChange, inspection])).toMatchObject([
    { type: 'inspection', status: 'overdue' },
    { type: 'oil', status: 'overdue' },
  ])
})
