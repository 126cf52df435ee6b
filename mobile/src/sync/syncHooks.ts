import { useQuery } from '@tanstack/react-query'

import { useGarageClient, useGarageState } from '@/context/GarageContext'
import { useRecordSelector } from '@/store/recordHooks'
import { getBackoffDelayMs } from '@/sync/backoff'
import type { SyncActivity } from '@/sync/syncEngine'
import { useIsOnline } from '@/utils/connectivity'

const DOWNLOAD_RETRY_COUNT = 2
const FILE_CHECK_INTERVAL_MS = 60_000

export type SyncPhase =
  'needsAttention' | 'signedOut' | 'offline' | 'syncing' | 'failed' | 'pending' | 'synced'

export interface SyncStatus extends SyncActivity {
  phase: SyncPhase
  /** Records whose change or file has not reached the server. */
  pendingCount: number
  /** Rejected and unreadable records. */
  attentionCount: number
  lastSyncAt: string | null
}

export const useSyncStatus = (): SyncStatus => {
  const isOnline = useIsOnline()
  const isSignedIn = useGarageState((state) => state.account !== null)
  const activity = useGarageState((state) => state.syncActivity)
  const pendingCount = useRecordSelector(({ database }) => database.cache.getStoredCount('pending'))
  const lastSyncAt = useRecordSelector(({ database }) => database.metadata.lastSyncAt)
  const attentionCount = useRecordSelector(
    ({ database }) => database.cache.getStoredCount('rejected') + database.unreadableRecords.length,
  )

  const phasesByPriority: [SyncPhase, boolean][] = [
    ['needsAttention', attentionCount > 0],
    ['signedOut', !isSignedIn],
    ['offline', !isOnline],
    ['syncing', activity.isSyncing],
    ['failed', activity.errorCode !== null],
    ['pending', pendingCount > 0 || lastSyncAt === null],
  ]
  const phase = phasesByPriority.find(([, isActive]) => isActive)?.[0] ?? 'synced'
  return { ...activity, phase, pendingCount, attentionCount, lastSyncAt }
}

/** True during the account's first pull on this phone. */
export const useIsRestoring = (): boolean =>
  useGarageState((state) => state.syncActivity.restoreProgress !== null)

/** Returns a function that pulls and pushes, and resolves with false on failure or when signed out. */
export const useSyncNow = (): (() => Promise<boolean>) => useGarageClient().syncNow

export interface Attachment {
  uri: string | null
  /** True when the file is not on the phone and could not be downloaded. */
  isUnavailable: boolean
  retry: () => void
}

/** Resolves a record's file to a displayable URI, and downloads the file when it is missing. */
export const useAttachment = (fileName: string | null | undefined): Attachment => {
  const client = useGarageClient()
  const userId = useGarageState((state) => state.account?.userId)
  const query = useQuery({
    queryKey: ['attachment', fileName, userId],
    queryFn: () => client.getAttachmentUri(fileName ?? ''),
    enabled: Boolean(fileName),
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: FILE_CHECK_INTERVAL_MS,
    // A download does not refresh an expired token; the sync that runs meanwhile does.
    retry: userId === undefined ? 0 : DOWNLOAD_RETRY_COUNT,
    // A record reaches other phones before its file has been uploaded.
    refetchInterval: ({ state }) =>
      userId !== undefined && state.status === 'error' && getBackoffDelayMs(state.errorUpdateCount),
  })
  return {
    uri: query.data ?? null,
    isUnavailable: !query.data && query.errorUpdateCount > 0,
    retry: () => void query.refetch(),
  }
}

/** Null while there is no file to show. */
export const useAttachmentUri = (fileName: string | null | undefined): string | null =>
  useAttachment(fileName).uri

/** True when the last sync failed and no sync of this account has completed on this phone. */
export const useHasRestoreFailed = (): boolean => {
  const { phase, lastSyncAt } = useSyncStatus()
  return phase === 'failed' && lastSyncAt === null
}
