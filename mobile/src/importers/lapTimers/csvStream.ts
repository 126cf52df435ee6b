import Papa from 'papaparse'

import { ImportError } from '@/importers/importError'
import type { FormatParser, ParsedImport } from '@/importers/types'

const MAX_ROW_LENGTH = 1_000_000

export interface CsvRowReader {
  readRow: (cells: string[]) => void
  end: () => ParsedImport
}

/** Passes each complete row to `reader`, and retains only the unfinished row between blocks. */
export const createCsvStream = (delimiter: string, reader: CsvRowReader): FormatParser => {
  const parser = new Papa.Parser({ delimiter, newline: '\n' })
  let pendingText = ''

  const parseRows = (text: string, isLastRowUnfinished: boolean) => {
    const { data, meta }: Papa.ParseResult<string[]> = parser.parse(text, 0, isLastRowUnfinished)
    data.forEach((cells) => reader.readRow(cells))
    pendingText = text.slice(meta.cursor)
  }

  return {
    write: (text) => {
      parseRows(pendingText + text, true)
      if (pendingText.length > MAX_ROW_LENGTH) {
        const message = `row length=${pendingText.length} exceeds MAX_ROW_LENGTH=${MAX_ROW_LENGTH}`
        throw new ImportError('malformedFile', message)
      }
    },
    end: () => {
      parseRows(pendingText, false)
      return reader.end()
    },
  }
}
