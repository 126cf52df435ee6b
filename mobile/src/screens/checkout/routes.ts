import CartScreen from '@/screens/checkout/CartScreen'
import CheckoutScreen from '@/screens/checkout/CheckoutScreen'
import OrderDetailScreen from '@/screens/checkout/OrderDetailScreen'
import OrdersScreen from '@/screens/checkout/OrdersScreen'
import ShippingAddressScreen from '@/screens/checkout/ShippingAddressScreen'

export type CheckoutParamList = {
  Cart: { vehicleId: string }
  ShippingAddress: { vehicleId: string }
  Checkout: { vehicleId: string }
  Orders: undefined
  OrderDetail: { orderId: string }
}

export const checkoutScreens = {
  Cart: CartScreen,
  ShippingAddress: ShippingAddressScreen,
  Checkout: CheckoutScreen,
  Orders: OrdersScreen,
  OrderDetail: OrderDetailScreen,
}
