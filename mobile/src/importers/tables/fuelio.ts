import type { Units } from '@/domain/units'
import { parseDate } from '@/importers/dates'
import { createColumnMatcher } from '@/importers/tables/columns'
import { readRows, type RowReader } from '@/importers/tables/rowReader'
import { type Section, splitSections } from '@/importers/tables/sections'
import {
  createServiceEntryReader,
  SERVICE_COLUMN_NAMES,
  type ServiceField,
} from '@/importers/tables/serviceTable'
import { interpretDates, listCells, readTable } from '@/importers/tables/table'
import { parseDecimal } from '@/importers/text'
import type {
  DateOrder,
  ExclusionReason,
  ImportedServiceEntry,
  ParsedImport,
} from '@/importers/types'

const SECTION_NAME_PATTERN =
  /^(vehicle|log|costcategories|costs|favstations|pictures|category|triplog|routes)$/

/** Registration, parking, tolls, fines and insurance. The ids are the same in every language. */
const NON_MAINTENANCE_CATEGORY_IDS = [4, 5, 7, 8, 31]
const DISTANCE_UNITS: Units['distance'][] = ['km', 'mi']

const COST_COLUMN_NAMES = {
  ...SERVICE_COLUMN_NAMES,
  categoryId: 'CostTypeID',
  reminderDate: 'RemindDate',
  reminderOdometer: 'RemindOdo',
  isTemplate: 'isTemplate',
  isIncome: 'isIncome',
}

type CostField = ServiceField | keyof typeof COST_COLUMN_NAMES

const matchCostColumns = createColumnMatcher(COST_COLUMN_NAMES)
const matchUnitColumns = createColumnMatcher({ distanceUnit: 'DistUnit', odometer: 'Odo' })

/** The fuel log names the unit in its header; the vehicle section has it as a code. */
const findDistanceUnit = (sections: Section[]): Units['distance'] | null => {
  const [vehicleTable, logTable] = ['vehicle', 'log'].map((name) => {
    const text = sections.find((section) => section.name === name)?.text ?? ''
    return readTable(text.trimStart().split('\n', 4).join('\n'), matchUnitColumns)
  })
  const [unitCode] = vehicleTable ? listCells(vehicleTable, 'distanceUnit') : []
  return (
    DISTANCE_UNITS.find((unit) => unit === logTable?.columns.odometer?.unit) ??
    DISTANCE_UNITS[parseDecimal(unitCode)] ??
    null
  )
}

const getExclusionReason = (
  reader: RowReader<CostField>,
  entry: ImportedServiceEntry,
  dateOrder: DateOrder,
): ExclusionReason | null => {
  const hasReminder =
    (parseDate(reader.getText('reminderDate'), dateOrder) ?? '') > entry.date ||
    parseDecimal(reader.getText('reminderOdometer')) > 0
  if (hasReminder && !entry.costCents && entry.odometerValue === null) return 'reminder'
  const categoryId = parseDecimal(reader.getText('categoryId'))
  return NON_MAINTENANCE_CATEGORY_IDS.includes(categoryId)
    ? 'notMaintenance'
    : entry.exclusionReason
}

/** Returns null when `text` is not a Fuelio backup. */
export const parseFuelio = (text: string): ParsedImport | null => {
  const sections = splitSections(text, SECTION_NAME_PATTERN)
  if (!sections.some(({ name }) => name === 'log' || name === 'costs')) return null
  const costSection = sections.find(({ name }) => name === 'costs')
  const table = readTable<CostField>(
    costSection?.text ?? '',
    matchCostColumns,
    costSection?.firstLineNumber,
  )
  const odometerUnit = findDistanceUnit(sections)

  return interpretDates('fuelio', table ? listCells(table, 'date') : [], (dateOrder) => {
    if (!table) return { laps: [], serviceEntries: [], errors: [] }
    const readEntry = createServiceEntryReader(table, dateOrder)
    const { records, errors } = readRows(table, (reader) => {
      const isSkipped = reader.getText('isTemplate') === '1' || reader.getText('isIncome') === '1'
      const entry = isSkipped ? null : readEntry(reader)
      return (
        entry && {
          ...entry,
          odometerUnit,
          exclusionReason: getExclusionReason(reader, entry, dateOrder),
        }
      )
    })
    return { laps: [], serviceEntries: records, errors }
  })
}
