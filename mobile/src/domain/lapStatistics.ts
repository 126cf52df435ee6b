import type { Lap } from '@/domain/records'
import { compareStrings } from '@/domain/text'

export interface LapStatistics {
  bestLap: Lap
  /** Mean of all laps, rounded to the millisecond. */
  averageMs: number
  lapCount: number
  lastDate: string
}

export interface TrackStatistics extends LapStatistics {
  trackId: string
}

export interface LapDay extends LapStatistics {
  date: string
  /** In the order in which they were logged. */
  laps: Lap[]
}

/** Orders laps from oldest to newest. The id makes the order identical on every device. */
export const compareLapsByDate = (first: Lap, second: Lap): number =>
  compareStrings(first.date, second.date) ||
  compareStrings(first.createdAt, second.createdAt) ||
  compareStrings(first.id, second.id)

/** Orders laps from fastest to slowest. Of two equal times, the earlier lap ranks first. */
export const compareLapsByTime = (first: Lap, second: Lap): number =>
  first.timeMs - second.timeMs || compareLapsByDate(first, second)

/** Returns null when `laps` is empty. */
export const calculateLapStatistics = (laps: readonly Lap[]): LapStatistics | null => {
  let bestLap = laps[0]
  if (!bestLap) return null
  let totalMs = 0
  let lastDate = bestLap.date
  for (const lap of laps) {
    totalMs += lap.timeMs
    if (compareLapsByTime(lap, bestLap) < 0) bestLap = lap
    if (lap.date > lastDate) lastDate = lap.date
  }
  return { bestLap, averageMs: Math.round(totalMs / laps.length), lapCount: laps.length, lastDate }
}

const groupLaps = (laps: readonly Lap[], field: 'trackId' | 'date'): [string, Lap[]][] => {
  const groups = new Map<string, Lap[]>()
  for (const lap of laps) {
    const group = groups.get(lap[field])
    if (group) group.push(lap)
    else groups.set(lap[field], [lap])
  }
  return [...groups]
}

/** Returns one vehicle's statistics per track, the most recently driven track first. */
export const calculateTrackStatistics = (laps: readonly Lap[]): TrackStatistics[] =>
  groupLaps(laps, 'trackId')
    .flatMap(([trackId, trackLaps]) => {
      const statistics = calculateLapStatistics(trackLaps)
      return statistics ? [{ ...statistics, trackId }] : []
    })
    .sort(
      (first, second) =>
        compareStrings(second.lastDate, first.lastDate) ||
        compareStrings(first.trackId, second.trackId),
    )

/** Groups the laps of one track by date, oldest first. */
export const groupLapsByDay = (laps: readonly Lap[]): LapDay[] =>
  groupLaps(laps, 'date')
    .sort(([firstDate], [secondDate]) => compareStrings(firstDate, secondDate))
    .flatMap(([date, dayLaps]) => {
      const statistics = calculateLapStatistics(dayLaps)
      return statistics ? [{ ...statistics, date, laps: dayLaps.sort(compareLapsByDate) }] : []
    })

export const findLatestLap = (laps: readonly Lap[]): Lap | undefined =>
  laps.reduce<Lap | undefined>(
    (latestLap, lap) => (latestLap && compareLapsByDate(latestLap, lap) > 0 ? latestLap : lap),
    undefined,
  )
