import type { IconName } from '@/components/Icon'
import { toCalendarDate } from '@/domain/calendarDate'
import type { Formatter } from '@/domain/formatter'
import type { Translate } from '@/lang/i18n'
import type { Order, Totals } from '@/services/orderService'
import type { Tone } from '@/theme/colors'

export interface Notice {
  tone: Tone
  message: string
}

export type OrderPhase = Order['status'] | 'cancelled' | 'refunding'

export const ORDER_PHASE_STYLES: Record<OrderPhase, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'timer-sand' },
  paid: { tone: 'success', icon: 'check' },
  failed: { tone: 'error', icon: 'credit-card-off-outline' },
  cancelled: { tone: 'neutral', icon: 'close' },
  refunding: { tone: 'warning', icon: 'cash-refund' },
  refunded: { tone: 'neutral', icon: 'cash-refund' },
}

export const getOrderPhase = ({ status, failureReason, isRefundPending }: Order): OrderPhase => {
  if (isRefundPending) {
    return 'refunding'
  }
  return status === 'failed' && failureReason === 'cancelled' ? 'cancelled' : status
}

export const formatOrderDate = (order: Order, { formatDate }: Formatter): string =>
  formatDate(toCalendarDate(new Date(order.createdAt)))

/** Describes the result of a payment attempt. `order` is null when the server never received it. */
export const createOutcomeNotice = (order: Order | null, translate: Translate): Notice => {
  if (order === null) {
    return { tone: 'error', message: translate('checkout.payment.notices.notReceived') }
  }
  if (order.failureReason) {
    return { tone: 'error', message: translate(`checkout.failures.${order.failureReason}`) }
  }
  const message = translate(`checkout.payment.outcomes.${order.status}`, { number: order.number })
  return { tone: ORDER_PHASE_STYLES[order.status].tone, message }
}

/** Returns the lines that add up to the total. */
export const listTotalLines = (totals: Totals, translate: Translate, formatter: Formatter) => [
  { label: translate('checkout.totals.subtotal'), amountCents: totals.subtotalCents },
  { label: translate('checkout.totals.shipping'), amountCents: totals.shippingCents },
  ...totals.taxes.map(({ code, ratePercent, amountCents }) => ({
    label: translate('checkout.totals.tax', {
      name: translate(`checkout.taxes.${code}`),
      rate: formatter.formatNumber(ratePercent, 3),
    }),
    amountCents,
  })),
]
