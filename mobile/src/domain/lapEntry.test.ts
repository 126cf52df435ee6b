import { getInitialLapSetup } from '@/domain/lapEntry'
import { createLap } from '@test/recordFactories'

const setup = {
  conditions: 'wet' as const,
  airTempC: 14,
  tire: 'Cup 2',
  pressuresKpa: [220, 220, 210, 210],
}
const laps = [createLap({ date: '2026-06-01', ...setup })]

test('a lap starts from the setup of the previous lap that day', () => {
  expect(getInitialLapSetup(laps, '2026-06-01')).toEqual(setup)
})

test('the first lap of a day keeps only the tire', () => {
  expect(getInitialLapSetup(laps, '2026-06-02')).toEqual({
    conditions: 'dry',
    airTempC: null,
    tire: 'Cup 2',
    pressuresKpa: null,
  })
})

test('a backdated lap takes nothing from later laps', () => {
  expect(getInitialLapSetup(laps, '2026-05-01').tire).toBe('')
})
