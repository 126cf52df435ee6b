import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import Skeleton from '@/components/Skeleton'
import Text from '@/components/Text'
import { showToast } from '@/components/toast'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { usePlatform } from '@/context/PlatformContext'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import type { ShippingAddress } from '@/domain/cartAddress'
import type { Vehicle } from '@/domain/records'
import { getVehicleTitle } from '@/domain/vehicle'
import type { RouteProps } from '@/navigation/types'
import AddressCard from '@/screens/checkout/AddressCard'
import AttemptBanner from '@/screens/checkout/AttemptBanner'
import BlockerButton from '@/screens/checkout/BlockerButton'
import { useCheckoutState } from '@/screens/checkout/checkoutState'
import ItemList from '@/screens/checkout/ItemList'
import { createOutcomeNotice, type Notice } from '@/screens/checkout/orderText'
import PaymentButtons from '@/screens/checkout/PaymentButtons'
import QuoteBanner from '@/screens/checkout/QuoteBanner'
import TotalRow from '@/screens/checkout/TotalRow'
import TotalsCard from '@/screens/checkout/TotalsCard'
import { useCartQuote } from '@/screens/checkout/useCartQuote'
import { useOpenAttempt } from '@/screens/checkout/useOpenAttempt'
import { useOrderNavigation } from '@/screens/checkout/useOrderNavigation'
import { usePayment } from '@/screens/checkout/usePayment'
import type { Order, PaymentMethod, Totals } from '@/services/orderService'
import { useRecord } from '@/store/recordHooks'

interface CheckoutProps {
  vehicle: Vehicle
  shippingAddress: ShippingAddress
}

const Checkout = ({ vehicle, shippingAddress }: CheckoutProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { locale } = useFormatter()
  const isTextLarge = useIsTextLarge()
  const { haptics } = usePlatform()
  const { replaceCheckoutWithOrder, openApprovalPage } = useOrderNavigation()
  const { quote, review, blocker, refetch } = useCartQuote(vehicle, shippingAddress.province)
  const [notice, setNotice] = useState<Notice | null>(null)

  const showOutcome = (order: Order | null) => {
    if (!navigation.isFocused()) {
      showToast({ message: createOutcomeNotice(order, translate).message })
    } else if (order === null || order.status === 'failed') {
      setNotice(createOutcomeNotice(order, translate))
    } else {
      replaceCheckoutWithOrder(order.id)
      if (order.approvalUrl) {
        void openApprovalPage(order.approvalUrl)
      } else if (order.status === 'paid') {
        haptics.playSuccess()
      }
    }
  }
  const openAttempt = useOpenAttempt(showOutcome)
  const { activeMethod, startPayment } = usePayment({ onOrder: showOutcome, onNotice: setNotice })

  const totals = quote?.totals
  const vehicleId = vehicle.id
  const items = review.lines.map(({ item, priceCents }) => ({
    ...item,
    nameEn: item.names.en,
    nameFr: item.names.fr,
    quantity: item.qty,
    priceCents,
  }))

  const submitPurchase = (paymentMethod: PaymentMethod, confirmedTotals: Totals) =>
    startPayment({
      totals: confirmedTotals,
      purchase: {
        vehicleId,
        items: items.map(({ partId, quantity, priceCents }) => ({ partId, quantity, priceCents })),
        shippingAddress,
        totalCents: confirmedTotals.totalCents,
        paymentMethod,
        locale,
      },
    })

  const renderAction = () => {
    if (totals && (activeMethod || !blocker)) {
      const handlePay = (method: PaymentMethod) => submitPurchase(method, totals)
      return <PaymentButtons activeMethod={activeMethod} onPay={handlePay} />
    }
    if (blocker === 'priceChange' || blocker === 'cartProblem') {
      return (
        <>
          <Banner tone="warning" message={translate('checkout.cartChanged')} />
          <Button label={translate('checkout.reviewCart')} onPress={navigation.goBack} />
        </>
      )
    }
    return blocker && <BlockerButton blocker={blocker} />
  }

  // As the footer, this keeps messages visible at any scroll position. With large text it would
  // fill the screen, so it scrolls instead.
  const paymentPanel = (
    <>
      <AttemptBanner openAttempt={openAttempt} />
      <QuoteBanner blocker={blocker} onRetry={refetch} />
      {notice && <Banner {...notice} />}
      {totals && (
        <TotalRow label={translate('checkout.totals.total')} amountCents={totals.totalCents} />
      )}
      {renderAction()}
    </>
  )
  const editAddress = () => navigation.navigate('ShippingAddress', { vehicleId })

  return (
    <Screen title={translate('checkout.title')} footer={!isTextLarge && paymentPanel}>
      <AddressCard
        address={shippingAddress}
        onEdit={activeMethod || openAttempt ? undefined : editAddress}
      />
      <ItemList vehicleName={getVehicleTitle(vehicle, locale)} items={items} />
      {totals && <TotalsCard totals={totals} hasTotal={false} />}
      {!totals && blocker === 'checkingPrices' && <Skeleton heights={[144]} />}
      <Text variant="caption" align="center">
        {translate('checkout.payment.instalmentsNotice')}
      </Text>
      {isTextLarge && paymentPanel}
    </Screen>
  )
}

const CheckoutScreen = ({ route }: RouteProps<'Checkout'>) => {
  const vehicle = useRecord('vehicle', route.params.vehicleId)
  const { shippingAddress } = useCheckoutState()
  if (!vehicle || !shippingAddress) {
    return <MissingRecordScreen />
  }
  return <Checkout vehicle={vehicle} shippingAddress={shippingAddress} />
}

export default CheckoutScreen
