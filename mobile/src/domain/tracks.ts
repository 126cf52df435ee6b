import { BUILT_IN_TRACKS, type BuiltInTrack, type CountryCode } from '@/domain/builtInTracks'
import type { Track } from '@/domain/records'
import { removeDiacritics } from '@/domain/text'

/** A built-in circuit or a track record that the user created. */
export type TrackInfo = BuiltInTrack | Track

const MIN_TRUNCATED_NAME_LENGTH = 12
const GENERIC_WORDS = new Set(
  'autodrome circuit de du international le motor motorsport motorsports park raceway the'.split(
    ' ',
  ),
)
const BUILT_IN_TRACKS_BY_ID = new Map(BUILT_IN_TRACKS.map((track) => [track.id, track]))

export const isBuiltInTrack = (track: TrackInfo): track is BuiltInTrack => 'countryCode' in track

/** Splits text into lower-case words without diacritics or punctuation. */
const splitWords = (text: string): string[] =>
  removeDiacritics(text)
    .toLowerCase()
    .split(/[\s\-–—_.,:;'’"()/]+/)
    .filter(Boolean)

/** Returns the words that are not generic, or every word when all of them are. */
const listDistinctiveWords = (text: string): string[] => {
  const words = splitWords(text)
  const distinctiveWords = words.filter((word) => !GENERIC_WORDS.has(word))
  return distinctiveWords.length > 0 ? distinctiveWords : words
}

const createNameKey = (name: string): string =>
  listDistinctiveWords(name.replace(/\bgrand prix\b/i, 'gp')).join('')

const getNames = (track: TrackInfo): string[] =>
  isBuiltInTrack(track) ? [track.name, ...track.aliases] : [track.name]

/** Returns the custom tracks by name, then the built-in tracks with Canada first. */
export const listTracks = (customTracks: readonly Track[]): TrackInfo[] => [
  ...[...customTracks].sort((first, second) => first.name.localeCompare(second.name)),
  ...BUILT_IN_TRACKS,
]

export const findTrackById = (
  trackId: string,
  customTracks: readonly Track[],
): TrackInfo | undefined =>
  BUILT_IN_TRACKS_BY_ID.get(trackId) ?? customTracks.find((track) => track.id === trackId)

/**
 * Matches a name from an imported file, ignoring case, accents, punctuation and generic words such
 * as "Circuit". A name that a lap timer truncated matches when only one track starts with it.
 */
export const findTrackByName = (
  name: string,
  customTracks: readonly Track[],
): TrackInfo | undefined => {
  const nameKey = createNameKey(name)
  const filterByKey = (isMatch: (key: string) => boolean) =>
    listTracks(customTracks).filter((track) => getNames(track).map(createNameKey).some(isMatch))

  const [exactMatch] = filterByKey((key) => key === nameKey)
  if (exactMatch || nameKey.length < MIN_TRUNCATED_NAME_LENGTH) return exactMatch
  const prefixMatches = filterByKey((key) => key.startsWith(nameKey))
  return prefixMatches.length === 1 ? prefixMatches[0] : undefined
}

/** Finds a track other than `excludedTrackId` whose displayed name has the same words as `name`. */
export const findDuplicateTrack = (
  name: string,
  customTracks: readonly Track[],
  excludedTrackId?: string,
): TrackInfo | undefined => {
  const normalizedName = splitWords(name).join(' ')
  return listTracks(customTracks).find(
    (track) => track.id !== excludedTrackId && splitWords(track.name).join(' ') === normalizedName,
  )
}

/** Returns the tracks whose name, aliases or city contain every distinctive word of `query`. */
export const searchTracks = (tracks: readonly TrackInfo[], query: string): TrackInfo[] => {
  const queryWords = listDistinctiveWords(query)
  return tracks.filter((track) => {
    const city = isBuiltInTrack(track) ? track.city : ''
    const searchText = splitWords([...getNames(track), city].join(' ')).join(' ')
    return queryWords.every((word) => searchText.includes(word))
  })
}

export interface TrackGroup {
  key: 'own' | CountryCode
  tracks: TrackInfo[]
}

/** Puts custom and already driven tracks in a first group, then the others by country. */
export const groupTracks = (
  tracks: readonly TrackInfo[],
  drivenTrackIds: ReadonlySet<string>,
): TrackGroup[] => {
  const groups = new Map<TrackGroup['key'], TrackInfo[]>([['own', []]])
  for (const track of tracks) {
    const key = isBuiltInTrack(track) && !drivenTrackIds.has(track.id) ? track.countryCode : 'own'
    groups.set(key, [...(groups.get(key) ?? []), track])
  }
  return [...groups]
    .map(([key, groupedTracks]) => ({ key, tracks: groupedTracks }))
    .filter((group) => group.tracks.length > 0)
}
