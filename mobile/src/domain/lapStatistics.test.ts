import {
  calculateLapStatistics,
  calculateTrackStatistics,
  findLatestLap,
  groupLapsByDay,
} from '@/domain/lapStatistics'
import { createLap } from '@test/recordFactories'

test('laps of 1:45.200 and 1:47.000 give a best of 1:45.200 and an average of 1:46.100', () => {
  const laps = [createLap({ timeMs: 107_000 }), createLap({ timeMs: 105_200 })]

  expect(calculateLapStatistics(laps)).toMatchObject({
    bestLap: { timeMs: 105_200 },
    averageMs: 106_100,
    lapCount: 2,
  })
})

test('an empty list has no statistics', () => {
  expect(calculateLapStatistics([])).toBeNull()
})

test('the earlier of two equal times is the best lap', () => {
  const laps = [createLap({ date: '2026-07-01' }), createLap({ date: '2026-06-01' })]

  expect(calculateLapStatistics(laps)?.bestLap.date).toBe('2026-06-01')
})

test('tracks have separate statistics, the most recently driven first', () => {
  const laps = [
    createLap({ trackId: 'older', date: '2026-06-01', timeMs: 90_000 }),
    createLap({ trackId: 'newer', date: '2026-07-01', timeMs: 100_000 }),
    createLap({ trackId: 'newer', date: '2026-05-01', timeMs: 102_000 }),
  ]

  expect(calculateTrackStatistics(laps)).toMatchObject([
    { trackId: 'newer', averageMs: 101_000, lapCount: 2 },
    { trackId: 'older', averageMs: 90_000, lapCount: 1 },
  ])
})

test('each day has its own best lap', () => {
  const laps = [
    createLap({ date: '2026-07-01', timeMs: 101_000 }),
    createLap({ date: '2026-06-01', timeMs: 103_000 }),
    createLap({ date: '2026-07-01', timeMs: 100_000 }),
  ]

  expect(groupLapsByDay(laps)).toMatchObject([
    { date: '2026-06-01', bestLap: { timeMs: 103_000 } },
    { date: '2026-07-01', bestLap: { timeMs: 100_000 } },
  ])
})

test('the latest lap of a day is the one logged last', () => {
  const latestLap = createLap({ createdAt: '2026-06-01T15:00:00.000Z' })

  expect(findLatestLap([latestLap, createLap({ createdAt: '2026-06-01T14:00:00.000Z' })])).toBe(
    latestLap,
  )
})
