import { useNavigation } from '@react-navigation/native'

import Button from '@/components/Button'
import { useRecordActions } from '@/components/useRecordActions'
import { useTranslate } from '@/context/SettingsContext'
import type { CartReview } from '@/domain/cartReview'
import BlockerButton from '@/screens/checkout/BlockerButton'
import { useCheckoutState } from '@/screens/checkout/checkoutState'
import TotalRow from '@/screens/checkout/TotalRow'
import type { CheckoutBlocker } from '@/screens/checkout/useCartQuote'

interface CartFooterProps {
  vehicleId: string
  review: CartReview
  blocker: CheckoutBlocker | null
}

const CartFooter = ({ vehicleId, review, blocker }: CartFooterProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { saveRecords } = useRecordActions()
  const { shippingAddress } = useCheckoutState()

  const acceptPrices = () =>
    saveRecords(
      review.lines.map(({ item, priceCents }) => ({
        type: 'cartItem',
        record: { ...item, priceCents },
      })),
    )
  const openCheckout = () =>
    navigation.navigate(shippingAddress ? 'Checkout' : 'ShippingAddress', { vehicleId })

  const renderAction = () => {
    if (blocker === 'priceChange') {
      return <Button label={translate('checkout.cart.acceptPrices')} onPress={acceptPrices} />
    }
    if (blocker) {
      return <BlockerButton blocker={blocker} />
    }
    return <Button label={translate('checkout.cart.checkOut')} onPress={openCheckout} />
  }

  return (
    <>
      <TotalRow label={translate('checkout.totals.subtotal')} amountCents={review.subtotalCents} />
      {renderAction()}
    </>
  )
}

export default CartFooter
