import {
  getBookingPhase,
  isBookingCancellable,
  listCurrentBookings,
  sortGaragesByLastRequest,
} from '@/domain/bookings'
import { createBooking } from '@test/bookingFactories'

const HOUR_MS = 60 * 60 * 1000
const SLOT_START_MS = Date.parse(createBooking().slotStart)
const NOW_MS = Date.parse('2026-02-01T00:00:00Z')

test('current bookings are the active ones, the earliest first', () => {
  const later = createBooking({ slotStart: '2099-12-01T14:00:00.000Z' })
  const earlier = createBooking({ status: 'confirmed' })
  const cancelled = createBooking({ status: 'cancelled' })

  expect(listCurrentBookings([later, cancelled, earlier], NOW_MS)).toEqual([earlier, later])
})

test('a booking stays listed during its day and not after', () => {
  const bookings = [createBooking({ status: 'confirmed' })]

  expect(listCurrentBookings(bookings, SLOT_START_MS + 3 * HOUR_MS)).toEqual(bookings)
  expect(listCurrentBookings(bookings, SLOT_START_MS + 24 * HOUR_MS)).toEqual([])
})

test('a declined booking is listed until another request follows the decline', () => {
  const declined = createBooking({ status: 'declined', updatedAt: '2026-01-10T00:00:00.000Z' })
  const earlierRequest = createBooking({ requestedAt: '2026-01-09T00:00:00.000Z' })
  const laterRequest = createBooking({ requestedAt: '2026-01-11T00:00:00.000Z' })

  expect(listCurrentBookings([declined, earlierRequest], NOW_MS)).toContain(declined)
  expect(listCurrentBookings([declined, laterRequest], NOW_MS)).toEqual([laterRequest])
})

test('a request becomes unanswered when its slot starts', () => {
  expect(getBookingPhase(createBooking(), SLOT_START_MS - 1)).toBe('requested')
  expect(getBookingPhase(createBooking(), SLOT_START_MS)).toBe('unanswered')
})

test('a confirmed booking can be cancelled until its slot starts', () => {
  const booking = createBooking({ status: 'confirmed' })

  expect(isBookingCancellable(booking, SLOT_START_MS - 1)).toBe(true)
  expect(isBookingCancellable(booking, SLOT_START_MS)).toBe(false)
})

test('booked garages come first and the others keep their order', () => {
  const garages = ['a', 'b', 'c', 'd'].map((id) => ({ id }))
  const bookings = [
    createBooking({ garageId: 'c', requestedAt: '2026-01-01T00:00:00.000Z' }),
    createBooking({ garageId: 'd', requestedAt: '2026-01-02T00:00:00.000Z' }),
  ]

  expect(
    sortGaragesByLastRequest(garages, bookings)
      .map(({ id }) => id)
      .join(''),
  ).toBe('dcab')
})
