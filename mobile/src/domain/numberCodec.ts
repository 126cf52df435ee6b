import type { Formatter } from '@/domain/formatter'
import { parseMoneyInput, parseNumberInput } from '@/domain/numberInput'
import { convertToMetric, type Quantity } from '@/domain/units'

/** How a number field converts between its text and the stored value. */
export interface NumberCodec {
  unitSymbol?: string
  hasFraction: boolean
  /** Returns the stored value, or null for invalid text. */
  parse: (text: string) => number | null
  formatInput: (storedValue: number) => string
  formatWithUnit: (storedValue: number) => string
}

export const createIntegerCodec = (formatter: Formatter): NumberCodec => ({
  hasFraction: false,
  parse: (text) => parseNumberInput(text, 0),
  formatInput: formatter.formatNumber,
  formatWithUnit: formatter.formatNumber,
})

/** Stores cents. */
export const createMoneyCodec = (formatter: Formatter): NumberCodec => ({
  unitSymbol: '$',
  hasFraction: true,
  parse: parseMoneyInput,
  formatInput: (cents) => formatter.formatMoney(cents).replace('$', '').trim(),
  formatWithUnit: formatter.formatMoney,
})

/** Shows the user's unit and stores the metric one. */
export const createQuantityCodec = (
  formatter: Formatter,
  quantity: Quantity,
  maxFractionDigits: number,
): NumberCodec => {
  const unit = formatter.units[quantity]
  return {
    unitSymbol: formatter.getUnitSymbol(unit),
    hasFraction: maxFractionDigits > 0,
    parse: (text) => {
      const value = parseNumberInput(text, maxFractionDigits)
      return value === null ? null : convertToMetric(value, unit)
    },
    formatInput: (metricValue) => formatter.formatValue(quantity, metricValue, maxFractionDigits),
    formatWithUnit: (metricValue) =>
      formatter.formatQuantity(quantity, metricValue, maxFractionDigits),
  }
}

/** Stores whole kilometres. */
export const createOdometerCodec = (formatter: Formatter): NumberCodec => {
  const distanceCodec = createQuantityCodec(formatter, 'distance', 0)
  return {
    ...distanceCodec,
    parse: (text) => {
      const distanceKm = distanceCodec.parse(text)
      return distanceKm === null ? null : Math.round(distanceKm)
    },
  }
}
