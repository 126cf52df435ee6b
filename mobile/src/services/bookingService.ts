import type { AxiosInstance } from 'axios'

import type { components } from '@/services/generated/api'

export type PartnerGarage = components['schemas']['GarageResponse']
export type BookingRequest = components['schemas']['BookingRequest']
export type BookingResponse = components['schemas']['BookingResponse']

export const listGarages = async (
  client: AxiosInstance,
  signal: AbortSignal,
): Promise<PartnerGarage[]> => (await client.get<PartnerGarage[]>('/garages', { signal })).data

export const requestBooking = async (
  client: AxiosInstance,
  request: BookingRequest,
): Promise<BookingResponse> => (await client.post<BookingResponse>('/bookings', request)).data

export const cancelBooking = async (
  client: AxiosInstance,
  bookingId: string,
): Promise<BookingResponse> =>
  (await client.post<BookingResponse>(`/bookings/${bookingId}/cancel`)).data
