const MS_PER_SECOND = 1000
const MS_PER_MINUTE = 60_000
const MAX_DIGIT_COUNT = 7

const DURATION_PATTERN = /^(?:(?:(\d{1,2}):)?(\d{1,3})[:'])?(\d{1,4})(?:[.,"](\d{0,9}))?$/
/** `1.45.200`: a decimal keypad has no colon, so its separator is accepted twice. */
const KEYPAD_MINUTES_PATTERN = /^(\d{1,2})[.,](?=\d{2}[.,])/

const padNumber = (value: number, length: number): string => String(value).padStart(length, '0')

/** Formats 105200 as `1:45.200`. Timing notation is the same in every locale. */
export const formatLapTime = (timeMs: number): string => {
  const roundedMs = Math.round(timeMs)
  const minutes = Math.floor(roundedMs / MS_PER_MINUTE)
  const seconds = Math.floor((roundedMs % MS_PER_MINUTE) / MS_PER_SECOND)
  return `${minutes}:${padNumber(seconds, 2)}.${padNumber(roundedMs % MS_PER_SECOND, 3)}`
}

/** Formats an unsigned difference as `0.531`, or as `1:02.300` from one minute up. */
export const formatLapDifference = (differenceMs: number): string =>
  formatLapTime(Math.abs(differenceMs)).replace(/^0:0?/, '')

/** Formats a signed difference as `+0.531` or `−0.531`. */
export const formatLapGap = (gapMs: number): string =>
  `${gapMs < 0 ? '−' : '+'}${formatLapDifference(gapMs)}`

/**
 * Parses `1:45.200`, `1:45,2`, `1.45.200`, `1'45"200`, `00:01:45.200` or seconds (`105.2`) into
 * milliseconds. Returns null for any other text. The lap time range is not checked.
 */
export const parseLapTime = (text: string): number | null => {
  const match = DURATION_PATTERN.exec(text.trim().replace(KEYPAD_MINUTES_PATTERN, '$1:'))
  if (!match) return null
  const [, hours, minutes, seconds = '', fraction = ''] = match
  if (minutes !== undefined && (seconds.length !== 2 || Number(seconds) >= 60)) return null
  if (hours !== undefined && Number(minutes) >= 60) return null

  const minuteCount = Number(hours ?? 0) * 60 + Number(minutes ?? 0)
  const fractionMs = Math.round(Number(fraction.padEnd(9, '0')) / 1e6)
  return minuteCount * MS_PER_MINUTE + Number(seconds) * MS_PER_SECOND + fractionMs
}

const extractDigits = (text: string): string => text.replace(/\D/g, '')

const insertSeparators = (digits: string): string => {
  if (digits.length <= 3) return digits
  const secondsText = `${digits.slice(-5, -3)}.${digits.slice(-3)}`
  return digits.length <= 5 ? secondsText : `${digits.slice(0, -5)}:${secondsText}`
}

/**
 * Returns the text of the lap time field after an edit from `previousText` to `nextText`. Digits
 * fill from the right, so `145200` becomes `1:45.200`. Separators that the user typed are kept.
 */
export const applyLapTimeMask = (previousText: string, nextText: string): string => {
  const previousDigits = extractDigits(previousText)
  const nextDigits = extractDigits(nextText)
  const wasMasked = previousDigits.length > 3 && previousText === insertSeparators(previousDigits)
  const isDigitAppended = nextDigits.startsWith(previousDigits) && /\.\d{4,}$/.test(nextText)
  const isLastDigitDeleted = nextText === previousText.slice(0, -1)
  const shouldMask =
    nextText === nextDigits || (wasMasked && (isDigitAppended || isLastDigitDeleted))

  if (!shouldMask) return nextText
  return nextDigits.length > MAX_DIGIT_COUNT ? previousText : insertSeparators(nextDigits)
}

/** Parses the lap time field. Three bare digits are refused: `145` can be 145 s or 1:45. */
export const parseLapTimeInput = (text: string): number | null =>
  /^\d{3}$/.test(text) ? null : parseLapTime(applyLapTimeMask('', text))
