import { useIsFocused } from '@react-navigation/native'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useMemo } from 'react'

import { useSettings } from '@/context/SettingsContext'
import { useApiClient } from '@/context/useApiClient'
import type { CatalogPart } from '@/domain/catalog'
import { type CatalogFilter, filterCatalogParts, type SystemNames } from '@/domain/catalogFilter'
import { VEHICLE_SYSTEMS } from '@/domain/systems'
import { en } from '@/lang/en'
import { fr } from '@/lang/fr'
import { getOutdatedCause, type OutdatedCause } from '@/screens/catalog/outdatedCause'
import { useCatalogSnapshot } from '@/screens/catalog/useCatalogSnapshot'
import { type CatalogPage, listCatalogParts } from '@/services/catalogService'
import { useIsOnline } from '@/utils/connectivity'

const LISTING_STALE_TIME_MS = 15_000

const SYSTEM_NAMES = Object.fromEntries(
  VEHICLE_SYSTEMS.map((name) => [name, `${en.parts.systems[name]} ${fr.parts.systems[name]}`]),
) as SystemNames

export interface CatalogListing {
  /** `offline` and `error` mean that there is no saved copy to show either. */
  status: 'loading' | 'ready' | 'offline' | 'error'
  parts: CatalogPart[]
  totalCount: number
  outdatedCause: OutdatedCause | null
  /** The number of fitting parts that the saved copy lacks, while that copy is shown. */
  unsavedCount: number
  isLoadingMore: boolean
  error: unknown
  loadMore: () => void
  refresh: () => Promise<unknown>
}

// A price that changes between two page requests can put one part on both pages.
const mergePages = (pages: CatalogPage[]): CatalogPart[] => [
  ...new Map(pages.flatMap((page) => page.items).map((part) => [part.id, part])).values(),
]

/** Lists the server's parts, and the saved copy while the server has not answered. */
export const useCatalogListing = (fitmentKey: string, filter: CatalogFilter): CatalogListing => {
  const client = useApiClient()
  const isOnline = useIsOnline()
  const { locale } = useSettings().settings
  const saved = useCatalogSnapshot(fitmentKey)
  const { query, system, isInStockOnly, sort } = filter
  const params = { fitmentKey, locale, system, sort, q: query, inStock: isInStockOnly }

  const live = useInfiniteQuery({
    queryKey: ['catalog', 'listing', params],
    queryFn: ({ pageParam, signal }) =>
      listCatalogParts(client, { ...params, cursor: pageParam }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: LISTING_STALE_TIME_MS,
    // The tab stays mounted, so this is what refreshes prices when the user returns to it.
    enabled: useIsFocused(),
  })

  const isUnreachable = !isOnline || live.isError
  // The saved copy also takes over from a list whose remaining pages cannot be loaded.
  const isLive = live.data !== undefined && !(isUnreachable && live.hasNextPage && saved.snapshot)
  const livePages = isLive ? live.data?.pages : undefined
  const savedParts = isLive ? undefined : saved.snapshot?.parts
  const parts = useMemo(
    () =>
      livePages
        ? mergePages(livePages)
        : filterCatalogParts(savedParts ?? [], filter, SYSTEM_NAMES),
    [livePages, savedParts, filter],
  )

  const getStatus = (): CatalogListing['status'] => {
    // The server's search can find more than the saved copy's, so wait for it before saying none.
    if (isLive || parts.length > 0 || (savedParts && isUnreachable)) {
      return 'ready'
    }
    if (saved.isReading || !isUnreachable) {
      return 'loading'
    }
    return isOnline ? 'error' : 'offline'
  }

  return {
    status: getStatus(),
    parts,
    totalCount: livePages?.[0]?.totalCount ?? parts.length,
    outdatedCause: getOutdatedCause({
      isOnline,
      hasFailed: live.isError,
      isCurrent: isLive || saved.isFresh,
    }),
    unsavedCount: savedParts ? (saved.snapshot?.totalCount ?? 0) - savedParts.length : 0,
    isLoadingMore: live.isFetchingNextPage,
    error: live.error,
    loadMore: () => {
      if (live.hasNextPage && !live.isFetching && !isUnreachable) {
        void live.fetchNextPage()
      }
    },
    // Offline, React Query pauses a refetch, and the pull-to-refresh spinner would never stop.
    refresh: async () => isOnline && Promise.all([live.refetch(), saved.refresh()]),
  }
}
