import type { ServiceType } from '@/domain/records'
import BookingScreen from '@/screens/booking/BookingScreen'
import BookServiceScreen from '@/screens/booking/BookServiceScreen'

export type BookingParamList = {
  BookService: { vehicleId: string; serviceType?: ServiceType }
  Booking: { bookingId: string }
}

export const bookingScreens = {
  BookService: BookServiceScreen,
  Booking: BookingScreen,
}
