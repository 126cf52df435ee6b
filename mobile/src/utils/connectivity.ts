import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

/**
 * Feeds the phone's connection and foreground state to React Query's `onlineManager` and
 * `focusManager`, which the rest of the app subscribes to. Call once at launch.
 */
export const monitorConnectivity = (): void => {
  // The default reachability test on iOS requests a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  )
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setFocused(appState === 'active')
      if (appState === 'active') {
        // iOS sends no connection event to an app in the background.
        NetInfo.refresh().catch(() => undefined)
      }
    })
    return () => subscription.remove()
  })
}

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener)

export const useIsOnline = (): boolean =>
  useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline())
