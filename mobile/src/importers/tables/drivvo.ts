import { isInRange, MAX_LENGTHS, RANGES } from '@/domain/limits'
import { SERVICE_TYPES } from '@/domain/records'
import { createColumn } from '@/importers/tables/columns'
import { readRows } from '@/importers/tables/rowReader'
import { splitSections } from '@/importers/tables/sections'
import {
  createServiceEntryReader,
  matchServiceColumns,
  type ServiceField,
} from '@/importers/tables/serviceTable'
import {
  type HeaderMatcher,
  interpretDates,
  listCells,
  readTable,
  type Table,
} from '@/importers/tables/table'
import { listDistinct } from '@/importers/text'
import type { DateOrder, ImportedServiceEntry, ParsedImport } from '@/importers/types'

const SERVICE_SECTION_PATTERN = /^(services?|entretiens?|servicios?|servicos?)$/
const EXPENSE_SECTION_PATTERN = /^(expenses?|depenses?|gastos?|despesas?)$/
const OTHER_SECTION_PATTERN = /^(refuell?ing|ravitaillement|vehicle|income|route|reminder)s?$/
const SECTION_NAME_PATTERN = new RegExp(
  [SERVICE_SECTION_PATTERN, EXPENSE_SECTION_PATTERN, OTHER_SECTION_PATTERN]
    .map((pattern) => pattern.source)
    .join('|'),
)
const FIXED_COLUMN_COUNT = 5

/** Headers follow the user's language, so a column whose name is unknown is found by position. */
const matchDrivvoHeader: HeaderMatcher<ServiceField> = (cells) => {
  const columnCount = cells.findLastIndex((cell) => cell.trim() !== '') + 1
  if (columnCount < FIXED_COLUMN_COUNT || /^\s*\d/.test(cells[1] ?? '')) return null
  const { type, description, ...namedColumns } = matchServiceColumns(cells)
  return {
    odometer: createColumn(cells, 0),
    date: createColumn(cells, 1),
    cost: createColumn(cells, 2),
    description: type ?? description ?? createColumn(cells, 3),
    shop: createColumn(cells, 4),
    notes: createColumn(cells, columnCount - 1),
    ...namedColumns,
  }
}

/** Returns null when the merged entry would exceed a limit. */
const mergeItems = (
  visit: ImportedServiceEntry,
  item: ImportedServiceEntry,
): ImportedServiceEntry | null => {
  const notes = listDistinct(`${visit.notes}\n${item.notes}`.split('\n').filter(Boolean)).join('\n')
  const costCents = (visit.costCents ?? 0) + (item.costCents ?? 0)
  if (notes.length > MAX_LENGTHS.notes || !isInRange(costCents, RANGES.moneyCents)) return null
  return {
    ...visit,
    notes,
    costCents: visit.costCents === null ? item.costCents : costCents,
    type: SERVICE_TYPES.find((type) => type === visit.type || type === item.type) ?? null,
    shop: visit.shop || item.shop,
  }
}

/** Rows with the same timestamp, odometer and car are the line items of one visit. */
const readVisits = (table: Table<ServiceField>, dateOrder: DateOrder) => {
  const readEntry = createServiceEntryReader(table, dateOrder)
  const { records, errors } = readRows(table, (reader) => {
    const item = readEntry(reader)
    const key = [reader.getText('date'), item?.odometerValue, item?.vehicleName].join('|')
    return item && { item, key }
  })
  const visitsByKey = new Map<string, ImportedServiceEntry[]>()
  for (const { item, key } of records) {
    const visits = visitsByKey.get(key) ?? []
    const lastVisit = visits.at(-1)
    const mergedVisit = lastVisit && mergeItems(lastVisit, item)
    visitsByKey.set(key, mergedVisit ? [...visits.slice(0, -1), mergedVisit] : [...visits, item])
  }
  return { records: [...visitsByKey.values()].flat(), errors }
}

/** An expense counts as maintenance only when its text names a service type. */
const readExpenses = (table: Table<ServiceField>, dateOrder: DateOrder) => {
  const readEntry = createServiceEntryReader(table, dateOrder)
  return readRows(table, (reader): ImportedServiceEntry | null => {
    const entry = readEntry(reader)
    return entry?.type === null ? { ...entry, exclusionReason: 'notMaintenance' } : entry
  })
}

/** Returns null when `text` is not a Drivvo export. */
export const parseDrivvo = (text: string): ParsedImport | null => {
  const sections = splitSections(text, SECTION_NAME_PATTERN)
  // One `#` also starts the title of a plain table.
  if (sections.length === 0 || !/^[ "]*##/m.test(text)) return null
  const sources = sections.flatMap(({ name, text: sectionText, firstLineNumber }) => {
    if (OTHER_SECTION_PATTERN.test(name)) return []
    const table = readTable(sectionText, matchDrivvoHeader, firstLineNumber)
    const readEntries = SERVICE_SECTION_PATTERN.test(name) ? readVisits : readExpenses
    return table ? [{ table, readEntries }] : []
  })
  const dateTexts = sources.flatMap(({ table }) => listCells(table, 'date'))

  return interpretDates('drivvo', dateTexts, (dateOrder) => {
    const results = sources.map(({ table, readEntries }) => readEntries(table, dateOrder))
    return {
      laps: [],
      serviceEntries: results.flatMap(({ records }) => records),
      errors: results.flatMap(({ errors }) => errors),
    }
  })
}
