import type { BookingRequest, BookingResponse, PartnerGarage } from '@/services/bookingService'

import {
  createErrorResponse,
  createJsonResponse,
  requireUser,
  type RouteFactory,
} from './routeTypes'

/** The slots are far enough in the future never to pass. */
export const LAVAL_GARAGE: PartnerGarage = {
  id: 'garage-laval',
  name: 'Atelier Nord',
  address: '2150, rue du Circuit',
  city: 'Laval',
  phone: '450 555-0142',
  timeZone: 'America/Toronto',
  slots: ['2099-11-02T09:00:00-05:00', '2099-11-02T13:30:00-05:00', '2099-11-03T09:00:00-05:00'],
}

const VANCOUVER_GARAGE: PartnerGarage = {
  id: 'garage-vancouver',
  name: 'Late Apex Motorsport',
  address: '1320 Chicane Way',
  city: 'Vancouver',
  phone: '604 555-0163',
  timeZone: 'America/Vancouver',
  slots: ['2099-07-06T22:00:00-07:00'],
}

const GARAGES = [LAVAL_GARAGE, VANCOUVER_GARAGE]

export const createBookingData = (
  garage: PartnerGarage,
  { vehicleId, slotStart, serviceType }: Omit<BookingRequest, 'garageId' | 'idempotencyKey'>,
  requestedAt: string,
): Omit<BookingResponse, 'id'> => ({
  vehicleId,
  serviceType,
  requestedAt,
  status: 'requested',
  slotStart: new Date(slotStart).toISOString(),
  localSlotStart: slotStart.slice(0, 16),
  timeZone: garage.timeZone,
  garageId: garage.id,
  garageName: garage.name,
  garageAddress: garage.address,
  garageCity: garage.city,
  garagePhone: garage.phone,
  garageNote: '',
})

export const createBookingRoutes: RouteFactory = (state) => {
  const findBooking = (userId: string, id: string) => {
    const data = state.getRecord(userId, 'booking', id)?.data
    return data && ({ ...data, id } as BookingResponse)
  }

  const saveBooking = (userId: string, booking: BookingResponse) => {
    state.saveRecord(userId, 'booking', booking)
    return createJsonResponse(booking)
  }

  return [
    { method: 'GET', path: '/garages', handle: () => createJsonResponse(GARAGES) },
    {
      method: 'POST',
      path: '/bookings',
      handle: requireUser(({ body }, userId) => {
        const request = body as BookingRequest
        const id = `booking-${request.idempotencyKey}`
        const garage = GARAGES.find((candidate) => candidate.id === request.garageId)
        if (!state.getRecord(userId, 'vehicle', request.vehicleId)?.data) {
          return createErrorResponse(404, 'vehicle_not_synced')
        }
        if (!garage?.slots.includes(request.slotStart)) {
          return createErrorResponse(409, 'slot_unavailable')
        }
        const data = createBookingData(garage, request, state.getTimestamp())
        return saveBooking(userId, findBooking(userId, id) ?? { ...data, id })
      }),
    },
    {
      method: 'POST',
      path: '/bookings/:id/cancel',
      handle: requireUser(({ params }, userId) => {
        const booking = findBooking(userId, params.id ?? '')
        return booking
          ? saveBooking(userId, { ...booking, status: 'cancelled' })
          : createErrorResponse(404, 'not_found')
      }),
    },
  ]
}
