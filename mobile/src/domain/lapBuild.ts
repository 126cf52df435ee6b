import { getInstalledParts, getInstallPeriods, getPartsInstalledOn } from '@/domain/build'
import type { CalendarDate } from '@/domain/calendarDate'
import { calculatePower, type PowerFigures } from '@/domain/power'
import type { BuildPart, Vehicle } from '@/domain/records'

export interface BuildComparison {
  /** The parts that were on the car on the date. */
  parts: BuildPart[]
  power: PowerFigures
  currentPower: PowerFigures
  partsAddedSince: BuildPart[]
  partsRemovedSince: BuildPart[]
}

const excludeParts = (parts: BuildPart[], excludedParts: BuildPart[]): BuildPart[] => {
  const excludedIds = new Set(excludedParts.map((part) => part.id))
  return parts.filter((part) => !excludedIds.has(part.id))
}

/** Compares the build on `date` with the current build. */
export const compareBuildSince = (
  date: CalendarDate,
  vehicle: Vehicle,
  allParts: readonly BuildPart[],
): BuildComparison => {
  const parts = getPartsInstalledOn(date, allParts)
  const currentParts = getInstalledParts(allParts)
  return {
    parts,
    power: calculatePower(vehicle, parts),
    currentPower: calculatePower(vehicle, currentParts),
    partsAddedSince: excludeParts(currentParts, parts),
    partsRemovedSince: excludeParts(parts, currentParts),
  }
}

/** Returns the parts installed after `previousDate` that were on the car on `date`. */
export const findPartsInstalledBetween = (
  previousDate: CalendarDate,
  date: CalendarDate,
  parts: readonly BuildPart[],
): BuildPart[] =>
  getPartsInstalledOn(
    date,
    parts.filter((part) =>
      getInstallPeriods(part).some(
        ({ installedAt }) => installedAt && installedAt > previousDate && installedAt <= date,
      ),
    ),
  )
