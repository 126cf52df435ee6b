const SIGNED_NUMBER = /^([+\-−]?)([\d.,]+)$/
const DECIMAL_NUMBER = /^(\d*)(?:[.,](\d*))?$/
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/

const parseUnsignedNumber = (text: string, maxFractionDigits: number): number | null => {
  const decimalMatch = DECIMAL_NUMBER.exec(text)
  if (decimalMatch && (decimalMatch[2] ?? '').length <= maxFractionDigits) {
    return Number(text.replace(',', '.'))
  }
  const [, groupedDigits, , fractionDigits = ''] = GROUPED_NUMBER.exec(text) ?? []
  if (groupedDigits && fractionDigits.length <= maxFractionDigits) {
    return Number(`${groupedDigits.replace(/[.,]/g, '')}.${fractionDigits}`)
  }
  return null
}

/**
 * Parses a number typed with a comma or a period, in any locale. Returns null for invalid text.
 *
 * `maxFractionDigits` resolves a separator before three digits: `4,265` is 4.265 in a field with
 * three decimals, and 4265 in a field with fewer.
 */
export const parseNumberInput = (text: string, maxFractionDigits: number): number | null => {
  const [, sign, digits] = SIGNED_NUMBER.exec(text.replace(/\s/g, '')) ?? []
  const magnitude = digits ? parseUnsignedNumber(digits, maxFractionDigits) : null
  if (magnitude === null || !Number.isFinite(magnitude)) {
    return null
  }
  const isNegative = (sign === '-' || sign === '−') && magnitude !== 0
  return isNegative ? -magnitude : magnitude
}

/** Parses a dollar amount such as `1 249,99 $` to cents. Returns null for invalid text. */
export const parseMoneyInput = (text: string): number | null => {
  const dollars = parseNumberInput(text.replace('$', ''), 2)
  return dollars === null ? null : Math.round(dollars * 100)
}
