import { randomUUID } from 'node:crypto'

import type { Booking } from '@/domain/records'
import { createBookingData, LAVAL_GARAGE } from '@dev/fakeServer/bookingRoutes'
import { VEHICLE_ID } from '@test/recordFactories'

const TIMESTAMP = '2026-01-01T00:00:00.000Z'

/** An inspection in Laval, requested for Monday 2099-11-02 at 09:00. */
export const createBooking = (overrides: Partial<Booking> = {}): Booking => ({
  id: randomUUID(),
  updatedAt: TIMESTAMP,
  ...createBookingData(
    LAVAL_GARAGE,
    { vehicleId: VEHICLE_ID, slotStart: '2099-11-02T09:00:00-05:00', serviceType: 'inspection' },
    TIMESTAMP,
  ),
  ...overrides,
})
