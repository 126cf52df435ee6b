import AsyncStorage from '@react-native-async-storage/async-storage'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { type ReactNode, useEffect } from 'react'
import { Text } from 'react-native'

import { useGarageClient } from '@/context/GarageContext'
import GarageProvider from '@/context/GarageProvider'
import { PlatformContext } from '@/context/PlatformContext'
import SettingsProvider from '@/context/SettingsProvider'
import { useIsHistoryLoaded, useRecords } from '@/store/recordHooks'
import type { GarageClient } from '@/sync/garageClient'
import { useAttachment } from '@/sync/syncHooks'
import { createFakeServer } from '@dev/fakeServer/fakeServer'
import { createTestPlatform } from '@test/createTestPlatform'
import { createLap, createVehicle } from '@test/recordFactories'
import { seedGarage } from '@test/seedGarage'

const LOAD_TIMEOUT = { timeout: 15_000 }

const onVehicleRender = jest.fn()
const onClient = jest.fn<void, [GarageClient]>()

const VehicleCount = () => {
  onVehicleRender()
  return <Text>{useRecords('vehicle').length} vehicles</Text>
}

const LapCount = () => {
  const client = useGarageClient()
  const laps = useRecords('lap')
  useEffect(() => onClient(client), [client])
  return useIsHistoryLoaded() && <Text>{laps.length} laps</Text>
}

const Photo = () => {
  const { uri, isUnavailable } = useAttachment('car.jpg')
  return <Text>{isUnavailable ? 'unavailable' : uri}</Text>
}

const prepareGarage = async ({ isSignedIn = false } = {}) => {
  await AsyncStorage.clear()
  const server = createFakeServer()
  const platform = createTestPlatform(server.network)
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  const records = [
    { type: 'vehicle', record: createVehicle() },
    { type: 'lap', record: createLap() },
  ] as const
  await seedGarage({ platform, server, records: [...records], isSignedIn })

  const renderGarage = (children?: ReactNode) =>
    render(
      <PlatformContext value={platform}>
        <SettingsProvider>
          <QueryClientProvider client={queryClient}>
            <GarageProvider renderLoadError={(retry) => <Text onPress={retry}>Retry</Text>}>
              <VehicleCount />
              <LapCount />
              {children}
            </GarageProvider>
          </QueryClientProvider>
        </SettingsProvider>
      </PlatformContext>,
    )
  return { platform, queryClient, renderGarage }
}

const waitForClient = async (): Promise<GarageClient> => {
  await screen.findByText('1 laps', {}, LOAD_TIMEOUT)
  return onClient.mock.lastCall?.[0] as GarageClient
}

test('saving a lap does not re-render a component that reads vehicles', async () => {
  ;(await prepareGarage()).renderGarage()
  const { recordStore } = (await waitForClient()).state.getState()
  onVehicleRender.mockClear()

  await act(() => recordStore.saveRecord('lap', createLap()))

  expect(screen.getByText('2 laps')).toBeOnTheScreen()
  expect(onVehicleRender).not.toHaveBeenCalled()
})

test.each(['multiGet', 'getAllKeys'] as const)(
  'a failure of %s shows Retry instead of the garage, and Retry loads it',
  async (method) => {
    const { renderGarage } = await prepareGarage()
    const read = AsyncStorage[method] as jest.Mock
    const readNormally = read.getMockImplementation()
    read.mockImplementation(() => Promise.reject(new Error('disk I/O error')))
    renderGarage()
    const retryButton = await screen.findByText('Retry', {}, LOAD_TIMEOUT)
    const countBeforeRetry = screen.queryByText(/vehicles/)

    read.mockImplementation(readNormally)
    fireEvent.press(retryButton)
    await waitForClient()

    expect(countBeforeRetry).toBeNull()
    expect(screen.getByText('1 vehicles')).toBeOnTheScreen()
  },
)

test("signing out drops the account's cached responses", async () => {
  const { queryClient, renderGarage } = await prepareGarage({ isSignedIn: true })
  queryClient.setQueryData(['orders'], [{ id: 'order' }])
  renderGarage()

  await act((await waitForClient()).signOut)

  expect(queryClient.getQueryData(['orders'])).toBeUndefined()
})

describe('a file that is not on the phone', () => {
  test('is downloaded when signed in', async () => {
    const { platform, renderGarage } = await prepareGarage({ isSignedIn: true })
    jest.mocked(platform.files.exists).mockResolvedValue(false)

    renderGarage(<Photo />)

    expect(await screen.findByText('file:///car.jpg', {}, LOAD_TIMEOUT)).toBeOnTheScreen()
    expect(platform.files.download).toHaveBeenCalledTimes(1)
  })

  test('is unavailable when signed out', async () => {
    const { platform, renderGarage } = await prepareGarage()
    jest.mocked(platform.files.exists).mockResolvedValue(false)

    renderGarage(<Photo />)

    expect(await screen.findByText('unavailable', {}, LOAD_TIMEOUT)).toBeOnTheScreen()
  })
})
