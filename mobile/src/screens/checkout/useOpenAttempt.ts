import { useIsFocused } from '@react-navigation/native'
import { useIsMutating, useQuery } from '@tanstack/react-query'

import { useAccount } from '@/context/useAccount'
import { useApiClient } from '@/context/useApiClient'
import { updateCheckoutState, useCheckoutState } from '@/screens/checkout/checkoutState'
import { PAYMENT_MUTATION_KEY, PENDING_ORDER_POLL_MS } from '@/screens/checkout/queryKeys'
import { useReceiveOrder } from '@/screens/checkout/useReceiveOrder'
import { findOrderByKey, type Order } from '@/services/orderService'
import { useRecordStore } from '@/store/recordHooks'

export interface OpenAttempt {
  pendingOrder: Order | null
  hasLookupFailed: boolean
}

/**
 * Polls for the order of a payment attempt whose outcome is unknown or pending, as after a timeout
 * or a restart. `onLookup` receives null when the server never received the attempt. Returns null
 * when there is no such attempt.
 */
export const useOpenAttempt = (onLookup: (order: Order | null) => void): OpenAttempt | null => {
  const client = useApiClient()
  const store = useRecordStore()
  const receiveOrder = useReceiveOrder()
  const { account } = useAccount()
  const { idempotencyKey, isAwaitingOutcome } = useCheckoutState()
  const isFocused = useIsFocused()
  const isPaying = useIsMutating({ mutationKey: PAYMENT_MUTATION_KEY }) > 0
  const openKey = isAwaitingOutcome && account && !isPaying ? idempotencyKey : null

  const query = useQuery({
    queryKey: ['orders', 'lookup', openKey],
    queryFn: async () => {
      const order = await findOrderByKey(client, openKey ?? '')
      // The key is kept when there is no order, in case the request is still in transit.
      await (order ? receiveOrder(order) : updateCheckoutState(store, { isAwaitingOutcome: false }))
      onLookup(order)
      return order
    },
    enabled: openKey !== null && isFocused,
    refetchInterval: PENDING_ORDER_POLL_MS,
    gcTime: 0,
  })

  if (openKey === null) {
    return null
  }
  return {
    pendingOrder: query.data?.status === 'pending' ? query.data : null,
    hasLookupFailed: query.errorUpdateCount > 0 || query.isPaused,
  }
}
