import type { Lap, ServiceEntry, Track } from '@/domain/records'
import { compareStrings } from '@/domain/text'
import { getTrackIdPrefix } from '@/importers/importChanges'

export interface PastImport {
  importId: string
  type: 'lap' | 'serviceEntry'
  createdAt: string
  recordIds: string[]
}

/** Returns the imports that still have records, newest first. */
export const listPastImports = (
  laps: readonly Lap[],
  serviceEntries: readonly ServiceEntry[],
): PastImport[] => {
  const imports = new Map<string, PastImport>()
  const addRecord = (type: PastImport['type'], { id, importId, createdAt }: Lap | ServiceEntry) => {
    if (importId === null) return
    const pastImport = imports.get(importId) ?? { importId, type, createdAt, recordIds: [] }
    pastImport.recordIds.push(id)
    imports.set(importId, pastImport)
  }
  laps.forEach((lap) => addRecord('lap', lap))
  serviceEntries.forEach((entry) => addRecord('serviceEntry', entry))
  return [...imports.values()].sort((first, second) =>
    compareStrings(second.createdAt, first.createdAt),
  )
}

/** Returns an import's records, and the tracks that it created and that no other lap uses. */
export const listUndoReferences = (
  { importId, type, recordIds }: PastImport,
  allLaps: readonly Lap[],
  customTracks: readonly Track[],
): { type: 'lap' | 'serviceEntry' | 'track'; id: string }[] => {
  const usedTrackIds = new Set(
    allLaps.filter((lap) => lap.importId !== importId).map((lap) => lap.trackId),
  )
  const unusedTracks = customTracks.filter(
    ({ id }) => id.startsWith(getTrackIdPrefix(importId)) && !usedTrackIds.has(id),
  )
  return [
    ...recordIds.map((id) => ({ type, id })),
    ...unusedTracks.map(({ id }) => ({ type: 'track' as const, id })),
  ]
}
