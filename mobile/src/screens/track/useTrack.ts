import { findTrackById, type TrackInfo } from '@/domain/tracks'
import { useRecords } from '@/store/recordHooks'

/** Returns the built-in or custom track with this id. */
export const useTrack = (trackId: string | null | undefined): TrackInfo | undefined => {
  const customTracks = useRecords('track')
  return trackId ? findTrackById(trackId, customTracks) : undefined
}
