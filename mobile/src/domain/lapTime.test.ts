import fc from 'fast-check'

import {
  applyLapTimeMask,
  formatLapGap,
  formatLapTime,
  parseLapTime,
  parseLapTimeInput,
} from '@/domain/lapTime'

const typeCharacters = (characters: string): string =>
  [...characters].reduce((text, character) => applyLapTimeMask(text, text + character), '')

const lapTimeArbitrary = fc.integer({ min: 20_000, max: 900_000 })

test.each([
  [105_200, '1:45.200'],
  [45_007, '0:45.007'],
  [900_000, '15:00.000'],
  [119_999.6, '2:00.000'],
])('formats %d ms as %s', (timeMs, expectedText) => {
  expect(formatLapTime(timeMs)).toBe(expectedText)
})

test.each([
  [531, '+0.531'],
  [12_090, '+12.090'],
  [62_300, '+1:02.300'],
  [-1800, '−1.800'],
])('formats a gap of %d ms as %s', (gapMs, expectedText) => {
  expect(formatLapGap(gapMs)).toBe(expectedText)
})

test.each([
  '1:45.200',
  '1:45,2',
  ' 01:45.20 ',
  '1.45.2',
  '1,45,200',
  `1'45"200`,
  '0:01:45.2',
  '105.2',
])('parses %j as 105200 ms', (text) => {
  expect(parseLapTime(text)).toBe(105_200)
})

test.each(['', 'fast', '1:75.200', '1:5.200', '-1:45.200', '1:45.2.0', '1:61:00', '1e2'])(
  'rejects %j',
  (text) => {
    expect(parseLapTime(text)).toBeNull()
  },
)

test('parsing reverses formatting', () => {
  fc.assert(
    fc.property(lapTimeArbitrary, (timeMs) => parseLapTime(formatLapTime(timeMs)) === timeMs),
    { seed: 1 },
  )
})

describe('lap time field', () => {
  test('typing 145200 gives 1:45.200', () => {
    expect(typeCharacters('145200')).toBe('1:45.200')
  })

  test('pasting 145200 gives 1:45.200', () => {
    expect(applyLapTimeMask('', '145200')).toBe('1:45.200')
  })

  test.each(['1:45,2', '1.45.200', '58.3', '105.2'])('keeps the typed separators of %s', (text) => {
    expect(typeCharacters(text)).toBe(text)
  })

  test('backspace shifts the digits to the right', () => {
    expect(applyLapTimeMask('1:45.200', '1:45.20')).toBe('14.520')
  })

  test('an edit inside the text keeps the other digits in position', () => {
    expect(applyLapTimeMask('1:45.200', '1:4.200')).toBe('1:4.200')
  })

  test('ignores an eighth digit', () => {
    expect(typeCharacters('10452009')).toBe('10:45.200')
  })

  test('rejects three bare digits as ambiguous', () => {
    expect(parseLapTimeInput('145')).toBeNull()
  })

  test('typing any lap time, with or without separators, gives that time', () => {
    fc.assert(
      fc.property(lapTimeArbitrary, fc.boolean(), (timeMs, hasSeparators) => {
        const text = formatLapTime(timeMs)
        const characters = hasSeparators ? text : text.replace(/\D/g, '')
        return parseLapTimeInput(typeCharacters(characters)) === timeMs
      }),
      { seed: 1 },
    )
  })
})
