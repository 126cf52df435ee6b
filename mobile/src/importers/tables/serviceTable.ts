import { MAX_LENGTHS, RANGES } from '@/domain/limits'
import { convertToMetric } from '@/domain/units'
import {
  type DecimalSeparator,
  findDecimalSeparator,
  parseAmount,
} from '@/importers/tables/amounts'
import {
  type Columns,
  createColumn,
  createColumnMatcher,
  findUnit,
  MAX_HEADER_LENGTH,
  NOTES_COLUMN_NAMES,
  VEHICLE_COLUMN_NAMES,
} from '@/importers/tables/columns'
import {
  type LaborField,
  matchLaborColumns,
  parseHourlyRate,
  parseHours,
} from '@/importers/tables/labor'
import { readRows, type RowReader } from '@/importers/tables/rowReader'
import {
  findTypeByName,
  inferServiceType,
  isNonMaintenanceLabel,
} from '@/importers/tables/serviceTypes'
import { type HeaderMatcher, interpretDates, listCells, type Table } from '@/importers/tables/table'
import { listDistinct, normalizeText, parseDecimal } from '@/importers/text'
import type { DateOrder, ImportedServiceEntry, ParsedImport } from '@/importers/types'

export const SERVICE_COLUMN_NAMES = {
  date: `service date, date of service, date, date completed, date performed, completed, when,
    invoice date, date time, date d'entretien, date de l'entretien, date du service, jour`,
  odometer: `odometer, odo, odometer reading, mileage, km, kms, kilometers, kilometres, miles,
    mileage at service, odomètre, kilométrage, millage, compteur`,
  cost: `total cost, total, total price, total amount, coût total, montant total, prix total, cost,
    price, amount, amount paid, paid, coût, coûts, prix, montant`,
  type: `service type, type of service, type of expense, type, category, type d'entretien,
    type de service, type de dépense, catégorie`,
  description: `description, sub service types, cost title, title, services, service, work, job,
    work done, work performed, service performed, services performed, service description, item,
    task, maintenance, repair, details, titre, travaux, travail, travaux effectués, entretien,
    intervention, opération, réparation, description des travaux`,
  shop: `shop, shop name, garage, workshop, service center, local service, local expense, vendor,
    provider, mechanic, dealer, performed by, location, place, where, atelier, fournisseur,
    mécanicien, concessionnaire, commerce, lieu, endroit`,
  notes: NOTES_COLUMN_NAMES,
  vehicle: VEHICLE_COLUMN_NAMES,
  fuelVolume: 'fuel consumed, gallons, litres, liters',
}

const COST_FIELDS = ['cost', 'partsCost', 'laborCost'] as const

export type ServiceField = keyof typeof SERVICE_COLUMN_NAMES | 'partsCost' | LaborField

type ServiceRowReader = RowReader<ServiceField>

/** Fuelly's categories, which say nothing about the work. */
const GENERIC_TYPE_PATTERN = /^(service|expense)$/i

/** A header that is not listed above matches by keyword, when it is the only one that has it. */
const HEADER_KEYWORDS: [ServiceField, RegExp][] = [
  ['date', /\bdate\b/],
  ['odometer', /\b(odometer|odometre|odo|mileage|kilometrage|millage)\b/],
  ['cost', /\b(cost|price|amount|total|cout|prix|montant)\b/],
  ['description', /\b(description|work|done|travaux)\b/],
]
const OTHER_MEANING_PATTERN = /\b(next|due|per|interval\w*|prochaine?|echeance|par)\b|\d/

export const matchServiceColumns = createColumnMatcher(SERVICE_COLUMN_NAMES)

const matchPartsColumn = createColumnMatcher({
  partsCost: 'parts cost, cost of parts, parts, coût des pièces, pièces',
})

export const hasCost = (columns: Columns<ServiceField>): boolean =>
  COST_FIELDS.some((field) => columns[field])

export const matchServiceHeader: HeaderMatcher<ServiceField> = (cells) => {
  const columns: Columns<ServiceField> = matchServiceColumns(cells)
  const usedIndexes = Object.values(columns).map(({ index }) => index)
  const names = cells.map((cell) => (cell.length > MAX_HEADER_LENGTH ? '' : normalizeText(cell)))
  for (const [field, keyword] of HEADER_KEYWORDS) {
    const [index, ...otherIndexes] = [...names.keys()].filter((candidate) => {
      const name = names[candidate] ?? ''
      return keyword.test(name) && !OTHER_MEANING_PATTERN.test(name)
    })
    if (index !== undefined && otherIndexes.length === 0 && !usedIndexes.includes(index)) {
      columns[field] ??= createColumn(cells, index)
      usedIndexes.push(index)
    }
  }
  // Parts and labor are added up when a table has both and no total.
  const { partsCost } = matchPartsColumn(cells)
  const laborColumns = matchLaborColumns(cells)
  const laborIndexes = Object.values(laborColumns).map(({ index }) => index)
  const hasTotal = columns.cost && ![partsCost?.index, ...laborIndexes].includes(columns.cost.index)
  if (partsCost && laborIndexes.length > 0 && !hasTotal) {
    delete columns.cost
    Object.assign(columns, { partsCost }, laborColumns)
  }
  const { date, odometer, type, description } = columns
  return date && (hasCost(columns) || (odometer ?? type ?? description)) ? columns : null
}

const readAmount = (
  reader: ServiceRowReader,
  field: ServiceField,
  decimalSeparator: DecimalSeparator | null,
  parseText = parseAmount,
): number | null => {
  if (reader.isBlank(field)) return null
  const amount = parseText(reader.getText(field), decimalSeparator)
  if (amount === 'ambiguous') return reader.reject(field, 'ambiguousNumber')
  return amount ?? reader.reject(field, 'invalidNumber')
}

const readOdometer = (reader: ServiceRowReader, decimalSeparator: DecimalSeparator | null) => {
  const unit = findUnit(reader.getText('odometer')) ?? reader.table.columns.odometer?.unit
  const odometerUnit = unit === 'km' || unit === 'mi' ? unit : null
  // Apps write 0 for an unknown reading.
  const odometerValue = readAmount(reader, 'odometer', decimalSeparator) || null
  const odometerKm = convertToMetric(odometerValue ?? 0, odometerUnit ?? 'km')
  reader.checkRange('odometer', odometerKm, RANGES.odometerKm)
  return { odometerValue, odometerUnit }
}

/** Returns hours times rate, or null when the row has no hours. */
const readHourlyCost = (reader: ServiceRowReader, decimalSeparator: DecimalSeparator) => {
  if (reader.isBlank('laborHours')) return null
  const hours = parseHours(reader.getText('laborHours'))
  if (hours === null) return reader.reject('laborHours', 'invalidNumber')
  if (reader.isBlank('laborRate')) return hours ? reader.reject('laborRate', 'missingValue') : null
  const rate = readAmount(reader, 'laborRate', decimalSeparator, parseHourlyRate)
  return rate === null ? null : hours * rate
}

const readCostCents = (reader: ServiceRowReader, decimalSeparator: DecimalSeparator) => {
  if (readAmount(reader, 'labor', decimalSeparator)) reader.reject('labor', 'ambiguousLabor')
  const costs = [
    ...COST_FIELDS.map((field) => [field, readAmount(reader, field, decimalSeparator)] as const),
    ['laborHours', readHourlyCost(reader, decimalSeparator)] as const,
  ]
  let totalCents: number | null = null
  for (const [field, cost] of costs) {
    if (cost !== null) {
      const sumCents: number = (totalCents ?? 0) + Math.round(cost * 100)
      totalCents = reader.checkRange(field, sumCents, RANGES.moneyCents)
    }
  }
  return totalCents
}

/** Turns Fuelly's `air_filter,engine_oil` into `air filter, engine oil`. */
const formatKeyList = (text: string): string =>
  text.replace(/([a-z])_(?=[a-z])/g, '$1 ').replace(/([a-z]),(?=[a-z])/gi, '$1, ')

/** The notes keep all of the row's text, apart from a type name that `type` already expresses. */
const readWork = (reader: ServiceRowReader) => {
  const typeText = reader.getText('type').replace(GENERIC_TYPE_PATTERN, '')
  const namedType = findTypeByName(typeText)
  const description = formatKeyList(reader.getText('description'))
  const fileNotes = reader.getText('notes')
  const titles = [namedType ? '' : typeText, description].filter(Boolean)
  const notes = listDistinct([...titles, fileNotes].filter(Boolean)).join('\n')
  if (notes.length > MAX_LENGTHS.notes) {
    reader.reject(fileNotes.length > description.length ? 'notes' : 'description', 'tooLong')
  }
  const isMaintenance =
    !titles.some(isNonMaintenanceLabel) && !(parseDecimal(reader.getText('fuelVolume')) > 0)
  return {
    notes,
    type: namedType ?? inferServiceType(titles.join('\n') || fileNotes),
    exclusionReason: isMaintenance ? null : ('notMaintenance' as const),
  }
}

/** Returns a function that reads one row of `table`, using the number format of the whole column. */
export const createServiceEntryReader = (table: Table<ServiceField>, dateOrder: DateOrder) => {
  const odometerSeparator = findDecimalSeparator(listCells(table, 'odometer'))
  const costSeparator =
    findDecimalSeparator(COST_FIELDS.flatMap((field) => listCells(table, field))) ??
    (table.delimiter === ';' ? ',' : '.')

  return (reader: ServiceRowReader): ImportedServiceEntry | null => {
    const date = reader.isBlank('date')
      ? reader.reject('date', 'missingValue')
      : reader.readDate('date', dateOrder)
    const fields = {
      ...readOdometer(reader, odometerSeparator),
      costCents: readCostCents(reader, costSeparator),
      shop: reader.readText('shop', MAX_LENGTHS.shop),
      vehicleName: reader.getText('vehicle') || null,
      ...readWork(reader),
    }
    return date === null ? null : { date, ...fields }
  }
}

export const parseServiceTable = (table: Table<ServiceField>): ParsedImport =>
  interpretDates('serviceTable', listCells(table, 'date'), (dateOrder) => {
    const { records, errors } = readRows(table, createServiceEntryReader(table, dateOrder))
    return { laps: [], serviceEntries: records, errors }
  })
