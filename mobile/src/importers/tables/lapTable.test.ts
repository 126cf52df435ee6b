import { parseLines, summarizeLaps } from '@test/importFixtures'

const getTimesMs = (...lines: string[]) => parseLines(...lines).laps.map((lap) => lap.timeMs)

describe('with a header', () => {
  test('a row becomes a lap in stored units', () => {
    const { laps } = parseLines(
      'Date;Circuit;Temps au tour;Météo;Temp (°F);FL (bar);FR (bar);RL (bar);RR (bar)',
      '2026-06-13;Sanair;1:45,2;Mouillé;68;2;2;2,5;2,5',
    )

    expect(laps).toMatchObject([
      {
        date: '2026-06-13',
        trackName: 'Sanair',
        timeMs: 105_200,
        conditions: 'wet',
        airTempC: 20,
        pressuresKpa: [200, 200, 250, 250],
      },
    ])
  })

  test('Lap Time is preferred to the time of day', () => {
    expect(getTimesMs('Time,Lap Time', '14:32,1:9.178')).toEqual([69_178])
  })

  test('times under Lap are preferred to the time of day', () => {
    expect(getTimesMs('Time,Lap', '10:15,1:38.2', '10:17,1:37.9')).toEqual([98_200, 97_900])
  })

  test('Time is preferred to the best time of the session', () => {
    expect(getTimesMs('Time,Best time', '1:40.0,1:37.9', '1:37.9,1:37.9')).toEqual([
      100_000, 97_900,
    ])
  })

  test('Best lap is preferred to the time of day', () => {
    expect(getTimesMs('Time,Best lap', '10:15,1:40.0', '11:30,1:37.9')).toEqual([100_000, 97_900])
  })

  test('a single column keeps its decimal commas', () => {
    expect(getTimesMs('Lap time', '1:45,2')).toEqual([105_200])
  })

  test('a time outside the lap range is an error', () => {
    expect(parseLines('Lap,Time', '1,0:05.000').errors).toMatchObject([{ code: 'outOfRange' }])
  })

  test('a temperature without a unit is an error', () => {
    expect(parseLines('Time,Temp', '1:45.2,45').errors).toMatchObject([{ code: 'missingUnit' }])
  })

  test('the samples of an unknown data logger are not read as laps', () => {
    const samples = Array.from({ length: 100 }, (_, index) => `${index / 2},120.5`)

    expect(() => parseLines('Time,Speed', ...samples)).toThrow(
      expect.objectContaining({ code: 'unrecognizedFormat' }),
    )
  })
})

describe('without a header', () => {
  test.each([
    ['one time a line', ['1:45.200', '', '1:47,0']],
    ['times on one line', ['1:45.2, 1:47.0']],
    ['labels and gaps', ['Saturday', 'Lap 1: 1:45.200', '2. 1:47.000 +1.800']],
    ['lap numbers', ['1,1:45.200', '2,1:47.000']],
    ['seconds', ['105.2', '107,0']],
    ['unit letters', ['1m45.2s', 'Lap 2 - 1 min 47.0 s']],
    ['a summary', ['1:45.2 (best)', '1:47.0', 'Best: 1:45.2', 'avg 1:46.1', 'Optimal 1:44.0']],
  ])('%s', (_, lines) => {
    expect(getTimesMs(...lines)).toEqual([105_200, 107_000])
  })

  test('labelled out and in laps are excluded', () => {
    expect(summarizeLaps(parseLines('Out 1:10.000', '1:45.200', '1:20.000 in lap'))).toEqual([
      [70_000, 'outLap'],
      [105_200, null],
      [80_000, 'inLap'],
    ])
  })

  test('a best lap that no other line holds is kept', () => {
    expect(getTimesMs('Best: 1:45.2')).toEqual([105_200])
  })

  test('sector times never become laps', () => {
    expect(parseLines('1:47.000', '1:45.200 35.100 34.900 35.200')).toMatchObject({
      laps: [{ timeMs: 107_000 }],
      errors: [{ rowNumber: 2, code: 'invalidLapTime' }],
    })
  })

  test('a row of bare numbers never becomes laps', () => {
    expect(() => parseLines('25.0,46.1,74.6')).toThrow(
      expect.objectContaining({ code: 'unrecognizedFormat' }),
    )
  })

  test('the costs of a table with unknown headers never become laps', () => {
    expect(() => parseLines('Datum,Kosten', '2025-03-14,89.95', '2025-04-14,99.95')).toThrow(
      expect.objectContaining({ code: 'unrecognizedFormat' }),
    )
  })
})
