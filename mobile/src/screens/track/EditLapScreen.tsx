import MissingRecordScreen from '@/components/MissingRecordScreen'
import type { RouteProps } from '@/navigation/types'
import LapForm from '@/screens/track/LapForm'
import { useRecord } from '@/store/recordHooks'

const EditLapScreen = ({ route }: RouteProps<'EditLap'>) => {
  const lap = useRecord('lap', route.params.lapId)

  return lap ? <LapForm vehicleId={lap.vehicleId} lap={lap} /> : <MissingRecordScreen />
}

export default EditLapScreen
