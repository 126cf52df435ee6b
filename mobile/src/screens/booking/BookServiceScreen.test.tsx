import { screen } from '@testing-library/react-native'

import type { BookingRequest } from '@/services/bookingService'
import type { TypedDraft } from '@/store/recordTypes'
import { LAVAL_GARAGE } from '@dev/fakeServer/bookingRoutes'
import { createFakeServer, createTimeoutError, type FakeServer } from '@dev/fakeServer/fakeServer'
import { createErrorResponse, createJsonResponse } from '@dev/fakeServer/routeTypes'
import { createServiceEntry, createVehicle, VEHICLE_ID } from '@test/recordFactories'
import { fill, openTab, press, readStoredRecords, renderApp, select } from '@test/renderApp'
import { TEST_CREDENTIALS } from '@test/seedGarage'

const GARAGE = /^Atelier Nord/
const SLOT = 'Mon, Nov 2 · 9:00 a.m.'
const CONFIRMATION = /^Request sent\./
const VEHICLE: TypedDraft = { type: 'vehicle', record: createVehicle() }
const OVERDUE_OIL_CHANGE: TypedDraft = {
  type: 'serviceEntry',
  record: createServiceEntry({ type: 'oil', date: '2020-01-01' }),
}

const openBookService = async (options: Parameters<typeof renderApp>[0] = {}) => {
  const app = await renderApp({ isSignedIn: true, records: [VEHICLE], ...options })
  await openTab('Service')
  await press('Book a service')
  return app
}

const requestSlot = async () => {
  await press(GARAGE)
  await press(SLOT)
}

const getRequests = (server: FakeServer) =>
  server.getRequests('POST', '/bookings').map(({ body }) => body as BookingRequest)

test('one tap on a garage and one on a slot request the service that is due', async () => {
  const { server } = await openBookService({ records: [VEHICLE, OVERDUE_OIL_CHANGE] })

  await requestSlot()

  expect(await screen.findByText(CONFIRMATION)).toBeVisible()
  expect(getRequests(server)).toEqual([
    {
      idempotencyKey: expect.stringMatching(/^[\w-]{16,64}$/),
      vehicleId: VEHICLE_ID,
      garageId: LAVAL_GARAGE.id,
      slotStart: '2099-11-02T09:00:00-05:00',
      serviceType: 'oil',
    },
  ])
})

test('the service type can be changed first', async () => {
  await openBookService({ records: [VEHICLE, OVERDUE_OIL_CHANGE] })

  await select('Brakes')
  await requestSlot()

  await screen.findByText(CONFIRMATION)
  expect(await readStoredRecords('booking')).toMatchObject([{ serviceType: 'brakes' }])
})

describe('while signed out', () => {
  const requestSlotSignedOut = async () => {
    const { server } = await openBookService({ isSignedIn: false })
    server.state.createAccount(TEST_CREDENTIALS.email, TEST_CREDENTIALS.password)
    await requestSlot()
    await fill('Email', TEST_CREDENTIALS.email)
    return server
  }

  test('the request continues after sign-in', async () => {
    await requestSlotSignedOut()

    await fill('Password', TEST_CREDENTIALS.password)
    await press('Sign in')
    await press('Back up and sign in')

    expect(await screen.findByText(CONFIRMATION)).toBeVisible()
  })

  test('leaving the sign-in screen sends nothing', async () => {
    const server = await requestSlotSignedOut()

    await press('Back')

    expect(await screen.findByRole('button', { name: SLOT })).toBeEnabled()
    expect(getRequests(server)).toEqual([])
  })
})

test('a vehicle that has not reached the server is synced first', async () => {
  const server = createFakeServer()
  const restoreSync = server.overrideRoute('POST', '/sync', () => createErrorResponse(500, 'error'))
  server.overrideRoute('POST', '/bookings', async (_request, handleByDefault) => {
    const response = await handleByDefault()
    restoreSync()
    return response
  })
  await openBookService({ server })

  await requestSlot()

  expect(await screen.findByText(CONFIRMATION)).toBeVisible()
})

test('a slot that another customer took gives a message and refreshed slots', async () => {
  const { server } = await openBookService()
  await press(GARAGE)
  server.overrideRoute('POST', '/bookings', () => createErrorResponse(409, 'slot_unavailable'))
  server.overrideRoute('GET', '/garages', () =>
    createJsonResponse([{ ...LAVAL_GARAGE, slots: ['2099-11-04T09:00:00-05:00'] }]),
  )

  await press(SLOT)

  expect(await screen.findByText('That time is no longer free. Pick another one.')).toBeVisible()
  expect(await screen.findByRole('button', { name: 'Wed, Nov 4 · 9:00 a.m.' })).toBeEnabled()
  expect(screen.queryByRole('button', { name: SLOT })).toBeNull()
})

test('a retry after a timeout repeats the idempotency key', async () => {
  const { server } = await openBookService()
  const restoreRoute = server.overrideRoute('POST', '/bookings', () => {
    throw createTimeoutError()
  })
  await requestSlot()
  restoreRoute()

  await press('Retry')

  await screen.findByText(CONFIRMATION)
  const [first, second] = getRequests(server)
  expect(second).toEqual(first)
})

test('a request whose response was lost is confirmed through sync', async () => {
  const { server } = await openBookService()
  server.overrideRoute('POST', '/bookings', async (_request, handleByDefault) => {
    await handleByDefault()
    throw createTimeoutError()
  })

  await requestSlot()

  expect(await screen.findByText(CONFIRMATION)).toBeVisible()
})

test('going offline disables the slots with a message', async () => {
  const { setOnline } = await openBookService()
  await press(GARAGE)

  await setOnline(false)

  expect(screen.getByText('Booking needs a connection')).toBeVisible()
  expect(screen.getByRole('button', { name: SLOT })).toBeDisabled()
})

test('a failed garage list can be retried', async () => {
  const server = createFakeServer()
  const restoreRoute = server.overrideRoute('GET', '/garages', () => createErrorResponse(500, 'x'))
  await openBookService({ server })
  await screen.findByText('That didn’t load')
  restoreRoute()

  await press('Retry')

  expect(await screen.findByRole('button', { name: GARAGE })).toBeVisible()
})

test('later dates are shown on request', async () => {
  const server = createFakeServer()
  const slots = [1, 2, 3, 4, 5, 6, 7].map((day) => `2099-11-0${day}T09:00:00-05:00`)
  server.overrideRoute('GET', '/garages', () => createJsonResponse([{ ...LAVAL_GARAGE, slots }]))
  await openBookService({ server })
  await press(GARAGE)
  expect(screen.queryByText('Sat, Nov 7')).toBeNull()

  await press('Show later dates')

  expect(screen.getByText('Sat, Nov 7')).toBeVisible()
})
