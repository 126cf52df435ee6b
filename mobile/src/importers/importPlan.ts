import type { CalendarDate } from '@/domain/calendarDate'
import { isInRange, MAX_LENGTHS, RANGES } from '@/domain/limits'
import type { Lap, ServiceEntry, ServiceType, Track, TrackConditions } from '@/domain/records'
import { findDuplicateTrack, findTrackByName } from '@/domain/tracks'
import { convertToMetric, type Units } from '@/domain/units'
import { findDuplicateEntries, findDuplicateLaps } from '@/importers/duplicates'
import { listDistinct } from '@/importers/text'
import type {
  DateOrder,
  ExclusionReason,
  ImportedLap,
  ImportedServiceEntry,
  ImportFormat,
  ParsedImport,
  RowError,
} from '@/importers/types'

/** These store instants, and the phone may not be in the track's time zone. */
const TIMESTAMP_FORMATS: ImportFormat[] = ['raceChrono', 'trackAddict']

export type AmbiguousField = 'vehicle' | 'dateOrder' | 'distanceUnit' | 'track' | 'date'

/** An existing track, or a custom track that the import creates. */
export type TrackTarget = { trackId: string } | { newTrackName: string }

export interface ImportChoices {
  /** '' selects the records that name no car. */
  vehicleName?: string
  dateOrder?: DateOrder
  distanceUnit?: Units['distance']
  /** Keyed by the track's name in the file, which is '' when it has none. */
  trackTargets?: ReadonlyMap<string, TrackTarget>
  date?: CalendarDate
  conditions?: TrackConditions
  fallbackType?: ServiceType
}

export interface ExistingRecords {
  laps: readonly Lap[]
  serviceEntries: readonly ServiceEntry[]
  customTracks: readonly Track[]
}

interface PlannedRecord {
  /** Identifies the record within the file. */
  index: number
  exclusionReason: ExclusionReason | null
  /** False when a value is outside the stored range. */
  isSelectable: boolean
}

export type PlannedLap = PlannedRecord & ImportedLap & { trackTarget: TrackTarget | null }
export type PlannedServiceEntry = PlannedRecord &
  ImportedServiceEntry & { odometerKm: number | null }

export interface ImportPlan {
  laps: PlannedLap[]
  serviceEntries: PlannedServiceEntry[]
  errors: RowError[]
  vehicleNames: string[]
  /** The questions that the file raises, answered or not. */
  questions: AmbiguousField[]
  /** The questions that must be answered before the import. */
  ambiguousFields: AmbiguousField[]
}

const resolveTrack = (
  trackName: string | null,
  choices: ImportChoices,
  customTracks: readonly Track[],
): TrackTarget | null => {
  const chosenTarget = choices.trackTargets?.get(trackName ?? '')
  if (chosenTarget || trackName === null) return chosenTarget ?? null
  const track =
    findDuplicateTrack(trackName, customTracks) ?? findTrackByName(trackName, customTracks)
  return track ? { trackId: track.id } : { newTrackName: trackName.slice(0, MAX_LENGTHS.trackName) }
}

const listTrueKeys = (flags: Record<AmbiguousField, boolean>): AmbiguousField[] =>
  (Object.keys(flags) as AmbiguousField[]).filter((field) => flags[field])

const applyExclusions = <Planned extends PlannedRecord & { date: CalendarDate | null }>(
  records: Planned[],
  duplicates: ReadonlySet<Planned>,
  today: CalendarDate,
): Planned[] =>
  records.map((record) => {
    if (duplicates.has(record)) return { ...record, exclusionReason: 'duplicate' }
    const dateReason = record.date !== null && record.date > today ? 'futureDate' : null
    const rangeReason = record.isSelectable ? null : 'outOfRange'
    return { ...record, exclusionReason: record.exclusionReason ?? rangeReason ?? dateReason }
  })

/** Applies the user's answers to a parsed file and compares it with the vehicle's records. */
export const createImportPlan = (
  { format, interpretations }: ParsedImport,
  choices: ImportChoices,
  existing: ExistingRecords,
  today: CalendarDate,
): ImportPlan => {
  const chosenInterpretation = interpretations.find((item) => item.dateOrder === choices.dateOrder)
  const content = chosenInterpretation ?? interpretations[0]
  const vehicleNames = listDistinct(
    [...content.laps, ...content.serviceEntries].map((record) => record.vehicleName ?? ''),
  )
  const isOfChosenVehicle = ({ vehicleName }: ImportedLap | ImportedServiceEntry) =>
    choices.vehicleName === undefined || choices.vehicleName === (vehicleName ?? '')

  const hasTimestamps = TIMESTAMP_FORMATS.includes(format)
  const trackTargets = new Map(
    listDistinct(content.laps.map((lap) => lap.trackName)).map((trackName) => [
      trackName,
      resolveTrack(trackName, choices, existing.customTracks),
    ]),
  )
  const laps = content.laps
    .map((lap, index) => ({
      ...lap,
      index,
      date: (hasTimestamps ? (choices.date ?? lap.date) : (lap.date ?? choices.date)) ?? null,
      trackTarget: trackTargets.get(lap.trackName) ?? null,
      isSelectable: isInRange(lap.timeMs, RANGES.lapTimeMs),
    }))
    .filter(isOfChosenVehicle)

  const serviceEntries = content.serviceEntries
    .map((entry, index) => {
      const unit = entry.odometerUnit ?? choices.distanceUnit
      const odometerKm =
        entry.odometerValue === null || !unit
          ? null
          : Math.round(convertToMetric(entry.odometerValue, unit))
      const isSelectable = isInRange(odometerKm ?? 0, RANGES.odometerKm)
      return { ...entry, index, odometerKm, isSelectable }
    })
    .filter(isOfChosenVehicle)

  const isQuestion = {
    vehicle: vehicleNames.length > 1,
    dateOrder: interpretations.length > 1,
    distanceUnit: serviceEntries.some((entry) => entry.odometerValue && !entry.odometerUnit),
    track: laps.length > 0,
    date: hasTimestamps || content.laps.some((lap) => isOfChosenVehicle(lap) && !lap.date),
  }
  return {
    laps: applyExclusions(laps, findDuplicateLaps(laps, existing.laps), today),
    serviceEntries: applyExclusions(
      serviceEntries,
      findDuplicateEntries(serviceEntries, existing.serviceEntries),
      today,
    ),
    errors: content.errors,
    vehicleNames,
    questions: listTrueKeys(isQuestion),
    ambiguousFields: listTrueKeys({
      vehicle: isQuestion.vehicle && choices.vehicleName === undefined,
      dateOrder: isQuestion.dateOrder && !chosenInterpretation,
      distanceUnit: isQuestion.distanceUnit && !choices.distanceUnit,
      track: laps.some((lap) => lap.trackTarget === null),
      date: laps.some((lap) => lap.date === null),
    }),
  }
}
