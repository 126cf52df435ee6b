import fc from 'fast-check'

import { calculateLapProgress, calculateTimeTicks } from '@/domain/lapProgress'
import { createBuildPart, createLap } from '@test/recordFactories'

const laps = [
  createLap({ date: '2026-06-01', timeMs: 118_000 }),
  createLap({ date: '2026-07-01', timeMs: 116_000 }),
  createLap({ date: '2026-07-01', timeMs: 115_000 }),
  createLap({ date: '2026-08-01', timeMs: 115_500 }),
]

test('each point compares its best lap with the previous day', () => {
  expect(calculateLapProgress(laps, []).map((point) => point.changeMs)).toEqual([null, -3000, 500])
})

test('an install is attached to the first day driven with the part', () => {
  const coilovers = createBuildPart({ state: 'installed', installedAt: '2026-06-15' })

  const points = calculateLapProgress(laps, [coilovers])

  expect(points.map((point) => point.installedParts)).toEqual([[], [coilovers], []])
})

test('a part installed and removed between two days is not marked', () => {
  const part = createBuildPart({
    state: 'removed',
    installedAt: '2026-06-10',
    removedAt: '2026-06-20',
  })

  expect(calculateLapProgress(laps, [part]).flatMap((point) => point.installedParts)).toEqual([])
})

test('two to four ticks span any range of lap times', () => {
  const lapTime = fc.integer({ min: 20_000, max: 900_000 })

  fc.assert(
    fc.property(lapTime, lapTime, (firstMs, secondMs) => {
      const [minimumMs, maximumMs] = [Math.min(firstMs, secondMs), Math.max(firstMs, secondMs)]
      const ticks = calculateTimeTicks(minimumMs, maximumMs)

      expect([2, 3, 4]).toContain(new Set(ticks).size)
      expect(ticks[0]).toBeLessThanOrEqual(minimumMs)
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(maximumMs)
    }),
    { seed: 1, examples: [[100_000, 100_000]] },
  )
})
