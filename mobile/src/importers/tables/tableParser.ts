import { ImportError } from '@/importers/importError'
import { parseDrivvo } from '@/importers/tables/drivvo'
import { parseFuelio } from '@/importers/tables/fuelio'
import { resolveLaborColumns } from '@/importers/tables/labor'
import { parseLapList } from '@/importers/tables/lapList'
import {
  hasTimesOfDay,
  isSampleLog,
  matchLapHeader,
  parseLapTable,
  selectTimeColumn,
} from '@/importers/tables/lapTable'
import { hasCost, matchServiceHeader, parseServiceTable } from '@/importers/tables/serviceTable'
import { listIgnoredColumnNames, readTable } from '@/importers/tables/table'
import type { FormatParser, ParsedImport } from '@/importers/types'

const MAX_TABLE_LENGTH = 5_000_000

/** Both kinds can have `Date`, `Time` and `Type`; only a service history has costs or readings. */
const parsePlainTable = (text: string): ParsedImport | null => {
  const serviceTable = readTable(text, matchServiceHeader)
  const timeTable = readTable(text, matchLapHeader)
  const lapTable = timeTable && selectTimeColumn(timeTable)
  if (lapTable && isSampleLog(lapTable)) {
    throw new ImportError('unrecognizedFormat', 'the time column holds samples, not lap times')
  }
  if (lapTable) {
    const columns = serviceTable?.columns ?? {}
    const isServiceHistory =
      hasCost(columns) || columns.odometer || (columns.description && hasTimesOfDay(lapTable))
    if (lapTable.columns.track || !isServiceHistory) {
      return { ...parseLapTable(lapTable), ignoredColumnNames: listIgnoredColumnNames(lapTable) }
    }
  }
  if (!serviceTable) return null
  const resolvedTable = resolveLaborColumns(serviceTable)
  return {
    ...parseServiceTable(resolvedTable),
    ignoredColumnNames: listIgnoredColumnNames(resolvedTable),
  }
}

/** Parses the formats that have one row per record. They are small, so they are read whole. */
export const createTableParser = (): FormatParser => {
  let text = ''
  return {
    write: (block) => {
      text += block
      if (text.length > MAX_TABLE_LENGTH) {
        const message = `text length=${text.length} exceeds MAX_TABLE_LENGTH=${MAX_TABLE_LENGTH}`
        throw new ImportError('tooManyRecords', message)
      }
    },
    end: () => {
      const result =
        parseFuelio(text) ?? parseDrivvo(text) ?? parsePlainTable(text) ?? parseLapList(text)
      if (!result) {
        throw new ImportError('unrecognizedFormat', 'no known header row or lap time was found')
      }
      return result
    },
  }
}
