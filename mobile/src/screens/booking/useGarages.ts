import { useQuery } from '@tanstack/react-query'

import { useApiClient } from '@/context/useApiClient'
import { listGarages } from '@/services/bookingService'

export const GARAGES_QUERY_KEY = ['garages']

export const useGarages = () => {
  const client = useApiClient()
  return useQuery({
    queryKey: GARAGES_QUERY_KEY,
    queryFn: ({ signal }) => listGarages(client, signal),
    // Slots from an earlier visit would move under the thumb when the new ones arrive.
    gcTime: 0,
  })
}
