import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { showToast } from '@/components/toast'
import { useGarageClient, useGarageState } from '@/context/GarageContext'
import { usePlatform } from '@/context/PlatformContext'
import { useSettings, useTranslate } from '@/context/SettingsContext'
import { updateLocale } from '@/services/authService'
import { startSyncTriggers } from '@/sync/syncTriggers'

interface GarageEffectsProps {
  onLoadError: (error: unknown) => void
}

/** After the first render, reads the history, starts syncing and reacts to account changes. */
const GarageEffects = ({ onLoadError }: GarageEffectsProps) => {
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

export default GarageEffects
