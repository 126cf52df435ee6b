import type { Unit } from '@/domain/units'
import { normalizeText } from '@/importers/text'

export type ColumnUnit = Unit | 'ms'

/** Header names per field, separated by commas, in order of preference. */
export type ColumnNames<Field extends string> = Record<Field, string>

export interface Column {
  index: number
  name: string
  unit: ColumnUnit | null
}

export type Columns<Field extends string> = Partial<Record<Field, Column>>

export const MAX_HEADER_LENGTH = 80

const UNIT_PATTERNS: [ColumnUnit, RegExp][] = [
  ['km', /(kms?|kilomet(er|re)s?|kilometrage)$/],
  ['mi', /(\bmi|mill?es)$/],
  ['kPa', /kpa$/],
  ['psi', /psi$/],
  ['bar', /bar$/],
  ['celsius', /(\bc|celsius)$/],
  ['fahrenheit', /(\bf|fahrenheit)$/],
  ['ms', /ms$/],
]

const UNIT_SUFFIX_PATTERN = / (en |in )?(kms?|mi|miles|kpa|psi|bar|c|f|ms|s|cad|usd|eur)$/

/** Returns the unit at the end of a header or a cell, such as `Odo (mi)` or `84000km`. */
export const findUnit = (text: string): ColumnUnit | null => {
  const words = normalizeText(text.replace(/\d/g, ' '))
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null
}

const splitCamelCase = (text: string): string => text.replace(/([a-z])([A-Z])(?!a\b)/g, '$1 $2')

const createKey = (name: string): string =>
  normalizeText(name.replace(/[([].*$/, ''))
    .replace(UNIT_SUFFIX_PATTERN, '')
    .replace(/ /g, '')

export const createColumn = (cells: readonly string[], index: number): Column => {
  const name = cells[index]?.trim() ?? ''
  return { index, name, unit: findUnit(splitCamelCase(name)) }
}

/** Returns a function that matches a header row, ignoring case, accents, spacing and units. */
export const createColumnMatcher = <Field extends string>(columnNames: ColumnNames<Field>) => {
  const fieldKeys = (Object.keys(columnNames) as Field[]).map((field) => ({
    field,
    keys: columnNames[field].split(',').map(createKey),
  }))

  return (cells: readonly string[]): Columns<Field> => {
    const cellKeys = cells.map((cell) =>
      cell.length > MAX_HEADER_LENGTH ? '' : createKey(splitCamelCase(cell)),
    )
    const columns: Columns<Field> = {}
    for (const { field, keys } of fieldKeys) {
      const key = keys.find((candidate) => cellKeys.includes(candidate))
      if (key) columns[field] = createColumn(cells, cellKeys.indexOf(key))
    }
    return columns
  }
}

export const VEHICLE_COLUMN_NAMES =
  'car name, vehicle, vehicle name, car, véhicule, voiture, auto, nom du véhicule'

export const NOTES_COLUMN_NAMES =
  'notes, note, comments, comment, remarks, memo, commentaires, commentaire, remarques, remarque'
