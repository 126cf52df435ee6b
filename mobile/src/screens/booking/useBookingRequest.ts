import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useCallback, useRef } from 'react'

import { useAccount } from '@/context/useAccount'
import { useApiClient } from '@/context/useApiClient'
import { isBookingActive } from '@/domain/bookings'
import type { Booking } from '@/domain/records'
import { GARAGES_QUERY_KEY } from '@/screens/booking/useGarages'
import { getErrorCode } from '@/services/apiError'
import { type BookingRequest, requestBooking } from '@/services/bookingService'
import { useRecordStore, useVehicleRecords } from '@/store/recordHooks'
import { useSyncNow } from '@/sync/syncHooks'
import { createRecordId } from '@/utils/ids'

export type SlotSelection = Pick<BookingRequest, 'garageId' | 'slotStart' | 'serviceType'>

const isSameSelection = (first: SlotSelection, second: SlotSelection): boolean =>
  first.garageId === second.garageId &&
  first.serviceType === second.serviceType &&
  Date.parse(first.slotStart) === Date.parse(second.slotStart)

const useSendRequest = () => {
  const client = useApiClient()
  const store = useRecordStore()
  const syncNow = useSyncNow()
  const queryClient = useQueryClient()

  const sendRequest = async (request: BookingRequest) => {
    try {
      return await requestBooking(client, request)
    } catch (error) {
      if (getErrorCode(error) !== 'vehicle_not_synced') {
        throw error
      }
      await syncNow()
      return requestBooking(client, request)
    }
  }

  return useMutation({
    // The default would hold the request while offline and send it later, unattended.
    networkMode: 'always',
    mutationFn: async (request: BookingRequest) => {
      const response = await sendRequest(request)
      // A record that sync has already delivered can be newer than the response.
      if (!store.getRecord('booking', response.id)) {
        await store.saveRecord('booking', response)
      }
      return response
    },
    onError: (error) => {
      if (getErrorCode(error) === 'slot_unavailable') {
        void queryClient.invalidateQueries({ queryKey: GARAGES_QUERY_KEY })
      }
      // The server can have accepted a request whose response was lost.
      void syncNow()
    },
  })
}

interface BookingRequestState {
  /** Sends the request, after sign-in if the owner is signed out. */
  requestSlot: (selection: SlotSelection) => void
  pendingSelection: SlotSelection | undefined
  failure: { selection: SlotSelection; error: unknown } | undefined
  /** The resulting booking, from the response or from sync. */
  booking: Booking | undefined
}

export const useBookingRequest = (vehicleId: string): BookingRequestState => {
  const navigation = useNavigation()
  const isSignedIn = useAccount().account !== null
  const bookings = useVehicleRecords('booking', vehicleId)
  const { mutate, data: response, variables: request, error, isPending } = useSendRequest()
  const requestAwaitingSignIn = useRef<BookingRequest>(null)

  useFocusEffect(
    useCallback(() => {
      if (requestAwaitingSignIn.current && isSignedIn) {
        mutate(requestAwaitingSignIn.current)
      }
      requestAwaitingSignIn.current = null
    }, [isSignedIn, mutate]),
  )

  const requestSlot = (selection: SlotSelection) => {
    const isRetry = request && isSameSelection(request, selection)
    const nextRequest = isRetry
      ? request
      : { ...selection, vehicleId, idempotencyKey: createRecordId() }
    if (isSignedIn) {
      mutate(nextRequest)
    } else {
      requestAwaitingSignIn.current = nextRequest
      navigation.navigate('SignIn')
    }
  }

  const isResult = (booking: Booking) =>
    booking.id === response?.id ||
    (request !== undefined && isBookingActive(booking) && isSameSelection(booking, request))

  return {
    requestSlot,
    pendingSelection: isPending ? request : undefined,
    failure: error && request ? { selection: request, error } : undefined,
    booking: bookings.find(isResult),
  }
}
