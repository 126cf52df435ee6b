import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, waitFor } from '@testing-library/react-native'

import type { TypedDraft } from '@/store/recordTypes'
import { createFakeServer } from '@dev/fakeServer/fakeServer'
import { createErrorResponse } from '@dev/fakeServer/routeTypes'
import { createLap, createVehicle, VEHICLE_ID } from '@test/recordFactories'
import { fill, press, readStoredRecords, renderApp } from '@test/renderApp'
import { TEST_CREDENTIALS, TEST_USER_ID } from '@test/seedGarage'

const GARAGE: TypedDraft[] = [{ type: 'vehicle', record: createVehicle() }]

test('a rejected lap is listed with its cause until it is discarded', async () => {
  const lap = createLap({ timeMs: 5000 })
  await renderApp({ isSignedIn: true, records: [...GARAGE, { type: 'lap', record: lap }] })
  await press('Sync status, Needs attention')
  expect(await screen.findByText('This value was not accepted: lap time.')).toBeOnTheScreen()

  await press('Discard')
  await press('Discard')

  expect(await screen.findByText('Your garage is backed up.')).toBeOnTheScreen()
})

test('a car that was deleted elsewhere can be saved as a copy', async () => {
  const server = createFakeServer()
  server.state.createAccount(TEST_CREDENTIALS.email, TEST_CREDENTIALS.password)
  const deletedAt = '2026-01-01T00:00:00.000Z'
  const tombstone = { id: VEHICLE_ID, updatedAt: deletedAt, deletedAt, data: null }
  server.state.storeRecord(TEST_USER_ID, { type: 'vehicle', ...tombstone })
  await renderApp({ server, isSignedIn: true, records: GARAGE })
  await press('Sync status, Needs attention')

  await press('Save as a copy')

  await waitFor(() => expect(server.state.getRecords(TEST_USER_ID)).toHaveLength(2))
})

test('a rejected lap syncs once its time is corrected', async () => {
  const lap = createLap({ timeMs: 5000, trackId: 'track' })
  const track = { id: 'track', name: 'Airfield', lengthKm: null, builtIn: false }
  const { server } = await renderApp({
    isSignedIn: true,
    records: [...GARAGE, { type: 'track', record: track }, { type: 'lap', record: lap }],
  })
  await press('Review')

  await press('Edit')
  await fill('Lap time', '1:45.200')
  await press(/^Save/)

  await waitFor(() =>
    expect(server.state.getRecord(TEST_USER_ID, 'lap', lap.id)?.data?.timeMs).toBe(105_200),
  )
})

test('an unreadable record is listed', async () => {
  await AsyncStorage.setItem('rennbuch:v1:first:lap:damaged', '{"truncated')
  await renderApp({ records: GARAGE })

  await press('Sync status, Needs attention')

  expect(await screen.findByText(/^It is damaged/)).toBeOnTheScreen()
})

test('the garage counts the changes that wait for a connection', async () => {
  const server = createFakeServer()
  server.isReachable = false
  const { setOnline } = await renderApp({ server, isSignedIn: true, records: GARAGE })

  await setOnline(false)

  expect(
    await screen.findByText('Offline. 1 change will sync when you reconnect.'),
  ).toBeOnTheScreen()
})

describe('deleting account data in Settings', () => {
  const deleteAccountData = async () => {
    await press('Settings')
    await press(/Delete account data/)
    await press('Delete everything')
  }

  test('empties the garage', async () => {
    await renderApp({ isSignedIn: true, records: GARAGE })

    await deleteAccountData()

    expect(await screen.findByText('Your account data was deleted.')).toBeOnTheScreen()
    expect(await readStoredRecords('vehicle')).toEqual([])
  })

  test('says why it is refused while an order is pending', async () => {
    const { server } = await renderApp({ isSignedIn: true, records: GARAGE })
    server.overrideRoute('DELETE', '/me/data', () => createErrorResponse(409, 'order_pending'))

    await deleteAccountData()

    expect(await screen.findByText(/^An order is still being paid/)).toBeOnTheScreen()
  })
})
