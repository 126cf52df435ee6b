import NetInfo, { type NetInfoState } from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState, type AppStateStatus } from 'react-native'

import { monitorConnectivity } from '@/utils/connectivity'

const emitConnection = (state: Pick<NetInfoState, 'isConnected' | 'isInternetReachable'>) =>
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState)

const emitAppState = (appState: AppStateStatus) =>
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState)

beforeEach(() => {
  jest.clearAllMocks()
  monitorConnectivity()
})

test('the reachability test, which requests a third-party URL, never runs', () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall ?? []

  expect(configuration?.reachabilityShouldRun?.()).toBe(false)
})

// Without its reachability test, NetInfo on iOS always reports isInternetReachable=false.
test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%s gives isOnline=%s', (isConnected, expected) => {
  emitConnection({ isConnected, isInternetReachable: false })

  expect(onlineManager.isOnline()).toBe(expected)
})

test('the app is not focused in the background', () => {
  emitAppState('background')

  expect(focusManager.isFocused()).toBe(false)
})

test('a return to the foreground reads the connection again', () => {
  emitAppState('active')

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1)
})
