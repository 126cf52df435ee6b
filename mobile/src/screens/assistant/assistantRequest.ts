import { sortPartsByRecency } from '@/domain/build'
import type { CalendarDate } from '@/domain/calendarDate'
import type { ChatMessage } from '@/domain/chat'
import type { Formatter } from '@/domain/formatter'
import { calculateTrackStatistics, groupLapsByDay } from '@/domain/lapStatistics'
import { getCurrentOdometerKm } from '@/domain/odometer'
import {
  type BuildPart,
  type Lap,
  type ServiceEntry,
  type Track,
  TRACK_CONDITIONS,
  type Vehicle,
} from '@/domain/records'
import { calculateReminders, type Reminder } from '@/domain/reminders'
import { findTrackById, isBuiltInTrack } from '@/domain/tracks'
import type { AssistantRequest } from '@/services/assistantService'

// The server's limits.
const MAX_PART_COUNT = 500
const MAX_TRACK_COUNT = 100
const MAX_TRACK_DAY_COUNT = 1000
const MAX_PREVIOUS_EXCHANGE_COUNT = 5

export interface AssistantContext extends Pick<Formatter, 'locale' | 'units'> {
  vehicle: Vehicle
  parts: readonly BuildPart[]
  laps: readonly Lap[]
  customTracks: readonly Track[]
  serviceEntries: readonly ServiceEntry[]
  /** Oldest first. */
  messages: readonly ChatMessage[]
  today: CalendarDate
}

const summarizeLaps = ({ laps, customTracks }: AssistantContext) => {
  const tracks = calculateTrackStatistics(laps)
    .flatMap((statistics) => {
      const track = findTrackById(statistics.trackId, customTracks)
      return track ? [{ ...statistics, track }] : []
    })
    .slice(0, MAX_TRACK_COUNT)

  const trackDays = tracks.flatMap(({ track }) => {
    const trackLaps = laps.filter((lap) => lap.trackId === track.id)
    return TRACK_CONDITIONS.flatMap((conditions) =>
      groupLapsByDay(trackLaps.filter((lap) => lap.conditions === conditions)).map((day) => ({
        trackName: track.name,
        date: day.date,
        conditions,
        bestLapMs: day.bestLap.timeMs,
        lapCount: day.lapCount,
      })),
    )
  })

  return {
    trackSummaries: tracks.map(({ track, bestLap, averageMs, lapCount }) => ({
      trackName: track.name,
      trackAliases: isBuiltInTrack(track) ? track.aliases : [],
      bestLap: {
        timeMs: bestLap.timeMs,
        date: bestLap.date,
        conditions: bestLap.conditions,
        tire: bestLap.tire,
        pressuresKpa: bestLap.pressuresKpa,
      },
      averageLapMs: averageMs,
      lapCount,
    })),
    trackDays: trackDays
      .sort((first, second) => Date.parse(second.date) - Date.parse(first.date))
      .slice(0, MAX_TRACK_DAY_COUNT),
  }
}

const summarizeReminder = (reminder: Reminder) => ({
  type: reminder.type,
  isOverdue: reminder.status === 'overdue',
  remainingKm: reminder.limitedBy === 'distance' ? reminder.remainingKm : null,
  dueDate: reminder.limitedBy === 'time' ? reminder.dueDate : null,
  lastDate: reminder.lastEntry.date,
  lastOdometerKm: reminder.lastEntry.odometerKm,
})

const listPreviousExchanges = (messages: readonly ChatMessage[]) =>
  messages
    .flatMap((message, index) => {
      const partIds = messages[index + 1]?.parts.map((part) => part.id) ?? []
      return message.role === 'user' ? [{ question: message.text, partIds }] : []
    })
    .slice(-MAX_PREVIOUS_EXCHANGE_COUNT)

/** Leaves out what no answer needs: the VIN, notes, shops and files. */
export const createAssistantRequest = (
  text: string,
  context: AssistantContext,
): AssistantRequest => {
  const { vehicle, parts, serviceEntries } = context
  const { year, make, model, trim, fitmentKey, stockPowerKw, stockTorqueNm } = vehicle
  const odometerKm = getCurrentOdometerKm(vehicle, serviceEntries, parts)

  return {
    text,
    locale: context.locale,
    displayUnits: context.units,
    vehicle: { year, make, model, trim, fitmentKey, stockPowerKw, stockTorqueNm, odometerKm },
    parts: sortPartsByRecency(parts)
      .slice(0, MAX_PART_COUNT)
      .map((part) => ({
        catalogPartId: part.catalogPartId,
        name: part.name,
        localizedNames: part.localizedNames,
        system: part.system,
        state: part.state,
        powerDeltaKw: part.powerDeltaKw,
        torqueDeltaNm: part.torqueDeltaNm,
        attributeDeltas: part.attributeDeltas,
        exclusiveGroup: part.exclusiveGroup,
        requiredGroups: part.requiredGroups,
        priceCents: part.priceCents,
        quantity: part.quantity,
        installedAt: part.installedAt,
        installedOdoKm: part.installedOdoKm,
      })),
    ...summarizeLaps(context),
    serviceReminders: calculateReminders(
      vehicle,
      serviceEntries,
      parts,
      context.today,
      context.units.distance,
    ).map(summarizeReminder),
    serviceSpendingCents: serviceEntries.reduce((sum, entry) => sum + (entry.costCents ?? 0), 0),
    previousExchanges: listPreviousExchanges(context.messages),
  }
}
