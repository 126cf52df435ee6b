import { useQuery } from '@tanstack/react-query'

import Screen from '@/components/Screen'
import { useRefreshControl } from '@/components/useRefreshControl'
import { useTranslate } from '@/context/SettingsContext'
import { useAccount } from '@/context/useAccount'
import { useApiClient } from '@/context/useApiClient'
import type { RouteProps } from '@/navigation/types'
import AddressCard from '@/screens/checkout/AddressCard'
import ItemList from '@/screens/checkout/ItemList'
import OrderActions from '@/screens/checkout/OrderActions'
import OrderStatusCard from '@/screens/checkout/OrderStatusCard'
import { getOrderKey, PENDING_ORDER_POLL_MS } from '@/screens/checkout/queryKeys'
import QueryPlaceholder from '@/screens/checkout/QueryPlaceholder'
import StaleBanner from '@/screens/checkout/StaleBanner'
import TotalsCard from '@/screens/checkout/TotalsCard'
import { useOrderVehicleTitle } from '@/screens/checkout/useOrderVehicleTitle'
import { useReceiveOrder } from '@/screens/checkout/useReceiveOrder'
import { getOrder } from '@/services/orderService'

/** The confirmation after checkout, and an order of the history. */
const OrderDetailScreen = ({ route }: RouteProps<'OrderDetail'>) => {
  const { orderId } = route.params
  const translate = useTranslate()
  const client = useApiClient()
  const receiveOrder = useReceiveOrder()
  const { account } = useAccount()
  const query = useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: async ({ signal }) => receiveOrder(await getOrder(client, orderId, signal)),
    enabled: account !== null,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PENDING_ORDER_POLL_MS,
  })
  const refreshControl = useRefreshControl(query.refetch)
  const order = query.data
  const vehicleTitle = useOrderVehicleTitle(order)

  if (!order) {
    return (
      <Screen title={translate('checkout.order.loadingTitle')}>
        <QueryPlaceholder query={query} skeletonHeights={[220, 144, 180]} />
      </Screen>
    )
  }
  return (
    <Screen
      title={translate('checkout.order.title', { number: order.number })}
      refreshControl={refreshControl}
      footer={<OrderActions order={order} />}
    >
      <StaleBanner hasRequestFailed={query.isError} onRetry={query.refetch} />
      <OrderStatusCard order={order} />
      <ItemList vehicleName={vehicleTitle} items={order.items} />
      <TotalsCard totals={order} />
      <AddressCard address={order.shippingAddress} />
    </Screen>
  )
}

export default OrderDetailScreen
