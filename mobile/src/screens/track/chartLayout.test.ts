import { calculateLapProgress } from '@/domain/lapProgress'
import { createChartLayout, createMarkerLabel } from '@/screens/track/chartLayout'
import { createLap } from '@test/recordFactories'

const laps = ['2026-05-01', '2026-05-02', '2026-09-01'].map((date) => createLap({ date }))
const layout = createChartLayout(calculateLapProgress(laps, []), 326)

test('a touch selects the nearest day', () => {
  expect(layout.getPointIndex(layout.getX(1) + 20)).toBe(1)
})

test('a touch on the axis labels selects the first day', () => {
  expect(layout.getPointIndex(-100)).toBe(0)
})

test('equal times have a finite position', () => {
  expect(Number.isFinite(layout.getY(105_200))).toBe(true)
})

test.each([
  [200, 'Stage 2 ECU tune +1'],
  [72, 'Stage 2… +1'],
  [30, '+2'],
  [5, ''],
])('a marker label in %d points is %j', (width, expectedLabel) => {
  expect(createMarkerLabel(['Stage 2 ECU tune', 'Downpipe'], width)).toBe(expectedLabel)
})
