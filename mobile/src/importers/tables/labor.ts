import { type DecimalSeparator, parseAmount } from '@/importers/tables/amounts'
import { type Columns, createColumnMatcher } from '@/importers/tables/columns'
import { listCells, type Table } from '@/importers/tables/table'
import { normalizeText } from '@/importers/text'

const LABOR_NAMES = `labor, labour, main-d'œuvre, main-d'oeuvre`

/** `labor` is a column whose name says neither money nor hours. */
export type LaborField = 'labor' | 'laborCost' | 'laborHours' | 'laborRate'

/** A job usually takes fewer hours than this, and its labor usually costs more dollars. */
const MAX_USUAL_HOURS = 20
const MINUTES_PER_HOUR = 60
const CURRENCY_PATTERN = /[$€£]|\b(cad|usd|eur|gbp|chf)\b/i
const HOURS_HEADER_PATTERN = /\b(h|hrs?|hours?|heures?|time|temps)\b/
const RATE_HEADER_PATTERN = /\brate\b|\btaux\b|(\/|\bper |\bpar )\s*(h|hr|hour|heure)\b/i
const RATE_SUFFIX_PATTERN = /\/\s*(h|hr|hour|heure)$/i
const DECIMAL_HOURS_PATTERN = /^(\d*[.,]?\d+) ?(h|hrs?|hours?|heures?)?$/i
/** `1:30`, `1:30:00`, `1 h 30` or `45 min`. */
const HOURS_AND_MINUTES_PATTERN = /^(?:(\d+) ?[:h] ?([0-5]\d)(?::00| ?min)?|(\d+) ?min)$/i

const matchCostColumns = createColumnMatcher({
  laborCost: `labor cost, labour cost, cost of labor, cost of labour, coût de la main-d'œuvre,
    coût de la main-d'oeuvre`,
  labor: LABOR_NAMES,
})
const matchHoursColumn = createColumnMatcher({
  laborHours: `${LABOR_NAMES}, labor hours, labour hours, labor hrs, labour hrs, labor time,
    labour time, heures de main-d'œuvre, heures de main-d'oeuvre, hours, hrs, heures`,
})
const matchRateColumn = createColumnMatcher({
  laborRate: `${LABOR_NAMES}, labor rate, labour rate, hourly rate, shop rate, rate, taux horaire,
    taux`,
})

const getHeaderKind = (name: string) => {
  if (RATE_HEADER_PATTERN.test(name)) return 'rate'
  return HOURS_HEADER_PATTERN.test(normalizeText(name)) ? 'hours' : 'cost'
}

/** Tells `Labor ($)`, `Labor (h)` and `Labor ($/h)` apart, which a column matcher does not. */
export const matchLaborColumns = (header: readonly string[]): Columns<LaborField> => {
  const selectNames = (kind: ReturnType<typeof getHeaderKind>) =>
    header.map((name) => (getHeaderKind(name) === kind ? name : ''))
  return {
    ...matchCostColumns(selectNames('cost')),
    ...matchHoursColumn(selectNames('hours')),
    ...matchRateColumn(selectNames('rate')),
  }
}

export const parseHours = (text: string): number | null => {
  const [, decimalHours] = DECIMAL_HOURS_PATTERN.exec(text) ?? []
  if (decimalHours) return Number(decimalHours.replace(',', '.'))
  const [match, hours = 0, minutes, minutesAlone] = HOURS_AND_MINUTES_PATTERN.exec(text) ?? []
  return match ? Number(hours) + Number(minutes ?? minutesAlone) / MINUTES_PER_HOUR : null
}

export const parseHourlyRate = (text: string, decimalSeparator: DecimalSeparator | null) =>
  parseAmount(text.replace(RATE_SUFFIX_PATTERN, ''), decimalSeparator)

/** Returns what the `labor` column holds, or 'labor' when it can be either money or hours. */
const classifyLaborColumn = (table: Table<LaborField>): LaborField => {
  const { labor, laborCost, laborHours, laborRate } = table.columns
  const cells = listCells(table, 'labor')
  const hasCurrency = [labor?.name ?? '', ...cells].some((text) => CURRENCY_PATTERN.test(text))
  if (laborCost) return 'laborHours'
  if (laborHours || hasCurrency) return 'laborCost'
  if (cells.some((cell) => /[:a-z]/i.test(cell) && parseHours(cell) !== null)) return 'laborHours'

  const amounts = cells
    .map((cell) => parseAmount(cell, null))
    .filter((amount): amount is number => typeof amount === 'number' && amount > 0)
  const smallCount = amounts.filter((amount) => amount < MAX_USUAL_HOURS).length
  if (smallCount === 0 || smallCount < amounts.length / 2) return 'laborCost'
  return laborRate ? 'laborHours' : 'labor'
}

/**
 * Leaves the labor columns that give the cost: `laborCost`, or `laborHours` with `laborRate`, or an
 * ambiguous `labor`. Hours without a rate have no cost, and become an ignored column.
 */
export const resolveLaborColumns = <Field extends string>(
  table: Table<Field | LaborField>,
): Table<Field | LaborField> => {
  const columns = { ...table.columns }
  if (columns.labor) {
    const { labor } = columns
    delete columns.labor
    columns[classifyLaborColumn(table)] ??= labor
  }
  if (columns.laborCost || !columns.laborHours || !columns.laborRate) {
    delete columns.laborHours
    delete columns.laborRate
  }
  return { ...table, columns }
}
