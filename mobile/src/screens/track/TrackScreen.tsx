import VehicleTab from '@/components/VehicleTab'

const TrackScreen = () => <VehicleTab tabName="Track">{() => null}</VehicleTab>

export default TrackScreen
