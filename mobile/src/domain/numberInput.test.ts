import fc from 'fast-check'

import { createFormatter } from '@/domain/formatter'
import { parseMoneyInput, parseNumberInput } from '@/domain/numberInput'
import { LOCALES } from '@/domain/settings'
import { SYSTEM_UNITS } from '@/domain/units'

test.each([
  ['489,95', 48995],
  ['89,5', 8950],
  ['89.5', 8950],
  ['1\u00A0249,99\u00A0$', 124999],
  ['1\u202F249,99 $', 124999],
  ['$1,249.99', 124999],
  ['1.249,99', 124999],
  ['1,250', 125000],
  ['19.99', 1999],
])('the amount %s is %i cents', (text, expectedCents) => {
  expect(parseMoneyInput(text)).toBe(expectedCents)
})

test.each(['12,3,4', '', ',', '-', 'abc', '1e3', '0,250', '1,250,00', '12.3456', '5$$'])(
  'the amount "%s" is invalid',
  (text) => {
    expect(parseMoneyInput(text)).toBeNull()
  },
)

test('three digits after a comma are decimals in a field with three decimals', () => {
  expect(parseNumberInput('4,265', 3)).toBe(4.265)
})

test('three digits after a comma are thousands in an integer field', () => {
  expect(parseNumberInput('84,500', 0)).toBe(84500)
})

test.each(['-5,5', '−5.5'])('%s is negative', (text) => {
  expect(parseNumberInput(text, 1)).toBe(-5.5)
})

test.each(LOCALES)('every amount formatted in %s parses to the same cents', (locale) => {
  const { formatMoney } = createFormatter(locale, SYSTEM_UNITS.metric)

  fc.assert(
    fc.property(fc.nat(100_000_000), (cents) => {
      expect(parseMoneyInput(formatMoney(cents))).toBe(cents)
    }),
  )
})

test('any text parses to a finite number or null', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,-+ e') }), (text) => {
      expect(Number.isFinite(parseNumberInput(text, 2) ?? 0)).toBe(true)
    }),
  )
})
