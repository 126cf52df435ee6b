import { createLapListItems, filterLaps, listTires } from '@/domain/lapList'
import { createLap } from '@test/recordFactories'

const juneLap = createLap({ date: '2026-06-01', timeMs: 100_000, tire: 'Cup 2' })
const wetLap = createLap({ date: '2026-07-01', timeMs: 120_000, tire: 'PS4S', conditions: 'wet' })
const dryLap = createLap({
  date: '2026-07-01',
  timeMs: 110_000,
  tire: 'ps4s',
  createdAt: '2026-07-01T18:00:00.000Z',
})
const laps = [wetLap, juneLap, dryLap]

test('the fastest order ranks every lap by time', () => {
  expect(createLapListItems(laps, 'fastest')).toMatchObject([
    { lap: juneLap, position: 1 },
    { lap: dryLap, position: 2 },
    { lap: wetLap, position: 3 },
  ])
})

test('the day order puts the newest day first and its laps in logged order', () => {
  expect(createLapListItems(laps, 'byDay').map((item) => item.key)).toEqual([
    '2026-07-01',
    wetLap.id,
    dryLap.id,
    '2026-06-01',
    juneLap.id,
  ])
})

test('the tire filter ignores case', () => {
  expect(filterLaps(laps, { conditions: null, tire: 'PS4S' })).toEqual([wetLap, dryLap])
})

test('both filters apply together', () => {
  expect(filterLaps(laps, { conditions: 'dry', tire: 'PS4S' })).toEqual([dryLap])
})

test('tires are listed once, the most recently used first', () => {
  expect(listTires([...laps, createLap({ tire: '' })])).toEqual(['PS4S', 'Cup 2'])
})
