import { parseLines, summarizeLaps } from '@test/importFixtures'

const PREAMBLE = [
  '"Format","AiM CSV File"',
  '"Session","Calabogie"',
  '"Date","Saturday, June 13, 2026"',
  '"Time","3:50 PM"',
]
const MARKERS = '"Beacon Markers","90.5","195.701","260"'
const EXPECTED_LAPS = [
  [90_500, 'outLap'],
  [105_201, null],
  [64_299, 'inLap'],
]

test('the first and last segments are the out lap and the in lap', () => {
  const content = parseLines(...PREAMBLE, '"Segment Times","1:30.500","1:45.201","1:04.299"')

  expect(summarizeLaps(content)).toEqual(EXPECTED_LAPS)
})

test('markers replace segment times that a spreadsheet rounded', () => {
  const content = parseLines(...PREAMBLE, MARKERS, 'Segment Times,01:30.5,01:45.2,01:04.3,,,')

  expect(summarizeLaps(content)).toEqual(EXPECTED_LAPS)
})

test('markers can be listed in one cell', () => {
  const content = parseLines(...PREAMBLE, '"Beacon Markers","90.5, 195.701, 260"')

  expect(summarizeLaps(content)).toEqual(EXPECTED_LAPS)
})

test('the session gives the track and the date', () => {
  expect(parseLines(...PREAMBLE, MARKERS).laps[1]).toMatchObject({
    trackName: 'Calabogie',
    date: '2026-06-13',
  })
})

test('a lap with a long stop is excluded', () => {
  const samples = ['', '"Time","GPS Speed"', '"s","km/h"', '', '100,0', '130,0', '131,60']

  expect(parseLines(...PREAMBLE, MARKERS, ...samples).laps[1]?.exclusionReason).toBe('longStop')
})
