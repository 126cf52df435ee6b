import type { CalendarDate } from '@/domain/calendarDate'
import { calculateLapStatistics, findLatestLap } from '@/domain/lapStatistics'
import type { Lap } from '@/domain/records'

export type LapSetup = Pick<Lap, 'conditions' | 'airTempC' | 'tire' | 'pressuresKpa'>

/** A time under this fraction of the best lap is more likely a typing error than a record. */
const SUSPICIOUS_BEST_LAP_FRACTION = 0.8

/**
 * Returns the setup of the last lap logged on `date`. For the first lap of a day, only the tire
 * carries over from the latest earlier lap.
 */
export const getInitialLapSetup = (vehicleLaps: readonly Lap[], date: CalendarDate): LapSetup => {
  const previousLap = findLatestLap(vehicleLaps.filter((lap) => lap.date <= date))
  if (previousLap?.date !== date) {
    return { conditions: 'dry', airTempC: null, tire: previousLap?.tire ?? '', pressuresKpa: null }
  }
  const { conditions, airTempC, tire, pressuresKpa } = previousLap
  return { conditions, airTempC, tire, pressuresKpa }
}

export const findBestLap = (vehicleLaps: readonly Lap[], trackId: string | null): Lap | undefined =>
  calculateLapStatistics(vehicleLaps.filter((lap) => lap.trackId === trackId))?.bestLap

export const isSuspiciouslyFast = (timeMs: number, bestTimeMs: number): boolean =>
  timeMs < bestTimeMs * SUSPICIOUS_BEST_LAP_FRACTION
