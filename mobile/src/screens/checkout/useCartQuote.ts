import { useIsFocused } from '@react-navigation/native'
import { useIsMutating, useQuery } from '@tanstack/react-query'

import { useAccount } from '@/context/useAccount'
import { useApiClient } from '@/context/useApiClient'
import type { Province } from '@/domain/cartAddress'
import { reviewCart } from '@/domain/cartReview'
import type { Vehicle } from '@/domain/records'
import { useCheckoutState } from '@/screens/checkout/checkoutState'
import { PAYMENT_MUTATION_KEY, QUOTE_KEY } from '@/screens/checkout/queryKeys'
import { useCart } from '@/screens/checkout/useCart'
import { getQuote, type QuoteRequest } from '@/services/orderService'
import { useIsOnline } from '@/utils/connectivity'

export type CheckoutBlocker =
  | 'offline'
  | 'previousPayment'
  | 'checkingPrices'
  | 'pricesUnchecked'
  | 'cartProblem'
  | 'priceChange'
  | 'unavailable'
  | 'signedOut'

/** Refetches prices and stock whenever the screen gains focus. Totals need a `province`. */
export const useCartQuote = (vehicle: Vehicle, province?: Province) => {
  const client = useApiClient()
  const isOnline = useIsOnline()
  const isFocused = useIsFocused()
  const { account } = useAccount()
  const { items } = useCart(vehicle.id)
  const { isAwaitingOutcome } = useCheckoutState()
  const isPaying = useIsMutating({ mutationKey: PAYMENT_MUTATION_KEY }) > 0
  const hasOpenAttempt = isAwaitingOutcome && account !== null

  const request: QuoteRequest = {
    // Only totals depend on quantities, so without a province a new quantity needs no request.
    items: items
      .map(({ partId, qty }) => ({ partId, quantity: province ? qty : 1 }))
      .sort((first, second) => first.partId.localeCompare(second.partId)),
    fitmentKey: vehicle.fitmentKey,
    province,
  }
  const query = useQuery({
    queryKey: [...QUOTE_KEY, request],
    queryFn: () => getQuote(client, request),
    // During a payment, the order's own reservation would be reported as missing stock.
    enabled: items.length > 0 && isFocused && !isPaying && !hasOpenAttempt,
    gcTime: 0,
  })
  const review = reviewCart(items, query.data?.offers)

  const blockersByPriority: [CheckoutBlocker, boolean][] = [
    ['offline', !isOnline],
    ['previousPayment', hasOpenAttempt],
    ['checkingPrices', query.isPending || query.isFetching],
    ['pricesUnchecked', query.isError],
    ['cartProblem', review.hasProblem],
    ['priceChange', review.hasPriceChange],
    ['unavailable', !query.data?.isCheckoutAvailable],
    ['signedOut', account === null],
  ]
  return {
    quote: query.data,
    review,
    blocker: blockersByPriority.find(([, isActive]) => isActive)?.[0] ?? null,
    refetch: query.refetch,
  }
}
