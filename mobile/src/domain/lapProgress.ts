import { findPartsInstalledBetween } from '@/domain/lapBuild'
import { groupLapsByDay } from '@/domain/lapStatistics'
import type { BuildPart, Lap } from '@/domain/records'

export interface ProgressPoint {
  /** The best lap of its day. */
  lap: Lap
  /** Difference from the previous point; null for the first one. */
  changeMs: number | null
  /** Parts installed since the previous point. */
  installedParts: BuildPart[]
}

const TICK_STEPS_SECONDS = [1, 2, 3, 5, 10, 15, 20, 30, 60, 120, 300]
const MAX_TICK_COUNT = 4

/** Returns one point per day with laps, oldest first. */
export const calculateLapProgress = (
  laps: readonly Lap[],
  parts: readonly BuildPart[],
): ProgressPoint[] =>
  groupLapsByDay(laps).map((day, index, days) => {
    const previousDay = days[index - 1]
    return {
      lap: day.bestLap,
      changeMs: previousDay ? day.bestLap.timeMs - previousDay.bestLap.timeMs : null,
      installedParts: previousDay
        ? findPartsInstalledBetween(previousDay.date, day.date, parts)
        : [],
    }
  })

const createTicks = (minimumMs: number, maximumMs: number, stepMs: number): number[] => {
  const firstIndex = Math.floor(minimumMs / stepMs)
  const lastIndex = Math.max(firstIndex + 1, Math.ceil(maximumMs / stepMs))
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * stepMs,
  )
}

/** Returns two to four ascending whole-second axis values, in milliseconds, that span the range. */
export const calculateTimeTicks = (minimumMs: number, maximumMs: number): number[] =>
  TICK_STEPS_SECONDS.map((stepSeconds) =>
    createTicks(minimumMs, maximumMs, stepSeconds * 1000),
  ).find((ticks) => ticks.length <= MAX_TICK_COUNT) ?? [minimumMs, maximumMs]
