import MissingRecordScreen from '@/components/MissingRecordScreen'
import type { RouteProps } from '@/navigation/types'
import RemindersForm from '@/screens/service/RemindersForm'
import { useRecord } from '@/store/recordHooks'

const RemindersScreen = ({ route }: RouteProps<'Reminders'>) => {
  const vehicle = useRecord('vehicle', route.params.vehicleId)

  return vehicle ? <RemindersForm vehicle={vehicle} /> : <MissingRecordScreen />
}

export default RemindersScreen
