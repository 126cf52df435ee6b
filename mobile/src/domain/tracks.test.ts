import { BUILT_IN_TRACKS } from '@/domain/builtInTracks'
import type { Track } from '@/domain/records'
import {
  findDuplicateTrack,
  findTrackByName,
  groupTracks,
  listTracks,
  searchTracks,
} from '@/domain/tracks'

const customTrack: Track = {
  id: 'custom',
  updatedAt: '2026-01-01T00:00:00.000Z',
  name: 'Autocross Laval',
  lengthKm: null,
  builtIn: false,
}

const searchNames = (query: string) =>
  searchTracks(listTracks([customTrack]), query).map((track) => track.name)

test('at least 50 circuits with distinct ids are built in', () => {
  const trackIds = new Set(BUILT_IN_TRACKS.map((track) => track.id))

  expect(trackIds.size).toBe(BUILT_IN_TRACKS.length)
  expect(trackIds.size).toBeGreaterThanOrEqual(50)
})

test('Canada is listed first, then the United States', () => {
  const countryCodes = [...new Set(BUILT_IN_TRACKS.map((track) => track.countryCode))]

  expect(countryCodes.slice(0, 2)).toEqual(['CA', 'US'])
})

test('every built-in name and alias resolves to its own track', () => {
  const ambiguousNames = BUILT_IN_TRACKS.flatMap((track) =>
    [track.name, ...track.aliases].filter((name) => findTrackByName(name, []) !== track),
  )

  expect(ambiguousNames).toEqual([])
})

test.each([
  ['Circuit Mont-Tremblant', 'builtin-mont-tremblant'],
  ['MOSPORT', 'builtin-mosport'],
  ['Nurburgring GP', 'builtin-nurburgring-gp'],
  ['Nordschleife BTG', 'builtin-nordschleife-btg'],
  ['Spa Francorcham', 'builtin-spa'],
  ['autocross laval', 'custom'],
])('the imported name %s matches %s', (name, expectedId) => {
  expect(findTrackByName(name, [customTrack])?.id).toBe(expectedId)
})

test.each(['', 'Circuit', 'Brands Hatch', 'Mont-Tremblant Karting'])(
  'the unknown or ambiguous name %j matches no track',
  (name) => {
    expect(findTrackByName(name, [])).toBeUndefined()
  },
)

test('search ignores accents and word order', () => {
  expect(searchNames('btg nurburgring')).toEqual(['Nordschleife BTG'])
})

test('search matches aliases', () => {
  expect(searchNames('ctmp')).toEqual(['Mosport Grand Prix', 'Mosport DDT'])
})

test('search matches cities', () => {
  expect(searchNames('mirabel')).toEqual(['ICAR'])
})

test('search includes custom tracks', () => {
  expect(searchNames('laval')).toEqual(['Autocross Laval'])
})

test('a name that differs only by case and punctuation is a duplicate', () => {
  expect(findDuplicateTrack('mont tremblant', [])?.id).toBe('builtin-mont-tremblant')
})

test('a track is not a duplicate of itself', () => {
  expect(findDuplicateTrack(customTrack.name, [customTrack], customTrack.id)).toBeUndefined()
})

test('custom and driven tracks are grouped before the countries', () => {
  const groups = groupTracks(listTracks([customTrack]), new Set(['builtin-spa']))

  expect(groups.slice(0, 2)).toMatchObject([
    { key: 'own', tracks: [{ id: 'custom' }, { id: 'builtin-spa' }] },
    { key: 'CA' },
  ])
})
