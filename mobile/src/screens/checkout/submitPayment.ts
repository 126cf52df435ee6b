import type { AxiosInstance } from 'axios'

import { getCheckoutState, updateCheckoutState } from '@/screens/checkout/checkoutState'
import { getErrorCode, getErrorStatus } from '@/services/apiError'
import { type Order, type OrderRequest, placeOrder } from '@/services/orderService'
import type { RecordStore } from '@/store/recordStore'
import { createRecordId } from '@/utils/ids'

export type Purchase = Omit<OrderRequest, 'idempotencyKey' | 'paymentToken'>

/** Holds no error object, because an axios error references the payment token. */
export type SubmissionResult =
  | { outcome: 'order'; order: Order }
  | { outcome: 'refused'; errorCode: string }
  | { outcome: 'unknown' }

/** True when the response proves that this idempotency key has no order. */
const isRefusal = (error: unknown): boolean => {
  const status = getErrorStatus(error) ?? 0
  const code = getErrorCode(error)
  const isClientError = status >= 400 && status < 500
  return code === 'checkout_unavailable' || (isClientError && code !== 'idempotency_key_reused')
}

/** Stores the idempotency key, then sends the order. Rejects only when a storage write fails. */
export const submitPayment = async (
  client: AxiosInstance,
  store: RecordStore,
  request: Omit<OrderRequest, 'idempotencyKey'>,
): Promise<SubmissionResult> => {
  const idempotencyKey = getCheckoutState(store).idempotencyKey ?? createRecordId()
  await updateCheckoutState(store, { idempotencyKey, isAwaitingOutcome: true })
  try {
    return { outcome: 'order', order: await placeOrder(client, { ...request, idempotencyKey }) }
  } catch (error) {
    if (!isRefusal(error)) {
      return { outcome: 'unknown' }
    }
    await updateCheckoutState(store, { isAwaitingOutcome: false })
    return { outcome: 'refused', errorCode: getErrorCode(error) }
  }
}
