import AddLapScreen from '@/screens/track/AddLapScreen'
import EditLapScreen from '@/screens/track/EditLapScreen'
import EditTrackScreen from '@/screens/track/EditTrackScreen'
import LapDetailScreen from '@/screens/track/LapDetailScreen'
import TrackDetailScreen from '@/screens/track/TrackDetailScreen'

export type TrackParamList = {
  TrackDetail: { vehicleId: string; trackId: string }
  EditTrack: { trackId: string }
  LapDetail: { lapId: string }
  AddLap: { vehicleId: string; trackId?: string }
  EditLap: { lapId: string }
}

export const trackScreens = {
  TrackDetail: TrackDetailScreen,
  EditTrack: EditTrackScreen,
  LapDetail: LapDetailScreen,
  AddLap: AddLapScreen,
  EditLap: EditLapScreen,
}
