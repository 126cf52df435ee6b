import type { Draft, Lap, ServiceEntry, Track } from '@/domain/records'
import type { ImportChoices, ImportPlan, TrackTarget } from '@/importers/importPlan'

export type ImportChange =
  | { type: 'lap'; record: Draft<Lap> }
  | { type: 'serviceEntry'; record: Draft<ServiceEntry> }
  | { type: 'track'; record: Draft<Track> }

export interface ImportTarget {
  vehicleId: string
  importId: string
  /** Epoch milliseconds. */
  importTime: number
  createId: () => string
}

/** A track that an import creates has an id with this prefix, so that undo can find it. */
export const getTrackIdPrefix = (importId: string): string => `${importId}-track-`

/** Returns the records to write. `plan` holds only selected records and has no ambiguous field. */
export const createImportChanges = (
  plan: Pick<ImportPlan, 'laps' | 'serviceEntries'>,
  choices: ImportChoices,
  { vehicleId, importId, importTime, createId }: ImportTarget,
): ImportChange[] => {
  const newTracks = new Map<string, Draft<Track>>()
  const getTrackId = (target: TrackTarget): string => {
    if ('trackId' in target) return target.trackId
    const name = target.newTrackName
    const track = newTracks.get(name.toLowerCase()) ?? {
      id: getTrackIdPrefix(importId) + newTracks.size,
      name,
      lengthKm: null,
      builtIn: false,
    }
    newTracks.set(name.toLowerCase(), track)
    return track.id
  }

  // Records of one day are ordered by createdAt, which therefore follows the file's order.
  const createCommonFields = (offsetMs: number) => ({
    id: createId(),
    vehicleId,
    importId,
    createdAt: new Date(importTime + offsetMs).toISOString(),
  })

  const laps = plan.laps.map((lap, index): ImportChange => {
    const { date, trackTarget, timeMs, airTempC, tire, pressuresKpa, notes } = lap
    if (date === null || trackTarget === null) {
      throw new Error(`lap index=${lap.index} has no date or no trackTarget`)
    }
    const record = {
      ...createCommonFields(index),
      date,
      timeMs,
      airTempC,
      tire,
      pressuresKpa,
      notes,
      trackId: getTrackId(trackTarget),
      conditions: lap.conditions ?? choices.conditions ?? 'dry',
    }
    return { type: 'lap', record }
  })

  const serviceEntries = plan.serviceEntries.map(
    ({ type, date, odometerKm, costCents, shop, notes }, index): ImportChange => ({
      type: 'serviceEntry',
      record: {
        ...createCommonFields(index),
        type: type ?? choices.fallbackType ?? 'other',
        date,
        odometerKm,
        costCents,
        shop,
        notes,
        attachmentUri: null,
        attachmentRemotePath: null,
      },
    }),
  )

  const tracks = [...newTracks.values()].map((record): ImportChange => ({ type: 'track', record }))
  return [...tracks, ...laps, ...serviceEntries]
}
