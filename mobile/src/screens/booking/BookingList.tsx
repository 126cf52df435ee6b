import ListGroup from '@/components/ListGroup'
import { getBookingPhase, listCurrentBookings } from '@/domain/bookings'
import BookingRow from '@/screens/booking/BookingRow'
import { useCurrentTime } from '@/screens/booking/useCurrentTime'
import { useVehicleRecords } from '@/store/recordHooks'

interface BookingListProps {
  vehicleId: string
}

const BookingList = ({ vehicleId }: BookingListProps) => {
  const nowMs = useCurrentTime()
  const bookings = listCurrentBookings(useVehicleRecords('booking', vehicleId), nowMs)

  return bookings.length === 0 ? null : (
    <ListGroup>
      {bookings.map((booking) => (
        <BookingRow key={booking.id} booking={booking} phase={getBookingPhase(booking, nowMs)} />
      ))}
    </ListGroup>
  )
}

export default BookingList
