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
