import { type CalendarDate, toCalendarDate } from '@/domain/calendarDate'
import { convertToMetric } from '@/domain/units'
import { normalizeText } from '@/importers/text'
import type { ImportedLap } from '@/importers/types'

export const KMH_PER_METRE_PER_SECOND = 3.6

const SLOW_LAP_FACTOR = 2.5
const STATIONARY_SPEED_KMH = 5
const LONG_STOP_SECONDS = 20
const EARLIEST_UNIX_SECONDS = Date.UTC(2000, 0) / 1000
const LATEST_UNIX_SECONDS = Date.UTC(2100, 0) / 1000

export interface StopDetector {
  /** Ignores a sample whose time or speed is NaN. */
  addSample: (seconds: number, speedKmh: number) => void
  /** Tells whether the car stood still for LONG_STOP_SECONDS or more within the interval. */
  hasLongStop: (startSeconds: number, endSeconds: number) => boolean
}

export const createStopDetector = (): StopDetector => {
  const longStops: { start: number; end: number }[] = []
  let currentStop: { start: number; end: number } | null = null

  return {
    addSample: (seconds, speedKmh) => {
      if (Number.isNaN(seconds) || Number.isNaN(speedKmh)) return
      if (speedKmh >= STATIONARY_SPEED_KMH) {
        currentStop = null
        return
      }
      currentStop ??= { start: seconds, end: seconds }
      currentStop.end = seconds
      if (seconds - currentStop.start >= LONG_STOP_SECONDS && longStops.at(-1) !== currentStop) {
        longStops.push(currentStop)
      }
    },
    hasLongStop: (startSeconds, endSeconds) =>
      longStops.some(
        ({ start, end }) =>
          Math.min(end, endSeconds) - Math.max(start, startSeconds) >= LONG_STOP_SECONDS,
      ),
  }
}

/** Returns the factor that converts the speed unit named in `label` to km/h. */
export const getSpeedFactor = (label: string): number => {
  const words = normalizeText(label)
  if (/\bmph\b/.test(words)) return convertToMetric(1, 'mi')
  return /\bm s\b/.test(words) ? KMH_PER_METRE_PER_SECOND : 1
}

/** Returns the day in the phone's time zone, or null when `seconds` is not a Unix time. */
export const getLocalDate = (seconds: number): CalendarDate | null =>
  seconds >= EARLIEST_UNIX_SECONDS && seconds < LATEST_UNIX_SECONDS
    ? toCalendarDate(new Date(seconds * 1000))
    : null

export const convertToMs = (seconds: number): number => Math.round(seconds * 1000)

/** Returns the index of the first cell whose normalized text matches `pattern`, or -1. */
export const findChannel = (cells: readonly string[], pattern: RegExp): number =>
  cells.findIndex((cell) => pattern.test(normalizeText(cell)))

/**
 * Excludes the laps of one session that are far slower than the rest, as when the timer misses the
 * line. The reference is the second fastest lap, so one falsely short lap excludes nothing.
 */
export const excludeSlowLaps = (laps: ImportedLap[]): ImportedLap[] => {
  const [, referenceMs = Infinity] = laps
    .filter((lap) => lap.exclusionReason === null)
    .map((lap) => lap.timeMs)
    .sort((first, second) => first - second)
  return laps.map((lap) =>
    lap.exclusionReason === null && lap.timeMs > referenceMs * SLOW_LAP_FACTOR
      ? { ...lap, exclusionReason: 'slowLap' }
      : lap,
  )
}
