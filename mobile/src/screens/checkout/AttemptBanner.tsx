import { useNavigation } from '@react-navigation/native'

import Banner from '@/components/Banner'
import { useTranslate } from '@/context/SettingsContext'
import { createOutcomeNotice } from '@/screens/checkout/orderText'
import type { OpenAttempt } from '@/screens/checkout/useOpenAttempt'
import type { Order } from '@/services/orderService'

interface AttemptBannerProps {
  openAttempt: OpenAttempt | null
  /** The last lookup's result: null when it found no order, undefined when there was no lookup. */
  order?: Order | null
}

/** Says what is known about the last payment attempt. */
const AttemptBanner = ({ openAttempt, order }: AttemptBannerProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()

  if (openAttempt && !openAttempt.pendingOrder) {
    const key = openAttempt.hasLookupFailed ? 'unconfirmed' : 'checking'
    return (
      <Banner tone="warning" icon="timer-sand" message={translate(`checkout.payment.${key}`)} />
    )
  }
  const knownOrder = openAttempt?.pendingOrder ?? order
  if (knownOrder === undefined) {
    return null
  }
  const action = knownOrder && {
    label: translate('checkout.payment.viewOrder'),
    onPress: () => navigation.navigate('OrderDetail', { orderId: knownOrder.id }),
  }
  return <Banner {...createOutcomeNotice(knownOrder, translate)} action={action ?? undefined} />
}

export default AttemptBanner
