import fc from 'fast-check'

import { findVinFormatProblem, findVinProblem, normalizeVin, VIN_LENGTH } from '@/domain/vin'

const VALID_VIN = 'WBSBL93414PN00001'

test.each([VALID_VIN, 'WP0AA2998VS320001', 'WVWVF7AU4JW000001', 'WAUMFAFMXCA134090'])(
  '%s is valid',
  (vin) => {
    expect(findVinProblem(vin)).toBeNull()
  },
)

test.each(['WVWZZZAUZJW000001', 'WBSBL91000JP00001', 'WBSBL93424PN00001'])(
  '%s has a wrong check digit',
  (vin) => {
    expect(findVinProblem(vin)).toBe('checkDigit')
  },
)

test.each(['I', 'O', 'Q', 'É', '.'])('%s is outside the alphabet', (character) => {
  expect(findVinProblem(character + VALID_VIN.slice(1))).toBe('alphabet')
})

test.each([VALID_VIN.slice(1), `${VALID_VIN}1`])('%s has the wrong length', (vin) => {
  expect(findVinProblem(vin)).toBe('length')
})

test('the format check accepts a European VIN', () => {
  expect(findVinFormatProblem('WVWZZZAUZJW000001')).toBeNull()
})

test('a pasted VIN loses its separators and lower case', () => {
  expect(normalizeVin(' wbs-bl9341 4pn00001\n')).toBe(VALID_VIN)
})

test('exactly one check digit is valid for any VIN', () => {
  const characters = fc.constantFrom(...'ABCDEFGHJKLMNPRSTUVWXYZ0123456789')

  fc.assert(
    fc.property(
      fc.string({ unit: characters, minLength: VIN_LENGTH, maxLength: VIN_LENGTH }),
      (vin) => {
        const candidates = [...'0123456789X'].map((digit) => vin.slice(0, 8) + digit + vin.slice(9))

        expect(candidates.filter((candidate) => findVinProblem(candidate) === null)).toHaveLength(1)
      },
    ),
  )
})
