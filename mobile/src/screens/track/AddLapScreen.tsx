import MissingRecordScreen from '@/components/MissingRecordScreen'
import type { RouteProps } from '@/navigation/types'
import LapForm from '@/screens/track/LapForm'
import { useRecord } from '@/store/recordHooks'

const AddLapScreen = ({ route }: RouteProps<'AddLap'>) => {
  const vehicle = useRecord('vehicle', route.params.vehicleId)

  return vehicle ? (
    <LapForm vehicleId={vehicle.id} initialTrackId={route.params.trackId} />
  ) : (
    <MissingRecordScreen />
  )
}

export default AddLapScreen
