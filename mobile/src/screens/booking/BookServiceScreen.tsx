import MissingRecordScreen from '@/components/MissingRecordScreen'
import type { RouteProps } from '@/navigation/types'
import BookServiceForm from '@/screens/booking/BookServiceForm'
import { useRecord } from '@/store/recordHooks'

const BookServiceScreen = ({ route }: RouteProps<'BookService'>) => {
  const vehicle = useRecord('vehicle', route.params.vehicleId)

  return vehicle ? (
    <BookServiceForm vehicle={vehicle} initialServiceType={route.params.serviceType} />
  ) : (
    <MissingRecordScreen />
  )
}

export default BookServiceScreen
