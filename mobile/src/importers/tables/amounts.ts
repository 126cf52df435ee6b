import { parseNumberInput } from '@/domain/numberInput'
import { parseDecimal } from '@/importers/text'

export type DecimalSeparator = '.' | ','

const MAX_FRACTION_DIGITS = 20
const AFFIX_PATTERN = /(ca|us|c|r)?\$|[€£¥₹¤]|kr|cad|usd|eur|gbp|chf|kms?|miles|mi|[\s'’]/gi
const EXPONENT_PATTERN = /^\d+([.,]\d+)?e[+-]?\d{1,2}$/i
/** `1,250` is 1250 or 1.25, depending on the file's decimal separator. */
const THREE_DIGIT_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/

const removeAffixes = (text: string): string => text.replace(AFFIX_PATTERN, '')

const getSeparatorEvidence = (text: string): string | undefined => {
  const digits = removeAffixes(text)
  const [, separator] = /([.,])\d+$/.exec(digits) ?? []
  const isRepeated = separator !== undefined && digits.split(separator).length > 2
  return isRepeated || THREE_DIGIT_PATTERN.test(digits) ? undefined : separator
}

/** Returns the decimal separator of the first unambiguous value of a column, if there is one. */
export const findDecimalSeparator = (texts: readonly string[]): DecimalSeparator | null =>
  texts.map(getSeparatorEvidence).find((separator) => separator === '.' || separator === ',') ??
  null

/**
 * Parses a cost or a distance, with its grouping and its currency or unit symbol. Three digits
 * after `decimalSeparator` give 'ambiguous'; after the other separator they are a group.
 */
export const parseAmount = (
  text: string,
  decimalSeparator: DecimalSeparator | null,
): number | 'ambiguous' | null => {
  const digits = removeAffixes(text)
  if (EXPONENT_PATTERN.test(digits)) return parseDecimal(digits)
  const [, separator] = THREE_DIGIT_PATTERN.exec(digits) ?? []
  if (separator === undefined) return parseNumberInput(digits, MAX_FRACTION_DIGITS)
  return separator === decimalSeparator ? 'ambiguous' : parseNumberInput(digits, 0)
}
