import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, render, screen, waitFor } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import App from '@/App'
import { SETTINGS_STORAGE_KEY } from '@/domain/settings'
import { createFakeServer } from '@dev/fakeServer/fakeServer'
import { createVehicle } from '@test/recordFactories'
import { press, renderApp, select } from '@test/renderApp'
import { TEST_USER_ID } from '@test/seedGarage'

test('the language chosen in onboarding is kept after a restart', async () => {
  const { restart } = await renderApp({ settings: { hasCompletedOnboarding: false } })
  await select('Français')
  await press('Commencer sans compte')

  await restart()

  expect(await screen.findByText('Votre garage est vide')).toBeOnTheScreen()
})

test('unreadable settings repeat onboarding and keep the garage', async () => {
  const { platform } = await renderApp({ records: [{ type: 'vehicle', record: createVehicle() }] })
  screen.unmount()
  await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, '{')

  render(<App platform={platform} />)

  await press('Start without an account')
  expect(await screen.findByText('Golf R')).toBeOnTheScreen()
})

test('pull-to-refresh on the Garage pulls a change made in the web garage', async () => {
  const server = createFakeServer()
  // Without a socket, no notification starts a sync.
  const openSocket = jest.fn(() => ({ send() {}, close() {}, addEventListener() {} }))
  const network = { ...server.network, openSocket }
  await renderApp({ server, isSignedIn: true, platform: { network } })
  await waitFor(() => expect(openSocket).toHaveBeenCalled())
  server.state.saveRecord(TEST_USER_ID, 'vehicle', createVehicle())

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())

  expect(screen.getByText('Golf R')).toBeOnTheScreen()
})

test('an error while rendering is reported and offers Retry', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined)
  const error = new Error('render failure')
  const DatePicker = () => {
    throw error
  }
  const { platform } = await renderApp({
    records: [{ type: 'vehicle', record: createVehicle() }],
    platform: { DatePicker },
  })
  await press(/Golf R/)
  await press(/^Engine/)
  await press('Add a custom part')
  await select('Installed')

  await press(/^Install date/)

  expect(platform.crashReporter.reportError).toHaveBeenCalledWith(error, { operation: 'render' })
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})
