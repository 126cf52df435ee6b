import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'

import { usePlatform } from '@/context/PlatformContext'
import { useSettings } from '@/context/SettingsContext'
import { useApiClient } from '@/context/useApiClient'
import {
  type CatalogSnapshot,
  downloadSnapshot,
  readSnapshot,
  writeSnapshot,
} from '@/screens/catalog/catalogCache'

const SNAPSHOT_STALE_TIME_MS = 10 * 60_000

interface SnapshotState {
  snapshot: CatalogSnapshot | null
  /** True until the stored snapshot has been read. */
  isReading: boolean
  /** True when the snapshot was downloaded in the last few minutes. */
  isFresh: boolean
  refresh: () => Promise<unknown>
}

/** Returns the offline copy of a vehicle's catalog, and keeps it up to date while online. */
export const useCatalogSnapshot = (fitmentKey: string | null): SnapshotState => {
  const client = useApiClient()
  const queryClient = useQueryClient()
  const { crashReporter } = usePlatform()
  const { locale } = useSettings().settings

  const storedQueryKey = ['catalog', 'storedSnapshot', fitmentKey]
  const stored = useQuery({
    queryKey: storedQueryKey,
    queryFn: fitmentKey ? () => readSnapshot(fitmentKey) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
  })

  const downloadAndStore = async (key: string) => {
    const snapshot = await downloadSnapshot(client, key, locale)
    // The stored copy answers when the language changes while offline.
    queryClient.setQueryData(storedQueryKey, snapshot)
    await writeSnapshot(key, snapshot).catch((error: unknown) =>
      crashReporter.reportError(error, { operation: 'writeCatalogSnapshot' }),
    )
    return snapshot
  }

  const downloaded = useQuery({
    queryKey: ['catalog', 'downloadedSnapshot', fitmentKey, locale],
    queryFn: fitmentKey ? () => downloadAndStore(fitmentKey) : skipToken,
    staleTime: SNAPSHOT_STALE_TIME_MS,
  })

  return {
    snapshot: downloaded.data ?? stored.data ?? null,
    isReading: stored.isLoading,
    isFresh: downloaded.isSuccess && !downloaded.isStale,
    refresh: downloaded.refetch,
  }
}
