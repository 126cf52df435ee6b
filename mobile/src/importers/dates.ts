import { addDays } from 'date-fns/addDays'

import { type CalendarDate, isCalendarDate, toCalendarDate } from '@/domain/calendarDate'
import { isInRange, RANGES } from '@/domain/limits'
import { normalizeText } from '@/importers/text'
import { DATE_ORDERS, type DateOrder } from '@/importers/types'

const MAX_DATE_LENGTH = 80
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 70
const SPREADSHEET_EPOCH = new Date(1899, 11, 30)

const MONTH_PATTERNS = [
  /^jan(uary|v|vier)?$/,
  /^(feb(ruary)?|fev(r|rier)?)$/,
  /^mar(ch|s)?$/,
  /^(apr|avr)(il)?$/,
  /^(may|mai)$/,
  /^(june?|juin)$/,
  /^(july?|juil(l|let)?)$/,
  /^(aug(ust)?|aout?)$/,
  /^sep(t|tember|tembre)?$/,
  /^oct(ober|obre)?$/,
  /^nov(ember|embre)?$/,
  /^dec(ember|embre)?$/,
]

const TIME_OF_DAY_PATTERN = /[\sT,]\d{1,2}(:|\s?h\s?)\d{2}.*$/i

const createDate = (yearText = '', monthText = '', dayText = ''): CalendarDate | null => {
  const century = Number(yearText) < FIRST_TWO_DIGIT_YEAR_OF_1900S ? '20' : '19'
  const year = yearText.length === 2 ? century + yearText : yearText
  const date = `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`
  return isCalendarDate(date) && isInRange(Number(year), RANGES.year) ? date : null
}

const findMonthNumber = (word: string): number =>
  MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1

const parseSpelledDate = (text: string): CalendarDate | null => {
  const words = normalizeText(text).match(/[a-z]+|\d+/g) ?? []
  // The last match is the month: French abbreviates Tuesday as `mar.`.
  const monthNumber = words.map(findMonthNumber).findLast(Boolean)
  const [first, second, ...extraNumbers] = words.filter((word) => /^\d/.test(word))
  if (!monthNumber || extraNumbers.length > 0) return null
  return first?.length === 4
    ? createDate(first, String(monthNumber), second)
    : createDate(second, String(monthNumber), first)
}

/**
 * Parses a numeric, spelled (English or French) or spreadsheet serial date, ignoring any time of
 * day. `order` applies only to numeric dates that do not start with a four-digit year.
 */
export const parseDate = (cellText: string, order: DateOrder): CalendarDate | null => {
  if (cellText.length > MAX_DATE_LENGTH) return null
  const text = cellText
    .trim()
    .replace(TIME_OF_DAY_PATTERN, '')
    .replace(/[\s,.]+$/, '')
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(text)) {
    return toCalendarDate(addDays(SPREADSHEET_EPOCH, parseInt(text, 10)))
  }
  const [, first, second, third] =
    /^(\d{4})(\d{2})(\d{2})$/.exec(text) ??
    /^(\d{1,4})[-/. ]+(\d{1,2})[-/. ]+(\d{1,4})$/.exec(text) ??
    []
  if (first === undefined) return parseSpelledDate(text)
  if (first.length === 4) return createDate(first, second, third)
  if (order === 'dayFirst') return createDate(third, second, first)
  if (order === 'monthFirst') return createDate(third, first, second)
  // `24-05-01` is the short date format of French Canada.
  return /^\d{2}-\d{2}-\d{2}$/.test(text) ? createDate(first, second, third) : null
}

/** Returns the orders that parse the most texts, less those that give another order's dates. */
export const findDateOrders = (texts: readonly string[]): [DateOrder, ...DateOrder[]] => {
  const candidates = DATE_ORDERS.map((order) => {
    const dates = texts.map((text) => parseDate(text, order))
    return { order, signature: dates.join(), validCount: dates.filter(Boolean).length }
  })
  const maxValidCount = Math.max(...candidates.map(({ validCount }) => validCount))
  const [firstOrder = 'dayFirst', ...otherOrders] = candidates
    .filter(
      (candidate) =>
        candidate.validCount === maxValidCount &&
        candidate === candidates.find(({ signature }) => signature === candidate.signature),
    )
    .map(({ order }) => order)
  return [firstOrder, ...otherOrders]
}

/** Returns null for an invalid date, and for one such as `01/02/2020`. */
export const parseUnambiguousDate = (text: string): CalendarDate | null => {
  const [order, ...otherOrders] = findDateOrders([text])
  return otherOrders.length === 0 ? parseDate(text, order) : null
}
