import { useQueries } from '@tanstack/react-query'

import { useFormatter } from '@/context/SettingsContext'
import { useApiClient } from '@/context/useApiClient'
import type { CatalogPart } from '@/domain/catalog'
import type { ChatMessage } from '@/domain/chat'
import { getErrorCode } from '@/services/apiError'
import { getCatalogPart } from '@/services/catalogService'

const STALE_TIME_MS = 5 * 60_000

/** Returns an answer's parts, with the current price and stock once the answer is old. */
export const useCurrentParts = ({ id, parts, createdAt }: ChatMessage): CatalogPart[] => {
  const client = useApiClient()
  const { locale } = useFormatter()

  const results = useQueries({
    queries: parts.map((part) => ({
      queryKey: ['assistant', id, part.id, locale],
      queryFn: (): Promise<CatalogPart> => getCatalogPart(client, part.id, locale),
      initialData: part,
      initialDataUpdatedAt: Date.parse(createdAt),
      staleTime: STALE_TIME_MS,
    })),
  })

  return results.map(({ data, error }) =>
    error && getErrorCode(error) === 'part_not_found' ? { ...data, stockQty: 0 } : data,
  )
}
