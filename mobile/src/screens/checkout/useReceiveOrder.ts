import { useQueryClient } from '@tanstack/react-query'

import { usePlatform } from '@/context/PlatformContext'
import { settlePaymentAttempt } from '@/screens/checkout/checkoutState'
import { getOrderKey, ORDER_LIST_KEY } from '@/screens/checkout/queryKeys'
import type { Order } from '@/services/orderService'
import { useRecordStore } from '@/store/recordHooks'
import { useSyncNow } from '@/sync/syncHooks'

/** Returns the function that every order from the API passes through. It never rejects. */
export const useReceiveOrder = (): ((order: Order) => Promise<Order>) => {
  const queryClient = useQueryClient()
  const store = useRecordStore()
  const syncNow = useSyncNow()
  const { crashReporter } = usePlatform()

  return async (order) => {
    const previousOrder = queryClient.getQueryData<Order>(getOrderKey(order.id))
    queryClient.setQueryData(getOrderKey(order.id), order)
    if (order.status !== previousOrder?.status) {
      void queryClient.invalidateQueries({ queryKey: ORDER_LIST_KEY })
      // The server changes the build list when an order is paid or refunded.
      void syncNow()
    }
    // After a failed write the attempt stays open, so the next lookup settles it.
    await settlePaymentAttempt(store, order).catch((error: unknown) =>
      crashReporter.reportError(error, { operation: 'settlePaymentAttempt' }),
    )
    return order
  }
}
