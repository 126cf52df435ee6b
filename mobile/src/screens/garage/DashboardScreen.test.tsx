import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from '@testing-library/react-native'

import { createLap, createServiceEntry, createVehicle } from '@test/recordFactories'
import { press, renderApp } from '@test/renderApp'

/** Opens the Dashboard while the read of the history is pending. Returns a function that ends it. */
const openLoadingDashboard = async () => {
  const { restart } = await renderApp({
    records: [
      { type: 'vehicle', record: createVehicle() },
      { type: 'lap', record: createLap({ timeMs: 105_200 }) },
      { type: 'serviceEntry', record: createServiceEntry({ type: 'repair' }) },
    ],
  })
  const keys = await AsyncStorage.getAllKeys()
  let finishRead = () => {}
  jest
    .mocked(AsyncStorage.getAllKeys)
    .mockReturnValueOnce(new Promise((resolve) => (finishRead = () => resolve(keys))))
  await restart()
  await press(/Golf R/)
  return () => act(async () => finishRead())
}

test('the Track and Service shortcuts show a skeleton until the history has been read', async () => {
  await openLoadingDashboard()

  expect(screen.getAllByLabelText(/^Loading/)).toHaveLength(2)
  expect(screen.queryByText(/^Log a (lap|service)$/)).toBeNull()
})

test('the best lap replaces its skeleton', async () => {
  const finishRead = await openLoadingDashboard()

  await finishRead()

  expect(await screen.findByText(/1:45\.200/)).toBeOnTheScreen()
})
