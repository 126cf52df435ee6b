import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'

import { useApiClient } from '@/context/useApiClient'
import { fromTrimRow, type TrimVariant } from '@/domain/trims'
import { BUNDLED_TRIM_TABLE, readTrimTable, refreshTrimTable } from '@/services/trimTable'

/** Returns the newest table at hand: the server's, else the stored one, else the bundled one. */
export const useTrimVariants = (): TrimVariant[] => {
  const client = useApiClient()
  const storedQuery = useQuery({
    queryKey: ['trimTable', 'stored'],
    queryFn: readTrimTable,
    networkMode: 'always',
    staleTime: Infinity,
  })
  const localTable = storedQuery.data ?? BUNDLED_TRIM_TABLE
  const serverQuery = useQuery({
    queryKey: ['trimTable', 'server'],
    queryFn: () => refreshTrimTable(client, localTable),
    enabled: !storedQuery.isPending,
    staleTime: Infinity,
  })
  const { rows } = serverQuery.data ?? localTable

  return useMemo(() => rows.map(fromTrimRow), [rows])
}
