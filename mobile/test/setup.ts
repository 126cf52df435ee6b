import { TextDecoder } from 'node:util'

import { timeoutManager } from '@tanstack/react-query'
import fc from 'fast-check'
import { Platform } from 'react-native'

// With Node's Buffer present, @exodus/bytes takes the global TextDecoder for Node's, not Expo's.
Object.assign(globalThis, { TextDecoder })

// React Native's Animated then jumps to the end value.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true })

// React Query's cache timers last five minutes, and each keeps its test file's modules in memory.
const queryTimers: NodeJS.Timeout[] = []
const trackTimer = (timer: NodeJS.Timeout): NodeJS.Timeout => {
  queryTimers.push(timer)
  return timer
}
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => trackTimer(setTimeout(callback, delayMs).unref()),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => trackTimer(setInterval(callback, delayMs).unref()),
  clearInterval: (timer) => clearInterval(timer),
})
afterAll(() => queryTimers.forEach((timer) => clearTimeout(timer)))

fc.configureGlobal({ seed: 20270110 })

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto')
  return { getRandomBytes: randomBytes, randomUUID }
})
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}))
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}))
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
// FlashList renders only the rows that fit, so it needs the sizes of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureWindow = () => ({ x: 0, y: 0, width: 390, height: 844 })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureWindow,
    measureFirstChildLayout: measureWindow,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 68 }),
  }
})

// Testing Library's own cleanup runs after this hook and first yields to the event loop, where a
// pending response or animation frame would update the app outside act.
if (expect.getState().testPath?.endsWith('.tsx')) {
  afterEach(() => jest.requireActual('@testing-library/react-native/pure').cleanupAsync())
}
