const BookServiceButton = (_props: { vehicleId: string }) => null

export default BookServiceButton
