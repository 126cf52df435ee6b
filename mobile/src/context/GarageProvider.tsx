import AsyncStorage from '@react-native-async-storage/async-storage'
import { useQueryClient } from '@tanstack/react-query'
import { type ReactNode, useCallback, useEffect, useState } from 'react'

import { showToast } from '@/components/toast'
import { GarageContext, useGarageClient, useGarageState } from '@/context/GarageContext'
import { usePlatform } from '@/context/PlatformContext'
import { useSettings, useTranslate } from '@/context/SettingsContext'
import { updateLocale } from '@/services/authService'
import { GarageClient } from '@/sync/garageClient'
import { startSyncTriggers } from '@/sync/syncTriggers'

interface GarageProviderProps {
  children: ReactNode
  /** Shown instead of `children` when the storage cannot be read. */
  renderLoadError: (retry: () => void) => ReactNode
}

interface BackgroundWorkProps {
  onLoadError: (error: unknown) => void
}

/** Starts what follows the first render: reading the history, and syncing. */
const BackgroundWork = ({ onLoadError }: BackgroundWorkProps) => {
  const { network } = usePlatform()
  const { locale } = useSettings().settings
  const translate = useTranslate()
  const queryClient = useQueryClient()
  const client = useGarageClient()
  const { database } = useGarageState((state) => state.recordStore)
  const syncEngine = useGarageState((state) => state.syncEngine)

  useEffect(() => {
    database.loadHistory().catch(onLoadError)
  }, [database, onLoadError])

  useEffect(() => {
    if (syncEngine) {
      return startSyncTriggers({ syncEngine, database, sessions: client.sessions, network })
    }
  }, [client, database, network, syncEngine])

  useEffect(() => {
    if (syncEngine) {
      // Sets the language of the account's mail. After a failure, the next launch sends it again.
      updateLocale(client.apiClient, locale).catch(() => undefined)
    }
  }, [client, locale, syncEngine])

  useEffect(
    () =>
      client.state.subscribe((state, previous) => {
        if (state.isSessionExpired && !previous.isSessionExpired) {
          showToast({ message: translate('account.sessionExpired'), tone: 'error' })
        }
        // Cached responses, such as orders, belong to the account that requested them.
        if (previous.account && state.account?.userId !== previous.account.userId) {
          void queryClient.resetQueries()
        }
      }),
    [client, queryClient, translate],
  )

  return null
}

const GarageProvider = ({ children, renderLoadError }: GarageProviderProps) => {
  const platform = usePlatform()
  const [client, setClient] = useState<GarageClient | null>(null)
  const [hasLoadFailed, setHasLoadFailed] = useState(false)

  const handleLoadError = useCallback(
    (error: unknown) => {
      platform.crashReporter.reportError(error, { area: 'storage' })
      setHasLoadFailed(true)
    },
    [platform],
  )

  useEffect(() => {
    if (!client && !hasLoadFailed) {
      GarageClient.open({
        ...platform,
        httpAdapter: platform.network.httpAdapter,
        storage: AsyncStorage,
        getTime: () => Date.now(),
      }).then(setClient, handleLoadError)
    }
  }, [client, handleLoadError, hasLoadFailed, platform])

  useEffect(() => {
    client?.startSyncEngine()
    return () => client?.stopSyncEngine()
  }, [client])

  if (hasLoadFailed) {
    return renderLoadError(() => setHasLoadFailed(false))
  }
  return (
    client && (
      <GarageContext.Provider value={client}>
        {children}
        <BackgroundWork onLoadError={handleLoadError} />
      </GarageContext.Provider>
    )
  )
}

export default GarageProvider
