import MissingRecordScreen from '@/components/MissingRecordScreen'
import type { RouteProps } from '@/navigation/types'
import ServiceEntryForm from '@/screens/service/ServiceEntryForm'
import { useRecord } from '@/store/recordHooks'

const EditServiceEntryScreen = ({ route }: RouteProps<'EditServiceEntry'>) => {
  const entry = useRecord('serviceEntry', route.params.entryId)
  const vehicle = useRecord('vehicle', entry?.vehicleId)

  return vehicle ? <ServiceEntryForm vehicle={vehicle} entry={entry} /> : <MissingRecordScreen />
}

export default EditServiceEntryScreen
