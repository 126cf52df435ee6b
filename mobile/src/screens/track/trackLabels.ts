import type { Formatter } from '@/domain/formatter'
import { isBuiltInTrack, type TrackInfo } from '@/domain/tracks'
import type { Translate } from '@/lang/i18n'
import { joinLabels } from '@/utils/joinLabels'

const LENGTH_FRACTION_DIGITS = 2

/** `track` is undefined for a lap whose custom track was deleted on another device. */
export const getTrackName = (translate: Translate, track: TrackInfo | undefined): string =>
  track?.name ?? translate('track.unknownTrack')

export const formatTrackLength = (formatter: Formatter, track: TrackInfo | undefined): string =>
  track?.lengthKm
    ? formatter.formatQuantity('distance', track.lengthKm, LENGTH_FRACTION_DIGITS)
    : ''

/** Returns a text such as `Bowmanville, ON · 3.96 km`. */
export const describeTrack = (formatter: Formatter, track: TrackInfo): string =>
  joinLabels([isBuiltInTrack(track) && track.city, formatTrackLength(formatter, track)])
