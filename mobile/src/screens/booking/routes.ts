export type BookingParamList = {
  BookService: { vehicleId: string }
}

export const bookingScreens = {}
