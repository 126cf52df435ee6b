import MissingRecordScreen from '@/components/MissingRecordScreen'
import type { RouteProps } from '@/navigation/types'
import VehicleForm from '@/screens/vehicle/VehicleForm'
import { useRecord } from '@/store/recordHooks'

const EditVehicleScreen = ({ route }: RouteProps<'EditVehicle'>) => {
  const vehicle = useRecord('vehicle', route.params.vehicleId)
  return vehicle ? <VehicleForm vehicle={vehicle} /> : <MissingRecordScreen />
}

export default EditVehicleScreen
