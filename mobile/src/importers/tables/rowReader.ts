import type { CalendarDate } from '@/domain/calendarDate'
import { isInRange, type NumberRange } from '@/domain/limits'
import { unescapeFormula } from '@/domain/spreadsheetText'
import { parseDate } from '@/importers/dates'
import { getCell, type Table, type TableRow } from '@/importers/tables/table'
import type { DateOrder, RowError, RowErrorCode } from '@/importers/types'

const BLANK_PATTERN = /^(\$? ?[-–—?]+ ?\$?|#?n\/?[ad]|s\/o|s\.o\.|null|none|nan)?$/i

/** Reads the cells of one row. A method that meets a bad value records an error and returns null. */
export class RowReader<Field extends string> {
  readonly errors: RowError[] = []

  constructor(
    readonly table: Table<Field>,
    readonly row: TableRow,
  ) {}

  getText(field: Field): string {
    return unescapeFormula(getCell(this.table, this.row, field))
  }

  isBlank(field: Field): boolean {
    return BLANK_PATTERN.test(this.getText(field))
  }

  addError(code: RowErrorCode, columnName: string, value: string): null {
    const { rowNumber, lineNumber } = this.row
    this.errors.push({ rowNumber, lineNumber, columnName, value, code })
    return null
  }

  reject(field: Field, code: RowErrorCode): null {
    return this.addError(code, this.table.columns[field]?.name ?? '', this.getText(field))
  }

  readText(field: Field, maxLength: number): string {
    const text = this.getText(field)
    if (text.length > maxLength) this.reject(field, 'tooLong')
    return text
  }

  readDate(field: Field, order: DateOrder): CalendarDate | null {
    if (this.isBlank(field)) return null
    return parseDate(this.getText(field), order) ?? this.reject(field, 'invalidDate')
  }

  checkRange(field: Field, value: number, range: NumberRange): number | null {
    return isInRange(value, range) ? value : this.reject(field, 'outOfRange')
  }

  /** A stray quote or an unquoted delimiter shifts the cells, so none of them can be trusted. */
  checkStructure(): void {
    const { cells, hasUnclosedQuote } = this.row
    const { header, delimiter } = this.table
    if (hasUnclosedQuote) {
      this.addError('unclosedQuote', '', cells.join(delimiter))
    } else if (cells.slice(header.length).some(Boolean)) {
      this.addError('extraCells', '', cells.join(delimiter))
    }
  }
}

/** Returns the records of the rows that have no error, and the errors of the others. */
export const readRows = <Field extends string, Result>(
  table: Table<Field>,
  readRecord: (reader: RowReader<Field>) => Result | null,
): { records: Result[]; errors: RowError[] } => {
  const records: Result[] = []
  const errors: RowError[] = []
  for (const row of table.rows) {
    const reader = new RowReader(table, row)
    reader.checkStructure()
    const record = reader.errors.length === 0 ? readRecord(reader) : null
    if (record !== null && reader.errors.length === 0) records.push(record)
    errors.push(...reader.errors)
  }
  return { records, errors }
}
