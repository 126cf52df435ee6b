import MissingRecordScreen from '@/components/MissingRecordScreen'
import type { RouteProps } from '@/navigation/types'
import ServiceEntryForm from '@/screens/service/ServiceEntryForm'
import { useRecord } from '@/store/recordHooks'

const AddServiceEntryScreen = ({ route }: RouteProps<'AddServiceEntry'>) => {
  const vehicle = useRecord('vehicle', route.params.vehicleId)

  return vehicle ? <ServiceEntryForm vehicle={vehicle} /> : <MissingRecordScreen />
}

export default AddServiceEntryScreen
