import { compareLapsByTime, groupLapsByDay, type LapDay } from '@/domain/lapStatistics'
import type { Lap, TrackConditions } from '@/domain/records'
import { compareStrings } from '@/domain/text'

export type LapOrder = 'fastest' | 'byDay'

/** A null field matches every lap. */
export interface LapFilter {
  conditions: TrackConditions | null
  tire: string | null
}

export interface LapRow {
  kind: 'lap'
  key: string
  lap: Lap
  /** Rank by time, or sequence number within the day. Starts at 1. */
  position: number
  isLastInGroup: boolean
}

export type LapListItem = LapRow | { kind: 'day'; key: string; day: LapDay }

const normalizeTire = (tire: string): string => tire.trim().toLowerCase()

export const filterLaps = (laps: readonly Lap[], { conditions, tire }: LapFilter): Lap[] =>
  laps.filter(
    (lap) =>
      (conditions === null || lap.conditions === conditions) &&
      (tire === null || normalizeTire(lap.tire) === normalizeTire(tire)),
  )

/** Returns the distinct tires, ignoring case, the most recently used first. */
export const listTires = (laps: readonly Lap[]): string[] => {
  const latestLaps = new Map<string, Lap>()
  for (const lap of laps) {
    const key = normalizeTire(lap.tire)
    if (key && lap.date > (latestLaps.get(key)?.date ?? '')) latestLaps.set(key, lap)
  }
  return [...latestLaps.values()]
    .sort((first, second) => compareStrings(second.date, first.date))
    .map((lap) => lap.tire)
}

const createLapRows = (laps: readonly Lap[]): LapRow[] =>
  laps.map((lap, index) => ({
    kind: 'lap',
    key: lap.id,
    lap,
    position: index + 1,
    isLastInGroup: index === laps.length - 1,
  }))

/** Flattens laps into list items. `byDay` puts the newest day first, each under a header item. */
export const createLapListItems = (laps: readonly Lap[], order: LapOrder): LapListItem[] =>
  order === 'fastest'
    ? createLapRows([...laps].sort(compareLapsByTime))
    : groupLapsByDay(laps)
        .reverse()
        .flatMap((day): LapListItem[] => [
          { kind: 'day', key: day.date, day },
          ...createLapRows(day.laps),
        ])
