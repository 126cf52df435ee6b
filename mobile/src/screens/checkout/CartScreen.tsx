import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import Banner from '@/components/Banner'
import EmptyState from '@/components/EmptyState'
import IconButton from '@/components/IconButton'
import MissingRecordScreen from '@/components/MissingRecordScreen'
import Screen from '@/components/Screen'
import SectionHeader from '@/components/SectionHeader'
import Skeleton from '@/components/Skeleton'
import Text from '@/components/Text'
import { useRefreshControl } from '@/components/useRefreshControl'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { countCartUnits } from '@/domain/cart'
import type { Vehicle } from '@/domain/records'
import { getVehicleTitle } from '@/domain/vehicle'
import type { RouteProps } from '@/navigation/types'
import { useOpenTab } from '@/navigation/useOpenTab'
import AttemptBanner from '@/screens/checkout/AttemptBanner'
import CartFooter from '@/screens/checkout/CartFooter'
import CartLineCard from '@/screens/checkout/CartLineCard'
import OtherCarts from '@/screens/checkout/OtherCarts'
import QuoteBanner from '@/screens/checkout/QuoteBanner'
import { useCartQuote } from '@/screens/checkout/useCartQuote'
import { useOpenAttempt } from '@/screens/checkout/useOpenAttempt'
import type { Order } from '@/services/orderService'
import { useIsHistoryLoaded, useRecord } from '@/store/recordHooks'

interface CartProps {
  vehicle: Vehicle
}

const Cart = ({ vehicle }: CartProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const { formatMoney, locale } = useFormatter()
  const openTab = useOpenTab(vehicle.id)
  const isLoaded = useIsHistoryLoaded()
  const { quote, review, blocker, refetch } = useCartQuote(vehicle)
  const [lookupResult, setLookupResult] = useState<Order | null>()
  const openAttempt = useOpenAttempt((order) =>
    setLookupResult(order?.status === 'pending' ? undefined : order),
  )
  const refreshControl = useRefreshControl(refetch)

  const vehicleTitle = getVehicleTitle(vehicle, locale)
  const count = countCartUnits(review.lines.map(({ item }) => item))
  const freeShippingGapCents = quote && quote.freeShippingMinimumCents - review.subtotalCents

  return (
    <Screen
      title={translate('checkout.cart.title')}
      actions={
        <IconButton
          icon="receipt-text-outline"
          label={translate('checkout.history.title')}
          onPress={() => navigation.navigate('Orders')}
        />
      }
      refreshControl={count > 0 && blocker !== 'offline' ? refreshControl : undefined}
      footer={count > 0 && <CartFooter vehicleId={vehicle.id} review={review} blocker={blocker} />}
    >
      <AttemptBanner openAttempt={openAttempt} order={lookupResult} />
      {!isLoaded && <Skeleton heights={[152, 152]} />}
      {isLoaded && count === 0 && (
        <EmptyState
          icon="cart-outline"
          title={translate('checkout.cart.emptyTitle')}
          message={translate('checkout.cart.emptyMessage', { vehicle: vehicleTitle })}
          action={{ label: translate('catalog.openCatalog'), onPress: () => openTab('Catalog') }}
        />
      )}
      {count > 0 && (
        <>
          <QuoteBanner blocker={blocker} onRetry={refetch} />
          {review.hasPriceChange && (
            <Banner
              tone="warning"
              icon="tag-outline"
              message={translate('checkout.cart.priceChanged')}
            />
          )}
          <SectionHeader
            title={translate('checkout.cart.forVehicle', { vehicle: vehicleTitle })}
            detail={translate('checkout.itemCount', { count })}
          />
          {review.lines.map((line) => (
            <CartLineCard key={line.item.id} line={line} />
          ))}
          {freeShippingGapCents !== undefined && (
            <Banner
              icon="truck-outline"
              message={
                freeShippingGapCents > 0
                  ? translate('checkout.cart.freeShippingGap', {
                      amount: formatMoney(freeShippingGapCents),
                    })
                  : translate('checkout.cart.freeShipping')
              }
            />
          )}
          <Text variant="caption" align="center">
            {translate('checkout.cart.taxNotice')}
          </Text>
        </>
      )}
      <OtherCarts currentVehicleId={vehicle.id} />
    </Screen>
  )
}

const CartScreen = ({ route }: RouteProps<'Cart'>) => {
  const vehicle = useRecord('vehicle', route.params.vehicleId)
  return vehicle ? <Cart vehicle={vehicle} /> : <MissingRecordScreen />
}

export default CartScreen
