import { useQuery } from '@tanstack/react-query'

import { useSettings } from '@/context/SettingsContext'
import { useApiClient } from '@/context/useApiClient'
import type { CatalogPart } from '@/domain/catalog'
import { getOutdatedCause, type OutdatedCause } from '@/screens/catalog/outdatedCause'
import { useCatalogSnapshot } from '@/screens/catalog/useCatalogSnapshot'
import { getErrorCode } from '@/services/apiError'
import { getCatalogPart } from '@/services/catalogService'
import { useIsOnline } from '@/utils/connectivity'

export interface LoadedPart {
  status: 'ready'
  part: CatalogPart
  fitsVehicle: boolean
  outdatedCause: OutdatedCause | null
}

type PartState = { refresh: () => Promise<unknown> } & (
  LoadedPart | { status: 'loading' | 'discontinued' | 'offline' | 'error'; error: unknown }
)

/** Returns the server's part, or its saved copy while the server has not answered. */
export const useCatalogPart = (partId: string, fitmentKey: string | null): PartState => {
  const client = useApiClient()
  const isOnline = useIsOnline()
  const { locale } = useSettings().settings
  const saved = useCatalogSnapshot(fitmentKey)
  const { data, error, refetch } = useQuery({
    queryKey: ['catalog', 'part', partId, locale],
    queryFn: () => getCatalogPart(client, partId, locale),
  })

  const refresh = async () => isOnline && refetch()
  if (error && getErrorCode(error) === 'part_not_found') {
    return { status: 'discontinued', error, refresh }
  }

  const part = data ?? saved.snapshot?.parts.find(({ id }) => id === partId)
  const isUnreachable = !isOnline || error !== null
  if (!part) {
    const failureStatus = isOnline ? 'error' : 'offline'
    return { status: isUnreachable && !saved.isReading ? failureStatus : 'loading', error, refresh }
  }
  return {
    status: 'ready',
    part,
    // A snapshot holds only fitting parts.
    fitsVehicle: data ? data.fitmentKeys.some((key) => key === fitmentKey) : true,
    outdatedCause: getOutdatedCause({
      isOnline,
      hasFailed: error !== null,
      isCurrent: data !== undefined || saved.isFresh,
    }),
    refresh,
  }
}
