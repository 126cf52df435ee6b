import { parseLapTime } from '@/domain/lapTime'
import { MAX_LENGTHS, type NumberRange, RANGES } from '@/domain/limits'
import { TRACK_CONDITIONS, type TrackConditions, WHEEL_POSITIONS } from '@/domain/records'
import { convertToMetric, QUANTITY_UNITS } from '@/domain/units'
import { createImportedLap } from '@/importers/importedLap'
import {
  createColumnMatcher,
  findUnit,
  NOTES_COLUMN_NAMES,
  VEHICLE_COLUMN_NAMES,
} from '@/importers/tables/columns'
import { readRows, type RowReader } from '@/importers/tables/rowReader'
import { type HeaderMatcher, interpretDates, listCells, type Table } from '@/importers/tables/table'
import { normalizeText, parseDecimal } from '@/importers/text'
import type { DateOrder, ExclusionReason, ImportedLap, ParsedImport } from '@/importers/types'

const LAP_COLUMN_NAMES = {
  time: `lap time, lap times, lap tm, temps au tour, temps du tour, temps de tour, chrono, best lap,
    best time, meilleur tour, meilleur temps, duration, durée, time, times, temps`,
  unqualifiedTime: 'time, times, temps',
  label: 'lap, lap number, lap no, tour, no de tour, numéro de tour',
  date: 'date, session date, day, jour',
  track: 'track, track name, circuit, venue, course, piste',
  conditions: 'conditions, condition, track conditions, weather, météo, état de la piste',
  airTemp: `air temperature, air temp, temperature, temp, température de l'air`,
  tire: 'tires, tire, tyres, tyre, pneus, pneu',
  frontLeft: 'front left, pressure fl, fl, avant gauche, avg',
  frontRight: 'front right, pressure fr, fr, avant droit, avd',
  rearLeft: 'rear left, pressure rl, rl, arrière gauche, arg',
  rearRight: 'rear right, pressure rr, rr, arrière droit, ard',
  notes: NOTES_COLUMN_NAMES,
  vehicle: VEHICLE_COLUMN_NAMES,
}

type LapField = keyof typeof LAP_COLUMN_NAMES
type LapRowReader = RowReader<LapField>

const MIN_SAMPLE_STEP_COUNT = 60
const TIME_OF_DAY_PATTERN = /^(\d{1,2} ?[:h] ?\d{2}(:\d{2})?(\s?[ap]\.?m\.?)?)?$/i

const CONDITION_PATTERNS: Record<TrackConditions, RegExp> = {
  dry: /\b(dry|sunny|clear|cloudy|overcast|sec|seche|soleil|ensoleille|nuageux)\b/,
  damp: /\b(damp|drying|drizzle|mixed|humide|bruine)\b/,
  wet: /\b(wet|rain\w*|mouillee?|detrempee?|pluie|pluvieux)\b/,
}

const matchLapColumns = createColumnMatcher(LAP_COLUMN_NAMES)

export const matchLapHeader: HeaderMatcher<LapField> = (cells) => {
  const columns = matchLapColumns(cells)
  if (columns.unqualifiedTime?.index === columns.time?.index) delete columns.unqualifiedTime
  const hasPressures = WHEEL_POSITIONS.every((field) => columns[field])
  if (!hasPressures) WHEEL_POSITIONS.forEach((field) => delete columns[field])
  return columns.time ? columns : null
}

/** Tells whether a time has the fraction of a second that a time of day lacks. */
const hasFraction = (text: string): boolean => /\d[:']\d+[.,"]\d/.test(text)

export const hasTimesOfDay = (table: Table<LapField>): boolean =>
  listCells(table, 'time').every((text) => TIME_OF_DAY_PATTERN.test(text))

/** Settles by the cells which column holds the lap times, where the header allows several. */
export const selectTimeColumn = (table: Table<LapField>): Table<LapField> => {
  const { unqualifiedTime, label, ...columns } = table.columns
  if (listCells(table, 'label').some(hasFraction) && hasTimesOfDay(table)) {
    return { ...table, columns: { ...columns, time: label } }
  }
  // A `Best time` that repeats a value of `Time` summarizes that column.
  const times = new Set(listCells(table, 'time').filter(hasFraction))
  const isSummary = listCells(table, 'unqualifiedTime').some((text) => times.has(text))
  return {
    ...table,
    columns: { ...columns, label, time: isSummary ? unqualifiedTime : columns.time },
  }
}

/** Rewrites `1m45.2s` as `1:45.2`. */
export const removeTimeUnits = (text: string): string =>
  text.replace(/(\d) ?m(?:in)? ?(\d{1,2}(?:[.,]\d+)?)(?: ?s\b)?/g, '$1:$2')

/** Timing systems can omit the leading zero of the seconds, as in `1:9.178`. */
export const parseImportedLapTime = (text: string): number | null =>
  parseLapTime(removeTimeUnits(text).replace(/:(?=\d[.,])/, ':0'))

export const findLabelExclusion = (label: string): ExclusionReason | null => {
  const words = normalizeText(label)
  if (/\b(out ?(lap)?|warm ?up|sortie|chauffe)\b/.test(words)) return 'outLap'
  return /\b(in ?(lap)?|pits?|cool ?down|rentree|puits)\b/.test(words) ? 'inLap' : null
}

const readTimeMs = (reader: LapRowReader): number | null => {
  if (reader.isBlank('time')) return reader.reject('time', 'missingValue')
  const text = reader.getText('time')
  const isMilliseconds = reader.table.columns.time?.unit === 'ms' && /^\d+$/.test(text)
  const timeMs = isMilliseconds ? Number(text) : parseImportedLapTime(text)
  if (timeMs === null) return reader.reject('time', 'invalidLapTime')
  return reader.checkRange('time', timeMs, RANGES.lapTimeMs)
}

const readConditions = (reader: LapRowReader): TrackConditions | null => {
  if (reader.isBlank('conditions')) return null
  const words = normalizeText(reader.getText('conditions'))
  return (
    TRACK_CONDITIONS.findLast((conditions) => CONDITION_PATTERNS[conditions].test(words)) ??
    reader.reject('conditions', 'invalidConditions')
  )
}

const readMeasurement = (
  reader: LapRowReader,
  field: LapField,
  quantity: 'pressure' | 'temperature',
  range: NumberRange,
): number | null => {
  if (reader.isBlank(field)) return null
  const text = reader.getText(field)
  const value = parseDecimal(text.replace(/°?\s?[a-z]{0,10}$/i, ''))
  if (Number.isNaN(value)) return reader.reject(field, 'invalidNumber')
  const statedUnit = findUnit(text) ?? reader.table.columns[field]?.unit
  const unit = QUANTITY_UNITS[quantity].find((candidate) => candidate === statedUnit)
  if (!unit) return reader.reject(field, 'missingUnit')
  return reader.checkRange(field, convertToMetric(value, unit), range)
}

const readPressuresKpa = (reader: LapRowReader): number[] | null => {
  if (WHEEL_POSITIONS.every((field) => reader.isBlank(field))) return null
  return WHEEL_POSITIONS.flatMap(
    (field) =>
      (reader.isBlank(field)
        ? reader.reject(field, 'missingValue')
        : readMeasurement(reader, field, 'pressure', RANGES.pressureKpa)) ?? [],
  )
}

const readLap = (reader: LapRowReader, dateOrder: DateOrder): ImportedLap | null => {
  const timeMs = readTimeMs(reader)
  const fields = {
    date: reader.readDate('date', dateOrder),
    trackName: reader.readText('track', MAX_LENGTHS.trackName) || null,
    vehicleName: reader.getText('vehicle') || null,
    conditions: readConditions(reader),
    airTempC: readMeasurement(reader, 'airTemp', 'temperature', RANGES.airTempC),
    tire: reader.readText('tire', MAX_LENGTHS.tire),
    pressuresKpa: readPressuresKpa(reader),
    notes: reader.readText('notes', MAX_LENGTHS.notes),
    exclusionReason:
      reader.getText('label') === '0' ? 'outLap' : findLabelExclusion(reader.getText('label')),
  }
  return timeMs === null ? null : createImportedLap({ timeMs, ...fields })
}

/** In the log of an unknown data logger, `Time` is a clock that advances by small steps. */
export const isSampleLog = (table: Table<LapField>): boolean => {
  const seconds = listCells(table, 'time').map(parseDecimal).filter(Number.isFinite)
  const steps = seconds.slice(1).map((value, index) => value - (seconds[index] ?? 0))
  return steps.length >= MIN_SAMPLE_STEP_COUNT && steps.every((step) => step >= 0 && step <= 1)
}

export const parseLapTable = (table: Table<LapField>): ParsedImport =>
  interpretDates('lapTable', listCells(table, 'date'), (dateOrder) => {
    const { records, errors } = readRows(table, (reader) => readLap(reader, dateOrder))
    return { laps: records, serviceEntries: [], errors }
  })
