import type { Booking, BookingStatus } from '@/domain/records'
import { compareStrings } from '@/domain/text'

/** `unanswered` is a request whose slot has passed. */
export type BookingPhase = BookingStatus | 'unanswered'

/** A booking stays listed for the rest of its working day. */
const LISTED_AFTER_START_MS = 12 * 60 * 60 * 1000

const hasStarted = (booking: Booking, nowMs: number): boolean =>
  Date.parse(booking.slotStart) <= nowMs

export const isBookingActive = ({ status }: Booking): boolean =>
  status === 'requested' || status === 'confirmed'

export const isBookingCancellable = (booking: Booking, nowMs: number): boolean =>
  isBookingActive(booking) && !hasStarted(booking, nowMs)

export const getBookingPhase = (booking: Booking, nowMs: number): BookingPhase =>
  booking.status === 'requested' && hasStarted(booking, nowMs) ? 'unanswered' : booking.status

/**
 * Returns the bookings that still concern the owner, the earliest first. A declined one is listed
 * until the owner makes another request.
 */
export const listCurrentBookings = (bookings: readonly Booking[], nowMs: number): Booking[] => {
  const lastRequestMs = Math.max(...bookings.map(({ requestedAt }) => Date.parse(requestedAt)))
  const isRecentlyDeclined = ({ status, updatedAt }: Booking) =>
    status === 'declined' && Date.parse(updatedAt) >= lastRequestMs

  return bookings
    .filter((booking) => isBookingActive(booking) || isRecentlyDeclined(booking))
    .filter((booking) => !hasStarted(booking, nowMs - LISTED_AFTER_START_MS))
    .sort((first, second) => compareStrings(first.slotStart, second.slotStart))
}

/** Moves the garages that the owner has booked to the front, the most recently booked first. */
export const sortGaragesByLastRequest = <Garage extends { id: string }>(
  garages: readonly Garage[],
  bookings: readonly Booking[],
): Garage[] => {
  const getLastRequestMs = ({ id }: Garage) =>
    bookings
      .filter(({ garageId }) => garageId === id)
      .reduce((latestMs, { requestedAt }) => Math.max(latestMs, Date.parse(requestedAt)), 0)

  return garages
    .map((garage, index) => ({ garage, index, lastRequestMs: getLastRequestMs(garage) }))
    .sort(
      (first, second) => second.lastRequestMs - first.lastRequestMs || first.index - second.index,
    )
    .map(({ garage }) => garage)
}
