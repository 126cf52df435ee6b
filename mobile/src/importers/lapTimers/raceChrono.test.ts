import {
  createRaceChronoCsv,
  parseLines,
  type RaceChronoRow,
  summarizeLaps,
} from '@test/importFixtures'

const parseRows = (...rows: RaceChronoRow[]) => parseLines(createRaceChronoCsv(rows))

test('a circuit lap ends at the first row of the next lap', () => {
  const content = parseRows([0, ''], [10, 1], [115, 1], [115.2, 2], [119, 2])

  expect(summarizeLaps(content)[0]).toEqual([105_200, null])
})

test('a point-to-point lap ends at its own last row', () => {
  const content = parseRows([0, ''], [10, 1], [115.2, 1], [116, ''])

  expect(summarizeLaps(content)).toEqual([[105_200, null]])
})

test('the laps at the start and the end of the file are incomplete', () => {
  const content = parseRows([0, 3], [40, 4], [145, 5], [190, 5])

  expect(summarizeLaps(content)).toEqual([
    [40_000, 'incompleteLap'],
    [105_000, null],
    [45_000, 'incompleteLap'],
  ])
})

test('a lap is not timed across fragments', () => {
  const content = parseRows([0, ''], [10, 1], [70, 1], [300, 1, 30, 1], [350, 2, 30, 1])

  expect(content.laps.filter((lap) => lap.exclusionReason === null)).toEqual([])
})

test('a row without its lap number does not split a lap into two valid laps', () => {
  const content = parseRows([0, ''], [10, 1], [60, 1], [61, ''], [62, 1], [115, 2])

  expect(content.laps.filter((lap) => lap.exclusionReason === null)).toEqual([])
})

test('a lap with a long stop is excluded', () => {
  const content = parseRows([0, ''], [10, 1], [50, 1, 0], [80, 1, 0], [81, 1], [150, 2])

  expect(summarizeLaps(content)[0]).toEqual([140_000, 'longStop'])
})

test('a stop before the line does not exclude the lap that follows', () => {
  const content = parseRows([0, '', 0], [60, '', 0], [61, 1, 0], [62, 1], [166, 2])

  expect(summarizeLaps(content)[0]).toEqual([105_000, null])
})

test('a lap that spans several circuits is excluded', () => {
  const content = parseRows([0, ''], [10, 1], [115, 2], [222, 3], [540, 4])

  expect(summarizeLaps(content)[2]).toEqual([318_000, 'slowLap'])
})

test('the date is the local day of the samples', () => {
  expect(parseRows([0, ''], [10, 1], [115, 2]).laps[0]).toMatchObject({
    date: '2026-06-13',
    trackName: 'Mont-Tremblant',
  })
})

test('semicolons and decimal commas give the same laps', () => {
  const csv = createRaceChronoCsv([
    [0, ''],
    [10.5, 1],
    [115.7, 2],
  ])

  expect(parseLines(csv.replaceAll(',', ';').replaceAll('.', ','))).toEqual(parseLines(csv))
})

test('a lap number that is not an integer makes the file malformed', () => {
  const text = createRaceChronoCsv([
    [0, ''],
    [10, 7],
  ]).replace(',0,7,', ',0,#REF!,')

  expect(() => parseLines(text)).toThrow(expect.objectContaining({ code: 'malformedFile' }))
})
