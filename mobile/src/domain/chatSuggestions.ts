import { getInstalledParts } from '@/domain/build'
import type { BuildPart, Lap } from '@/domain/records'
import { isReminderDue, type Reminder } from '@/domain/reminders'

const SUGGESTION_COUNT = 5

export type SuggestionKey =
  | 'firstMod'
  | 'nextStep'
  | 'brakesAfterTune'
  | 'serviceDue'
  | 'fasterLaps'
  | 'trackPressures'
  | 'firstTrackDay'
  | 'weakestSystem'
  | 'trackBudget'
  | 'weakPoints'
  | 'handling'

interface VehicleHistory {
  parts: readonly BuildPart[]
  laps: readonly Lap[]
  reminders: readonly Reminder[]
}

/** Returns the questions that suit the build, the most pertinent first. */
export const listSuggestionKeys = ({ parts, laps, reminders }: VehicleHistory): SuggestionKey[] => {
  const installedParts = getInstalledParts(parts)
  const isModified = installedParts.length > 0
  const hasAddedPower = installedParts.some((part) => part.powerDeltaKw > 0)
  const hasStockBrakes = installedParts.every((part) => part.system !== 'Braking')
  const hasLaps = laps.length > 0

  const candidates: [SuggestionKey, boolean][] = [
    [isModified ? 'nextStep' : 'firstMod', true],
    ['serviceDue', reminders.some(isReminderDue)],
    ['brakesAfterTune', hasAddedPower && hasStockBrakes],
    ['fasterLaps', hasLaps],
    [hasLaps ? 'trackPressures' : 'firstTrackDay', true],
    ['weakestSystem', isModified],
    ['trackBudget', true],
    ['weakPoints', true],
    ['handling', true],
  ]
  return candidates.flatMap(([key, applies]) => (applies ? [key] : [])).slice(0, SUGGESTION_COUNT)
}
