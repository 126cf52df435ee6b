import { CHECKOUT_STATE_ID, type CheckoutState, getCartItemId } from '@/domain/cart'
import type { Draft } from '@/domain/records'
import type { Order } from '@/services/orderService'
import { useRecordSelector } from '@/store/recordHooks'
import type { RecordStore } from '@/store/recordStore'

const INITIAL_STATE: Draft<CheckoutState> = {
  id: CHECKOUT_STATE_ID,
  shippingAddress: null,
  idempotencyKey: null,
  isAwaitingOutcome: false,
}

export const getCheckoutState = (store: RecordStore): Draft<CheckoutState> =>
  store.getRecord('checkoutState', CHECKOUT_STATE_ID) ?? INITIAL_STATE

export const useCheckoutState = (): Draft<CheckoutState> => useRecordSelector(getCheckoutState)

export const updateCheckoutState = (store: RecordStore, changes: Partial<CheckoutState>) =>
  store.saveRecord('checkoutState', { ...getCheckoutState(store), ...changes })

/**
 * Ends this phone's payment attempt once its order is no longer pending, and removes paid parts
 * from the cart. Any other order changes nothing. The key is cleared last, so an interruption
 * repeats the removal instead of skipping it.
 */
export const settlePaymentAttempt = async (store: RecordStore, order: Order): Promise<void> => {
  if (
    order.status === 'pending' ||
    order.idempotencyKey !== getCheckoutState(store).idempotencyKey
  ) {
    return
  }
  if (order.status === 'paid') {
    await store.deleteRecords(
      order.items.map(({ partId }) => ({
        type: 'cartItem',
        id: getCartItemId(order.vehicleId, partId),
      })),
    )
  }
  await updateCheckoutState(store, { idempotencyKey: null, isAwaitingOutcome: false })
}
