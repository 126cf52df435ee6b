import { format } from 'date-fns/format'
import { enCA } from 'date-fns/locale/en-CA'
import { frCA } from 'date-fns/locale/fr-CA'

import { type CalendarDate, toLocalDate } from '@/domain/calendarDate'
import type { Locale } from '@/domain/settings'
import { convertFromMetric, type Quantity, type Unit, type Units } from '@/domain/units'

const NO_BREAK_SPACE = '\u00A0'

const ENGLISH_UNIT_SYMBOLS: Record<Unit, string> = {
  km: 'km',
  mi: 'mi',
  kW: 'kW',
  hp: 'hp',
  Nm: 'Nm',
  lbFt: 'lb-ft',
  kPa: 'kPa',
  psi: 'psi',
  bar: 'bar',
  celsius: '°C',
  fahrenheit: '°F',
}

const UNIT_SYMBOLS: Record<Locale, Record<Unit, string>> = {
  en: ENGLISH_UNIT_SYMBOLS,
  fr: { ...ENGLISH_UNIT_SYMBOLS, hp: 'ch', lbFt: 'lb-pi' },
}

const DEFAULT_FRACTION_DIGITS: Partial<Record<Unit, number>> = { psi: 1, bar: 2 }

const DATE_LOCALES = { en: enCA, fr: frCA }

const DATE_PATTERNS = {
  full: { en: 'MMM d, yyyy', fr: 'd MMM yyyy' },
  monthDay: { en: 'MMM d', fr: 'd MMM' },
  weekday: { en: 'EEE, MMM d', fr: 'EEE d MMM' },
  month: { en: 'MMM', fr: 'MMM' },
  monthYear: { en: 'MMM yyyy', fr: 'MMM yyyy' },
}

const TIME_PATTERNS: Record<Locale, string> = {
  en: `h:mm${NO_BREAK_SPACE}aaaa`,
  fr: `H${NO_BREAK_SPACE}'h'${NO_BREAK_SPACE}mm`,
}

export type DateStyle = keyof typeof DATE_PATTERNS

/** Formats stored (metric) values in one locale and one set of units. */
export interface Formatter {
  locale: Locale
  /** `en-CA` or `fr-CA`. */
  languageTag: string
  units: Units
  getUnitSymbol: (unit: Unit) => string
  formatNumber: (value: number, maxFractionDigits?: number) => string
  /** `+12`, `−3` or `0`. */
  formatSignedNumber: (value: number, maxFractionDigits?: number) => string
  /** The converted number without its unit: `280`. */
  formatValue: (quantity: Quantity, metricValue: number, maxFractionDigits?: number) => string
  /** `280 lb-ft`. */
  formatQuantity: (quantity: Quantity, metricValue: number, maxFractionDigits?: number) => string
  /** `+20`. */
  formatValueDelta: (quantity: 'power' | 'torque', metricDelta: number) => string
  /** `+20 hp`. */
  formatQuantityDelta: (quantity: 'power' | 'torque', metricDelta: number) => string
  /** `$1,249.99` or `1 249,99 $`. */
  formatMoney: (cents: number) => string
  /** `$1,250`. */
  formatRoundedMoney: (cents: number) => string
  formatDate: (date: CalendarDate, style?: DateStyle) => string
  /** `2:05 p.m.` or `14 h 05`, in the phone's time zone. */
  formatTime: (time: Date) => string
}

/** Intl.NumberFormat on iOS rounds a half to the even digit, and elsewhere away from zero. */
const roundHalfUp = (magnitude: number, fractionDigits: number): number =>
  Math.round(magnitude * 10 ** fractionDigits) / 10 ** fractionDigits

export const createFormatter = (locale: Locale, units: Units): Formatter => {
  const languageTag = `${locale}-CA`

  // Constructing an Intl.NumberFormat calls native code on Hermes, so each one is reused.
  const numberFormats = new Map<string, Intl.NumberFormat>()
  const getNumberFormat = (style: 'decimal' | 'currency', maximumFractionDigits: number) => {
    const cacheKey = `${style}:${maximumFractionDigits}`
    const numberFormat =
      numberFormats.get(cacheKey) ??
      new Intl.NumberFormat(languageTag, {
        style,
        currency: 'CAD',
        minimumFractionDigits: style === 'currency' ? maximumFractionDigits : 0,
        maximumFractionDigits,
      })
    numberFormats.set(cacheKey, numberFormat)
    return numberFormat
  }

  const formatNumber = (value: number, maxFractionDigits = 0) => {
    const magnitude = getNumberFormat('decimal', maxFractionDigits).format(
      roundHalfUp(Math.abs(value), maxFractionDigits),
    )
    return value < 0 && magnitude !== '0' ? `−${magnitude}` : magnitude
  }

  const formatSignedNumber = (value: number, maxFractionDigits = 0) => {
    const text = formatNumber(value, maxFractionDigits)
    return value > 0 && text !== '0' ? `+${text}` : text
  }

  const formatValue = (quantity: Quantity, metricValue: number, maxFractionDigits?: number) => {
    const unit = units[quantity]
    const fractionDigits = maxFractionDigits ?? DEFAULT_FRACTION_DIGITS[unit] ?? 0
    return formatNumber(convertFromMetric(metricValue, unit), fractionDigits)
  }

  const formatValueDelta = (quantity: Quantity, metricDelta: number) =>
    formatSignedNumber(convertFromMetric(metricDelta, units[quantity]))

  const formatDate = (date: CalendarDate, style: DateStyle = 'full') => {
    const pattern = DATE_PATTERNS[style][locale]
    // French writes only the first day of a month as an ordinal: `1er juin`.
    const isOrdinal = locale === 'fr' && date.endsWith('-01')
    return format(toLocalDate(date), isOrdinal ? pattern.replace('d', 'do') : pattern, {
      locale: DATE_LOCALES[locale],
    })
  }

  const appendUnit = (text: string, quantity: Quantity) =>
    `${text}${NO_BREAK_SPACE}${UNIT_SYMBOLS[locale][units[quantity]]}`

  return {
    locale,
    languageTag,
    units,
    getUnitSymbol: (unit) => UNIT_SYMBOLS[locale][unit],
    formatNumber,
    formatSignedNumber,
    formatValue,
    formatQuantity: (quantity, metricValue, maxFractionDigits) =>
      appendUnit(formatValue(quantity, metricValue, maxFractionDigits), quantity),
    formatValueDelta,
    formatQuantityDelta: (quantity, metricDelta) =>
      appendUnit(formatValueDelta(quantity, metricDelta), quantity),
    formatMoney: (cents) => getNumberFormat('currency', 2).format(cents / 100),
    formatRoundedMoney: (cents) =>
      getNumberFormat('currency', 0).format(roundHalfUp(cents / 100, 0)),
    formatDate,
    formatTime: (time) => format(time, TIME_PATTERNS[locale]),
  }
}
