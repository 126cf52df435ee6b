import { useMutation, useQueryClient } from '@tanstack/react-query'

import { usePlatform } from '@/context/PlatformContext'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { useApiClient } from '@/context/useApiClient'
import { translateErrorCode } from '@/lang/i18n'
import { listTotalLines, type Notice } from '@/screens/checkout/orderText'
import { PAYMENT_MUTATION_KEY, QUOTE_KEY } from '@/screens/checkout/queryKeys'
import { type Purchase, submitPayment } from '@/screens/checkout/submitPayment'
import { useReceiveOrder } from '@/screens/checkout/useReceiveOrder'
import type { Order, Totals } from '@/services/orderService'
import { useRecordStore } from '@/store/recordHooks'
import { useSyncNow } from '@/sync/syncHooks'

const MERCHANT_NAME = 'Rennbuch'

interface PaymentHandlers {
  onOrder: (order: Order) => void
  /** Receives null when a payment starts. */
  onNotice: (notice: Notice | null) => void
}

interface Payment {
  purchase: Purchase
  totals: Totals
}

/** Runs one payment at a time. An unknown outcome calls no handler: useOpenAttempt resolves it. */
export const usePayment = ({ onOrder, onNotice }: PaymentHandlers) => {
  const queryClient = useQueryClient()
  const client = useApiClient()
  const store = useRecordStore()
  const syncNow = useSyncNow()
  const receiveOrder = useReceiveOrder()
  const translate = useTranslate()
  const formatter = useFormatter()
  const { applePay, crashReporter } = usePlatform()

  const showError = (message: string) => onNotice({ tone: 'error', message })
  const reportError = (error: unknown) => crashReporter.reportError(error, { operation: 'payment' })

  const sendOrder = async (purchase: Purchase, paymentToken?: string): Promise<boolean> => {
    try {
      const result = await submitPayment(client, store, { ...purchase, paymentToken })
      if (result.outcome === 'refused') {
        showError(translateErrorCode(translate, result.errorCode))
        void queryClient.invalidateQueries({ queryKey: QUOTE_KEY })
      }
      if (result.outcome !== 'order') {
        return false
      }
      onOrder(await receiveOrder(result.order))
      return result.order.status === 'paid'
    } catch (error) {
      reportError(error)
      showError(translate('common.saveFailed'))
      return false
    }
  }

  const payWithApplePay = async ({ purchase, totals }: Payment) => {
    try {
      const authorization = await applePay?.requestPayment({
        lines: listTotalLines(totals, translate, formatter),
        total: { label: MERCHANT_NAME, amountCents: totals.totalCents },
      })
      if (!authorization) {
        onNotice({ tone: 'neutral', message: translate('checkout.payment.notices.sheetCancelled') })
        return
      }
      const isPaid = await sendOrder(purchase, authorization.token)
      // Not awaited: the sheet's dismissal must not be able to block the next payment.
      authorization.completePayment(isPaid).catch(reportError)
    } catch (error) {
      reportError(error)
      showError(translate('checkout.payment.notices.sheetFailed'))
    }
  }

  const mutation = useMutation({
    mutationKey: PAYMENT_MUTATION_KEY,
    // The default pauses while offline and would pay on reconnection.
    networkMode: 'always',
    mutationFn: async (payment: Payment) => {
      onNotice(null)
      // The server needs the vehicle, and the planned parts that the order converts.
      if (!(await syncNow())) {
        showError(translate('checkout.payment.notices.syncFailed'))
      } else if (payment.purchase.paymentMethod === 'apple_pay') {
        await payWithApplePay(payment)
      } else {
        await sendOrder(payment.purchase)
      }
    },
  })

  return {
    activeMethod: mutation.isPending ? mutation.variables.purchase.paymentMethod : null,
    startPayment: (payment: Payment) => {
      // `mutation.isPending` changes only at the next render, after a double tap's second press.
      if (queryClient.isMutating({ mutationKey: PAYMENT_MUTATION_KEY }) === 0) {
        mutation.mutate(payment)
      }
    },
  }
}
