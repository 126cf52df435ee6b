import Papa from 'papaparse'

import { findDateOrders } from '@/importers/dates'
import { assertRecordCount } from '@/importers/importError'
import { type Column, type Columns, MAX_HEADER_LENGTH } from '@/importers/tables/columns'
import { normalizeText } from '@/importers/text'
import type { DateOrder, ImportContent, ImportFormat, ParsedImport } from '@/importers/types'

// Comma is last, so that it does not split the decimal commas of a one-column file.
const DELIMITERS = ['\t', ';', '|', ',']
const MAX_HEADER_ROW_COUNT = 40
const MAX_IGNORED_COLUMN_COUNT = 30
const SUMMARY_LABEL_PATTERN =
  /^((grand |sub ?|sous )?total|totals|totaux|average|avg|moyenne|best( lap)?|meilleur( tour)?)$/
const COMMENT_PATTERN = /^(#|```)/
const UNIT_CELL_PATTERN = /^[([]?(km|mi|miles|kpa|psi|bar|°?[cf]|m?s|h|\$(\/h)?|cad|usd|-)[)\]]?$/i

export interface TableRow {
  rowNumber: number
  lineNumber: number
  cells: string[]
  hasUnclosedQuote: boolean
}

export interface Table<Field extends string> {
  delimiter: string
  header: string[]
  columns: Columns<Field>
  rows: TableRow[]
}

/** Returns the columns of a header row, or null when the row is not a header. */
export type HeaderMatcher<Field extends string> = (cells: string[]) => Columns<Field> | null

const parseCsv = (text: string, delimiter: string, preview = 0) =>
  Papa.parse<string[]>(text, { delimiter, newline: '\n', preview })

/** Papa Parse reads a quote as text when a space precedes it, as in `a, "b, c"`. */
const removeSpacesBeforeQuotes = (text: string, delimiter: string): string =>
  text.replace(
    new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm'),
    (_, separator: string, quotedCell: string) => separator + quotedCell,
  )

const findHeader = <Field extends string>(text: string, matchHeader: HeaderMatcher<Field>) => {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseCsv(text, delimiter, MAX_HEADER_ROW_COUNT).data.flatMap((header, index) => {
      const columns = matchHeader(header)
      return columns ? [{ delimiter, index, columnCount: Object.keys(columns).length }] : []
    }),
  )
  const maxColumnCount = Math.max(...candidates.map(({ columnCount }) => columnCount))
  return candidates.find(({ columnCount }) => columnCount === maxColumnCount)
}

const isUnitRow = (cells: string[]): boolean =>
  cells.some(Boolean) && cells.every((cell) => !cell || UNIT_CELL_PATTERN.test(cell))

/** Blank rows, comments, code fences, units, repeated headers and totals hold no record. */
const isDataRow = (cells: string[], header: string[]): boolean => {
  const [firstValue, ...otherValues] = cells.filter(Boolean)
  const hasDate = otherValues.some((value) => /\d[-/]\d/.test(value))
  return (
    firstValue !== undefined &&
    !(otherValues.length === 0 && COMMENT_PATTERN.test(firstValue)) &&
    (hasDate || !SUMMARY_LABEL_PATTERN.test(normalizeText(firstValue))) &&
    !isUnitRow(cells) &&
    cells.join() !== header.join()
  )
}

/** Turns `Odometer` above `km` into `Odometer (km)`. */
const appendUnits = (names: string[], unitCells: string[]): string[] =>
  names.map((name, index) => {
    const unit = unitCells[index]?.replace(/[()[\]-]/g, '')
    return unit ? `${name} (${unit})` : name
  })

/** Finds the delimiter and the header row that match the most columns, and reads the rows below. */
export const readTable = <Field extends string>(
  text: string,
  matchHeader: HeaderMatcher<Field>,
  firstLineNumber = 1,
): Table<Field> | null => {
  const headerPosition = findHeader(text, matchHeader)
  if (!headerPosition) return null
  const { delimiter, index: headerIndex } = headerPosition
  const { data, errors } = parseCsv(removeSpacesBeforeQuotes(text, delimiter), delimiter)
  const trimmedRows = data.map((cells) => cells.map((cell) => cell.trim()))
  const names = trimmedRows[headerIndex] ?? []
  const unitCells = trimmedRows[headerIndex + 1] ?? []
  const header = isUnitRow(unitCells) ? appendUnits(names, unitCells) : names
  const quoteErrorIndexes = new Set(errors.map((error) => error.row))

  const rows = trimmedRows
    .map((cells, index) => ({ cells, index }))
    .filter(({ cells, index }) => index > headerIndex && isDataRow(cells, names))
    .map(({ cells, index }, rowIndex) => ({
      cells,
      rowNumber: rowIndex + 1,
      lineNumber: firstLineNumber + index,
      hasUnclosedQuote: quoteErrorIndexes.has(index),
    }))
  assertRecordCount(rows.length)
  return { delimiter, header, columns: matchHeader(header) ?? {}, rows }
}

/** Returns '' when the table has no column for `field`. */
export const getCell = <Field extends string>(
  table: Table<Field>,
  row: TableRow,
  field: Field,
): string => row.cells[table.columns[field]?.index ?? -1] ?? ''

export const listCells = <Field extends string>(table: Table<Field>, field: Field): string[] =>
  table.rows.map((row) => getCell(table, row, field))

export const listIgnoredColumnNames = <Field extends string>(table: Table<Field>): string[] => {
  const usedIndexes = Object.values<Column | undefined>(table.columns).map(
    (column) => column?.index,
  )
  return table.header
    .map((name, index) => ({ name: name.slice(0, MAX_HEADER_LENGTH) || `#${index + 1}`, index }))
    .filter(
      ({ index }) => !usedIndexes.includes(index) && table.rows.some((row) => row.cells[index]),
    )
    .slice(0, MAX_IGNORED_COLUMN_COUNT)
    .map(({ name }) => name)
}

/** Reads the content once for each date order that `dateTexts` allow. */
export const interpretDates = (
  format: ImportFormat,
  dateTexts: string[],
  readContent: (dateOrder: DateOrder) => ImportContent,
): ParsedImport => {
  const [firstOrder, ...otherOrders] = findDateOrders(dateTexts)
  const createInterpretation = (dateOrder: DateOrder) => ({ dateOrder, ...readContent(dateOrder) })
  return {
    format,
    interpretations: [createInterpretation(firstOrder), ...otherOrders.map(createInterpretation)],
  }
}
