import { PortalProvider } from '@gorhom/portal'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'

import ErrorBoundary from '@/components/ErrorBoundary'
import FatalErrorNotice from '@/components/FatalErrorNotice'
import { ICON_FONT_ASSETS } from '@/components/Icon'
import ToastHost from '@/components/ToastHost'
import ConfirmationProvider from '@/context/ConfirmationProvider'
import GarageProvider from '@/context/GarageProvider'
import { PlatformContext } from '@/context/PlatformContext'
import SettingsProvider from '@/context/SettingsProvider'
import AppNavigation from '@/navigation/AppNavigation'
import type { Platform } from '@/platform/types'
import { FONT_ASSETS } from '@/theme/fonts'
import ThemeProvider from '@/theme/ThemeProvider'

// The API client already retries what is safe to retry.
const createQueryClient = () => new QueryClient({ defaultOptions: { queries: { retry: false } } })

const renderLoadError = (retry: () => void) => <FatalErrorNotice cause="storage" onRetry={retry} />

interface AppProps {
  platform: Platform
}

const App = ({ platform }: AppProps) => {
  const [queryClient] = useState(createQueryClient)
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS })

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <SettingsProvider>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider>
                <ErrorBoundary crashReporter={platform.crashReporter}>
                  <GarageProvider renderLoadError={renderLoadError}>
                    <ConfirmationProvider>
                      <PortalProvider>
                        {(areFontsLoaded || fontError) && (
                          <AppNavigation onReady={SplashScreen.hide} />
                        )}
                      </PortalProvider>
                    </ConfirmationProvider>
                  </GarageProvider>
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </QueryClientProvider>
          </SettingsProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
})

export default App
