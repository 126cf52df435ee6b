import { focusManager, onlineManager } from '@tanstack/react-query'
import debounce from 'lodash.debounce'

import type { Network } from '@/platform/types'
import type { SessionManager } from '@/services/sessionManager'
import type { RecordDatabase } from '@/store/recordDatabase'
import { openChangeSocket } from '@/sync/changeSocket'
import type { SyncEngine } from '@/sync/syncEngine'

const LOCAL_CHANGE_DEBOUNCE_MS = 300

interface SyncTriggerOptions {
  syncEngine: SyncEngine
  database: RecordDatabase
  sessions: SessionManager
  network: Network
}

/**
 * Syncs on launch, foreground, reconnect, a local change and a server notification. Returns the
 * function that stops doing so.
 */
export const startSyncTriggers = ({
  syncEngine,
  database,
  sessions,
  network,
}: SyncTriggerOptions): (() => void) => {
  let socket: ReturnType<typeof openChangeSocket> | null = null
  // The socket is open only while the app is online and in the foreground. Opening it syncs.
  const updateSocket = (): void => {
    if (onlineManager.isOnline() && focusManager.isFocused()) {
      const getAccessToken = () => sessions.session?.accessToken
      socket ??= openChangeSocket({ network, getAccessToken, sync: syncEngine.sync })
    } else {
      socket?.close()
      socket = null
    }
  }

  const syncAfterDebounce = debounce(syncEngine.sync, LOCAL_CHANGE_DEBOUNCE_MS)
  let { queueVersion } = database
  const handleDatabaseChange = (): void => {
    if (database.queueVersion !== queueVersion && onlineManager.isOnline()) {
      void syncAfterDebounce()
    }
    queueVersion = database.queueVersion
  }

  const subscriptions = [
    onlineManager.subscribe(updateSocket),
    focusManager.subscribe(updateSocket),
    database.subscribe(handleDatabaseChange),
  ]
  updateSocket()

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe())
    syncAfterDebounce.cancel()
    socket?.close()
  }
}
