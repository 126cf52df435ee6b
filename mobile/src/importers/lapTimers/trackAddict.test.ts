import { EVENING_UNIX_SECONDS, parseLines, summarizeLaps } from '@test/importFixtures'

const createSample = (seconds: number, speedMph = 80) =>
  `${seconds},${EVENING_UNIX_SECONDS + seconds},0,${speedMph}`

const parseSession = (...lapRows: string[]) =>
  parseLines(
    '# RaceRender Data: TrackAddict 4.8.0 on iOS 15.5 [iPhone12,1] (Mode: 0)',
    '# Vehicle: 2019 Golf R',
    '"Time","UTC Time","Lap","Speed (MPH)"',
    createSample(0),
    createSample(61),
    '# Lap 0: 00:01:00.500',
    ...lapRows,
    createSample(166),
    '# Lap 1: 00:01:45.200',
    createSample(196),
    '# Session End',
  )

test('only the lap between the out lap and the unfinished lap is selected', () => {
  expect(summarizeLaps(parseSession())).toEqual([
    [60_500, 'outLap'],
    [105_200, null],
    [30_000, 'incompleteLap'],
  ])
})

test('pit lane comments do not exclude a lap', () => {
  const content = parseSession('# Pit Lane Entry', createSample(80), '# Pit Lane Exit')

  expect(content.laps[1]?.exclusionReason).toBeNull()
})

test('a lap with a long stop is excluded', () => {
  const content = parseSession(createSample(80, 0), createSample(110, 1))

  expect(content.laps[1]?.exclusionReason).toBe('longStop')
})

test('a lap has the local date and the car, and no track', () => {
  expect(parseSession().laps[1]).toMatchObject({
    date: '2026-06-13',
    vehicleName: '2019 Golf R',
    trackName: null,
  })
})
