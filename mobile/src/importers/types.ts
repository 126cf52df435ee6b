import type { CalendarDate } from '@/domain/calendarDate'
import type { Lap, ServiceEntry, ServiceType, TrackConditions } from '@/domain/records'
import type { Units } from '@/domain/units'

export type ImportKind = 'laps' | 'serviceEntries'

export const FORMAT_KINDS = {
  raceChrono: 'laps',
  trackAddict: 'laps',
  aim: 'laps',
  harrysLapTimer: 'laps',
  lapTable: 'laps',
  lapList: 'laps',
  serviceTable: 'serviceEntries',
  fuelio: 'serviceEntries',
  drivvo: 'serviceEntries',
} satisfies Record<string, ImportKind>

export type ImportFormat = keyof typeof FORMAT_KINDS

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const

export type DateOrder = (typeof DATE_ORDERS)[number]

/** Why a record starts unselected in the preview. */
export type ExclusionReason =
  | 'outLap'
  | 'inLap'
  | 'incompleteLap'
  | 'longStop'
  | 'slowLap'
  | 'outOfRange'
  | 'demoLap'
  | 'notMaintenance'
  | 'reminder'
  | 'futureDate'
  | 'duplicate'

interface ImportedRecord {
  /** The car as the file names it. */
  vehicleName: string | null
  exclusionReason: ExclusionReason | null
}

export interface ImportedLap
  extends ImportedRecord, Pick<Lap, 'timeMs' | 'airTempC' | 'tire' | 'pressuresKpa' | 'notes'> {
  date: CalendarDate | null
  trackName: string | null
  conditions: TrackConditions | null
}

export interface ImportedServiceEntry
  extends ImportedRecord, Pick<ServiceEntry, 'date' | 'costCents' | 'shop' | 'notes'> {
  /** Null when the file names no type and none can be inferred. */
  type: ServiceType | null
  odometerValue: number | null
  /** Null when the file does not state it. */
  odometerUnit: Units['distance'] | null
}

export type RowErrorCode =
  | 'missingValue'
  | 'invalidDate'
  | 'invalidNumber'
  | 'ambiguousNumber'
  | 'ambiguousLabor'
  | 'invalidLapTime'
  | 'invalidConditions'
  | 'missingUnit'
  | 'outOfRange'
  | 'tooLong'
  | 'extraCells'
  | 'unclosedQuote'

export interface RowError {
  /** 1-based position among the data rows; the header, titles and blank rows are not counted. */
  rowNumber: number
  /** The row number that a spreadsheet shows. */
  lineNumber: number
  columnName: string
  value: string
  code: RowErrorCode
}

export interface ImportContent {
  laps: ImportedLap[]
  serviceEntries: ImportedServiceEntry[]
  errors: RowError[]
}

/** The file's content under one date order. */
export interface Interpretation extends ImportContent {
  dateOrder: DateOrder
}

export interface ParsedImport {
  format: ImportFormat
  /** Has several items only when the date order is ambiguous. */
  interpretations: [Interpretation, ...Interpretation[]]
  /** The columns of a plain table that hold values and match no field. */
  ignoredColumnNames?: string[]
}

/** Consumes a file as consecutive blocks of text whose line breaks are `\n`. */
export interface FormatParser {
  write: (text: string) => void
  end: () => ParsedImport
}
