import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'

import { toCalendarDate, toLocalDate, type CalendarDate } from '@/domain/calendarDate'
import type { NumberRange } from '@/domain/limits'
import { getCurrentOdometerKm } from '@/domain/odometer'
import {
  SERVICE_TYPES,
  type BuildPart,
  type ServiceEntry,
  type ServiceInterval,
  type ServiceType,
  type Vehicle,
} from '@/domain/records'
import { sortServiceEntries } from '@/domain/serviceHistory'
import { convertToMetric, type Units } from '@/domain/units'

export type ReminderStatus = 'overdue' | 'dueSoon' | 'upcoming'

interface LimitProgress {
  status: ReminderStatus
  /** Consumed fraction of the interval, above 1 when overdue. */
  progress: number
}

/** The remaining amount is negative once the limit has passed. */
type ReminderLimit = LimitProgress &
  (
    | { limitedBy: 'distance'; remainingKm: number }
    | { limitedBy: 'time'; remainingDays: number; dueDate: CalendarDate }
  )

export type Reminder = ReminderLimit & { type: ServiceType; lastEntry: ServiceEntry }

type ServiceIntervals = Record<ServiceType, ServiceInterval>
type DistanceUnit = Units['distance']

/** The default distances are round numbers in `distanceUnit`. A null limit is not tracked. */
export const getDefaultServiceIntervals = (distanceUnit: DistanceUnit): ServiceIntervals => {
  const toKm = (distances: Record<DistanceUnit, number>) =>
    Math.round(convertToMetric(distances[distanceUnit], distanceUnit))
  return {
    oil: { distanceKm: toKm({ km: 8000, mi: 5000 }), months: 12 },
    brakes: { distanceKm: toKm({ km: 30_000, mi: 20_000 }), months: 24 },
    tires: { distanceKm: toKm({ km: 10_000, mi: 6000 }), months: 12 },
    inspection: { distanceKm: null, months: 12 },
    repair: { distanceKm: null, months: null },
    other: { distanceKm: null, months: null },
  }
}

export const INTERVAL_RANGES = {
  distanceKm: { minimum: 100, maximum: 500_000 },
  months: { minimum: 1, maximum: 120 },
} satisfies Record<keyof ServiceInterval, NumberRange>

const DUE_SOON_KM = 1000
const DUE_SOON_DAYS = 30
/** Keeps a short interval from being due soon on the day of the service. */
const DUE_SOON_MAX_FRACTION = 0.25
const STATUS_ORDER: ReminderStatus[] = ['overdue', 'dueSoon', 'upcoming']

/** Returns the intervals that differ from their defaults, as `Vehicle.serviceIntervals` holds them. */
export const getIntervalOverrides = (
  intervals: ServiceIntervals,
  defaultIntervals: ServiceIntervals,
): Vehicle['serviceIntervals'] =>
  Object.fromEntries(
    SERVICE_TYPES.filter((type) => {
      const { distanceKm, months } = defaultIntervals[type]
      return intervals[type].distanceKm !== distanceKm || intervals[type].months !== months
    }).map((type) => [type, intervals[type]]),
  )

const calculateProgress = (remaining: number, total: number, dueSoon: number): LimitProgress => {
  const progress = 1 - remaining / total
  if (remaining < 0) return { status: 'overdue', progress }
  const isDueSoon = remaining <= Math.min(dueSoon, total * DUE_SOON_MAX_FRACTION)
  return { status: isDueSoon ? 'dueSoon' : 'upcoming', progress }
}

const compareByUrgency = (first: LimitProgress, second: LimitProgress): number =>
  STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
  second.progress - first.progress

const listLimits = (
  { distanceKm, months }: ServiceInterval,
  lastEntry: ServiceEntry,
  currentOdometerKm: number,
  today: CalendarDate,
): ReminderLimit[] => {
  const limits: ReminderLimit[] = []
  if (distanceKm && lastEntry.odometerKm) {
    const remainingKm = distanceKm - Math.max(0, currentOdometerKm - lastEntry.odometerKm)
    limits.push({
      limitedBy: 'distance',
      remainingKm,
      ...calculateProgress(remainingKm, distanceKm, DUE_SOON_KM),
    })
  }
  if (months) {
    const startDate = toLocalDate(lastEntry.date)
    const dueDate = addMonths(startDate, months)
    const remainingDays = differenceInCalendarDays(dueDate, toLocalDate(today))
    const totalDays = differenceInCalendarDays(dueDate, startDate)
    limits.push({
      limitedBy: 'time',
      remainingDays,
      dueDate: toCalendarDate(dueDate),
      ...calculateProgress(remainingDays, totalDays, DUE_SOON_DAYS),
    })
  }
  return limits
}

/**
 * Returns one reminder per service type that has an interval and a logged entry, the most urgent
 * first. Each reminder reports the more urgent of its distance and time limits.
 */
export const calculateReminders = (
  vehicle: Pick<Vehicle, 'odometerKm' | 'serviceIntervals'>,
  serviceEntries: readonly ServiceEntry[],
  parts: readonly BuildPart[],
  today: CalendarDate,
  distanceUnit: DistanceUnit = 'km',
): Reminder[] => {
  const defaultIntervals = getDefaultServiceIntervals(distanceUnit)
  const currentOdometerKm = getCurrentOdometerKm(vehicle, serviceEntries, parts)
  const sortedEntries = sortServiceEntries(serviceEntries)

  return SERVICE_TYPES.flatMap((type) => {
    const lastEntry = sortedEntries.find((entry) => entry.type === type)
    if (!lastEntry) return []
    const interval = vehicle.serviceIntervals[type] ?? defaultIntervals[type]
    const [limit] = listLimits(interval, lastEntry, currentOdometerKm, today).sort(compareByUrgency)
    return limit ? [{ ...limit, type, lastEntry }] : []
  }).sort(compareByUrgency)
}

export const isReminderDue = (reminder: Reminder): boolean => reminder.status !== 'upcoming'
