import { createFormatter } from '@/domain/formatter'
import { resolveUnits } from '@/domain/settings'
import { SYSTEM_UNITS } from '@/domain/units'

const imperial = createFormatter('en', SYSTEM_UNITS.imperial)
const french = createFormatter('fr', SYSTEM_UNITS.metric)

test('380 Nm is 280 lb-ft', () => {
  expect(imperial.formatQuantity('torque', 380)).toBe('280\u00A0lb-ft')
})

test('a gain of 15 kW is 20 hp', () => {
  expect(imperial.formatQuantityDelta('power', 15)).toBe('+20\u00A0hp')
})

test('a loss that rounds to zero has no sign', () => {
  expect(imperial.formatValueDelta('power', -0.1)).toBe('0')
})

test('French money has a decimal comma and a trailing dollar sign', () => {
  expect(french.formatMoney(48_995)).toBe('489,95\u00A0$')
})

test('a calendar date keeps its day in a time zone behind UTC', () => {
  expect(imperial.formatDate('2026-06-01')).toBe('Jun 1, 2026')
})

test('a pressure override leaves the other units metric', () => {
  expect(resolveUnits({ unitSystem: 'metric', unitOverrides: { pressure: 'psi' } })).toMatchObject({
    distance: 'km',
    pressure: 'psi',
  })
})

test.each([
  [imperial, '2:05\u00A0p.m.'],
  [french, '14\u00A0h\u00A005'],
])('the time of day follows the language (%#)', (formatter, expected) => {
  expect(formatter.formatTime(new Date(2026, 5, 1, 14, 5))).toBe(expected)
})

describe('where Intl rounds a half to the even digit, as on iOS', () => {
  const { NumberFormat } = Intl

  beforeEach(() => {
    jest
      .spyOn(Intl, 'NumberFormat')
      .mockImplementation(
        (locale, options) => new NumberFormat(locale, { ...options, roundingMode: 'halfEven' }),
      )
  })

  afterEach(() => jest.restoreAllMocks())

  test('212.5 kW is displayed as 213', () => {
    expect(createFormatter('en', SYSTEM_UNITS.metric).formatValue('power', 212.5)).toBe('213')
  })

  test('$1,250.50 is rounded to $1,251', () => {
    expect(createFormatter('en', SYSTEM_UNITS.metric).formatRoundedMoney(125_050)).toBe('$1,251')
  })
})

test.each([
  ['2026-06-01', '1er juin 2026'],
  ['2026-06-21', '21 juin 2026'],
])('%s is %s in French', (date, expectedText) => {
  expect(french.formatDate(date)).toBe(expectedText)
})
