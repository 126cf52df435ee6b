export const VIN_LENGTH = 17

const CHECK_DIGIT_INDEX = 8
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2]

/** A character's value is its index modulo 10 (49 CFR 565.15). A period fills an unused index. */
const TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ'

export type VinProblem = 'alphabet' | 'length' | 'checkDigit'

/** Removes the spaces and dashes of a pasted VIN, and converts it to upper case. */
export const normalizeVin = (text: string): string => text.replace(/[\s-]/g, '').toUpperCase()

const calculateCheckDigit = (vin: string): string => {
  const sum = POSITION_WEIGHTS.reduce(
    (total, weight, index) => total + weight * (TRANSLITERATION.indexOf(vin.charAt(index)) % 10),
    0,
  )
  return '0123456789X'.charAt(sum % 11)
}

/** Checks what holds in every market. Most European VINs have no check digit. */
export const findVinFormatProblem = (vin: string): VinProblem | null => {
  if (/[^A-HJ-NPR-Z0-9]/.test(vin)) {
    return 'alphabet'
  }
  return vin.length === VIN_LENGTH ? null : 'length'
}

/** Checks a North American VIN. */
export const findVinProblem = (vin: string): VinProblem | null =>
  findVinFormatProblem(vin) ??
  (vin.charAt(CHECK_DIGIT_INDEX) === calculateCheckDigit(vin) ? null : 'checkDigit')
