import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'

import { getInstallPeriods } from '@/domain/build'
import { toCalendarDate, toLocalDate, type CalendarDate } from '@/domain/calendarDate'
import type { BuildPart, ServiceEntry, Vehicle } from '@/domain/records'
import { compareStrings } from '@/domain/text'

export interface OdometerReading {
  date: CalendarDate
  odometerKm: number
}

export interface OdometerInconsistency {
  kind: 'belowPrevious' | 'aboveNext' | 'implausibleIncrease'
  /** The reading that the candidate contradicts. */
  reference: OdometerReading
}

type VehicleOdometer = Pick<Vehicle, 'odometerKm' | 'createdAt'>

const PLAUSIBLE_BASE_INCREASE_KM = 10_000
const PLAUSIBLE_DAILY_INCREASE_KM = 200

/** Returns the dated readings of entries, installs and removals, oldest first. 0 means unknown. */
export const listOdometerReadings = (
  serviceEntries: readonly ServiceEntry[],
  parts: readonly BuildPart[],
): OdometerReading[] =>
  [
    ...serviceEntries,
    ...parts.flatMap(getInstallPeriods).flatMap((period) => [
      { date: period.installedAt, odometerKm: period.installedOdoKm },
      { date: period.removedAt, odometerKm: period.removedOdoKm },
    ]),
  ]
    .flatMap(({ date, odometerKm }) => (date && odometerKm ? [{ date, odometerKm }] : []))
    .sort(
      (first, second) =>
        compareStrings(first.date, second.date) || first.odometerKm - second.odometerKm,
    )

/**
 * Returns the higher of the vehicle's own reading and its latest dated reading, or 0 when neither
 * is known. The value is never stored, so correcting an entry corrects it everywhere.
 */
export const getCurrentOdometerKm = (
  vehicle: Pick<Vehicle, 'odometerKm'>,
  serviceEntries: readonly ServiceEntry[],
  parts: readonly BuildPart[],
): number =>
  Math.max(vehicle.odometerKm, listOdometerReadings(serviceEntries, parts).at(-1)?.odometerKm ?? 0)

const isPlausibleIncrease = (baseline: OdometerReading, candidate: OdometerReading): boolean => {
  const dayCount = differenceInCalendarDays(toLocalDate(candidate.date), toLocalDate(baseline.date))
  const maxIncreaseKm =
    PLAUSIBLE_BASE_INCREASE_KM + Math.max(0, dayCount) * PLAUSIBLE_DAILY_INCREASE_KM
  return candidate.odometerKm - baseline.odometerKm <= maxIncreaseKm
}

/**
 * Compares `candidate` with its neighbors by date; a reading of the same date counts as previous.
 * `readings` comes from `listOdometerReadings` and excludes the record being edited. The vehicle's
 * own reading has no exact date, so it only bounds the increase.
 */
export const findOdometerInconsistency = (
  candidate: OdometerReading,
  readings: readonly OdometerReading[],
  vehicle: VehicleOdometer,
): OdometerInconsistency | null => {
  if (candidate.odometerKm === 0) return null
  const previous = readings.filter((reading) => reading.date <= candidate.date).at(-1)
  const next = readings.find((reading) => reading.date > candidate.date)

  if (previous && candidate.odometerKm < previous.odometerKm) {
    return { kind: 'belowPrevious', reference: previous }
  }
  if (next) {
    return candidate.odometerKm > next.odometerKm ? { kind: 'aboveNext', reference: next } : null
  }

  const baseline =
    vehicle.odometerKm > (previous?.odometerKm ?? 0)
      ? { date: toCalendarDate(new Date(vehicle.createdAt)), odometerKm: vehicle.odometerKm }
      : previous
  return baseline && !isPlausibleIncrease(baseline, candidate)
    ? { kind: 'implausibleIncrease', reference: baseline }
    : null
}
