const BookingList = (_props: { vehicleId: string }) => null

export default BookingList
