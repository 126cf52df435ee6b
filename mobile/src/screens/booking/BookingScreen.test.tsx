import { act, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import type { Booking } from '@/domain/records'
import { createErrorResponse } from '@dev/fakeServer/routeTypes'
import { createBooking } from '@test/bookingFactories'
import { createVehicle } from '@test/recordFactories'
import { openTab, press, readStoredRecords, renderApp } from '@test/renderApp'
import { TEST_USER_ID } from '@test/seedGarage'

const BOOKING_ROW = /^Mon, Nov 2 · 9:00\sa\.m\./

const openBooking = async (booking: Booking = createBooking(), isSignedIn = true) => {
  const app = await renderApp({
    isSignedIn,
    records: [
      { type: 'vehicle', record: createVehicle() },
      { type: 'booking', record: booking },
    ],
  })
  if (isSignedIn) {
    await act(async () => app.server.state.saveRecord(TEST_USER_ID, 'booking', booking))
  }
  await openTab('Service')
  await press(BOOKING_ROW)
  return app
}

const cancelBooking = async () => {
  await press('Cancel booking')
  await press('Yes, cancel it')
}

test('the garage’s reply and note appear while the screen is open', async () => {
  const booking = createBooking()
  const { server } = await openBooking(booking)

  const reply = { ...booking, status: 'confirmed', garageNote: 'Use door 2' }
  await act(async () => server.state.saveRecord(TEST_USER_ID, 'booking', reply))

  expect(await screen.findByText('Atelier Nord is expecting you.')).toBeVisible()
  expect(screen.getByText('Use door 2')).toBeVisible()
})

test('a cancelled booking leaves the Service tab', async () => {
  await openBooking()

  await cancelBooking()

  await screen.findByText('You cancelled, and Atelier Nord has been told.')
  await press('Back')
  await screen.findByRole('button', { name: 'Book a service' })
  expect(screen.queryByRole('button', { name: BOOKING_ROW })).toBeNull()
})

test('keeping the booking sends no cancellation', async () => {
  const { server } = await openBooking()

  await press('Cancel booking')
  await press('Keep it')

  expect(server.getRequests('POST', '/bookings/:id/cancel')).toEqual([])
})

test('a refused cancellation shows its cause and changes nothing', async () => {
  const { server } = await openBooking()
  server.overrideRoute('POST', '/bookings/:id/cancel', () =>
    createErrorResponse(409, 'booking_closed'),
  )

  await cancelBooking()

  expect(await screen.findByText('This booking can no longer be cancelled.')).toBeOnTheScreen()
  expect(await readStoredRecords('booking')).toMatchObject([{ status: 'requested' }])
})

test('offline, cancelling and booking are disabled with a message', async () => {
  const { setOnline } = await openBooking()

  await setOnline(false)

  expect(screen.getByRole('button', { name: 'Cancelling needs a connection' })).toBeDisabled()
  await press('Done')
  expect(await screen.findByRole('button', { name: 'Booking needs a connection' })).toBeDisabled()
})

test('signed out, cancelling asks to sign in', async () => {
  await openBooking(createBooking(), false)

  await press('Sign in to cancel')

  expect(await screen.findByLabelText('Email')).toBeVisible()
})

test('a declined booking leads to another time for the same service', async () => {
  await openBooking(createBooking({ status: 'declined', serviceType: 'brakes' }))

  await press('Book another time')

  expect(await screen.findByRole('radio', { name: 'Brakes' })).toBeChecked()
})

test('the garage can be called', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined)
  await openBooking()

  await press(/^Call the garage/)

  expect(openUrl).toHaveBeenCalledWith('tel:4505550142')
})
