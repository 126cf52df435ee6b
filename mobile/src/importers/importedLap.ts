import { isInRange, RANGES } from '@/domain/limits'
import type { ImportedLap, ImportFormat, ParsedImport } from '@/importers/types'

export const createImportedLap = (
  fields: Pick<ImportedLap, 'timeMs'> & Partial<ImportedLap>,
): ImportedLap => ({
  date: null,
  trackName: null,
  vehicleName: null,
  conditions: null,
  airTempC: null,
  tire: '',
  pressuresKpa: null,
  notes: '',
  ...fields,
  exclusionReason:
    fields.exclusionReason ?? (isInRange(fields.timeMs, RANGES.lapTimeMs) ? null : 'outOfRange'),
})

/** Wraps the laps of a format whose date order is fixed. */
export const createLapImport = (format: ImportFormat, laps: ImportedLap[]): ParsedImport => ({
  format,
  interpretations: [{ dateOrder: 'dayFirst', laps, serviceEntries: [], errors: [] }],
})
