import VehicleTab from '@/components/VehicleTab'
import TrackList from '@/screens/track/TrackList'

const TrackScreen = () => (
  <VehicleTab tabName="Track">{(vehicle) => <TrackList vehicleId={vehicle.id} />}</VehicleTab>
)

export default TrackScreen
